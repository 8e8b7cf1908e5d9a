import { BATCH_SIZE } from '@/domain/progress';
import { ENTRY_TABLE_NAMES, type TableName } from '@/domain/tables';

import type { Column, Reader, Sources } from './repository';
import { OLDEST_FIRST } from './rows';

/** Passes every row of `table` to `processPage`, in primary key order, with one page in memory at a time. */
export async function forEachPage<Name extends TableName>(
  reader: Reader,
  table: Name,
  processPage: (rows: Sources[Name][]) => void | Promise<void>,
): Promise<void> {
  const isEntryTable = ENTRY_TABLE_NAMES.some((name) => name === table);
  const orderBy = (isEntryTable ? ['vehicleId', ...OLDEST_FIRST.orderBy] : ['id']) as Column<Sources[Name]>[];
  let rows: Sources[Name][] = [];
  do {
    rows = await reader.listRows(table, { orderBy, after: rows.at(-1), limit: BATCH_SIZE });
    if (rows.length > 0) await processPage(rows);
  } while (rows.length === BATCH_SIZE);
}
