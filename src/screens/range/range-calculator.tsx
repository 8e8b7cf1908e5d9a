import { zodResolver } from '@hookform/resolvers/zod';
import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { estimateRange } from '@/domain/range/model';
import type { RangeContext } from '@/logbook/range/read-range-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useContentStyle } from '@/ui/screen';

import { BatteryGrid, BatteryInput } from '../form/battery-input';
import { ChoiceInput, SwitchInput } from '../form/choice-inputs';
import { NumberInput } from '../form/number-input';
import { useFormEnvironment } from '../form/use-zod-form';
import { getModeOptions, getTemperatureOptions, getTerrainOptions } from '../shared/options';
import { openScreen } from '../shared/routes';
import { BreakdownCard } from './breakdown-card';
import { EstimateCard } from './estimate-card';
import { createRangeSchema, type RangeQuery, type RangeValues } from './range-schema';
import { TripVerdict } from './trip-verdict';

/** Keeps the trip verdict, which is below the focused field, above the keyboard. */
const KEYBOARD_OFFSET = 170;

export function RangeCalculator({ context }: { context: RangeContext }): ReactNode {
  const { t } = useTranslation();
  const environment = useFormEnvironment();
  const contentStyle = useContentStyle();
  const { formatter } = environment;
  const { model, price } = context;
  const { id, gaugeBars } = model.vehicle;

  const schema = useMemo(() => createRangeSchema(environment), [environment]);
  // Nothing is submitted, so the fields are validated on every change.
  const { control } = useForm<RangeValues, unknown, RangeQuery>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { ...model.usualConditions, batteryPct: formatter.formatInput(context.batteryPct), tripKm: '' },
  });
  const { batteryPct: batteryText, tripKm: tripText, ...selectedConditions } = useWatch({ control });
  const batteryPct = schema.shape.batteryPct.safeParse(batteryText).data ?? null;
  const tripKm = schema.shape.tripKm.safeParse(tripText).data ?? 0;
  const conditions = { ...model.usualConditions, ...selectedConditions };
  const { headline, simple } = estimateRange(model, conditions);

  if (headline === null) {
    return (
      <EmptyState icon={Gauge} title={t('range.needsRatedTitle')} message={t('range.needsRatedMessage')}>
        <Button label={t('vehicle.edit')} onPress={() => openScreen('/vehicle-form', { id })} />
      </EmptyState>
    );
  }
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      // The decimal pad on iOS has no return key, and this screen has no Save to close it.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={contentStyle}
    >
      <EstimateCard estimate={headline} learned={model.learned} batteryPct={batteryPct} />
      <BatteryGrid gaugeBars={gaugeBars}>
        <BatteryInput
          control={control}
          name="batteryPct"
          label={t('common.battery')}
          gaugeBars={gaugeBars}
          isAfterCharge
        />
        <NumberInput control={control} name="tripKm" label={t('range.trip')} isOptional unit={formatter.distanceUnit} />
      </BatteryGrid>
      {batteryPct !== null && tripKm > 0 && (
        <TripVerdict
          estimate={headline}
          batteryPct={batteryPct}
          distanceKm={tripKm}
          price={price}
          gaugeBars={gaugeBars}
        />
      )}
      <ChoiceInput
        control={control}
        name="temperatureBand"
        label={t('conditions.temperature')}
        options={getTemperatureOptions(t)}
      />
      <ChoiceInput
        control={control}
        name="terrain"
        label={t('conditions.terrain')}
        isLabelHidden
        options={getTerrainOptions(t)}
      />
      <ChoiceInput
        control={control}
        name="mode"
        label={t('conditions.mode')}
        isLabelHidden
        options={getModeOptions(t)}
      />
      <SwitchInput control={control} name="hasWindOrRain" label={t('conditions.windOrRain')} />
      {batteryPct !== null && (
        <BreakdownCard
          model={model}
          estimate={headline}
          simple={simple}
          conditions={conditions}
          batteryPct={batteryPct}
        />
      )}
    </KeyboardAwareScrollView>
  );
}
