import { countDaysBetween } from '../calendar';
import { sumBy } from '../collections';
import { compareKm } from '../units';
import type { ServiceJob } from './job';
import type { ServicePoint } from './schedule';

/** How long the work of `job` lasted: up to the next completion, or up to now for the latest one. */
export interface ServiceLife {
  job: ServiceJob;
  isOngoing: boolean;
  /** Null when an odometer is unknown, or the later one is lower. */
  distanceKm: number | null;
  dayCount: number;
}

export interface TaskHistory {
  /** Newest first. */
  lives: ServiceLife[];
  /** The mean distance of the lives that have ended. */
  averageKm: number | null;
}

function getDistanceBetween(start: ServicePoint, end: ServicePoint): number | null {
  if (start.odometerKm === null || end.odometerKm === null) return null;
  const distanceKm = compareKm(end.odometerKm, start.odometerKm);
  return distanceKm < 0 ? null : distanceKm;
}

export function buildTaskHistory(sortedJobs: readonly ServiceJob[], current: ServicePoint): TaskHistory {
  const lives = sortedJobs.map((job, index): ServiceLife => {
    const end = sortedJobs[index + 1] ?? current;
    return {
      job,
      isOngoing: end === current,
      distanceKm: getDistanceBetween(job, end),
      dayCount: Math.max(countDaysBetween(job.localDate, end.localDate), 0),
    };
  });
  const endedKm = lives.flatMap(({ isOngoing, distanceKm }) => (isOngoing || distanceKm === null ? [] : [distanceKm]));
  return {
    lives: lives.reverse(),
    averageKm: endedKm.length === 0 ? null : sumBy(endedKm, (distanceKm) => distanceKm) / endedKm.length,
  };
}
