import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F6F4',
  surface: '#FFFFFF',
  sunken: '#E7EDE9',
  raised: '#FFFFFF',
  text: '#101B16',
  muted: '#55635C',
  line: '#D8E0DB',
  accent: '#0A7350',
  onAccent: '#FFFFFF',
  accentTint: '#DDF3E8',
  warning: '#8A5300',
  warningTint: '#FDEFD3',
  danger: '#B3261E',
  dangerTint: '#FCE6E3',
  series: '#2563C9',
  scrim: '#101B1680',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0C1310',
  surface: '#17211C',
  sunken: '#233029',
  raised: '#3B4D43',
  text: '#ECF3EF',
  muted: '#9DADA4',
  line: '#2A3831',
  accent: '#56DBA2',
  onAccent: '#052116',
  accentTint: '#15392A',
  warning: '#F4BE5E',
  warningTint: '#3A2C0F',
  danger: '#FF9A90',
  dangerTint: '#43201C',
  series: '#86B3FF',
  scrim: '#000000A6',
};

/** A colour with a meaning. Each has a tint to stand on. */
export type Tone = 'accent' | 'warning' | 'danger';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 14, card: 20, pill: 999 } as const;
export const FONT_SIZE = { caption: 13, body: 15, subheading: 18, heading: 20, title: 30, hero: 40 } as const;
export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** Centres content in a readable column on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the style sheet once for each colour scheme, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
