import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodStatistics } from '@/domain/statistics/statistics';
import { Divider } from '@/ui/card';
import { ChipGroup } from '@/ui/chip-group';

import { ChartCard } from '../charts/chart-card';
import { getVehicleOptions } from '../shared/options';
import { useTextContext } from '../shared/use-text-context';
import { describeCharts, type EfficiencyChart } from './content/describe-charts';
import { describeCostPerDistance } from './content/describe-totals';
import { StatGrid } from './figure-views';

/** Shows one vehicle at a time, because an e-bike's trend is a flat line on a car's axis. */
function EfficiencyCard({ charts }: { charts: EfficiencyChart[] }): ReactNode {
  const { t } = useTranslation();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const selected = charts.find(({ vehicle }) => vehicle.id === vehicleId) ?? charts[0];
  return (
    <ChartCard
      chart={selected?.chart ?? { kind: 'line', title: t('statistics.efficiency'), points: [] }}
      emptyMessage={t('statistics.empty.efficiency')}
    >
      {charts.length > 1 && (
        <ChipGroup
          label={t('statistics.efficiencyOf')}
          options={getVehicleOptions(charts.map(({ vehicle }) => vehicle))}
          value={selected?.vehicle.id ?? null}
          onChange={setVehicleId}
        />
      )}
    </ChartCard>
  );
}

export function StatisticsCharts({ statistics }: { statistics: PeriodStatistics }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const charts = useMemo(() => describeCharts(statistics, context), [statistics, context]);
  return (
    <>
      <ChartCard chart={charts.distance} emptyMessage={t('statistics.empty.distance')} />
      <EfficiencyCard charts={charts.efficiency} />
      <ChartCard chart={charts.energyCharged} emptyMessage={t('statistics.empty.energyCharged')} />
      <ChartCard chart={charts.costByCategory} emptyMessage={t('statistics.empty.costByCategory')} />
      <ChartCard chart={charts.costPerDistance} emptyMessage={t('statistics.empty.costPerDistance')}>
        {statistics.totals.distanceKm > 0 && (
          <>
            <Divider />
            <StatGrid figures={describeCostPerDistance(statistics.totals, context)} />
          </>
        )}
      </ChartCard>
    </>
  );
}
