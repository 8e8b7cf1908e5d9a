import type { LocalDate } from '@/domain/calendar';
import { getNextDate, recurrenceSchema, type Recurrence } from '@/domain/recurrence';

import type { Logbook } from '../logbook';
import { getRow } from '../rows';
import type { Undo } from '../undo';

export interface RecurrenceChanges extends Pick<Recurrence, 'category' | 'amount' | 'note' | 'frequency'> {
  nextDate: LocalDate;
}

export function readRecurrences(logbook: Logbook, vehicleId: string): Promise<Recurrence[]> {
  return logbook.runRead((reader) =>
    reader.listRows('recurrences', { where: { vehicleId }, orderBy: ['startDate', 'id'] }),
  );
}

export function readRecurrence(logbook: Logbook, id: string): Promise<Recurrence> {
  return logbook.runRead((reader) => getRow(reader, 'recurrences', id));
}

/** Applies to future occurrences. The expenses already created are unchanged. */
export function updateRecurrence(logbook: Logbook, id: string, changes: RecurrenceChanges): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const stored = await getRow(writer, 'recurrences', id);
    const isRescheduled = changes.frequency !== stored.frequency || changes.nextDate !== getNextDate(stored);
    const schedule = isRescheduled ? { startDate: changes.nextDate, nextIndex: 0 } : {};
    await writer.putRows('recurrences', [recurrenceSchema.parse({ ...stored, ...changes, ...schedule })]);
  });
}

/** The expenses already created stay. */
export function deleteRecurrence(logbook: Logbook, id: string): Promise<Undo> {
  return logbook.runTransaction(async (writer) => {
    const recurrences = await writer.listRows('recurrences', { where: { id } });
    const expenses = await writer.listRows('expenses', { where: { recurrenceId: id } });
    await writer.deleteRows('recurrences', { id });
    return { putRows: { recurrences, expenses } };
  });
}
