import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS, useColors, type Tone } from './theme';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  /** Draws a paler bar up to this fraction, for the upper end of a span. */
  upperFraction?: number;
  tone?: Tone;
}

/** Decorative: its figure must also be given as text. */
export function Meter({ fraction, upperFraction, tone = 'accent' }: MeterProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  return (
    <View aria-hidden style={styles.track}>
      {upperFraction !== undefined && (
        <View style={[styles.bar, styles.pale, { backgroundColor, width: `${upperFraction * 100}%` }]} />
      )}
      <View style={[styles.bar, { backgroundColor, width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 10, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
  bar: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  pale: { opacity: 0.3 },
}));
