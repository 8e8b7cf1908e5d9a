import { groupBy, sumBy } from '@/domain/collections';
import { createProgressCounter, forEachBatch, ignoreProgress } from '@/domain/progress';

import { createTableContext } from '../columns/table-context';
import { createReadContext, type Findings, type ReadOptions } from '../questions';
import type { Table } from '../tables/table';
import { findDuplicates } from './duplicates';
import { createRowReader } from './read-row';
import type { ImportRecord, SkippedRow } from './record';

export interface ReadResult {
  /** Oldest first. */
  records: ImportRecord[];
  skipped: SkippedRow[];
  findings: Findings;
}

/** Reverses a newest-first table, so that its records with equal times keep their true order through a stable sort. */
function orientOldestFirst(records: ImportRecord[]): ImportRecord[] {
  const isNewestFirst = (records[0]?.moment.at ?? 0) > (records.at(-1)?.moment.at ?? 0);
  return isNewestFirst ? records.reverse() : records;
}

/** The `records` from other files of an archive that have the vehicle and the dates of `candidates`. */
function findOverlap(records: ImportRecord[], candidates: ImportRecord[]): ImportRecord[] {
  const [first] = candidates;
  const dates = new Set(candidates.map(({ moment }) => moment.localDate));
  return records.filter(
    ({ vehicle, sheet, moment }) =>
      vehicle === first?.vehicle && sheet.fileName !== first.sheet.fileName && dates.has(moment.localDate),
  );
}

/** Turns the rows of `tables` into records. Every row becomes a record, or is listed in `skipped`. */
export async function readRecords(
  tables: readonly Table[],
  options: ReadOptions,
  reportProgress = ignoreProgress,
): Promise<ReadResult> {
  const context = createReadContext(options);
  const countRows = createProgressCounter(
    reportProgress,
    sumBy(tables, (table) => table.rows.length),
  );
  const skipped: SkippedRow[] = [];
  const records: ImportRecord[] = [];

  async function readTable(table: Table): Promise<ImportRecord[]> {
    const { sheet, rows, mapping } = table;
    if (mapping.kind === null) {
      skipped.push({ sheet, line: rows[0]?.line ?? 1, reason: 'tableExcluded' });
      return [];
    }
    const readRow = createRowReader(createTableContext(table, tables, context), mapping.kind);
    const tableRecords: ImportRecord[] = [];
    await forEachBatch(rows, (batch) => {
      for (const row of batch) {
        const result = readRow(row);
        if (typeof result === 'string') skipped.push({ sheet, line: row.line, reason: result });
        else tableRecords.push(result);
      }
      return countRows(batch.length);
    });
    return orientOldestFirst(tableRecords);
  }

  for (const table of tables) {
    for (const candidates of groupBy(await readTable(table), (record) => record.vehicle).values()) {
      const duplicates = await findDuplicates(findOverlap(records, candidates), candidates, () => countRows(0));
      for (const candidate of candidates) {
        if (duplicates.has(candidate))
          skipped.push({ sheet: candidate.sheet, line: candidate.line, reason: 'duplicate' });
        else records.push(candidate);
      }
    }
  }
  records.sort((left, right) => left.moment.at - right.moment.at);
  return { records, skipped, findings: context.findings };
}
