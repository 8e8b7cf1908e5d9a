import type { DateRange, LocalDate } from '@/domain/calendar';
import { DEFAULT_METADATA, type Metadata } from '@/domain/metadata';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { TableName } from '@/domain/tables';

import { LogbookError } from './errors';
import type { Comparison, Filter, Reader, SourceName, Sources } from './repository';

/** The order of every entry table's primary key, after `vehicleId`. `sortTimeline` refines it. */
export const OLDEST_FIRST = { orderBy: ['localDate', 'at', 'sequence'] } as const;
export const NEWEST_FIRST = { ...OLDEST_FIRST, isDescending: true } as const;
/** The columns of `timeline` that the indexes of known odometers and levels cover. */
export const INDEXED_EVENT_COLUMNS = ['localDate', 'at', 'sequence', 'kind'] as const;

export function matchRange({ from, to }: DateRange): Comparison<LocalDate> {
  return { gte: from, lte: to };
}

export async function findRow<Name extends TableName>(
  reader: Reader,
  table: Name,
  id: string,
): Promise<Sources[Name] | null> {
  const [row] = await reader.listRows(table, { where: { id } as Filter<Sources[Name]> });
  return row ?? null;
}

/** As `findRow`, but throws when the row does not exist. */
export async function getRow<Name extends TableName>(reader: Reader, table: Name, id: string): Promise<Sources[Name]> {
  const row = await findRow(reader, table, id);
  if (!row) throw new LogbookError('notFound', `Table ${table} has no row with id ${id}`);
  return row;
}

export async function hasRows<Name extends SourceName>(
  reader: Reader,
  source: Name,
  where?: Filter<Sources[Name]>,
): Promise<boolean> {
  return (await reader.listRows(source, { columns: ['id'], where, limit: 1 })).length > 0;
}

export async function countRows<Name extends SourceName>(
  reader: Reader,
  source: Name,
  where?: Filter<Sources[Name]>,
): Promise<number> {
  const [totals] = await reader.aggregateRows(source, { where, measures: { rowCount: ['count', 'id'] } });
  return totals?.rowCount ?? 0;
}

export async function loadSettings(reader: Reader): Promise<Settings> {
  return (await findRow(reader, 'settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
}

export async function loadMetadata(reader: Reader): Promise<Metadata> {
  return (await findRow(reader, 'metadata', DEFAULT_METADATA.id)) ?? DEFAULT_METADATA;
}
