import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './icon';
import { Text } from './text';
import { CONTENT_COLUMN, CONTROL_HEIGHT, RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface ToastAction {
  label: string;
  onPress(): void;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar with the floating button above it, and a form's footer. */
const BOTTOM_CLEARANCE = 144;
/** The action moves below the message when it would leave less than this, times the font scale. */
const MIN_MESSAGE_WIDTH = 160;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'success',
    position: 'bottom',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Errors appear at the top, where the keyboard cannot cover them. */
export function showErrorToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'error', position: 'top', text1: message, props: { action }, visibilityTime: LONG_DURATION_MS });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastView({
  type,
  text1: message,
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isError = type === 'error';
  useAnnouncement(isVisible ? message : undefined);
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find its action.
  if (!isVisible) return null;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}
    >
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
        <Text variant="control" color="background">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="strong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastView {...params} />,
  error: (params) => <ToastView {...params} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACE.sm} bottomOffset={insets.bottom + BOTTOM_CLEARANCE} />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: CONTENT_COLUMN.maxWidth - 2 * SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    pointerEvents: 'box-none',
  },
  message: {
    minHeight: CONTROL_HEIGHT,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    pointerEvents: 'none',
  },
  action: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACE.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
