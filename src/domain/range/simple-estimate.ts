import { getMedian } from '../collections';
import { getRideWhPerKm, type Ride } from '../ride';
import { getRatedWhPerKm, type Vehicle } from '../vehicle';
import { getHealthAdjustedWh, type RangeEstimate } from './estimate';
import { getStandardFactors, type Conditions } from './factors';

const MIN_RIDE_COUNT = 3;
const MEDIAN_RIDE_COUNT = 10;

/** Returns null with fewer than `MIN_RIDE_COUNT` rides of known energy, or when their median is 0. */
export function getMedianWhPerKm(sortedRides: readonly Ride[]): number | null {
  const rates = sortedRides.map(getRideWhPerKm).filter((whPerKm) => whPerKm !== null);
  const median = getMedian(rates.slice(-MEDIAN_RIDE_COUNT));
  return rates.length < MIN_RIDE_COUNT || median === 0 ? null : median;
}

/** Applies the standard factors to `medianWhPerKm`, or else to the rated consumption. Returns null without either. */
export function getSimpleEstimate(
  vehicle: Vehicle,
  medianWhPerKm: number | null,
  conditions: Conditions,
): RangeEstimate | null {
  const baselineWhPerKm = medianWhPerKm ?? getRatedWhPerKm(vehicle);
  if (baselineWhPerKm === null) return null;
  return {
    source: medianWhPerKm === null ? 'rated' : 'median',
    fullBatteryWh: getHealthAdjustedWh(vehicle),
    baselineWhPerKm,
    factors: getStandardFactors(conditions),
    uncertainty: null,
  };
}
