import type { DateRange, LocalDate } from '@/domain/calendar';
import { getPeriodRange, type Period } from '@/domain/period';
import { ENTRY_TABLE_NAMES, type EntryTableName } from '@/domain/tables';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import type { Reader } from '../repository';
import { countRows, matchRange } from '../rows';
import { loadVehicles } from '../vehicles/read-vehicles';

export interface ExportQuery {
  /** Null is every vehicle. */
  vehicleId: string | null;
  period: Period;
}

export interface ExportScope {
  vehicles: Vehicle[];
  /** Null is the whole history. */
  range: DateRange | null;
  rowCounts: Record<EntryTableName, number>;
}

export async function loadExportScope(reader: Reader, query: ExportQuery, today: LocalDate): Promise<ExportScope> {
  const vehicles = (await loadVehicles(reader)).filter(({ id }) => query.vehicleId === null || id === query.vehicleId);
  const range = query.period.kind === 'all' ? null : getPeriodRange(query.period, today);
  const where = { vehicleId: { in: vehicles.map(({ id }) => id) }, localDate: range ? matchRange(range) : undefined };
  const rowCounts = { rides: 0, charges: 0, readings: 0, jobs: 0, expenses: 0 };
  for (const table of ENTRY_TABLE_NAMES) rowCounts[table] = await countRows(reader, table, where);
  return { vehicles, range, rowCounts };
}

export function readExportScope(logbook: Logbook, query: ExportQuery): Promise<ExportScope> {
  return logbook.runRead((reader) => loadExportScope(reader, query, getToday(logbook)));
}
