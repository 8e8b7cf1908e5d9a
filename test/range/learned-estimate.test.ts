import fc from 'fast-check';

import { MODES, TEMPERATURE_BANDS, TERRAINS } from '@/domain/conditions';
import { convertBarsToPct, convertPctToBars } from '@/domain/gauge';
import { getRangeKm, getRangeSpan, roundRange } from '@/domain/range/estimate';

import { parseMoment } from '../support/logbook';
import { buildModel, expectWithin, getEstimates, getFullRangeKm, repeatItem } from './support';

const COMMUTE = { distanceKm: 20, startPct: 100, endPct: 60 };

function getSimpleRangeKm(model) {
  return roundRange(getRangeKm(getEstimates(model).simple, 100), 'km');
}

function getSpanRatio(model, conditions = {}) {
  const { lowKm, highKm } = getRangeSpan(getEstimates(model, conditions).headline, 100);
  return highKm / lowKm;
}

describe('conditions', () => {
  test.each([
    ['hilly', 'sport', 33],
    ['flat', 'eco', 55],
  ])('%s rides in %s mode are not counted twice', (terrain, mode, simpleKm) => {
    const model = buildModel({ ratedRangeKm: 80, rides: repeatItem(10, { ...COMMUTE, terrain, mode }) });
    expectWithin(getFullRangeKm(model), 50, 2);
    expect(getSimpleRangeKm(model)).toBe(simpleKm);
  });

  test('a condition that was never ridden keeps its standard factor', () => {
    const model = buildModel({ rides: repeatItem(10, { ...COMMUTE, terrain: 'flat' }) });
    expect(getEstimates(model, { terrain: 'hilly' }).headline.factors.terrain).toBeCloseTo(1.25);
  });

  test('a factor is learned from rides in both conditions', () => {
    const pair = [COMMUTE, { ...COMMUTE, endPct: 40, mode: 'sport' }].map((ride) => ({ mode: 'normal', ...ride }));
    const model = buildModel({ rides: repeatItem(15, pair).flat() });
    expectWithin(getEstimates(model, { mode: 'sport' }).headline.factors.mode, 1.5, 0.03);
  });

  test('the usual conditions are the most frequent ones', () => {
    const usual = { terrain: 'hilly', mode: 'eco', temperatureBand: 'cold' };
    const rides = [...repeatItem(6, { ...COMMUTE, ...usual }), { ...COMMUTE, mode: 'sport', hasWindOrRain: true }];
    expect(buildModel({ rides }).usualConditions).toEqual({ ...usual, hasWindOrRain: false });
  });
});

describe('battery health and replacement', () => {
  test('wear that the levels already show is not counted twice', () => {
    const rides = repeatItem(10, { distanceKm: 40, startPct: 100, endPct: 50 });
    const model = buildModel({ type: 'scooter', capacityKwh: 3, healthPct: 80, rides });
    expectWithin(getFullRangeKm(model), 80, 3);
    expect(getSimpleRangeKm(model)).toBe(64);
  });

  test('health applies once to measured energy', () => {
    const rides = repeatItem(10, { distanceKm: 40, measuredWh: 1200 });
    expectWithin(getFullRangeKm(buildModel({ type: 'scooter', capacityKwh: 3, healthPct: 80, rides })), 80, 3);
  });

  test('a health of 0 gives no range', () => {
    expect(getFullRangeKm(buildModel({ healthPct: 0, rides: repeatItem(10, COMMUTE) }))).toBe(0);
  });

  test('a larger new battery extends the range before its first ride', () => {
    const formerBatteries = [{ replacedAt: parseMoment('2026-06-14 18:00').at, usableKwh: 0.5 }];
    const model = buildModel({ capacityKwh: 0.75, formerBatteries, rides: repeatItem(10, COMMUTE) });
    expectWithin(getFullRangeKm(model), 75, 3);
  });

  test('three rides on a new battery outweigh a hundred on the worn one', () => {
    const formerBatteries = [{ replacedAt: parseMoment('2026-06-11 18:00').at, usableKwh: 0.5 }];
    const rides = [...repeatItem(100, COMMUTE), ...repeatItem(3, { ...COMMUTE, distanceKm: 40 })];
    expectWithin(getFullRangeKm(buildModel({ capacityKwh: 0.75, formerBatteries, rides })), 100, 4);
  });
});

describe.each([
  ['a day apart', undefined],
  ['on one day', '2026-06-15'],
])('rides %s', (_, date) => {
  const WORN_SCOOTER = { type: 'scooter', capacityKwh: 3, healthPct: 80 };

  describe.each([null, 45, 120])('with a rated range of %p', (ratedRangeKm) => {
    test.each([
      [50, 2, {}, repeatItem(10, { ...COMMUTE, terrain: 'hilly', mode: 'sport', date })],
      [50, 2, {}, repeatItem(10, { ...COMMUTE, terrain: 'flat', mode: 'eco', date })],
      [80, 3, WORN_SCOOTER, repeatItem(10, { distanceKm: 40, startPct: 100, endPct: 50, date })],
      [19, 3, { type: 'scooter' }, repeatItem(5, { distanceKm: 6.3, startPct: 100, endPct: 67, date })],
    ])('give %d km ± %d (case %#)', (expectedKm, toleranceKm, vehicle, rides) => {
      expectWithin(getFullRangeKm(buildModel({ ...vehicle, ratedRangeKm, rides })), expectedKm, toleranceKm);
    });
  });
});

describe('imperfect logs', () => {
  test('five rides overrule an optimistic rated range', () => {
    const rides = repeatItem(5, { distanceKm: 6.3, startPct: 100, endPct: 67 });
    expectWithin(getFullRangeKm(buildModel({ type: 'scooter', capacityKwh: 0.446, ratedRangeKm: 45, rides })), 19, 3);
  });

  describe.each([
    ['in bars', 5, (batteryPct) => convertBarsToPct(convertPctToBars(batteryPct, 5), 5, batteryPct === 100)],
    ['as multiples of 20%', null, (batteryPct) => convertPctToBars(batteryPct, 5) * 20],
  ])('a five-bar gauge entered %s', (_, gaugeBars, readGauge) => {
    test.each([13, 15, 17, 19])('is within 15%% after five batteries of %d rides', (rideCount) => {
      const battery = Array.from({ length: rideCount }, (_, index) => ({
        distanceKm: 3,
        startPct: readGauge(100 - 5 * index),
        endPct: readGauge(95 - 5 * index),
      }));
      const model = buildModel({ gaugeBars, ratedRangeKm: 100, rides: repeatItem(5, battery).flat() });
      expectWithin(getFullRangeKm(model), 60, 9);
    });
  });

  test('one mistyped ride among twenty moves the estimate by under 10%', () => {
    const mistakes = [2, 7, 10, 40, 55, 200].map((distanceKm) => ({ distanceKm }));
    mistakes.push(...[0, 6, 85, 90, 100].map((endPct) => ({ endPct })));
    const rides = repeatItem(20, COMMUTE);
    const expectedKm = getFullRangeKm(buildModel({ rides }));
    for (const mistake of mistakes) {
      for (const index of rides.keys()) {
        const model = buildModel({ rides: rides.with(index, { ...COMMUTE, ...mistake }) });
        expectWithin(getFullRangeKm(model), expectedKm, expectedKm / 10);
      }
    }
  });

  test('any log gives a finite range inside its span', () => {
    const percent = fc.option(fc.integer({ min: 0, max: 100 }));
    const ride = fc.record({
      distanceKm: fc.double({ min: 0.001, max: 2000, noNaN: true }),
      startPct: percent,
      endPct: percent,
      measuredWh: fc.option(fc.integer({ min: 0, max: 2_000_000 }), { freq: 2 }),
      mode: fc.constantFrom(null, ...MODES),
      terrain: fc.constantFrom(null, ...TERRAINS),
      temperatureBand: fc.constantFrom(null, ...TEMPERATURE_BANDS),
    });
    fc.assert(
      fc.property(fc.array(ride, { size: 'medium' }), fc.constantFrom(null, 3, 5), (rides, gaugeBars) => {
        const { headline } = getEstimates(buildModel({ ratedRangeKm: 80, gaugeBars, rides }));
        const rangeKm = getRangeKm(headline, 50);
        const { lowKm, highKm } = getRangeSpan(headline, 50) ?? { lowKm: rangeKm, highKm: rangeKm };
        expect(lowKm > 0 && lowKm <= rangeKm && rangeKm <= highKm && highKm < Infinity).toBe(true);
      }),
    );
  });
});

describe('the span', () => {
  const steadyModel = buildModel({ rides: repeatItem(30, COMMUTE) });

  test('is wider when rides scatter', () => {
    const rides = repeatItem(
      15,
      [45, 75].map((endPct) => ({ ...COMMUTE, endPct })),
    ).flat();
    expect(getSpanRatio(buildModel({ rides }))).toBeGreaterThan(getSpanRatio(steadyModel) * 1.2);
  });

  test('is wider in conditions that were never ridden', () => {
    expect(getSpanRatio(steadyModel, { temperatureBand: 'freezing' })).toBeGreaterThan(getSpanRatio(steadyModel) * 1.2);
  });
});

describe('legs between charges', () => {
  const CAR = { type: 'car', capacityKwh: 60, ratedRangeKm: 500 };

  function buildChargeFacts(odometers, facts = { startPct: 30, endPct: 80 }) {
    return odometers.map((odometerKm) => ({ odometerKm, ...facts }));
  }

  test('three legs start the learning', () => {
    const model = buildModel({ ...CAR, charges: buildChargeFacts([0, 200, 400, 600]) });
    expect(model.learned).toMatchObject({ rideCount: 0, legCount: 3 });
    expectWithin(getFullRangeKm(model), 400, 10);
  });

  test('two legs do not', () => {
    expect(buildModel({ ...CAR, charges: buildChargeFacts([0, 200, 400]) }).learned).toBeNull();
  });

  test('a leg that hides a missed charge is ignored', () => {
    expectWithin(getFullRangeKm(buildModel({ ...CAR, charges: buildChargeFacts([0, 200, 400, 600, 1200]) })), 400, 10);
  });

  test('receipts without levels count, less the charging loss', () => {
    const charges = buildChargeFacts([0, 200, 400, 600, 800, 1000, 1200], { meteredKwh: 30 / 0.9 });
    expectWithin(getFullRangeKm(buildModel({ ...CAR, chargingLossPct: 10, charges })), 400, 15);
  });

  test('a leg that contains a logged ride is not counted again', () => {
    const rides = repeatItem(4, { distanceKm: 200, startPct: 80, endPct: 30 });
    const model = buildModel({ ...CAR, rides, charges: buildChargeFacts([0, 200, 400, 600]) });
    expect(model.learned).toMatchObject({ rideCount: 4, legCount: 0 });
  });
});
