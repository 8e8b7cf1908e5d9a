import { countMonths } from '@/domain/months';
import { readOwnership } from '@/logbook/ownership/read-ownership';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { addTestVehicle, createSqliteLogbook, logReading, VEHICLE_ID } from '../support/logbook';
import { logExpense, logJob } from '../support/upkeep';

const PURCHASE = { purchasePrice: 3_000_000, purchaseDate: '2024-06-15' };
const SALE = { salePrice: 1_500_000, saleDate: '2026-02-15' };

let logbook;

async function readCostsWith(changes) {
  await updateVehicle(logbook, { id: VEHICLE_ID, changes });
  return readOwnership(logbook, VEHICLE_ID);
}

beforeEach(async () => {
  logbook = await createSqliteLogbook({ now: '2024-06-15 12:00' });
  await addTestVehicle(logbook, { odometerKm: 1200 });
});

test('on the day of purchase, the cost per month is the total and the cost per km is unknown', async () => {
  expect((await readCostsWith(PURCHASE)).ownership).toMatchObject({
    total: 3_000_000,
    perMonth: 3_000_000,
    perKm: null,
  });
});

describe('after 400 spent over 5,000 km', () => {
  beforeEach(async () => {
    logbook.setNow('2026-06-15 12:00');
    await logExpense(logbook, { when: '2025-03-01', amount: 400_000 });
    await logReading(logbook, { when: '2026-02-15', odometerKm: 6200 });
  });

  test('bought for 3,000 and sold for 1,500 after 20 months costs 1,900, 95 a month and 0.38 per km', async () => {
    const { ownership } = await readCostsWith({ ...PURCHASE, ...SALE });
    expect(ownership).toMatchObject({ total: 1_900_000, perMonth: 95_000, perKm: 0.38, distanceKm: 5000 });
  });

  test('running costs exclude the purchase and the sale', async () => {
    const { running } = await readCostsWith({ ...PURCHASE, ...SALE });
    expect(running).toMatchObject({ total: 400_000, perMonth: 20_000, perKm: 0.08 });
  });

  test('an unsold vehicle counts its months up to today', async () => {
    const { ownership } = await readCostsWith({ ...PURCHASE, purchasePrice: 2_000_000 });
    expect(ownership).toMatchObject({ total: 2_400_000, perMonth: 100_000 });
  });

  test('the cost of ownership is unknown without a purchase price', async () => {
    expect((await readCostsWith(SALE)).ownership).toBeNull();
  });

  test('the odometer at purchase adds the distance from before the logbook', async () => {
    const { ownership, running } = await readCostsWith({ ...PURCHASE, purchaseOdometerKm: 0 });
    expect([ownership.distanceKm, running.distanceKm]).toEqual([6200, 5000]);
  });

  test('the distance between a previous owner’s jobs is not counted', async () => {
    await logJob(logbook, { when: '2023-05-01', odometerKm: 300 });
    await logJob(logbook, { when: '2024-06-01', odometerKm: 1200 });
    expect((await readCostsWith(PURCHASE)).ownership.distanceKm).toBe(5000);
  });
});

test.each([
  ['2025-06-15', '2026-06-15', 12],
  ['2026-01-31', '2026-02-28', 1],
  ['2026-03-01', '2026-04-16', 1.5],
])('%s to %s is %p months', (from, to, expected) => {
  expect(countMonths({ from, to })).toBe(expected);
});
