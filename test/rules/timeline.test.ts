import { sortTimeline } from '@/domain/timeline/order';
import { findHigherEvent, getChargeStartPct, getRideStartPct } from '@/domain/timeline/state';
import { deleteEntry } from '@/logbook/delete-entry';
import { readShiftOffer } from '@/logbook/rides/shift-odometers';
import { readPriorState } from '@/logbook/timeline/read-prior-state';
import { applyUndo } from '@/logbook/undo';

import {
  addTestVehicle,
  buildEntryInput,
  createTestLogbook,
  logCharge,
  logReading,
  logRide,
  readRows,
  readState,
} from '../support/logbook';

let logbook;
const readOdometerKm = async () => (await readState(logbook)).odometerKm;
const readBatteryPct = async () => (await readState(logbook)).batteryPct;
const readStateBefore = (when) => readPriorState(logbook, buildEntryInput(logbook, { when }));
const listSortedLevels = async () => sortTimeline(await readRows(logbook, 'timeline')).map((event) => event.batteryPct);

describe('a vehicle added on 1 May at 1,200 km and 100%', () => {
  beforeEach(async () => {
    logbook = createTestLogbook({ now: '2026-05-01 12:00' });
    await addTestVehicle(logbook);
    logbook.setNow('2026-06-15 22:00');
  });

  test('an earlier charge added later does not change the battery level', async () => {
    await logRide(logbook, { when: '2026-06-10 17:00', distanceKm: 20, startPct: 100, endPct: 60 });
    await logCharge(logbook, { when: '2026-06-09 21:00', startPct: 40, endPct: 100 });
    expect(await readBatteryPct()).toBe(60);
  });

  test('a morning ride added after the evening charge does not change the battery level', async () => {
    await logCharge(logbook, { when: '2026-06-10 21:00', startPct: 60, endPct: 100 });
    await logRide(logbook, { when: '2026-06-10 08:00', distanceKm: 20, startPct: 90, endPct: 60 });
    expect(await readBatteryPct()).toBe(100);
  });

  test.each([
    ['at the same instant', undefined],
    ['with a date and no time', '2026-06-10'],
  ])('records %s keep their order of entry', async (_, when) => {
    await logCharge(logbook, { when, startPct: 20, endPct: 80 });
    await logRide(logbook, { when, distanceKm: 15, startPct: 80, endPct: 50 });
    await logCharge(logbook, { when, startPct: 50, endPct: 100 });
    expect(await listSortedLevels()).toEqual([100, 80, 50, 100]);
  });

  test('a record with no time is positioned in its day by odometer', async () => {
    await logRide(logbook, { when: '2026-06-10 08:00', startOdometerKm: 1200, distanceKm: 20, endPct: 60 });
    await logRide(logbook, { when: '2026-06-10 18:00', startOdometerKm: 1220, distanceKm: 20, endPct: 50 });
    await logCharge(logbook, { when: '2026-06-10', odometerKm: 1220, startPct: 60, endPct: 90 });
    expect(await listSortedLevels()).toEqual([100, 60, 90, 50]);
  });

  test('the odometer follows the edit of a mistyped ride', async () => {
    const { id } = await logRide(logbook, { startOdometerKm: 1200, distanceKm: 1020 });
    await logRide(logbook, { id, startOdometerKm: 1200, distanceKm: 20 });
    expect(await readOdometerKm()).toBe(1220);
  });

  test('the odometer and battery level follow the deletion of a ride', async () => {
    const { id } = await logRide(logbook, { startOdometerKm: 1200, distanceKm: 20, endPct: 60 });
    await deleteEntry(logbook, 'rides', id);
    expect(await readState(logbook)).toMatchObject({ odometerKm: 1200, batteryPct: 100 });
  });

  test.each([
    ['after', '2026-05-02 08:00', 1215],
    ['before', '2026-04-30 08:00', 1200],
  ])('a 15 km ride with no odometer %s the latest reading gives the right odometer', async (_, when, expectedKm) => {
    await logRide(logbook, { when, distanceKm: 15 });
    expect(await readOdometerKm()).toBe(expectedKm);
  });

  test('the latest record decides after a move to a time zone with an earlier date', async () => {
    const moments = [
      { at: Date.parse('2026-06-10T00:10+02:00'), localDate: '2026-06-10', localTime: '00:10' },
      { at: Date.parse('2026-06-10T00:20+02:00'), localDate: '2026-06-10', localTime: '00:20' },
      { at: Date.parse('2026-06-09T23:50+01:00'), localDate: '2026-06-09', localTime: '23:50' },
    ];
    for (const [index, moment] of moments.entries()) await logReading(logbook, { moment, batteryPct: 90 - index });
    expect(await readBatteryPct()).toBe(88);
  });

  test('a record saved while the clock was ahead can still be edited', async () => {
    const { id } = await logRide(logbook, { distanceKm: 5 });
    logbook.setNow('2026-06-01 09:00');
    await logRide(logbook, { id, distanceKm: 6 });
    expect(await readOdometerKm()).toBe(1206);
  });

  test('undoing a deletion keeps a ride that was added since', async () => {
    const undo = await deleteEntry(logbook, 'rides', (await logRide(logbook, { distanceKm: 5, endPct: 90 })).id);
    await logRide(logbook, { distanceKm: 10, endPct: 70 });
    await applyUndo(logbook, undo);
    expect(await readState(logbook)).toMatchObject({ odometerKm: 1215, batteryPct: 70 });
  });

  test('a charge gets no start level from a full battery', async () => {
    expect(getChargeStartPct(await readStateBefore())).toBeNull();
  });

  test('an untouched date and time save the present instant', async () => {
    expect(await logRide(logbook, { distanceKm: 5 })).toMatchObject({
      at: logbook.getNow(),
      localDate: '2026-06-15',
      localTime: '22:00',
    });
  });

  test('an edit keeps the moment and the order of entry', async () => {
    const ride = await logRide(logbook, { distanceKm: 5 });
    logbook.setNow('2026-06-20 09:00');
    expect(await logRide(logbook, { id: ride.id, distanceKm: 6 })).toEqual({ ...ride, distanceKm: 6 });
  });

  test.each([
    ['ride', logRide, { distanceKm: 5 }],
    ['charge', logCharge, { meteredKwh: 1 }],
    ['reading', logReading, { batteryPct: 50 }],
  ])('a %s cannot be dated in the future', async (_, logEntry, fields) => {
    await expect(logEntry(logbook, { ...fields, when: '2026-06-15 22:01' })).rejects.toMatchObject({
      code: 'futureDate',
    });
  });

  describe('prefilled start values', () => {
    beforeEach(async () => {
      await logRide(logbook, { when: '2026-06-08 08:00', startOdometerKm: 1200, distanceKm: 20, endPct: 70 });
      await logRide(logbook, { when: '2026-06-10 08:00', startOdometerKm: 1220, distanceKm: 20, endPct: 40 });
    });

    test('are those that held at the chosen date', async () => {
      expect(await readStateBefore('2026-06-09')).toMatchObject({ odometerKm: 1220, batteryPct: 70 });
    });

    test('give a charge the level that the last ride ended with', async () => {
      expect(getChargeStartPct(await readStateBefore())).toBe(40);
    });

    test('give a charge no level after another charge', async () => {
      await logCharge(logbook, { startPct: 40, endPct: 100 });
      expect(getChargeStartPct(await readStateBefore())).toBeNull();
    });

    test.each([
      ['a ride with no levels', logRide, { distanceKm: 5 }],
      ['a charge with no levels', logCharge, { meteredKwh: 0.2 }],
      ['a higher odometer reading', logReading, { odometerKm: 1300 }],
    ])('give a ride no level after %s', async (_, logEntry, fields) => {
      await logEntry(logbook, { ...fields, when: '2026-06-11 08:00' });
      expect(getRideStartPct(await readStateBefore())).toBeNull();
    });
  });

  test('an odometer below the one before it names the higher record', async () => {
    const { id } = await logRide(logbook, { when: '2026-06-10 08:00', startOdometerKm: 1200, distanceKm: 20 });
    expect(findHigherEvent(await readStateBefore(), 1210)).toMatchObject({ id, kind: 'ride', odometerKm: 1220 });
  });

  test('an odometer below only a later one is not queried', async () => {
    await logRide(logbook, { when: '2026-06-10 08:00', startOdometerKm: 1210, distanceKm: 20 });
    expect(findHigherEvent(await readStateBefore('2026-06-09'), 1205)).toBeNull();
  });
});

describe('a vehicle added today at 1,200 km and 100%', () => {
  beforeEach(async () => {
    logbook = createTestLogbook({ now: '2026-06-15 12:00' });
    await addTestVehicle(logbook);
  });

  test('keeps its opening reading after an earlier ride that ends below it', async () => {
    await logRide(logbook, { when: '2026-06-08 08:00', endOdometerKm: 1170, distanceKm: 20, endPct: 60 });
    expect(await readState(logbook)).toMatchObject({ odometerKm: 1200, batteryPct: 100 });
  });

  test('ignores its opening reading after an earlier ride that ends above it', async () => {
    await logRide(logbook, {
      when: '2026-06-14 08:00',
      startOdometerKm: 1200,
      distanceKm: 20,
      startPct: 100,
      endPct: 60,
    });
    expect(await readState(logbook)).toMatchObject({ odometerKm: 1220, batteryPct: 60 });
  });

  test('is offered a shift of the rides on both sides of an ignored opening reading', async () => {
    await logRide(logbook, { when: '2026-06-14 08:00', startOdometerKm: 1200, distanceKm: 20 });
    await logRide(logbook, { startOdometerKm: 1220, distanceKm: 20 });
    const current = await logRide(logbook, { when: '2026-06-13 08:00', startOdometerKm: 1200, distanceKm: 15 });
    expect(await readShiftOffer(logbook, { previous: null, current })).toMatchObject({ endOdometerKm: 1255 });
  });

  test('keeps its opening reading when only an outlier further back is higher', async () => {
    await logReading(logbook, { when: '2026-06-01 08:00', odometerKm: 11_000 });
    await logReading(logbook, { when: '2026-06-08 08:00', odometerKm: 1170 });
    expect(await readOdometerKm()).toBe(1200);
  });
});
