import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isChartEmpty, type Chart } from '@/formats/chart/chart';
import { computeChartLayout } from '@/formats/chart/chart-layout';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useAxisCharacterWidth } from '@/ui/charts/axes';
import { BreakdownChart } from '@/ui/charts/breakdown-chart';
import { EmptyChart } from '@/ui/charts/empty-chart';
import { SeriesChart } from '@/ui/charts/series-chart';

import { usePlot } from './use-plot';

/** The part of a chart's width that its padding and its vertical axis usually take. */
const NON_PLOT_WIDTH = 46;
/** Applies until the chart has been measured. */
const MIN_PLOT_WIDTH = 180;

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
  const [width, setWidth] = useState(0);
  const { data: Plot, isError, refetch } = usePlot();
  const widthInCharacters = Math.max(width - NON_PLOT_WIDTH, MIN_PLOT_WIDTH) / useAxisCharacterWidth();
  const layout = useMemo(
    () => computeChartLayout(chart, { widthInCharacters, formatNumber }),
    [chart, widthInCharacters, formatNumber],
  );

  if (isError) {
    return (
      <EmptyChart message={t('charts.failed')}>
        <Button label={t('common.retry')} variant="tonal" onPress={refetch} />
      </EmptyChart>
    );
  }
  const values = chart.points
    .filter(({ value }) => value !== null)
    .map(({ label, valueLabel }) => `${label}: ${valueLabel}`)
    .join('; ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('charts.description', { title: chart.title, values })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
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
