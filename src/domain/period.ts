import {
  addDays,
  convertFromEpochDay,
  convertToEpochDay,
  countDaysBetween,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from './calendar';

const TRAILING_DAY_COUNTS = { days30: 30, days90: 90, days365: 365 };
export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };
const MONTH_COUNTS = { month: 1, year: 12 };

export type CalendarUnit = keyof typeof MONTH_COUNTS;

/** The calendar month or year that contains `date`. */
export interface CalendarPeriod {
  kind: CalendarUnit;
  date: LocalDate;
}

export type Period =
  { kind: keyof typeof TRAILING_DAY_COUNTS } | { kind: 'all' } | CalendarPeriod | { kind: 'custom'; range: DateRange };

export function isCalendarPeriod(period: Period): period is CalendarPeriod {
  return period.kind in MONTH_COUNTS;
}

function getStartEpochDay({ kind, date }: CalendarPeriod, offset: number): number {
  const start = new Date(date);
  start.setUTCMonth((kind === 'year' ? 0 : start.getUTCMonth()) + offset * MONTH_COUNTS[kind], 1);
  return convertToEpochDay(start.toISOString());
}

/** The first day of the month or year that is `offset` units after `period`. */
export function getCalendarStart(period: CalendarPeriod, offset = 0): LocalDate {
  return convertFromEpochDay(getStartEpochDay(period, offset));
}

export function getCalendarRange(period: CalendarPeriod): DateRange {
  return { from: getCalendarStart(period), to: convertFromEpochDay(getStartEpochDay(period, 1) - 1) };
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** The dates to query. */
export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  if (period.kind === 'all') return ALL_DATES;
  if (period.kind === 'custom') return period.range;
  if (isCalendarPeriod(period)) return getCalendarRange(period);
  return getTrailingRange(today, TRAILING_DAY_COUNTS[period.kind]);
}

/** The dates to show. For `all` they are the earliest and latest of `recordDates`, which can be after `today`. */
export function getDisplayRange(period: Period, today: LocalDate, recordDates: readonly LocalDate[]): DateRange {
  if (period.kind !== 'all') return getPeriodRange(period, today);
  if (recordDates.length === 0) return { from: today, to: today };
  return {
    from: recordDates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: recordDates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** The dates that `period` is compared with. A month or year still in progress is compared with an equal part. */
export function getPreviousRange(period: Period, today: LocalDate): DateRange | null {
  if (period.kind === 'all') return null;
  const range = getPeriodRange(period, today);
  const dayBefore = addDays(range.from, -1);
  if (!isCalendarPeriod(period)) return getTrailingRange(dayBefore, countDays(range));

  const from = getCalendarStart(period, -1);
  const equalEnd = addDays(from, countDaysBetween(range.from, today));
  return { from, to: today < range.to && equalEnd < dayBefore ? equalEnd : dayBefore };
}
