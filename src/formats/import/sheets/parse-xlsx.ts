import { strFromU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { sumBy } from '@/domain/collections';

import { UNIX_EPOCH_SERIAL } from '../cells/date';
import type { Cell } from '../cells/text';
import { formatSeconds, SECONDS_PER_DAY } from '../cells/time';
import { checkRawRowCount } from '../limits';
import { createRow, type Sheet } from './sheet';

/** The serial number of 1904-01-01, from which some workbooks count. */
const MAC_EPOCH_SERIAL = 1462;

/** The library gives the wall-clock value as UTC, and a time or a duration as a date just after the workbook's epoch. */
function formatDateValue(date: Date): string {
  const unixSeconds = Math.round(date.getTime() / 1000);
  if (unixSeconds >= 0) return new Date(unixSeconds * 1000).toISOString().slice(0, 19).replace('T', ' ');
  return formatSeconds((unixSeconds + UNIX_EPOCH_SERIAL * SECONDS_PER_DAY) % (MAC_EPOCH_SERIAL * SECONDS_PER_DAY));
}

function convertValue(value: unknown): Cell {
  if (value instanceof Date) return formatDateValue(value);
  return typeof value === 'number' ? value : String(value ?? '').trim();
}

/** Counts the rows that hold a value, in a fraction of the time that parsing `xml` takes. */
function countFilledRows(xml: Uint8Array): number {
  return strFromU8(xml)
    .split('</row>')
    .filter((row) => /<\/(?:v|is)>/.test(row)).length;
}

/** `parts` are the unzipped entries of the workbook `fileName`. */
export async function parseXlsx(fileName: string, parts: Unzipped): Promise<Sheet[]> {
  checkRawRowCount(sumBy(Object.values(parts), countFilledRows));
  // The library inflates a large entry in a Worker, which Hermes lacks. It reads an uncompressed entry directly.
  const worksheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return worksheets.map(({ sheet, data }) => ({
    fileName,
    name: sheet,
    rows: data.flatMap((values, index) => createRow(index + 1, values, convertValue) ?? []),
  }));
}
