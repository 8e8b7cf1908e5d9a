import { findHeaderCurrency } from '../cells/currency';
import { isSpelledDate } from '../cells/date';
import { parseNumberCell } from '../cells/number';
import { extractWords, foldText, isBlank, type Cell } from '../cells/text';
import { DIMENSIONS, findHeaderFactor, FUEL_VOLUME_UNIT } from '../cells/units';
import type { Row } from '../sheets/sheet';
import { parseHeader } from './header';
import type { Grid } from './table';

/** How far down a section its header is looked for. */
export const MAX_TITLE_ROW_COUNT = 50;

const DATE_NAME = /^(?:dat[ae]|datum|fecha)$/i;
const START_OR_END = /^(?:start|end|before|after|from|to|anfang|beginn|ende|vorher|nachher|von|bis)$/i;

export interface Section {
  /** Folded, and without its `#` signs. It is '' for the rows before the first title. */
  title: string;
  rows: Row[];
}

/** True when `row` could be a header: it has no date, and is mostly text. */
export function isLabelRow({ cells }: Row): boolean {
  const filledCells = cells.filter((cell) => cell !== '');
  const numberCount = filledCells.filter((cell) => parseNumberCell(cell)?.unit === '').length;
  return numberCount * 2 < filledCells.length && !filledCells.some(isSpelledDate);
}

function getSectionTitle({ cells }: Row): string | null {
  const firstCell = cells.find((cell) => cell !== '');
  if (typeof firstCell !== 'string' || !firstCell.startsWith('#')) return null;
  const isTitle = /^## ?\p{L}/u.test(firstCell) || cells.filter((cell) => cell !== '').length === 1;
  return isTitle ? foldText(firstCell).replace(/^[#\s]+/, '') : null;
}

/** True for a header with a plain date column. It is cheap enough to run on every row. */
function isDateHeader({ cells }: Row): boolean {
  return !cells.some((cell) => /^\d/.test(String(cell))) && cells.some((cell) => DATE_NAME.test(String(cell)));
}

/**
 * Splits `rows` at each title such as `## Costs`, and at each header that differs from the one before.
 * A line that starts with `#` is a comment when it has a colon, or has data directly below it.
 */
export function splitSections(rows: readonly Row[]): Section[] {
  const sections: Section[] = [{ title: '', rows: [] }];
  let headerKey: string | null = null;
  rows.forEach((row, index) => {
    const title = getSectionTitle(row);
    if (title !== null) {
      const nextRow = rows[index + 1];
      if (title.includes(':') || !nextRow || !isLabelRow(nextRow)) return;
      sections.push({ title, rows: [] });
      headerKey = null;
      return;
    }
    if (isDateHeader(row)) {
      if (headerKey !== null && headerKey !== row.cells.join()) sections.push({ title: '', rows: [] });
      headerKey = row.cells.join();
    }
    sections.at(-1)?.rows.push(row);
  });
  return sections.filter((section) => section.rows.length > 0);
}

function isUnitName(cell: Cell): boolean {
  const words = extractWords(String(cell));
  return (
    DIMENSIONS.some((dimension) => findHeaderFactor(dimension, words) !== undefined) ||
    FUEL_VOLUME_UNIT.test(words) ||
    findHeaderCurrency(words, '') !== undefined
  );
}

function isSubheaderRow(row: Row): boolean {
  const filledCells = row.cells.filter((cell) => !isBlank(cell));
  const hasNumber = filledCells.some((cell) => /^\W*\d/.test(String(cell)));
  const qualifiers = filledCells.filter((cell) => isUnitName(cell) || START_OR_END.test(String(cell)));
  return !hasNumber && isLabelRow(row) && qualifiers.length * 2 >= filledCells.length;
}

/** A merged cell has its text in the first of its columns. */
function getMergedCell(cells: readonly Cell[], index: number): Cell {
  return (
    cells
      .slice(0, index + 1)
      .filter((cell) => cell !== '')
      .at(-1) ?? ''
  );
}

/** Takes `rows[headerIndex]` as the header, with any row of units or of `Start` and `End` below it. Drops its repeats. */
export function createGrid(rows: readonly Row[], headerIndex: number): Grid {
  const names = rows[headerIndex]?.cells ?? [];
  const nextRow = rows[headerIndex + 1];
  const qualifiers = nextRow && isSubheaderRow(nextRow) ? nextRow.cells : null;
  return {
    headers: names.map((name, index) => {
      const qualifier = qualifiers?.[index] ?? '';
      return parseHeader(isBlank(qualifier) ? name : `${getMergedCell(names, index)} (${qualifier})`);
    }),
    rows: rows
      .slice(headerIndex + (qualifiers ? 2 : 1))
      .filter(({ cells }) => cells.some((cell, index) => cell !== names[index])),
  };
}
