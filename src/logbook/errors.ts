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
