import { getLocalDate, type Instant } from '@/domain/moment';
import { createProgressCounter, ignoreProgress } from '@/domain/progress';
import { BACKUP_TABLE_NAMES } from '@/formats/backup/format';
import { serializeBackup } from '@/formats/backup/serialize-backup';

import type { Logbook } from '../logbook';
import { forEachPage } from '../paging';
import type { OutgoingFile } from '../ports';
import type { Reader } from '../repository';
import { countRows } from '../rows';

export async function countBackupRows(reader: Reader): Promise<number> {
  let rowCount = 0;
  for (const table of BACKUP_TABLE_NAMES) rowCount += await countRows(reader, table);
  return rowCount;
}

/** Does not record the backup, because the owner may still discard `file`: see `recordBackup`. */
export function createBackup(
  logbook: Logbook,
  reportProgress = ignoreProgress,
): Promise<{ createdAt: Instant; file: OutgoingFile }> {
  return logbook.runRead(async (reader) => {
    const createdAt = logbook.getNow();
    const addProgress = createProgressCounter(reportProgress, await countBackupRows(reader));
    const chunks = await serializeBackup(createdAt, (table, writePage) =>
      forEachPage(reader, table, (rows) => {
        writePage(rows);
        return addProgress(rows.length);
      }),
    );
    return { createdAt, file: { baseName: `ev-logbook-backup-${getLocalDate(createdAt)}`, extension: 'json', chunks } };
  });
}
