import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Statistics } from '@/logbook/statistics/read-statistics';
import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';

import { openScreen } from '../shared/routes';

/** Opens the statement of the vehicle that charged the most, which is the likeliest one to claim for. */
export function StatementCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const [mostCharged] = [...statistics.vehicles].sort(
    (left, right) => right.totals.chargedKwh - left.totals.chargedKwh,
  );
  const vehicle = statistics.selectedVehicle ?? mostCharged?.vehicle;
  if (!vehicle) return null;
  return (
    <Card>
      <MenuRow
        label={t('statement.title')}
        detail={t('statement.purpose')}
        icon={ReceiptText}
        onPress={() => openScreen('/statement', { vehicleId: vehicle.id })}
      />
    </Card>
  );
}
