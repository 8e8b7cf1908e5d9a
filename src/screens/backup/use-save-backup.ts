import { useTranslation } from 'react-i18next';

import { BackupError } from '@/formats/backup/backup-error';
import { recordBackup } from '@/logbook/backup/backup-status';
import { createBackup } from '@/logbook/backup/create-backup';
import { useLogbook } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';
import { useProgress } from '@/ui/progress';
import { showErrorToast, showToast } from '@/ui/toast';

import { describeBackupError } from './describe-errors';
import { useExclusiveAction } from '../shared/use-exclusive-action';

export function useSaveBackup(): () => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { files } = usePorts();
  const logbook = useLogbook();
  const runWrite = useWrite();
  const runWithProgress = useProgress();
  const showDialog = useDialog();

  // The share sheet does not report whether it was cancelled, and a backup date that is wrong would cost records.
  function confirmSaved(): Promise<true | null> {
    return showDialog({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      actions: [{ value: true, label: t('backup.confirmSaved') }],
      cancelLabel: t('backup.confirmNotSaved'),
    });
  }

  async function saveBackup(): Promise<void> {
    try {
      const backup = await runWithProgress(t('backup.saving'), (report) => createBackup(logbook, report));
      if (!backup) return;
      await files.shareFile(backup.file);
      if ((await confirmSaved()) && (await runWrite(recordBackup, backup.createdAt))) showToast(t('backup.saved'));
    } catch (error) {
      if (error instanceof BackupError) showErrorToast(describeBackupError(error, t, formatter));
      else showErrorToast(t('backup.saveFailed'), { label: t('common.retry'), onPress: saveBackup });
    }
  }

  return useExclusiveAction(saveBackup);
}
