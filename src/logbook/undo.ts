import { TABLE_NAMES, type TableName, type TableRows } from '@/domain/tables';

import { allocateSequences } from './entries';
import type { Logbook } from './logbook';
import type { Writer } from './repository';

/** The writes that reverse a use case. */
export interface Undo {
  deleteIds?: Partial<Record<TableName, string[]>>;
  putRows?: Partial<TableRows>;
}

async function writeUndo(writer: Writer, { deleteIds = {}, putRows = {} }: Undo): Promise<void> {
  for (const table of TABLE_NAMES) {
    const ids = deleteIds[table];
    if (ids) await writer.deleteRows(table, { id: { in: ids } });
  }
  for (const table of TABLE_NAMES) await writer.putRows(table, putRows[table] ?? []);
}

export function applyUndo(logbook: Logbook, ...undos: Undo[]): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    for (const undo of undos) await writeUndo(writer, undo);
    // Restored rows keep their sequence numbers, but still count towards the entry limit.
    await allocateSequences(writer, 0);
  });
}
