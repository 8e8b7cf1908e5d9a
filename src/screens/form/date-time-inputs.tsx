import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays, type LocalDate } from '@/domain/calendar';
import { createLocalMoment, getLocalDate, type LocalTime, type Moment } from '@/domain/moment';
import { usePorts } from '@/state/ports';
import { Grid } from '@/ui/layout';

import { DateField, TimeField, type DateTimeFieldProps } from './date-time-fields';
import type { Binding } from './use-zod-form';

type DateTimeInputProps<Values extends FieldValues, Output> = Binding<Values, Output, string | null> &
  Omit<DateTimeFieldProps<string>, 'value' | 'onChange' | 'onClear'> & { mode: 'date' | 'time' };

/** A `LocalDate` or a `LocalTime`. An optional one can be cleared. */
export function DateTimeInput<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  ...props
}: DateTimeInputProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const ModeField = mode === 'date' ? DateField : TimeField;
  return (
    <ModeField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={props.isOptional ? () => field.onChange(null) : undefined}
    />
  );
}

interface MomentInputProps<Values extends FieldValues, Output> extends Binding<Values, Output, Moment | null> {
  /** The moment of the entry being edited. The field itself stays null until it is touched. */
  stored: Moment | null;
  /** Reads the time as the start of something that has ended, so a time still to come today means yesterday. */
  isStartTime?: boolean;
  onChange?(moment: Moment | null): void;
}

export function MomentInput<Values extends FieldValues, Output>({
  control,
  name,
  stored,
  isStartTime,
  onChange,
}: MomentInputProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { getNow } = usePorts();
  const { field, fieldState } = useController({ control, name });
  const moment: Moment | null = field.value ?? stored;
  const today = getLocalDate(getNow());
  const date = moment?.localDate ?? today;
  const time = moment?.localTime ?? null;

  function changeMoment(newDate: LocalDate, newTime: LocalTime | null): void {
    const isPresent = stored === null && newDate === today && newTime === null;
    const newMoment = isPresent ? null : createLocalMoment(newDate, newTime);
    field.onChange(newMoment);
    onChange?.(newMoment);
  }

  // The present time of day says nothing about another day, so picking only a date leaves the time unknown.
  function changeDate(newDate: LocalDate): void {
    if (newDate !== date) changeMoment(newDate, time);
  }

  function changeTime(newTime: LocalTime): void {
    if (newTime === time) return;
    const isYesterday = isStartTime && date === today && createLocalMoment(date, newTime).at > getNow();
    changeMoment(isYesterday ? addDays(date, -1) : date, newTime);
  }

  return (
    <Grid>
      <DateField
        label={t('common.date')}
        value={date}
        error={fieldState.error?.message}
        isPastOnly
        onChange={changeDate}
      />
      <TimeField
        label={t(isStartTime ? 'common.startTime' : 'common.time')}
        value={time}
        emptyLabel={moment || isStartTime ? undefined : t('common.now')}
        onChange={changeTime}
        onClear={() => changeMoment(date, null)}
      />
    </Grid>
  );
}
