import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Save from 'lucide-react-native/icons/save';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recoverFromBackup } from '@/logbook/backup/restore-backup';
import { DatabaseError } from '@/logbook/errors';
import { usePorts } from '@/state/ports';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useDialog } from '@/ui/dialog';
import { MenuRow } from '@/ui/menu-row';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showErrorToast } from '@/ui/toast';

import { useExclusiveAction } from '../shared/use-exclusive-action';
import { useRestoreFlow } from '../backup/use-restore-flow';

interface RecoveryScreenProps {
  error: Error;
  onReopen(): void;
}

export function RecoveryScreen({ error, onReopen }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { database, files } = usePorts();
  const showDialog = useDialog();
  const reason = error instanceof DatabaseError ? error.code : 'unknown';

  const { restoreFile } = useRestoreFlow({
    readSummary: async () => null,
    replaceData: (source, reportProgress) => recoverFromBackup(database, source, reportProgress),
    onReplaced: async () => onReopen(),
  });

  const saveFile = useExclusiveAction(async () => {
    try {
      const bytes = await database.readFile();
      if (bytes.length === 0) showErrorToast(t('recovery.noFile'));
      else await files.shareFile({ baseName: 'ev-logbook', extension: 'db', chunks: [bytes] });
    } catch {
      showErrorToast(t('recovery.saveFileFailed'));
    }
  });

  async function startEmpty(): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      actions: [{ value: true, label: t('recovery.startEmptyConfirm'), variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await database.rebuildFile(() => Promise.resolve()).then(onReopen, () => showErrorToast(t('errors.writeFailed')));
  }

  return (
    <Screen kind="tab" title={t('recovery.title')}>
      <ScrollContent>
        <Notice icon={TriangleAlert} tone="warning" message={t(`recovery.reasons.${reason}`)}>
          <Text>{t(`recovery.advice.${reason}`)}</Text>
        </Notice>
        <Card>
          <MenuRow
            label={t('recovery.saveFile')}
            detail={t('recovery.saveFileDetail')}
            icon={Save}
            onPress={saveFile}
          />
          <MenuRow
            label={t('restore.action')}
            detail={t('restore.detail')}
            icon={ArchiveRestore}
            onPress={restoreFile}
          />
          <MenuRow label={t('recovery.startEmpty')} icon={FilePlus} isDestructive onPress={startEmpty} />
        </Card>
        <Button label={t('recovery.retry')} variant="tonal" onPress={onReopen} />
      </ScrollContent>
    </Screen>
  );
}
