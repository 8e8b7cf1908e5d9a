import { getChargeFacts } from '@/domain/charge';
import { getRideFacts } from '@/domain/ride';
import { updateSettings } from '@/logbook/settings';
import { readVehicleRecordCount } from '@/logbook/vehicles/delete-vehicle';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { addTestVehicle, createTestLogbook, logCharge, logRide, readRows, VEHICLE_ID } from '../support/logbook';

const RIDE = { distanceKm: 20, startPct: 100, endPct: 60 };
let logbook;
let ride;
let charge;

async function changeCapacity(capacityKwh, capacityChange) {
  await updateVehicle(logbook, { id: VEHICLE_ID, changes: { capacityKwh }, capacityChange });
  logbook.setNow('2026-06-16 12:00');
}

const listRideEnergies = async () =>
  (await readRows(logbook, 'rides', { orderBy: ['sequence'] })).map((row) => row.energyWh);

beforeEach(async () => {
  logbook = createTestLogbook();
  await addTestVehicle(logbook);
  ride = await logRide(logbook, { ...RIDE, when: '2026-06-10 08:00' });
  charge = await logCharge(logbook, {
    when: '2026-06-10 20:00',
    startPct: 60,
    endPct: 100,
    pricePerKwh: 0.3,
    isHome: true,
  });
});

describe('after a new battery is fitted', () => {
  beforeEach(() => changeCapacity(0.75, 'replacement'));

  test('a past ride keeps its energy, even when its note is edited', async () => {
    await logRide(logbook, { ...getRideFacts(ride), note: 'Edited' });
    expect(await listRideEnergies()).toEqual([200]);
  });

  test('a past estimated charge keeps its energy and cost when its note is edited', async () => {
    const edited = await logCharge(logbook, { ...getChargeFacts(charge), note: 'Edited' });
    expect(edited).toMatchObject({ energyKwh: 0.2, totalCost: 60 });
  });

  test('a new estimated charge uses the new capacity', async () => {
    expect(await logCharge(logbook, { startPct: 60, endPct: 100 })).toMatchObject({ energyKwh: 0.3 });
  });

  test('a new ride uses the new capacity', async () => {
    expect(await logRide(logbook, RIDE)).toMatchObject({ energyWh: 300 });
  });

  test('a ride dated before the change uses the old capacity', async () => {
    expect(await logRide(logbook, { ...RIDE, when: '2026-06-11' })).toMatchObject({ energyWh: 200 });
  });

  test('correcting the new capacity leaves the rides of the old battery alone', async () => {
    await logRide(logbook, RIDE);
    await changeCapacity(1, 'correction');
    expect(await listRideEnergies()).toEqual([200, 400]);
  });
});

describe('after a mistyped capacity is corrected', () => {
  test('derived ride energy is worked out again, and measured energy stays', async () => {
    await logRide(logbook, { ...RIDE, measuredWh: 170 });
    await changeCapacity(0.75, 'correction');
    expect(await listRideEnergies()).toEqual([300, 170]);
  });

  test('an estimated charge and its expense are worked out again', async () => {
    await changeCapacity(0.75, 'correction');
    expect(await readRows(logbook, 'charges')).toMatchObject([{ energyKwh: 0.3, totalCost: 90 }]);
    expect(await readRows(logbook, 'expenses')).toMatchObject([{ amount: 90 }]);
  });
});

test('a past charge keeps its price after the default price changes', async () => {
  await updateSettings(logbook, { defaultPricePerKwh: 0.9 });
  expect(await logCharge(logbook, getChargeFacts(charge))).toEqual(charge);
});

test('a past charge keeps its energy after the charging loss changes', async () => {
  await updateVehicle(logbook, { id: VEHICLE_ID, changes: { chargingLossPct: 10 } });
  expect(await logCharge(logbook, getChargeFacts(charge))).toEqual(charge);
});

test('the records that go with a vehicle count a charge and its expense once', async () => {
  expect(await readVehicleRecordCount(logbook, VEHICLE_ID)).toBe(3);
});
