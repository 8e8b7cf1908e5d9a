import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { getLocalDate } from '@/domain/moment';
import { advanceSchedule, getNextDate, listDueDates, startSchedule } from '@/domain/recurrence';
import type { ExpenseContext } from '@/logbook/expenses/read-expense-context';

import { ChoiceInput } from '../form/choice-inputs';
import { useFormEnvironment } from '../form/use-zod-form';
import { getFrequencyOptions, type ExpenseOutput, type ExpenseValues } from './expense-schema';

interface FrequencyInputProps {
  control: Control<ExpenseValues, unknown, ExpenseOutput>;
  context: ExpenseContext;
}

/** Its hint says which other expenses saving will create. An archived vehicle's expense cannot repeat. */
export function FrequencyInput({ control, context: { stored, vehicles } }: FrequencyInputProps): ReactNode {
  const { t, formatter, getNow } = useFormEnvironment();
  const [frequency, moment, vehicleId] = useWatch({ control, name: ['frequency', 'moment', 'vehicleId'] });
  if (vehicles.some((vehicle) => vehicle.id === vehicleId && vehicle.isArchived)) return null;

  function getHint(): string | undefined {
    if (frequency === null) return undefined;
    const today = getLocalDate(getNow());
    const startDate = (moment ?? stored)?.localDate ?? today;
    const schedule = startSchedule({ frequency, startDate, isNewExpense: stored === null }, today);
    const count = listDueDates(schedule, today).length;
    const date = formatter.formatDate(getNextDate(advanceSchedule(schedule, today)));
    if (count === 0) return t('expense.nextHint', { date });
    return t('expense.backlogHint', { count, total: formatter.formatNumber(count), date });
  }

  const options = [{ value: null, label: t('expense.never') }, ...getFrequencyOptions(t)];
  return (
    <ChoiceInput control={control} name="frequency" label={t('expense.repeats')} options={options} hint={getHint()} />
  );
}
