export type ImportErrorCode =
  'fileTooLarge' | 'archiveTooLarge' | 'tooManyRows' | 'damagedArchive' | 'unclosedQuote' | 'noTable';

/** The refusal of a whole file. Screens show the translation of `code`, never `message`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly line: number | undefined;

  constructor(code: ImportErrorCode, message: string, options?: ErrorOptions & { line?: number }) {
    super(message, options);
    this.name = 'ImportError';
    this.code = code;
    this.line = options?.line;
  }
}
