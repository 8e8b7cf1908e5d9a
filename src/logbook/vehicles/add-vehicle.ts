import type { ReadingValues } from '@/domain/reading';
import { VEHICLE_DEFAULTS, vehicleSchema, type Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import { putReading } from '../readings/save-reading';
import { findRow } from '../rows';

export type VehicleInput = Pick<Vehicle, 'id' | 'name' | 'type' | 'capacityKwh'> & Partial<Vehicle>;

/** Adds the vehicle and its opening reading. A repeated call with the same `input.id` does nothing. */
export function addVehicle(logbook: Logbook, input: VehicleInput, opening: ReadingValues): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    if (await findRow(writer, 'vehicles', input.id)) return;
    const now = logbook.getNow();
    await writer.putRows('vehicles', [
      vehicleSchema.parse({ ...VEHICLE_DEFAULTS, ...input, createdAt: now, updatedAt: now }),
    ]);
    if (opening.odometerKm === null && opening.batteryPct === null) return;
    await putReading(
      writer,
      { ...opening, id: logbook.createId(), vehicleId: input.id, moment: null, kind: 'opening' },
      now,
    );
  });
}
