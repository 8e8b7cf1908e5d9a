/**
 * Loads the builds of the libraries that Metro picks for a phone.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { createWorkbook } from './workbook';

const MISSING_GLOBALS = [
  'Worker',
  'DOMParser',
  'Buffer',
  'ReadableStream',
  'TransformStream',
  'DecompressionStream',
  'structuredClone',
  'Intl',
];
const originalGlobals = Object.getOwnPropertyDescriptors(globalThis);
const utf16File = Buffer.from('\uFEFFDatum\tStrecke (km)\n2026-03-01 08:00 CET\t12', 'utf16le');
let support;

beforeAll(async () => {
  for (const name of MISSING_GLOBALS) delete globalThis[name];
  globalThis.HermesInternal = {};
  globalThis.Blob = function Blob() {
    throw new Error('Creating blobs from ArrayBuffer is not supported');
  };
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label = 'utf-8') {
      if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
      super(label);
    }
  };
  jest.resetModules();
  support = jest.requireActual('./support');
});

afterAll(() => {
  for (const name of [...MISSING_GLOBALS, 'Blob', 'TextDecoder']) {
    if (originalGlobals[name]) Object.defineProperty(globalThis, name, originalGlobals[name]);
  }
});

test('a large workbook is read without the globals that Hermes lacks', async () => {
  const rows = Array.from({ length: 8000 }, () => ['2026-03-01', 2]);
  const { rides } = await support.importContent(createWorkbook({ Log: [['Date', 'km'], ...rows] }));
  expect(rides).toMatchObject({ rows: 8000, km: 16_000 });
});

test('UTF-16 in a ZIP, with a time zone, is read without the globals that Hermes lacks', async () => {
  const record = await support.readFirstRecord(support.createZip({ 'log.tsv': utf16File }));
  expect(record).toMatchObject({ at: '2026-03-01T07:00:00.000Z', distanceKm: 12 });
});
