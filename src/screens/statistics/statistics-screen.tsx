import Share from 'lucide-react-native/icons/share';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/domain/period';
import { hasRecords } from '@/domain/statistics/totals';
import type { Report } from '@/formats/report/report';
import { getChargeScope, readChargingHabits } from '@/logbook/statistics/read-charging-habits';
import { readStatistics, type Statistics } from '@/logbook/statistics/read-statistics';
import { useLogbook } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { useFormatter } from '@/state/settings';
import { useExport } from '@/state/use-export';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Screen, ScrollContent } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Caption } from '@/ui/text';

import { PeriodPicker } from '../period/period-picker';
import { getVehicleOptions } from '../shared/options';
import { useTextContext } from '../shared/use-text-context';
import { ChargingCards } from './charging-cards';
import { ComparisonList } from './comparison-list';
import { buildStatisticsReport } from './content/build-report';
import { describeVehicles } from './content/describe-vehicles';
import { SavingsCard } from './savings-card';
import { StatementCard } from './statement-card';
import { StatisticsCharts } from './statistics-charts';
import { TotalsCard } from './totals-card';

interface StatisticsContentProps {
  statistics: Statistics;
  onSelectVehicle(vehicleId: string | null): void;
}

function FilterRow({ statistics, onSelectVehicle }: StatisticsContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" wraps>
      <Select
        isCompact
        label={t('common.vehicle')}
        options={[
          { value: null, label: t('statistics.allVehicles'), icon: Warehouse },
          ...getVehicleOptions(statistics.allVehicles),
        ]}
        value={statistics.selectedVehicle?.id ?? null}
        onChange={onSelectVehicle}
      />
      <Caption>{useFormatter().formatDateRange(statistics.range)}</Caption>
    </Row>
  );
}

function VehiclesCard({ statistics }: { statistics: Statistics }): ReactNode {
  const comparison = describeVehicles(statistics, useTextContext());
  return (
    <Card title={comparison.title}>
      <ComparisonList comparison={comparison} />
    </Card>
  );
}

// Memoized, so that a tap on a filter renders the cards once, when the new figures arrive.
const StatisticsContent = memo(function StatisticsContent(props: StatisticsContentProps): ReactNode {
  const { statistics } = props;
  const { vehicles, totals } = statistics;
  return (
    <>
      <FilterRow {...props} />
      <TotalsCard statistics={statistics} />
      <StatisticsCharts statistics={statistics} />
      {vehicles.length > 1 && hasRecords(totals) && <VehiclesCard statistics={statistics} />}
      <StatementCard statistics={statistics} />
      <ChargingCards statistics={statistics} />
      {totals.distanceKm > 0 && <SavingsCard statistics={statistics} />}
    </>
  );
});

export function StatisticsScreen(): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const logbook = useLogbook();
  const { exportPdf, isExporting } = useExport();
  const [period, setPeriod] = useState<Period>({ kind: 'days30' });
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const query = { period, vehicleId, firstWeekday: usePorts().locale.firstWeekday };

  // It reads again, because the screen keeps the previous figures while a changed filter loads.
  async function buildReport(): Promise<Report> {
    const statistics = await readStatistics(logbook, query);
    return buildStatisticsReport(statistics, await readChargingHabits(logbook, getChargeScope(statistics)), context);
  }

  const exportButton = (
    <Button
      label={t('statistics.export')}
      icon={Share}
      variant="pill"
      isDisabled={isExporting}
      onPress={() => exportPdf(buildReport)}
    />
  );
  return (
    <Screen kind="tab" title={t('statistics.title')} actions={exportButton}>
      <ScrollContent>
        <PeriodPicker period={period} onChange={setPeriod} />
        <AsyncContent result={useRead(readStatistics, query)}>
          {(statistics) => <StatisticsContent statistics={statistics} onSelectVehicle={setVehicleId} />}
        </AsyncContent>
      </ScrollContent>
    </Screen>
  );
}
