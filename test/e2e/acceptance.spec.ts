import path from 'node:path';

import { EBIKE } from './support/app';
import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';

const MOTORCYCLE = { Name: 'Tourer', Type: 'Motorcycle', 'Battery capacity': '10', 'Rated range': '100' };

// Each step starts and ends on the Garage, so that a check can build on the ones before it.

async function expectTotals(app, expectedTotals) {
  await app.openTab('Statistics');
  for (const [label, value] of Object.entries(expectedTotals)) {
    await expect(app.getGroup(label, app.getGroup('Totals')).getByText(value, { exact: true })).toBeVisible();
  }
  await app.openTab('Garage');
}

async function finishOnboarding(app) {
  await app.startFresh();
  await expect(app.getScreen()).toContainText('No vehicles yet');
}

async function addEbike(app) {
  await app.addVehicle({ ...EBIKE, Type: 'E-bike', 'Usable capacity': '100', Battery: '100' });
  await expect(app.getGroup('Commuter')).toContainText('1,200 km');
  await expect(app.getGroup('Commuter').getByText('100%', { exact: true })).toBeVisible();
}

async function logRide(app) {
  await app.openVehicle();
  await app.logRide({ 'Start odometer': '1200', 'End odometer': '1220', 'Start battery': '100', 'End battery': '60' });
  await expect(app.getRow('20.0 km')).toContainText(/10\.0 Wh\/km.*200 Wh/);
  await expect(app.getGroup('Overview')).toContainText(/^60%.*1,220 km/);
  await app.tapButton('Back');
}

async function logCharge(app) {
  await app.openVehicle();
  await app.logCharge({ 'Start battery': '60', 'End battery': '100', 'Price per kWh': '0.30' });
  await app.openTab('Charges');
  await expect(app.getRow('0.20 kWh (estimated)')).toContainText('€0.06');
  await app.openTab('Expenses');
  await expect(app.getRow('Charging')).toContainText('€0.06');
  await app.tapButton('Back');
}

async function addDueSoonTask(app) {
  await app.openVehicle();
  await app.openTab('Service');
  await app.tapButton('Add task');
  await app.saveForm({ Title: 'Brakes', 'Due at': '1300' });
  await expect(app.getGroup('Brakes')).toContainText('due soon, in 80 km');
  await app.tapButton('Back');
  await expect(app.getGroup('Commuter').getByText('1 due', { exact: true })).toBeVisible();
}

async function completeRepeatingTask(app) {
  await app.openVehicle();
  await app.openTab('Service');
  await app.tapButton('Add task');
  await app.saveForm({ Title: 'Gears', 'Due at': '1200', Interval: '500', Repeat: true });
  await expect(app.getGroup('Gears')).toContainText('overdue');
  await app.tapButton('Mark done', app.getGroup('Gears'));
  await app.saveForm({ Odometer: '1310', Cost: '25' });
  await expect(app.getGroup('Gears')).toContainText('due at 1,810 km');
  await app.openTab('Expenses');
  await expect(app.getRow('Maintenance')).toContainText('€25.00');
  await app.tapButton('Back');
}

async function estimateRange(app, conditions, expectedRange) {
  await app.openVehicle(MOTORCYCLE.Name);
  await app.tapButton('Range');
  await app.fillForm({ Battery: '50', 'Temperature (°C)': '10–25°', Terrain: 'Flat', Mode: 'Normal', ...conditions });
  await expect(app.getGroup('Estimated range').getByText(expectedRange, { exact: true })).toBeVisible();
  await expect(app.getGroup('Estimated range')).toContainText('based on rated range');
  await app.tapButton('Back');
  await expect(app.getGroup('Overview')).toBeVisible();
  await app.tapButton('Back');
}

const estimateRatedRange = (app) => estimateRange(app, {}, '50 km');
const estimateWinterRange = (app) => estimateRange(app, { 'Temperature (°C)': 'Below 0°', Terrain: 'Hilly' }, '29 km');
const addMotorcycle = (app) => app.addVehicle(MOTORCYCLE);

async function deleteCharge(app) {
  await expectTotals(app, { Cost: '€0.06' });
  await app.openVehicle();
  await app.openTab('Charges');
  await app.getRow('0.20 kWh').click();
  await app.tapButton('Delete');
  await app.openTab('Expenses');
  await expect(app.getScreen()).toContainText('No expenses yet');
  await app.tapButton('Back');
  await expectTotals(app, { Cost: '€0.00' });
}

async function runSteps(app, ...steps) {
  for (const step of [finishOnboarding, ...steps]) await step(app);
}

test('1. Fresh install', async ({ app }) => {
  await runSteps(app);
  await expectTotals(app, {
    Distance: '0.0 km',
    'Energy used': '0.00 kWh',
    'Energy charged': '0.00 kWh',
    Cost: '€0.00',
  });
});

test('2. Add vehicle', ({ app }) => runSteps(app, addEbike));

test('3. Log ride', ({ app }) => runSteps(app, addEbike, logRide));

test('4. Charge with price', ({ app }) => runSteps(app, addEbike, logRide, logCharge));

test('5. Due-soon service task', ({ app }) => runSteps(app, addEbike, logRide, addDueSoonTask));

test('6. Repeating task completed', ({ app }) => runSteps(app, addEbike, logRide, completeRepeatingTask));

test('7. Range from rated range', ({ app }) => runSteps(app, addMotorcycle, estimateRatedRange));

test('8. Range with factors', ({ app }) => runSteps(app, addMotorcycle, estimateWinterRange));

test('9. Delete a charge', ({ app }) => runSteps(app, addEbike, logRide, logCharge, deleteCharge));

test('10. Offline use', async ({ app, page, context, baseURL }) => {
  // A phone has the app's files installed, so the offline browser reads them from disk.
  await context.route(`${baseURL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join('dev/dist', pathname === '/' ? 'index.html' : pathname) });
  });
  await context.setOffline(true);
  await runSteps(
    app,
    addEbike,
    logRide,
    logCharge,
    deleteCharge,
    addDueSoonTask,
    completeRepeatingTask,
    addMotorcycle,
    estimateRatedRange,
    estimateWinterRange,
  );
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
});

test('11. Bad backup file', async ({ app, page }) => {
  await runSteps(app, addEbike, logRide);
  await app.openTab('Settings');
  await app.chooseFile(app.getRow('Restore a backup'), {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"vehicles": ['),
  });
  await expect(app.getDialog()).toContainText('Nothing was restored');
  await page.goto('/');
  await expect(app.getGroup('Commuter')).toContainText(/1,220 km.*60%/);
});

test('12. Report export', async ({ app, page }) => {
  await runSteps(app, addEbike, logRide, logCharge);
  await app.openTab('Statistics');
  const { text } = await readExportedPdf(page, () => app.tapButton('Export'));
  expect(text).toContain('Totals Distance 20.0 km Cost €0.06 Energy used 0.20 kWh');
  expect(text).toMatch(/Commuter\s+20\.0[^]*10\.0[^]*€0\.06/);
});
