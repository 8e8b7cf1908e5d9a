import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryTableName } from '@/domain/tables';
import type { Vehicle } from '@/domain/vehicle';
import type { Sources } from '@/logbook/repository';
import { useFormatter } from '@/state/settings';
import { Badge } from '@/ui/badge';
import { Divider } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Caption } from '@/ui/text';
import { createStylesHook, RADIUS, SPACE } from '@/ui/theme';

import type { HistoryItem } from './history-items';
import { HISTORY_KINDS } from './history-kinds';

interface HistoryItemViewProps<Name extends EntryTableName> {
  table: Name;
  vehicle: Vehicle;
  item: HistoryItem<Sources[Name]>;
}

export function HistoryItemView<Name extends EntryTableName>({
  table,
  vehicle,
  item,
}: HistoryItemViewProps<Name>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const kind = HISTORY_KINDS[table];

  if (item.type === 'month') {
    return (
      <Row accessible role="heading" aria-level={2} justify="space-between" wraps style={styles.month}>
        <Caption variant="label">{formatter.formatMonth(item.key)}</Caption>
        {item.total !== undefined && <Caption>{kind.formatTotal?.(item.total, formatter)}</Caption>}
      </Row>
    );
  }
  return (
    <View style={[styles.entry, item.isFirst && styles.first, item.isLast && styles.last]}>
      {!item.isFirst && <Divider />}
      <ListRow {...kind.describeEntry(item.entry, { vehicle, formatter, t })}>
        {item.isOutlier && <Badge label={t('history.oddOdometer')} icon={TriangleAlert} tone="warning" />}
      </ListRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  month: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  entry: { paddingHorizontal: SPACE.lg, backgroundColor: colors.surface },
  first: { paddingTop: SPACE.xs, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { paddingBottom: SPACE.xs, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
