import type { Instant } from '@/domain/moment';
import type { EntryTableName, Tables } from '@/domain/tables';
import type { VehicleState } from '@/domain/timeline/state';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from './repository';
import { findRow, getRow } from './rows';
import { loadPriorState } from './timeline/read-prior-state';

export interface EntryKey {
  id: string;
  vehicleId: string;
}

/** What a form needs to add or edit the entry `id`. */
export interface EntryContext<Row> {
  id: string;
  vehicle: Vehicle;
  /** Null for a new entry. */
  stored: Row | null;
  priorState: VehicleState;
}

export async function loadEntryContext<Name extends EntryTableName>(
  reader: Reader,
  table: Name,
  { id, vehicleId }: EntryKey,
  now: Instant,
): Promise<EntryContext<Tables[Name]>> {
  return {
    id,
    vehicle: await getRow(reader, 'vehicles', vehicleId),
    stored: await findRow(reader, table, id),
    priorState: await loadPriorState(reader, { id, vehicleId, moment: null }, now),
  };
}
