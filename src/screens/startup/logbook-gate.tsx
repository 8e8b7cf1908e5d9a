import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Logbook } from '@/logbook/logbook';
import { readSettings } from '@/logbook/settings';
import { LogbookContext } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { createQueryKey, refreshReads } from '@/state/query-client';
import { SettingsProvider } from '@/state/settings';
import { AsyncContent } from '@/ui/async-content';
import { DialogProvider } from '@/ui/dialog';
import { useAreFontsReady } from '@/ui/fonts';
import { ProgressProvider } from '@/ui/progress';
import { ToastHost } from '@/ui/toast';

/** Opens the logbook behind the splash screen, and renders `children` once it is ready. */
export function LogbookGate({ children }: { children: ReactNode }): ReactNode {
  const { database, getNow, createId, hideSplashScreen } = usePorts();
  const queryClient = useQueryClient();
  const areFontsReady = useAreFontsReady();
  const logbookResult = useQuery({
    queryKey: createQueryKey('snapshot', database, []),
    queryFn: async (): Promise<Logbook> => ({ ...(await database.openRepository()), getNow, createId }),
  });
  const logbook = logbookResult.data;
  const settingsResult = useQuery({
    queryKey: createQueryKey('live', readSettings, []),
    queryFn: logbook ? () => readSettings(logbook) : skipToken,
  });
  const settings = settingsResult.data;
  const failedResult = [logbookResult, settingsResult].find((result) => result.isError);
  const isReady = areFontsReady && (settings !== undefined || failedResult !== undefined);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  // Periods and due dates depend on today's date, which can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshReads(queryClient),
    );
    return () => subscription.remove();
  }, [queryClient]);

  if (!isReady) return null;
  return (
    <SettingsProvider settings={settings ?? DEFAULT_SETTINGS}>
      <DialogProvider>
        <ProgressProvider>
          {logbook && settings ? (
            <LogbookContext value={logbook}>{children}</LogbookContext>
          ) : (
            failedResult && <AsyncContent<unknown> result={failedResult}>{() => null}</AsyncContent>
          )}
        </ProgressProvider>
      </DialogProvider>
      <ToastHost />
    </SettingsProvider>
  );
}
