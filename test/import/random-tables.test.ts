import fc from 'fast-check';
import Papa from 'papaparse';

import { countBackupEntries } from '@/formats/backup/format';
import { ImportError } from '@/formats/import/import-error';
import { readBackupFile } from '@/logbook/backup/read-backup';
import { countEntries } from '@/logbook/entries';
import { importRecords } from '@/logbook/import/import-records';

import { files } from '../fixtures/import/expected.json';
import { createPickedFile, exportBackup } from '../safety/support/harness';
import { addTestVehicle, createTestLogbook, VEHICLE_ID } from '../support/logbook';
import { previewFile, readExample, readExampleText } from './support';

const HEADERS = [
  'km',
  'Distance',
  'Start odometer',
  'Odometer',
  'Start %',
  'End %',
  'kWh',
  'Wh',
  'Cost',
  'Price/kWh',
  'Currency',
  'Time',
  'End',
  'Duration',
  'Place',
  'Service',
  'Category',
  'Vehicle',
  'Temp',
  'Note',
];

const dateCell = fc.constantFrom(
  '2026-03-01',
  '1/2/26 4pm',
  '31.12.1999 23:59',
  '1970-01-01T00:00+14:00',
  '46056.5',
  '2026-13-01',
);
const anyCell = fc.oneof(
  { weight: 6, arbitrary: fc.nat(100).map(String) },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      '',
      '0',
      '-0',
      '-1',
      '0.0000001',
      '1.234',
      '1,234',
      '19999999',
      '1e308',
      '9999999999999',
      '£5',
      '3 mi',
      '23:59',
      'constructor',
      '__proto__',
    ),
  },
  { weight: 1, arbitrary: fc.double().map(String) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: dateCell },
);

/** Refusing `content` is fine. Otherwise every record of the preview must be stored, and pass the backup reader. */
async function expectImportOrRefusal(content) {
  const logbook = createTestLogbook();
  await addTestVehicle(logbook);
  const preview = await previewFile(logbook, content).catch((error) => error);
  if (!preview.records) return expect(preview).toBeInstanceOf(ImportError);
  const vehicleIds = new Map([...preview.findings.vehicles.keys()].map((key) => [key, VEHICLE_ID]));
  const { recordCount } = await importRecords(logbook, { records: preview.records, vehicleIds });
  expect(recordCount).toBe(preview.records.length);
  const backup = await readBackupFile(createPickedFile(await exportBackup({ logbook })));
  expect(countBackupEntries(backup.tables)).toBe(await logbook.runRead(countEntries));
}

test('a random table is imported or refused', () => {
  const table = fc
    .shuffledSubarray(HEADERS, { minLength: 1, maxLength: 7 })
    .chain((headers) =>
      fc
        .array(fc.tuple(dateCell, ...headers.map(() => anyCell)), { minLength: 1 })
        .map((rows) => [['Date', ...headers], ...rows]),
    );
  return fc.assert(
    fc.asyncProperty(table, fc.constantFrom(',', ';', '\t'), (rows, delimiter) =>
      expectImportOrRefusal(Papa.unparse(rows, { delimiter })),
    ),
    { numRuns: 300 },
  );
});

test('an example with random cells is imported or refused', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(files)), fc.array(fc.tuple(fc.nat(), anyCell)), (name, edits) => {
      const parts = readExampleText(name).split(/([,;\n])/);
      for (const [position, cell] of edits) parts[position % parts.length] = cell;
      return expectImportOrRefusal(parts.join(''));
    }),
    { numRuns: 150 },
  ));

test('a truncated example is imported or refused', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(files)), fc.nat(1500), (name, length) =>
      expectImportOrRefusal(readExample(name).slice(0, length)),
    ),
  ));
