import type { Metadata, SafetyCopy } from '@/domain/metadata';
import { createProgressCounter, ignoreProgress } from '@/domain/progress';
import { BackupError } from '@/formats/backup/backup-error';
import { BACKUP_TABLE_NAMES, MAX_BACKUP_BYTES, type Backup, type BackupTables } from '@/formats/backup/format';
import { parseDocument, parseRows, type BackupDocument } from '@/formats/backup/parse-backup';
import { decodeText } from '@/formats/decode-text';

import { forEachPage } from '../paging';
import type { DatabasePort, PickedFile } from '../ports';
import { loadMetadata } from '../rows';
import { countBackupRows } from './create-backup';

/** Checked data, and the backup status that the logbook has once the data is restored. */
export type RestoreSource = Backup & Pick<Metadata, 'lastBackupAt' | 'unbackedSince'>;

// A function of its own, so that the bytes and the text can be freed before the rows are checked.
async function readDocument(file: PickedFile): Promise<BackupDocument> {
  return parseDocument(decodeText(await file.readBytes()));
}

/** Rejects with a `BackupError` when `file` cannot be restored whole. */
export async function readBackupFile(file: PickedFile, reportProgress = ignoreProgress): Promise<RestoreSource> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `sizeBytes ${file.sizeBytes} exceeds the limit of ${MAX_BACKUP_BYTES}`);
  }
  const backup = await parseRows(await readDocument(file), reportProgress);
  return { ...backup, lastBackupAt: backup.createdAt, unbackedSince: null };
}

export function readSafetyCopy(
  database: DatabasePort,
  { slot, createdAt }: SafetyCopy,
  reportProgress = ignoreProgress,
): Promise<RestoreSource> {
  return database.readSafetyCopy(slot, async (reader) => {
    const addProgress = createProgressCounter(reportProgress, await countBackupRows(reader));
    const tables: Record<string, unknown[]> = {};
    for (const table of BACKUP_TABLE_NAMES) {
      const rows: unknown[] = [];
      await forEachPage(reader, table, (page) => {
        rows.push(...page);
        return addProgress(page.length);
      });
      tables[table] = rows;
    }
    const { lastBackupAt, unbackedSince } = await loadMetadata(reader);
    return { createdAt, tables: tables as BackupTables, lastBackupAt, unbackedSince };
  });
}
