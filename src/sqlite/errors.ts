import { DatabaseError, LogbookError } from '@/logbook/errors';

/** expo-sqlite exposes no result code, so the errors that the owner can act on are recognised by SQLite's own text. */
export function rethrowSqliteError(error: unknown): never {
  const message = String(error);
  if (message.includes('database or disk is full')) {
    throw new LogbookError('diskFull', 'Statement failed with SQLITE_FULL', { cause: error });
  }
  if (/database disk image is malformed|malformed database schema|file is not a database/.test(message)) {
    throw new DatabaseError('damaged', 'Statement failed with SQLITE_CORRUPT or SQLITE_NOTADB', { cause: error });
  }
  throw error;
}
