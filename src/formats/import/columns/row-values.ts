import type { Moment } from '@/domain/moment';
import { roundHalfUp } from '@/domain/rounding';

import { unescapeFormula } from '../../csv-writer';
import { parseNumberCell } from '../cells/number';
import { extractWords, isBlank } from '../cells/text';
import { FUEL_VOLUME_UNIT } from '../cells/units';
import type { Field } from '../fields';
import type { RowTraits } from '../format';
import type { Row } from '../sheets/sheet';
import { createCellLookup } from '../tables/table';
import { createRateReader } from './currency-column';
import { createMeasureReader, type NumberField } from './measure-column';
import { memoize } from './memoize';
import { createMomentReader } from './moment-column';
import { getCell, getHeader, type TableContext } from './table-context';

/** The digits of `roundKm`, which also remove the noise of any other unit conversion. */
const VALUE_DIGITS = 8;

/** The typed values of one row. Each is read on demand, so a column that no record uses raises no question. */
export interface RowValues {
  traits: RowTraits;
  isLiteral: boolean;
  /** The logbook's currency. */
  currency: string;
  /** The fields whose value was unreadable or impossible, and was left unknown. */
  ignoredFields: NumberField[];
  getText(field: Field): string;
  /** The item of the lower-case `options` that the cell names, in any letter case. */
  getOption<Option extends string>(field: Field, options: readonly Option[]): Option | null;
  /** Null when the cell is blank. A value that is unreadable or outside `min` to `max` joins `ignoredFields`. */
  getNumber(field: NumberField, min: number, max: number): number | null;
  /** As `getNumber` from 0 to `max`, for a field where other apps write 0 for "not measured". */
  getMeasurement(field: NumberField, max: number): number | null;
  getMoment(): Moment | null;
  getElapsedMinutes(start: Moment): number | null;
  /** The rate to the logbook's currency. Null for another currency without a rate. */
  getExchangeRate(): number | null;
  /** True when the `energy` cell is in litres or gallons. */
  hasFuelVolume(): boolean;
}

export function createValuesReader(context: TableContext): (row: Row) => RowValues {
  const { table, currency } = context;
  const { source } = table;
  const isLiteral = source?.format.isLiteral ?? false;
  const lookUpCells = createCellLookup(table.headers);
  const moments = createMomentReader(context);
  const readRate = createRateReader(context);
  const getColumns = memoize((field: NumberField) =>
    (table.mapping.columns[field] ?? []).map((index) => ({ index, read: createMeasureReader(context, field, index) })),
  );
  const energyWords = source?.layout.factors?.energy === undefined ? (getHeader(table, 'energy')?.words ?? '') : '';
  const isVolumeUnit = memoize((unit: string) => FUEL_VOLUME_UNIT.test(extractWords(unit) || energyWords));

  /** Adds the parts of a guessed field. A declared format's later column only replaces a blank or a zero. */
  function readNumber(row: Row, field: NumberField): number | null {
    let value: number | null = null;
    for (const { index, read } of getColumns(field)) {
      const cell = row.cells[index] ?? '';
      if (isBlank(cell)) continue;
      value = source ? value || read(cell) : (value ?? 0) + read(cell);
    }
    return value;
  }

  return (row) => {
    const ignoredFields: NumberField[] = [];
    function getNumber(field: NumberField, min: number, max: number): number | null {
      const value = readNumber(row, field);
      if (value === null) return null;
      if (value >= min && value <= max) return roundHalfUp(value, VALUE_DIGITS);
      ignoredFields.push(field);
      return null;
    }
    return {
      traits: source?.layout.getRowTraits?.(lookUpCells(row), source.getProperty) ?? {},
      isLiteral,
      currency,
      ignoredFields,
      getText: (field) => unescapeFormula(String(getCell(table, row, field))),
      getOption(field, options) {
        const text = String(getCell(table, row, field)).toLowerCase();
        return options.find((option) => option === text) ?? null;
      },
      getNumber,
      getMeasurement: (field, max) => (isLiteral ? getNumber(field, 0, max) : getNumber(field, 0, max) || null),
      getMoment: () => moments.readStart(row),
      getElapsedMinutes: (start) => moments.readElapsedMinutes(row, start),
      getExchangeRate: () => readRate(row),
      hasFuelVolume: () => isVolumeUnit(parseNumberCell(getCell(table, row, 'energy'))?.unit ?? ''),
    };
  };
}
