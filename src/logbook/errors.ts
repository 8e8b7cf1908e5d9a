export type LogbookErrorCode = 'entryLimit' | 'futureDate' | 'notFound' | 'diskFull';

/** A failure that the owner can act on. Screens show the translation of `code`, never `message`. */
export class LogbookError extends Error {
  readonly code: LogbookErrorCode;

  constructor(code: LogbookErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'LogbookError';
    this.code = code;
  }
}

export type DatabaseErrorCode = 'damaged' | 'missing' | 'migrationFailed' | 'newerVersion';

/** The database file cannot be used. It leads to the recovery screen. */
export class DatabaseError extends Error {
  readonly code: DatabaseErrorCode;

  constructor(code: DatabaseErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DatabaseError';
    this.code = code;
  }
}
