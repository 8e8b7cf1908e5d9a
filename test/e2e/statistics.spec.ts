import { addDays } from '@/domain/calendar';
import { createBackup } from '@/logbook/backup/create-backup';
import { updateSettings } from '@/logbook/settings';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';

import { CAR, createGarage } from '../statistics/support';
import { logCharge, logRide } from '../support/logbook';
import { logExpense } from '../support/upkeep';
import { downloadFile, startWithBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';

/** In the last 30 days: Commuter rides 50 km, and Family car drives 1,000 km on 45.00 of charging. */
async function createHouseholdLog() {
  const logbook = await createGarage([{}, CAR], '2026-04-01 08:00');
  const vehicleId = CAR.id;
  await logRide(logbook, { when: '2026-05-04 08:00', distanceKm: 40, measuredWh: 400 });
  await logRide(logbook, { when: '2026-05-26 08:00', distanceKm: 20, measuredWh: 200 });
  await logRide(logbook, { when: '2026-06-09 08:00', distanceKm: 30, measuredWh: 360 });
  await logExpense(logbook, { when: '2026-06-10', category: 'parts', amount: 60_000 });
  await logRide(logbook, { vehicleId, when: '2026-06-02 09:00', distanceKm: 1000, measuredWh: 160_000 });
  const atHome = { locationLabel: 'Driveway', isHome: true, startPct: 10, endPct: 60, pricePerKwh: 0.3 };
  await logCharge(logbook, { vehicleId, when: '2026-06-03 20:00', ...atHome });
  const inPublic = { locationLabel: 'Ring road', isHome: false, meteredKwh: 60, pricePerKwh: 0.6 };
  await logCharge(logbook, { vehicleId, when: '2026-06-05 12:00', ...inPublic });
  return logbook;
}

async function openStatistics(app, logbook, settings = {}) {
  await updateSettings(logbook, { isOnboarded: true, ...settings });
  await startWithBackup(app, Buffer.concat((await createBackup(logbook)).file.chunks));
  await app.openTab('Statistics');
}

const getTotal = (app, label) => app.getGroup(label, app.getGroup('Totals'));
const getChart = (app, title) => app.page.getByRole('img', { name: `Chart: ${title}` });

test('both filters change the totals, the dates and the charts', async ({ app }) => {
  const logbook = await createHouseholdLog();
  await setVehicleArchived(logbook, CAR.id, true);
  await openStatistics(app, logbook);
  await expect(getTotal(app, 'Distance')).toContainText('1,050.0 km');
  await expect(app.getScreen()).toContainText('17 May – 15 Jun 2026');

  await app.fillForm({ Vehicle: 'Commuter' });
  await expect(getTotal(app, 'Distance')).toHaveText(/^50\.0 km.*Up 25%/);

  await app.fillForm({ Period: 'Year' });
  await expect(getChart(app, 'Distance per month')).toHaveAccessibleName(/May 2026: 60\.0 km/);

  await app.fillForm({ Period: 'Other' });
  await app.tapButton('Previous month');
  await expect(getTotal(app, 'Distance')).toContainText('60.0 km');

  await app.fillForm({ 'Other period': 'Calendar year' });
  await expect(getTotal(app, 'Distance')).toContainText('90.0 km');

  await app.fillForm({ 'Other period': 'Dates', From: '2026-05-20', To: '2026-05-31' });
  await expect(getTotal(app, 'Distance')).toContainText('20.0 km');
});

test('the five charts are drawn, and a touch shows a value', async ({ app }) => {
  await openStatistics(app, await createHouseholdLog());
  for (const title of ['Distance per week', 'Efficiency', 'Charged per week', 'Cost by category', 'Cost per km']) {
    const chart = getChart(app, title);
    await expect(async () => {
      const withoutCanvas = await chart.screenshot({ style: 'canvas, [role=status] { opacity: 0 }' });
      const withCanvas = await chart.screenshot({ style: '[role=status] { opacity: 0 }' });
      expect(withCanvas.equals(withoutCanvas)).toBe(false);
    }).toPass({ timeout: 30_000 });
  }

  const chart = getChart(app, 'Distance per week');
  await chart.tap({ position: { x: 205, y: 60 } });
  await expect(chart).toContainText('1 Jun – 7 Jun 2026');
  await expect(chart).toContainText('1,000.0 km');
});

/** Drags a touch point from the centre of `chart` by `deltaX` and `deltaY`. */
async function dragOnChart(page, chart, { deltaX = 0, deltaY = 0 }) {
  await chart.locator('canvas').waitFor();
  const box = await chart.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const progress of [0, 0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: progress === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width / 2 + progress * deltaX, y: box.y + box.height / 2 + progress * deltaY }],
    });
  }
  // A touchEnd would start a fling.
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
}

test('a vertical drag on a chart scrolls the screen, and a horizontal drag shows a value', async ({ app, page }) => {
  await openStatistics(app, await createHouseholdLog());
  const chart = getChart(app, 'Distance per week');
  const { y: initialY } = await chart.boundingBox();
  await dragOnChart(page, chart, { deltaY: -100 });
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(initialY);
  await expect(chart).not.toContainText('km');

  await dragOnChart(page, chart, { deltaX: 90 });
  await expect(chart).toContainText('30.0 km');
});

test('the Garage does not load the chart engine', async ({ app, page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await startWithBackup(app);
  expect(urls.join()).not.toContain('canvaskit');

  await app.openTab('Statistics');
  await app.fillForm({ Period: 'All' });
  await expect.poll(() => urls.join()).toContain('canvaskit');
});

test('vehicles and locations are compared side by side', async ({ app }) => {
  await openStatistics(app, await createHouseholdLog());
  await expect(app.getGroup('Commuter', app.getGroup('Vehicles'))).toContainText('11.2 Wh/km');
  await expect(app.getGroup('Family car', app.getGroup('Vehicles'))).toContainText('160.0 Wh/km');
  await expect(app.getGroup('Home')).toHaveText(/30\.00 kWh.*€9\.00.*€0\.30/);
  await expect(app.getGroup('Public')).toHaveText(/60\.00 kWh.*€36\.00.*€0\.60/);

  await app.fillForm({ 'Show the efficiency of': 'Family car' });
  await expect(app.getGroup('Efficiency · Family car')).toContainText('Average 160.0 Wh/km');
});

test('savings follow from a typed consumption and fuel price', async ({ app }) => {
  await openStatistics(app, await createHouseholdLog());
  await app.getRow('Instead of Family car').click();
  await app.saveForm({ Consumption: '6,5', 'Price per litre': '1.80' });
  await expect(app.getGroup('Saved')).toContainText('€72.00');
});

test('a failed export offers Retry', async ({ app, page }) => {
  await openStatistics(app, await createHouseholdLog());
  await page.evaluate(() => {
    const openWindow = window.open;
    window.open = () => {
      window.open = openWindow;
      return null;
    };
  });
  await app.tapButton('Export');
  await expect(page.getByRole('alert')).toContainText('The export failed');
  const { text } = await readExportedPdf(page, () => app.tapButton('Retry'));
  expect(text).toContain('Distance 1,050.0 km');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the report agrees with the screen, in miles and on Letter paper', async ({ app, page }) => {
    await openStatistics(app, await createHouseholdLog(), { distanceUnit: 'mi', currency: 'USD' });
    const { text, widthPt } = await readExportedPdf(page, () => app.tapButton('Export'));
    const expectedTotals = {
      Distance: '652.4 mi',
      Cost: '$105.00',
      'Energy used': '160.56 kWh',
      'Energy charged': '90.00 kWh',
    };
    for (const [label, value] of Object.entries(expectedTotals)) {
      await expect(getTotal(app, label)).toContainText(value);
      expect(text).toContain(`${label} ${value}`);
    }
    expect(widthPt).toBe(612);
  });
});

test('a statement holds the chosen locations, as PDF and as CSV', async ({ app, page }) => {
  await openStatistics(app, await createHouseholdLog());
  await app.getRow('Charging statement').click();
  await page.getByRole('checkbox', { name: 'Ring road' }).uncheck();
  await expect(app.getGroup('Cost')).toContainText('€9.00');

  const { text } = await readExportedPdf(page, () => app.tapButton('Export PDF'));
  expect(text).toContain('3 Jun 2026 Driveway — * 30.00 kWh €0.30 €9.00 Total 30.00 kWh €9.00');
  expect(String(await downloadFile(app, 'Export CSV'))).toContain('Driveway,,30,Yes,0.3,,9\r\nTotal,,,,30,,,0,9');
});

test('a statement of 500 rows repeats its header on every page, and has one total', async ({ app, page }) => {
  const logbook = await createGarage();
  for (let index = 0; index < 500; index += 1) {
    await logCharge(logbook, { when: addDays('2025-01-01', index), meteredKwh: 0.5, pricePerKwh: 0.3 });
  }
  await openStatistics(app, logbook);
  await app.getRow('Charging statement').click();
  await app.fillForm({ Period: 'All' });
  await expect(app.getGroup('Charges')).toContainText('500');

  const { pages } = await readExportedPdf(page, () => app.tapButton('Export PDF'));
  expect(pages.length).toBeGreaterThan(10);
  for (const pageText of pages) expect(pageText).toContain('Date Place Odometer Energy Price per kWh Cost');
  expect(pages.filter((pageText) => pageText.includes('Total 250.00 kWh €75.00'))).toEqual([pages.at(-1)]);
});
