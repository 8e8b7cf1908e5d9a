import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { decodeText } from '@/formats/decode-text';
import { readTables } from '@/formats/import/tables/read-tables';
import { importRecords } from '@/logbook/import/import-records';
import { previewImport } from '@/logbook/import/preview-import';

import { runDryImport } from '../../tools/import-dry/run-dry-import';

export const NOW = '2026-12-31 12:00';

export function readExample(name) {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/import', name)));
}

export function readExampleText(name) {
  return decodeText(readExample(name));
}

export function readExampleRows(name) {
  return Papa.parse(readExampleText(name), { skipEmptyLines: true }).data;
}

/** `content` is bytes, text, or an array of lines. */
function encodeContent(content) {
  return ArrayBuffer.isView(content) ? content : strToU8([content].flat().join('\n'));
}

export function createZip(contentsByName) {
  return zipSync(
    Object.fromEntries(Object.entries(contentsByName).map(([name, content]) => [name, encodeContent(content)])),
  );
}

export function importContent(content, { currency = undefined, ...answers } = {}) {
  return runDryImport({ name: 'log.csv', bytes: encodeContent(content) }, { currency, answers, now: Date.parse(NOW) });
}

export async function readFirstRecord(content, options = {}) {
  return (await importContent(content, options)).records[0];
}

export function listReasons({ skipped }) {
  return skipped.map((row) => row.reason);
}

export function listQuestionIds({ questions }) {
  return questions.map((question) => question.id);
}

export async function previewFile(logbook, content, request = {}) {
  const tables = await readTables({ name: 'log.csv', bytes: encodeContent(content) });
  return previewImport(logbook, { tables, answers: {}, vehicleChoices: new Map(), ...request });
}

export async function importFile(logbook, content, request = {}) {
  return importRecords(logbook, await previewFile(logbook, content, request));
}
