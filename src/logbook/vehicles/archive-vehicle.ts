import { advanceSchedule } from '@/domain/recurrence';

import { putDueExpenses } from '../expenses/book-due-expenses';
import { getToday, type Logbook } from '../logbook';
import { getRow } from '../rows';

/** Repeating expenses that fell due while the vehicle was active are created, and those while archived are skipped. */
export function setVehicleArchived(logbook: Logbook, vehicleId: string, isArchived: boolean): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const vehicle = await getRow(writer, 'vehicles', vehicleId);
    const recurrences = await writer.listRows('recurrences', { where: { vehicleId } });
    if (vehicle.isArchived) {
      const advancedRecurrences = recurrences.map((recurrence) => advanceSchedule(recurrence, getToday(logbook)));
      await writer.putRows('recurrences', advancedRecurrences);
    } else {
      await putDueExpenses(logbook, writer, recurrences);
    }
    await writer.putRows('vehicles', [{ ...vehicle, isArchived, updatedAt: logbook.getNow() }]);
  });
}
