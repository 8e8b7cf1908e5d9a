import fc from 'fast-check';

import { getRideFacts } from '@/domain/ride';
import { readChargeContext } from '@/logbook/charges/read-charge-context';
import { readRideContext } from '@/logbook/rides/read-ride-context';
import { readVehicleContext } from '@/logbook/vehicles/read-vehicle-context';
import { createChargeSchema, getInitialChargeValues } from '@/screens/charge/charge-schema';
import { createRideSchema, getInitialRideValues } from '@/screens/ride/ride-schema';
import { createVehicleSchema, getInitialVehicleValues } from '@/screens/vehicle-form/vehicle-schema';

import { createTestFormatting } from '../support/formatter';
import { addTestVehicle, createTestLogbook, logCharge, logRide, VEHICLE_ID } from '../support/logbook';

describe('100 km on 1 kWh for 5.00, shown in miles,', () => {
  const { formatter } = createTestFormatting({ distanceUnit: 'mi' });

  test('is 62.1 mi', () => expect(formatter.formatDistance(100)).toBe('62.1 mi'));
  test('is 16.1 Wh/mi', () => expect(formatter.formatEfficiency(10)).toBe('16.1 Wh/mi'));
  test('costs 0.080 per mile', () => expect(formatter.formatCostPerDistance(0.05)).toBe('€0.080'));
  test('is still 1 kWh', () => expect(formatter.formatWh(1000)).toBe('1.00 kWh'));
});

test.each([
  ['whPerKm', '160.0 Wh/km'],
  ['kwhPer100Km', '16.0 kWh/100 km'],
  ['kmPerKwh', '6.3 km/kWh'],
  ['whPerMi', '257.5 Wh/mi'],
  ['miPerKwh', '3.9 mi/kWh'],
])('160 Wh/km in the unit %s is %s', (efficiencyUnit, expected) => {
  expect(createTestFormatting({ efficiencyUnit }).formatter.formatEfficiency(160)).toBe(expected);
});

test('a ride with no drop has no value in a distance-per-energy unit', () => {
  expect(createTestFormatting({ efficiencyUnit: 'miPerKwh' }).formatter.formatEfficiency(0)).toBe('—');
});

describe.each(['.', ','])('in miles with the decimal mark "%s", a form saved untouched', (decimalMark) => {
  const metres = (max) => fc.integer({ min: 1, max }).map((value) => value / 1000);

  async function setUp(vehicleFields = {}) {
    const logbook = createTestLogbook();
    const vehicle = await addTestVehicle(logbook, vehicleFields);
    const environment = {
      ...createTestFormatting({ distanceUnit: 'mi', locale: { decimalMark } }),
      getNow: logbook.getNow,
    };
    return { logbook, vehicle, environment };
  }

  test('changes nothing in a ride', async () => {
    await fc.assert(
      fc.asyncProperty(metres(2_000_000), fc.option(metres(1e9)), async (distanceKm, startOdometerKm) => {
        const { logbook, environment } = await setUp();
        const ride = await logRide(logbook, { distanceKm, startOdometerKm, startPct: 80.125, measuredWh: 1.125 });
        const values = getInitialRideValues(await readRideContext(logbook, ride), environment.formatter);
        const { moment, ...facts } = createRideSchema(environment, ride.startOdometerKm, ride).parse(values);
        expect(moment).toBeNull();
        expect(getRideFacts(ride)).toMatchObject(facts);
      }),
    );
  });

  test('changes nothing in a charge', async () => {
    await fc.assert(
      fc.asyncProperty(
        metres(1e9),
        metres(99_999),
        fc.constantFrom(null, 0, 1_200_000, -3540),
        async (odometerKm, meteredKwh, statedTotal) => {
          const { logbook, environment } = await setUp();
          const charge = await logCharge(logbook, {
            odometerKm,
            meteredKwh,
            statedTotal,
            pricePerKwh: 1.125,
            durationMinutes: 1700.5,
          });
          const context = await readChargeContext(logbook, charge);
          const { facts } = createChargeSchema(environment, context).parse(
            getInitialChargeValues(context, environment),
          );
          expect(await logCharge(logbook, { ...facts, id: charge.id })).toEqual(charge);
        },
      ),
    );
  });

  test('changes nothing in a vehicle', async () => {
    await fc.assert(
      fc.asyncProperty(metres(1e9), metres(1e6), async (odometerKm, ratedRangeKm) => {
        const { logbook, vehicle, environment } = await setUp({ odometerKm, ratedRangeKm, capacityKwh: 1.125 });
        const context = await readVehicleContext(logbook, VEHICLE_ID);
        const { details, reading } = createVehicleSchema(environment, context).parse(
          getInitialVehicleValues(context, environment.formatter),
        );
        expect({ ...vehicle, ...context.state }).toMatchObject({ ...details, ...reading });
      }),
    );
  });
});
