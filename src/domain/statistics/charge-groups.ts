import type { Charge } from '../charge';
import { groupBy, sumBy } from '../collections';
import { castToMoney, THOUSANDTHS_PER_UNIT, type Money } from '../money';

export type ChargeLocation = Pick<Charge, 'locationLabel' | 'isHome'>;

/** The sums of the charges that share a location and a price. Amounts are in thousandths. */
export interface ChargeGroup extends ChargeLocation, Pick<Charge, 'pricePerKwh' | 'isTotalStated'> {
  chargeCount: number;
  knownCostCount: number;
  energyKwh: number;
  kwhWithCost: number;
  fees: number;
  totalCost: number;
}

export interface ChargeSummary {
  chargeCount: number;
  unknownCostCount: number;
  energyKwh: number;
  /** Null when no charge has a known cost. */
  cost: Money | null;
  /** Per kWh with fees, over the charges of known cost. */
  averagePrice: number | null;
}

export interface LocationSummary extends ChargeSummary, ChargeLocation {
  key: string;
}

/** Labels match in any letter case. Charges without a label are told apart by `isHome`. */
export function getLocationKey({ locationLabel, isHome }: ChargeLocation): string {
  return locationLabel === null ? `isHome:${isHome}` : `label:${locationLabel.toLowerCase()}`;
}

/** A total derived from a price was rounded, which would turn 0.10 kWh at 0.07 into a price of 0.10. */
function getUnroundedAmount({ pricePerKwh, isTotalStated, kwhWithCost, fees, totalCost }: ChargeGroup): number {
  if (isTotalStated || pricePerKwh === null) return totalCost / THOUSANDTHS_PER_UNIT;
  return kwhWithCost * pricePerKwh + fees / THOUSANDTHS_PER_UNIT;
}

export function summarizeCharges(groups: readonly ChargeGroup[]): ChargeSummary {
  const kwhWithCost = sumBy(groups, (group) => group.kwhWithCost);
  return {
    chargeCount: sumBy(groups, (group) => group.chargeCount),
    unknownCostCount: sumBy(groups, (group) => group.chargeCount - group.knownCostCount),
    energyKwh: sumBy(groups, (group) => group.energyKwh),
    cost: kwhWithCost > 0 ? castToMoney(sumBy(groups, (group) => group.totalCost)) : null,
    averagePrice: kwhWithCost > 0 ? sumBy(groups, getUnroundedAmount) / kwhWithCost : null,
  };
}

/** Most energy first. */
export function summarizeLocations(groups: readonly ChargeGroup[]): LocationSummary[] {
  return [...groupBy(groups, getLocationKey)]
    .map(([key, members]) => ({
      key,
      locationLabel: members[0]?.locationLabel ?? null,
      isHome: members.find((group) => group.isHome !== null)?.isHome ?? null,
      ...summarizeCharges(members),
    }))
    .sort((left, right) => right.energyKwh - left.energyKwh);
}
