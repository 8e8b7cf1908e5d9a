import { sumBy } from '@/domain/collections';
import { TABLE_SCHEMAS, ENTRY_TABLE_NAMES } from '@/domain/tables';
import { importRecords } from '@/logbook/import/import-records';

import { files } from '../fixtures/import/expected.json';
import { addTestVehicle, createTestLogbook, readRows, VEHICLE_ID } from '../support/logbook';
import { importContent, listQuestionIds, listReasons, NOW, previewFile, readExample } from './support';

const MILE_FILES = ['lubelogger-gas.csv', 'lubelogger-odometer.csv'];

/** expected.json totals a file before the app's rules apply. These are the differences that the rules make. */
const RULE_EFFECTS = {
  'myskoda-trips.csv': { rides: { rows: 5, totalKwh: 69.4 }, skipped: ['noDistance'] },
  'polestar-journey-log-km.csv': { rides: { rows: 5, totalKwh: 16.5 }, skipped: ['noDistance'] },
  'teslamate-drives.csv': { rides: { totalKwh: 17.61 } },
  'fuelio-electric.csv': { skipped: ['reminder', 'template', 'income'] },
  'strava-activities.csv': { skipped: ['otherActivity', 'otherActivity'] },
};

const QUESTIONS = {
  vehicle: /^(evcc|openwb|strava|tesla-)/,
  distanceUnit: /^(hyundai|lubelogger|spritmonitor.*-en)/,
  currencyRate: /^spritmonitor-fuelings-en/,
};

describe.each(Object.entries(files))('%s', (name, { records: expected }) => {
  const effects = RULE_EFFECTS[name] ?? {};
  const answers = { distanceUnit: MILE_FILES.includes(name) ? 'mi' : 'km' };
  let result;
  beforeAll(async () => {
    result = await importContent(readExample(name), answers);
  });

  test('is recognised', () => {
    expect(name.replace('sheet', 'generic')).toMatch(new RegExp(`^${result.format}-`));
  });

  test('gives the expected totals', () => {
    const rides = { ...expected.rides, ...effects.rides };
    const { charges = {} } = expected;
    const chargeCost = charges.totalCostEachRowRounded ?? charges.totalCost ?? charges.costByCurrency?.EUR;
    const payments = [expected.expenses, expected.services, expected.fees].filter(Boolean);
    expect(result).toMatchObject({
      rides: { rows: rides.rows ?? 0, km: expect.closeTo(rides.totalDistanceKm ?? 0, 3), kwh: rides.totalKwh ?? 0 },
      charges: {
        rows: charges.rows ?? 0,
        kwh: charges.totalKwhFromGrid ?? charges.totalKwh ?? 0,
        cost: chargeCost ?? 0,
      },
      expenses: {
        cost: expect.closeTo(
          sumBy(payments, (payment) => payment.totalCost),
          6,
        ),
      },
    });
  });

  test('gives the expected highest odometer', () => {
    const odometers = result.records.map((record) => record.endOdometerKm ?? record.odometerKm ?? 0);
    const expectedOdometers = Object.values(expected).map((totals) => totals.highestOdometerKm ?? 0);
    expect(Math.max(...odometers)).toBeCloseTo(Math.max(...expectedOdometers), 3);
  });

  test('skips only the expected rows', () => {
    expect(listReasons(result)).toEqual(effects.skipped ?? []);
  });

  test('asks only what the file does not settle', async () => {
    const expectedIds = Object.keys(QUESTIONS).filter((id) => QUESTIONS[id].test(name));
    expect(listQuestionIds(await importContent(readExample(name)))).toEqual(expectedIds);
  });

  test('is stored as valid rows without personal data, and only once', async () => {
    const logbook = createTestLogbook({ now: NOW });
    await addTestVehicle(logbook, { capacityKwh: 60 });
    const { records, findings } = await previewFile(logbook, readExample(name), { answers });
    const plan = { records, vehicleIds: new Map([...findings.vehicles.keys()].map((key) => [key, VEHICLE_ID])) };

    expect((await importRecords(logbook, plan)).recordCount).toBe(result.records.length);
    expect((await importRecords(logbook, plan)).recordCount).toBe(0);
    for (const table of ENTRY_TABLE_NAMES) {
      const rows = await readRows(logbook, table);
      expect(TABLE_SCHEMAS[table].array().parse(rows)).toEqual(rows);
      expect(JSON.stringify(rows)).not.toMatch(/EXAMPLEVIN|Example Owner|0\.1,0\.1/);
    }
  });
});

test.each(Object.entries(files).filter(([name]) => !name.startsWith('strava')))(
  '%s keeps its dates as written',
  async (name, { records: expected }) => {
    const { firstDate, lastDate } = Object.values(expected)[0];
    const { records } = await importContent(readExample(name));
    expect([records[0].localDate, records.at(-1).localDate]).toEqual([firstDate, lastDate]);
  },
);
