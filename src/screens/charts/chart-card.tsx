import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { isChartEmpty, type Chart } from '@/formats/chart/chart';
import { computeChartLayout } from '@/formats/chart/chart-layout';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { MAX_AXIS_FONT_SCALE } from '@/ui/charts/axes';
import { BreakdownChart } from '@/ui/charts/breakdown-chart';
import { EmptyChart } from '@/ui/charts/empty-chart';
import { SeriesChart } from '@/ui/charts/series-chart';
import { CONTENT_COLUMN } from '@/ui/theme';

import { usePlot } from './use-plot';

/** The window width that each label of the horizontal axis needs, with its share of the margins. */
const WIDTH_PER_LABEL = 76;

interface ChartCardProps {
  chart: Chart;
  /** Shown when the chart has no values. It says what to do next. */
  emptyMessage: string;
  /** Notes or controls below the chart. */
  children?: ReactNode;
}

function ChartBody({ chart }: { chart: Chart }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { data: Plot, isError, refetch } = usePlot();
  const labelWidth = WIDTH_PER_LABEL * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const maxLabelCount = Math.floor(Math.min(width, CONTENT_COLUMN.maxWidth) / labelWidth);
  const layout = useMemo(
    () => computeChartLayout(chart, { maxLabelCount, formatNumber }),
    [chart, maxLabelCount, formatNumber],
  );

  if (isError) {
    return (
      <EmptyChart message={t('charts.failed')}>
        <Button label={t('common.retry')} variant="tonal" onPress={refetch} />
      </EmptyChart>
    );
  }
  const values = chart.points.map(({ label, valueLabel }) => `${label}: ${valueLabel}`).join('; ');
  return (
    <View accessible role="img" aria-label={t('charts.description', { title: chart.title, values })}>
      {chart.kind === 'breakdown' ? (
        <BreakdownChart data={layout} Plot={Plot} />
      ) : (
        <SeriesChart kind={chart.kind} data={layout} Plot={Plot} />
      )}
    </View>
  );
}

/** The frame of every chart: a titled card with a text alternative, and empty and failed states. */
export function ChartCard({ chart, emptyMessage, children }: ChartCardProps): ReactNode {
  const isEmpty = isChartEmpty(chart);
  return (
    <Card title={chart.title} detail={isEmpty ? undefined : chart.detail}>
      {isEmpty ? <EmptyChart message={emptyMessage} /> : <ChartBody chart={chart} />}
      {children}
    </Card>
  );
}
