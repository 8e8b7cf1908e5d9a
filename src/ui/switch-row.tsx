import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch: the platform's own control alone is smaller than a touch target. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text>{label}</Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  track: { width: 48, padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
