import type { Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import type { Reader } from '../repository';

/** Includes archived vehicles. Oldest first. */
export function loadVehicles(reader: Reader): Promise<Vehicle[]> {
  return reader.listRows('vehicles', { orderBy: ['createdAt', 'name', 'id'] });
}

export function readVehicles(logbook: Logbook): Promise<Vehicle[]> {
  return logbook.runRead(loadVehicles);
}
