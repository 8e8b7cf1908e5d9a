import fc from 'fast-check';

import { convertBarsToPct, convertPctToBars, getRequiredBars } from '@/domain/gauge';
import { getUsualWhPerKm, isRideImplausible } from '@/domain/plausibility';
import { VEHICLE_DEFAULTS } from '@/domain/vehicle';

test.each([
  [5, false, 90],
  [5, true, 100],
  [4, true, 70],
  [1, false, 10],
  [0, false, 0],
])('%d of 5 bars, after a charge: %s, is stored as %d percent', (bars, isAfterCharge, expectedPct) => {
  expect(convertBarsToPct(bars, 5, isAfterCharge)).toBe(expectedPct);
});

test('a stored level shows the bars that were entered', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 10 }), fc.nat(10), fc.boolean(), (gaugeBars, bars, isAfterCharge) => {
      fc.pre(bars <= gaugeBars);
      expect(convertPctToBars(convertBarsToPct(bars, gaugeBars, isAfterCharge), gaugeBars)).toBe(bars);
    }),
  );
});

describe('on a 0.5 kWh vehicle that usually takes 10 Wh/km', () => {
  const vehicle = { ...VEHICLE_DEFAULTS, capacityKwh: 0.5, ratedRangeKm: 50 };

  test.each([
    ['a usual ride', 20, 200, null, false],
    ['a distance ten times too long', 200, 200, null, true],
    ['a distance ten times too short', 2, 200, null, true],
    ['a short ride with no drop', 1, 0, null, false],
    ['a ride of unknown energy', 200, null, null, false],
    ['a short ride that loses one of five bars', 1, 100, 5, false],
    ['a commute that loses none of five bars', 9, 0, 5, false],
    ['a short ride that loses three of five bars', 1, 300, 5, true],
  ])('%s (%d km, %s Wh, %s bars) is queried: %s', (_, distanceKm, energyWh, gaugeBars, expected) => {
    expect(isRideImplausible({ distanceKm, energyWh }, { ...vehicle, gaugeBars }, 10)).toBe(expected);
  });

  test('the usual consumption is the rated one while no ride shows a drop', () => {
    expect(getUsualWhPerKm(vehicle, Array(3).fill({ distanceKm: 1, energyWh: 0 }))).toBe(10);
  });
});

test.each([
  [68, 4],
  [70, 4],
  [71, 5],
  [100, 5],
])('a level of %d percent needs %d of 5 bars', (batteryPct, expectedBars) => {
  expect(getRequiredBars(batteryPct, 5)).toBe(expectedBars);
});
