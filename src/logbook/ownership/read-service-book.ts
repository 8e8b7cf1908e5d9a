import { forecastTasks } from '@/domain/service/forecast';
import type { ServiceJob } from '@/domain/service/job';
import type { ServiceTask } from '@/domain/service/task';
import type { TimelineEvent } from '@/domain/timeline/event';
import { sortTimeline } from '@/domain/timeline/order';
import type { Vehicle } from '@/domain/vehicle';

import { loadBatteryReport, type BatteryReport } from '../battery/read-battery';
import { getToday, type Logbook } from '../logbook';
import { getRow } from '../rows';
import { loadTaskStatuses } from '../service/load-task-statuses';
import { loadVehicleState } from '../timeline/load-state';
import { loadOdometerHistory } from './load-odometer-history';

export interface ServiceBook {
  vehicle: Vehicle;
  odometerKm: number | null;
  /** Oldest first. */
  jobs: ServiceJob[];
  openTasks: ServiceTask[];
  odometerHistory: TimelineEvent[];
  battery: BatteryReport;
}

export function readServiceBook(logbook: Logbook, vehicleId: string): Promise<ServiceBook> {
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const { odometerKm } = await loadVehicleState(reader, vehicleId);
    const statuses = await loadTaskStatuses(reader, vehicle, { localDate: today, odometerKm });
    return {
      vehicle,
      odometerKm,
      jobs: sortTimeline(await reader.listRows('jobs', { where: { vehicleId } })),
      // The owner's daily distance says nothing about a buyer's.
      openTasks: forecastTasks(statuses, 0, today).map(({ task }) => task),
      odometerHistory: await loadOdometerHistory(reader, vehicleId),
      battery: await loadBatteryReport(reader, vehicle),
    };
  });
}
