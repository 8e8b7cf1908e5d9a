import { castToMoney } from '@/domain/money';
import { computeSavings } from '@/domain/savings';
import type { PeriodStatistics } from '@/domain/statistics/statistics';
import type { Figure } from '@/formats/report/report';

import type { TextContext } from '../../shared/use-text-context';

/** Returns null when no vehicle has an alternative to compare with. */
export function describeSavings(
  { vehicles }: PeriodStatistics,
  { t, formatter, settings }: TextContext,
): { result: Figure; operands: Figure[]; notes: string[] } | null {
  const savings = computeSavings(vehicles, settings.currency);
  if (!savings) return null;
  const { savedAmount, unknownCostCount } = savings;
  return {
    result: {
      label: t(savedAmount < 0 ? 'savings.extraCost' : 'savings.saved'),
      value: formatter.formatMoney(castToMoney(Math.abs(savedAmount))),
    },
    operands: [
      {
        label: t('savings.alternativeCost', { distance: formatter.formatDistance(savings.distanceKm) }),
        value: formatter.formatMoney(savings.alternativeCost),
      },
      { label: t('savings.chargingCost'), value: formatter.formatMoney(savings.chargingCost) },
    ],
    notes: unknownCostCount > 0 ? [t('savings.unknownCost', { count: unknownCostCount })] : [],
  };
}
