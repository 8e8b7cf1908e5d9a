import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertBarsToPct, convertPctToBars } from '@/domain/gauge';
import { useFormatter } from '@/state/settings';
import { Field } from '@/ui/field';
import { Column, Grid } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';

import { NumberInput } from './number-input';
import type { TextInputProps } from './text-input';

type BatteryInputProps<Values extends FieldValues, Output> = TextInputProps<Values, Output> & {
  gaugeBars: number | null;
  /** True when a full display means 100%. */
  isAfterCharge?: boolean;
};

function BarsInput<Values extends FieldValues, Output>(
  props: BatteryInputProps<Values, Output> & { gaugeBars: number },
): ReactNode {
  const { control, name, label, gaugeBars, isAfterCharge = false } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const batteryPct = formatter.parseInput(field.value);
  const litBars = batteryPct === null ? null : convertPctToBars(batteryPct, gaugeBars);

  // As in a clearable ChoiceInput, a tap on a prefilled level confirms it, and a further tap clears it.
  function toggleBars(bars: number): void {
    if (bars !== litBars) field.onChange(formatter.formatInput(convertBarsToPct(bars, gaugeBars, isAfterCharge)));
    else if (fieldState.isTouched) field.onChange('');
    field.onBlur();
  }

  return (
    <Field label={t('form.inBars', { label })} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={Array.from({ length: gaugeBars + 1 }, (_, bars) => ({
          value: bars,
          label: formatter.formatNumber(bars),
        }))}
        value={litBars}
        onChange={toggleBars}
      />
    </Field>
  );
}

/** The field always holds a percentage, also when the owner enters it in bars. */
export function BatteryInput<Values extends FieldValues, Output>({
  gaugeBars,
  isAfterCharge,
  ...props
}: BatteryInputProps<Values, Output>): ReactNode {
  return gaugeBars === null ? (
    <NumberInput {...props} unit="%" />
  ) : (
    <BarsInput {...props} gaugeBars={gaugeBars} isAfterCharge={isAfterCharge} />
  );
}

/** Percent fields fit side by side. A row of bars needs the full width. */
export function BatteryGrid({ gaugeBars, children }: { gaugeBars: number | null; children: ReactNode }): ReactNode {
  return gaugeBars === null ? <Grid>{children}</Grid> : <Column>{children}</Column>;
}
