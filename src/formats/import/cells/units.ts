import { KM_PER_UNIT, WH_PER_KWH } from '@/domain/units';

import { extractWords } from './text';

/** Each unit's spellings, as `extractWords` gives them, with its factor to km, kWh, percent or minutes. */
const UNITS = {
  distance: [
    [/\b(?:kms?|kilomet\w+)\b/, 1],
    [/\b(?:mi|miles?|meilen)\b/, KM_PER_UNIT.mi],
    [/\b(?:m|meters|metres)\b/, 0.001],
  ],
  energy: [
    [/\b(?:kwhs?|kw h)\b/, 1],
    [/\bwh\b/, 1 / WH_PER_KWH],
    [/\bmwh\b/, 1000],
  ],
  percent: [[/\b(?:pct|percent)\b/, 1]],
  duration: [
    [/\b(?:h|hrs?|hours?|std|stunden)\b/, 60],
    [/\b(?:m|mins?|minute[sn]?)\b/, 1],
    [/\b(?:s|secs?|seconds?|sekunden)\b/, 1 / 60],
    [/\b(?:d|days?)\b/, 24 * 60],
  ],
} satisfies Record<string, [RegExp, number][]>;

export type Dimension = keyof typeof UNITS;
export const DIMENSIONS = Object.keys(UNITS) as Dimension[];

// Grafana scales each cell by an SI prefix, where the letter case separates mega from milli.
const CASE_SENSITIVE_FACTORS = new Map([
  ['distance Mm', 1000],
  ['distance mm', 1e-6],
  ['energy mWh', 1e-6],
]);

export const FUEL_VOLUME_UNIT = /\b(?:l|ltrs?|lit(?:er|re|ro)s?|gal|gallons?)\b/;

/** The factor of a unit that is named anywhere in a header's `words`. */
export function findHeaderFactor(dimension: Dimension, words: string): number | undefined {
  return UNITS[dimension].find(([pattern]) => pattern.test(words))?.[1];
}

/** The factor of a cell's `unit`. The whole text must be the unit, so that `Wh/km` is not read as `Wh`. */
export function findUnitFactor(dimension: Dimension, unit: string): number | undefined {
  const words = extractWords(unit);
  return (
    CASE_SENSITIVE_FACTORS.get(`${dimension} ${unit}`) ??
    UNITS[dimension].find(([pattern]) => pattern.exec(words)?.[0] === words)?.[1]
  );
}

const CONSUMPTION_UNITS: [RegExp, (value: number) => number][] = [
  [/\bkwh per 100 km\b/, (value) => value * 10],
  [/\bkwh per 100 mi/, (value) => (value * 10) / KM_PER_UNIT.mi],
  [/\bwh per km\b/, (value) => value],
  [/\bwh per mi/, (value) => value / KM_PER_UNIT.mi],
  [/\bkm per kwh\b/, (value) => WH_PER_KWH / value],
  [/\b(?:m|mi|miles) per kwh\b/, (value) => WH_PER_KWH / (value * KM_PER_UNIT.mi)],
];

/** Returns NaN when `unitWords` names no unit of consumption. */
export function convertToWhPerKm(value: number, unitWords: string): number {
  return CONSUMPTION_UNITS.find(([pattern]) => pattern.test(unitWords))?.[1](value) ?? NaN;
}

export function convertToCelsius(value: number, unitWords: string): number {
  return /\b(?:f|fahrenheit)\b/.test(unitWords) ? ((value - 32) * 5) / 9 : value;
}
