import fc from 'fast-check';

import { getRangeSpan } from '@/domain/range/estimate';
import { getChargingCost, planTrip } from '@/domain/range/trip';

import { buildModel, getEstimates, repeatItem } from './support';

const RATED = getEstimates(buildModel({ capacityKwh: 10, ratedRangeKm: 100 })).headline;
const LEARNED = getEstimates(
  buildModel({ rides: repeatItem(10, { distanceKm: 20, startPct: 100, endPct: 60 }) }),
).headline;

test.each([
  [20, { verdict: 'reachable', arrivalPct: 37, requiredPct: 30 }],
  [50, { verdict: 'marginal', arrivalPct: 7, requiredPct: 68 }],
  [57, { verdict: 'marginal', arrivalPct: 0 }],
  [60, { verdict: 'unreachable', requiredPct: 80 }],
  [120, { verdict: 'unreachable', requiredPct: 155 }],
])('%d km at 57%% of a rated 100 km gives %j', (distanceKm, expected) => {
  expect(planTrip(RATED, 57, distanceKm)).toMatchObject(expected);
});

test('a trip beyond the low end of the span is never reachable', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), (batteryPct) => {
      const distanceKm = getRangeSpan(LEARNED, batteryPct).lowKm + 0.001;
      expect(planTrip(LEARNED, batteryPct, distanceKm).verdict).toBe('marginal');
    }),
  );
});

test('the required level is the lowest that makes a trip reachable', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), (distanceKm) => {
      const { requiredPct } = planTrip(LEARNED, 0, distanceKm);
      expect(planTrip(LEARNED, requiredPct, distanceKm).verdict).toBe('reachable');
      expect(planTrip(LEARNED, requiredPct - 1, distanceKm).verdict).toBe('marginal');
    }),
  );
});

test('a battery with no health has no plan', () => {
  expect(planTrip(getEstimates(buildModel({ ratedRangeKm: 100, healthPct: 0 })).headline, 100, 1)).toBeNull();
});

test('half of a 60 kWh charge at 0.30 costs 9.00', () => {
  expect(getChargingCost({ fullChargeKwh: 60, pricePerKwh: 0.3, currency: 'EUR' }, 50)).toBe(9000);
});
