import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT, FONT_SIZE, useColors, type ColorName } from './theme';

const variants = StyleSheet.create({
  hero: { fontFamily: FONT.bold, fontSize: FONT_SIZE.hero, letterSpacing: -1 },
  title: { fontFamily: FONT.bold, fontSize: FONT_SIZE.title, letterSpacing: -0.6 },
  heading: { fontFamily: FONT.semibold, fontSize: FONT_SIZE.heading, letterSpacing: -0.2 },
  subheading: { fontFamily: FONT.semibold, fontSize: FONT_SIZE.subheading },
  strong: { fontFamily: FONT.semibold, fontSize: FONT_SIZE.body },
  control: { fontFamily: FONT.medium, fontSize: FONT_SIZE.body },
  body: { fontFamily: FONT.regular, fontSize: FONT_SIZE.body },
  unit: { fontFamily: FONT.regular, fontSize: FONT_SIZE.subheading, letterSpacing: 0 },
  label: { fontFamily: FONT.medium, fontSize: FONT_SIZE.caption },
  caption: { fontFamily: FONT.regular, fontSize: FONT_SIZE.caption, letterSpacing: 0 },
});

type Variant = keyof typeof variants;

// As in the platforms' own type scales, the largest styles grow less than body text.
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { hero: 1.3, title: 1.4 };

// Text in a row wraps instead of pushing its neighbours off the screen.
const styles = StyleSheet.create({ shrinkable: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });

interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.shrinkable, variants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

/** Quiet secondary text. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}
