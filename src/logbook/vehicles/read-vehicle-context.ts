import type { VehicleState } from '@/domain/timeline/state';
import type { Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import { findRow, hasRows } from '../rows';
import { loadVehicleState } from '../timeline/load-state';

export interface VehicleContext {
  vehicle: Vehicle;
  state: VehicleState;
  hasRidesOrCharges: boolean;
}

/** What the vehicle form needs. Returns null for a new vehicle. */
export function readVehicleContext(logbook: Logbook, vehicleId: string): Promise<VehicleContext | null> {
  return logbook.runRead(async (reader) => {
    const vehicle = await findRow(reader, 'vehicles', vehicleId);
    if (!vehicle) return null;
    const hasRidesOrCharges =
      (await hasRows(reader, 'rides', { vehicleId })) || (await hasRows(reader, 'charges', { vehicleId }));
    return { vehicle, state: await loadVehicleState(reader, vehicleId), hasRidesOrCharges };
  });
}
