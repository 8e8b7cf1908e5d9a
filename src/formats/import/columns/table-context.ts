import { isBlank, type Cell } from '../cells/text';
import type { Field } from '../fields';
import type { FileDefaults } from '../format';
import type { ReadContext } from '../questions';
import type { Row } from '../sheets/sheet';
import type { Table } from '../tables/table';

export interface TableContext extends ReadContext {
  table: Table;
  /** The tables of the same sheet, `table` included. They share a date order and a distance unit. */
  sheetTables: Table[];
  defaults: FileDefaults;
}

export function createTableContext(table: Table, tables: readonly Table[], context: ReadContext): TableContext {
  return {
    ...context,
    table,
    sheetTables: tables.filter((other) => other.sheet === table.sheet),
    defaults: table.source?.format.getDefaults?.(table.source.getProperty) ?? {},
  };
}

/** The first cell of `field` that holds a value, or ''. */
export function getCell({ mapping, source }: Table, row: Row, field: Field): Cell {
  for (const index of mapping.columns[field] ?? []) {
    const cell = row.cells[index] ?? '';
    if (cell !== '' && (source?.format.isLiteral || !isBlank(cell))) return cell;
  }
  return '';
}

export function getHeader({ mapping, headers }: Table, field: Field): Table['headers'][number] | undefined {
  return headers[mapping.columns[field]?.[0] ?? -1];
}
