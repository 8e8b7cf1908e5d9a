import type { ErrorBoundaryProps } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollContent } from '@/ui/screen';

import { returnToGarage } from '../shared/routes';

/** Replaces one screen that threw while rendering. The other screens and the tab bar keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="detail" title={t('common.appName')}>
      <ScrollContent>
        <EmptyState icon={TriangleAlert} title={t('screenError.title')} message={t('screenError.message')}>
          <Button label={t('recovery.retry')} variant="tonal" onPress={retry} />
          <Button label={t('screenError.backToGarage')} variant="plain" onPress={returnToGarage} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="detail" title={t('common.appName')}>
      <ScrollContent>
        <EmptyState icon={Signpost} title={t('screenError.notFoundTitle')} message={t('screenError.notFoundMessage')}>
          <Button label={t('screenError.backToGarage')} variant="tonal" onPress={returnToGarage} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
