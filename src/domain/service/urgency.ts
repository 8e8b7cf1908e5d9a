import { countDaysBetween } from '../calendar';
import { compareKm } from '../units';
import type { ServicePoint } from './schedule';
import type { ServiceTask } from './task';

const DEFAULT_WARNING_KM = 100;
export const DEFAULT_WARNING_DAYS = 14;
const SHORT_INTERVAL_WARNING_FRACTION = 1 / 5;
const MIN_DAYS_PER_MONTH = 28;

/** Most urgent first. */
export const URGENCIES = ['overdue', 'dueSoon', 'notDue'] as const;
type Urgency = (typeof URGENCIES)[number];

/** What is left before one due value, in km or in days. `remaining` is negative once the value has passed. */
export interface Countdown {
  remaining: number;
  urgency: Urgency;
}

export interface TaskStatus {
  task: ServiceTask;
  /** The more urgent of `distance` and `time`. */
  urgency: Urgency;
  distance: Countdown | null;
  time: Countdown | null;
}

/** A short interval has a lower threshold, or the task would be due soon straight after its completion. */
export function getDefaultWarningKm(repeatKm: number | null): number {
  const isShortInterval = repeatKm !== null && compareKm(repeatKm, DEFAULT_WARNING_KM) <= 0;
  return isShortInterval ? repeatKm * SHORT_INTERVAL_WARNING_FRACTION : DEFAULT_WARNING_KM;
}

/** True when `warningKm` covers the whole interval, so that no completion would clear the warning. */
export function isAlwaysDueByDistance({ warningKm, repeatKm }: Pick<ServiceTask, 'warningKm' | 'repeatKm'>): boolean {
  return warningKm !== null && repeatKm !== null && compareKm(warningKm, repeatKm) >= 0;
}

/** As `isAlwaysDueByDistance`, for `warningDays`. */
export function isAlwaysDueByDate(task: Pick<ServiceTask, 'warningDays' | 'repeatMonths'>): boolean {
  const { warningDays, repeatMonths } = task;
  return warningDays !== null && repeatMonths !== null && warningDays >= repeatMonths * MIN_DAYS_PER_MONTH;
}

function getDistanceCountdown(task: ServiceTask, { odometerKm }: ServicePoint): Countdown | null {
  if (task.dueOdometerKm === null || odometerKm === null) return null;
  const remaining = compareKm(task.dueOdometerKm, odometerKm);
  if (remaining <= 0) return { remaining, urgency: 'overdue' };
  const warningKm = task.warningKm ?? getDefaultWarningKm(task.repeatKm);
  return { remaining, urgency: compareKm(remaining, warningKm) <= 0 ? 'dueSoon' : 'notDue' };
}

function getTimeCountdown(task: ServiceTask, { localDate }: ServicePoint): Countdown | null {
  if (task.dueDate === null) return null;
  const remaining = countDaysBetween(localDate, task.dueDate);
  if (remaining < 0) return { remaining, urgency: 'overdue' };
  return { remaining, urgency: remaining <= (task.warningDays ?? DEFAULT_WARNING_DAYS) ? 'dueSoon' : 'notDue' };
}

/** `current` is null for an archived vehicle, whose tasks are never due. */
export function getTaskStatus(task: ServiceTask, current: ServicePoint | null): TaskStatus {
  const distance = current && getDistanceCountdown(task, current);
  const time = current && getTimeCountdown(task, current);
  const urgency = URGENCIES.find((level) => level === distance?.urgency || level === time?.urgency) ?? 'notDue';
  return { task, urgency, distance, time };
}
