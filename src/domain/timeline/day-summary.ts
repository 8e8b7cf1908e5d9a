import type { LocalDate } from '../calendar';
import { compareKm } from '../units';
import type { OdometerStep } from './event';

/** The totals of one day's rides, or of its other events. */
export interface OdometerDay {
  localDate: LocalDate;
  minOdometerKm: number | null;
  maxOdometerKm: number | null;
  distanceKm?: number;
  /** Rides with no odometer. */
  unmeteredRideCount?: number;
  /** Opening readings, corrections and jobs, whose effect depends on the events before them. */
  orderSensitiveCount?: number;
}

function mergeDay(left: OdometerDay, right: OdometerDay): OdometerDay {
  const odometersKm = [left.minOdometerKm, left.maxOdometerKm, right.minOdometerKm, right.maxOdometerKm].filter(
    (odometerKm) => odometerKm !== null,
  );
  return { ...left, ...right, minOdometerKm: Math.min(...odometersKm), maxOdometerKm: Math.max(...odometersKm) };
}

/** One item per date, oldest first. Every item of `otherDays` has an odometer. */
export function mergeDays(rideDays: readonly OdometerDay[], otherDays: readonly OdometerDay[]): OdometerDay[] {
  const daysByDate = new Map(rideDays.map((day) => [day.localDate, day]));
  for (const otherDay of otherDays) {
    const rideDay = daysByDate.get(otherDay.localDate);
    daysByDate.set(otherDay.localDate, rideDay ? mergeDay(rideDay, otherDay) : otherDay);
  }
  return [...daysByDate.values()].sort((left, right) => (left.localDate < right.localDate ? -1 : 1));
}

/** One step that stands for all events of `day`. Its id is its date. */
export function summarizeDay({ localDate, minOdometerKm, maxOdometerKm, distanceKm = 0 }: OdometerDay): OdometerStep {
  // A single value must count once, or it would outweigh a value that contradicts it.
  const startOdometerKm = minOdometerKm === maxOdometerKm ? null : minOdometerKm;
  return { id: localDate, kind: 'daySummary', localDate, startOdometerKm, odometerKm: maxOdometerKm, distanceKm };
}

/** Also true at either end of the log, where an outlier has no other day to contradict. */
function mayConflict(earlier: OdometerDay | undefined, later: OdometerDay | undefined): boolean {
  return (earlier?.maxOdometerKm ?? Infinity) > (later?.minOdometerKm ?? -Infinity);
}

/** Unless the day's rides fill its odometer span exactly, a ride with no odometer can lie outside that span. */
function hasUnplacedRide({ unmeteredRideCount, minOdometerKm, maxOdometerKm, distanceKm = 0 }: OdometerDay): boolean {
  return Boolean(unmeteredRideCount) && compareKm((maxOdometerKm ?? 0) - (minOdometerKm ?? 0), distanceKm) !== 0;
}

/** The dates on which the order of events matters, so that a summary cannot stand for them. */
export function findOrderSensitiveDates(sortedDays: readonly OdometerDay[]): LocalDate[] {
  return sortedDays
    .filter((day) => day.maxOdometerKm !== null)
    .filter(
      (day, index, days) =>
        day.orderSensitiveCount ||
        hasUnplacedRide(day) ||
        mayConflict(days[index - 1], day) ||
        mayConflict(day, days[index + 1]),
    )
    .map((day) => day.localDate);
}
