import type { LocalDate } from '../calendar';
import { MAX_ODOMETER_KM } from '../fields';
import { addMonths } from '../months';
import { roundKm } from '../units';
import type { ServiceJob } from './job';
import { isRepeating, type DueValues, type ServiceTask, type TaskInterval } from './task';

/** A date and the odometer on it. */
export interface ServicePoint {
  localDate: LocalDate;
  odometerKm: number | null;
}

/** The due values one interval after `start`. An unknown odometer counts as 0. */
export function addInterval(start: ServicePoint, { repeatKm, repeatMonths }: TaskInterval): DueValues {
  return {
    dueOdometerKm: repeatKm === null ? null : Math.min(roundKm((start.odometerKm ?? 0) + repeatKm), MAX_ODOMETER_KM),
    dueDate: repeatMonths === null ? null : addMonths(start.localDate, repeatMonths),
  };
}

function getNextDueValues(task: ServiceTask, { localDate, odometerKm, dueOdometerKm }: ServiceJob): DueValues {
  return addInterval({ localDate, odometerKm: odometerKm ?? dueOdometerKm }, task);
}

export function applyCompletion(task: ServiceTask, job: ServiceJob): ServiceTask {
  return isRepeating(task) ? { ...task, ...getNextDueValues(task, job) } : { ...task, status: 'done' };
}

/**
 * Follows a change of the task's latest completion from `previous` to `current`.
 * A due value is kept while its source is unchanged, so editing a note does not reset a postponed task.
 */
export function applyCorrection(task: ServiceTask, previous: ServiceJob, current: ServiceJob): ServiceTask {
  const { dueOdometerKm, dueDate } = getNextDueValues(task, current);
  return {
    ...task,
    ...(dueOdometerKm !== null && current.odometerKm !== previous.odometerKm && { dueOdometerKm }),
    ...(dueDate !== null && current.localDate !== previous.localDate && { dueDate }),
  };
}

export function revertCompletion(task: ServiceTask, { dueOdometerKm, dueDate }: ServiceJob): ServiceTask {
  return { ...task, status: 'open', dueOdometerKm, dueDate };
}
