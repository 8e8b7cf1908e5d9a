import { useTranslation } from 'react-i18next';

import { undoImport } from '@/logbook/import/undo-import';
import { useWrite } from '@/state/use-write';
import { showToast } from '@/ui/toast';

export function useUndoImport(): (importId: string) => Promise<void> {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return async (importId) => {
    if (await runWrite(undoImport, importId)) showToast(t('importing.undone'));
  };
}
