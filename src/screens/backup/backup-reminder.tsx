import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/moment';
import { dismissBackupReminder, readBackupStatus } from '@/logbook/backup/backup-status';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Caption } from '@/ui/text';

import { useSaveBackup } from './use-save-backup';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const status = useRead(readBackupStatus).data;
  const runWrite = useWrite();
  const saveBackup = useSaveBackup();
  if (!status?.isReminderDue || status.unbackedSince === null) return null;
  return (
    <Card aria-label={t('backup.reminderTitle')}>
      <Column gap="none">
        <Row gap="md">
          <Icon icon={Save} color="muted" />
          <Caption>{t('backup.reminder', { date: formatDate(getLocalDate(status.unbackedSince)) })}</Caption>
        </Row>
        <Row justify="flex-end" wraps>
          <Button label={t('backup.remindLater')} variant="plain" onPress={() => runWrite(dismissBackupReminder)} />
          <Button label={t('backup.save')} variant="plain" onPress={saveBackup} />
        </Row>
      </Column>
    </Card>
  );
}
