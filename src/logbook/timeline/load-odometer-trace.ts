import { isInRange, type DateRange, type LocalDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { OdometerStep } from '@/domain/timeline/event';
import { traceOdometer, type OdometerTrace } from '@/domain/timeline/odometer-trace';
import { sortTimeline } from '@/domain/timeline/order';

import type { Reader } from '../repository';
import { matchRange, NEWEST_FIRST, OLDEST_FIRST } from '../rows';
import { loadRideDays, type RideDay } from './load-ride-days';

/** How many odometer values on each side of a range are read, to judge the values inside it. */
const CONTEXT_EVENT_COUNT = 20;

/** One day of one table. */
interface OdometerDay {
  localDate: LocalDate;
  minOdometerKm: number | null;
  maxOdometerKm: number | null;
  distanceKm?: number;
  unmeteredRideCount?: number;
}

/** Widens `range` to include the odometer values around it: a gap or an outlier can cross its ends. */
async function widenToOdometerContext(reader: Reader, vehicleId: string, range: DateRange): Promise<DateRange> {
  const where = { vehicleId, odometerKm: { not: null } };
  const limit = CONTEXT_EVENT_COUNT;
  const earlier = await reader.listRows('timeline', {
    where: { ...where, localDate: { lt: range.from } },
    ...NEWEST_FIRST,
    limit,
  });
  const later = await reader.listRows('timeline', {
    where: { ...where, localDate: { gt: range.to } },
    ...OLDEST_FIRST,
    limit,
  });
  return { from: earlier.at(-1)?.localDate ?? range.from, to: later.at(-1)?.localDate ?? range.to };
}

function summarizeDay(localDate: LocalDate, parts: readonly OdometerDay[]): OdometerStep {
  const step: OdometerStep = {
    id: localDate,
    kind: 'daySummary',
    localDate,
    startOdometerKm: null,
    odometerKm: null,
    distanceKm: 0,
  };
  for (const { minOdometerKm, maxOdometerKm, distanceKm = 0 } of parts) {
    if (minOdometerKm !== null) step.startOdometerKm = Math.min(step.startOdometerKm ?? Infinity, minOdometerKm);
    if (maxOdometerKm !== null) step.odometerKm = Math.max(step.odometerKm ?? 0, maxOdometerKm);
    step.distanceKm += distanceKm;
  }
  // A single value must count once, or it would outweigh a value that contradicts it.
  return step.startOdometerKm === step.odometerKm ? { ...step, startOdometerKm: null } : step;
}

function isOverlapping(earlier: OdometerStep | undefined, later: OdometerStep | undefined): boolean {
  return (earlier?.odometerKm ?? 0) > (later?.startOdometerKm ?? later?.odometerKm ?? Infinity);
}

/** The days on which the order of events matters, so that a summary cannot stand for them. */
async function findOrderSensitiveDates(
  reader: Reader,
  where: { vehicleId: string; localDate: ReturnType<typeof matchRange> },
  summaries: readonly OdometerStep[],
  rideDays: readonly OdometerDay[],
): Promise<LocalDate[]> {
  const meteredDays = summaries.filter((summary) => summary.odometerKm !== null);
  const meteredDates = new Set(meteredDays.map((day) => day.localDate));
  const days = [
    // An outlier on the first or last day contradicts no other day.
    ...meteredDays.slice(0, 1),
    ...meteredDays.slice(-1),
    ...meteredDays.filter(
      (day, index) => isOverlapping(meteredDays[index - 1], day) || isOverlapping(day, meteredDays[index + 1]),
    ),
    ...rideDays.filter((day) => day.unmeteredRideCount && meteredDates.has(day.localDate)),
    ...(await reader.listRows('readings', { where: { ...where, kind: { not: 'update' } } })),
    ...(await reader.listRows('jobs', { where: { ...where, isOdometerReading: true } })),
  ];
  return days.map((day) => day.localDate);
}

/** Runs `traceOdometer` over one summary per day, and reads single events only for the days that need them. */
export async function loadOdometerTrace(
  reader: Reader,
  vehicleId: string,
  range: DateRange,
): Promise<OdometerTrace & { rideDays: RideDay[] }> {
  const contextRange = await widenToOdometerContext(reader, vehicleId, range);
  const rideDays = await loadRideDays(reader, vehicleId, contextRange);
  const where = { vehicleId, localDate: matchRange(contextRange) };
  const query = {
    where: { ...where, odometerKm: { not: null } },
    groupBy: ['localDate'],
    measures: { minOdometerKm: ['min', 'odometerKm'], maxOdometerKm: ['max', 'odometerKm'] },
  } as const;
  const parts = [
    ...rideDays,
    ...(await reader.aggregateRows('charges', query)),
    ...(await reader.aggregateRows('readings', query)),
  ];
  const partsByDate = groupBy(parts, (part) => part.localDate);
  const summaries = [...partsByDate.keys()].sort().map((date) => summarizeDay(date, partsByDate.get(date) ?? []));
  const stepsByDate = groupBy(summaries, (summary) => summary.localDate);

  let datesToExpand = await findOrderSensitiveDates(reader, where, summaries, rideDays);
  for (;;) {
    const events = await reader.listRows('timeline', { where: { vehicleId, localDate: { in: datesToExpand } } });
    for (const [date, steps] of groupBy(sortTimeline(events), (event) => event.localDate)) stepsByDate.set(date, steps);

    const trace = traceOdometer([...stepsByDate.keys()].sort().flatMap((date) => stepsByDate.get(date) ?? []));
    datesToExpand = summaries.filter((summary) => trace.outlierIds.has(summary.id)).map((summary) => summary.localDate);
    if (datesToExpand.length === 0)
      return { ...trace, rideDays: rideDays.filter((day) => isInRange(day.localDate, range)) };
  }
}
