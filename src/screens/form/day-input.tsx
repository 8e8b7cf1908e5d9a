import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/calendar';
import { createLocalMoment, getLocalDate, type Moment } from '@/domain/moment';
import { usePorts } from '@/state/ports';

import { DateField } from './date-time-fields';
import type { Binding } from './use-zod-form';

interface DayInputProps<Values extends FieldValues, Output> extends Binding<Values, Output, Moment | null> {
  /** The moment of the entry being edited. The field itself stays null until another day is picked. */
  stored: Moment | null;
  isPastOnly?: boolean;
  onChange?(moment: Moment | null): void;
}

/** The moment of an entry that needs no time of day. */
export function DayInput<Values extends FieldValues, Output>(props: DayInputProps<Values, Output>): ReactNode {
  const { control, name, stored, isPastOnly, onChange } = props;
  const { t } = useTranslation();
  const { getNow } = usePorts();
  const { field, fieldState } = useController({ control, name });
  const moment: Moment | null = field.value;
  const initialDate = stored?.localDate ?? getLocalDate(getNow());

  function changeDate(date: LocalDate): void {
    const newMoment = date === initialDate ? null : createLocalMoment(date, null);
    field.onChange(newMoment);
    onChange?.(newMoment);
  }

  return (
    <DateField
      label={t('common.date')}
      value={moment?.localDate ?? initialDate}
      error={fieldState.error?.message}
      isPastOnly={isPastOnly}
      onChange={changeDate}
    />
  );
}
