import { isInRange, type DateRange } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { findOrderSensitiveDates, mergeDays, summarizeDay, type OdometerDay } from '@/domain/timeline/day-summary';
import type { TimelineEvent } from '@/domain/timeline/event';
import { traceOdometer, type OdometerTrace } from '@/domain/timeline/odometer-trace';
import { sortTimeline } from '@/domain/timeline/order';

import type { Reader } from '../repository';
import { hasRows, INDEXED_EVENT_COLUMNS, matchRange, NEWEST_FIRST, OLDEST_FIRST } from '../rows';
import { loadRideDays, type RideDay } from './load-ride-days';

/** How many odometer values on each side of a range are read, to judge the values inside it. */
const CONTEXT_EVENT_COUNT = 20;

/** Widens `range` to include the odometer values around it: a gap or an outlier can cross its ends. */
async function widenToOdometerContext(reader: Reader, vehicleId: string, range: DateRange): Promise<DateRange> {
  const where = { vehicleId, odometerKm: { not: null } };
  const query = { columns: INDEXED_EVENT_COLUMNS, limit: CONTEXT_EVENT_COUNT };
  const [hasValueInside, earlier, later] = await Promise.all([
    hasRows(reader, 'timeline', { ...where, localDate: matchRange(range) }),
    reader.listRows('timeline', { where: { ...where, localDate: { lt: range.from } }, ...NEWEST_FIRST, ...query }),
    reader.listRows('timeline', { where: { ...where, localDate: { gt: range.to } }, ...OLDEST_FIRST, ...query }),
  ]);
  // No gap can reach a range that has no value inside it and none on one side.
  if (!hasValueInside && (earlier.length === 0 || later.length === 0)) return range;
  return { from: earlier.at(-1)?.localDate ?? range.from, to: later.at(-1)?.localDate ?? range.to };
}

function loadOtherDays(reader: Reader, vehicleId: string, range: DateRange): Promise<OdometerDay[]> {
  return reader.aggregateRows('timeline', {
    where: { vehicleId, localDate: matchRange(range), kind: { not: 'ride' }, odometerKm: { not: null } },
    groupBy: ['localDate'],
    measures: {
      minOdometerKm: ['min', 'odometerKm'],
      maxOdometerKm: ['max', 'odometerKm'],
      orderSensitiveCount: ['count', 'kind', { kind: { in: ['opening', 'correction', 'job'] } }],
    },
  });
}

/** Runs `traceOdometer` over one summary per day, and reads single events only for the days that need them. */
export async function loadOdometerTrace(
  reader: Reader,
  vehicleId: string,
  range: DateRange,
): Promise<OdometerTrace & { days: OdometerDay[]; rideDays: RideDay[] }> {
  const contextRange = await widenToOdometerContext(reader, vehicleId, range);
  const [rideDays, otherDays] = await Promise.all([
    loadRideDays(reader, vehicleId, contextRange),
    loadOtherDays(reader, vehicleId, contextRange),
  ]);
  const days = mergeDays(rideDays, otherDays);

  let events: TimelineEvent[] = [];
  let datesToExpand = findOrderSensitiveDates(days);
  let trace: OdometerTrace;
  do {
    events = events.concat(
      await reader.listRows('timeline', { where: { vehicleId, localDate: { in: datesToExpand } } }),
    );
    const eventsByDate = groupBy(sortTimeline(events), (event) => event.localDate);
    trace = traceOdometer(days.flatMap((day) => eventsByDate.get(day.localDate) ?? summarizeDay(day)));
    datesToExpand = days
      .map((day) => day.localDate)
      .filter((date) => trace.outlierIds.has(date) && !eventsByDate.has(date));
  } while (datesToExpand.length > 0);
  const isDayInRange = (day: OdometerDay): boolean => isInRange(day.localDate, range);
  return { ...trace, days: days.filter(isDayInRange), rideDays: rideDays.filter(isDayInRange) };
}
