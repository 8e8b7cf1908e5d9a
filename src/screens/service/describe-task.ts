import type { TaskForecast } from '@/domain/service/forecast';
import type { DueValues, TaskInterval } from '@/domain/service/task';
import type { Countdown, TaskStatus } from '@/domain/service/urgency';
import type { Formatter } from '@/i18n/formatter';

import type { TextContext } from '../shared/use-text-context';

const MAX_FRACTIONAL_KM = 10;

/** Whole units, except for a short distance, which would otherwise read as 0. */
function formatRemainingKm(remainingKm: number, formatter: Formatter): string {
  const distanceKm = Math.abs(remainingKm);
  return distanceKm < MAX_FRACTIONAL_KM
    ? formatter.formatOdometer(distanceKm)
    : formatter.formatDistance(distanceKm, 0);
}

/** "due at 1,300 km or on 3 Mar 2027". */
export function describeDueValues({ dueOdometerKm, dueDate }: DueValues, { t, formatter }: TextContext): string {
  const odometer = formatter.formatOdometer(dueOdometerKm);
  if (dueDate === null) return t('service.dueAt', { odometer });
  const date = formatter.formatDate(dueDate);
  return dueOdometerKm === null ? t('service.dueOn', { date }) : t('service.dueAtOrOn', { odometer, date });
}

/** "every 500 km or 6 months". Returns undefined when the task does not repeat. */
export function describeInterval(interval: TaskInterval, { t, formatter }: TextContext): string | undefined {
  const { repeatKm, repeatMonths: count } = interval;
  const distance = formatter.formatOdometer(repeatKm);
  if (count === null) return repeatKm === null ? undefined : t('service.everyDistance', { distance });
  return repeatKm === null ? t('service.everyMonths', { count }) : t('service.everyEither', { distance, count });
}

function describeDistanceCountdown({ remaining, urgency }: Countdown, { t, formatter }: TextContext): string {
  if (remaining === 0) return t('service.byDistance.reached');
  return t(`service.byDistance.${urgency}`, { distance: formatRemainingKm(remaining, formatter) });
}

function describeTimeCountdown({ remaining, urgency }: Countdown, { t, formatter }: TextContext): string {
  if (remaining === 0) return t('service.byDate.reached');
  const count = Math.abs(remaining);
  return t(`service.byDate.${urgency}`, { count, total: formatter.formatNumber(count) });
}

/** "due soon, in 80 km", from the countdown that decides the urgency. Returns null when the task has none. */
export function describeUrgency({ urgency, distance, time }: TaskStatus, context: TextContext): string | null {
  const { t, formatter } = context;
  if (urgency === 'notDue' && distance && time) {
    return t('service.byEither', {
      distance: formatRemainingKm(distance.remaining, formatter),
      count: time.remaining,
      total: formatter.formatNumber(time.remaining),
    });
  }
  if (distance?.urgency === urgency) return describeDistanceCountdown(distance, context);
  return time && describeTimeCountdown(time, context);
}

export function describeEstimate({ estimatedDate }: TaskForecast, { t, formatter }: TextContext): string | null {
  return estimatedDate && t('service.estimate', { date: formatter.formatDate(estimatedDate) });
}
