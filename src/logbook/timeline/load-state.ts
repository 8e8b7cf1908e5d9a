import { addDays, type DateRange, type LocalDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entry';
import { createLocalMoment } from '@/domain/moment';
import { ALL_DATES } from '@/domain/period';
import type { TimelineEvent } from '@/domain/timeline/event';
import { sortTimeline, type TimelinePosition } from '@/domain/timeline/order';
import { deriveVehicleState, type VehicleState } from '@/domain/timeline/state';

import type { Filter, Reader } from '../repository';
import { INDEXED_EVENT_COLUMNS, matchRange, NEWEST_FIRST } from '../rows';

const HAS_ODOMETER: Filter<TimelineEvent> = { odometerKm: { not: null }, kind: { not: 'job' } };
const HAS_BATTERY: Filter<TimelineEvent> = { batteryPct: { not: null } };

/** Two events, because the later one can be an opening reading that the earlier one supersedes. */
function listLatestTwo(
  reader: Reader,
  where: Filter<TimelineEvent>,
): Promise<Pick<TimelineEvent, 'localDate' | 'kind'>[]> {
  return reader.listRows('timeline', { columns: INDEXED_EVENT_COLUMNS, where, ...NEWEST_FIRST, limit: 2 });
}

/** Finds the days that can decide the state, so that the cost does not depend on the length of the history. */
async function findDecisiveDates(
  reader: Reader,
  scope: Filter<Entry>,
  beforeDate: LocalDate | undefined,
): Promise<{ dates: LocalDate[]; odometerDate: LocalDate | undefined }> {
  const earlier = { ...scope, localDate: { lt: beforeDate } };
  const [odometerEvents, batteryEvents, rides, charges] = await Promise.all([
    listLatestTwo(reader, { ...earlier, ...HAS_ODOMETER }),
    listLatestTwo(reader, { ...earlier, ...HAS_BATTERY }),
    reader.listRows('rides', { where: earlier, ...NEWEST_FIRST, limit: 1 }),
    reader.listRows('charges', { where: earlier, ...NEWEST_FIRST, limit: 1 }),
  ]);
  const odometerDate = odometerEvents[1]?.localDate;
  const jobs = await reader.listRows('jobs', {
    where: { ...scope, isOdometerReading: true, localDate: { gte: odometerDate, lt: beforeDate } },
  });
  const opening = batteryEvents.find((event) => event.kind === 'opening');
  const beforeOpening = opening
    ? await listLatestTwo(reader, { ...scope, odometerKm: { not: null }, localDate: { lt: opening.localDate } })
    : [];
  const entries = [...odometerEvents, ...batteryEvents, ...rides, ...charges, ...jobs, ...beforeOpening];
  // After a move to a time zone further west, a later instant can have the previous local date.
  const previousDates = [...odometerEvents, ...batteryEvents].map((event) => addDays(event.localDate, -1));
  return { dates: [...entries.map((entry) => entry.localDate), ...previousDates], odometerDate };
}

/** One event for all rides in `range` that have no odometer, because they add to the last recorded value. */
async function summarizeUnmeteredRides(
  reader: Reader,
  scope: Filter<Entry> & Pick<Entry, 'vehicleId'>,
  range: DateRange,
): Promise<TimelineEvent[]> {
  const [rides] = await reader.aggregateRows('rides', {
    where: { ...scope, localDate: matchRange(range), endOdometerKm: null },
    measures: { distanceKm: ['sum', 'distanceKm'] },
  });
  if (!rides?.distanceKm) return [];
  const entry = { id: range.from, vehicleId: scope.vehicleId, ...createLocalMoment(range.from, '12:00'), sequence: 0 };
  return [{ ...entry, ...rides, kind: 'ride', startOdometerKm: null, odometerKm: null, batteryPct: null }];
}

/** The ranges of the days between `dates`, from `fromDate` on. */
function findSkippedRanges(dates: readonly LocalDate[], fromDate: LocalDate = ALL_DATES.from): DateRange[] {
  const sortedDates = dates.filter((date) => date >= fromDate).sort();
  return sortedDates
    .map((date, index) => ({ from: addDays(date, 1), to: addDays(sortedDates[index + 1] ?? date, -1) }))
    .filter(({ from, to }) => from <= to);
}

/** The odometer and battery level just before `position`, or the current ones without it. */
export async function loadVehicleState(
  reader: Reader,
  vehicleId: string,
  position?: TimelinePosition,
): Promise<VehicleState> {
  // The stored version of an edited entry is excluded by its sequence, which the indexes hold, unlike its id.
  const scope = { vehicleId, sequence: { not: position?.sequence } };
  // Across time zones, an earlier instant can have the next local date.
  const nearbyDates = position ? [-1, 0, 1].map((offset) => addDays(position.localDate, offset)) : [];
  const [beforeDate] = nearbyDates;
  const { dates: decisiveDates, odometerDate } = await findDecisiveDates(reader, scope, beforeDate);
  const dates = [...new Set([...decisiveDates, ...nearbyDates])];
  const eventLists = await Promise.all([
    reader.listRows('timeline', { where: { ...scope, localDate: { in: dates } } }),
    ...findSkippedRanges(dates, odometerDate).map((range) => summarizeUnmeteredRides(reader, scope, range)),
  ]);
  const events = eventLists.flat();
  if (!position) return deriveVehicleState(sortTimeline(events));

  const sorted = sortTimeline([...events, position]);
  return deriveVehicleState(sorted.slice(0, sorted.indexOf(position)) as TimelineEvent[]);
}
