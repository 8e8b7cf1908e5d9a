import { convertFromEpochDay, convertToEpochDay, countDaysBetween, type LocalDate } from '../calendar';
import { getMedian, groupBy, sumBy } from '../collections';
import { getGaugeStepPct } from '../gauge';

/** Home and public charges are never pooled: an AC meter counts the on-board charger's loss, and a DC meter does not. */
export type ChargeSource = 'home' | 'public' | 'unknown';

/** The sums of one day's charges that have a metered energy and both levels. */
export interface MeteredDay {
  localDate: LocalDate;
  isHome: boolean | null;
  chargeCount: number;
  addedPct: number;
  energyKwh: number;
}

export interface CapacitySample extends MeteredDay {
  capacityKwh: number;
  /** The inverse of the relative variance of `capacityKwh`. */
  weight: number;
}

export interface CapacitySeries {
  source: ChargeSource;
  /** Oldest first, and never empty. */
  samples: CapacitySample[];
}

/** The metered energy of a charge from 0 to 100%. It includes charging losses. */
export interface Capacity {
  capacityKwh: number;
  /** Half the width of the 95% confidence interval. */
  marginKwh: number;
  /** The weighted standard deviation of single samples, relative to `capacityKwh`. */
  scatterPct: number;
  chargeCount: number;
  /** The weighted mean date of the charges. */
  localDate: LocalDate;
}

export const MIN_METERED_CHARGE_COUNT = 3;

/** Charging losses vary with power and temperature. */
const CHARGE_DEVIATION = 0.02;
/** Charges that are close in time share their season and their chargers, so this error does not average out. */
const SHARED_DEVIATION = 0.008;
/** The error of the vehicle's own level estimate, before its display rounds it. */
const LEVEL_DEVIATION_PCT = 1;
/** The expected scatter has the weight of this many samples against the observed scatter. */
const SCATTER_PRIOR_SAMPLE_COUNT = 2;
const MARGIN_Z_SCORE = 2;
/** A sample further than this from the median is a typing error. */
const MAX_SHARE_FROM_MEDIAN = 0.3;
const WINDOW_ADDED_PCT = 1000;
const WINDOW_DAY_COUNT = 120;

export function countCharges(days: readonly MeteredDay[]): number {
  return sumBy(days, (day) => day.chargeCount);
}

function getChargeSource({ isHome }: MeteredDay): ChargeSource {
  if (isHome === null) return 'unknown';
  return isHome ? 'home' : 'public';
}

/** An error in a level matters less the more points were added, so a large charge has a large weight. */
function createSample(day: MeteredDay, gaugeBars: number | null): CapacitySample {
  const levelVariance = LEVEL_DEVIATION_PCT ** 2 + getGaugeStepPct(gaugeBars) ** 2 / 6;
  const variance = CHARGE_DEVIATION ** 2 + (day.chargeCount * levelVariance) / day.addedPct ** 2;
  return { ...day, capacityKwh: (day.energyKwh / day.addedPct) * 100, weight: 1 / variance };
}

/** Home comes first. Returns no series with fewer than `MIN_METERED_CHARGE_COUNT` charges in total. */
export function splitIntoSeries(sortedDays: readonly MeteredDay[], gaugeBars: number | null): CapacitySeries[] {
  const samples = sortedDays.filter((day) => day.addedPct > 0).map((day) => createSample(day, gaugeBars));
  if (countCharges(samples) < MIN_METERED_CHARGE_COUNT) return [];
  const samplesBySource = groupBy(samples, getChargeSource);
  return (['home', 'public', 'unknown'] as const)
    .map((source) => ({ source, samples: samplesBySource.get(source) ?? [] }))
    .filter((series) => series.samples.length > 0);
}

/** The median is that of the larger charges. Keeps every sample when none is near it. */
function removeOutliers(samples: readonly CapacitySample[]): readonly CapacitySample[] {
  const minWeight = Math.max(...samples.map((sample) => sample.weight)) / 10;
  const largeSamples = samples.filter((sample) => sample.weight >= minWeight);
  const medianKwh = getMedian(largeSamples.map((sample) => sample.capacityKwh)) ?? 0;
  const inliers = samples.filter((sample) => Math.abs(sample.capacityKwh / medianKwh - 1) <= MAX_SHARE_FROM_MEDIAN);
  return inliers.length > 0 ? inliers : samples;
}

/** The weighted mean of `allSamples`, which must not be empty. The margin grows with their observed scatter. */
export function measureCapacity(allSamples: readonly CapacitySample[]): Capacity {
  const samples = removeOutliers(allSamples);
  const totalWeight = sumBy(samples, (sample) => sample.weight);
  const getWeightedMean = (getValue: (sample: CapacitySample) => number): number =>
    sumBy(samples, (sample) => sample.weight * getValue(sample)) / totalWeight;

  const capacityKwh = getWeightedMean((sample) => sample.capacityKwh);
  const chiSquared = sumBy(samples, (sample) => sample.weight * (sample.capacityKwh / capacityKwh - 1) ** 2);
  const scatterScale = (SCATTER_PRIOR_SAMPLE_COUNT + chiSquared) / (SCATTER_PRIOR_SAMPLE_COUNT + samples.length - 1);
  return {
    capacityKwh,
    marginKwh: MARGIN_Z_SCORE * capacityKwh * Math.sqrt(scatterScale * (1 / totalWeight + SHARED_DEVIATION ** 2)),
    scatterPct: Math.sqrt(chiSquared / totalWeight) * 100,
    chargeCount: countCharges(allSamples),
    localDate: convertFromEpochDay(Math.round(getWeightedMean((sample) => convertToEpochDay(sample.localDate)))),
  };
}

/** The leading `samples`: enough for a precise measurement, and close enough in time to show no fade. */
export function takeWindow(samples: readonly CapacitySample[]): CapacitySample[] {
  const window: CapacitySample[] = [];
  for (const sample of samples) {
    const dayCount = Math.abs(countDaysBetween((window[0] ?? sample).localDate, sample.localDate));
    const isComplete = dayCount > WINDOW_DAY_COUNT || sumBy(window, (day) => day.addedPct) >= WINDOW_ADDED_PCT;
    if (isComplete && countCharges(window) >= MIN_METERED_CHARGE_COUNT) break;
    window.push(sample);
  }
  return window;
}
