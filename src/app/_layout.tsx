import { ScreenErrorBoundary } from '@/screens/startup/error-screens';

export { RootLayout as default } from '@/screens/navigation/root-layout';

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };
