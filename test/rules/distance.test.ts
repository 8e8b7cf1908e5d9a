import { addDays } from '@/domain/calendar';
import { convertEfficiency, convertToKm } from '@/domain/units';
import { readOutlierIds } from '@/logbook/read-history';
import { loadUsage } from '@/logbook/timeline/load-usage';

import {
  addTestVehicle,
  createTestLogbook,
  logCharge,
  logReading,
  logRide,
  readRows,
  VEHICLE_ID,
} from '../support/logbook';

let logbook;
let vehicle;
const convertMiles = (miles) => convertToKm(miles, 'mi');
const getNthDay = (index) => `${addDays('2026-05-01', index)} 12:00`;
const readUsage = (range = { from: '2026-01-01', to: '2026-06-15' }) =>
  logbook.runRead((reader) => loadUsage(reader, vehicle, range));

async function setUpVehicle(fields) {
  logbook = createTestLogbook();
  vehicle = await addTestVehicle(logbook, { odometerKm: null, batteryPct: null, ...fields });
}

/** Logs one item of `entries` a day from 1 May. */
async function logDaily(logEntry, entries) {
  for (const [index, fields] of entries.entries()) await logEntry(logbook, { when: getNthDay(index), ...fields });
}

const logOdometers = (odometersKm) =>
  logDaily(
    logReading,
    odometersKm.map((odometerKm) => ({ odometerKm })),
  );

describe('distance', () => {
  beforeEach(() => setUpVehicle());

  test('includes the rise of the odometer that rides do not explain', async () => {
    await logReading(logbook, { when: getNthDay(0), odometerKm: convertMiles(10_000) });
    await logRide(logbook, { when: getNthDay(5), distanceKm: convertMiles(20) });
    await logReading(logbook, { when: getNthDay(10), odometerKm: convertMiles(11_000) });
    expect(await readUsage()).toMatchObject({
      distanceKm: expect.closeTo(convertMiles(1000)),
      unloggedKm: expect.closeTo(convertMiles(980)),
    });
  });

  test('that was not logged is spread evenly over the days between its readings', async () => {
    await logReading(logbook, { when: '2026-05-01 12:00', odometerKm: 1000 });
    await logReading(logbook, { when: '2026-05-11 12:00', odometerKm: 1100 });
    expect((await readUsage({ from: '2026-05-04', to: '2026-05-06' })).distanceKm).toBeCloseTo(30);
  });

  test.each([11_000, 110])('leaves out the outlier %d between 1,000 and 1,200', async (outlierKm) => {
    await logOdometers([1000, outlierKm, 1200]);
    expect((await readUsage()).distanceKm).toBeCloseTo(200);
  });

  test.each([11_000, 110])('leaves out the outlier %d when all readings are on one day', async (outlierKm) => {
    for (const odometerKm of [1000, outlierKm, 1200]) await logReading(logbook, { odometerKm });
    expect((await readUsage()).distanceKm).toBeCloseTo(200);
  });

  test.each([11_000, 110])('flags the outlier %d in its list', async (outlierKm) => {
    await logOdometers([1000, outlierKm, 1200]);
    const outlierIds = await readOutlierIds(logbook, VEHICLE_ID, { from: '2026-05-01', to: '2026-05-03' });
    expect(await readRows(logbook, 'readings', { where: { id: { in: outlierIds } } })).toMatchObject([
      { odometerKm: outlierKm },
    ]);
  });

  test('does not include a correction', async () => {
    await logDaily(logReading, [{ odometerKm: 1000 }, { odometerKm: 5000, kind: 'correction' }, { odometerKm: 5050 }]);
    expect((await readUsage()).distanceKm).toBeCloseTo(50);
  });

  test('loses the part of a mistyped reading that a correction takes back', async () => {
    await logDaily(logReading, [
      { odometerKm: 1000 },
      { odometerKm: 11_000 },
      { odometerKm: 1100, kind: 'correction' },
    ]);
    expect((await readUsage()).distanceKm).toBeCloseTo(100);
  });

  test('is kept when the odometer is reset', async () => {
    await logDaily(logReading, [
      { odometerKm: 1000 },
      { odometerKm: 1500 },
      { odometerKm: 0, kind: 'correction' },
      { odometerKm: 30 },
    ]);
    expect((await readUsage()).distanceKm).toBeCloseTo(530);
  });

  test('does not grow from an odometer that shows whole kilometres', async () => {
    const rides = Array.from({ length: 40 }, (_, index) => ({
      distanceKm: 12.5,
      startOdometerKm: Math.floor(index * 12.5),
      endOdometerKm: Math.floor((index + 1) * 12.5),
    }));
    await logDaily(logRide, rides);
    expect((await readUsage()).distanceKm).toBeCloseTo(500);
  });

  test('counts rides with overlapping odometers once each', async () => {
    await logDaily(logRide, [
      { startOdometerKm: 1200, distanceKm: 20 },
      { startOdometerKm: 1220, distanceKm: 15 },
      { startOdometerKm: 1220, distanceKm: 20 },
    ]);
    expect(await readUsage()).toMatchObject({ distanceKm: 55, unloggedKm: 0 });
  });
});

describe('efficiency from rides', () => {
  beforeEach(() => setUpVehicle());

  test('is total energy over total distance', async () => {
    await logDaily(logRide, [
      { distanceKm: 1, measuredWh: 30 },
      { distanceKm: 49, measuredWh: 490 },
    ]);
    expect((await readUsage()).efficiency.whPerKm).toBeCloseTo(10.4);
  });

  test('leaves out unlogged distance', async () => {
    await logDaily(logRide, [
      { startOdometerKm: 0, distanceKm: 20, measuredWh: 200 },
      { startOdometerKm: 50, distanceKm: 10, measuredWh: 150 },
    ]);
    expect(await readUsage()).toMatchObject({ unloggedKm: 30, efficiency: { whPerKm: expect.closeTo(11.67) } });
  });

  test('leaves out a ride on which the battery rose, whose distance still counts', async () => {
    await logDaily(logRide, [
      { distanceKm: 20, startPct: 100, endPct: 60 },
      { distanceKm: 10, startPct: 60, endPct: 65 },
    ]);
    expect(await readUsage()).toMatchObject({ distanceKm: 30, efficiency: { whPerKm: 10 } });
  });

  test('prefers measured energy to the battery levels', async () => {
    expect(await logRide(logbook, { distanceKm: 20, startPct: 100, endPct: 60, measuredWh: 170 })).toMatchObject({
      energyWh: 170,
    });
  });
});

describe('efficiency of a 60 kWh car with charges only', () => {
  beforeEach(() => setUpVehicle({ type: 'car', capacityKwh: 60 }));
  const logLevelCharges = (miles) =>
    logDaily(
      logCharge,
      miles.map((value) => ({ odometerKm: convertMiles(value), startPct: 30, endPct: 80 })),
    );
  const logReceipts = (odometersKm) =>
    logDaily(
      logCharge,
      odometersKm.map((odometerKm) => ({ odometerKm, meteredKwh: 36 })),
    );
  const readMiPerKwh = async () => convertEfficiency((await readUsage()).efficiency.whPerKm, 'miPerKwh');

  test('comes from the drop in level between charges', async () => {
    await logLevelCharges([10_000, 10_120]);
    expect(await readMiPerKwh()).toBeCloseTo(4);
  });

  test.each([[[0, 120, 720]], [[0, 120, 240, 480, 600]]])(
    'leaves out the leg of %j miles that must hide a missed charge',
    async (miles) => {
      await logLevelCharges(miles);
      expect(await readMiPerKwh()).toBeCloseTo(4);
    },
  );

  test('spans a charge that has no odometer', async () => {
    await logDaily(
      logCharge,
      [0, null, convertMiles(240)].map((odometerKm) => ({ odometerKm, startPct: 30, endPct: 80 })),
    );
    expect(await readMiPerKwh()).toBeCloseTo(4);
  });

  test('is measured at the plug when there are no levels', async () => {
    await logReceipts([1000, 1200, 1400]);
    expect((await readUsage()).efficiency).toMatchObject({ source: 'plug', whPerKm: 180 });
  });

  test('at the plug leaves out a leg that one battery could not cover', async () => {
    await logReceipts([1000, 1200, 1400, 3000, 3200]);
    expect((await readUsage()).efficiency.whPerKm).toBe(180);
  });

  test('at the plug needs more than two charges', async () => {
    await logReceipts([1000, 1200]);
    expect((await readUsage()).efficiency).toBeNull();
  });
});
