import { eraseAllData } from '@/logbook/backup/erase-all-data';
import { deleteEntry } from '@/logbook/delete-entry';

import { logRide } from '../support/logbook';
import { exportBackup, readAllRows, restoreBytes } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';

const PRIVATE_NOTE = 'Visit to the clinic';

let harness;
beforeEach(async () => {
  harness = await createPopulatedHarness();
  await logRide(harness.logbook, { id: 'private', vehicleId: 'bike', distanceKm: 5, note: PRIVATE_NOTE });
});
afterEach(() => expectConsistentDatabase(harness));

const eraseData = () => eraseAllData(harness.logbook, harness.database, harness.files);

async function listFilesContaining(text) {
  const names = [];
  for (const name of harness.storage.drivers.keys()) {
    if (Buffer.from(await harness.storage.readFile(name)).includes(text)) names.push(name);
  }
  return names;
}

test('erase empties every table', async () => {
  await eraseData();
  expect(Object.values(await readAllRows(harness)).flat()).toEqual([]);
});

test('erase leaves no old text in the database file or in any copy', async () => {
  const bytes = await exportBackup(harness);
  await restoreBytes(harness, bytes);
  await restoreBytes(harness, bytes);
  await harness.storage.writeFile('unreadable.db', Buffer.from(PRIVATE_NOTE));
  expect(await listFilesContaining(PRIVATE_NOTE)).toHaveLength(4);
  await eraseData();
  expect(await listFilesContaining(PRIVATE_NOTE)).toEqual([]);
});

test('erase leaves no old text even when compacting the file fails', async () => {
  harness.onStatement = (sql) => sql === 'VACUUM' && Promise.reject(new Error('disk I/O error'));
  await expect(eraseData()).rejects.toThrow('disk I/O error');
  expect(await listFilesContaining(PRIVATE_NOTE)).toEqual([]);
});

test('erase deletes the cached files', async () => {
  const deleteCachedFiles = jest.spyOn(harness.files, 'deleteCachedFiles');
  await eraseData();
  expect(deleteCachedFiles).toHaveBeenCalled();
});

test('an erased database opens without recovery', async () => {
  await eraseData();
  await expect(harness.database.openRepository()).resolves.toBeDefined();
});

test('deleting one entry overwrites its text', async () => {
  await deleteEntry(harness.logbook, 'rides', 'private');
  expect(await listFilesContaining(PRIVATE_NOTE)).toEqual([]);
});
