import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/domain/collections';
import { convertFromMoney } from '@/domain/money';

import { readState } from '../support/logbook';
import { createSqliteHarness, readAllRows, restoreBytes } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';

const EXPECTED_TOTALS = {
  names: ['Commuter', 'Zoë 🚗'],
  distanceKm: 60,
  energyWh: 600,
  chargedKwh: 32.5,
  cost: 61,
  odometerKm: 1260,
};

const readFixture = (name) => readFileSync(path.join(__dirname, '../fixtures/version-1', name));
const readSchema = ({ driver }) => driver.runStatement('SELECT name, sql FROM sqlite_schema ORDER BY name', []);

async function readTotals(harness) {
  const { vehicles, rides, charges, expenses } = await readAllRows(harness);
  return {
    names: vehicles.map((vehicle) => vehicle.name),
    distanceKm: sumBy(rides, (ride) => ride.distanceKm),
    energyWh: sumBy(rides, (ride) => ride.energyWh),
    chargedKwh: sumBy(charges, (charge) => charge.energyKwh),
    cost: convertFromMoney(sumBy(expenses, (expense) => expense.amount)),
    odometerKm: (await readState(harness.logbook, 'bike')).odometerKm,
  };
}

test('the stored version 1 database opens with its known totals', async () => {
  const harness = await createSqliteHarness(readFixture('logbook.db'));
  expect(await readTotals(harness)).toEqual(EXPECTED_TOTALS);
  await expectConsistentDatabase(harness);
});

// While version 1 is unreleased, a change to its schema needs `npm run fixtures:refresh`.
test('the stored version 1 database migrates to the schema of a new database', async () => {
  const harness = await createSqliteHarness(readFixture('logbook.db'));
  expect(await readSchema(harness)).toEqual(await readSchema(await createSqliteHarness()));
});

test('the stored version 1 backup restores with its known totals', async () => {
  const harness = await createSqliteHarness();
  await restoreBytes(harness, readFixture('backup.json'));
  expect(await readTotals(harness)).toEqual(EXPECTED_TOTALS);
  await expectConsistentDatabase(harness);
});
