import { getCurrencyDigits } from '@/domain/money';
import { MAX_RIDE_KM } from '@/domain/ride';

import { findMajorityMark, type DecimalMark, type NumberCell } from '../cells/number';
import type { Cell } from '../cells/text';
import type { Field } from '../fields';
import { askQuestion, type ReadContext } from '../questions';
import { sampleColumn, type Table } from '../tables/table';
import { memoize } from './memoize';

const COLUMN_SAMPLE_SIZE = 2000;
const TABLE_SAMPLE_ROW_COUNT = 50;

/** In km, kWh, percent or °C. A mark is not a group separator where that would give more. */
const MAX_PLAUSIBLE_VALUES: Partial<Record<Field, number>> = {
  distance: MAX_RIDE_KM,
  energy: 999,
  consumption: 999,
  startPct: 100,
  endPct: 100,
  temperature: 100,
};

/** A time such as `8.15`, or a name such as `Model 3.0`, says nothing about the decimal mark. */
const NON_NUMERIC_FIELDS: Field[] = ['time', 'end', 'vehicle', 'location', 'title', 'note'];

function findTableMark({ rows, mapping }: Table): DecimalMark | null {
  const excludedIndexes = NON_NUMERIC_FIELDS.flatMap((field) => mapping.columns[field] ?? []);
  const firstRows = rows.slice(0, TABLE_SAMPLE_ROW_COUNT);
  return findMajorityMark(
    firstRows.flatMap(({ cells }) => cells.filter((_, index) => !excludedIndexes.includes(index))),
  );
}

/** Gives the value of `number`, which was parsed from `cell`, times the `factor` of its unit. */
type NumberResolver = (number: NumberCell, cell: Cell, factor: number) => number;

/**
 * Settles cells such as `7.491` by the rest of their column, then by what is plausible, then by the other columns.
 * A question is raised when those disagree, or when an amount of money is still in doubt.
 */
export function createNumberResolver(table: Table, field: Field, index: number, context: ReadContext): NumberResolver {
  const getColumnMark = memoize(() => findMajorityMark(sampleColumn(table.rows, index, COLUMN_SAMPLE_SIZE)));
  const getTableMark = memoize(() => findTableMark(table));

  function resolveAmbiguous({ values }: NumberCell, cell: Cell, factor: number): number {
    const [fractional, grouped] = String(cell).includes(',') ? [values[','], values['.']] : [values['.'], values[',']];
    if (table.source?.format.isLiteral) return fractional;
    const columnMark = getColumnMark();
    if (columnMark) return values[columnMark];
    if (Math.abs(grouped * factor) > (MAX_PLAUSIBLE_VALUES[field] ?? Infinity)) return fractional;

    // Odometers, metres, Wh and yen are rarely given to a thousandth.
    const isUsuallyWhole =
      field === 'cost' ? getCurrencyDigits(context.currency) === 0 : /odometer/i.test(field) || Math.abs(factor) < 1;
    const tableMark = getTableMark();
    if (isUsuallyWhole && (!tableMark || values[tableMark] === grouped)) return grouped;
    if (!isUsuallyWhole && tableMark) return values[tableMark];
    return isUsuallyWhole || field === 'cost' ? values[askQuestion(context, 'decimalMark', cell)] : fractional;
  }

  return (number, cell, factor) =>
    factor * (number.values['.'] === number.values[','] ? number.values['.'] : resolveAmbiguous(number, cell, factor));
}
