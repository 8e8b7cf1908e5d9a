import { readBackupFile } from '@/logbook/backup/read-backup';
import { restoreBackup } from '@/logbook/backup/restore-backup';

import { logCharge, logRide } from '../support/logbook';
import { createPickedFile, exportBackup, readAllRows, restoreBytes } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';

const CHARGE = { vehicleId: 'car', meteredKwh: 10, pricePerKwh: 0.3 };
// At 3 bytes a character the row overflows its page, so SQLite must allocate another.
const LARGE_CHARGE = { ...CHARGE, note: '電'.repeat(500) };

let harness;
beforeEach(async () => {
  harness = await createPopulatedHarness();
});
afterEach(() => expectConsistentDatabase(harness));

async function exportBackupWithLargeCharge() {
  const source = await createPopulatedHarness();
  await logCharge(source.logbook, LARGE_CHARGE);
  return exportBackup(source);
}

describe('on a full disk', () => {
  // SQLite raises the limit to the current size of the file, and reports SQLITE_FULL beyond it.
  beforeEach(() => harness.driver.executeScript('PRAGMA max_page_count = 1'));

  test('a save is refused as diskFull, and changes nothing', async () => {
    const expected = await readAllRows(harness);
    await expect(logCharge(harness.logbook, LARGE_CHARGE)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await readAllRows(harness)).toEqual(expected);
  });

  test('a restore is refused as diskFull, and changes nothing', async () => {
    const expected = await readAllRows(harness);
    await expect(restoreBytes(harness, await exportBackupWithLargeCharge())).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await readAllRows(harness)).toEqual(expected);
  });

  test('the save succeeds once space is freed', async () => {
    await expect(logCharge(harness.logbook, LARGE_CHARGE)).rejects.toThrow();
    await harness.driver.executeScript('PRAGMA max_page_count = 1000');
    await logCharge(harness.logbook, LARGE_CHARGE);
    expect((await readAllRows(harness)).charges).toHaveLength(3);
  });
});

describe('overlapping operations', () => {
  test('concurrent writes all apply, each with its own sequence number', async () => {
    await Promise.all(Array.from({ length: 20 }, () => logCharge(harness.logbook, CHARGE)));
    const { charges } = await readAllRows(harness);
    expect(new Set(charges.map((charge) => charge.sequence)).size).toBe(22);
  });

  test('a write that fails does not roll back the writes around it', async () => {
    const results = await Promise.allSettled([
      logCharge(harness.logbook, CHARGE),
      logRide(harness.logbook, { vehicleId: 'bike', distanceKm: -1 }),
      logCharge(harness.logbook, CHARGE),
    ]);
    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await readAllRows(harness)).charges).toHaveLength(4);
  });

  test('a read that starts at any statement of a restore sees the complete result', async () => {
    const source = await readBackupFile(createPickedFile(await exportBackupWithLargeCharge()));
    const reads = [];
    harness.onStatement = (sql) => {
      reads.push(readAllRows(harness));
      if (sql === 'COMMIT') harness.onStatement = undefined;
    };
    await restoreBackup(harness.logbook, harness.database, source);
    const expected = await readAllRows(harness);
    expect(reads.length).toBeGreaterThan(20);
    for (const rows of await Promise.all(reads)) expect(rows).toEqual(expected);
  });
});
