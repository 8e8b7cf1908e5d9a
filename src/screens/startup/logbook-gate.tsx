import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { readSettings } from '@/logbook/settings';
import { LogbookContext } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { createQueryKey, refreshReads } from '@/state/query-client';
import { SettingsProvider } from '@/state/settings';
import { DialogProvider } from '@/ui/dialog';
import { useAreFontsReady } from '@/ui/fonts';
import { ProgressProvider } from '@/ui/progress';
import { ToastHost } from '@/ui/toast';

import { openLogbook } from './open-logbook';
import { RecoveryScreen } from './recovery-screen';

/** Opens the logbook behind the splash screen. Renders `children` once it is ready, or else the recovery screen. */
export function LogbookGate({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const areFontsReady = useAreFontsReady();
  const [attemptCount, setAttemptCount] = useState(0);
  const [damage, setDamage] = useState<Error | null>(null);
  const { data: logbook, error: openError } = useQuery({
    queryKey: createQueryKey('snapshot', openLogbook, [attemptCount]),
    queryFn: () => openLogbook(ports, setDamage),
  });
  const { data: settings, error: settingsError } = useQuery({
    queryKey: createQueryKey('live', readSettings, [attemptCount]),
    queryFn: logbook ? () => readSettings(logbook) : skipToken,
  });
  // A failed refresh of the settings keeps the last ones, so that an open form survives it.
  const failure = damage ?? openError ?? (settings ? null : settingsError);
  const isReady = areFontsReady && (settings !== undefined || failure !== null);

  useEffect(() => {
    if (isReady) ports.hideSplashScreen();
  }, [isReady, ports]);

  // Periods and due dates depend on today's date, which can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshReads(queryClient),
    );
    return () => subscription.remove();
  }, [queryClient]);

  function reopenLogbook(): void {
    setDamage(null);
    setAttemptCount((count) => count + 1);
  }

  function renderContent(): ReactNode {
    if (!isReady) return null;
    if (failure) return <RecoveryScreen error={failure} onReopen={reopenLogbook} />;
    return logbook && <LogbookContext value={logbook}>{children}</LogbookContext>;
  }

  return (
    <SettingsProvider settings={settings ?? DEFAULT_SETTINGS}>
      <DialogProvider>
        <ProgressProvider>{renderContent()}</ProgressProvider>
      </DialogProvider>
      <ToastHost />
    </SettingsProvider>
  );
}
