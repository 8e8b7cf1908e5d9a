import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LogbookError } from '@/logbook/errors';
import { showErrorToast } from '@/ui/toast';

import { useLogbook, type UseCase } from './logbook';
import { refreshReads } from './query-client';

/** Resolves to null when the write failed. The owner has then been shown the error. */
type RunWrite = <Args extends unknown[], Result>(
  writeData: UseCase<Args, Result>,
  ...args: Args
) => Promise<{ value: Result } | null>;

export function useWrite(): RunWrite {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const queryClient = useQueryClient();
  return useCallback<RunWrite>(
    async (writeData, ...args) => {
      try {
        const value = await writeData(logbook, ...args);
        await refreshReads(queryClient);
        return { value };
      } catch (error) {
        showErrorToast(t(error instanceof LogbookError ? `errors.${error.code}` : 'errors.writeFailed'));
        return null;
      }
    },
    [logbook, queryClient, t],
  );
}
