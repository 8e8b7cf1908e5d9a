import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const MS_PER_DAY = 86_400_000;

// Date arithmetic runs in UTC, where every day has 24 hours.
export function convertToEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function convertFromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return convertToEpochDay(to) - convertToEpochDay(from);
}

/** The range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

/** `YYYY-MM`. */
export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}
