import { convertToEpochDay, type LocalDate } from '../calendar';
import type { TemperatureBand } from '../conditions';
import { getGaugeStepPct } from '../gauge';
import { WH_PER_KWH } from '../units';
import { getUsableKwh, type Vehicle } from '../vehicle';
import { getHealthAdjustedWh, type RangeEstimate } from './estimate';
import { BASELINE_CONDITIONS, getStandardFactors, type Conditions } from './factors';
import { fitRuns, getRideNoise, type Fit } from './fit';
import { addScaledVector, getDotProduct, projectState } from './kalman-filter';
import { groupIntoRuns } from './runs';
import { collectSamples, type RangeHistory, type Sample } from './samples';
import { getFactorFeatures, getFeatures, getSeasonalBaselineFeatures, getSeasonFactor } from './terms';

export interface LearnedModel extends Fit {
  rideCount: number;
  legCount: number;
  /** True when most samples are drops in level. Those include the battery's wear, so health is not applied again. */
  isWearIncluded: boolean;
  usualConditions: Conditions;
  baselineFeatures: number[];
}

const MIN_SAMPLE_COUNT = 3;
const RECENT_SAMPLE_COUNT = 10;
const MIN_SEASON_DAY_COUNT = 180;

function isMajority(samples: readonly Sample[], isMatch: (sample: Sample) => boolean): boolean {
  return samples.filter(isMatch).length > samples.length / 2;
}

/** The band whose standard factor is closest to the seasonal one. It is `mild` until `samples` span two seasons. */
function inferTemperatureBand({ state }: Fit, samples: readonly Sample[], epochDay: number): TemperatureBand {
  const dayCount = (samples.at(-1)?.epochDay ?? 0) - (samples[0]?.epochDay ?? 0);
  if (dayCount < MIN_SEASON_DAY_COUNT) return 'mild';
  const seasonFactor = getSeasonFactor(state, epochDay);
  const getError = (temperatureBand: TemperatureBand): number =>
    Math.abs(getStandardFactors({ ...BASELINE_CONDITIONS, temperatureBand }).temperatureBand - seasonFactor);
  const bands: TemperatureBand[] = ['mild', 'cold', 'freezing'];
  return bands.reduce((closest, band) => (getError(band) < getError(closest) ? band : closest));
}

/** Returns null with fewer than `MIN_SAMPLE_COUNT` samples, when none used any battery, or at a health of 0. */
export function learnModel(history: RangeHistory, usual: Conditions, today: LocalDate): LearnedModel | null {
  if (history.vehicle.healthPct === 0) return null;
  const samples = collectSamples(history);
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const epochDay = convertToEpochDay(today);
  const fit = fitRuns(history.vehicle, groupIntoRuns(samples), usual, epochDay);
  if (fit === null) return null;

  const recentSamples = samples.slice(-RECENT_SAMPLE_COUNT);
  const isTemperatureLogged = isMajority(recentSamples, (sample) => sample.conditions.temperatureBand !== null);
  const usualConditions = isTemperatureLogged
    ? usual
    : { ...usual, temperatureBand: inferTemperatureBand(fit, samples, epochDay) };
  const rideCount = samples.filter((sample) => sample.kind === 'ride').length;
  return {
    ...fit,
    rideCount,
    legCount: samples.length - rideCount,
    isWearIncluded: isMajority(samples, (sample) => sample.startPct !== null),
    usualConditions,
    baselineFeatures: isTemperatureLogged
      ? getFeatures(epochDay, BASELINE_CONDITIONS, usual)
      : getSeasonalBaselineFeatures(epochDay, usualConditions),
  };
}

export function getLearnedEstimate(vehicle: Vehicle, model: LearnedModel, conditions: Conditions): RangeEstimate {
  const { state, noiseScale, baselineFeatures } = model;
  const getFactor = (name: keyof Conditions): number =>
    Math.exp(getDotProduct(state.means, getFactorFeatures({ ...BASELINE_CONDITIONS, [name]: conditions[name] })));

  const fullBatteryWh = model.isWearIncluded ? getUsableKwh(vehicle) * WH_PER_KWH : getHealthAdjustedWh(vehicle);
  const baselinePctPerKm = Math.exp(getDotProduct(state.means, baselineFeatures));
  const features = getFactorFeatures(conditions);
  addScaledVector(features, baselineFeatures, 1);
  const noise = getRideNoise(noiseScale, getGaugeStepPct(vehicle.gaugeBars), 1);
  return {
    source: 'learned',
    fullBatteryWh,
    baselineWhPerKm: (baselinePctPerKm / 100) * fullBatteryWh,
    factors: {
      temperatureBand: getFactor('temperatureBand'),
      terrain: getFactor('terrain'),
      mode: getFactor('mode'),
      hasWindOrRain: getFactor('hasWindOrRain'),
    },
    uncertainty: { ...noise, quadratic: noise.quadratic + projectState(state, features).variance },
  };
}
