import type { DateRange } from '@/domain/calendar';
import { getDisplayRange, getPeriodRange, getPreviousRange, type Period } from '@/domain/period';
import { selectBucketUnit, splitIntoBuckets } from '@/domain/statistics/buckets';
import { computeStatistics, type PeriodStatistics } from '@/domain/statistics/statistics';
import { computeTotals, type Activity, type Totals } from '@/domain/statistics/totals';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import { loadVehicles } from '../vehicles/read-vehicles';
import { loadActivity } from './load-activity';
import { loadBucketSums } from './load-bucket-sums';

export interface StatisticsQuery {
  period: Period;
  /** Null, or the id of a deleted vehicle, selects every vehicle. */
  vehicleId: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Statistics extends PeriodStatistics {
  /** The choices of the vehicle filter, with the archived vehicles. */
  allVehicles: Vehicle[];
  selectedVehicle: Vehicle | null;
  /** The period before. Null for `all`. */
  previous: { range: DateRange; totals: Totals } | null;
}

export function readStatistics(
  logbook: Logbook,
  { period, vehicleId, firstWeekday }: StatisticsQuery,
): Promise<Statistics> {
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const allVehicles = await loadVehicles(reader);
    const selectedVehicle = allVehicles.find((vehicle) => vehicle.id === vehicleId) ?? null;
    const vehicles = selectedVehicle ? [selectedVehicle] : allVehicles;
    const vehicleIds = vehicles.map((vehicle) => vehicle.id);
    // Concurrent, so that the database thread sums one vehicle while JavaScript traces another.
    const loadActivities = (range: DateRange): Promise<Activity[]> =>
      Promise.all(vehicles.map((vehicle) => loadActivity(reader, vehicle, range)));

    const activities = await loadActivities(getPeriodRange(period, today));
    const activeDates = activities.flatMap((activity) => activity.activeDates);
    const range = getDisplayRange(period, today, activeDates);
    const bucketUnit = selectBucketUnit(range);
    const buckets = await Promise.all(
      splitIntoBuckets(range, bucketUnit, firstWeekday).map((bucket) => loadBucketSums(reader, vehicleIds, bucket)),
    );
    const previousRange = getPreviousRange(period, today);
    return {
      ...computeStatistics({ range, today, bucketUnit, buckets, activities }),
      allVehicles,
      selectedVehicle,
      previous: previousRange && { range: previousRange, totals: computeTotals(await loadActivities(previousRange)) },
    };
  });
}
