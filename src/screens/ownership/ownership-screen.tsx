import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readOwnership } from '@/logbook/ownership/read-ownership';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Screen, ScrollContent } from '@/ui/screen';
import { Caption } from '@/ui/text';

import { CostCard } from './cost-card';
import { OwnershipCard } from './ownership-card';
import { ServiceBookCard } from './service-book-card';

export function OwnershipScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const result = useRead(readOwnership, vehicleId);
  const vehicleName = <Caption numberOfLines={1}>{result.data?.vehicle.name}</Caption>;
  return (
    <Screen kind="detail" title={t('vehicle.menu.ownership')} actions={vehicleName}>
      <AsyncContent result={result}>
        {(ownership) => (
          <ScrollContent>
            <OwnershipCard {...ownership} />
            <CostCard title={t('ownership.runningCosts')} summary={ownership.running}>
              <Caption>{t('ownership.runningHint')}</Caption>
            </CostCard>
            <ServiceBookCard vehicleId={vehicleId} />
          </ScrollContent>
        )}
      </AsyncContent>
    </Screen>
  );
}
