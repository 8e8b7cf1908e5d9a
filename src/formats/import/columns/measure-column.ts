import { getMedian } from '@/domain/collections';
import { DISTANCE_UNITS, KM_PER_UNIT, WH_PER_KWH, type DistanceUnit } from '@/domain/units';

import { findCurrency, MINOR_UNIT } from '../cells/currency';
import { isFreeLabel } from '../cells/keywords';
import { parseNumberCell } from '../cells/number';
import { extractWords, type Cell } from '../cells/text';
import { convertToCelsius, convertToWhPerKm, findHeaderFactor, findUnitFactor, type Dimension } from '../cells/units';
import { askQuestion } from '../questions';
import { sampleColumn, type Table } from '../tables/table';
import { memoize } from './memoize';
import { createNumberResolver } from './number-column';
import type { TableContext } from './table-context';

const FIELD_DIMENSIONS = {
  distance: 'distance',
  startOdometer: 'distance',
  odometer: 'distance',
  energy: 'energy',
  startPct: 'percent',
  endPct: 'percent',
  duration: 'duration',
  cost: 'money',
  price: 'money',
  consumption: 'consumption',
  temperature: 'temperature',
} as const;

const MAX_TYPICAL_KWH = 120;
const PENCE = /^p(?:ence)?$/i;

export type NumberField = keyof typeof FIELD_DIMENSIONS;

/** Gives the value of a cell in km, kWh, percent, minutes, currency units, Wh/km or °C, or NaN when it is unreadable. */
type MeasureReader = (cell: Cell) => number;

function getCellUnits({ rows }: Table, index: number): string[] {
  return [...new Set(sampleColumn(rows, index).map((cell) => parseNumberCell(cell)?.unit ?? ''))];
}

/** The unit that the distance columns of `tables` name, unless they disagree. */
function findStatedDistanceUnit(tables: Table[]): DistanceUnit | undefined {
  const factors = tables.flatMap((table) => {
    const { distance = [], odometer = [], startOdometer = [] } = table.mapping.columns;
    return [...distance, ...odometer, ...startOdometer].flatMap((index) => [
      findHeaderFactor('distance', table.headers[index]?.words ?? ''),
      ...getCellUnits(table, index).map((unit) => findUnitFactor('distance', unit)),
    ]);
  });
  const units = DISTANCE_UNITS.filter((unit) => factors.includes(KM_PER_UNIT[unit]));
  return units.length === 1 ? units[0] : undefined;
}

/** A spreadsheet stores 80% as 0.8. */
function hasFractionalLevels({ rows, mapping: { columns } }: Table): boolean {
  const cells = [...(columns.startPct ?? []), ...(columns.endPct ?? [])].flatMap((index) => sampleColumn(rows, index));
  const levels = cells.flatMap((cell) => parseNumberCell(cell)?.values['.'] ?? []);
  return levels.every((level) => level <= 1) && !levels.every(Number.isInteger);
}

/** True for a guessed energy column whose typical value is too high to be in kWh. */
function containsWattHours({ rows, source }: Table, index: number): boolean {
  const numbers = sampleColumn(rows, index).flatMap((cell) => parseNumberCell(cell) ?? []);
  const median = getMedian(numbers.map(({ values }) => Math.min(values['.'], values[','])));
  return !source && median !== null && median > MAX_TYPICAL_KWH;
}

/** True for a guessed table that writes spending as negative amounts, as a bank statement does. */
function hasNegatedCosts({ rows, source, mapping }: Table, index: number): boolean {
  // Beside a price, a negative cost comes from a negative tariff.
  if (source || mapping.columns.price) return false;
  const amounts = sampleColumn(rows, index).flatMap((cell) => parseNumberCell(cell)?.values['.'] || []);
  return amounts.filter((amount) => amount < 0).length > Math.max(1, amounts.length / 2);
}

/** The currency that the `unit` of an amount names: a known sign, or any ISO-like code or currency symbol. */
export function findUnitCurrency(unit: string, logbookCurrency: string): string | undefined {
  const sign = unit.replace(/\/ ?kwh$/i, '').trim();
  if (PENCE.test(sign)) return 'GBP';
  return findCurrency(sign, logbookCurrency) ?? (/^(?:[A-Z]{3}|[A-Z]{0,2}\p{Sc})$/u.test(sign) ? sign : undefined);
}

function getMoneyFactor(unit: string, headerWords: string, logbookCurrency: string): number {
  const words = extractWords(unit);
  if (words === '' || words === 'per kwh') return MINOR_UNIT.test(headerWords) ? 0.01 : 1;
  if (MINOR_UNIT.test(words)) return 0.01;
  return findUnitCurrency(unit, logbookCurrency) ? 1 : NaN;
}

/** A unit in the cell wins over the format's, then the header's, then that of the sheet's other columns. */
export function createMeasureReader(context: TableContext, field: NumberField, index: number): MeasureReader {
  const { table, sheetTables, defaults } = context;
  const dimension = FIELD_DIMENSIONS[field];
  const headerWords = table.headers[index]?.words ?? '';
  const resolveNumber = createNumberResolver(table, field, index, context);
  const sign = field === 'cost' && hasNegatedCosts(table, index) ? -1 : 1;

  /** Undefined when the distance unit has to be asked for. */
  function getColumnFactor(linearDimension: Dimension): number | undefined {
    if (linearDimension === 'percent') return hasFractionalLevels(table) ? 100 : 1;
    const factor = table.source?.layout.factors?.[field] ?? findHeaderFactor(linearDimension, headerWords);
    if (factor !== undefined) return factor;
    if (linearDimension === 'energy') return containsWattHours(table, index) ? 1 / WH_PER_KWH : 1;
    if (linearDimension !== 'distance') return NaN;
    const unit = findStatedDistanceUnit(sheetTables) ?? defaults.distanceUnit;
    return unit && KM_PER_UNIT[unit];
  }

  const getFactor = memoize((unit: string): number | undefined => {
    if (dimension === 'consumption' || dimension === 'temperature') return 1;
    if (dimension === 'money') return sign * getMoneyFactor(unit, headerWords, context.currency);
    return unit === '' ? getColumnFactor(dimension) : (findUnitFactor(dimension, unit) ?? NaN);
  });
  const getUnitWords = memoize((unit: string) => extractWords(unit) || headerWords);

  return (cell) => {
    const number = parseNumberCell(cell);
    if (!number) return dimension === 'money' && isFreeLabel(String(cell)) ? 0 : NaN;
    // Zero is zero in any unit of distance, and raises no question.
    if (number.values['.'] === 0 && dimension !== 'temperature') return 0;
    const factor = getFactor(number.unit) ?? KM_PER_UNIT[askQuestion(context, 'distanceUnit', cell)];
    const value = resolveNumber(number, cell, factor);
    if (dimension === 'consumption') return convertToWhPerKm(value, getUnitWords(number.unit));
    return dimension === 'temperature' ? convertToCelsius(value, getUnitWords(number.unit)) : value;
  };
}
