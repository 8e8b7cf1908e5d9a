import type { LocalDate } from '@/domain/calendar';
import { ENTRY_TABLE_NAMES } from '@/domain/tables';
import { BACKUP_TABLE_NAMES, type BackupTableName, type BackupTables } from '@/formats/backup/format';

import type { Logbook } from '../logbook';
import { countRows } from '../rows';

/** What the owner compares before a restore. */
export interface ContentSummary {
  rowCounts: Map<BackupTableName, number>;
  /** Null when there are no entries. */
  lastEntryDate: LocalDate | null;
}

function getLaterDate(left: LocalDate | null, right: LocalDate | null): LocalDate | null {
  return left === null || (right !== null && right > left) ? right : left;
}

export function summarizeBackup(tables: BackupTables): ContentSummary {
  let lastEntryDate: LocalDate | null = null;
  for (const table of ENTRY_TABLE_NAMES) {
    for (const { localDate } of tables[table]) lastEntryDate = getLaterDate(lastEntryDate, localDate);
  }
  return { rowCounts: new Map(BACKUP_TABLE_NAMES.map((table) => [table, tables[table].length])), lastEntryDate };
}

export function readContentSummary(logbook: Logbook): Promise<ContentSummary> {
  return logbook.runRead(async (reader) => {
    const summary: ContentSummary = { rowCounts: new Map(), lastEntryDate: null };
    for (const table of BACKUP_TABLE_NAMES) summary.rowCounts.set(table, await countRows(reader, table));
    for (const table of ENTRY_TABLE_NAMES) {
      const [totals] = await reader.aggregateRows(table, { measures: { lastDate: ['max', 'localDate'] } });
      summary.lastEntryDate = getLaterDate(summary.lastEntryDate, totals?.lastDate ?? null);
    }
    return summary;
  });
}
