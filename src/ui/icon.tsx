import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, useColors, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color="accent" size={24} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
}));
