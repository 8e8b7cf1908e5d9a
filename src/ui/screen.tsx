import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Text } from './text';
import { CONTENT_COLUMN, createStylesHook, SPACE } from './theme';

// Both grow with the font scale, so that large text moves the actions to a second line.
const MIN_TITLE_WIDTH = 80;
const MAX_ACTIONS_WIDTH_PCT = 55;

interface ScreenProps {
  title: string;
  /** A `tab` has a large title, a `detail` has a back button, and a `modal` has a close button. */
  kind: 'tab' | 'detail' | 'modal';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen opened by a link has no screen under it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, kind, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const actionsWidthPct = Math.min(MAX_ACTIONS_WIDTH_PCT * fontScale, 100);
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, kind === 'tab' && styles.tabHeader]}>
        {kind === 'detail' && <IconButton label={t('common.back')} icon={ChevronLeft} onPress={closeScreen} />}
        {kind === 'modal' && <IconButton label={t('common.close')} icon={X} onPress={closeScreen} />}
        <Text
          variant={kind === 'tab' ? 'title' : 'subheading'}
          role="heading"
          numberOfLines={2}
          style={[styles.title, kind !== 'tab' && { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {title}
        </Text>
        <View style={[styles.actions, { maxWidth: `${actionsWidthPct}%` }]}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** The padding of a screen's scrolling content. It keeps the end clear of the home bar. */
export function useContentStyle(extraBottomPadding = 0): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...CONTENT_COLUMN,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: insets.bottom + SPACE.xl + extraBottomPadding,
  };
}

export function ScrollContent({
  extraBottomPadding,
  children,
}: {
  extraBottomPadding?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={useContentStyle(extraBottomPadding)}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...CONTENT_COLUMN,
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  tabHeader: { minHeight: 68, paddingLeft: SPACE.lg, paddingTop: SPACE.lg },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
