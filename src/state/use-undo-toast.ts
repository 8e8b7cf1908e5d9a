import { useTranslation } from 'react-i18next';

import { applyUndo, type Undo } from '@/logbook/undo';
import { showToast } from '@/ui/toast';

import { useWrite } from './use-write';

export function useUndoToast(): (message: string, ...undos: Undo[]) => void {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (message, ...undos) =>
    showToast(message, { label: t('common.undo'), onPress: () => runWrite(applyUndo, ...undos) });
}
