import type { Instant } from '@/domain/moment';
import type { TableName } from '@/domain/tables';

import type { Logbook } from './logbook';
import type { Repository, Writer } from './repository';
import { loadMetadata } from './rows';

/** Sets `unbackedSince` before the first write to a record, so that no use case has to remember it. */
function trackChanges(writer: Writer, now: Instant): Writer {
  let isMarked = false;

  async function markChanged(table: TableName): Promise<void> {
    if (isMarked || table === 'metadata' || table === 'settings') return;
    isMarked = true;
    const metadata = await loadMetadata(writer);
    if (metadata.unbackedSince === null) await writer.putRows('metadata', [{ ...metadata, unbackedSince: now }]);
  }

  return {
    ...writer,
    async putRows(table, rows) {
      if (rows.length > 0) await markChanged(table);
      await writer.putRows(table, rows);
    },
    async deleteRows(table, where) {
      await markChanged(table);
      await writer.deleteRows(table, where);
    },
  };
}

export function createLogbook(repository: Repository, { getNow, createId }: Omit<Logbook, keyof Repository>): Logbook {
  return {
    getNow,
    createId,
    runRead: repository.runRead,
    runTransaction: (operation) => repository.runTransaction((writer) => operation(trackChanges(writer, getNow()))),
  };
}
