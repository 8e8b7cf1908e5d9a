import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { castToMoney } from '@/domain/money';
import type { Ownership } from '@/logbook/ownership/read-ownership';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { FigureRow } from '@/ui/figures';
import { Column } from '@/ui/layout';
import { Caption } from '@/ui/text';

import { openScreen } from '../shared/routes';
import { CostCard } from './cost-card';

export function OwnershipCard({ vehicle, ownership, running }: Ownership): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { purchasePrice, purchaseOdometerKm, salePrice } = vehicle;
  const openPurchaseForm = (): void => openScreen('/purchase', { vehicleId: vehicle.id });

  if (!ownership) {
    return (
      <Card aria-label={t('ownership.cost')}>
        <EmptyState icon={KeyRound} title={t('ownership.emptyTitle')} message={t('ownership.emptyMessage')}>
          <Button label={t('ownership.addPurchase')} icon={Plus} onPress={openPurchaseForm} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <CostCard title={t('ownership.cost')} summary={ownership}>
      <Divider />
      <Column gap="sm">
        <FigureRow label={t('ownership.purchasePrice')} value={formatMoney(purchasePrice)} />
        <FigureRow label={t('ownership.spent')} value={formatMoney(running.total)} />
        {salePrice !== null && (
          <FigureRow label={t('ownership.salePrice')} value={formatMoney(castToMoney(-salePrice))} />
        )}
      </Column>
      {salePrice === null && <Caption>{t('ownership.unsoldHint')}</Caption>}
      {purchaseOdometerKm === null && <Caption>{t('ownership.loggedDistanceHint')}</Caption>}
      <Button label={t('ownership.purchaseAndSale')} icon={Pencil} variant="tonal" onPress={openPurchaseForm} />
    </CostCard>
  );
}
