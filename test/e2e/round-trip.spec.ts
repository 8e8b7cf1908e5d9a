import { addDays } from '@/domain/calendar';
import { createBackup } from '@/logbook/backup/create-backup';
import { updateSettings } from '@/logbook/settings';

import { addTestVehicle, createTestLogbook, logCharge, logReading, logRide } from '../support/logbook';
import { startWithBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';

const KM_PER_MILE = 1.609344;

/** Logs `entries`, one a day unless they have a moment, and opens the app on a backup of them. */
async function restoreEntries(app, entries, { settings = {}, vehicle = {} } = {}) {
  const logbook = createTestLogbook({ now: '2026-06-14 12:00' });
  await updateSettings(logbook, { isOnboarded: true, ...settings });
  await addTestVehicle(logbook, { odometerKm: null, batteryPct: null, ...vehicle });
  for (const [index, [logEntry, fields]] of entries.entries()) {
    await logEntry(logbook, { when: `${addDays('2026-06-01', index)} 12:00`, ...fields });
  }
  await startWithBackup(app, Buffer.concat((await createBackup(logbook)).file.chunks));
}

const CAR = { type: 'car', capacityKwh: 60 };

const CASES = [
  {
    name: 'unlogged distance lowers the cost per mile',
    settings: { distanceUnit: 'mi', currency: 'GBP' },
    entries: [
      [logReading, { odometerKm: 10_000 * KM_PER_MILE }],
      [logRide, { distanceKm: 20 * KM_PER_MILE }],
      [logCharge, { odometerKm: 11_000 * KM_PER_MILE, meteredKwh: 0.4, statedTotal: 120_000 }],
    ],
    expectedTexts: ['1,000.0 mi', '980.0 mi unlogged', '£0.12'],
  },
  {
    name: 'an outlier is not distance',
    entries: [1000, 11_000, 1200].map((odometerKm) => [logReading, { odometerKm }]),
    expectedTexts: ['Includes 200.0 km unlogged'],
  },
  {
    name: 'efficiency leaves out unlogged distance',
    entries: [
      [logRide, { startOdometerKm: 0, distanceKm: 20, measuredWh: 200 }],
      [logRide, { startOdometerKm: 50, distanceKm: 10, measuredWh: 150 }],
    ],
    expectedTexts: ['60.0 km', '11.7 Wh/km'],
  },
  {
    name: 'charges with levels give efficiency',
    settings: { distanceUnit: 'mi', efficiencyUnit: 'miPerKwh' },
    vehicle: CAR,
    entries: [0, 120].map((miles) => [logCharge, { odometerKm: miles * KM_PER_MILE, startPct: 30, endPct: 80 }]),
    expectedTexts: ['120.0 mi', '4.0 mi/kWh'],
  },
  {
    name: 'receipts give efficiency at the plug',
    vehicle: CAR,
    entries: [0, 200, 400].map((odometerKm) => [logCharge, { odometerKm, meteredKwh: 36 }]),
    expectedTexts: ['180.0 Wh/km', 'measured at the plug'],
  },
  {
    name: 'the average price counts a free charge and no unknown cost',
    vehicle: CAR,
    entries: [
      [logCharge, { meteredKwh: 30, statedTotal: 0 }],
      [logCharge, { meteredKwh: 10, statedTotal: 6000 }],
      [logCharge, { meteredKwh: 25 }],
    ],
    expectedTexts: ['€0.15', '1 charge of unknown cost'],
  },
  {
    name: 'a negative price lowers the total',
    vehicle: CAR,
    entries: [
      [logCharge, { meteredKwh: 50, pricePerKwh: 0.1446 }],
      [logCharge, { meteredKwh: 30, pricePerKwh: -0.1181 }],
    ],
    expectedTexts: ['€3.69'],
  },
];

for (const { name, entries, expectedTexts, ...options } of CASES) {
  test(`after a restore, on screen and in the report: ${name}`, async ({ app, page }) => {
    await restoreEntries(app, entries, options);
    await app.openTab('Statistics');
    for (const text of expectedTexts) await expect(app.getScreen()).toContainText(text);
    const report = await readExportedPdf(page, () => app.tapButton('Export'));
    for (const text of expectedTexts) expect(report.text).toContain(text);
  });
}

test('records at one instant keep their order of entry after a restore', async ({ app }) => {
  await restoreEntries(app, [
    [logCharge, { id: 'z', moment: null, startPct: 20, endPct: 80 }],
    [logRide, { moment: null, distanceKm: 15, startPct: 80, endPct: 50 }],
    [logCharge, { id: 'a', moment: null, startPct: 50, endPct: 100 }],
  ]);
  await app.openVehicle();
  await app.openTab('Charges');
  await expect(app.getGroup('Overview')).toContainText(/^100%/);
  await expect(app.getRow('→')).toHaveText([/50 → 100%/, /20 → 80%/]);
});

test('an outlier is flagged in its list', async ({ app }) => {
  await restoreEntries(
    app,
    [1000, 110, 1200].map((odometerKm, index) => [logCharge, { odometerKm, meteredKwh: index + 1 }]),
  );
  await app.openVehicle();
  await expect(app.getRow('Odometer looks wrong')).toHaveText([/2.00 kWh/]);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`on a phone that moved to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('rides from London and Chicago stay in their months', async ({ app, page }) => {
      const createMoment = (localDate, localTime, offset) => ({
        at: Date.parse(`${localDate}T${localTime}${offset}`),
        localDate,
        localTime,
      });
      await restoreEntries(app, [
        [logRide, { distanceKm: 11, moment: createMoment('2026-06-01', '00:30', '+01:00') }],
        [logRide, { distanceKm: 22, moment: createMoment('2026-04-30', '20:00', '-05:00') }],
      ]);
      await app.openVehicle();
      await expect(page.getByRole('heading', { level: 2 })).toHaveText(['June 202611 km', 'April 202622 km']);
    });
  });
}
