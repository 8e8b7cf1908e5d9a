import fc from 'fast-check';

import { getChargeFacts } from '@/domain/charge';
import { getUsualEndLevels } from '@/domain/charging/end-levels';
import { getUsualPrice, resolveLocation } from '@/domain/charging/location';
import { splitByRate } from '@/domain/charging/pricing';
import { quoteCharge } from '@/domain/charging/quote';
import { sumBy } from '@/domain/collections';
import { readChargeContext } from '@/logbook/charges/read-charge-context';
import { readLocations } from '@/logbook/locations/read-locations';
import { updateLocation } from '@/logbook/locations/update-location';
import { readSettings, updateSettings } from '@/logbook/settings';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { addTestVehicle, createTestLogbook, logCharge, parseMoment, readRows, VEHICLE_ID } from '../support/logbook';

const NIGHT_RATE = {
  name: 'Night',
  pricePerKwh: 0.075,
  startTime: '00:30',
  endTime: '04:30',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
};
const NIGHT_TARIFF = { basePricePerKwh: 0.3, rates: [NIGHT_RATE], sessionFee: null, feePerMinute: null };
const FEE_TARIFF = { basePricePerKwh: 0.59, rates: [], sessionFee: 1000, feePerMinute: 0.05 };
const NIGHT_CHARGE = { meteredKwh: 42, when: '2026-06-10 23:30', endTime: '05:30' };

let logbook;

function logQuotedCharge(tariff, fields, stored = null) {
  const request = {
    locationLabel: 'Home',
    pricePerKwh: tariff?.basePricePerKwh,
    isPriceTyped: false,
    statedTotal: null,
    endTime: null,
    moment: parseMoment(fields.when),
    ...fields,
  };
  return logCharge(logbook, { ...request, ...quoteCharge(request, tariff, stored) });
}

beforeEach(async () => {
  logbook = createTestLogbook();
  await addTestVehicle(logbook, { type: 'car', capacityKwh: 60 });
});

describe('a tariff', () => {
  test('splits the energy evenly over its rates', async () => {
    expect(await logQuotedCharge(NIGHT_TARIFF, NIGHT_CHARGE)).toMatchObject({ totalCost: 6300, durationMinutes: 360 });
  });

  test('adds its fee per charge and its fee per minute', async () => {
    expect(
      await logQuotedCharge(FEE_TARIFF, { meteredKwh: 30, when: '2026-06-10 14:00', endTime: '14:40' }),
    ).toMatchObject({ totalCost: 20_700 });
  });

  test('rounds a split cost of exactly half a cent up', async () => {
    // 6 kWh at 0.10 and 3 kWh at 0.275 is 1.425, and their average price has no finite decimal form.
    const tariff = { ...NIGHT_TARIFF, basePricePerKwh: 0.275, rates: [{ ...NIGHT_RATE, pricePerKwh: 0.1 }] };
    expect(await logQuotedCharge(tariff, { ...NIGHT_CHARGE, meteredKwh: 9 })).toMatchObject({ totalCost: 1430 });
  });

  test('gives way to a typed total', async () => {
    expect(await logQuotedCharge(FEE_TARIFF, { ...NIGHT_CHARGE, statedTotal: 5000 })).toMatchObject({
      totalCost: 5000,
      fees: null,
      pricePerKwh: null,
    });
  });

  test('that has changed does not reprice an edited charge', async () => {
    const stored = await logQuotedCharge(NIGHT_TARIFF, NIGHT_CHARGE);
    const edited = await logQuotedCharge(
      FEE_TARIFF,
      { ...getChargeFacts(stored), endTime: '05:30', note: 'Edited' },
      stored,
    );
    expect(edited).toEqual({ ...stored, note: 'Edited' });
  });

  test('applies its weekend rate to a charge whose date is corrected to a Saturday', async () => {
    const tariff = { ...NIGHT_TARIFF, rates: [{ ...NIGHT_RATE, weekdays: [0, 6] }] };
    const stored = await logQuotedCharge(tariff, NIGHT_CHARGE);
    const changes = { when: '2026-06-13 23:30', endTime: '05:30' };
    const edited = await logQuotedCharge(tariff, { ...getChargeFacts(stored), ...changes }, stored);
    expect([stored.totalCost, edited.totalCost]).toEqual([12_600, 6300]);
  });

  test.each([
    ['Saturday', '2026-06-13 02:00', 'Night'],
    ['Friday', '2026-06-12 02:00', null],
  ])('with an overnight rate that starts on Fridays gives %s (%s) the rate %s', (_, when, rateName) => {
    const tariff = { ...NIGHT_TARIFF, rates: [{ ...NIGHT_RATE, startTime: '22:00', endTime: '06:00', weekdays: [5] }] };
    expect(splitByRate(tariff, parseMoment(when).at, 60)).toMatchObject([{ rateName, fraction: 1 }]);
  });

  test('assigns all of the energy to a rate', () => {
    fc.assert(
      fc.property(fc.nat(525_600), fc.integer({ min: 1, max: 1500 }), (startMinute, durationMinutes) => {
        const shares = splitByRate(NIGHT_TARIFF, Date.UTC(2026, 0, 1, 0, startMinute), durationMinutes);
        expect(sumBy(shares, (share) => share.fraction)).toBeCloseTo(1, 9);
      }),
    );
  });
});

describe('a charging loss of 10%', () => {
  beforeEach(() => updateVehicle(logbook, { id: VEHICLE_ID, changes: { chargingLossPct: 10 } }));

  test('makes 20 to 80% of 60 kWh an estimated 40 kWh', async () => {
    expect(await logCharge(logbook, { startPct: 20, endPct: 80 })).toMatchObject({ energyKwh: 40 });
  });

  test('does not apply to metered energy', async () => {
    expect(await logCharge(logbook, { startPct: 20, endPct: 80, meteredKwh: 38 })).toMatchObject({ energyKwh: 38 });
  });
});

describe('a location', () => {
  async function readPrefill(typedLabel, changes = {}) {
    const { history } = await readChargeContext(logbook, { id: 'new', vehicleId: VEHICLE_ID });
    const location = { ...resolveLocation(history, typedLabel), ...changes };
    return { ...location, price: getUsualPrice(history, location, await readSettings(logbook)) };
  }

  beforeEach(async () => {
    await updateSettings(logbook, { defaultPricePerKwh: 0.3 });
    await logCharge(logbook, { meteredKwh: 10, locationLabel: 'Driveway', isHome: true, pricePerKwh: 0.25 });
    await logCharge(logbook, { meteredKwh: 20, locationLabel: 'Ring road', isHome: false, pricePerKwh: 0.59 });
  });

  test('remembers its price and that it is public, in any letter case', async () => {
    expect(await readPrefill('RING ROAD')).toMatchObject({ label: 'Ring road', isHome: false, price: 0.59 });
  });

  test('that is new is public, and has no price', async () => {
    expect(await readPrefill('Motorway')).toMatchObject({ isHome: false, price: null });
  });

  test('that is new and at home has the default price', async () => {
    expect(await readPrefill('Cottage', { isHome: true })).toMatchObject({ price: 0.3 });
  });

  test('with no name follows a default price that is newer than its last charge', async () => {
    await logCharge(logbook, { when: '2026-06-01 08:00', meteredKwh: 10, isHome: true, pricePerKwh: 0.2 });
    expect(await readPrefill(null)).toMatchObject({ price: 0.3 });
  });

  test('is renamed in its charges, their expenses and its tariff', async () => {
    await updateLocation(logbook, { label: 'Ring road', newLabel: 'Bypass', prices: FEE_TARIFF });
    expect((await readLocations(logbook)).find((location) => !location.isHome)).toMatchObject({
      label: 'Bypass',
      chargeCount: 1,
      tariff: FEE_TARIFF,
    });
    expect(await readRows(logbook, 'expenses')).toMatchObject([
      { note: 'Driveway' },
      { note: 'Bypass', amount: 11_800 },
    ]);
  });

  test('keeps its own tariff when another is merged into it', async () => {
    await updateLocation(logbook, { label: 'Driveway', newLabel: 'Driveway', prices: NIGHT_TARIFF });
    await updateLocation(logbook, { label: 'Ring road', newLabel: 'Driveway', prices: FEE_TARIFF });
    expect(await readLocations(logbook)).toMatchObject([{ label: 'Driveway', chargeCount: 2, tariff: NIGHT_TARIFF }]);
  });
});

test.each([
  [[], [80, 90, 100]],
  [[73], [80, 90, 100]],
  [
    [85, 85, 73],
    [80, 85, 100],
  ],
])('the end levels %j give the shortcuts %j', (levels, expected) => {
  expect(getUsualEndLevels(levels.map((endPct) => ({ endPct })))).toEqual(expected);
});
