import { getMonthKey } from '@/domain/calendar';
import { downsampleByPeriod } from '@/domain/downsample';
import { ALL_DATES } from '@/domain/period';
import type { TimelineEvent } from '@/domain/timeline/event';
import { sortTimeline } from '@/domain/timeline/order';
import { dropSupersededSteps } from '@/domain/timeline/state';

import type { Reader } from '../repository';
import { loadOdometerTrace } from '../timeline/load-odometer-trace';

/** The first recorded odometer and the last one of each month, oldest first, without outliers. */
export async function loadOdometerHistory(reader: Reader, vehicleId: string): Promise<TimelineEvent[]> {
  const { days, outlierIds } = await loadOdometerTrace(reader, vehicleId, ALL_DATES);
  const daysWithOdometer = days.filter((day) => day.maxOdometerKm !== null);
  const dates = downsampleByPeriod(daysWithOdometer, getMonthKey).map((day) => day.localDate);
  const events = await reader.listRows('timeline', {
    where: { vehicleId, odometerKm: { not: null }, localDate: { in: dates } },
  });
  const consistentEvents = dropSupersededSteps(sortTimeline(events.filter((event) => !outlierIds.has(event.id))));
  return downsampleByPeriod(consistentEvents, getMonthKey);
}
