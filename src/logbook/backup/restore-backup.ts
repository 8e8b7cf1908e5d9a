import { sumBy } from '@/domain/collections';
import { DEFAULT_METADATA, type SafetyCopy } from '@/domain/metadata';
import { createProgressCounter, forEachBatch, ignoreProgress, type ReportProgress } from '@/domain/progress';
import { ENTRY_TABLE_NAMES, TABLE_NAMES, type Tables } from '@/domain/tables';
import { BACKUP_TABLE_NAMES, countBackupEntries, type BackupTables } from '@/formats/backup/format';

import type { Logbook } from '../logbook';
import type { DatabasePort } from '../ports';
import type { Writer } from '../repository';
import { loadMetadata, loadSettings } from '../rows';
import type { RestoreSource } from './read-backup';

/** Children go first, which spares SQLite a cascade for every parent. */
export async function deleteAllRows(writer: Writer): Promise<void> {
  for (const table of [...TABLE_NAMES].reverse()) await writer.deleteRows(table, {});
}

function getLastSequence(tables: BackupTables): number {
  let lastSequence = countBackupEntries(tables);
  for (const table of ENTRY_TABLE_NAMES) {
    for (const { sequence } of tables[table]) lastSequence = Math.max(lastSequence, sequence);
  }
  return lastSequence;
}

async function insertAllRows(
  writer: Writer,
  { tables, lastBackupAt, unbackedSince }: RestoreSource,
  safetyCopy: SafetyCopy | null,
  reportProgress: ReportProgress,
): Promise<void> {
  const rowCount = sumBy(BACKUP_TABLE_NAMES, (table) => tables[table].length);
  const addProgress = createProgressCounter(reportProgress, rowCount);
  for (const table of BACKUP_TABLE_NAMES) {
    await forEachBatch<Tables[typeof table]>(tables[table], async (batch) => {
      await writer.putRows(table, batch);
      await addProgress(batch.length);
    });
  }
  const lastSequence = getLastSequence(tables);
  await writer.putRows('metadata', [{ ...DEFAULT_METADATA, lastSequence, lastBackupAt, unbackedSince, safetyCopy }]);
}

/** Returns null on a new phone, where there is nothing to keep. */
async function saveSafetyCopy(logbook: Logbook, writer: Writer, database: DatabasePort): Promise<SafetyCopy | null> {
  if (!(await loadSettings(writer)).isOnboarded) return null;
  const slot = (await loadMetadata(writer)).safetyCopy?.slot === 'a' ? 'b' : 'a';
  await database.saveSafetyCopy(slot);
  return { slot, createdAt: logbook.getNow() };
}

/** Replaces all data with `source`, and keeps the old data as a safety copy. Restoring that copy reverts it. */
export function restoreBackup(
  logbook: Logbook,
  database: DatabasePort,
  source: RestoreSource,
  reportProgress = ignoreProgress,
): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const safetyCopy = await saveSafetyCopy(logbook, writer, database);
    await deleteAllRows(writer);
    await insertAllRows(writer, source, safetyCopy, reportProgress);
  });
}

/** Replaces a database that cannot be opened with a new one that holds `source`. */
export function recoverFromBackup(
  database: DatabasePort,
  source: RestoreSource,
  reportProgress = ignoreProgress,
): Promise<void> {
  return database.rebuildFile((writer) => insertAllRows(writer, source, null, reportProgress));
}
