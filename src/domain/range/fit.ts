import { getRatedWhPerKm, type Vehicle, type VehicleType } from '../vehicle';
import { getHealthAdjustedWh, getVariance, type Uncertainty } from './estimate';
import type { Conditions } from './factors';
import { addScaledVector, applyObservation, projectState, type FilterState, type Gaussian } from './kalman-filter';
import { getMedianPctPerKm, isSparseAt, removeMistypedRuns, type Run } from './runs';
import { addLevelVariance, advanceDays, createPriorState, getFeatures } from './terms';

export interface Fit {
  state: FilterState;
  /** The variance of this vehicle's rides over that of a typical vehicle's. */
  noiseScale: number;
}

const TYPICAL_WH_PER_KM: Record<VehicleType, number> = { ebike: 9, scooter: 18, motorcycle: 60, car: 170, other: 30 };
/** A car is rated on a regulated test cycle. Other vehicles are rated as their makers choose. */
const REGULATED_RATING_DEVIATION = 0.25;
const UNREGULATED_RATING_DEVIATION = 0.5;
/** The wear of a replaced battery is not recorded. */
const REPLACEMENT_DEVIATION = 0.2;

/** Speed and load change a whole ride in proportion. */
const RIDE_DEVIATION = 0.04;
/** Stops and slopes average out, so their variance is linear in the points used. */
const VARIANCE_PER_POINT = 0.15;
/** Many gauges stay at 100% for the first few points. */
const FULL_GAUGE_DEVIATION_PCT = 3;
/** The typical noise has the weight of this many runs in `noiseScale`. */
const NOISE_PRIOR_RUN_COUNT = 6;
/** Beyond this many standard deviations, the influence of a run stops growing with its error. */
const OUTLIER_Z_SCORE = 2.2;
/** Beyond this many, it decreases. */
const GROSS_ERROR_Z_SCORE = 3.5;
/** In a sparse log no neighbouring run offsets a mistyped one, so one run moves the prediction by at most this. */
const MAX_SPARSE_UPDATE = 0.04;
/** A prediction less certain than this, as after a new battery or in a new mode, has no such limit. */
const MAX_SETTLED_DEVIATION = 0.15;
const LINEARISATION_COUNT = 3;

/** The noise of rides, and of reading the gauge `readingCount` times. A rounding error has variance step² / 12. */
export function getRideNoise(noiseScale: number, stepPct: number, readingCount: number): Uncertainty {
  return {
    quadratic: noiseScale * RIDE_DEVIATION ** 2,
    linear: noiseScale * VARIANCE_PER_POINT,
    constant: (readingCount * stepPct ** 2) / 12,
  };
}

/** Centres on the rating, and widens until `medianPctPerKm` is within two deviations, in case the rating is wrong. */
function getLevelPrior(vehicle: Vehicle, medianPctPerKm: number): Gaussian {
  const ratedWhPerKm = getRatedWhPerKm(vehicle);
  const mean = Math.log(((ratedWhPerKm ?? TYPICAL_WH_PER_KM[vehicle.type]) / getHealthAdjustedWh(vehicle)) * 100);
  const isRegulated = vehicle.type === 'car' && ratedWhPerKm !== null;
  const ratingDeviation = isRegulated ? REGULATED_RATING_DEVIATION : UNREGULATED_RATING_DEVIATION;
  return { mean, variance: Math.max(ratingDeviation, Math.abs(Math.log(medianPctPerKm) - mean) / 2) ** 2 };
}

function getRunFeatures(run: Run, usual: Conditions): number[] {
  if (run.samples.length === 1) return getFeatures(run.first.epochDay, run.first.conditions, usual);
  const features: number[] = [];
  for (const { epochDay, conditions, distanceKm } of run.samples) {
    addScaledVector(features, getFeatures(epochDay, conditions, usual), distanceKm / run.distanceKm);
  }
  return features;
}

function getRobustWeight(zScore: number): number {
  return Math.min(1, OUTLIER_Z_SCORE / zScore) * Math.min(1, GROSS_ERROR_Z_SCORE / zScore);
}

/**
 * Expresses `run` as an observation of log points per km. A drop of 0 has no logarithm, so this linearises
 * around the posterior mean instead, as an iterated extended Kalman filter does.
 */
function lineariseRun(run: Run, prediction: Gaussian, noiseScale: number): Gaussian & { squaredZScore: number } {
  const noise = getRideNoise(noiseScale, run.first.stepPct, 2);
  if (run.first.startPct === 100) noise.constant += FULL_GAUGE_DEVIATION_PCT ** 2;

  const observation = { mean: 0, variance: 0, squaredZScore: 0 };
  let logPctPerKm = prediction.mean;
  for (let iteration = 0; iteration < LINEARISATION_COUNT; iteration += 1) {
    const expectedPct = run.distanceKm * Math.exp(logPctPerKm);
    const variance = getVariance(noise, expectedPct) / expectedPct ** 2;
    // The step is capped, because the tangent of an exponential overshoots upwards.
    observation.mean = logPctPerKm + Math.min(run.usedPct / expectedPct - 1, 2);
    const error = observation.mean - prediction.mean;
    const totalVariance = prediction.variance + variance;
    observation.squaredZScore = error ** 2 / totalVariance;
    observation.variance = totalVariance / getRobustWeight(Math.sqrt(observation.squaredZScore)) - prediction.variance;
    logPctPerKm = prediction.mean + (error * prediction.variance) / (prediction.variance + observation.variance);
  }
  return observation;
}

/** Widens `observation` until it moves a settled `prediction` by at most `MAX_SPARSE_UPDATE`. */
function limitUpdate(observation: Gaussian, prediction: Gaussian): Gaussian {
  if (prediction.variance > MAX_SETTLED_DEVIATION ** 2) return observation;
  const minVariance = prediction.variance * (Math.abs(observation.mean - prediction.mean) / MAX_SPARSE_UPDATE - 1);
  return { mean: observation.mean, variance: Math.max(observation.variance, minVariance) };
}

/** Filters `runs`, oldest first, and advances the state to `epochDay`. Returns null when no run used any battery. */
export function fitRuns(vehicle: Vehicle, runs: readonly Run[], usual: Conditions, epochDay: number): Fit | null {
  const medianPctPerKm = getMedianPctPerKm(runs);
  if (medianPctPerKm === null) return null;
  const state = createPriorState(getLevelPrior(vehicle, medianPctPerKm), vehicle.type);
  let position = { at: Infinity, epochDay: Infinity };
  let noiseScale = 1;

  function advanceState(next: typeof position): void {
    advanceDays(state, next.epochDay - position.epochDay);
    if (vehicle.formerBatteries.some(({ replacedAt }) => position.at <= replacedAt && replacedAt < next.at)) {
      addLevelVariance(state, REPLACEMENT_DEVIATION ** 2);
    }
    position = next;
  }

  const keptRuns = removeMistypedRuns(runs, medianPctPerKm);
  keptRuns.forEach((run, index) => {
    advanceState(run.last);
    const prediction = projectState(state, getRunFeatures(run, usual));
    const observation = lineariseRun(run, prediction, noiseScale);
    applyObservation(
      state,
      prediction,
      isSparseAt(keptRuns, index) ? limitUpdate(observation, prediction) : observation,
    );
    // A running mean: the squared z-scores average 1 when noiseScale is right.
    const cappedSquaredZScore = Math.min(observation.squaredZScore, OUTLIER_Z_SCORE ** 2);
    noiseScale *= 1 + (cappedSquaredZScore - 1) / (NOISE_PRIOR_RUN_COUNT + index + 1);
  });
  advanceState({ at: Infinity, epochDay });
  return { state, noiseScale };
}
