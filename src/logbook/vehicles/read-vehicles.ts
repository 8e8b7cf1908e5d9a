import type { Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import type { Reader } from '../repository';
import { getRow } from '../rows';

/** Includes archived vehicles. Oldest first. */
export function loadVehicles(reader: Reader): Promise<Vehicle[]> {
  return reader.listRows('vehicles', { orderBy: ['createdAt', 'name', 'id'] });
}

export function readVehicles(logbook: Logbook): Promise<Vehicle[]> {
  return logbook.runRead(loadVehicles);
}

export function readVehicle(logbook: Logbook, vehicleId: string): Promise<Vehicle> {
  return logbook.runRead((reader) => getRow(reader, 'vehicles', vehicleId));
}
