import { countEntries } from '../entries';
import type { Logbook } from '../logbook';
import { countRows } from '../rows';

/** The number of entries and open tasks that `deleteVehicle` would delete. */
export function readVehicleRecordCount(logbook: Logbook, vehicleId: string): Promise<number> {
  return logbook.runRead(
    async (reader) =>
      (await countEntries(reader, vehicleId)) + (await countRows(reader, 'tasks', { vehicleId, status: 'open' })),
  );
}

export function deleteVehicle(logbook: Logbook, vehicleId: string): Promise<void> {
  return logbook.runTransaction((writer) => writer.deleteRows('vehicles', { id: vehicleId }));
}
