import { groupBy } from '../collections';
import type { Ride } from '../ride';
import { BASELINE_CONDITIONS, type Conditions } from './factors';

const HABIT_RIDE_COUNT = 30;
/** Fewer than for habits, because the temperature follows the season. */
const TEMPERATURE_RIDE_COUNT = 5;

/** The most frequent value among the last `rideCount` rides where it is known. The latest one wins a tie. */
function findUsualValue<Value>(
  sortedRides: readonly Ride[],
  rideCount: number,
  getValue: (ride: Ride) => Value | null,
): Value | null {
  const newestFirst = sortedRides
    .filter((ride) => getValue(ride) !== null)
    .slice(-rideCount)
    .reverse();
  const groups = [...groupBy(newestFirst, getValue)].sort(([, left], [, right]) => right.length - left.length);
  return groups[0]?.[0] ?? null;
}

export function getUsualConditions(sortedRides: readonly Ride[]): Conditions {
  const temperatureBand = findUsualValue(sortedRides, TEMPERATURE_RIDE_COUNT, (ride) => ride.temperatureBand);
  return {
    temperatureBand: temperatureBand ?? BASELINE_CONDITIONS.temperatureBand,
    terrain: findUsualValue(sortedRides, HABIT_RIDE_COUNT, (ride) => ride.terrain) ?? BASELINE_CONDITIONS.terrain,
    mode: findUsualValue(sortedRides, HABIT_RIDE_COUNT, (ride) => ride.mode) ?? BASELINE_CONDITIONS.mode,
    // An untouched switch is stored as null, so null counts as dry.
    hasWindOrRain: findUsualValue(sortedRides, HABIT_RIDE_COUNT, (ride) => ride.hasWindOrRain === true) ?? false,
  };
}
