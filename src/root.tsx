import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/screens/startup/app-providers';
import type { Ports } from '@/state/ports';

const routes = require.context('./app');

/** `children` are rendered above the routes, with access to the logbook. */
export function Root({ ports, children }: { ports: Ports; children?: ReactNode }): ReactNode {
  return (
    <AppProviders ports={ports}>
      {children}
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
