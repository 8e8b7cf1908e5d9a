import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '@/state/settings';
import { useColors } from '@/ui/theme';

import { useDueExpenses } from '../expense/use-due-expenses';

export function RootLayout(): ReactNode {
  useDueExpenses();
  const { isOnboarded } = useSettings();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.line,
      notification: colors.danger,
    },
  };

  // Forms slide up but are not native modals, under which the app's toasts and dialogs would be hidden on iOS.
  function getAnimation(routeName: string): 'none' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced) return 'none';
    return routeName.startsWith('(forms)') ? 'slide_from_bottom' : 'default';
  }

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={({ route }) => ({ headerShown: false, animation: getAnimation(route.name) })}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
