import type { DateRange, LocalDate } from '../calendar';
import { getPooledWhPerKm, type Efficiency } from '../efficiency';
import { castToMoney, type Money } from '../money';
import type { Vehicle } from '../vehicle';
import { countUnits, groupByBucket, selectBucketUnit, splitIntoBuckets, type Bucket, type BucketUnit } from './buckets';
import { addSums, computeTotals, hasRecords, type Activity, type DailySum, type Totals } from './totals';

export interface VehicleStatistics {
  vehicle: Vehicle;
  hasRecords: boolean;
  totals: Totals;
  /** `trend` is in Wh/km, with one item per bucket. */
  efficiency: (Omit<Efficiency, 'samples'> & { trend: (number | null)[] }) | null;
}

export interface BucketTotals extends Bucket {
  distanceKm: number;
  chargedKwh: number;
  cost: Money;
}

/** It has no overall efficiency, because that of an e-bike pooled with a car describes neither. */
export interface PeriodStatistics {
  range: DateRange;
  totals: Totals;
  bucketUnit: BucketUnit;
  buckets: BucketTotals[];
  /** Per `bucketUnit`, over the part of the period that has passed. */
  averageKm: number;
  /** An archived vehicle is present only when it has records in the period. */
  vehicles: VehicleStatistics[];
}

interface CalendarContext {
  today: LocalDate;
  /** 0 is Sunday. */
  firstWeekday: number;
}

function summarizeVehicle(activity: Activity, buckets: readonly Bucket[]): VehicleStatistics {
  const { vehicle, efficiency } = activity;
  return {
    vehicle,
    hasRecords: hasRecords(activity),
    totals: computeTotals([activity]),
    efficiency: efficiency && {
      source: efficiency.source,
      whPerKm: efficiency.whPerKm,
      trend: groupByBucket(buckets, efficiency.samples).map(getPooledWhPerKm),
    },
  };
}

function computeBucketTotals(activities: readonly Activity[], buckets: readonly Bucket[]): BucketTotals[] {
  const sumByBucket = (getDays: (activity: Activity) => DailySum[]): number[] =>
    groupByBucket(buckets, activities.flatMap(getDays)).map(addSums);
  const distances = sumByBucket((activity) => activity.dailyKm);
  const energies = sumByBucket((activity) => activity.dailyChargedKwh);
  const costs = sumByBucket((activity) => activity.dailyCost);
  return buckets.map((bucket, index) => ({
    ...bucket,
    distanceKm: distances[index] ?? 0,
    chargedKwh: energies[index] ?? 0,
    cost: castToMoney(costs[index] ?? 0),
  }));
}

export function computeStatistics(
  activities: readonly Activity[],
  range: DateRange,
  { today, firstWeekday }: CalendarContext,
): PeriodStatistics {
  const bucketUnit = selectBucketUnit(range);
  const buckets = splitIntoBuckets(range, bucketUnit, firstWeekday);
  const totals = computeTotals(activities);
  const elapsedRange = { from: range.from, to: today < range.to ? today : range.to };
  return {
    range,
    totals,
    bucketUnit,
    buckets: computeBucketTotals(activities, buckets),
    averageKm: totals.distanceKm / Math.max(1, countUnits(elapsedRange, bucketUnit)),
    vehicles: activities
      .filter((activity) => !activity.vehicle.isArchived || hasRecords(activity))
      .map((activity) => summarizeVehicle(activity, buckets)),
  };
}
