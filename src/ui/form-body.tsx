import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentStyle } from './screen';
import { CONTENT_COLUMN, createStylesHook, SPACE } from './theme';

/** Scrolls the focused field into view, and keeps `footer` above the keyboard. */
export function FormBody({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={styles.footerContent} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  footerContent: { ...CONTENT_COLUMN, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
