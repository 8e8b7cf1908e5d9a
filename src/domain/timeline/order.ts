import { groupBy } from '../collections';
import type { Moment } from '../moment';
import { compareKm } from '../units';

/** Any entry or timeline event. */
export interface TimelinePosition extends Moment {
  sequence: number;
  odometerKm?: number | null;
  startOdometerKm?: number | null;
  distanceKm?: number;
}

// A ride compares by its midpoint, so it follows a charge at its start odometer and precedes one at its end.
function getSortOdometerKm({
  startOdometerKm = null,
  odometerKm = null,
  distanceKm = 0,
}: TimelinePosition): number | null {
  return startOdometerKm === null ? odometerKm : startOdometerKm + distanceKm / 2;
}

/** Returns 0 when either odometer is unknown. */
function compareOdometers(left: TimelinePosition, right: TimelinePosition): number {
  const leftKm = getSortOdometerKm(left);
  const rightKm = getSortOdometerKm(right);
  return leftKm === null || rightKm === null ? 0 : compareKm(leftKm, rightKm);
}

function findInsertionIndex(day: readonly TimelinePosition[], untimed: TimelinePosition): number {
  let insertionIndex = 0;
  for (const [index, other] of day.entries()) {
    const odometerOrder = compareOdometers(other, untimed);
    if (odometerOrder > 0) break;
    if (odometerOrder < 0 || other.sequence < untimed.sequence) insertionIndex = index + 1;
  }
  return insertionIndex;
}

function sortDay<Item extends TimelinePosition>(items: readonly Item[]): Item[] {
  const day = items.filter((item) => item.localTime !== null);
  const untimedItems = items
    .filter((item) => item.localTime === null)
    .sort((left, right) => left.sequence - right.sequence);
  for (const untimed of untimedItems) day.splice(findInsertionIndex(day, untimed), 0, untimed);
  return day;
}

/**
 * Sorts oldest first, by instant and then by order of entry.
 * An item with no time is positioned within its day by odometer, or else by order of entry.
 */
export function sortTimeline<Item extends TimelinePosition>(items: readonly Item[]): Item[] {
  const sorted = [...items].sort((left, right) => left.at - right.at || left.sequence - right.sequence);
  if (sorted.every((item) => item.localTime !== null)) return sorted;

  // Each day is reordered within the indexes it already holds: days from two time zones can interleave.
  const days = groupBy(sorted, (item) => item.localDate);
  for (const [date, day] of days) days.set(date, sortDay(day).reverse());
  return sorted.map((item) => days.get(item.localDate)?.pop() ?? item);
}
