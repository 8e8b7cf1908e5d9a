import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { CONTROL_HEIGHT, createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  tonal: 'accent',
  danger: 'danger',
  plain: 'accent',
  pill: 'text',
} as const;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shares the spare width of a row. */
  grows?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, grows }: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant], grows && styles.grows]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant={variant === 'pill' ? 'control' : 'strong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, onPress }: { label: string; icon: LucideIcon; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon icon={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  grows: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
