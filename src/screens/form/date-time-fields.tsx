import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/calendar';
import { createLocalMoment, createMomentAt, type LocalTime, type Moment } from '@/domain/moment';
import { usePorts } from '@/state/ports';
import { useFormatter } from '@/state/settings';
import type { FieldProps } from '@/ui/field';
import { PickerField } from '@/ui/picker-field';

/** A day with no clock change in any zone, so that every time of day exists on it. */
const NEUTRAL_DATE = '2001-01-15';

export interface DateTimeFieldProps<Value> extends FieldProps {
  value: Value | null;
  emptyLabel?: string;
  isPastOnly?: boolean;
  onChange(value: Value): void;
  onClear?(): void;
}

interface NativePickerFieldProps extends DateTimeFieldProps<Moment> {
  mode: 'date' | 'time';
  valueLabel: string | null;
}

function NativePickerField({
  mode,
  value,
  valueLabel,
  emptyLabel,
  isPastOnly,
  onChange,
  ...field
}: NativePickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker, getNow } = usePorts();
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? Calendar : Clock}
        valueLabel={valueLabel ?? emptyLabel ?? t('common.notSet')}
        isEmpty={value === null}
        onPress={() => setOpenedAt(getNow())}
      />
      {openedAt !== null && (
        <DatePicker
          label={field.label}
          mode={mode}
          value={new Date(value?.at ?? openedAt)}
          maximumDate={isPastOnly ? new Date(openedAt) : undefined}
          onClose={(date) => {
            setOpenedAt(null);
            if (date) onChange(createMomentAt(date.getTime()));
          }}
        />
      )}
    </>
  );
}

export function DateField({ value, onChange, ...props }: DateTimeFieldProps<LocalDate>): ReactNode {
  const formatter = useFormatter();
  return (
    <NativePickerField
      {...props}
      mode="date"
      value={value === null ? null : createLocalMoment(value, null)}
      valueLabel={value === null ? null : formatter.formatDay(value)}
      onChange={(moment) => onChange(moment.localDate)}
    />
  );
}

export function TimeField({ value, onChange, ...props }: DateTimeFieldProps<LocalTime>): ReactNode {
  const formatter = useFormatter();
  return (
    <NativePickerField
      {...props}
      mode="time"
      value={value === null ? null : createLocalMoment(NEUTRAL_DATE, value)}
      valueLabel={value === null ? null : formatter.formatTime(value)}
      onChange={({ localTime }) => localTime !== null && onChange(localTime)}
    />
  );
}
