import { MAX_ENTRY_COUNT } from '@/domain/entry';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/domain/fields';
import { MAX_BACKUP_BYTES } from '@/formats/backup/format';
import { deleteEntry } from '@/logbook/delete-entry';
import { countEntries } from '@/logbook/entries';
import { applyUndo } from '@/logbook/undo';

import { addTestVehicle, logCharge, logRide } from '../support/logbook';
import { createSqliteHarness, exportBackup, restoreBytes } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';

const RIDE = { vehicleId: 'bike', distanceKm: 5 };

test('a full logbook of the longest paid charges is within the size limit', async () => {
  const harness = await createSqliteHarness();
  const { id: vehicleId } = await addTestVehicle(harness.logbook, { id: crypto.randomUUID() });
  const initialLength = (await exportBackup(harness)).length;
  const texts = { locationLabel: 'ü'.repeat(MAX_LABEL_LENGTH), note: 'ü'.repeat(MAX_NOTE_LENGTH) };
  await logCharge(harness.logbook, {
    ...texts,
    id: crypto.randomUUID(),
    vehicleId,
    meteredKwh: 55.555,
    pricePerKwh: 0.2855,
  });
  const entryLength = (await exportBackup(harness)).length - initialLength;
  expect(entryLength * MAX_ENTRY_COUNT).toBeLessThan(MAX_BACKUP_BYTES);
});

describe('a logbook at the entry limit', () => {
  let harness;
  let backupBytes;

  // Readings are the narrowest entries, which keeps this suite quick.
  beforeAll(async () => {
    harness = await createPopulatedHarness();
    const firstSequence = (await harness.logbook.runRead(countEntries)) + 1;
    await harness.driver.executeScript(`
      WITH RECURSIVE numbers (n) AS (SELECT ${firstSequence} UNION ALL SELECT n + 1 FROM numbers WHERE n < ${MAX_ENTRY_COUNT})
      INSERT INTO readings (id, vehicleId, at, localDate, sequence, kind, odometerKm)
      SELECT n, 'bike', n * 3600000, date(n * 3600, 'unixepoch'), n, 'update', n FROM numbers;
      UPDATE metadata SET lastSequence = ${MAX_ENTRY_COUNT}`);
    backupBytes = await exportBackup(harness);
  });

  test('survives a round trip', async () => {
    const restored = await createSqliteHarness();
    await restoreBytes(restored, backupBytes);
    expect(await restored.logbook.runRead(countEntries)).toBe(MAX_ENTRY_COUNT);
    expect(Buffer.compare(await exportBackup(restored), backupBytes)).toBe(0);
    await expectConsistentDatabase(restored);
  });

  test('refuses one more entry', async () => {
    await expect(logRide(harness.logbook, RIDE)).rejects.toMatchObject({ code: 'entryLimit' });
  });

  test('accepts an edit', async () => {
    await expect(logRide(harness.logbook, { ...RIDE, id: 'ride-0' })).resolves.toMatchObject(RIDE);
  });

  test('refuses to undo a deletion once a new entry has taken the room', async () => {
    const undo = await deleteEntry(harness.logbook, 'rides', 'ride-1');
    await logRide(harness.logbook, RIDE);
    await expect(applyUndo(harness.logbook, undo)).rejects.toMatchObject({ code: 'entryLimit' });
  });

  test('has a backup that is refused with one more entry', async () => {
    const document = JSON.parse(String(backupBytes));
    const { rows } = document.tables.rides;
    rows.push(rows[0]);
    const result = restoreBytes(harness, Buffer.from(JSON.stringify(document)));
    await expect(result).rejects.toMatchObject({ code: 'tooManyEntries' });
  });
});
