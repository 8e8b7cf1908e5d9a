import { TABLE_NAMES, type TableName, type TableRows } from '@/domain/tables';

import { allocateSequences } from './entries';
import type { Logbook } from './logbook';

/** The writes that reverse a use case. */
export interface Undo {
  deleteIds?: Partial<Record<TableName, string[]>>;
  putRows?: Partial<TableRows>;
}

export function applyUndo(logbook: Logbook, undo: Undo): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    for (const table of TABLE_NAMES) {
      const ids = undo.deleteIds?.[table];
      if (ids) await writer.deleteRows(table, { id: { in: ids } });
    }
    for (const table of TABLE_NAMES) await writer.putRows(table, undo.putRows?.[table] ?? []);
    // Restored rows keep their sequence numbers, but still count towards the entry limit.
    await allocateSequences(writer, 0, logbook.getNow());
  });
}
