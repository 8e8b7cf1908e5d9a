import type { Cell } from '../cells/text';

/** The widest known export has 101 columns. */
const MAX_COLUMN_COUNT = 256;

export interface Row {
  /** The line of a text file on which the row starts, or its number in a workbook. It counts from 1. */
  line: number;
  cells: Cell[];
}

/** A text file or a worksheet, without its empty rows. */
export interface Sheet {
  fileName: string;
  /** A worksheet's name, or else `fileName`. */
  name: string;
  rows: Row[];
}

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** Returns null when every cell is empty. */
export function createRow<Value>(line: number, values: Value[], convertValue: (value: Value) => Cell): Row | null {
  const cells = values.slice(0, MAX_COLUMN_COUNT).map(convertValue);
  return cells.some((cell) => cell !== '') ? { line, cells } : null;
}
