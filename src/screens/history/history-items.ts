import { getMonthKey } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { Entry } from '@/domain/entry';
import { sortTimeline } from '@/domain/timeline/order';
import type { HistoryPage } from '@/logbook/read-history';

export type HistoryItem<Row> =
  | { type: 'month'; key: string; total: number | undefined }
  | { type: 'entry'; key: string; entry: Row; isFirst: boolean; isLast: boolean; isOutlier: boolean };

/** Flattens `pages` into month headings and entries, newest first. */
export function buildHistoryItems<Row extends Entry>(pages: readonly HistoryPage<Row>[]): HistoryItem<Row>[] {
  const monthTotals = new Map(pages.flatMap((page) => [...page.monthTotals]));
  const outlierIds = new Set(
    pages.flatMap((page) => page.entries.filter((entry) => page.outlierIds.has(entry.id)).map((entry) => entry.id)),
  );
  const entries = sortTimeline(pages.flatMap((page) => page.entries)).reverse();

  return [...groupBy(entries, (entry) => getMonthKey(entry.localDate))].flatMap(
    ([monthKey, monthEntries]): HistoryItem<Row>[] => [
      { type: 'month', key: monthKey, total: monthTotals.get(monthKey) },
      ...monthEntries.map((entry, index) => ({
        type: 'entry' as const,
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === monthEntries.length - 1,
        isOutlier: outlierIds.has(entry.id),
      })),
    ],
  );
}
