import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/calendar';
import type { LocalTime, Moment } from '@/domain/moment';

import { cacheByOptions, type FormatContext } from './format-context';

interface DayOptions {
  isYearImplied?: boolean;
}

export interface DateFormatter {
  /** Day, month and year, unless `options` asks for other parts. */
  formatDate(date: LocalDate, options?: Intl.DateTimeFormatOptions): string;
  /** "Today", "Yesterday", or the date. It has a year unless that is the current one or `isYearImplied`. */
  formatDay(date: LocalDate, options?: DayOptions): string;
  /** `monthKey` is `YYYY-MM`. */
  formatMonth(monthKey: string): string;
  /** 0 is Sunday. */
  formatWeekday(weekday: number): string;
  formatTime(time: LocalTime): string;
  formatMoment(moment: Moment, options?: DayOptions): string;
  formatDateRange(range: DateRange): string;
}

const REFERENCE_SUNDAY = '2023-01-01';
const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;
const FULL_DATE = { ...DAY_AND_MONTH, year: 'numeric' } as const;

function isSameYear(left: LocalDate, right: LocalDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

export function createDateFormatter({ locale, language, t, getToday }: FormatContext): DateFormatter {
  // Month names follow the app's language, and their order follows the device's region.
  const languageTag = locale.regionCode ? `${language}-${locale.regionCode}` : language;
  // Local dates and times carry no zone, so they are parsed and formatted as UTC.
  const getFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
  );

  function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions = FULL_DATE): string {
    return getFormat(options).format(new Date(date));
  }

  function formatDay(date: LocalDate, { isYearImplied }: DayOptions = {}): string {
    const today = getToday();
    const daysAgo = countDaysBetween(date, today);
    if (daysAgo === 0) return t('common.today');
    if (daysAgo === 1) return t('common.yesterday');
    return formatDate(date, isYearImplied || isSameYear(date, today) ? DAY_AND_MONTH : FULL_DATE);
  }

  function formatTime(time: LocalTime): string {
    if (locale.uses24HourClock) return time;
    const hour12 = locale.uses24HourClock === null ? undefined : true;
    return getFormat({ hour: 'numeric', minute: '2-digit', hour12 }).format(new Date(`2000-01-01T${time}:00Z`));
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatWeekday: (weekday) => formatDate(addDays(REFERENCE_SUNDAY, weekday), { weekday: 'short' }),
    formatMonth: (monthKey) => formatDate(`${monthKey}-01`, { month: 'long', year: 'numeric' }),
    formatMoment: ({ localDate, localTime }, options) =>
      localTime === null ? formatDay(localDate, options) : `${formatDay(localDate, options)}, ${formatTime(localTime)}`,
    formatDateRange: ({ from, to }) =>
      from === to
        ? formatDate(to)
        : `${formatDate(from, isSameYear(from, to) ? DAY_AND_MONTH : FULL_DATE)} – ${formatDate(to)}`,
  };
}
