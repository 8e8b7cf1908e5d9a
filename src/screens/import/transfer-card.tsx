import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';

import { openScreen } from '../shared/routes';

export function TransferCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('transfer.title')}>
      <MenuRow
        label={t('importing.title')}
        detail={t('importing.detail')}
        icon={FileDown}
        onPress={() => openScreen('/import')}
      />
      <MenuRow
        label={t('exporting.title')}
        detail={t('exporting.detail')}
        icon={FileUp}
        onPress={() => openScreen('/export')}
      />
    </Card>
  );
}
