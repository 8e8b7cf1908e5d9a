import type { ColumnIndexes, Field } from '../fields';
import type { ColumnSelector, Format, Layout } from '../format';
import { FORMATS } from '../sources';
import { findColumns, parseHeader } from './header';
import { createGrid, isLabelRow, MAX_TITLE_ROW_COUNT, type Section } from './sections';
import type { Grid } from './table';

export interface LayoutMatch {
  format: Format;
  layout: Layout;
  grid: Grid;
  columns: ColumnIndexes;
}

function selectColumns(selector: ColumnSelector, { headers, rows }: Grid): number[] {
  if (typeof selector === 'string') return findColumns(headers, selector);
  const index = typeof selector === 'number' ? selector : selector(headers, rows);
  return index >= 0 && index < headers.length ? [index] : [];
}

function resolveColumns(layout: Layout, grid: Grid): ColumnIndexes {
  const columns: ColumnIndexes = {};
  for (const [field, selector] of Object.entries(layout.columns)) {
    const indexes = selectColumns(selector, grid);
    if (indexes.length > 0) columns[field as Field] = indexes;
  }
  return columns;
}

/** Finds the first row of `section` that is the header of a declared format. */
export function matchLayout({ title, rows }: Section): LayoutMatch | null {
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    if (!isLabelRow(row)) continue;
    const candidate = { headers: row.cells.map(parseHeader), rows: [] };
    for (const format of FORMATS) {
      const layout = format.layouts.find(
        ({ section, signature }) =>
          (section?.test(title) ?? true) &&
          signature.every((selector) => selectColumns(selector, candidate).length > 0),
      );
      if (!layout) continue;
      const grid = createGrid(rows, index);
      return { format, layout, grid, columns: resolveColumns(layout, grid) };
    }
  }
  return null;
}
