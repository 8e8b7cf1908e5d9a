import { isBlank, type Cell } from '../cells/text';
import type { Mapping } from '../fields';
import type { CellLookup, Format, Layout } from '../format';
import type { Row, Sheet } from '../sheets/sheet';
import { findColumns, type Header } from './header';

/** A header and the rows below it. */
export interface Grid {
  headers: Header[];
  rows: Row[];
}

export interface Table extends Grid {
  sheet: Sheet;
  /** Null when no declared format matches. */
  source: { format: Format; layout: Layout; getProperty: CellLookup } | null;
  mapping: Mapping;
  /** True when any part of `mapping` is a guess, which the owner should check. */
  isGuessed: boolean;
}

const SAMPLE_SIZE = 200;

/** The first cells of a column that hold a value. */
export function sampleColumn(rows: readonly Row[], columnIndex: number, sampleSize = SAMPLE_SIZE): Cell[] {
  const sample: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== '' && !isBlank(cell)) sample.push(cell);
    if (sample.length === sampleSize) break;
  }
  return sample;
}

/** Returns a function that gives the cells of a row by header name. */
export function createCellLookup(headers: readonly Header[]): (row: Row | undefined) => CellLookup {
  const indexesByNames = new Map<string, number>();
  return (row) => (names) => {
    const index = indexesByNames.get(names) ?? findColumns(headers, names)[0] ?? -1;
    indexesByNames.set(names, index);
    return String(row?.cells[index] ?? '');
  };
}

/** The declared format of the first recognised table. */
export function findFormat(tables: readonly Table[]): Format | undefined {
  return tables.find((table) => table.source)?.source?.format;
}
