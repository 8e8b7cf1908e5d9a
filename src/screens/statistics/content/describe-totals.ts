import { roundHalfUp } from '@/domain/rounding';
import { getChangePct, getCostPerKm, type Totals } from '@/domain/statistics/totals';
import type { Figure } from '@/formats/report/report';
import type { Statistics } from '@/logbook/statistics/read-statistics';

import type { TextContext } from '../../shared/use-text-context';

/** Below this share of the distance, the owner is told how much of it the energy used covers. */
const FULL_COVERAGE_SHARE = 0.99;

export interface TotalFigure extends Figure {
  /** In whole percent. `detail` is its text. */
  changePct: number | null;
}

function listNotes(totals: Totals, { t, formatter }: TextContext): string[] {
  const { distanceKm, unloggedKm, kmWithEnergy, unknownCostCount } = totals;
  const notes: string[] = [];
  if (roundHalfUp(unloggedKm, 1) > 0) {
    notes.push(t('statistics.unlogged', { distance: formatter.formatDistance(unloggedKm) }));
  }
  if (kmWithEnergy > 0 && kmWithEnergy < distanceKm * FULL_COVERAGE_SHARE) {
    notes.push(t('statistics.partialEnergy', { distance: formatter.formatDistance(kmWithEnergy) }));
  }
  if (unknownCostCount > 0) notes.push(t('statistics.unknownCost', { count: unknownCostCount }));
  return notes;
}

export function describeTotals(
  { totals, previous }: Statistics,
  context: TextContext,
): { figures: TotalFigure[]; notes: string[] } {
  const { t, formatter } = context;

  function describeTotal(
    key: 'distanceKm' | 'usedKwh' | 'chargedKwh' | 'cost',
    label: string,
    value: string,
  ): TotalFigure {
    const exactChangePct = getChangePct(totals[key], previous?.totals[key] ?? null);
    if (exactChangePct === null) return { label, value, changePct: null };
    const changePct = roundHalfUp(exactChangePct, 0);
    const percent = formatter.formatPercent(Math.abs(changePct));
    const direction = changePct > 0 ? 'up' : 'down';
    return {
      label,
      value,
      changePct,
      detail: t(`statistics.change.${changePct === 0 ? 'none' : direction}`, { percent }),
    };
  }

  const figures = [
    describeTotal('distanceKm', t('common.distance'), formatter.formatDistance(totals.distanceKm)),
    describeTotal('cost', t('common.cost'), formatter.formatMoney(totals.cost)),
    describeTotal('usedKwh', t('statistics.energyUsed'), formatter.formatKwh(totals.usedKwh)),
    describeTotal('chargedKwh', t('statistics.energyCharged'), formatter.formatKwh(totals.chargedKwh)),
  ];
  const notes = listNotes(totals, context);
  if (previous && figures.some((figure) => figure.changePct !== null)) {
    notes.unshift(t('statistics.comparedWith', { dates: formatter.formatDateRange(previous.range) }));
  }
  return { figures, notes };
}

export function describeCostPerDistance(
  { cost, chargingCost, distanceKm }: Totals,
  { t, formatter }: TextContext,
): Figure[] {
  const unit = formatter.distanceUnit;
  return [
    {
      label: t('statistics.allInPerDistance', { unit }),
      value: formatter.formatCostPerDistance(getCostPerKm(cost, distanceKm)),
    },
    {
      label: t('statistics.chargingPerDistance', { unit }),
      value: formatter.formatCostPerDistance(getCostPerKm(chargingCost, distanceKm)),
    },
  ];
}
