import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_GAUGE_BARS, MIN_GAUGE_BARS } from '@/domain/gauge';
import { VEHICLE_TYPES } from '@/domain/vehicle';
import { readVehicleContext, type VehicleContext } from '@/logbook/vehicles/read-vehicle-context';
import { useSnapshot } from '@/state/use-read';
import { Disclosure } from '@/ui/disclosure';
import { Grid } from '@/ui/layout';

import { BatteryGrid, BatteryInput } from '../form/battery-input';
import { ChoiceInput } from '../form/choice-inputs';
import { DateTimeInput } from '../form/date-time-inputs';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { NumberInput, OdometerInput } from '../form/number-input';
import { TextInput } from '../form/text-input';
import { usePrefill } from '../form/use-prefill';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { VEHICLE_ICONS } from '../shared/vehicle-icons';
import { useSaveVehicle } from './use-save-vehicle';
import { useVehicleActions } from './use-vehicle-actions';
import {
  CAPACITY_KINDS,
  CAPACITY_UNITS,
  createVehicleSchema,
  formatCapacityInput,
  getInitialVehicleValues,
} from './vehicle-schema';

const BAR_COUNTS = Array.from({ length: MAX_GAUGE_BARS - MIN_GAUGE_BARS + 1 }, (_, index) => MIN_GAUGE_BARS + index);
const CAPACITY_UNIT_OPTIONS = CAPACITY_UNITS.map((value) => ({ value, label: value }));

function VehicleForm({ id, title, stored }: { id: string; title: string; stored: VehicleContext | null }): ReactNode {
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const schema = useMemo(() => createVehicleSchema(environment, stored), [environment, stored]);
  const {
    newId,
    name = '',
    capacityKwh,
  } = useLocalSearchParams<{ newId?: string; name?: string; capacityKwh?: string }>();
  // An import passes newId. Its history decides the battery level, so the usual 100% is not prefilled.
  const importValues =
    newId === undefined
      ? {}
      : { name, capacity: formatter.formatInput(Number(capacityKwh) || null, 'kwh'), batteryPct: '' };
  const form = useZodForm(schema, { ...getInitialVehicleValues(stored, formatter), ...importValues });
  const { control } = form;
  const [capacityUnit, gaugeBars] = useWatch({ control, name: ['capacityUnit', 'gaugeBars'] });
  usePrefill(
    form,
    'capacity',
    stored ? formatCapacityInput(stored.vehicle.capacityKwh, capacityUnit, formatter) : undefined,
  );
  const saveVehicle = useSaveVehicle(id, stored);
  const actions = useVehicleActions(stored?.vehicle);

  const typeOptions = VEHICLE_TYPES.map((value) => ({
    value,
    label: t(`vehicle.types.${value}`),
    icon: VEHICLE_ICONS[value],
  }));
  const gaugeOptions = [
    { value: null, label: t('vehicle.gaugePercent') },
    ...BAR_COUNTS.map((value) => ({ value, label: t('units.bars', { value, count: value }) })),
  ];
  return (
    <FormShell form={form} title={title} onSubmit={saveVehicle} actions={actions}>
      <TextInput control={control} name="name" label={t('vehicle.name')} autoFocus={stored === null} />
      <ChoiceInput control={control} name="type" label={t('vehicle.type')} options={typeOptions} appearance="chips" />
      <Grid>
        <NumberInput
          control={control}
          name="capacity"
          label={t('vehicle.capacity')}
          kind={CAPACITY_KINDS[capacityUnit]}
          unit={capacityUnit}
        />
        <ChoiceInput
          control={control}
          name="capacityUnit"
          label={t('vehicle.capacityUnit')}
          options={CAPACITY_UNIT_OPTIONS}
        />
      </Grid>
      <Grid>
        <NumberInput control={control} name="usablePct" label={t('vehicle.usableCapacity')} unit="%" />
        <NumberInput control={control} name="healthPct" label={t('common.health')} unit="%" />
      </Grid>
      <Grid>
        <NumberInput
          control={control}
          name="ratedRangeKm"
          label={t('vehicle.ratedRange')}
          unit={formatter.distanceUnit}
        />
        <OdometerInput control={control} name="odometerKm" label={t('common.odometer')} />
      </Grid>
      <BatteryGrid gaugeBars={gaugeBars}>
        <BatteryInput control={control} name="batteryPct" label={t('common.battery')} gaugeBars={gaugeBars} />
        <ChoiceInput
          control={control}
          name="gaugeBars"
          label={t('vehicle.gauge')}
          options={gaugeOptions}
          appearance="select"
        />
      </BatteryGrid>
      <Disclosure isInitiallyOpen={stored !== null}>
        <DateTimeInput
          control={control}
          name="purchaseDate"
          mode="date"
          label={t('vehicle.purchaseDate')}
          isOptional
          isPastOnly
        />
        <NumberInput
          control={control}
          name="chargingLossPct"
          label={t('vehicle.chargingLoss')}
          hint={t('vehicle.chargingLossHint')}
          unit="%"
        />
      </Disclosure>
    </FormShell>
  );
}

export function VehicleFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, isNew } = useRecordId();
  const title = t(isNew ? 'vehicle.add' : 'vehicle.edit');
  return (
    <FormLoader title={title} result={useSnapshot(readVehicleContext, id)}>
      {(stored) => <VehicleForm id={id} title={title} stored={stored} />}
    </FormLoader>
  );
}
