import { chromium, expect, test } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from '../../tools/chromium';
import { App } from './support/app';
import { downloadFile, pickBackup, startWithBackup, STORED_BACKUP } from './support/backup';
import { suspendAfterWrites } from './support/database-file';

/** Starts a browser whose profile, and so the app's database, outlives it. */
async function launchApp(baseURL) {
  const profileDirectory = test.info().outputPath('profile');
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...PHONE_CONTEXT,
    baseURL,
  });
  await context.clock.setSystemTime(new Date('2026-06-15T11:00:00Z'));
  return new App(context.pages()[0]);
}

async function killBrowser({ page }) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = page.context().waitForEvent('close');
  // The browser process is listed first. It is killed last, so that no child has exited before its turn.
  for (const { id } of processInfo.reverse()) process.kill(id, 'SIGKILL');
  await closed;
}

async function exportTables(app) {
  await app.openTab('Settings');
  const { tables } = JSON.parse(String(await downloadFile(app, 'Save a backup')));
  await app.answerDialog('Not yet');
  return tables;
}

async function startCharge(app) {
  await app.openTab('Garage');
  await app.tapButton('Log charge', app.getGroup('Commuter'));
  await app.fillForm({ 'End battery': '100', 'Price per kWh': '0.5' });
  await app.tapButton('Save');
}

async function startRestore(app) {
  await pickBackup(app, STORED_BACKUP.replaceAll('"bike"', '"other-bike"'));
  await app.answerDialog('Restore');
}

for (const { name, startWrite, writeCount } of [
  { name: 'a save', startWrite: startCharge, writeCount: 4 },
  { name: 'a restore', startWrite: startRestore, writeCount: 8 },
]) {
  test(`a browser killed halfway through committing ${name} restarts with the data from before`, async ({
    baseURL,
  }) => {
    const app = await launchApp(baseURL);
    await startWithBackup(app);
    const expected = await exportTables(app);
    const { reached } = await suspendAfterWrites(app.page, writeCount);
    await startWrite(app);
    await reached;
    await killBrowser(app);

    const restartedApp = await launchApp(baseURL);
    await restartedApp.page.goto('/');
    expect(await exportTables(restartedApp)).toEqual(expected);
    await restartedApp.page.context().close();
  });
}

// It does not use the app fixture, which fails a test on the console error that React logs.
test('an error in a screen is caught, with a way back', async ({ page }) => {
  const app = new App(page);
  await startWithBackup(app);
  await expect(app.getGroup('Commuter')).toBeVisible();
  const descriptor = await page.evaluateHandle(() => {
    const original = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format');
    delete Intl.DateTimeFormat.prototype.format;
    return original;
  });
  await app.getGroup('Commuter').getByRole('button', { name: 'Commuter' }).click();
  await expect(app.getScreen()).toContainText('Something went wrong');

  await descriptor.evaluate(
    (original) => void Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', original),
  );
  await app.tapButton('Back to the Garage');
  await app.openVehicle('Commuter');
});
