import { getMonthKey, type DateRange } from '@/domain/calendar';
import { groupBy, sumBy } from '@/domain/collections';
import type { Entry } from '@/domain/entry';
import type { EntryTableName } from '@/domain/tables';

import type { Logbook } from './logbook';
import type { Column, Filter, Reader, Selection, Sources } from './repository';
import { NEWEST_FIRST } from './rows';
import { loadOdometerTrace } from './timeline/load-odometer-trace';

const PAGE_SIZE = 40;

const HISTORY_COLUMNS: {
  [Name in EntryTableName]: { search: Column<Sources[Name]>[]; total: Column<Sources[Name]> | null };
} = {
  rides: { search: ['note'], total: 'distanceKm' },
  charges: { search: ['locationLabel', 'note'], total: 'energyKwh' },
  jobs: { search: ['title', 'note'], total: 'cost' },
  expenses: { search: ['note'], total: 'amount' },
  readings: { search: [], total: null },
};

export interface HistoryQuery<Name extends EntryTableName> {
  table: Name;
  vehicleId: string;
  searchText: string;
}

export interface HistoryPage<Row> {
  entries: Row[];
  /** By `YYYY-MM`. Each total covers its whole month, including entries on other pages. */
  monthTotals: Map<string, number>;
  /** Undefined on the last page. */
  nextCursor: Row | undefined;
}

function selectEntries<Name extends EntryTableName>(
  { table, vehicleId, searchText }: HistoryQuery<Name>,
  where: Filter<Entry> = {},
): Selection<Sources[Name]> {
  const text = searchText.trim();
  return {
    where: { ...where, vehicleId } as Filter<Sources[Name]>,
    search: text === '' ? undefined : { text, columns: HISTORY_COLUMNS[table].search },
  };
}

async function loadMonthTotals<Name extends EntryTableName>(
  reader: Reader,
  query: HistoryQuery<Name>,
  { from, to }: DateRange,
): Promise<Map<string, number>> {
  const column = HISTORY_COLUMNS[query.table].total;
  if (column === null) return new Map();
  const days = await reader.aggregateRows(query.table, {
    ...selectEntries(query, { localDate: { gte: `${getMonthKey(from)}-01`, lte: `${getMonthKey(to)}-31` } }),
    groupBy: ['localDate'],
    measures: { total: ['sum', column], valueCount: ['count', column] },
  });
  const months = groupBy(
    days.filter((day) => day.valueCount > 0),
    (day) => getMonthKey(day.localDate),
  );
  return new Map([...months].map(([month, monthDays]) => [month, sumBy(monthDays, (day) => day.total)]));
}

/** One page of a vehicle's entries, newest first, that follows the entry `cursor`. */
export function readHistoryPage<Name extends EntryTableName>(
  logbook: Logbook,
  query: HistoryQuery<Name>,
  cursor?: Sources[Name],
): Promise<HistoryPage<Sources[Name]>> {
  return logbook.runRead(async (reader) => {
    const entries = await reader.listRows(query.table, {
      ...selectEntries(query),
      ...NEWEST_FIRST,
      after: cursor,
      limit: PAGE_SIZE,
    });
    const [newest] = entries;
    const oldest = entries.at(-1);
    if (!newest || !oldest) return { entries, monthTotals: new Map(), nextCursor: undefined };

    const range = { from: oldest.localDate, to: newest.localDate };
    return {
      entries,
      monthTotals: await loadMonthTotals(reader, query, range),
      nextCursor: entries.length === PAGE_SIZE ? oldest : undefined,
    };
  });
}

/** The entries in `range` whose odometer contradicts those around it. A read of its own, so that a list need not wait for it. */
export async function readOutlierIds(logbook: Logbook, vehicleId: string, range: DateRange | null): Promise<string[]> {
  if (range === null) return [];
  const { outlierIds } = await logbook.runRead((reader) => loadOdometerTrace(reader, vehicleId, range));
  return [...outlierIds];
}
