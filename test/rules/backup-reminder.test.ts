import { dismissBackupReminder, readBackupStatus, recordBackup } from '@/logbook/backup/backup-status';
import { createBackup } from '@/logbook/backup/create-backup';
import { deleteEntry } from '@/logbook/delete-entry';
import { updateSettings } from '@/logbook/settings';
import { deleteVehicle } from '@/logbook/vehicles/delete-vehicle';

import { createMemoryHarness, MS_PER_DAY } from '../safety/support/harness';
import { addTestVehicle, logRide, VEHICLE_ID } from '../support/logbook';

let harness;
let logbook;

beforeEach(async () => {
  harness = createMemoryHarness();
  logbook = harness.logbook;
  await addTestVehicle(logbook);
  await logRide(logbook, { id: 'ride', distanceKm: 5 });
});

async function isDueAfter(dayCount) {
  harness.now += dayCount * MS_PER_DAY;
  return (await readBackupStatus(logbook)).isReminderDue;
}

test('the reminder is due 30 days after the oldest change that is in no backup', async () => {
  expect(await isDueAfter(29)).toBe(false);
  await logRide(logbook, { distanceKm: 5 });
  expect(await isDueAfter(1)).toBe(true);
});

test('dismissing the reminder hides it for 30 days', async () => {
  harness.now += 40 * MS_PER_DAY;
  await dismissBackupReminder(logbook);
  expect(await isDueAfter(29)).toBe(false);
  expect(await isDueAfter(1)).toBe(true);
});

test('a backup file that was not confirmed as saved does not count', async () => {
  await createBackup(logbook);
  expect(await isDueAfter(30)).toBe(true);
});

test('an empty garage has no reminder', async () => {
  await deleteVehicle(logbook, VEHICLE_ID);
  expect(await isDueAfter(30)).toBe(false);
});

test.each([
  ['a change of unit', false, () => updateSettings(logbook, { distanceUnit: 'mi' })],
  ['a new entry', true, () => logRide(logbook, { distanceKm: 5 })],
  ['an edit', true, () => logRide(logbook, { id: 'ride', distanceKm: 6 })],
  ['a deletion', true, () => deleteEntry(logbook, 'rides', 'ride')],
])('after a backup, %s makes the reminder due: %s', async (_, expected, changeData) => {
  await recordBackup(logbook, harness.now);
  await changeData();
  expect(await isDueAfter(30)).toBe(expected);
});
