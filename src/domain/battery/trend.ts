import { groupBy, sumBy } from '../collections';
import { measureCapacity, takeWindow, type Capacity, type CapacitySeries, type ChargeSource } from './capacity';

export interface ObservedCapacity {
  source: ChargeSource;
  current: Capacity;
}

export interface CapacityTrend extends ObservedCapacity {
  /** Oldest first. */
  points: Capacity[];
}

const MAX_POINT_COUNT = 36;
/** Below this, a point's uncertainty would dominate the chart's scale. */
const MIN_POINT_ADDED_PCT = 40;

function getMonthIndex({ localDate }: { localDate: string }): number {
  return Number(localDate.slice(0, 4)) * 12 + Number(localDate.slice(5, 7));
}

export function getObservedCapacity({ source, samples }: CapacitySeries): ObservedCapacity {
  return { source, current: measureCapacity(takeWindow([...samples].reverse())) };
}

/** One point per month, or per several months of a long series. */
export function getCapacityTrend(series: CapacitySeries): CapacityTrend {
  const monthCount = new Set(series.samples.map(getMonthIndex)).size;
  const monthsPerPoint = Math.ceil(monthCount / MAX_POINT_COUNT);
  const groups = groupBy(series.samples, (sample) => Math.floor(getMonthIndex(sample) / monthsPerPoint));
  const points = [...groups.values()]
    .filter((samples) => sumBy(samples, (sample) => sample.addedPct) >= MIN_POINT_ADDED_PCT)
    .map(measureCapacity);
  return { ...getObservedCapacity(series), points };
}
