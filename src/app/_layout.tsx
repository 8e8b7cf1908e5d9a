import { ScreenErrorBoundary } from '@/screens/startup/error-screens';

export { RootLayout as default } from '@/screens/navigation/root-layout';

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

// Catches errors in the layouts, which no screen's boundary covers.
export const ErrorBoundary = ScreenErrorBoundary;
