import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './card';
import { Column, Row } from './layout';
import { Caption } from './text';
import { CONTENT_COLUMN, createStylesHook, RADIUS, SPACE } from './theme';

export interface ListSection<Item> {
  /** Unique within the list. */
  title: string;
  detail?: string;
  items: readonly Item[];
}

interface CardListProps<Item> {
  sections: readonly ListSection<Item>[];
  /** Every visible row renders again when this function changes. */
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  /** The empty, loading or failed state. */
  footer?: ReactNode;
  onEndReached?(): void;
}

type Cell<Item> =
  | { type: 'heading'; key: string; detail: string | undefined }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSection<Item extends { id: string }>({ title, detail, items }: ListSection<Item>): Cell<Item>[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): Cell<Item> => ({
    type: 'row',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'heading', key: title, detail }, ...rows];
}

/** A virtualized list that fills a screen, and draws each section as a card under a heading. */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cells = useMemo(() => sections.flatMap(flattenSection), [sections]);

  const renderCell = useCallback(
    ({ item: cell }: { item: Cell<Item> }) => (
      <View style={styles.column}>
        {cell.type === 'heading' ? (
          <Row accessible role="heading" aria-level={2} justify="space-between" wraps style={styles.heading}>
            <Caption variant="label">{cell.key}</Caption>
            {cell.detail !== undefined && <Caption>{cell.detail}</Caption>}
          </Row>
        ) : (
          <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
            {!cell.isFirst && <Divider />}
            {renderRow(cell.item)}
          </View>
        )}
      </View>
    ),
    [styles, renderRow],
  );

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      // By default the list keeps its visible rows in position, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      drawDistance={250}
      onEndReachedThreshold={1}
      onEndReached={onEndReached}
      ListHeaderComponent={<Column style={styles.column}>{header}</Column>}
      ListFooterComponent={<View style={[styles.column, { paddingBottom: insets.bottom + SPACE.xl }]}>{footer}</View>}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.lg },
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  // Each row reaches under the next, so that no seam shows at a fractional offset.
  row: { marginBottom: -1, paddingBottom: 1, paddingHorizontal: SPACE.lg, backgroundColor: colors.surface },
  firstRow: { paddingTop: SPACE.xs, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { paddingBottom: SPACE.xs, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
