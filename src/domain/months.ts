import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, type DateRange, type LocalDate } from './calendar';
import { getLocalDate } from './moment';

export const MONTHS_PER_YEAR = 12;

/** Clamps to the last day of a shorter month: 31 January plus one month is the last day of February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return getLocalDate(addCalendarMonths(parseISO(date), monthCount).getTime());
}

/** Whole calendar months from `from` to `to`, plus the elapsed fraction of the next one. */
export function countMonths({ from, to }: DateRange): number {
  const wholeMonths = differenceInMonths(parseISO(to), parseISO(from));
  const partStart = addMonths(from, wholeMonths);
  return wholeMonths + countDaysBetween(partStart, to) / countDaysBetween(partStart, addMonths(from, wholeMonths + 1));
}
