import { BACKUP_TABLE_NAMES } from '@/formats/backup/format';
import { readBackupStatus } from '@/logbook/backup/backup-status';
import { readSafetyCopy } from '@/logbook/backup/read-backup';
import { restoreBackup } from '@/logbook/backup/restore-backup';
import { readContentSummary, summarizeBackup } from '@/logbook/backup/summarize-contents';
import { deleteVehicle } from '@/logbook/vehicles/delete-vehicle';

import { logRide } from '../support/logbook';
import {
  createSqliteHarness,
  exportBackup,
  MS_PER_DAY,
  readAllRows,
  restoreBytes,
  START_INSTANT,
} from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';

let harness;
let carOnlyBackup;

beforeEach(async () => {
  harness = await createPopulatedHarness();
  const source = await createPopulatedHarness();
  await deleteVehicle(source.logbook, 'bike');
  carOnlyBackup = await exportBackup(source);
});
afterEach(() => expectConsistentDatabase(harness));

const readRecords = () => readAllRows(harness, BACKUP_TABLE_NAMES);
const cancelOperation = () => Promise.reject(new Error('cancelled'));

async function revertRestore() {
  const { safetyCopy } = await readBackupStatus(harness.logbook);
  await restoreBackup(harness.logbook, harness.database, await readSafetyCopy(harness.database, safetyCopy));
}

test('a restore replaces the records instead of merging them', async () => {
  await restoreBytes(harness, carOnlyBackup);
  expect(await readRecords()).toMatchObject({ vehicles: [{ id: 'car' }], rides: [], tasks: [] });
});

test('an entry made after a restore follows every restored entry', async () => {
  await restoreBytes(harness, carOnlyBackup);
  const { expenses } = await readRecords();
  const ride = await logRide(harness.logbook, { vehicleId: 'car', distanceKm: 5 });
  expect(ride.sequence).toBe(Math.max(...expenses.map((expense) => expense.sequence)) + 1);
});

test('restored data counts as backed up on the date of the file', async () => {
  harness.now += 100 * MS_PER_DAY;
  await restoreBytes(harness, carOnlyBackup);
  expect(await readBackupStatus(harness.logbook)).toMatchObject({ lastBackupAt: START_INSTANT, unbackedSince: null });
});

test('progress rises to 1', async () => {
  const fractions = [];
  await restoreBytes(harness, carOnlyBackup, async (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('the summaries of a logbook and of its own backup are equal', async () => {
  expect(summarizeBackup(await readRecords())).toEqual(await readContentSummary(harness.logbook));
});

test('a restore changes nothing when the safety copy cannot be made', async () => {
  const expected = await readAllRows(harness);
  harness.storage.copyDatabase = () => Promise.reject(new Error('database or disk is full'));
  await expect(restoreBytes(harness, carOnlyBackup)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await readAllRows(harness)).toEqual(expected);
});

test('a restore on a new phone has nothing to revert', async () => {
  harness = await createSqliteHarness();
  await restoreBytes(harness, carOnlyBackup);
  expect((await readBackupStatus(harness.logbook)).safetyCopy).toBeNull();
});

describe('reverting', () => {
  test('brings back the replaced records', async () => {
    const expected = await readRecords();
    await restoreBytes(harness, carOnlyBackup);
    await revertRestore();
    expect(await readRecords()).toEqual(expected);
  });

  test('brings back the backup status', async () => {
    const { lastBackupAt, unbackedSince } = await readBackupStatus(harness.logbook);
    await restoreBytes(harness, carOnlyBackup);
    await revertRestore();
    expect(await readBackupStatus(harness.logbook)).toMatchObject({ lastBackupAt, unbackedSince });
  });

  test('can itself be reverted, with the entries made since the restore', async () => {
    await restoreBytes(harness, carOnlyBackup);
    await logRide(harness.logbook, { vehicleId: 'car', distanceKm: 5 });
    const expected = await readRecords();
    await revertRestore();
    await revertRestore();
    expect(await readRecords()).toEqual(expected);
  });

  test('still works after a second restore was cancelled', async () => {
    const expected = await readRecords();
    await restoreBytes(harness, carOnlyBackup);
    await expect(restoreBytes(harness, carOnlyBackup, cancelOperation)).rejects.toThrow('cancelled');
    await revertRestore();
    expect(await readRecords()).toEqual(expected);
  });

  test('is refused when the copy is gone, instead of restoring an empty logbook', async () => {
    await restoreBytes(harness, carOnlyBackup);
    await harness.database.deleteCopies();
    await expect(revertRestore()).rejects.toMatchObject({ code: 'notFound' });
  });
});
