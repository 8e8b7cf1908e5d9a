import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../text';
import { createStylesHook, SPACE } from '../theme';
import { Axes, useAxisCharacterWidth } from './axes';
import type { Mark, PlotData, PlotProps } from './plot-data';

const CHART_HEIGHT = 150;
/** A drag belongs to the chart when it moves this far horizontally first, and otherwise to the scroll view. */
const DRAG_THRESHOLD = 8;

interface SeriesChartProps {
  kind: 'bar' | 'line';
  data: PlotData;
  /** Undefined while the chart engine loads. */
  Plot: ComponentType<PlotProps> | undefined;
}

function findNearestMark(marks: readonly Mark[], x: number): Mark {
  return marks.reduce((nearest, mark) => (Math.abs(mark.x - x) < Math.abs(nearest.x - x) ? mark : nearest));
}

/** Stands above the chart, clear of the finger. The two spacers keep it inside the card. */
function Tooltip({ mark }: { mark: Mark }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tooltipTrack}>
      <View style={{ flexGrow: mark.x }} />
      <View style={styles.tooltip}>
        <Text variant="caption" color="background" align="center">
          {mark.label}
        </Text>
        <Text variant="strong" color="background" align="center">
          {mark.valueLabel}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - mark.x }} />
    </View>
  );
}

/** Axes around a plot. A tap or a horizontal drag shows the nearest value, and tapping that value again hides it. */
export function SeriesChart({ kind, data, Plot }: SeriesChartProps): ReactNode {
  const styles = useStyles();
  const characterWidth = useAxisCharacterWidth();
  const [plotWidth, setPlotWidth] = useState(1);
  const [touchedMark, setTouchedMark] = useState<Mark | null>(null);
  const selectedMark = touchedMark && data.marks.includes(touchedMark) ? touchedMark : null;

  // The labels take their room from the padding and not from the canvas, because a resized canvas is slow to redraw.
  const left = Math.max(...data.yTicks.map((tick) => tick.label.length)) * characterWidth + SPACE.sm;
  const padding = useMemo(() => ({ top: SPACE.sm, right: SPACE.sm, bottom: SPACE.xl, left }), [left]);

  function selectMark({ x }: { x: number }): void {
    setTouchedMark(findNearestMark(data.marks, x / plotWidth));
  }

  function toggleMark({ x }: { x: number }): void {
    const mark = findNearestMark(data.marks, x / plotWidth);
    setTouchedMark((previousMark) => (mark === previousMark ? null : mark));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectMark),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(toggleMark),
  );

  return (
    <View style={styles.chart}>
      <View style={[styles.layer, padding]}>
        <Axes xTicks={data.xTicks} yTicks={data.yTicks} />
        {selectedMark && <View style={[styles.cursor, { left: `${selectedMark.x * 100}%` }]} />}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        {Plot && <Plot kind={kind} data={data} padding={padding} />}
      </View>
      {selectedMark && <Tooltip mark={selectedMark} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={[styles.touchArea, padding]} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)} />
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { height: CHART_HEIGHT },
  layer: { position: 'absolute', pointerEvents: 'none' },
  touchArea: { position: 'absolute' },
  cursor: { position: 'absolute', top: -SPACE.sm, bottom: 0, width: 2, marginLeft: -1, backgroundColor: colors.text },
  tooltipTrack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
    backgroundColor: colors.text,
  },
}));
