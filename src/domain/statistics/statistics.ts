import type { DateRange, LocalDate } from '../calendar';
import { sumBy } from '../collections';
import { getPooledWhPerKm, type Efficiency } from '../efficiency';
import type { Money } from '../money';
import type { Vehicle } from '../vehicle';
import { countUnits, groupByBucket, type Bucket, type BucketUnit } from './buckets';
import { computeTotals, hasRecords, type Activity, type Totals } from './totals';

export interface VehicleStatistics {
  vehicle: Vehicle;
  totals: Totals;
  /** `trend` is in Wh/km, with one item per bucket. */
  efficiency: (Omit<Efficiency, 'samples'> & { trend: (number | null)[] }) | null;
}

interface BucketTotals extends Bucket {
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

export type BucketSums = Omit<BucketTotals, 'distanceKm'>;

interface StatisticsInput {
  range: DateRange;
  today: LocalDate;
  bucketUnit: BucketUnit;
  buckets: readonly BucketSums[];
  activities: readonly Activity[];
}

function summarizeVehicle(activity: Activity, buckets: readonly Bucket[]): VehicleStatistics {
  const { vehicle, efficiency } = activity;
  return {
    vehicle,
    totals: computeTotals([activity]),
    efficiency: efficiency && {
      source: efficiency.source,
      whPerKm: efficiency.whPerKm,
      trend: groupByBucket(buckets, efficiency.samples, (sample) => sample.localDate).map(getPooledWhPerKm),
    },
  };
}

function addDistances(buckets: readonly BucketSums[], activities: readonly Activity[]): BucketTotals[] {
  const days = activities.flatMap((activity) => [...activity.kmByDate]);
  const daysByBucket = groupByBucket(buckets, days, ([date]) => date);
  return buckets.map((bucket, index) => ({
    ...bucket,
    distanceKm: sumBy(daysByBucket[index] ?? [], ([, distanceKm]) => distanceKm),
  }));
}

export function computeStatistics({
  range,
  today,
  bucketUnit,
  buckets,
  activities,
}: StatisticsInput): PeriodStatistics {
  const totals = computeTotals(activities);
  const elapsedRange = { from: range.from, to: today < range.to ? today : range.to };
  return {
    range,
    totals,
    bucketUnit,
    buckets: addDistances(buckets, activities),
    averageKm: totals.distanceKm / Math.max(1, countUnits(elapsedRange, bucketUnit)),
    vehicles: activities
      .filter((activity) => !activity.vehicle.isArchived || hasRecords(activity))
      .map((activity) => summarizeVehicle(activity, buckets)),
  };
}
