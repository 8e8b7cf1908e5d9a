import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../calendar';
import { roundHalfUp } from '../rounding';
import { URGENCIES, type TaskStatus } from './urgency';

export const RECENT_USE_DAY_COUNT = 60;
// The first rides of a new logbook are averaged over a week, so that one ride is not taken for daily use.
const MIN_USE_DAY_COUNT = 7;
const MAX_FORECAST_DAY_COUNT = 3650;

export interface TaskForecast extends TaskStatus {
  /** When recent use reaches the due odometer. Null when that is unknown, or is not before the due date. */
  estimatedDate: LocalDate | null;
}

export function getDailyKm(distanceKm: number, { from, to }: DateRange): number {
  return distanceKm / Math.max(countDaysBetween(from, to) + 1, MIN_USE_DAY_COUNT);
}

function estimateDate({ distance, time }: TaskStatus, dailyKm: number, today: LocalDate): LocalDate | null {
  if (distance === null || distance.remaining <= 0 || dailyKm <= 0) return null;
  const dayCount = roundHalfUp(distance.remaining / dailyKm, 0);
  return dayCount < (time?.remaining ?? MAX_FORECAST_DAY_COUNT) ? addDays(today, dayCount) : null;
}

/** The day to plan the task for: today when it is overdue, and null when it has no date and no estimate. */
export function getPlannedDate({ task, urgency, estimatedDate }: TaskForecast, today: LocalDate): LocalDate | null {
  return urgency === 'overdue' ? today : (estimatedDate ?? task.dueDate);
}

function compareNullsLast<Value extends string | number>(left: Value | null, right: Value | null): number {
  if (left === right) return 0;
  if (left === null || right === null) return left === null ? 1 : -1;
  return left < right ? -1 : 1;
}

/** Adds the estimated dates, and sorts the most urgent task first. */
export function forecastTasks(statuses: readonly TaskStatus[], dailyKm: number, today: LocalDate): TaskForecast[] {
  return statuses
    .map((status) => ({ ...status, estimatedDate: estimateDate(status, dailyKm, today) }))
    .sort(
      (left, right) =>
        URGENCIES.indexOf(left.urgency) - URGENCIES.indexOf(right.urgency) ||
        compareNullsLast(getPlannedDate(left, today), getPlannedDate(right, today)) ||
        compareNullsLast(left.task.dueOdometerKm, right.task.dueOdometerKm) ||
        compareNullsLast(left.task.dueDate, right.task.dueDate) ||
        left.task.createdAt - right.task.createdAt,
    );
}
