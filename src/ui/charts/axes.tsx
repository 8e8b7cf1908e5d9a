import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Caption } from '../text';
import { createStylesHook, SPACE } from '../theme';
import type { AxisTick } from './plot-data';

const AXIS_FONT_SIZE = 12;
const CHARACTER_WIDTH = 7.4;
/** Larger axis labels would leave no room for the plot. The values are also available by touch, at full size. */
const MAX_AXIS_FONT_SCALE = 1.4;
const LABEL_BOX = { width: 120, height: 28 };

export function useAxisCharacterWidth(): number {
  return CHARACTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
}

function AxisLabel({ text, align }: { text: string; align: 'center' | 'right' }): ReactNode {
  return (
    <Caption align={align} numberOfLines={1} maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} style={useStyles().label}>
      {text}
    </Caption>
  );
}

/** Fills the plot area with grid lines, and puts the labels outside it. */
export function Axes({ xTicks, yTicks }: { xTicks: readonly AxisTick[]; yTicks: readonly AxisTick[] }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {yTicks.map(({ fraction, label }, index) => (
        <View key={`y${index}`} style={[styles.gridLine, { bottom: `${fraction * 100}%` }]}>
          <View style={styles.yLabel}>
            <AxisLabel text={label} align="right" />
          </View>
        </View>
      ))}
      {xTicks.map(({ fraction, label }, index) => (
        <View key={`x${index}`} style={[styles.xLabel, { left: `${fraction * 100}%` }]}>
          <AxisLabel text={label} align="center" />
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, marginBottom: -1, backgroundColor: colors.line },
  label: { fontSize: AXIS_FONT_SIZE },
  yLabel: {
    ...LABEL_BOX,
    position: 'absolute',
    top: -LABEL_BOX.height / 2,
    left: -LABEL_BOX.width - SPACE.sm,
    justifyContent: 'center',
  },
  xLabel: {
    ...LABEL_BOX,
    position: 'absolute',
    top: '100%',
    marginLeft: -LABEL_BOX.width / 2,
    justifyContent: 'center',
  },
}));
