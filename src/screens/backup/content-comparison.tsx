import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UNKNOWN_VALUE } from '@/i18n/number-formatter';
import type { ContentSummary } from '@/logbook/backup/summarize-contents';
import { useFormatter } from '@/state/settings';
import { Divider } from '@/ui/card';
import { FigureRow } from '@/ui/figures';
import { Column, Grid } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

const LISTED_TABLES = ['vehicles', 'rides', 'charges', 'jobs', 'tasks', 'expenses', 'readings', 'tariffs'] as const;
const MIN_COLUMN_WIDTH = 40;

interface ContentComparisonProps {
  /** Null when the phone has no records to compare with. */
  current: ContentSummary | null;
  incoming: ContentSummary;
}

function ChangeRow(values: { label: string; current: string; incoming: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="group" aria-label={t('restore.change', values)}>
      <Grid minColumnWidth={MIN_COLUMN_WIDTH}>
        <Text color="muted">{values.label}</Text>
        <Text align="right">{values.current}</Text>
        <Text variant="strong" align="right">
          {values.incoming}
        </Text>
      </Grid>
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
      <Grid minColumnWidth={MIN_COLUMN_WIDTH}>
        <Column />
        <Caption align="right">{t('restore.currentColumn')}</Caption>
        <Caption align="right">{t('restore.incomingColumn')}</Caption>
      </Grid>
      <Divider />
      {lines.map(({ label, formatValue }) => (
        <ChangeRow key={label} label={label} current={formatValue(current)} incoming={formatValue(incoming)} />
      ))}
    </Column>
  );
}
