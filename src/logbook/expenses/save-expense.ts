import type { EntryInput } from '@/domain/entry';
import { expenseSchema, NO_EXPENSE_LINKS, type Expense } from '@/domain/expense';
import { recurrenceSchema, startSchedule, type Frequency } from '@/domain/recurrence';

import { resolveEntry } from '../entries';
import { getToday, type Logbook } from '../logbook';
import { findRow, getRow } from '../rows';
import { putDueExpenses } from './book-due-expenses';

export interface ExpenseInput extends EntryInput, Pick<Expense, 'category' | 'amount' | 'note'> {
  /** Starts a recurrence from this expense. Ignored when the expense has one, or its vehicle is archived. */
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
    const { isArchived } = await getRow(writer, 'vehicles', input.vehicleId);
    if (frequency === null || recurrenceId !== null || isArchived) return writer.putRows('expenses', [expense]);

    const start = { frequency, startDate: expense.localDate, isNewExpense: stored === null };
    const schedule = startSchedule(start, getToday(logbook));
    const recurrence = recurrenceSchema.parse({ ...expense, ...schedule, id: logbook.createId() });
    await writer.putRows('recurrences', [recurrence]);
    await writer.putRows('expenses', [{ ...expense, recurrenceId: recurrence.id }]);
    await putDueExpenses(logbook, writer, [recurrence]);
  });
}
