import type { DateRange, LocalDate } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import { spreadGaps } from '@/domain/timeline/odometer-trace';

import type { Reader } from '../repository';
import { loadOdometerTrace } from './load-odometer-trace';
import type { RideDay } from './load-ride-days';

/** How far one vehicle went in a range of dates. */
export interface Distance {
  /** Rides plus unlogged distance. */
  distanceKm: number;
  unloggedKm: number;
  /** Sums to `distanceKm`. Days without distance are absent, and the keys are not sorted. */
  kmByDate: Map<LocalDate, number>;
}

export async function loadDistance(
  reader: Reader,
  vehicleId: string,
  range: DateRange,
): Promise<Distance & { rideDays: RideDay[] }> {
  const { gaps, rideDays } = await loadOdometerTrace(reader, vehicleId, range);
  const kmByDate = spreadGaps(gaps, range);
  const unloggedKm = sumBy([...kmByDate.values()], (dailyKm) => dailyKm);
  for (const day of rideDays) kmByDate.set(day.localDate, (kmByDate.get(day.localDate) ?? 0) + day.distanceKm);
  return { distanceKm: unloggedKm + sumBy(rideDays, (day) => day.distanceKm), unloggedKm, kmByDate, rideDays };
}
