import { getTrailingRange, type LocalDate } from '@/domain/calendar';
import { forecastTasks, getDailyKm, RECENT_USE_DAY_COUNT, type TaskForecast } from '@/domain/service/forecast';

import { getToday, type Logbook } from '../logbook';
import type { Reader } from '../repository';
import { getRow, hasRows, OLDEST_FIRST } from '../rows';
import { loadDistance } from '../timeline/load-distance';
import { loadVehicleState } from '../timeline/load-state';
import { loadTaskStatuses } from './load-task-statuses';

export interface ServicePlan {
  /** The open tasks, most urgent first. */
  forecasts: TaskForecast[];
  hasJobs: boolean;
}

async function loadDailyKm(reader: Reader, vehicleId: string, today: LocalDate): Promise<number> {
  const recent = getTrailingRange(today, RECENT_USE_DAY_COUNT);
  const [first] = await reader.listRows('timeline', { where: { vehicleId }, ...OLDEST_FIRST, limit: 1 });
  const range = first && first.localDate > recent.from ? { from: first.localDate, to: today } : recent;
  return getDailyKm((await loadDistance(reader, vehicleId, range)).distanceKm, range);
}

export function readServicePlan(logbook: Logbook, vehicleId: string): Promise<ServicePlan> {
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const { odometerKm } = await loadVehicleState(reader, vehicleId);
    const statuses = await loadTaskStatuses(reader, vehicle, { localDate: today, odometerKm });
    const dailyKm = statuses.some((status) => status.distance) ? await loadDailyKm(reader, vehicleId, today) : 0;
    const hasJobs = await hasRows(reader, 'jobs', { vehicleId });
    return { forecasts: forecastTasks(statuses, dailyKm, today), hasJobs };
  });
}
