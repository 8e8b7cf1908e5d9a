import type { ReactNode } from 'react';

import { getAlternativeCostPerKm } from '@/domain/savings';
import type { PeriodStatistics } from '@/domain/statistics/statistics';
import type { Vehicle } from '@/domain/vehicle';
import { Card, Divider } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';
import { Text } from '@/ui/text';

import { openScreen } from '../shared/routes';
import { useTextContext } from '../shared/use-text-context';
import { VEHICLE_ICONS } from '../shared/vehicle-icons';
import { describeSavings } from './content/describe-savings';
import { FigureRows, Notes, StatGrid } from './figure-views';

function AlternativeRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t, formatter } = useTextContext();
  const cost = vehicle.alternative && formatter.formatCostPerDistance(getAlternativeCostPerKm(vehicle.alternative));
  return (
    <MenuRow
      label={t('savings.insteadOf', { name: vehicle.name })}
      detail={cost === null ? t('common.notSet') : t('savings.rate', { cost, unit: formatter.distanceUnit })}
      icon={VEHICLE_ICONS[vehicle.type]}
      onPress={() => openScreen('/savings', { vehicleId: vehicle.id })}
    />
  );
}

export function SavingsCard({ statistics }: { statistics: PeriodStatistics }): ReactNode {
  const context = useTextContext();
  const savings = describeSavings(statistics, context);
  const comparableVehicles = statistics.vehicles.filter(
    ({ vehicle, totals }) => totals.distanceKm > 0 || vehicle.alternative !== null,
  );
  return (
    <Card title={context.t('savings.title')}>
      {savings ? (
        <>
          <StatGrid figures={[savings.result]} />
          <FigureRows figures={savings.operands} />
          <Notes notes={savings.notes} />
          <Divider />
        </>
      ) : (
        <Text color="muted">{context.t('savings.invitation')}</Text>
      )}
      {comparableVehicles.map(({ vehicle }) => (
        <AlternativeRow key={vehicle.id} vehicle={vehicle} />
      ))}
    </Card>
  );
}
