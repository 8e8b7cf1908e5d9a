import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/domain/collections';
import type { ImportRecord, RowLocation, SkippedRow } from '@/formats/import/records/record';
import { joinDetails } from '@/i18n/formatter';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

import { formatLineRanges } from './line-ranges';
import { useCountOptions } from '../shared/use-count-options';

const INITIAL_RANGE_COUNT = 20;
const MORE_RANGE_COUNT = 500;

/** The lines of `rows` under one `label`. A sheet is named unless it is the picked file itself. */
function RowGroup({
  label,
  rows,
  fileName,
}: {
  label: string;
  rows: readonly RowLocation[];
  fileName: string;
}): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const [rangeLimit, setRangeLimit] = useState(INITIAL_RANGE_COUNT);
  const sheets = useMemo(
    () =>
      [...groupBy(rows, (row) => row.sheet)].map(([{ name }, sheetRows]) => ({
        name,
        count: sheetRows.length,
        ranges: formatLineRanges(sheetRows.map((row) => row.line)),
      })),
    [rows],
  );
  return (
    <Column gap="none" role="group" aria-label={label}>
      <Row justify="space-between" align="baseline" wraps>
        <Text variant="control">{label}</Text>
        <Caption>{t('importPreview.rowCount', getCountOptions(rows.length))}</Caption>
      </Row>
      {sheets.map(({ name, count, ranges }, index) => (
        <Caption key={index}>
          {joinDetails(
            name !== fileName && name,
            t('importPreview.lines', { count, lines: ranges.slice(0, rangeLimit).join(', ') }),
          )}
        </Caption>
      ))}
      {sheets.some(({ ranges }) => ranges.length > rangeLimit) && (
        <Button
          label={t('importPreview.showMore')}
          variant="plain"
          onPress={() => setRangeLimit(rangeLimit + MORE_RANGE_COUNT)}
        />
      )}
    </Column>
  );
}

export function SkippedRowsCard({ rows, fileName }: { rows: readonly SkippedRow[]; fileName: string }): ReactNode {
  const { t } = useTranslation();
  const groups = useMemo(() => [...groupBy(rows, (row) => row.reason)], [rows]);
  if (groups.length === 0) return null;
  return (
    <Card title={t('importPreview.skipped')}>
      {groups.map(([reason, group]) => (
        <RowGroup key={reason} label={t(`importPreview.reasons.${reason}`)} rows={group} fileName={fileName} />
      ))}
    </Card>
  );
}

export function IgnoredValuesCard({
  records,
  fileName,
}: {
  records: readonly ImportRecord[];
  fileName: string;
}): ReactNode {
  const { t } = useTranslation();
  const groups = useMemo(() => {
    const values = records.flatMap(({ sheet, line, ignoredFields }) =>
      ignoredFields.map((field) => ({ sheet, line, field })),
    );
    return [...groupBy(values, (value) => value.field)];
  }, [records]);
  if (groups.length === 0) return null;
  return (
    <Card title={t('importPreview.ignored')}>
      <Caption>{t('importPreview.ignoredHint')}</Caption>
      {groups.map(([field, group]) => (
        <RowGroup key={field} label={t(`importMapping.fields.${field}`)} rows={group} fileName={fileName} />
      ))}
    </Card>
  );
}
