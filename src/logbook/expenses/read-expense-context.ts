import type { Expense } from '@/domain/expense';
import type { Vehicle } from '@/domain/vehicle';

import type { EntryKey } from '../entry-context';
import type { Logbook } from '../logbook';
import { findRow } from '../rows';
import { loadVehicles } from '../vehicles/read-vehicles';

/** What the form needs to add or edit the expense `id`. */
export interface ExpenseContext extends EntryKey {
  /** Null for a new expense. */
  stored: Expense | null;
  /** The active vehicles, and the vehicle `vehicleId` even when it is archived. */
  vehicles: Vehicle[];
}

export function readExpenseContext(logbook: Logbook, { id, vehicleId }: EntryKey): Promise<ExpenseContext> {
  return logbook.runRead(async (reader) => ({
    id,
    vehicleId,
    stored: await findRow(reader, 'expenses', id),
    vehicles: (await loadVehicles(reader)).filter((vehicle) => !vehicle.isArchived || vehicle.id === vehicleId),
  }));
}
