import { MAX_ENTRY_COUNT } from '@/domain/entry';
import type { Instant } from '@/domain/moment';
import { TABLE_NAMES, type TableName, type TableRows } from '@/domain/tables';

export const BACKUP_FORMAT = 'ev-logbook-backup';
export const BACKUP_VERSION = 1;

/** Room for a paid charge with the longest location and note, or for a typical entry indented and saved as UTF-16. */
const MAX_BYTES_PER_ENTRY = 2000;
export const MAX_BACKUP_BYTES = MAX_ENTRY_COUNT * MAX_BYTES_PER_ENTRY;

/** `metadata` describes one database, so it does not move to another. */
export type BackupTableName = Exclude<TableName, 'metadata'>;
export const BACKUP_TABLE_NAMES = TABLE_NAMES.filter((name) => name !== 'metadata');

export type BackupTables = Pick<TableRows, BackupTableName>;

export interface Backup {
  createdAt: Instant;
  tables: BackupTables;
}

/** A linked expense is part of its charge or job, and is not counted. */
export function countBackupEntries({ readings, rides, charges, jobs, expenses }: BackupTables): number {
  const unlinkedExpenses = expenses.filter((expense) => expense.chargeId === null && expense.jobId === null);
  return readings.length + rides.length + charges.length + jobs.length + unlinkedExpenses.length;
}
