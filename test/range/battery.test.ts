import { addDays } from '@/domain/calendar';
import { readBatteryReport } from '@/logbook/battery/read-battery';
import { readCapacityHint } from '@/logbook/battery/read-capacity-hint';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { createRandom } from '../../dev/sample/random';
import { addTestVehicle, createSqliteLogbook, logCharge, logRide, VEHICLE_ID } from '../support/logbook';
import { expectWithin, repeatItem, TODAY } from './support';

/** A charge from 20 to 80% that implies `capacityKwh`. */
function buildMeteredCharge(capacityKwh, isHome = true) {
  return { startPct: 20, endPct: 80, meteredKwh: capacityKwh * 0.6, isHome };
}

/** Logs `charges` for a 60 kWh car, `intervalDays` apart, up to `TODAY`. */
async function createCarLogbook(charges, { intervalDays = 30, ...vehicleFields } = {}) {
  const logbook = await createSqliteLogbook();
  await addTestVehicle(logbook, { type: 'car', capacityKwh: 60, ...vehicleFields });
  for (const [index, charge] of charges.entries()) {
    await logCharge(logbook, { ...charge, when: addDays(TODAY, (index - charges.length) * intervalDays) });
  }
  return logbook;
}

async function readReport(charges, options) {
  return readBatteryReport(await createCarLogbook(charges, options), VEHICLE_ID);
}

async function readObservations(charges, options) {
  return (await readCapacityHint(await createCarLogbook(charges, options), VEHICLE_ID)).observations;
}

describe('observed capacity', () => {
  test.each([0, 1])('weights charges by size, when they are %d days apart', async (intervalDays) => {
    const charges = [
      { startPct: 20, endPct: 80, meteredKwh: 36 },
      { startPct: 30, endPct: 80, meteredKwh: 30 },
      { startPct: 79, endPct: 80, meteredKwh: 1 },
    ];
    const [{ current }] = await readObservations(charges, { intervalDays });
    expect(current.capacityKwh).toBeCloseTo(60, 0);
  });

  test('needs three charges with a metered energy and a rise in level', async () => {
    const unusable = [{ startPct: 20, endPct: 80 }, { meteredKwh: 30 }, { startPct: 80, endPct: 80, meteredKwh: 2 }];
    expect(await readObservations([...repeatItem(2, buildMeteredCharge(60)), ...unusable])).toEqual([]);
  });

  test('keeps home and public charges apart', async () => {
    const charges = repeatItem(3, [buildMeteredCharge(68), buildMeteredCharge(60, false)]).flat();
    expect(await readObservations(charges)).toMatchObject([
      { source: 'home', current: { capacityKwh: expect.closeTo(68) } },
      { source: 'public', current: { capacityKwh: expect.closeTo(60) } },
    ]);
  });

  test('ignores a mistyped energy', async () => {
    const [{ current }] = await readObservations([60, 60, 600].map((capacityKwh) => buildMeteredCharge(capacityKwh)));
    expect(current.capacityKwh).toBeCloseTo(60);
  });

  test('is less certain from small charges', async () => {
    const [small] = await readObservations(repeatItem(3, { startPct: 70, endPct: 75, meteredKwh: 3 }));
    const [large] = await readObservations(repeatItem(3, buildMeteredCharge(60)));
    expect(small.current.marginKwh).toBeGreaterThan(large.current.marginKwh * 5);
  });

  test('has a bounded number of chart points over ten years', async () => {
    const { trends } = await readReport(repeatItem(120, buildMeteredCharge(60)));
    expectWithin(trends[0].points.length, 30, 7);
  });
});

describe('fade', () => {
  const FADED_BY_5_PCT = [...repeatItem(6, buildMeteredCharge(56)), ...repeatItem(6, buildMeteredCharge(53.2))];

  test('of 5% from a health of 85% suggests 81%, and leaves the entered health', async () => {
    expect(await readReport(FADED_BY_5_PCT, { healthPct: 85 })).toMatchObject({
      fade: { fadePct: expect.closeTo(5) },
      suggestedHealthPct: 81,
      vehicle: { healthPct: 85 },
    });
  });

  test('is not applied again to the health that it led to', async () => {
    const logbook = await createCarLogbook(FADED_BY_5_PCT, { healthPct: 85 });
    await updateVehicle(logbook, { id: VEHICLE_ID, changes: { healthPct: 81 } });
    expect((await readBatteryReport(logbook, VEHICLE_ID)).suggestedHealthPct).toBeNull();
  });

  test('does not follow from a move from home to public charging', async () => {
    const charges = [...repeatItem(8, buildMeteredCharge(68)), ...repeatItem(8, buildMeteredCharge(60, false))];
    expect((await readReport(charges)).fade).toBeNull();
  });

  test('needs charges that are months apart', async () => {
    expect((await readReport(FADED_BY_5_PCT, { intervalDays: 2 })).fade).toBeNull();
  });

  test.each([1, 2, 3, 4, 5])('does not follow from scatter alone, with seed %d', async (seed) => {
    const getRandom = createRandom(seed);
    const charges = Array.from({ length: 30 }, () => buildMeteredCharge(54 + 12 * getRandom()));
    expect((await readReport(charges)).fade).toBeNull();
  });

  test('starts afresh with a new battery', async () => {
    const logbook = await createCarLogbook(FADED_BY_5_PCT);
    await updateVehicle(logbook, { id: VEHICLE_ID, changes: { capacityKwh: 75 }, capacityChange: 'replacement' });
    expect(await readBatteryReport(logbook, VEHICLE_ID)).toMatchObject({ fade: null, trends: [], cycleCount: 0 });
  });
});

describe('the suggested charging loss', () => {
  test.each([
    ['10% when 60 points of 60 kWh take 40 kWh', 40, {}, 10],
    ['measured against the worn capacity', 32, { healthPct: 80 }, 10],
    ['absent once it is set', 40, { chargingLossPct: 10 }, null],
    ['absent when fade makes the loss seem lower than its setting', 38, { chargingLossPct: 10 }, null],
    ['absent when the meter shows less than the capacity', 33, {}, null],
    ['absent when only a wrong capacity explains it', 72, {}, null],
  ])('is %s', async (_, meteredKwh, vehicleFields, expectedPct) => {
    const report = await readReport(repeatItem(3, { startPct: 20, endPct: 80, meteredKwh }), vehicleFields);
    expect(report.suggestedLossPct).toBe(expectedPct);
  });
});

describe('equivalent full cycles', () => {
  test('add the points charged, and the energy of charges without levels', async () => {
    const charges = [{ startPct: 20, endPct: 80, meteredKwh: 40 }, { startPct: 10, endPct: 100 }, { meteredKwh: 30 }];
    expect((await readReport(charges)).cycleCount).toBeCloseTo(2);
  });

  test('come from the rides when those used more than was charged', async () => {
    const logbook = await createCarLogbook([{ startPct: 20, endPct: 80 }]);
    for (const ride of repeatItem(3, { distanceKm: 200, startPct: 80, endPct: 30 })) await logRide(logbook, ride);
    expect((await readBatteryReport(logbook, VEHICLE_ID)).cycleCount).toBeCloseTo(1.5);
  });
});
