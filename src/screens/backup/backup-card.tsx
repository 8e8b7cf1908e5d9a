import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Metadata } from '@/domain/metadata';
import { getLocalDate } from '@/domain/moment';
import { joinDetails } from '@/i18n/formatter';
import { readBackupStatus } from '@/logbook/backup/backup-status';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';

import { openScreen } from '../shared/routes';
import { useRestoreLogbook } from './use-restore-logbook';
import { useSaveBackup } from './use-save-backup';

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const status = useRead(readBackupStatus).data;
  const safetyCopy = status?.safetyCopy;
  const saveBackup = useSaveBackup();
  const { restoreFile, restoreSafetyCopy } = useRestoreLogbook();

  function describeLastBackup({ lastBackupAt, unbackedSince }: Metadata): string {
    if (lastBackupAt === null) return t('backup.never');
    const date = formatDate(getLocalDate(lastBackupAt));
    return joinDetails(t('backup.last', { date }), unbackedSince !== null && t('backup.changedSince'));
  }

  return (
    <Card title={t('backup.title')}>
      <MenuRow
        label={t('backup.save')}
        detail={status && describeLastBackup(status)}
        icon={Save}
        onPress={saveBackup}
      />
      <MenuRow label={t('restore.action')} detail={t('restore.detail')} icon={ArchiveRestore} onPress={restoreFile} />
      {safetyCopy && (
        <MenuRow
          label={t('restore.revert')}
          detail={t('restore.revertDetail', { date: formatDate(getLocalDate(safetyCopy.createdAt)) })}
          icon={Undo2}
          onPress={() => restoreSafetyCopy(safetyCopy)}
        />
      )}
      <MenuRow label={t('erase.action')} icon={Trash} isDestructive onPress={() => openScreen('/erase')} />
    </Card>
  );
}
