import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { EntryTableName } from '@/domain/tables';
import { deleteEntry } from '@/logbook/delete-entry';
import type { Undo } from '@/logbook/undo';
import { useUndoToast } from '@/state/use-undo-toast';
import { useWrite } from '@/state/use-write';

import type { FormAction } from '../form/form-shell';

/** A form's Delete button. It asks nothing, and offers Undo, which also reverses whatever `onDeleted` wrote. */
export function useDeleteAction(
  table: EntryTableName,
  id: string,
  message: string,
  onDeleted?: () => Promise<Undo>,
): FormAction {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const showUndoToast = useUndoToast();
  return {
    label: t('common.delete'),
    icon: Trash,
    variant: 'danger',
    async onPress() {
      const deletion = await runWrite(deleteEntry, table, id);
      if (deletion) showUndoToast(message, deletion.value, (await onDeleted?.()) ?? {});
      return deletion !== null;
    },
  };
}
