import { z } from 'zod';

import { sumBy } from '@/domain/collections';
import { MAX_ENTRY_COUNT } from '@/domain/entry';
import { instantSchema } from '@/domain/moment';
import { createProgressCounter, forEachBatch, ignoreProgress, scaleProgress } from '@/domain/progress';
import { TABLE_SCHEMAS } from '@/domain/tables';

import { BackupError, createRecordError } from './backup-error';
import { checkConsistency } from './check-consistency';
import {
  BACKUP_FORMAT,
  BACKUP_TABLE_NAMES,
  BACKUP_VERSION,
  countBackupEntries,
  type Backup,
  type BackupTableName,
  type BackupTables,
} from './format';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

// z.array would visit and copy every row in one blocking step.
const tableSchema = z.object({ columns: z.array(z.string()), rows: z.custom<unknown[]>(Array.isArray) });
const documentSchema = z.object({
  createdAt: instantSchema,
  tables: z.record(z.enum(BACKUP_TABLE_NAMES), tableSchema),
});

/** A backup whose version and layout are checked, and whose rows are not. */
export type BackupDocument = z.infer<typeof documentSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('notJson', String(error));
  }
}

function hasExpectedColumns(table: BackupTableName, columns: string[]): boolean {
  const expected = Object.keys(TABLE_SCHEMAS[table].shape);
  return columns.length === expected.length && expected.every((column) => columns.includes(column));
}

export function parseDocument(text: string): BackupDocument {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', header.error.message);
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version ${header.data.version} is above the supported ${BACKUP_VERSION}`);
  }
  const { data, error } = documentSchema.safeParse(json);
  if (error) throw new BackupError('invalidLayout', error.message);
  const invalidTable = BACKUP_TABLE_NAMES.find((table) => !hasExpectedColumns(table, data.tables[table].columns));
  if (invalidTable) throw new BackupError('invalidLayout', `Table ${invalidTable} has missing or unknown columns`);
  return data;
}

function parseRow(table: BackupTableName, columns: string[], row: unknown, index: number): unknown {
  const values: unknown[] = Array.isArray(row) ? row : [];
  const fields: Record<string, unknown> = {};
  columns.forEach((column, columnIndex) => (fields[column] = values[columnIndex]));
  const { data, error } = TABLE_SCHEMAS[table].safeParse(fields);
  if (!error && values.length === columns.length) return data;
  const column = String(error?.issues[0]?.path[0] ?? columns.at(-1));
  throw createRecordError('invalidValue', { table, index, column }, fields);
}

/**
 * Validates every row of `document`, and throws a `BackupError` for the first bad one.
 * Rows are converted in place, so that memory holds one copy of them: `document` must not be used afterwards.
 */
export async function parseRows(document: BackupDocument, reportProgress = ignoreProgress): Promise<Backup> {
  const rowCount = sumBy(BACKUP_TABLE_NAMES, (table) => document.tables[table].rows.length);
  const addProgress = createProgressCounter(scaleProgress(reportProgress, 0, 0.7), rowCount);
  const parsedTables: Record<string, unknown[]> = {};
  for (const table of BACKUP_TABLE_NAMES) {
    const { columns, rows } = document.tables[table];
    await forEachBatch(rows, (batch, startIndex) => {
      batch.forEach((row, offset) => (rows[startIndex + offset] = parseRow(table, columns, row, startIndex + offset)));
      return addProgress(batch.length);
    });
    parsedTables[table] = rows;
  }

  const tables = parsedTables as BackupTables;
  const entryCount = countBackupEntries(tables);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new BackupError('tooManyEntries', `${entryCount} entries exceed the limit of ${MAX_ENTRY_COUNT}`);
  }
  await checkConsistency(tables, scaleProgress(reportProgress, 0.7, 1));
  return { createdAt: document.createdAt, tables };
}
