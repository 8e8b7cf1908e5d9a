import { resolveLocation } from '@/domain/charging/location';
import { getRelocatedFacts } from '@/domain/charging/relocation';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { readChargeContext } from '@/logbook/charges/read-charge-context';

import { addTestVehicle, createTestLogbook, logCharge, VEHICLE_ID } from '../support/logbook';

const HOME_CHARGE = { meteredKwh: 10, locationLabel: 'Driveway', isHome: true, pricePerKwh: 0.25 };
const PUBLIC_CHARGE = { meteredKwh: 20, locationLabel: 'Ring road', isHome: false, pricePerKwh: 0.59 };

async function relocateCharge(fields, newLabel) {
  const logbook = createTestLogbook();
  await addTestVehicle(logbook, { type: 'car', capacityKwh: 60 });
  await logCharge(logbook, PUBLIC_CHARGE);
  await logCharge(logbook, HOME_CHARGE);
  const stored = await logCharge(logbook, fields);
  const { history } = await readChargeContext(logbook, { id: stored.id, vehicleId: VEHICLE_ID });
  return getRelocatedFacts(stored, resolveLocation(history, newLabel), history, DEFAULT_SETTINGS);
}

describe('a stored charge whose location is edited', () => {
  test('takes isHome and the price of a known location', async () => {
    expect(await relocateCharge(HOME_CHARGE, 'Ring road')).toMatchObject({ isHome: false, pricePerKwh: 0.59 });
  });

  test('keeps a price that differs from the usual one', async () => {
    const facts = await relocateCharge({ ...HOME_CHARGE, pricePerKwh: 0.79 }, 'Ring road');
    expect(facts).toMatchObject({ isHome: false, pricePerKwh: 0.79 });
  });

  test('keeps its values at an unknown location', async () => {
    expect(await relocateCharge(HOME_CHARGE, 'Drive')).toMatchObject({ isHome: true, pricePerKwh: 0.25 });
  });
});
