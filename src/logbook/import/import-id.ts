import type { Comparison } from '../repository';

// The id of an imported record starts with the id of its import, so the import can be undone after a restart or a
// restore with no table of its own. Ids in ascending order also insert much faster than random ones.
export const IMPORT_ID_PREFIX = 'import-';

function formatSortableNumber(value: number, digitCount: number): string {
  return value.toString(36).padStart(digitCount, '0');
}

/** `firstSequence` is unique, and higher for a later import. */
export function createImportId(firstSequence: number): string {
  return IMPORT_ID_PREFIX + formatSortableNumber(firstSequence, 8);
}

export function createRecordId(importId: string, recordIndex: number): string {
  return `${importId}.${formatSortableNumber(recordIndex, 4)}`;
}

export function getImportId(recordId: string): string {
  return recordId.replace(/\..*/, '');
}

export function matchIdPrefix(prefix: string): Comparison<string> {
  return { gte: prefix, lt: `${prefix}~` };
}
