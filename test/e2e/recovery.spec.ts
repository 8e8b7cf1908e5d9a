import { downloadFile, pickBackup, restoreBackup, startWithBackup, STORED_BACKUP } from './support/backup';
import { overwriteDatabaseFile } from './support/database-file';
import { expect, test } from './support/fixtures';

const SCOOTER = { Name: 'Scooter', 'Battery capacity': '1', Odometer: '10' };
const PAGE_BYTES = 4096;
const USER_VERSION_POSITION = 60;

test('a saved backup brings everything back after an erase', async ({ app, page }) => {
  await app.startFresh();
  await app.addVehicle(SCOOTER);
  await app.openTab('Settings');
  await expect(app.getRow('Save a backup')).toContainText('No backup yet');
  const backup = await downloadFile(app, 'Save a backup');
  await app.answerDialog('Yes, it is saved');
  await expect(app.getRow('Save a backup')).toContainText('Last backup: 15 Jun 2026');

  await app.getRow('Erase all data').click();
  await app.tapButton('Erase everything');
  await expect(page.getByText('That is not the word ERASE')).toBeVisible();
  await app.fillForm({ 'Type ERASE to confirm': 'erase' });
  await app.tapButton('Erase everything');
  await expect(app.getButton('Get started')).toBeVisible();

  await restoreBackup(app, backup);
  await expect(app.getGroup('Scooter')).toContainText('10 km');
});

test('a restore shows what will replace what, and can be reverted after a restart', async ({ app, page }) => {
  await app.startFresh();
  await app.addVehicle(SCOOTER);
  await app.openTab('Settings');
  await pickBackup(app, STORED_BACKUP);
  await expect(app.getGroup('Vehicles: 1 now, 2 afterwards')).toBeVisible();
  await expect(app.getGroup('Rides: 0 now, 3 afterwards')).toBeVisible();
  await app.answerDialog('Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.goto('/');
  await expect(app.getGroup('Commuter')).toBeVisible();
  await expect(app.getGroup('Scooter')).toBeHidden();
  await app.openTab('Settings');
  await app.getRow('Revert the last restore').click();
  await app.answerDialog('Revert');
  await expect(page.getByText('Restore reverted')).toBeVisible();
  await app.openTab('Garage');
  await expect(app.getGroup('Scooter')).toBeVisible();
  await expect(app.getGroup('Commuter')).toBeHidden();
});

test('a refused backup names its first bad record', async ({ app, page }) => {
  await page.goto('/');
  await pickBackup(app, STORED_BACKUP.replace('["ride-1","bike"', '["ride-1","van"'));
  await expect(app.getDialog()).toContainText('First bad record: Rides, number 2 (18 May 2026).');
  await expect(app.getDialog()).toContainText('“vehicleId” points to a record that is not in the backup');
});

test('the Garage shows a reminder after 30 days without a backup, until it is dismissed', async ({ app, page }) => {
  await app.startFresh();
  await app.addVehicle(SCOOTER);
  await page.clock.setSystemTime(new Date('2026-07-15T11:00:00Z'));
  await page.reload();
  await expect(app.getGroup('Backup reminder')).toContainText('since 15 Jun 2026');
  await app.tapButton('Not now');
  await expect(app.getGroup('Backup reminder')).toBeHidden();
});

test('a double tap on Save stores one ride', async ({ app }) => {
  await app.startWithVehicle(SCOOTER);
  await app.tapButton('Log ride');
  await app.fillForm({ Distance: '7' });
  await app.getButton('Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(app.getGroup('Overview')).toContainText('17 km');
  await expect(app.getRow('7.0 km')).toHaveCount(1);
});

test('markup in a name is shown as text', async ({ app }) => {
  const name = '<img src=x onerror=alert(1)> {{count}}';
  await startWithBackup(app, STORED_BACKUP.replace('Commuter', name));
  await app.openVehicle(name);
  await expect(app.page.getByRole('heading', { name })).toBeVisible();
});

const DATABASE_FAULTS = [
  { name: 'a damaged header', position: 0, bytes: Array(16).fill(255), message: 'file is damaged' },
  {
    name: 'damaged tables',
    position: 5 * PAGE_BYTES,
    bytes: Array(3 * PAGE_BYTES).fill(255),
    message: 'file is damaged',
  },
  { name: 'a newer version', position: USER_VERSION_POSITION, bytes: [0, 0, 0, 99], message: 'from a newer version' },
];

for (const { name, position, bytes, message } of DATABASE_FAULTS) {
  test(`a database with ${name} can be saved, and replaced with a backup`, async ({ app, page }) => {
    await app.startFresh();
    await overwriteDatabaseFile(page, position, bytes);
    await expect(page.getByText(message)).toBeVisible();
    const file = await downloadFile(app, 'Save the file');
    expect([...file.subarray(position, position + bytes.length)]).toEqual(bytes);
    await restoreBackup(app);
    await expect(app.getGroup('Commuter')).toBeVisible();
  });
}

test('an empty logbook replaces a damaged one only on request', async ({ app, page }) => {
  await app.startFresh();
  await overwriteDatabaseFile(page, 0, [255]);
  await app.tapButton('Try again');
  await app.getRow('Start an empty logbook').click();
  await app.answerDialog('Start empty');
  await expect(app.getButton('Get started')).toBeVisible();
});

test('an unknown link leads back to the Garage', async ({ app, page }) => {
  await app.startFresh();
  await page.goto('/unknown');
  await app.tapButton('Back to the Garage');
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});
