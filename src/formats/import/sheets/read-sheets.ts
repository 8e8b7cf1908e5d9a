import { unzipSync } from 'fflate';

import { decodeText } from '../../decode-text';
import { ImportError } from '../import-error';
import { checkUnzippedSize } from '../limits';
import { FORMATS } from '../sources';
import { parseCsv } from './parse-csv';
import { parseXlsx } from './parse-xlsx';
import type { NamedBytes, Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const WORKBOOK_ENTRY = 'xl/workbook.xml';
const WORKBOOK_PART = /\.(?:xml|rels)$/;
const TABLE_FILE = /\.(?:csv|tsv|txt|xlsx)$/i;
// macOS adds a hidden AppleDouble file for each entry of an archive.
const HIDDEN_FILE = /(?:^|\/)\.[^/]*$/;

function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function readTextSheet({ name, bytes }: NamedBytes): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const opening = text.slice(0, 2000);
  const repair = FORMATS.find((format) => format.repair?.opening.test(opening))?.repair;
  return { fileName: name, name, rows: parseCsv(repair ? repair.repairText(text) : text) };
}

/** Reads the directory only, so that an oversized archive is refused before anything is inflated. */
function listEntryNames(bytes: Uint8Array, usage: { unzippedBytes: number }): string[] {
  const names: string[] = [];
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      names.push(name);
      usage.unzippedBytes += originalSize;
      return false;
    },
  });
  checkUnzippedSize(usage.unzippedBytes);
  return names;
}

async function readArchive({ name, bytes }: NamedBytes, usage: { unzippedBytes: number }): Promise<Sheet[]> {
  if (listEntryNames(bytes, usage).includes(WORKBOOK_ENTRY)) {
    return parseXlsx(name, unzipSync(bytes, { filter: (entry) => WORKBOOK_PART.test(entry.name) }));
  }
  const entries = unzipSync(bytes, { filter: (entry) => TABLE_FILE.test(entry.name) && !HIDDEN_FILE.test(entry.name) });
  const sheets: Sheet[] = [];
  for (const [entryName, entryBytes] of Object.entries(entries)) {
    const entry = { name: entryName, bytes: entryBytes };
    sheets.push(...(isZip(entryBytes) ? await readArchive(entry, usage) : [readTextSheet(entry)]));
  }
  return sheets;
}

/** Reads a text file, a workbook, or a ZIP of those. The content decides which, and not the file's name. */
export async function readSheets(file: NamedBytes): Promise<Sheet[]> {
  if (!isZip(file.bytes)) return [readTextSheet(file)];
  try {
    return await readArchive(file, { unzippedBytes: 0 });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('damagedArchive', `Invalid ZIP or XLSX file: ${String(error)}`, { cause: error });
  }
}
