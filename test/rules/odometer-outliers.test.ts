import { addDays } from '@/domain/calendar';
import { readOutlierIds } from '@/logbook/read-history';
import { loadDistance } from '@/logbook/timeline/load-distance';

import { addTestVehicle, createTestLogbook, logCharge, logReading, logRide, VEHICLE_ID } from '../support/logbook';
import { logJob } from '../support/upkeep';

const MAY = { from: '2026-05-01', to: '2026-05-31' };

let logbook;
let dayCount;
const takeNextDay = () => `${addDays(MAY.from, (dayCount += 1))} 12:00`;
const readFlaggedIds = () => readOutlierIds(logbook, VEHICLE_ID, MAY);
const readDistanceKm = async () =>
  (await logbook.runRead((reader) => loadDistance(reader, VEHICLE_ID, MAY))).distanceKm;

/** Logs one 20 km ride a day. Its id is its start odometer. */
async function logRidesFrom(startOdometersKm) {
  for (const startOdometerKm of startOdometersKm) {
    await logRide(logbook, { id: `${startOdometerKm}`, when: takeNextDay(), startOdometerKm, distanceKm: 20 });
  }
}

beforeEach(async () => {
  dayCount = 0;
  logbook = createTestLogbook({ now: '2026-05-01 12:00' });
  await addTestVehicle(logbook, { odometerKm: 1200 });
  logbook.setNow('2026-06-15 12:00');
});

test.each([
  [[13_000, 1400, 150, 1600], 400],
  [[13_000, 14_000, 1500, 1600], 400],
  [[1300, 1400, 150], 200],
  [[130, 140, 150], 20],
])('the readings %j after 1,200 km are %d km', async (odometersKm, expectedKm) => {
  for (const odometerKm of odometersKm) await logReading(logbook, { when: takeNextDay(), odometerKm });
  expect(await readDistanceKm()).toBeCloseTo(expectedKm);
});

describe.each([[[12_200]], [[12_200, 12_220, 12_240]], [[122, 142, 162]]])(
  'rides with the mistyped start odometers %j, before a right reading',
  (mistypedKm) => {
    const riddenKm = 20 + 20 * mistypedKm.length;

    beforeEach(async () => {
      await logRidesFrom([1200, ...mistypedKm]);
      await logReading(logbook, { when: takeNextDay(), odometerKm: 1200 + riddenKm });
    });

    test('add no unlogged distance', async () => {
      expect(await readDistanceKm()).toBeCloseTo(riddenKm);
    });

    test('are the ones flagged', async () => {
      expect(await readFlaggedIds()).toEqual(mistypedKm.map(String));
    });
  },
);

test('rides after a real gap outweigh a reading that is too low to include them', async () => {
  await logRidesFrom([1500, 1520, 1540]);
  const { id } = await logReading(logbook, { when: takeNextDay(), odometerKm: 1230 });
  expect(await readFlaggedIds()).toEqual([id]);
});

test.each([
  ['after later unlogged distance', [12_000, 12_025], 1245, 45],
  ['when the odometer lags the rides', [12_000, 12_020], 1239.5, 40],
])('a correction takes back a mistyped start odometer %s', async (_, startOdometersKm, odometerKm, expectedKm) => {
  await logRidesFrom(startOdometersKm);
  await logReading(logbook, { when: takeNextDay(), kind: 'correction', odometerKm });
  expect(await readDistanceKm()).toBeCloseTo(expectedKm);
});

describe.each([
  ['a completion with no time', logJob, [{ when: '2026-05-02', odometerKm: 1230 }]],
  [
    'two charges',
    logCharge,
    [
      { when: '2026-05-02 10:00', odometerKm: 1230, meteredKwh: 0.3 },
      { when: '2026-05-02 14:00', odometerKm: 1260, meteredKwh: 0.3 },
    ],
  ],
])('a 100 km ride with %s partway through it', (_, logEntry, stops) => {
  beforeEach(async () => {
    await logRide(logbook, { when: '2026-05-02 08:00', startOdometerKm: 1200, distanceKm: 100 });
    for (const stop of stops) await logEntry(logbook, stop);
    await logReading(logbook, { when: '2026-05-03 08:00', odometerKm: 1300 });
  });

  test('counts once', async () => {
    expect(await readDistanceKm()).toBeCloseTo(100);
  });

  test('has no outlier', async () => {
    expect(await readFlaggedIds()).toEqual([]);
  });
});
