import { useMemo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../text';
import { SPACE } from '../theme';
import { BREAKDOWN_BAR_HEIGHT, type PlotData, type PlotProps } from './plot-data';

const LINE_HEIGHT = 19;
/** Above this font scale, a label and its value do not fit on one line. */
const MAX_INLINE_FONT_SCALE = 1.3;
/** The canvas always has room for this many rows and is clipped, because a resized canvas is slow to redraw. */
const MIN_CANVAS_ROW_COUNT = 6;

interface BreakdownChartProps {
  data: PlotData;
  /** Undefined while the chart engine loads. */
  Plot: ComponentType<PlotProps> | undefined;
}

/** One row per mark: its label and value, above a horizontal bar. */
export function BreakdownChart({ data, Plot }: BreakdownChartProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE;
  const rowHeight = SPACE.sm + (isInline ? 1 : 2) * LINE_HEIGHT * fontScale + SPACE.xs + BREAKDOWN_BAR_HEIGHT;
  const spareHeight = Math.max(0, MIN_CANVAS_ROW_COUNT - data.marks.length) * rowHeight;
  const padding = useMemo(() => ({ top: 0, right: 0, bottom: spareHeight, left: 0 }), [spareHeight]);
  return (
    <View style={styles.chart}>
      <View style={[styles.canvas, { bottom: -spareHeight }]}>
        {Plot && <Plot kind="breakdown" data={data} padding={padding} />}
      </View>
      {data.marks.map(({ label, valueLabel }) => (
        <View key={label} style={[styles.row, isInline && styles.inlineRow, { height: rowHeight }]}>
          <Text color="muted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
          <Text variant="strong" numberOfLines={1} style={styles.value}>
            {valueLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: -SPACE.sm, overflow: 'hidden' },
  canvas: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: { paddingTop: SPACE.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: SPACE.sm },
  value: { flexShrink: 0 },
});
