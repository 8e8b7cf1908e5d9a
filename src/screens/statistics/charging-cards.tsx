import type { ReactNode } from 'react';

import type { ChargingHabits } from '@/domain/statistics/charging-habits';
import type { PeriodStatistics } from '@/domain/statistics/statistics';
import { getChargeScope, readChargingHabits } from '@/logbook/statistics/read-charging-habits';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Card, Divider } from '@/ui/card';

import { useTextContext } from '../shared/use-text-context';
import { ComparisonList } from './comparison-list';
import { describeCharging } from './content/describe-charging';
import { FigureRows, Notes, StatGrid } from './figure-views';

function HabitCards({ habits }: { habits: ChargingHabits }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { figures, notes, locationTypes, mainLocations, levels } = describeCharging(habits, context);
  return (
    <>
      <Card title={t('chargingHabits.title')}>
        <StatGrid figures={figures} />
        <Notes notes={notes} />
        {locationTypes.rows.length > 0 && <Divider />}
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
