import type { Logbook } from '../logbook';
import { getRow } from '../rows';

export function setVehicleArchived(logbook: Logbook, vehicleId: string, isArchived: boolean): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const vehicle = await getRow(writer, 'vehicles', vehicleId);
    await writer.putRows('vehicles', [{ ...vehicle, isArchived, updatedAt: logbook.getNow() }]);
  });
}
