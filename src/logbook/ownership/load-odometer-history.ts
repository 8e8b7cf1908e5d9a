import { getMonthKey } from '@/domain/calendar';
import { downsampleByPeriod } from '@/domain/downsample';
import type { TimelineEvent } from '@/domain/timeline/event';
import { sortTimeline } from '@/domain/timeline/order';
import { dropSupersededSteps } from '@/domain/timeline/state';

import type { Reader } from '../repository';
import { loadOdometerTrace } from '../timeline/load-odometer-trace';

/** The first recorded odometer and the last one of each month, oldest first, without outliers. */
export async function loadOdometerHistory(reader: Reader, vehicleId: string): Promise<TimelineEvent[]> {
  const where = { vehicleId, odometerKm: { not: null } };
  const days = await reader.aggregateRows('timeline', { where, groupBy: ['localDate'], measures: {} });
  const [firstDay] = days;
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) return [];

  const { outlierIds } = await loadOdometerTrace(reader, vehicleId, {
    from: firstDay.localDate,
    to: lastDay.localDate,
  });
  const dates = downsampleByPeriod(days, getMonthKey).map((day) => day.localDate);
  const events = await reader.listRows('timeline', { where: { ...where, localDate: { in: dates } } });
  const consistentEvents = dropSupersededSteps(sortTimeline(events.filter((event) => !outlierIds.has(event.id))));
  return downsampleByPeriod(consistentEvents, getMonthKey);
}
