import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePorts } from '@/state/ports';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { MultiChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { Grid } from '@/ui/layout';

import { DateTimeInput } from '../form/date-time-inputs';
import { MoneyInput, PriceInput } from '../form/number-input';
import { TextInput } from '../form/text-input';
import type { LocationOutput, LocationValues } from './location-schema';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface TariffEditorProps {
  control: Control<LocationValues, unknown, LocationOutput>;
}

function RateCard({ control, index, onRemove }: TariffEditorProps & { index: number; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { firstWeekday } = usePorts().locale;
  const path = `tariff.rates.${index}` as const;
  const { field, fieldState } = useController({ control, name: `${path}.weekdays` });
  const weekdayOptions = WEEKDAYS.map((offset) => (firstWeekday + offset) % WEEKDAYS.length).map((value) => ({
    value,
    label: formatter.formatWeekday(value),
  }));
  return (
    <Card title={t('tariff.rateNumber', { number: index + 1 })}>
      <Grid>
        <TextInput control={control} name={`${path}.name`} label={t('tariff.rateName')} />
        <PriceInput control={control} name={`${path}.pricePerKwh`} label={t('charge.price')} />
      </Grid>
      <Grid>
        <DateTimeInput control={control} name={`${path}.startTime`} mode="time" label={t('tariff.from')} />
        <DateTimeInput control={control} name={`${path}.endTime`} mode="time" label={t('tariff.to')} />
      </Grid>
      <Field label={t('tariff.weekdays')} error={fieldState.error?.message}>
        <MultiChipGroup
          label={t('tariff.weekdays')}
          options={weekdayOptions}
          values={field.value}
          onChange={field.onChange}
        />
      </Field>
      <Button label={t('tariff.removeRate')} variant="plain" onPress={onRemove} />
    </Card>
  );
}

export function TariffEditor({ control }: TariffEditorProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'tariff.rates' });

  function addRate(): void {
    const name = fields.length === 0 ? t('tariff.defaultRateName') : '';
    append({ name, pricePerKwh: '', startTime: '00:00', endTime: '07:00', weekdays: WEEKDAYS }, { shouldFocus: false });
  }

  return (
    <>
      <PriceInput control={control} name="tariff.basePricePerKwh" label={t('tariff.standardPrice')} />
      {fields.map((field, index) => (
        <RateCard key={field.id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button label={t('tariff.addRate')} icon={Plus} variant="tonal" onPress={addRate} />
      <Grid>
        <MoneyInput control={control} name="tariff.sessionFee" label={t('tariff.sessionFee')} isSigned={false} />
        <PriceInput control={control} name="tariff.feePerMinute" label={t('tariff.feePerMinute')} isSigned={false} />
      </Grid>
    </>
  );
}
