import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_KINDS } from '@/formats/import/fields';
import type { ImportRecord, RecordContent } from '@/formats/import/records/record';
import { getAmounts } from '@/formats/import/records/summary';
import { joinDetails } from '@/i18n/formatter';
import type { ImportPreview } from '@/logbook/import/preview-import';
import { useFormatter, useSettings } from '@/state/settings';
import { Card, Divider } from '@/ui/card';
import { Stat, StatRow } from '@/ui/figures';
import { Column } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

import { useAmountsFormatter } from './use-amounts-formatter';

const FIRST_RECORD_COUNT = 3;

export function TotalsCard({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatter();
  const formatAmounts = useAmountsFormatter();
  const { totals, dateRange } = preview.summary;
  if (!dateRange) {
    return (
      <Card title={t('importPreview.totals')}>
        <Text color="muted">{t('importPreview.nothingNew')}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('importPreview.totals')} detail={formatDateRange(dateRange)}>
      <StatRow>
        {RECORD_KINDS.filter((kind) => totals[kind].count > 0).map((kind) => (
          <Stat key={kind} label={t(`transfer.kinds.${kind}`)} value={formatNumber(totals[kind].count)}>
            <Text variant="label">{formatAmounts(totals[kind])}</Text>
          </Stat>
        ))}
      </StatRow>
      {!preview.hasAllAnswers && <Caption>{t('importPreview.provisional')}</Caption>}
    </Card>
  );
}

function RecordView({ record: { moment, content } }: { record: ImportRecord }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const formatter = useFormatter();
  const formatAmounts = useAmountsFormatter();
  const formatOdometer = (odometerKm: number | null): string | false =>
    odometerKm !== null && formatter.formatOdometer(odometerKm);
  const formatLevels = (...levels: (number | null)[]): string | false =>
    levels.some((level) => level !== null) && levels.map((level) => formatter.formatPercent(level)).join(' → ');

  /** The name of the record, then its details. */
  function describeContent({ kind, facts }: RecordContent): (string | null | false)[] {
    switch (kind) {
      case 'rides':
        return [
          t('eventKinds.ride'),
          formatLevels(facts.startPct, facts.endPct),
          formatOdometer(facts.endOdometerKm),
          facts.note,
        ];
      case 'charges':
        return [
          t('eventKinds.charge'),
          facts.locationLabel,
          formatLevels(facts.startPct, facts.endPct),
          formatOdometer(facts.odometerKm),
          facts.note,
        ];
      case 'readings':
        return [t('eventKinds.update'), formatOdometer(facts.odometerKm), formatLevels(facts.batteryPct)];
      case 'jobs':
        return [facts.title, formatOdometer(facts.odometerKm), facts.note];
      case 'expenses':
        return [t(`categories.${facts.category}`), facts.note];
    }
  }

  const [name, ...details] = describeContent(content);
  return (
    <Column gap="none">
      <Text variant="control">{joinDetails(name, formatAmounts(getAmounts(content, currency)))}</Text>
      <Caption numberOfLines={3}>
        {joinDetails(
          formatter.formatDate(moment.localDate),
          moment.localTime && formatter.formatTime(moment.localTime),
          ...details,
        )}
      </Caption>
    </Column>
  );
}

export function FirstRecordsCard({ records }: { records: readonly ImportRecord[] }): ReactNode {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <Card title={t('importPreview.firstRecords')}>
      {records.slice(0, FIRST_RECORD_COUNT).map((record, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <RecordView record={record} />
        </Fragment>
      ))}
    </Card>
  );
}
