import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { UNKNOWN_VALUE } from '@/i18n/number-formatter';
import type { ContentSummary } from '@/logbook/backup/summarize-contents';
import { useFormatter } from '@/state/settings';
import { Divider } from '@/ui/card';
import { FigureRow } from '@/ui/figures';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

const LISTED_TABLES = ['vehicles', 'rides', 'charges', 'jobs', 'tasks', 'expenses', 'readings', 'tariffs'] as const;
const MIN_COLUMN_WIDTH = 88;

interface ContentComparisonProps {
  /** Null when the phone has no records to compare with. */
  current: ContentSummary | null;
  incoming: ContentSummary;
}

/** Three equal columns. With large text, the two values move below `label`. */
function ComparisonRow({ label, current, incoming }: Record<'label' | 'current' | 'incoming', ReactNode>): ReactNode {
  const columnWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="none" align="flex-start" wraps>
      <Column style={[styles.label, { flexBasis: columnWidth }]}>{label}</Column>
      <Row align="flex-start" style={[styles.values, { flexBasis: 2 * columnWidth }]}>
        <Column fills>{current}</Column>
        <Column fills>{incoming}</Column>
      </Row>
    </Row>
  );
}

function ChangeRow(values: { label: string; current: string; incoming: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="group" aria-label={t('restore.change', values)}>
      <ComparisonRow
        label={<Text color="muted">{values.label}</Text>}
        current={<Text align="right">{values.current}</Text>}
        incoming={
          <Text variant="strong" align="right">
            {values.incoming}
          </Text>
        }
      />
    </Column>
  );
}

export function ContentComparison({ current, incoming }: ContentComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatter();
  const tables = LISTED_TABLES.filter((table) => current?.rowCounts.get(table) || incoming.rowCounts.get(table));
  const lines = [
    ...tables.map((table) => ({
      label: t(`backup.tables.${table}`),
      formatValue: ({ rowCounts }: ContentSummary) => formatNumber(rowCounts.get(table) ?? 0),
    })),
    {
      label: t('restore.lastEntry'),
      formatValue: ({ lastEntryDate }: ContentSummary) => (lastEntryDate ? formatDate(lastEntryDate) : UNKNOWN_VALUE),
    },
  ];

  if (!current) {
    return lines.map(({ label, formatValue }) => <FigureRow key={label} label={label} value={formatValue(incoming)} />);
  }
  return (
    <Column gap="sm">
      <ComparisonRow
        label={null}
        current={<Caption align="right">{t('restore.currentColumn')}</Caption>}
        incoming={<Caption align="right">{t('restore.incomingColumn')}</Caption>}
      />
      <Divider />
      {lines.map(({ label, formatValue }) => (
        <ChangeRow key={label} label={label} current={formatValue(current)} incoming={formatValue(incoming)} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  values: { flexGrow: 2, flexShrink: 1 },
});
