import FileDown from 'lucide-react-native/icons/file-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readLastImport } from '@/logbook/import/undo-import';
import { useRead } from '@/state/use-read';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useDialog } from '@/ui/dialog';
import { EmptyState } from '@/ui/empty-state';
import { MenuRow } from '@/ui/menu-row';
import { Notice } from '@/ui/notice';
import { ScrollContent } from '@/ui/screen';
import { Caption, Text } from '@/ui/text';

import { useCountOptions } from '../shared/use-count-options';
import { useUndoImport } from './use-undo-import';

function LastImportCard(): ReactNode {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const undoImport = useUndoImport();
  const getCountOptions = useCountOptions();
  const { data: receipt } = useRead(readLastImport);
  if (!receipt) return null;
  const countOptions = getCountOptions(receipt.recordCount);

  async function confirmUndo(importId: string): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('importing.undoTitle'),
      message: t('importing.undoMessage', countOptions),
      actions: [{ value: true, label: t('importing.undoConfirm'), variant: 'danger' }],
    });
    if (isConfirmed) await undoImport(importId);
  }

  return (
    <Card>
      <MenuRow
        label={t('importing.undoLast')}
        detail={t('transfer.recordCount', countOptions)}
        icon={Undo2}
        onPress={() => confirmUndo(receipt.importId)}
      />
    </Card>
  );
}

export function ImportIntro({
  errorMessage,
  onChooseFile,
}: {
  errorMessage?: string;
  onChooseFile(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {errorMessage !== undefined && <Notice message={errorMessage} icon={TriangleAlert} tone="danger" />}
      <EmptyState icon={FileDown} title={t('importing.introTitle')} message={t('importing.introMessage')}>
        <Button label={t('importing.chooseFile')} onPress={onChooseFile} />
      </EmptyState>
      <Card title={t('importing.sourcesTitle')}>
        <Text>{t('importing.sources')}</Text>
        <Caption>{t('importing.otherSources')}</Caption>
      </Card>
      <LastImportCard />
    </ScrollContent>
  );
}
