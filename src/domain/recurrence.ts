import { z } from 'zod';

import { localDateSchema, type LocalDate } from './calendar';
import { EXPENSE_CATEGORIES } from './expense';
import { idSchema, noteSchema } from './fields';
import { moneySchema } from './money';
import { addMonths, MONTHS_PER_YEAR } from './months';

export const FREQUENCIES = ['monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

const MONTHS_PER_PERIOD: Record<Frequency, number> = { monthly: 1, yearly: MONTHS_PER_YEAR };
// Keeps the year of every occurrence at four digits, which comparing dates as text depends on.
const MAX_OCCURRENCE_INDEX = 6000;

export const recurrenceSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: moneySchema,
  note: noteSchema,
  frequency: z.enum(FREQUENCIES),
  startDate: localDateSchema.refine((date) => date >= '1900' && date < '3000', 'startDate must be in 1900 to 2999'),
  /** Index of the next occurrence to create. It only rises, so a deleted expense is not created again. */
  nextIndex: z.int().min(0).max(MAX_OCCURRENCE_INDEX),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;
type Schedule = Pick<Recurrence, 'frequency' | 'startDate' | 'nextIndex'>;

// Every date is counted from startDate, so the 31st returns after a shorter month.
function getOccurrenceDate({ frequency, startDate }: Schedule, index: number): LocalDate {
  return addMonths(startDate, index * MONTHS_PER_PERIOD[frequency]);
}

export function getNextDate(schedule: Schedule): LocalDate {
  return getOccurrenceDate(schedule, schedule.nextIndex);
}

/** The dates of the occurrences up to `today` that have not been created. */
export function listDueDates(schedule: Schedule, today: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = getNextDate(schedule);
  while (date <= today) {
    dates.push(date);
    date = getOccurrenceDate(schedule, schedule.nextIndex + dates.length);
  }
  return dates;
}

/** Moves `nextIndex` to the first occurrence after `today`. */
export function advanceSchedule<Item extends Schedule>(schedule: Item, today: LocalDate): Item {
  return { ...schedule, nextIndex: schedule.nextIndex + listDueDates(schedule, today).length };
}

/**
 * The schedule that follows a first expense on `startDate`. A new expense is followed by every occurrence since then.
 * A stored one is followed only by future occurrences, because the payments since may be in the logbook already.
 */
export function startSchedule(
  { isNewExpense, ...start }: Omit<Schedule, 'nextIndex'> & { isNewExpense: boolean },
  today: LocalDate,
): Schedule {
  const schedule = { ...start, nextIndex: 1 };
  return isNewExpense ? schedule : advanceSchedule(schedule, today);
}
