import { HISTORY_CHARGE_COUNT, HISTORY_RIDE_COUNT } from '@/domain/range/model';
import { loadRangeHistory } from '@/logbook/range/load-range-history';
import { readRangeContext } from '@/logbook/range/read-range-context';
import { updateSettings } from '@/logbook/settings';
import { readGarage } from '@/logbook/vehicles/read-garage';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { addTestVehicle, createTestLogbook, logCharge, logRide, VEHICLE_ID } from '../support/logbook';
import { buildCharges, buildRides, expectWithin, repeatItem } from './support';

const COMMUTE = { distanceKm: 20, startPct: 100, endPct: 60, terrain: 'hilly', mode: 'sport' };

async function createLogbookWithRides(rideCount, vehicleFields = {}) {
  const logbook = createTestLogbook();
  await addTestVehicle(logbook, vehicleFields);
  for (const ride of repeatItem(rideCount, COMMUTE)) await logRide(logbook, ride);
  return logbook;
}

async function readGarageRangeKm(logbook) {
  return (await readGarage(logbook)).summaries[0].rangeKm;
}

describe('the Garage', () => {
  test('has the range at the current level, in the usual conditions', async () => {
    expectWithin(await readGarageRangeKm(await createLogbookWithRides(10)), 30, 0.5);
  });

  test('has no range without a rated range or rides', async () => {
    expect(await readGarageRangeKm(await createLogbookWithRides(0))).toBeNull();
  });

  test('keeps a learned range when the entered health changes', async () => {
    const logbook = await createLogbookWithRides(10);
    await updateVehicle(logbook, { id: VEHICLE_ID, changes: { healthPct: 80 } });
    expectWithin(await readGarageRangeKm(logbook), 30, 0.5);
  });
});

test('the history holds only the latest records', async () => {
  const logbook = createTestLogbook();
  const vehicle = await addTestVehicle(logbook);
  const rides = buildRides(vehicle, repeatItem(HISTORY_RIDE_COUNT + 50, COMMUTE));
  await logbook.runTransaction(async (writer) => {
    await writer.putRows('rides', rides);
    await writer.putRows('charges', buildCharges(vehicle, repeatItem(HISTORY_CHARGE_COUNT + 50, { meteredKwh: 0.2 })));
  });
  const history = await logbook.runRead((reader) => loadRangeHistory(reader, vehicle));
  expect(history.rides).toEqual(rides.slice(50));
  expect(history.charges).toHaveLength(HISTORY_CHARGE_COUNT);
});

describe('the price of a trip', () => {
  const readPrice = async (logbook) => (await readRangeContext(logbook, VEHICLE_ID)).price;

  test('is unknown without a default price or a priced charge', async () => {
    expect(await readPrice(await createLogbookWithRides(0))).toBeNull();
  });

  test('is the average paid, leaving out charges of unknown cost', async () => {
    const logbook = await createLogbookWithRides(0, { capacityKwh: 60 });
    await logCharge(logbook, { meteredKwh: 30, pricePerKwh: 0 });
    await logCharge(logbook, { meteredKwh: 10, pricePerKwh: 0.6 });
    await logCharge(logbook, { meteredKwh: 50 });
    expect((await readPrice(logbook)).pricePerKwh).toBe(0.15);
  });

  test('is the default price when one is set, on energy that includes the charging loss', async () => {
    const logbook = await createLogbookWithRides(0, { capacityKwh: 54, chargingLossPct: 10 });
    await logCharge(logbook, { meteredKwh: 10, pricePerKwh: 0.6 });
    await updateSettings(logbook, { defaultPricePerKwh: 0.3 });
    expect(await readPrice(logbook)).toEqual({ fullChargeKwh: 60, pricePerKwh: 0.3, currency: 'EUR' });
  });
});
