import type { RideConditions } from '../conditions';
import type { VehicleType } from '../vehicle';
import { fillConditions, getStandardFactors, type Conditions } from './factors';
import { addScaledVector, advanceVariable, createFilterState, type FilterState, type Gaussian } from './kalman-filter';

// The logarithm of battery points per km is the dot product of the filter state and a feature vector.
// Deviations are standard deviations of that logarithm, so 0.05 is about 5%.

const LEVEL_INDEX = 0;
const TRANSIENT_INDEX = 1;
const SEASON_COSINE_INDEX = 2;
const SEASON_SINE_INDEX = 3;
const UNKNOWN_TEMPERATURE_INDEX = 4;
// Each remaining variable is an exponent of a standard factor: 1 leaves the factor as it is, and 0 cancels it.
const COLD_INDEX = 5;
const HEAT_INDEX = 6;
const TERRAIN_INDEX = 7;
const ECO_INDEX = 8;
const SPORT_INDEX = 9;
const WIND_OR_RAIN_INDEX = 10;
const TERM_COUNT = 11;

const DAYS_PER_YEAR = 365.25;
/** Battery wear, tyres and habits change consumption permanently. */
const YEARLY_DRIFT_DEVIATION = 0.1;
/** Weather systems and holidays change it for a few weeks. */
const TRANSIENT_DEVIATION = 0.05;
const TRANSIENT_DAY_COUNT = 21;
/** Air density, heating and battery temperature follow the year. The phase is learned, so either hemisphere fits. */
const SEASON_DEVIATION = 0.1;
/** A temperature band is 10 to 15 °C wide, so it leaves this share of the seasonal variation unexplained. */
const SEASON_SHARE_WITHIN_BAND = 0.4;
/** A vehicle can be insensitive to a condition, or twice as sensitive as the standard factor. */
const EXPONENT_DEVIATION = 0.8;
/** An e-bike's mode sets how much of the work the rider does, so it can halve or double consumption. */
const EBIKE_MODE_EXPONENT_DEVIATION = 2.5;

export function createPriorState(level: Gaussian, vehicleType: VehicleType): FilterState {
  const season = { mean: 0, variance: SEASON_DEVIATION ** 2 };
  const priors = new Array<Gaussian>(TERM_COUNT).fill({ mean: 1, variance: EXPONENT_DEVIATION ** 2 });
  priors[LEVEL_INDEX] = level;
  priors[TRANSIENT_INDEX] = { mean: 0, variance: TRANSIENT_DEVIATION ** 2 };
  priors[SEASON_COSINE_INDEX] = season;
  priors[SEASON_SINE_INDEX] = season;
  priors[UNKNOWN_TEMPERATURE_INDEX] = season;
  if (vehicleType === 'ebike') {
    const mode = { mean: 1, variance: EBIKE_MODE_EXPONENT_DEVIATION ** 2 };
    priors[ECO_INDEX] = mode;
    priors[SPORT_INDEX] = mode;
  }
  return createFilterState(priors);
}

export function addLevelVariance(state: FilterState, variance: number): void {
  advanceVariable(state, LEVEL_INDEX, 1, variance);
}

export function advanceDays(state: FilterState, dayCount: number): void {
  if (dayCount <= 0) return;
  const retention = Math.exp(-dayCount / TRANSIENT_DAY_COUNT);
  advanceVariable(state, TRANSIENT_INDEX, retention, TRANSIENT_DEVIATION ** 2 * (1 - retention ** 2));
  addLevelVariance(state, (YEARLY_DRIFT_DEVIATION ** 2 * dayCount) / DAYS_PER_YEAR);
}

/** The features of the factors alone. They are all 0 in `BASELINE_CONDITIONS`. */
export function getFactorFeatures(conditions: Conditions): number[] {
  const factors = getStandardFactors(conditions);
  const features = new Array<number>(TERM_COUNT).fill(0);
  features[conditions.temperatureBand === 'hot' ? HEAT_INDEX : COLD_INDEX] = Math.log(factors.temperatureBand);
  features[TERRAIN_INDEX] = Math.log(factors.terrain);
  features[conditions.mode === 'eco' ? ECO_INDEX : SPORT_INDEX] = Math.log(factors.mode);
  features[WIND_OR_RAIN_INDEX] = Math.log(factors.hasWindOrRain);
  return features;
}

function getYearAngle(epochDay: number): number {
  return (2 * Math.PI * epochDay) / DAYS_PER_YEAR;
}

/** An unknown condition is taken from `usual`, except for the temperature, which the season replaces. */
export function getFeatures(epochDay: number, conditions: RideConditions, usual: Conditions): number[] {
  const isTemperatureKnown = conditions.temperatureBand !== null;
  const seasonShare = isTemperatureKnown ? SEASON_SHARE_WITHIN_BAND : 1;
  const features = getFactorFeatures(fillConditions(conditions, { ...usual, temperatureBand: 'mild' }));
  features[LEVEL_INDEX] = 1;
  features[TRANSIENT_INDEX] = 1;
  features[SEASON_COSINE_INDEX] = seasonShare * Math.cos(getYearAngle(epochDay));
  features[SEASON_SINE_INDEX] = seasonShare * Math.sin(getYearAngle(epochDay));
  features[UNKNOWN_TEMPERATURE_INDEX] = isTemperatureKnown ? 0 : 1;
  return features;
}

/** Features that, added to the factors of `usual`, give the prediction for `usual` at an unknown temperature. */
export function getSeasonalBaselineFeatures(epochDay: number, usual: Conditions): number[] {
  const features = getFeatures(epochDay, { ...usual, temperatureBand: null }, usual);
  addScaledVector(features, getFactorFeatures(usual), -1);
  return features;
}

/** Consumption on `epochDay` over that on the most economical day of the year. */
export function getSeasonFactor({ means }: FilterState, epochDay: number): number {
  const cosine = means[SEASON_COSINE_INDEX] ?? 0;
  const sine = means[SEASON_SINE_INDEX] ?? 0;
  const angle = getYearAngle(epochDay);
  return Math.exp(cosine * Math.cos(angle) + sine * Math.sin(angle) + Math.hypot(cosine, sine));
}
