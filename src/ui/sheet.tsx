import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { CONTENT_COLUMN, createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';

const TRANSITION_MS = 50;

/**
 * iOS presents and dismisses a modal asynchronously, even with no animation. Until it has finished, it refuses
 * another modal, and closes a share sheet together with the modal under it.
 */
export function waitForSheetTransition(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, TRANSITION_MS));
}

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A modal panel at the bottom of the screen, open while it is mounted. It does not avoid the keyboard.
 * It has no animation, because iOS cannot present one modal while another is still closing.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  panel: {
    ...CONTENT_COLUMN,
    flexGrow: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xl },
}));
