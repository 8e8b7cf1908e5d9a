import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/state/settings';
import { Grid } from '@/ui/layout';

import { OdometerInput } from '../form/number-input';
import type { Form } from '../form/use-zod-form';
import { getDistanceText, getEndOdometerText } from './linked-distance';
import type { RideOutput, RideValues } from './ride-schema';

/** Also fills the end odometer from the distance, or the distance from the end odometer. */
export function OdometerFields({ form }: { form: Form<RideValues, RideOutput> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, setValue } = form;
  const [leadingField, startText, distanceText, endText] = useWatch({
    control,
    name: ['leadingField', 'startOdometerKm', 'distanceKm', 'endOdometerKm'],
  });

  useEffect(() => {
    if (leadingField === 'distanceKm')
      setValue('endOdometerKm', getEndOdometerText(startText, distanceText, formatter));
    if (leadingField === 'endOdometerKm' && startText !== '')
      setValue('distanceKm', getDistanceText(startText, endText, formatter));
  }, [formatter, setValue, leadingField, startText, distanceText, endText]);

  return (
    <Grid>
      <OdometerInput
        control={control}
        name="startOdometerKm"
        label={t('ride.startOdometer')}
        onChangeText={() => setValue('leadingField', leadingField ?? 'distanceKm')}
      />
      <OdometerInput
        control={control}
        name="endOdometerKm"
        label={t('ride.endOdometer')}
        onChangeText={() => setValue('leadingField', 'endOdometerKm')}
      />
    </Grid>
  );
}
