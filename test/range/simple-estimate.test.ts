import fc from 'fast-check';

import { getRangeKm, getRangeSpan, roundRange } from '@/domain/range/estimate';
import { convertToKm } from '@/domain/units';

import { buildModel, getEstimates, repeatItem } from './support';

const RATED_100_KM = { capacityKwh: 10, ratedRangeKm: 100 };
const NO_DROP_RIDE = { distanceKm: 1, startPct: 80, endPct: 80 };

function getShownRange(estimate, batteryPct, unit = 'km') {
  return roundRange(getRangeKm(estimate, batteryPct), unit);
}

describe('with fewer than three usable rides', () => {
  test.each([
    [50, {}, 50],
    [50, { temperatureBand: 'freezing', terrain: 'hilly' }, 29],
    [57, {}, 57],
    [55, { terrain: 'mixed' }, 50],
    [100, { temperatureBand: 'cold' }, 86],
    [100, { temperatureBand: 'hot' }, 95],
    [100, { hasWindOrRain: true }, 90],
    [100, { mode: 'eco' }, 111],
    [100, { mode: 'sport' }, 83],
    [0, {}, 0],
  ])('a vehicle rated at 100 km, at %d%% and %j, has %d km', (batteryPct, conditions, expectedKm) => {
    expect(getShownRange(getEstimates(buildModel(RATED_100_KM), conditions).headline, batteryPct)).toBe(expectedKm);
  });

  test('a full battery gives exactly the range that was rated in miles', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3000 }), (ratedMiles) => {
        const { headline } = getEstimates(buildModel({ capacityKwh: 10, ratedRangeKm: convertToKm(ratedMiles, 'mi') }));
        expect(getShownRange(headline, 100, 'mi')).toBe(ratedMiles);
      }),
      { examples: [[100]] },
    );
  });

  test('health shortens the rated range', () => {
    expect(getShownRange(getEstimates(buildModel({ ...RATED_100_KM, healthPct: 80 })).headline, 100)).toBe(80);
  });

  test('rides without levels, or whose battery rose, are not usable', () => {
    const usableRides = repeatItem(2, { distanceKm: 20, startPct: 100, endPct: 50 });
    const rides = [...usableRides, { distanceKm: 20 }, { distanceKm: 5, startPct: 50, endPct: 55 }];
    const { headline } = getEstimates(buildModel({ ...RATED_100_KM, rides }));
    expect([headline.source, getShownRange(headline, 100)]).toEqual(['rated', 100]);
  });

  test('the estimate has no span', () => {
    expect(getRangeSpan(getEstimates(buildModel(RATED_100_KM)).headline, 100)).toBeNull();
  });

  test('there is no estimate without a rated range', () => {
    const rides = repeatItem(2, { distanceKm: 20, startPct: 100, endPct: 60 });
    expect(getEstimates(buildModel({ rides }))).toEqual({ headline: null, simple: null });
  });
});

describe('the median baseline', () => {
  test.each([80, 100])('three rides that stay at %d%% give the rated range, labelled so', (batteryPct) => {
    const rides = repeatItem(3, { distanceKm: 1, startPct: batteryPct, endPct: batteryPct });
    const { headline } = getEstimates(buildModel({ ...RATED_100_KM, rides }));
    expect([headline.source, getShownRange(headline, 100)]).toEqual(['rated', 100]);
  });

  test('counts the rides with no drop', () => {
    const rides = [...repeatItem(2, NO_DROP_RIDE), ...repeatItem(2, { distanceKm: 1, startPct: 80, endPct: 78 })];
    expect(getEstimates(buildModel({ ...RATED_100_KM, rides })).simple).toMatchObject({
      source: 'median',
      baselineWhPerKm: 100,
    });
  });

  test('uses only the last ten rides', () => {
    const rides = [
      ...repeatItem(30, { distanceKm: 10, measuredWh: 3000 }),
      ...repeatItem(10, { distanceKm: 10, measuredWh: 1200 }),
    ];
    expect(getEstimates(buildModel({ ...RATED_100_KM, rides })).simple.baselineWhPerKm).toBe(120);
  });
});
