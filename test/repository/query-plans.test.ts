import { ENTRY_TABLE_NAMES } from '@/domain/tables';
import { readCapacityHint } from '@/logbook/battery/read-capacity-hint';
import { readChargeContext, readLocationCharges } from '@/logbook/charges/read-charge-context';
import { deleteEntry } from '@/logbook/delete-entry';
import { readExpenseContext } from '@/logbook/expenses/read-expense-context';
import { readRangeContext } from '@/logbook/range/read-range-context';
import { readHistoryPage, readOutlierIds } from '@/logbook/read-history';
import { readReadingContext } from '@/logbook/readings/read-reading-context';
import { readRideContext } from '@/logbook/rides/read-ride-context';
import { readShiftOffer } from '@/logbook/rides/shift-odometers';
import { readJobContext } from '@/logbook/service/read-job-context';
import { readServicePlan } from '@/logbook/service/read-service-plan';
import { readTaskContext } from '@/logbook/service/read-task-context';
import { readChargingHabits } from '@/logbook/statistics/read-charging-habits';
import { readStatistics } from '@/logbook/statistics/read-statistics';
import { readGarage } from '@/logbook/vehicles/read-garage';
import { readVehicleContext } from '@/logbook/vehicles/read-vehicle-context';
import { readVehicleDetail } from '@/logbook/vehicles/read-vehicle-detail';

import {
  addTestVehicle,
  createSqliteLogbook,
  logCharge,
  logReading,
  logRide,
  readRows,
  VEHICLE_ID,
} from '../support/logbook';
import { addTask, logExpense, markTaskDone } from '../support/upkeep';

const KEY = { id: 'new', vehicleId: VEHICLE_ID };
const JUNE = { from: '2026-06-01', to: '2026-06-15' };
const FULL_SCAN = new RegExp(`^SCAN (${ENTRY_TABLE_NAMES.join('|')})\\b|AUTOMATIC`);
/** A search with no closed range of dates can reach every entry of a vehicle. */
const OPEN_SEARCH = new RegExp(`^SEARCH (${ENTRY_TABLE_NAMES.join('|')}) .*\\(vehicleId=\\?( AND localDate<\\?)?\\)`);

let logbook;
let ride;
let taskId;

/** Runs `operation`, and returns the query plan of each statement that it ran. */
async function explainStatements(operation) {
  const spy = jest.spyOn(logbook.driver, 'runStatement');
  await operation();
  const statements = [...spy.mock.calls];
  spy.mockRestore();
  return Promise.all(
    statements.map(async ([sql, parameters]) => {
      const rows = await logbook.driver.runStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      return { sql, steps: rows.map((row) => row.detail) };
    }),
  );
}

/** An open search is bounded only by a LIMIT that needs no sort. */
function isUnbounded({ sql, steps }) {
  const hasStep = (pattern) => steps.some((step) => pattern.test(step));
  return hasStep(FULL_SCAN) || (hasStep(OPEN_SEARCH) && (!sql.includes('LIMIT') || hasStep(/TEMP B-TREE/)));
}

beforeEach(async () => {
  logbook = await createSqliteLogbook({ now: '2026-06-01 12:00' });
  await addTestVehicle(logbook);
  logbook.setNow('2026-06-15 12:00');
  ride = await logRide(logbook, { when: '2026-06-05 08:00', startOdometerKm: 1200, distanceKm: 20 });
  await logCharge(logbook, { when: '2026-06-10 08:00', odometerKm: 1250, startPct: 20, endPct: 80 });
  taskId = await addTask(logbook, { dueOdometerKm: 1500, repeatKm: 500 });
});

test.each([
  ['the Garage', () => readGarage(logbook)],
  ['a vehicle', () => readVehicleDetail(logbook, VEHICLE_ID)],
  ...ENTRY_TABLE_NAMES.flatMap((table) => {
    const query = { table, vehicleId: VEHICLE_ID, searchText: '' };
    return [
      [`the first page of ${table}`, () => readHistoryPage(logbook, query)],
      [`a later page of ${table}`, () => readHistoryPage(logbook, query, ride)],
    ];
  }),
  ['the outliers of a list', () => readOutlierIds(logbook, VEHICLE_ID, JUNE)],
  ['the capacity hint', () => readCapacityHint(logbook, VEHICLE_ID)],
  ['the service plan', () => readServicePlan(logbook, VEHICLE_ID)],
  ['the range calculator', () => readRangeContext(logbook, VEHICLE_ID)],
  ['the vehicle form', () => readVehicleContext(logbook, VEHICLE_ID)],
  ['the ride form', () => readRideContext(logbook, KEY)],
  ['the charge form', () => readChargeContext(logbook, KEY)],
  ['a location in the charge form', () => readLocationCharges(logbook, 'Home')],
  ['the reading form', () => readReadingContext(logbook, KEY)],
  ['the expense form', () => readExpenseContext(logbook, KEY)],
  ['the task form', () => readTaskContext(logbook, { ...KEY, id: taskId })],
  ['the completion form', () => readJobContext(logbook, { ...KEY, taskId })],
  ['saving a ride', () => logRide(logbook, { distanceKm: 5 })],
  ['saving a charge', () => logCharge(logbook, { meteredKwh: 0.4, pricePerKwh: 0.3 })],
  ['saving a free charge', () => logCharge(logbook, { meteredKwh: 0.4, statedTotal: 0 })],
  ['saving a reading', () => logReading(logbook, { batteryPct: 50 })],
  ['saving an expense', () => logExpense(logbook, {})],
  ['completing a task', () => markTaskDone(logbook, taskId, { cost: 25_000 })],
  ['deleting a ride', () => deleteEntry(logbook, 'rides', ride.id)],
  ['the shift offer', () => readShiftOffer(logbook, { previous: ride, current: null })],
  [
    '30-day statistics',
    () => readStatistics(logbook, { period: { kind: 'days30' }, vehicleId: null, firstWeekday: 1 }),
  ],
  ['charging habits', () => readChargingHabits(logbook, { vehicleIds: [VEHICLE_ID], range: JUNE })],
])('no statement for %s scans or sorts a whole history', async (_, operation) => {
  const plans = await explainStatements(operation);
  expect(plans).not.toEqual([]);
  expect(plans.filter(isUnbounded)).toEqual([]);
});

test.each([
  ['the Garage', () => readGarage(logbook)],
  ['a form', () => readReadingContext(logbook, KEY)],
])('%s finds the latest odometer and level through the indexes of known values', async (_, operation) => {
  const planText = (await explainStatements(operation)).flatMap((plan) => plan.steps).join();
  for (const table of ['rides', 'charges', 'readings']) {
    expect(planText).toContain(`${table}WithOdometer`);
    expect(planText).toContain(`${table}WithLevel`);
  }
});

test.each([
  ['a filter without an index', { where: { note: 'Detour' } }],
  ['every ride of a vehicle', { where: { vehicleId: VEHICLE_ID } }],
  ['an order without an index', { where: { vehicleId: VEHICLE_ID }, orderBy: ['distanceKm'], limit: 1 }],
])('the check rejects %s', async (_, query) => {
  const [plan] = await explainStatements(() => readRows(logbook, 'rides', query));
  expect(isUnbounded(plan)).toBe(true);
});
