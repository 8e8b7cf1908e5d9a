import { getMedian } from '@/domain/collections';
import { buildRangeModel } from '@/domain/range/model';

import { simulateLog } from './simulate';
import { getFullRangeKm } from './support';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const CAR = { type: 'car', capacityKwh: 60, ratedRangeKm: 450 };
const TWO_YEARS = { ridesPerDay: 0.3, rideCount: 220, coldSensitivity: 0.02 };

function buildSimulatedModel({ vehicle, rides }, today) {
  return buildRangeModel({ vehicle, rides, charges: [], correctionInstants: [] }, today);
}

function getRelativeError(seed, scenario) {
  const log = simulateLog(seed, scenario);
  const { mode } = log.rides[0];
  const conditions = scenario.isTemperatureLogged ? { mode, temperatureBand: log.temperatureBand } : { mode };
  return Math.abs(getFullRangeKm(buildSimulatedModel(log, log.today), conditions) / log.getTrueRangeKm(mode) - 1);
}

test.each([
  ['no rated range', { rideCount: 5 }],
  ['a rated range ten times too high', { vehicle: { ratedRangeKm: 600 }, rideCount: 5 }],
  ['a rated range ten times too low', { vehicle: { ratedRangeKm: 6 }, rideCount: 5 }],
  ['five bars and short rides', { vehicle: { gaugeBars: 5 }, rideKm: 3, rideCount: 90 }],
  ['three bars and short rides', { vehicle: { gaugeBars: 3 }, rideKm: 3, rideCount: 90 }],
  ['rides that use under one point', { vehicle: CAR, trueRangeKm: 380, rideKm: 1.5, rideCount: 100 }],
  ['seasons with temperatures', { ...TWO_YEARS, isTemperatureLogged: true }],
  ['seasons without temperatures', TWO_YEARS],
  ['southern seasons', { ...TWO_YEARS, seasonOffsetDays: 182 }],
  ['e-bike modes far from the standard factors', { modeFactors: { eco: 0.6, normal: 1, sport: 1.5 } }],
])('with %s, the median error is under 8%% and the largest under 20%%', (_, scenario) => {
  const errors = SEEDS.map((seed) => getRelativeError(seed, scenario));
  expect(getMedian(errors)).toBeLessThan(0.08);
  expect(Math.max(...errors)).toBeLessThan(0.2);
});

test.each([
  ['2027-01-20', 0, 'freezing'],
  ['2027-07-20', 0, 'mild'],
  ['2027-01-20', 182, 'mild'],
])('without logged temperatures, %s with seasons offset by %d days is usually %s', (today, seasonOffsetDays, band) => {
  const model = buildSimulatedModel(simulateLog(1, { ...TWO_YEARS, seasonOffsetDays }), today);
  expect(model.usualConditions.temperatureBand).toBe(band);
});

test.each([
  ['on one day', 20],
  ['a day apart', 1],
  ['a week apart', 1 / 7],
])('one mistyped distance among twenty scattered rides %s moves the estimate by under 10%%', (_, ridesPerDay) => {
  const changes = SEEDS.slice(0, 3).flatMap((seed) => {
    const log = simulateLog(seed, { rideCount: 20, ridesPerDay });
    const estimateKm = (rides) => getFullRangeKm(buildSimulatedModel({ ...log, rides }, log.today));
    const expectedKm = estimateKm(log.rides);
    return [0.4, 1.5, 2, 3].flatMap((factor) =>
      log.rides.map((ride, index) => {
        const mistypedRides = log.rides.with(index, { ...ride, distanceKm: ride.distanceKm * factor });
        return Math.abs(estimateKm(mistypedRides) / expectedKm - 1);
      }),
    );
  });
  expect(Math.max(...changes)).toBeLessThan(0.1);
});
