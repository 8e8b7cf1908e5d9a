import { ImportError } from './import-error';

const BYTES_PER_MB = 1_000_000;
const MAX_FILE_MB = 50;
const MAX_UNZIPPED_MB = 200;
const MAX_ROW_COUNT = 200_000;
const MAX_NON_DATA_ROW_COUNT = 1000;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_MB * BYTES_PER_MB) return;
  throw new ImportError('fileTooLarge', `File size of ${sizeBytes} bytes exceeds the limit of ${MAX_FILE_MB} MB`);
}

export function checkUnzippedSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_UNZIPPED_MB * BYTES_PER_MB) return;
  throw new ImportError('archiveTooLarge', `Unzipped size exceeds the limit of ${MAX_UNZIPPED_MB} MB`);
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ImportError('tooManyRows', `Row count exceeds the limit of ${MAX_ROW_COUNT.toLocaleString('en')} rows`);
}

/** An early check of a `rowCount` that still includes title and header rows. */
export function checkRawRowCount(rowCount: number): void {
  checkRowCount(rowCount - MAX_NON_DATA_ROW_COUNT);
}
