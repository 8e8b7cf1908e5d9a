import { addDays, type LocalDate } from '@/domain/calendar';
import { createLocalMoment } from '@/domain/moment';
import type { TimelineEvent } from '@/domain/timeline/event';
import { sortTimeline, type TimelinePosition } from '@/domain/timeline/order';
import { deriveVehicleState, type VehicleState } from '@/domain/timeline/state';

import type { Filter, Reader } from '../repository';
import { NEWEST_FIRST } from '../rows';

/** The position of an entry that is being added or edited. Its stored version, if any, is ignored. */
export type EntryPosition = TimelinePosition & { id: string };

const HAS_ODOMETER: Filter<TimelineEvent> = { odometerKm: { not: null }, kind: { not: 'job' } };
const HAS_BATTERY: Filter<TimelineEvent> = { batteryPct: { not: null } };

/** Two events, because the later one can be an opening reading that the earlier one supersedes. */
function listLatestTwo(reader: Reader, where: Filter<TimelineEvent>): Promise<TimelineEvent[]> {
  return reader.listRows('timeline', { where, ...NEWEST_FIRST, limit: 2 });
}

/** Finds the days that can decide the state, so that the cost does not depend on the length of the history. */
async function findDecisiveDates(
  reader: Reader,
  scope: Filter<TimelineEvent>,
  beforeDate: LocalDate | undefined,
): Promise<{ dates: LocalDate[]; odometerDate: LocalDate | undefined }> {
  const earlier = { ...scope, localDate: { lt: beforeDate } };
  const [odometerEvents, batteryEvents, usageEvents] = await Promise.all([
    listLatestTwo(reader, { ...earlier, ...HAS_ODOMETER }),
    listLatestTwo(reader, { ...earlier, ...HAS_BATTERY }),
    listLatestTwo(reader, { ...earlier, kind: { in: ['ride', 'charge'] } }),
  ]);
  const odometerDate = odometerEvents[1]?.localDate;
  const jobs = await reader.listRows('timeline', {
    where: { ...scope, kind: 'job', localDate: { gte: odometerDate, lt: beforeDate } },
  });
  const opening = batteryEvents.find((event) => event.kind === 'opening');
  const beforeOpening = opening
    ? await listLatestTwo(reader, { ...scope, odometerKm: { not: null }, localDate: { lt: opening.localDate } })
    : [];
  const events = [...odometerEvents, ...batteryEvents, ...usageEvents, ...jobs, ...beforeOpening];
  return { dates: events.map((event) => event.localDate), odometerDate };
}

/** One event per day for the rides that have no odometer, which add to the last recorded value. */
async function summarizeUnmeteredRides(
  reader: Reader,
  vehicleId: string,
  where: Filter<Pick<TimelineEvent, 'id' | 'localDate'>>,
): Promise<TimelineEvent[]> {
  const days = await reader.aggregateRows('rides', {
    where: { ...where, vehicleId, endOdometerKm: null },
    groupBy: ['localDate'],
    measures: { distanceKm: ['sum', 'distanceKm'] },
  });
  return days.map(({ localDate, distanceKm }) => ({
    id: localDate,
    vehicleId,
    ...createLocalMoment(localDate, null),
    sequence: 0,
    kind: 'ride',
    startOdometerKm: null,
    odometerKm: null,
    distanceKm,
    batteryPct: null,
  }));
}

/** The odometer and battery level just before `position`, or the current ones without it. */
export async function loadVehicleState(
  reader: Reader,
  vehicleId: string,
  position?: EntryPosition,
): Promise<VehicleState> {
  const id = position && { not: position.id };
  // Across time zones, an earlier instant can have the next local date.
  const nearbyDates = position ? [-1, 0, 1].map((offset) => addDays(position.localDate, offset)) : [];
  const [beforeDate] = nearbyDates;
  const { dates, odometerDate } = await findDecisiveDates(reader, { vehicleId, id }, beforeDate);
  const loadedDates = new Set([...dates, ...nearbyDates]);

  const [events, summaries] = await Promise.all([
    reader.listRows('timeline', { where: { vehicleId, id, localDate: { in: [...loadedDates] } } }),
    summarizeUnmeteredRides(reader, vehicleId, {
      id,
      localDate: { gte: odometerDate ?? dates.sort()[0], lt: beforeDate },
    }),
  ]);
  events.push(...summaries.filter((summary) => !loadedDates.has(summary.localDate)));
  if (!position) return deriveVehicleState(sortTimeline(events));

  const sorted = sortTimeline([...events, position]);
  return deriveVehicleState(sorted.slice(0, sorted.indexOf(position)) as TimelineEvent[]);
}
