import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/screen';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('statistics.title')}>
      {null}
    </Screen>
  );
}
