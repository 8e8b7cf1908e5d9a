import type { LocalDate } from '@/domain/calendar';
import { NO_EXPENSE_LINKS } from '@/domain/expense';
import { createLocalMoment } from '@/domain/moment';
import { advanceSchedule, getNextDate, listDueDates, type Recurrence } from '@/domain/recurrence';

import { allocateSequences } from '../entries';
import { getToday, type Logbook } from '../logbook';
import type { Reader, Writer } from '../repository';

async function loadDueRecurrences(reader: Reader, today: LocalDate): Promise<Recurrence[]> {
  const recurrences = (await reader.listRows('recurrences')).filter((recurrence) => getNextDate(recurrence) <= today);
  if (recurrences.length === 0) return [];
  const activeVehicles = await reader.listRows('vehicles', { where: { isArchived: false } });
  return recurrences.filter(({ vehicleId }) => activeVehicles.some((vehicle) => vehicle.id === vehicleId));
}

/** Creates one expense for each occurrence of `recurrences` that has fallen due. */
export async function putDueExpenses(logbook: Logbook, writer: Writer, recurrences: Recurrence[]): Promise<void> {
  const today = getToday(logbook);
  const occurrences = recurrences.flatMap(({ id, vehicleId, category, amount, note, ...schedule }) =>
    listDueDates(schedule, today).map((date) => ({
      id: logbook.createId(),
      vehicleId,
      ...createLocalMoment(date, null),
      category,
      amount,
      note,
      ...NO_EXPENSE_LINKS,
      recurrenceId: id,
    })),
  );
  if (occurrences.length === 0) return;

  const firstSequence = await allocateSequences(writer, occurrences.length);
  const expenses = occurrences.map((occurrence, index) => ({ ...occurrence, sequence: firstSequence + index }));
  const advancedRecurrences = recurrences.map((recurrence) => advanceSchedule(recurrence, today));
  await writer.putRows('expenses', expenses);
  await writer.putRows('recurrences', advancedRecurrences);
}

/** True when `bookDueExpenses` would write. */
export function readHasDueExpenses(logbook: Logbook): Promise<boolean> {
  return logbook.runRead(async (reader) => (await loadDueRecurrences(reader, getToday(logbook))).length > 0);
}

/** Creates the due occurrences of every repeating expense, apart from those of archived vehicles. */
export function bookDueExpenses(logbook: Logbook): Promise<void> {
  return logbook.runTransaction(async (writer) =>
    putDueExpenses(logbook, writer, await loadDueRecurrences(writer, getToday(logbook))),
  );
}
