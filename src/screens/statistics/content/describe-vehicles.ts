import type { PeriodStatistics, VehicleStatistics } from '@/domain/statistics/statistics';
import { getCostPerKm } from '@/domain/statistics/totals';

import type { TextContext } from '../../shared/use-text-context';
import type { Comparison, ComparisonRow } from './comparison';

function isMeasuredAtPlug({ efficiency }: VehicleStatistics): boolean {
  return efficiency?.source === 'plug';
}

function listFigures(statistics: VehicleStatistics, { t, formatter }: TextContext): ComparisonRow['figures'] {
  const { distanceKm, usedKwh, chargedKwh, cost } = statistics.totals;
  const efficiency = formatter.formatEfficiency(statistics.efficiency?.whPerKm ?? null);
  return [
    { label: t('common.distance'), value: formatter.formatDistance(distanceKm) },
    { label: t('statistics.efficiency'), value: isMeasuredAtPlug(statistics) ? `${efficiency}*` : efficiency },
    { label: t('statistics.used'), value: formatter.formatKwh(usedKwh) },
    { label: t('statistics.charged'), value: formatter.formatKwh(chargedKwh) },
    { label: t('common.cost'), value: formatter.formatMoney(cost) },
    {
      label: t('statistics.costPerDistance', { unit: formatter.distanceUnit }),
      value: formatter.formatCostPerDistance(getCostPerKm(cost, distanceKm)),
    },
  ];
}

export function describeVehicles({ vehicles, totals }: PeriodStatistics, context: TextContext): Comparison {
  const { t } = context;
  return {
    title: t('statistics.vehicles'),
    nameLabel: t('common.vehicle'),
    rows: vehicles.map((statistics) => ({
      key: statistics.vehicle.id,
      name: statistics.vehicle.name,
      share: totals.distanceKm > 0 ? statistics.totals.distanceKm / totals.distanceKm : 0,
      figures: listFigures(statistics, context),
    })),
    notes: vehicles.some(isMeasuredAtPlug) ? [t('statistics.plugNote')] : [],
  };
}
