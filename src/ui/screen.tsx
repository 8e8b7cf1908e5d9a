import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Row } from './layout';
import { Caption, Text } from './text';
import { CONTENT_COLUMN, createStylesHook, SPACE } from './theme';

/** The actions move to a second line when they would leave less than this, times the font scale. */
const MIN_TITLE_ROW_WIDTH = 140;

interface ScreenProps {
  title: string;
  /** Quiet text after the title, cut to the width that is left. */
  subtitle?: string;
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

export function Screen({ title, subtitle, kind, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, kind === 'tab' && styles.tabHeader]}>
        <Row gap="xs" style={[styles.titleRow, kind !== 'tab' && { flexBasis: MIN_TITLE_ROW_WIDTH * fontScale }]}>
          {kind === 'detail' && <IconButton label={t('common.back')} icon={ChevronLeft} onPress={closeScreen} />}
          {kind === 'modal' && <IconButton label={t('common.close')} icon={X} onPress={closeScreen} />}
          <Text variant={kind === 'tab' ? 'title' : 'subheading'} role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Caption align="right" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Caption>
          )}
        </Row>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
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
  titleRow: { flexGrow: 1, flexShrink: 1 },
  subtitle: { flex: 1, marginLeft: SPACE.sm },
  actions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
}));
