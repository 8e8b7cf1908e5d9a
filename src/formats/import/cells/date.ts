import type { LocalDate } from '@/domain/calendar';

import { foldText, type Cell } from './text';
import { parseTime, SECONDS_PER_DAY, type TimeOfDay } from './time';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  /** The date under each order, or null where that order gives none. They differ for a cell such as `3/9/2026`. */
  dates: Record<DateOrder, LocalDate | null>;
  time: TimeOfDay | null;
}

/** Folded prefixes in English, German, French, Spanish, Italian, Portuguese, Dutch and the Scandinavian languages. */
const MONTH_NAMES = [
  /^(?:jan|ene|gen)/,
  /^fe[bv]/,
  /^(?:mar|mrz|maa|mrt)/,
  /^a[pvb]r/,
  /^(?:ma[yigj]|mei)/,
  /^(?:jun|juin|giu)/,
  /^(?:jul|juil|lug)/,
  /^(?:aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(?:de[czs]|dic)/,
];

const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?![\d:])\.?/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de |of )?([a-z]{3,})[-/., ]*(?:de )?(\d{4}|\d\d)(?![\d:])/;
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)(?![\d:])/;
const WEEKDAY = /^[a-z]{2,10}\.?,? /;
const TIME_SEPARATOR = /^(?:t|[-,_ ]+(?:(?:at|um|a|om|klo?\.?) )?)/;
const SERIAL_NUMBER = /^\d{5,13}(?:[.,]\d+)?$/;

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const MAX_DATE_LENGTH = 80;
/** The spreadsheet serial number of 1970-01-01. */
export const UNIX_EPOCH_SERIAL = 25_569;

function formatDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const shortYear = Number(yearText);
  const year = yearText.length > 2 ? shortYear : shortYear + (shortYear < MIN_YEAR % 100 ? 2000 : 1900);
  const month = Number(monthText) || MONTH_NAMES.findIndex((name) => name.test(monthText)) + 1;
  const day = Number(dayText);
  const isInMonth = day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month);
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12 || !isInMonth) return null;
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

type GroupIndexes = readonly [year: number, month: number, day: number];

/** `mdy` is given where the spelling does not fix the order. */
const SPELLINGS: { pattern: RegExp; dmy: GroupIndexes; mdy?: GroupIndexes }[] = [
  { pattern: YEAR_FIRST, dmy: [1, 2, 3] },
  { pattern: YEAR_LAST, dmy: [3, 2, 1], mdy: [3, 1, 2] },
  { pattern: NAME_THEN_DAY, dmy: [3, 1, 2] },
  { pattern: DAY_THEN_NAME, dmy: [3, 2, 1] },
  { pattern: COMPACT, dmy: [1, 2, 3] },
];

function formatMatch(match: RegExpExecArray, [year, month, day]: GroupIndexes): LocalDate | null {
  return formatDate(match[year] ?? '', match[month] ?? '', match[day] ?? '');
}

function parseSpelledDate(text: string): DateCell | null {
  for (const spelling of SPELLINGS) {
    const match = spelling.pattern.exec(text);
    if (!match) continue;
    const dmy = formatMatch(match, spelling.dmy);
    const mdy = spelling.mdy ? formatMatch(match, spelling.mdy) : dmy;
    const timeText = text.slice(match[0].length).replace(TIME_SEPARATOR, '');
    const time = timeText === '' ? null : parseTime(timeText);
    const hasInvalidTime = time === null && /\d/.test(timeText);
    return (dmy ?? mdy) === null || hasInvalidTime ? null : { dates: { dmy, mdy }, time };
  }
  return null;
}

/** Reads a spreadsheet's day count, or Unix time in seconds or milliseconds. Their ranges do not overlap. */
function parseSerialDate(value: number): DateCell | null {
  const isDayCount = value < 1e5;
  if (!isDayCount && value < 1e8) return null;
  const unixSeconds = value < 1e11 ? value : Math.floor(value / 1000);
  const seconds = Math.round(isDayCount ? (value - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY : unixSeconds);
  const isoText = new Date(seconds * 1000).toISOString().toLowerCase();
  return parseSpelledDate(isDayCount ? isoText.replace('z', '') : isoText);
}

/** Returns null when `cell` holds no valid date. */
export function parseDateCell(cell: Cell): DateCell | null {
  if (String(cell).length > MAX_DATE_LENGTH) return null;
  const text = foldText(String(cell));
  const date = parseSpelledDate(text) ?? parseSpelledDate(text.replace(/\s+/g, ' ').replace(WEEKDAY, ''));
  return date ?? (SERIAL_NUMBER.test(text) ? parseSerialDate(Number(text.replace(',', '.'))) : null);
}

/** True for a date that cannot be mistaken for a number. */
export function isSpelledDate(cell: Cell): boolean {
  return !SERIAL_NUMBER.test(String(cell)) && parseDateCell(cell) !== null;
}

const LEADING_DAY_AND_MONTH = /^\D*(\d\d?)[-/.] ?(\d\d?)[-/.]/;

/** The order that `cell` proves by a number above 12. It is cheap enough to run over a whole column. */
export function findDateOrder(cell: Cell): DateOrder | null {
  const match = LEADING_DAY_AND_MONTH.exec(String(cell));
  if (!match) return null;
  const isFirstDay = Number(match[1]) > 12;
  if (isFirstDay === Number(match[2]) > 12) return null;
  return isFirstDay ? 'dmy' : 'mdy';
}
