import { MAX_ENTRY_COUNT, type Entry, type EntryInput } from '@/domain/entry';
import type { Expense } from '@/domain/expense';
import { createMomentAt, pickMoment, type Instant } from '@/domain/moment';
import { ENTRY_TABLE_NAMES, type EntryTableName } from '@/domain/tables';

import { LogbookError } from './errors';
import type { Reader, Writer } from './repository';
import { countRows, findRow, loadMetadata } from './rows';

/** A linked expense is part of its charge or job, and is not counted. */
export async function countEntries(reader: Reader, vehicleId?: string): Promise<number> {
  let entryCount = 0;
  for (const table of ENTRY_TABLE_NAMES) {
    entryCount += await countRows(
      reader,
      table,
      table === 'expenses' ? { vehicleId, chargeId: null, jobId: null } : { vehicleId },
    );
  }
  return entryCount;
}

/**
 * Reserves `count` consecutive sequence numbers for new entries, and returns the first.
 * Throws when the logbook would exceed `MAX_ENTRY_COUNT`.
 */
export async function allocateSequences(writer: Writer, count: number): Promise<number> {
  const metadata = await loadMetadata(writer);
  const lastSequence = metadata.lastSequence + count;
  // lastSequence is an upper bound of the entry count, so most saves skip the count.
  if (lastSequence > MAX_ENTRY_COUNT && (await countEntries(writer)) + count > MAX_ENTRY_COUNT) {
    throw new LogbookError('entryLimit', `Adding ${count} entries exceeds the limit of ${MAX_ENTRY_COUNT}`);
  }
  await writer.putRows('metadata', [{ ...metadata, lastSequence }]);
  return metadata.lastSequence + 1;
}

/** Resolves the moment and the sequence number of a new or edited entry. */
export async function resolveEntry(
  writer: Writer,
  table: EntryTableName,
  input: EntryInput,
  now: Instant,
): Promise<Entry> {
  const { id, vehicleId, moment } = input;
  const stored = await findRow(writer, table, id);
  // An expense can be booked ahead. Every other entry feeds the current odometer and battery level.
  if (table !== 'expenses' && moment && moment.at > now && moment.at !== stored?.at) {
    throw new LogbookError('futureDate', `moment.at ${moment.at} is after the current instant ${now}`);
  }
  const sequence = stored?.sequence ?? (await allocateSequences(writer, 1));
  return { id, vehicleId, ...pickMoment(moment ?? stored ?? createMomentAt(now)), sequence };
}

/** Stores the linked expense of each charge or job in `sources`, and deletes it where `buildExpense` returns null. */
export async function syncLinkedExpenses<Source extends Entry>(
  writer: Writer,
  sources: readonly Source[],
  buildExpense: (source: Source) => Expense | null,
): Promise<void> {
  const expenses: Expense[] = [];
  const unpaidIds: string[] = [];
  for (const source of sources) {
    const expense = buildExpense(source);
    if (expense) expenses.push(expense);
    else unpaidIds.push(source.id);
  }
  await writer.putRows('expenses', expenses);
  if (unpaidIds.length > 0) await writer.deleteRows('expenses', { id: { in: unpaidIds } });
}
