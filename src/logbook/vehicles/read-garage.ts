import type { VehicleState } from '@/domain/timeline/state';
import type { Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import type { Reader } from '../repository';
import { loadVehicleState } from '../timeline/load-state';
import { loadVehicles } from './read-vehicles';

export interface VehicleSummary {
  vehicle: Vehicle;
  state: VehicleState;
}

export interface Garage {
  summaries: VehicleSummary[];
  archivedCount: number;
}

export async function loadVehicleSummary(reader: Reader, vehicle: Vehicle): Promise<VehicleSummary> {
  return { vehicle, state: await loadVehicleState(reader, vehicle.id) };
}

export function readGarage(logbook: Logbook): Promise<Garage> {
  return logbook.runRead(async (reader) => {
    const vehicles = await loadVehicles(reader);
    const activeVehicles = vehicles.filter((vehicle) => !vehicle.isArchived);
    return {
      summaries: await Promise.all(activeVehicles.map((vehicle) => loadVehicleSummary(reader, vehicle))),
      archivedCount: vehicles.length - activeVehicles.length,
    };
  });
}
