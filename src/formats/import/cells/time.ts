import { sumBy } from '@/domain/collections';

import { foldText, type Cell } from './text';
import { findUnitFactor } from './units';

export const SECONDS_PER_DAY = 86_400;

export interface TimeOfDay {
  secondOfDay: number;
  /** Null when the cell names no known zone. */
  offsetMinutes: number | null;
}

// Hermes cannot resolve a zone through Intl. Abbreviations with several meanings, such as IST, are left out.
const OFFSET_HOURS_BY_ZONE = new Map(
  Object.entries({
    ...{ z: 0, utc: 0, gmt: 0, wet: 0, bst: 1, west: 1, cet: 1, mez: 1, cest: 2, mesz: 2, eet: 2, eest: 3 },
    ...{ hst: -10, akst: -9, akdt: -8, pst: -8, pdt: -7, mst: -7, mdt: -6, cst: -6, cdt: -5, est: -5, edt: -4 },
    ...{ ast: -4, adt: -3, nst: -3.5, ndt: -2.5, hkt: 8, sgt: 8, jst: 9, kst: 9 },
    ...{ awst: 8, acst: 9.5, acdt: 10.5, aest: 10, aedt: 11, nzst: 12, nzdt: 13 },
  }),
);

const NUMERIC_OFFSET = /^(?:utc|gmt)? ?([-+−])([01]?\d)(?::?([0-5]\d))?(?: .*)?$/;
const TIME = /^(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\b\.?)? ?((?:[-+−(\p{L}].*)?)$/u;
const CLOCK_DURATION = /^(\d+):(\d\d)(?::(\d\d))?$/;
const DURATION_PART = /(\d{1,6}(?:[.,]\d{1,9})?) ?([a-z]+)/gi;

/** Reads an abbreviation such as `EDT`, or an offset such as `+05:30` or `GMT-4`. */
export function parseOffsetMinutes(text: string): number | null {
  const zone = foldText(text).replace(/[()]/g, '');
  const [, sign, hours, minutes = 0] = NUMERIC_OFFSET.exec(zone) ?? [];
  if (sign) return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
  const offsetHours = OFFSET_HOURS_BY_ZONE.get(zone);
  return offsetHours === undefined ? null : offsetHours * 60;
}

/** Reads a time on the 12-hour or 24-hour clock. Returns null for anything else. */
export function parseTime(text: string): TimeOfDay | null {
  const [, hourText, minuteText, secondText, meridiem, zone] = TIME.exec(foldText(text)) ?? [];
  if (minuteText === undefined && meridiem === undefined) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (hour > 23 || minute > 59 || second > 59) return null;
  return { secondOfDay: (hour * 60 + minute) * 60 + second, offsetMinutes: zone ? parseOffsetMinutes(zone) : null };
}

/** `HH:mm:ss`. The hours can exceed 23. */
export function formatSeconds(totalSeconds: number): string {
  const parts = [totalSeconds / 3600, (totalSeconds / 60) % 60, totalSeconds % 60];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

/** Reads `37:04:00`, `4h 42m 0s` or `2.7 hours`. Returns null for anything else, a bare number included. */
export function parseDurationMinutes(cell: Cell): number | null {
  const [, hours, minutes, seconds = 0] = CLOCK_DURATION.exec(String(cell)) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
  const totalMinutes = sumBy(
    [...String(cell).matchAll(DURATION_PART)],
    ([, value = '', unit = '']) => Number(value.replace(',', '.')) * (findUnitFactor('duration', unit) ?? NaN),
  );
  return totalMinutes > 0 ? totalMinutes : null;
}
