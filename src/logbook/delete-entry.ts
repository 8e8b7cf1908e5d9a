import type { EntryTableName } from '@/domain/tables';

import type { Logbook } from './logbook';
import type { Writer } from './repository';
import type { Undo } from './undo';

/** Deletes the entry and its linked expense. */
export async function removeEntry(writer: Writer, table: EntryTableName, id: string): Promise<Undo> {
  const rows = await writer.listRows(table, { where: { id } });
  const expenses = await writer.listRows('expenses', { where: { id } });
  await writer.deleteRows(table, { id });
  return { putRows: { expenses, [table]: rows } };
}

export function deleteEntry(logbook: Logbook, table: EntryTableName, id: string): Promise<Undo> {
  return logbook.runTransaction((writer) => removeEntry(writer, table, id));
}
