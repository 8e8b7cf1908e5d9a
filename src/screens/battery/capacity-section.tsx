import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fade } from '@/domain/battery/fade';
import type { CapacityTrend } from '@/domain/battery/trend';
import type { BatteryReport } from '@/logbook/battery/read-battery';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

import { ChartCard } from '../charts/chart-card';
import { buildCapacityChart, formatFade } from './describe-capacity';

function TrendCard({ trend }: { trend: CapacityTrend }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const chart = useMemo(() => buildCapacityChart(trend, t, formatter), [trend, t, formatter]);
  return <ChartCard chart={chart} emptyMessage={t('battery.chartEmpty')} />;
}

function FadeSummary({ fade }: { fade: Fade | null }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = fade && formatFade(formatter, fade);
  return (
    <Column gap="xs">
      <Text variant="heading">{values ? t('battery.fade', values) : t('battery.noFade')}</Text>
      <Text>{values ? t('battery.fadeDetail', values) : t('battery.noFadeDetail')}</Text>
    </Column>
  );
}

export function CapacitySection({ report: { trends, fade } }: { report: BatteryReport }): ReactNode {
  const { t } = useTranslation();
  if (trends.length === 0) {
    return <EmptyState icon={BatteryMedium} title={t('battery.emptyTitle')} message={t('battery.emptyMessage')} />;
  }
  return (
    <>
      <Card title={t('battery.observed')}>
        <FadeSummary fade={fade} />
        <Caption>{t('battery.observedDetail')}</Caption>
      </Card>
      {trends.map((trend) => (
        <TrendCard key={trend.source} trend={trend} />
      ))}
    </>
  );
}
