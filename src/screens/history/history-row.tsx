import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryTableName } from '@/domain/tables';
import type { Vehicle } from '@/domain/vehicle';
import type { Sources } from '@/logbook/repository';
import { useFormatter } from '@/state/settings';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

import { HISTORY_KINDS } from './history-kinds';

interface HistoryRowProps<Name extends EntryTableName> {
  table: Name;
  vehicle: Vehicle;
  entry: Sources[Name];
  isOutlier: boolean;
}

export const HistoryRow = memo(function HistoryRow<Name extends EntryTableName>({
  table,
  vehicle,
  entry,
  isOutlier,
}: HistoryRowProps<Name>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow {...HISTORY_KINDS[table].describeEntry(entry, { vehicle, formatter, t })}>
      {isOutlier && <Badge label={t('history.oddOdometer')} icon={TriangleAlert} tone="warning" />}
    </ListRow>
  );
});
