import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargingHabits } from '@/domain/statistics/charging-habits';
import type { PeriodStatistics } from '@/domain/statistics/statistics';
import { getChargeScope, readChargingHabits } from '@/logbook/statistics/read-charging-habits';
import type { Statistics } from '@/logbook/statistics/read-statistics';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Card, Divider } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';

import { useFormEnvironment } from '../form/use-zod-form';
import { openScreen } from '../shared/routes';
import { ComparisonList } from './comparison-list';
import { describeCharging } from './content/describe-charging';
import { FigureRows, Notes, StatGrid } from './figure-views';

function HabitCards({ habits }: { habits: ChargingHabits }): ReactNode {
  const context = useFormEnvironment();
  const { t } = context;
  const { figures, notes, locationTypes, mainLocations, levels } = describeCharging(habits, context);
  return (
    <>
      <Card title={t('chargingHabits.title')}>
        <StatGrid figures={figures} />
        <Notes notes={notes} />
        <Divider />
        <ComparisonList comparison={locationTypes} />
      </Card>
      {mainLocations.rows.length > 0 && (
        <Card title={mainLocations.title}>
          <ComparisonList comparison={mainLocations} />
        </Card>
      )}
      {levels.length > 0 && (
        <Card title={t('chargingHabits.levels')}>
          <FigureRows figures={levels} />
        </Card>
      )}
    </>
  );
}

/** A read of its own, which starts after the totals and charts above it have their data. */
export function ChargingCards({ statistics }: { statistics: PeriodStatistics }): ReactNode {
  return (
    <AsyncContent result={useRead(readChargingHabits, getChargeScope(statistics))}>
      {(habits) => habits.overall.chargeCount > 0 && <HabitCards habits={habits} />}
    </AsyncContent>
  );
}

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
