import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFuelUnits } from '@/domain/fuel-units';
import { getAlternativeCostPerKm, type Alternative } from '@/domain/savings';
import type { Vehicle } from '@/domain/vehicle';
import { readVehicle } from '@/logbook/vehicles/read-vehicles';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';
import { usePorts } from '@/state/ports';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Grid } from '@/ui/layout';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ChoiceInput } from '../form/choice-inputs';
import { FormLoader } from '../form/form-loader';
import { FormShell, type FormAction } from '../form/form-shell';
import { FormSummary } from '../form/form-summary';
import { NumberInput, PriceInput } from '../form/number-input';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { createSavingsSchema, getInitialSavingsValues } from './savings-schema';

function SavingsForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const environment = useFormEnvironment();
  const { t, formatter, settings } = environment;
  const runWrite = useWrite();
  const units = getFuelUnits(settings.distanceUnit, usePorts().locale.regionCode);
  const schema = useMemo(() => createSavingsSchema(units, environment), [units, environment]);
  const form = useZodForm(schema, getInitialSavingsValues(vehicle.alternative, units, environment));
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const values = useWatch({ control });
  const preview = schema.safeParse(values).data;
  const rateLabel = t('statistics.costPerDistance', { unit: settings.distanceUnit });

  async function saveAlternative(alternative: Alternative | null): Promise<boolean> {
    if (!(await runWrite(updateVehicle, { id: vehicle.id, changes: { alternative } }))) return false;
    showToast(t(alternative ? 'savings.comparisonSaved' : 'savings.comparisonRemoved'));
    return true;
  }

  const removeAction: FormAction = {
    label: t('savings.remove'),
    variant: 'danger',
    onPress: () => saveAlternative(null),
  };
  const costPerKm = preview ? getAlternativeCostPerKm(preview) : null;
  return (
    <FormShell
      form={form}
      title={t('savings.title')}
      summary={<FormSummary primary={rateLabel} secondary={formatter.formatCostPerDistance(costPerKm)} />}
      // An untouched form shows rounded conversions, which must not replace the stored values.
      onSubmit={(alternative) => saveAlternative(isDirty ? alternative : vehicle.alternative)}
      actions={vehicle.alternative ? [removeAction] : []}
    >
      <Text color="muted">{t('savings.question', { name: vehicle.name })}</Text>
      <ChoiceInput
        control={control}
        name="kind"
        label={t('savings.compareWith')}
        options={[
          { value: 'fuel', label: t('savings.fuel') },
          { value: 'rate', label: t('savings.flatRate') },
        ]}
      />
      {values.kind === 'fuel' ? (
        <Grid>
          <NumberInput
            control={control}
            name="consumption"
            label={t('savings.consumption')}
            unit={t(`savings.consumptionUnits.${units}`)}
          />
          <PriceInput
            control={control}
            name="fuelPrice"
            label={t(units === 'us' ? 'savings.pricePerGallon' : 'savings.pricePerLitre')}
            isSigned={false}
          />
        </Grid>
      ) : (
        <PriceInput
          control={control}
          name="costPerDistance"
          label={rateLabel}
          hint={t('savings.rateHint')}
          isSigned={false}
        />
      )}
    </FormShell>
  );
}

export function SavingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  return (
    <FormLoader title={t('savings.title')} result={useSnapshot(readVehicle, vehicleId)}>
      {(vehicle) => <SavingsForm vehicle={vehicle} />}
    </FormLoader>
  );
}
