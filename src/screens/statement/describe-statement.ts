import type { Figure } from '@/formats/report/report';
import type { VehicleStatement } from '@/logbook/statistics/read-statement';

import type { TextContext } from '../shared/use-text-context';

/** The dates come before the name, because a long file name is cut at its end. */
export function getStatementBaseName({ vehicle, range }: VehicleStatement, { t }: TextContext): string {
  return `${t('statement.title')} ${range.from} ${range.to} ${vehicle.name}`;
}

export function describeStatementTotals(
  { rows, energyKwh, cost, unknownCostCount }: VehicleStatement,
  { t, formatter }: TextContext,
): { figures: Figure[]; notes: string[] } {
  return {
    figures: [
      { label: t('common.cost'), value: formatter.formatMoney(cost) },
      { label: t('common.energy'), value: formatter.formatKwh(energyKwh) },
      { label: t('chargingHabits.charges'), value: formatter.formatNumber(rows.length) },
    ],
    notes: unknownCostCount > 0 ? [t('statistics.unknownCost', { count: unknownCostCount })] : [],
  };
}
