import { deleteEntry } from '@/logbook/delete-entry';
import { readShiftOffer, shiftOdometers } from '@/logbook/rides/shift-odometers';
import { applyUndo } from '@/logbook/undo';

import { addTestVehicle, createTestLogbook, logReading, logRide, readRows, readState } from '../support/logbook';

let logbook;
const readOdometerKm = async () => (await readState(logbook)).odometerKm;

beforeEach(async () => {
  logbook = createTestLogbook({ now: '2026-05-01 12:00' });
  await addTestVehicle(logbook);
  logbook.setNow('2026-06-15 22:00');
});

describe('rides that ran on from a changed ride', () => {
  async function logMondayAndWednesday(mondayKm, wednesdayStartKm = 1200 + mondayKm) {
    await logRide(logbook, { when: '2026-06-10 08:00', startOdometerKm: wednesdayStartKm, distanceKm: 20 });
    return logRide(logbook, { when: '2026-06-08 08:00', startOdometerKm: 1200, distanceKm: mondayKm });
  }
  const acceptOffer = async (change) => shiftOdometers(logbook, await readShiftOffer(logbook, change));

  test('stay where they are until the offer is accepted', async () => {
    await logMondayAndWednesday(20);
    const current = await logRide(logbook, { when: '2026-06-09', startOdometerKm: 1220, distanceKm: 15 });
    expect(await readShiftOffer(logbook, { previous: null, current })).toMatchObject({
      shiftKm: 15,
      endOdometerKm: 1255,
    });
    expect(await readOdometerKm()).toBe(1240);
  });

  test.each([1220, null])('move up after a ride with the start odometer %s is inserted', async (startOdometerKm) => {
    await logMondayAndWednesday(20);
    await acceptOffer({
      previous: null,
      current: await logRide(logbook, { when: '2026-06-09', startOdometerKm, distanceKm: 15 }),
    });
    expect(await readOdometerKm()).toBe(1255);
  });

  test('move down after a ride is corrected from 200 to 20 km', async () => {
    const previous = await logMondayAndWednesday(200);
    await acceptOffer({
      previous,
      current: await logRide(logbook, { id: previous.id, startOdometerKm: 1200, distanceKm: 20 }),
    });
    expect(await readOdometerKm()).toBe(1240);
  });

  test('move down after a ride is deleted', async () => {
    const previous = await logMondayAndWednesday(200);
    await deleteEntry(logbook, 'rides', previous.id);
    await acceptOffer({ previous, current: null });
    expect(await readOdometerKm()).toBe(1220);
  });

  test('move back when the deletion is undone', async () => {
    const previous = await logMondayAndWednesday(200);
    const ridesBefore = await readRows(logbook, 'rides');
    await applyUndo(
      logbook,
      await deleteEntry(logbook, 'rides', previous.id),
      await acceptOffer({ previous, current: null }),
    );
    expect(await readRows(logbook, 'rides')).toEqual(ridesBefore);
  });

  test('all move, however far apart they are', async () => {
    const previous = await logMondayAndWednesday(200);
    logbook.setNow('2029-01-01 12:00');
    await logRide(logbook, { startOdometerKm: 1420, distanceKm: 20 });
    await deleteEntry(logbook, 'rides', previous.id);
    await acceptOffer({ previous, current: null });
    expect(await readOdometerKm()).toBe(1240);
  });

  test('move up after a later ride is moved back between them', async () => {
    await logMondayAndWednesday(20);
    const previous = await logRide(logbook, { startOdometerKm: 1240, distanceKm: 15 });
    const moved = { id: previous.id, when: '2026-06-09 08:00', startOdometerKm: 1220, distanceKm: 15 };
    await acceptOffer({ previous, current: await logRide(logbook, moved) });
    expect(await readOdometerKm()).toBe(1255);
  });

  test('move down after the ride before them is moved past them', async () => {
    const previous = await logMondayAndWednesday(20);
    const moved = { id: previous.id, when: '2026-06-11 08:00', startOdometerKm: 1240, distanceKm: 20 };
    await acceptOffer({ previous, current: await logRide(logbook, moved) });
    expect(await readOdometerKm()).toBe(1240);
  });

  test('get no offer when only the date of the ride changes', async () => {
    const previous = await logMondayAndWednesday(20);
    const moved = { id: previous.id, when: '2026-06-07 08:00', startOdometerKm: 1200, distanceKm: 20 };
    expect(await readShiftOffer(logbook, { previous, current: await logRide(logbook, moved) })).toBeNull();
  });

  test('get no offer when the inserted ride fills a gap', async () => {
    await logMondayAndWednesday(20, 1235);
    const current = await logRide(logbook, { when: '2026-06-09', startOdometerKm: 1220, distanceKm: 15 });
    expect(await readShiftOffer(logbook, { previous: null, current })).toBeNull();
  });

  test('get no offer when a reading confirms their odometer', async () => {
    const previous = await logMondayAndWednesday(200);
    await logReading(logbook, { when: '2026-06-09 08:00', odometerKm: 1400 });
    await deleteEntry(logbook, 'rides', previous.id);
    expect(await readShiftOffer(logbook, { previous, current: null })).toBeNull();
  });
});
