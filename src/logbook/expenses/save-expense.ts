import type { EntryInput } from '@/domain/entry';
import { expenseSchema, NO_EXPENSE_LINKS, type Expense } from '@/domain/expense';
import { advanceSchedule, recurrenceSchema, type Frequency } from '@/domain/recurrence';

import { resolveEntry } from '../entries';
import { getToday, type Logbook } from '../logbook';
import { findRow } from '../rows';
import { putDueExpenses } from './book-due-expenses';

export interface ExpenseInput extends EntryInput, Pick<Expense, 'category' | 'amount' | 'note'> {
  /** Starts a recurrence with this expense as its first occurrence. Ignored when the expense already has one. */
  frequency: Frequency | null;
}

export function saveExpense(logbook: Logbook, { frequency, ...input }: ExpenseInput): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const stored = await findRow(writer, 'expenses', input.id);
    if (stored?.chargeId || stored?.jobId) {
      throw new Error(`Expense ${input.id} is linked, and changes only with its charge or job`);
    }
    const entry = await resolveEntry(writer, 'expenses', input, logbook.getNow());
    const recurrenceId = stored?.vehicleId === input.vehicleId ? stored.recurrenceId : null;
    const expense = expenseSchema.parse({ ...input, ...entry, ...NO_EXPENSE_LINKS, recurrenceId });
    if (frequency === null || recurrenceId !== null) return writer.putRows('expenses', [expense]);

    const schedule = { frequency, startDate: expense.localDate, nextIndex: 1 };
    const recurrence = recurrenceSchema.parse({
      ...expense,
      id: logbook.createId(),
      // The payments that followed a stored expense may be in the logbook already.
      ...(stored ? advanceSchedule(schedule, getToday(logbook)) : schedule),
    });
    await writer.putRows('recurrences', [recurrence]);
    await writer.putRows('expenses', [{ ...expense, recurrenceId: recurrence.id }]);
    await putDueExpenses(logbook, writer, [recurrence]);
  });
}
