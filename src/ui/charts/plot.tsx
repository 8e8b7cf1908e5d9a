import { memo, type ReactNode } from 'react';
import { AreaRange, Bar, CartesianChart, HorizontalBar, Line, Scatter, type PointsArray } from 'victory-native';

import { useColors } from '../theme';
import { BREAKDOWN_BAR_HEIGHT, type PlotProps } from './plot-data';

const BAR_SHARE_OF_SLOT = 0.7;
const MAX_BAR_WIDTH = 36;
const MAX_DOTTED_MARK_COUNT = 30;
const LONE_BAND_WIDTH = 16;
const UNIT_DOMAIN: [number, number] = [0, 1];
const TOP_CORNERS = { topLeft: 5, topRight: 5 };
const ALL_CORNERS = { ...TOP_CORNERS, bottomLeft: 5, bottomRight: 5 };
// The frame draws the axes as native views, whose text follows the system's font size.
const HIDDEN_AXES = { yAxis: [{ tickCount: 0, lineWidth: 0 }] };

function BarPlot({ data: { marks, zeroY }, padding }: PlotProps): ReactNode {
  const { accent } = useColors();
  const rows = marks.map(({ x, y }) => ({ x, extent: y === null ? null : y - zeroY }));
  return (
    <CartesianChart
      {...HIDDEN_AXES}
      data={rows}
      xKey="x"
      yKeys={['extent']}
      // victory-native rounds a y domain outwards, which would move the baseline. A viewport stays exact.
      domain={{ x: UNIT_DOMAIN, y: [-1, 1] }}
      viewport={{ y: [-zeroY, 1 - zeroY] }}
      padding={padding}
    >
      {({ points, chartBounds }) => (
        <Bar
          points={points.extent}
          chartBounds={chartBounds}
          barWidth={Math.min(MAX_BAR_WIDTH, ((chartBounds.right - chartBounds.left) / rows.length) * BAR_SHARE_OF_SLOT)}
          roundedCorners={TOP_CORNERS}
          color={accent}
        />
      )}
    </CartesianChart>
  );
}

/** A band around a single point would have no area. */
function widenLonePoint(points: PointsArray): PointsArray {
  if (points.length > 1) return points;
  return points.flatMap((point) => [-0.5, 0.5].map((side) => ({ ...point, x: point.x + side * LONE_BAND_WIDTH })));
}

function LinePlot({ data: { marks }, padding }: PlotProps): ReactNode {
  const { series } = useColors();
  const hasBand = marks.some((mark) => mark.lowY !== null);
  return (
    <CartesianChart
      {...HIDDEN_AXES}
      data={marks.map(({ x, y, lowY, highY }) => ({ x, y, lowY, highY }))}
      xKey="x"
      yKeys={['y', 'lowY', 'highY']}
      domain={{ x: UNIT_DOMAIN, y: UNIT_DOMAIN }}
      padding={padding}
      // Outside the clip, so that a dot on the edge of the plot area stays whole.
      renderOutside={({ points }) => (
        <>
          <Line points={points.y} color={series} strokeWidth={2.5} strokeJoin="round" strokeCap="round" />
          <Scatter points={points.y} color={series} radius={marks.length > MAX_DOTTED_MARK_COUNT ? 2 : 3.5} />
        </>
      )}
    >
      {({ points }) =>
        hasBand && (
          <AreaRange
            upperPoints={widenLonePoint(points.highY)}
            lowerPoints={widenLonePoint(points.lowY)}
            color={series}
            opacity={0.18}
            connectMissingData
          />
        )
      }
    </CartesianChart>
  );
}

function BreakdownPlot({ data: { marks, zeroY }, padding }: PlotProps): ReactNode {
  const { accent } = useColors();
  return (
    <CartesianChart
      {...HIDDEN_AXES}
      orientation="horizontal"
      data={marks.map(({ label, y }) => ({ label, extent: y === null ? null : y - zeroY }))}
      xKey="label"
      yKeys={['extent']}
      domain={{ x: [-zeroY, 1 - zeroY] }}
      padding={padding}
    >
      {({ points, chartBounds }) => {
        const rowHeight = (chartBounds.bottom - chartBounds.top) / marks.length;
        const getBarCenter = (index: number): number =>
          chartBounds.top + (index + 1) * rowHeight - BREAKDOWN_BAR_HEIGHT / 2;
        return (
          <HorizontalBar
            points={points.extent.map((point, index) => ({ ...point, y: getBarCenter(index) }))}
            chartBounds={chartBounds}
            barWidth={BREAKDOWN_BAR_HEIGHT}
            roundedCorners={ALL_CORNERS}
            color={accent}
          />
        );
      }}
    </CartesianChart>
  );
}

const PLOTS = { bar: BarPlot, line: LinePlot, breakdown: BreakdownPlot };

/** Draws the marks of a chart. Import this module only after the chart engine has loaded. */
export const Plot = memo(function Plot(props: PlotProps): ReactNode {
  const KindPlot = PLOTS[props.kind];
  return <KindPlot {...props} />;
});
