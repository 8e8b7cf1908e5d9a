import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EntryTableName } from '@/domain/tables';
import type { Vehicle } from '@/domain/vehicle';
import { readHistoryPage } from '@/logbook/read-history';
import type { Sources } from '@/logbook/repository';
import { usePagedRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { CONTENT_COLUMN, SPACE } from '@/ui/theme';

import { HistoryItemView } from './history-item-view';
import { buildHistoryItems, type HistoryItem } from './history-items';
import { HISTORY_KINDS } from './history-kinds';

interface HistoryListProps<Name extends EntryTableName> {
  table: Name;
  vehicle: Vehicle;
  searchText?: string;
  header: ReactNode;
  /** Shown in the empty state. */
  emptyAction?: ReactNode;
}

/** The one list of entries: paged, and grouped by month with totals. */
export function HistoryList<Name extends EntryTableName>({
  table,
  vehicle,
  searchText = '',
  header,
  emptyAction,
}: HistoryListProps<Name>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const history = usePagedRead(readHistoryPage<Name>, { table, vehicleId: vehicle.id, searchText });
  const pages = history.data?.pages;
  const items = useMemo(() => buildHistoryItems(pages ?? []), [pages]);
  const tableName: EntryTableName = table;

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem<Sources[Name]> }) => (
      <View style={styles.column}>
        <HistoryItemView table={table} vehicle={vehicle} item={item} />
      </View>
    ),
    [table, vehicle],
  );

  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon={HISTORY_KINDS[table].icon}
        title={t(`history.${tableName}.emptyTitle`)}
        message={t(`history.${tableName}.emptyMessage`)}
      >
        {emptyAction}
      </EmptyState>
    ) : (
      <EmptyState icon={SearchX} title={t('history.noMatchTitle')} message={t('history.noMatchMessage')} />
    );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // By default the list keeps its visible rows in position, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      onEndReached={() => history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={<Column style={styles.column}>{header}</Column>}
      ListFooterComponent={
        <View style={[styles.column, { paddingBottom: insets.bottom + SPACE.xl }]}>
          <AsyncContent result={history}>{() => items.length === 0 && emptyState}</AsyncContent>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ column: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.lg } });
