import { localDateSchema, type LocalDate } from '@/domain/calendar';

import type { BackupTableName } from './format';

type FileErrorCode = 'tooLarge' | 'notJson' | 'notBackup' | 'newerVersion' | 'invalidLayout' | 'tooManyEntries';
type RecordErrorCode = 'invalidValue' | 'duplicate' | 'danglingLink' | 'expenseMismatch';

interface RecordLocation {
  table: BackupTableName;
  /** Index in the table's `rows`. */
  index: number;
  column: string;
}

/** Why a backup was refused. Screens show the translation of `code`, never `message`. */
export class BackupError extends Error {
  readonly code: FileErrorCode | RecordErrorCode;
  /** The first bad record, or null when the fault is in the file as a whole. */
  readonly record: (RecordLocation & { localDate: LocalDate | null }) | null;

  constructor(code: BackupError['code'], message: string, record: BackupError['record'] = null) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    this.record = record;
  }
}

export function createRecordError(
  code: RecordErrorCode,
  location: RecordLocation,
  row: Record<string, unknown>,
): BackupError {
  const { table, index, column } = location;
  const localDate = localDateSchema.safeParse(row.localDate).data ?? null;
  return new BackupError(code, `${code} at ${table}[${index}].${column}`, { ...location, localDate });
}
