import type { VehicleState } from '@/domain/timeline/state';
import type { Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import { findRow } from '../rows';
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
    const events = await reader.listRows('timeline', {
      where: { vehicleId, kind: { in: ['ride', 'charge'] } },
      limit: 1,
    });
    return { vehicle, state: await loadVehicleState(reader, vehicleId), hasRidesOrCharges: events.length > 0 };
  });
}
