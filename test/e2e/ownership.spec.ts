import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';

const OVERDUE_CHAIN = { Title: 'Chain', 'Due at': '1200', Interval: '500', Repeat: true };
const INSURANCE = { Amount: '9', Category: 'Insurance', Repeats: 'Monthly' };

async function submitForm(app, buttonName, values, ...answers) {
  await app.tapButton(buttonName);
  await app.saveForm(values, ...answers);
}

async function openOwnership(app) {
  await app.tapButton('More');
  await app.getRow('Total cost, sale and service book').click();
}

async function downloadCalendar(app) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton('Add to calendar')]);
  return readFile(await download.path(), 'utf8');
}

test.describe('service', () => {
  test.beforeEach(async ({ app }) => {
    await app.startWithVehicle();
    await app.openTab('Service');
  });

  test('a suggested task is added only when it is saved', async ({ app }) => {
    await expect(app.getGroup('Suggested tasks')).toContainText(/manual.*Chain.*Brake pads.*Tyres/);
    await expect(app.getGroup('Open tasks')).toBeHidden();
    await app.getRow('Chain').click();
    await app.saveForm();
    await expect(app.getGroup('Open tasks')).toContainText('due at 3,200 km (in 2,000 km)');
    await expect(app.getGroup('Suggested tasks').getByRole('button')).toHaveText([/Brake pads/, /Tyres/]);
  });

  test('the Garage badge counts tasks that are due by distance or by date', async ({ app }) => {
    await submitForm(app, 'Add task', {
      Title: 'Brakes',
      'Due by': 'Whichever is first',
      'Due at': '5000',
      'Due on': '2026-06-20',
    });
    await submitForm(app, 'Add task', { Title: 'Chain', 'Due at': '1180' });
    await expect(app.getGroup('Open tasks')).toContainText(/overdue by 20 km.*due soon, in 5 days/);
    await app.tapButton('Back');
    await expect(app.getGroup('Commuter')).toContainText('2 due');
  });

  test('Undo reverses a completion and its expense', async ({ app }) => {
    await submitForm(app, 'Add task', OVERDUE_CHAIN);
    await submitForm(app, 'Mark done', { Odometer: '1310', Cost: '25' });
    await expect(app.getGroup('Chain')).toContainText('due at 1,810 km');
    await app.tapButton('Undo');
    await expect(app.getGroup('Chain')).toContainText('due at 1,200 km');
    await app.openTab('Expenses');
    await expect(app.getScreen()).toContainText('No expenses yet');
  });

  test('a mistyped completion is corrected from its expense', async ({ app }) => {
    await submitForm(app, 'Add task', OVERDUE_CHAIN);
    await submitForm(app, 'Mark done', { Odometer: '13100', Cost: '25', 'Book as': 'Parts' });
    await app.openTab('Expenses');
    await app.getRow('Parts').click();
    await app.saveForm({ Odometer: '1310' });
    await app.openTab('Service');
    await expect(app.getGroup('Chain')).toContainText('due at 1,810 km (in 500 km)');
  });

  test('a repeating task shows its history, also after its deletion is undone', async ({ app }) => {
    await submitForm(app, 'Add task', OVERDUE_CHAIN);
    await submitForm(app, 'Mark done', {});
    await submitForm(app, 'Mark done', { Odometer: '1740' });
    await app.getRow('due at 2,240 km').click();
    await app.tapButton('Delete');
    await expect(app.getButton('Add task')).toBeVisible();
    await expect(app.getGroup('Open tasks')).toBeHidden();
    await app.tapButton('Undo');
    await app.getRow('due at 2,240 km').click();
    await expect(app.getGroup('History')).toContainText('lasted 540 km');
  });

  test('a second calendar export moves the same event to the new estimate', async ({ app }) => {
    await submitForm(app, 'Add task', { Title: 'Chain', 'Due at': '1540' });
    await app.logRide({ Distance: '70' });
    await expect(app.getGroup('Chain')).toContainText('about 12 Jul 2026');
    const firstFile = await downloadCalendar(app);
    await app.logRide({ Distance: '70' });
    await expect(app.getGroup('Chain')).toContainText('about 25 Jun 2026');
    const secondFile = await downloadCalendar(app);
    expect(firstFile).toContain('DTSTART;VALUE=DATE:20260712');
    expect(secondFile).toContain('DTSTART;VALUE=DATE:20260625');
    expect(secondFile).toContain(firstFile.match(/^UID:.+$/m)[0]);
  });

  test('the service book lists past work, with costs only on request', async ({ app, page }) => {
    await submitForm(app, 'Record work', {
      Title: 'Rear wheel trued',
      Date: '2026-03-02',
      Odometer: '800',
      Cost: '45',
    });
    await app.logRide({ Distance: '20' });
    await openOwnership(app);
    const withoutCosts = await readExportedPdf(page, () => app.tapButton('Export service book'));
    await app.fillForm({ 'Show costs': true });
    const withCosts = await readExportedPdf(page, () => app.tapButton('Export service book'));
    expect(withoutCosts.text).toMatch(/Commuter.*1,220 km.*2 Mar 2026 Rear wheel trued Maintenance 800 km/);
    expect(withoutCosts.text).not.toContain('€');
    expect(withCosts.text).toContain('€45.00');
  });
});

test.describe('costs', () => {
  test.beforeEach(async ({ app }) => {
    await app.startWithVehicle();
    await app.openTab('Expenses');
  });

  test('an edited expense returns after its deletion is undone', async ({ app }) => {
    await submitForm(app, 'Add expense', { Amount: '12,50', Category: 'Parts', Note: 'Bell' });
    await app.getRow('€12.50').click();
    await app.saveForm({ Amount: '14' });
    await app.getRow('€14.00').click();
    await app.tapButton('Delete');
    await expect(app.getScreen()).toContainText('No expenses yet');
    await app.tapButton('Undo');
    await expect(app.getRow('Bell')).toContainText('€14.00');
  });

  test('a monthly expense appears once a month when the app opens after months away', async ({ app, page }) => {
    await submitForm(app, 'Add expense', INSURANCE);
    await page.clock.setSystemTime('2026-09-01T11:00:00Z');
    await page.reload();
    await app.openTab('Expenses');
    await expect(app.getGroup('Repeating expenses')).toContainText(/Next on 15 Sept? 2026/);
    for (const date of ['15 Jun', '15 Jul', '15 Aug']) await expect(app.getRow(date)).toHaveCount(1);
  });

  test('a changed amount is used for the payment that is due on return to the foreground', async ({ app, page }) => {
    await submitForm(app, 'Add expense', INSURANCE);
    await app.getRow('Next on 15 Jul 2026').click();
    await app.saveForm({ Amount: '11' });
    await expect(app.getGroup('Repeating expenses')).toContainText('€11.00');
    await page.clock.setSystemTime('2026-07-20T11:00:00Z');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(app.getRow(/15 Jul.*Repeats/)).toContainText('€11.00');
    await expect(app.getRow(/15 Jun.*Repeats/)).toContainText('€9.00');
  });

  test('bought for 3,000, 400 spent and sold for 1,500 after 5,000 km costs 0.38 per km', async ({ app }) => {
    await submitForm(app, 'Add expense', { Amount: '400' });
    await submitForm(app, 'Update odometer and battery', { Odometer: '6200' });
    await openOwnership(app);
    const purchase = { 'Purchase price': '3,000', 'Purchase date': '2024-10-15' };
    await submitForm(
      app,
      'Add purchase price',
      { ...purchase, 'Sale price': '1500', 'Sale date': '2026-06-15' },
      'Archive',
    );
    await expect(app.getGroup('Cost of ownership')).toContainText(/€1,900\.00.*€95\.00Per month.*€0\.38Per km/);
    await expect(app.getGroup('Running costs')).toContainText(/€400\.00.*€0\.080Per km/);
  });
});
