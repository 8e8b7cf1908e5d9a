import type { DateRange } from '@/domain/calendar';
import type { Entry } from '@/domain/entry';
import { BATCH_SIZE } from '@/domain/progress';
import type { EntryTableName } from '@/domain/tables';

import type { ListQuery, Reader, Sources } from './repository';
import { OLDEST_FIRST } from './rows';

export interface EntryScope {
  vehicleId: string;
  /** Null is the whole history. */
  range: DateRange | null;
}

/** Passes the entries of `table` within `scope` to `processPage`, oldest first, with one page in memory at a time. */
export async function forEachEntryPage<Name extends EntryTableName>(
  reader: Reader,
  table: Name,
  { vehicleId, range }: EntryScope,
  processPage: (rows: Sources[Name][]) => Promise<void>,
): Promise<void> {
  let rows: Sources[Name][] = [];
  do {
    const after: Entry | undefined = rows.at(-1);
    const where = { vehicleId, localDate: { gte: after?.localDate ?? range?.from, lte: range?.to } };
    const query: ListQuery<Entry> = { where, ...OLDEST_FIRST, after, limit: BATCH_SIZE };
    rows = await reader.listRows(table, query as ListQuery<Sources[Name]>);
    if (rows.length > 0) await processPage(rows);
  } while (rows.length === BATCH_SIZE);
}
