import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Moment } from '@/domain/moment';
import type { RideContext } from '@/logbook/rides/read-ride-context';
import { useFormatter } from '@/state/settings';
import { Disclosure } from '@/ui/disclosure';

import { BatteryGrid, BatteryInput } from '../form/battery-input';
import { ChoiceInput, SwitchInput } from '../form/choice-inputs';
import { MomentInput } from '../form/date-time-inputs';
import { NumberInput } from '../form/number-input';
import { NoteInput } from '../form/text-input';
import type { Form } from '../form/use-zod-form';
import { getModeOptions, getTemperatureOptions, getTerrainOptions } from '../shared/options';
import { OdometerFields } from './odometer-fields';
import type { RideOutput, RideValues } from './ride-schema';

interface RideFieldsProps {
  form: Form<RideValues, RideOutput>;
  context: RideContext;
  isAfterFullCharge: boolean;
  onMomentChange(moment: Moment | null): void;
}

export function RideFields({ form, context, isAfterFullCharge, onMomentChange }: RideFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, setValue, getValues } = form;
  const { gaugeBars } = context.vehicle;
  const [initial] = useState(getValues());
  const focusedField = context.stored
    ? null
    : (['distanceKm', 'startPct', 'endPct'] as const).find((name) => initial[name] === '');

  function makeDistanceLead(): void {
    // With no start odometer the two are independent, so a typed or stored end odometer must stay.
    const isEndIndependent = getValues('startOdometerKm') === '' && getValues('endOdometerKm') !== '';
    if (!isEndIndependent) setValue('leadingField', 'distanceKm');
  }

  return (
    <>
      <NumberInput
        control={control}
        name="distanceKm"
        label={t('common.distance')}
        unit={formatter.distanceUnit}
        autoFocus={focusedField === 'distanceKm'}
        onChangeText={makeDistanceLead}
      />
      <BatteryGrid gaugeBars={gaugeBars}>
        <BatteryInput
          control={control}
          name="startPct"
          label={t('common.startBattery')}
          gaugeBars={gaugeBars}
          isAfterCharge={isAfterFullCharge}
          autoFocus={focusedField === 'startPct'}
        />
        <BatteryInput
          control={control}
          name="endPct"
          label={t('common.endBattery')}
          gaugeBars={gaugeBars}
          autoFocus={focusedField === 'endPct'}
        />
      </BatteryGrid>
      <OdometerFields form={form} />
      <ChoiceInput control={control} name="mode" label={t('conditions.mode')} options={getModeOptions(t)} isClearable />
      <ChoiceInput
        control={control}
        name="terrain"
        label={t('conditions.terrain')}
        options={getTerrainOptions(t)}
        isClearable
      />
      <MomentInput control={control} name="moment" stored={context.stored} onChange={onMomentChange} />
      <Disclosure
        isInitiallyOpen={Boolean(
          initial.temperatureBand || initial.hasWindOrRain || initial.measuredWh || initial.note,
        )}
      >
        <ChoiceInput
          control={control}
          name="temperatureBand"
          label={t('conditions.temperature')}
          options={getTemperatureOptions(t)}
          isClearable
        />
        <SwitchInput control={control} name="hasWindOrRain" label={t('conditions.windOrRain')} />
        <NumberInput
          control={control}
          name="measuredWh"
          label={t('ride.measuredEnergy')}
          hint={t('ride.measuredEnergyHint')}
          unit="Wh"
        />
        <NoteInput control={control} name="note" />
      </Disclosure>
    </>
  );
}
