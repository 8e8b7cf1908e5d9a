import { useQueryClient } from '@tanstack/react-query';

import { restoreBackup } from '@/logbook/backup/restore-backup';
import { readContentSummary } from '@/logbook/backup/summarize-contents';
import { useLogbook } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { refreshReads } from '@/state/query-client';
import { useSettings } from '@/state/settings';

import { useRestoreFlow, type RestoreFlow } from './use-restore-flow';

export function useRestoreLogbook(): RestoreFlow {
  const logbook = useLogbook();
  const { database } = usePorts();
  const { isOnboarded } = useSettings();
  const queryClient = useQueryClient();
  return useRestoreFlow({
    readSummary: async () => (isOnboarded ? readContentSummary(logbook) : null),
    replaceData: (source, reportProgress) => restoreBackup(logbook, database, source, reportProgress),
    onReplaced: () => refreshReads(queryClient),
  });
}
