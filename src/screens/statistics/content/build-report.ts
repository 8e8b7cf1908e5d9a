import type { ChargingHabits } from '@/domain/statistics/charging-habits';
import type { Chart } from '@/formats/chart/chart';
import type { Report, ReportSection } from '@/formats/report/report';
import { joinDetails } from '@/i18n/formatter';
import type { Statistics } from '@/logbook/statistics/read-statistics';

import type { TextContext } from '../../shared/use-text-context';
import { convertToTable } from './comparison';
import { describeCharging } from './describe-charging';
import { describeCharts } from './describe-charts';
import { describeSavings } from './describe-savings';
import { describeCostPerDistance, describeTotals } from './describe-totals';
import { describeVehicles } from './describe-vehicles';

function listCharts(statistics: Statistics, context: TextContext): Chart[] {
  const { distance, energyCharged, costByCategory, costPerDistance, efficiency } = describeCharts(statistics, context);
  return [distance, energyCharged, costByCategory, costPerDistance, ...efficiency.map(({ chart }) => chart)];
}

function listChargingSections(habits: ChargingHabits, context: TextContext): ReportSection[] {
  if (habits.overall.chargeCount === 0) return [];
  const { figures, levels, notes, locationTypes, mainLocations } = describeCharging(habits, context);
  return [
    { kind: 'facts', title: context.t('chargingHabits.title'), figures: [...figures, ...levels], notes },
    convertToTable(locationTypes),
    convertToTable(mainLocations),
  ];
}

function listSavingsSections(statistics: Statistics, context: TextContext): ReportSection[] {
  const savings = describeSavings(statistics, context);
  if (!savings) return [];
  const { operands, result, notes } = savings;
  return [{ kind: 'facts', title: context.t('savings.title'), figures: [...operands, result], notes }];
}

export function buildStatisticsReport(statistics: Statistics, habits: ChargingHabits, context: TextContext): Report {
  const { t, formatter } = context;
  const { figures, notes } = describeTotals(statistics, context);
  return {
    title: t('statistics.title'),
    subtitle: joinDetails(
      statistics.selectedVehicle?.name ?? t('statistics.allVehicles'),
      formatter.formatDateRange(statistics.range),
    ),
    sections: [
      {
        kind: 'totals',
        title: t('statistics.totals'),
        figures: [...figures, ...describeCostPerDistance(statistics.totals, context)],
        notes,
      },
      convertToTable(describeVehicles(statistics, context)),
      { kind: 'charts', charts: listCharts(statistics, context) },
      ...listChargingSections(habits, context),
      ...listSavingsSections(statistics, context),
    ],
  };
}
