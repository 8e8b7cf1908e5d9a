import fc from 'fast-check';

import { MAX_NOTE_LENGTH } from '@/domain/fields';
import { buildFileName } from '@/formats/file-types';
import { readHistoryPage } from '@/logbook/read-history';

import { addTestVehicle, logCharge, logRide, readRows, VEHICLE_ID } from '../support/logbook';
import { createSqliteHarness, exportBackup, readAllRows, restoreBytes } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';

const TEXTS = [
  "'); DROP TABLE rides;--",
  '<img src=x onerror=alert(1)>',
  '"],["\\u0000\\',
  '["json"]',
  'null',
  '007',
  '%_*?[a-z]',
  '../../x?y#z',
  'a\r\nb\u2028c',
];

let harness;
beforeEach(async () => {
  harness = await createSqliteHarness();
});
afterEach(() => expectConsistentDatabase(harness));

async function roundTripNote(note) {
  await addTestVehicle(harness.logbook);
  await logRide(harness.logbook, { id: 'ride', distanceKm: 1, note });
  await restoreBytes(harness, await exportBackup(harness));
  return (await readRows(harness.logbook, 'rides'))[0].note;
}

describe.each(TEXTS)('%j', (text) => {
  test('is unchanged by a save, a backup and a restore', async () => {
    await addTestVehicle(harness.logbook, { name: text });
    await logCharge(harness.logbook, { meteredKwh: 1, pricePerKwh: 1, locationLabel: text, note: text });
    await restoreBytes(harness, await exportBackup(harness));
    expect(await readAllRows(harness)).toMatchObject({
      vehicles: [{ name: text }],
      charges: [{ locationLabel: text, note: text }],
      expenses: [{ note: text }],
    });
  });

  test('matches only itself in a search', async () => {
    await addTestVehicle(harness.logbook);
    for (const note of [text, 'Other note']) await logRide(harness.logbook, { distanceKm: 1, note });
    const page = await readHistoryPage(harness.logbook, { table: 'rides', vehicleId: VEHICLE_ID, searchText: text });
    expect(page.entries).toMatchObject([{ note: text }]);
  });

  test('gives a file name with no path or URL syntax', () => {
    expect(buildFileName(text, 'pdf')).toMatch(/^[\w-]+\.pdf$/);
  });
});

test('any printable note survives a round trip', async () => {
  const notes = fc.string({ unit: 'grapheme', minLength: 1 });
  await fc.assert(fc.asyncProperty(notes, async (note) => (await roundTripNote(note)) === note));
});

test.each([
  ['NUL', '\0'],
  ['an unpaired surrogate', '\uD83D'],
])('%s is stored as U+FFFD, so that the backup stays valid', async (_, character) => {
  const padding = 'x'.repeat(MAX_NOTE_LENGTH - 1);
  expect(await roundTripNote(character + padding)).toBe(`\uFFFD${padding}`);
});
