import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEFAULT_WARNING_DAYS, getDefaultWarningKm } from '@/domain/service/urgency';
import { convertToKm } from '@/domain/units';
import { useFormatter } from '@/state/settings';
import { Disclosure } from '@/ui/disclosure';
import { Column, Grid } from '@/ui/layout';
import { Caption } from '@/ui/text';

import { ChoiceInput, SwitchInput } from '../form/choice-inputs';
import { DateTimeInput } from '../form/date-time-inputs';
import { NumberInput, OdometerInput } from '../form/number-input';
import { NoteInput, TextInput } from '../form/text-input';
import { DUE_BASES, type TaskOutput, type TaskValues } from './task-schema';

interface TaskFieldsProps {
  control: Control<TaskValues, unknown, TaskOutput>;
  initial: TaskOutput;
  currentOdometerKm: number | null;
}

/** Each placeholder is the default that applies while its field is blank. */
function WarningFields({ control }: Pick<TaskFieldsProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [basis, isRepeating, intervalText] = useWatch({ control, name: ['basis', 'isRepeating', 'intervalKm'] });
  const interval = formatter.parseInput(intervalText, 'odometer');
  const repeatKm = isRepeating && interval ? convertToKm(interval, formatter.distanceUnit) : null;
  return (
    <Grid>
      {basis !== 'date' && (
        <OdometerInput
          control={control}
          name="warningKm"
          label={t('service.warningDistance')}
          placeholder={formatter.formatDistanceInput(getDefaultWarningKm(repeatKm))}
        />
      )}
      {basis !== 'distance' && (
        <NumberInput
          control={control}
          name="warningDays"
          label={t('service.warningDays')}
          placeholder={formatter.formatInput(DEFAULT_WARNING_DAYS)}
        />
      )}
    </Grid>
  );
}

export function TaskFields({ control, initial, currentOdometerKm }: TaskFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const basis = useWatch({ control, name: 'basis' });
  const basisOptions = DUE_BASES.map((value) => ({ value, label: t(`service.bases.${value}`) }));
  return (
    <>
      <TextInput control={control} name="title" label={t('service.title')} autoFocus={initial.title === ''} />
      <ChoiceInput control={control} name="basis" label={t('service.basis')} options={basisOptions} />
      {basis !== 'date' && (
        <Column gap="xs">
          <Grid>
            <OdometerInput control={control} name="dueOdometerKm" label={t('service.dueOdometer')} />
            <OdometerInput control={control} name="intervalKm" label={t('service.intervalDistance')} />
          </Grid>
          {currentOdometerKm !== null && initial.dueOdometerKm === null && (
            <Caption>{t('service.distanceHint', { odometer: formatter.formatOdometer(currentOdometerKm) })}</Caption>
          )}
        </Column>
      )}
      {basis !== 'distance' && (
        <Column gap="xs">
          <Grid>
            <DateTimeInput control={control} name="dueDate" mode="date" label={t('service.dueDate')} />
            <NumberInput control={control} name="intervalMonths" label={t('service.intervalMonths')} />
          </Grid>
          {initial.dueDate === null && <Caption>{t('service.dateHint')}</Caption>}
        </Column>
      )}
      <SwitchInput control={control} name="isRepeating" label={t('service.repeat')} />
      <NoteInput control={control} name="note" />
      <Disclosure isInitiallyOpen={initial.warningKm !== null || initial.warningDays !== null}>
        <WarningFields control={control} />
      </Disclosure>
    </>
  );
}
