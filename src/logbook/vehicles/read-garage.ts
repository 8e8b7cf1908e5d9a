import type { LocalDate } from '@/domain/calendar';
import { getRangeKm } from '@/domain/range/estimate';
import { buildRangeModel, estimateRange } from '@/domain/range/model';
import type { TaskStatus } from '@/domain/service/urgency';
import type { VehicleState } from '@/domain/timeline/state';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import { loadRangeHistory } from '../range/load-range-history';
import type { Reader } from '../repository';
import { loadDueTasks } from '../service/load-task-statuses';
import { loadVehicleState } from '../timeline/load-state';
import { loadVehicles } from './read-vehicles';

export interface VehicleSummary {
  vehicle: Vehicle;
  state: VehicleState;
  /** At the current battery level, in the owner's usual conditions. Null when there is no estimate. */
  rangeKm: number | null;
  dueTasks: TaskStatus[];
}

export interface Garage {
  summaries: VehicleSummary[];
  archivedCount: number;
}

export async function loadVehicleSummary(reader: Reader, vehicle: Vehicle, today: LocalDate): Promise<VehicleSummary> {
  const [state, history] = await Promise.all([loadVehicleState(reader, vehicle.id), loadRangeHistory(reader, vehicle)]);
  const model = buildRangeModel(history, today);
  const { headline } = estimateRange(model, model.usualConditions);
  const rangeKm = headline === null || state.batteryPct === null ? null : getRangeKm(headline, state.batteryPct);
  const dueTasks = await loadDueTasks(reader, vehicle, { localDate: today, odometerKm: state.odometerKm });
  return { vehicle, state, rangeKm, dueTasks };
}

export function readGarage(logbook: Logbook): Promise<Garage> {
  return logbook.runRead(async (reader) => {
    const vehicles = await loadVehicles(reader);
    const activeVehicles = vehicles.filter((vehicle) => !vehicle.isArchived);
    return {
      summaries: await Promise.all(
        activeVehicles.map((vehicle) => loadVehicleSummary(reader, vehicle, getToday(logbook))),
      ),
      archivedCount: vehicles.length - activeVehicles.length,
    };
  });
}
