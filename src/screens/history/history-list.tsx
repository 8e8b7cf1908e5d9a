import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthKey, type DateRange } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { Entry } from '@/domain/entry';
import type { EntryTableName } from '@/domain/tables';
import { sortTimeline } from '@/domain/timeline/order';
import type { Vehicle } from '@/domain/vehicle';
import type { Formatter } from '@/i18n/formatter';
import { readHistoryPage, readOutlierIds, type HistoryPage } from '@/logbook/read-history';
import type { Sources } from '@/logbook/repository';
import { useFormatter } from '@/state/settings';
import { usePagedRead, useRead } from '@/state/use-read';
import { AsyncStatus } from '@/ui/async-content';
import { CardList, type ListSection } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';

import { HISTORY_KINDS } from './history-kinds';
import { HistoryRow } from './history-row';

function groupByMonth<Name extends EntryTableName>(
  table: Name,
  pages: readonly HistoryPage<Sources[Name]>[],
  formatter: Formatter,
): ListSection<Sources[Name]>[] {
  const monthTotals = new Map(pages.flatMap((page) => [...page.monthTotals]));
  const entries = sortTimeline(pages.flatMap((page) => page.entries)).reverse();
  return [...groupBy(entries, (entry) => getMonthKey(entry.localDate))].map(([monthKey, monthEntries]) => {
    const total = monthTotals.get(monthKey);
    return {
      title: formatter.formatMonth(monthKey),
      detail: total === undefined ? undefined : HISTORY_KINDS[table].formatTotal?.(total, formatter),
      items: monthEntries,
    };
  });
}

function getDateSpan(sections: readonly ListSection<Entry>[]): DateRange | null {
  const from = sections.at(-1)?.items.at(-1)?.localDate;
  const to = sections[0]?.items[0]?.localDate;
  return from && to ? { from, to } : null;
}

interface HistoryListProps<Name extends EntryTableName> {
  table: Name;
  vehicle: Vehicle;
  searchText?: string;
  header: ReactNode;
  /** Shown in the empty state. */
  emptyAction?: ReactNode;
}

function EmptyHistory({ table, searchText, emptyAction }: HistoryListProps<EntryTableName>): ReactNode {
  const { t } = useTranslation();
  if (searchText)
    return <EmptyState icon={SearchX} title={t('history.noMatchTitle')} message={t('history.noMatchMessage')} />;
  return (
    <EmptyState
      icon={HISTORY_KINDS[table].icon}
      title={t(`history.${table}.emptyTitle`)}
      message={t(`history.${table}.emptyMessage`)}
    >
      {emptyAction}
    </EmptyState>
  );
}

/** A vehicle's entries of one kind: paged, and grouped by month with totals. */
export function HistoryList<Name extends EntryTableName>(props: HistoryListProps<Name>): ReactNode {
  const { table, vehicle, searchText = '', header } = props;
  const formatter = useFormatter();
  const history = usePagedRead(readHistoryPage<Name>, { table, vehicleId: vehicle.id, searchText });
  const pages = history.data?.pages;
  const sections = useMemo(() => groupByMonth(table, pages ?? [], formatter), [table, pages, formatter]);
  const outlierIds = useRead(readOutlierIds, vehicle.id, table === 'expenses' ? null : getDateSpan(sections)).data;

  const renderRow = useCallback(
    (entry: Sources[Name]) => (
      <HistoryRow table={table} vehicle={vehicle} entry={entry} isOutlier={outlierIds?.includes(entry.id) ?? false} />
    ),
    [table, vehicle, outlierIds],
  );

  return (
    <CardList
      sections={sections}
      renderRow={renderRow}
      header={header}
      footer={
        history.isSuccess && sections.length === 0 ? <EmptyHistory {...props} /> : <AsyncStatus result={history} />
      }
      onEndReached={() => history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
