import { useTranslation } from 'react-i18next';

import { undoImport } from '@/logbook/import/undo-import';
import { useWrite } from '@/state/use-write';
import { useProgress } from '@/ui/progress';
import { showToast } from '@/ui/toast';

export function useUndoImport(): (importId: string) => Promise<void> {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const runWithProgress = useProgress();
  return async (importId) => {
    const result = await runWrite((logbook) =>
      runWithProgress(t('importing.undoConfirm'), (report) => undoImport(logbook, importId, report)),
    );
    const isCancelled = result?.value === null;
    if (result && !isCancelled) showToast(t('importing.undone'));
  };
}
