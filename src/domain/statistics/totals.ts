import type { LocalDate } from '../calendar';
import { sumBy } from '../collections';
import type { Efficiency } from '../efficiency';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expense';
import { castToMoney, convertFromMoney, type Money } from '../money';
import { compareKm, WH_PER_KWH } from '../units';
import type { Vehicle } from '../vehicle';

/** What one vehicle's records in a period add up to. Amounts are in thousandths. */
export interface Activity {
  vehicle: Vehicle;
  /** Includes the first and last day with distance, a charge or an expense. */
  activeDates: LocalDate[];
  distanceKm: number;
  kmByDate: ReadonlyMap<LocalDate, number>;
  unloggedKm: number;
  efficiency: Efficiency | null;
  /** Energy drawn from the battery, and the distance over which it is known. */
  consumption: { energyWh: number; distanceKm: number }[];
  chargedKwh: number;
  unknownCostCount: number;
  categoryCosts: { category: ExpenseCategory; amount: number }[];
}

export interface Totals {
  distanceKm: number;
  unloggedKm: number;
  /** Null when there is distance, and the energy of none of it is known. */
  usedKwh: number | null;
  kmWithEnergy: number;
  chargedKwh: number;
  /** Charges that are in `chargedKwh` and in no cost. */
  unknownCostCount: number;
  cost: Money;
  chargingCost: Money;
  /** Largest first, without the categories that sum to 0. */
  categoryCosts: { category: ExpenseCategory; cost: Money }[];
}

export function hasRecords({ distanceKm, chargedKwh, categoryCosts }: Activity | Totals): boolean {
  return distanceKm > 0 || chargedKwh > 0 || categoryCosts.length > 0;
}

export function computeTotals(activities: readonly Activity[]): Totals {
  const consumption = activities.flatMap((activity) => activity.consumption);
  const costs = activities.flatMap((activity) => activity.categoryCosts);
  const sumCategory = (category: ExpenseCategory): Money =>
    castToMoney(sumBy(costs, (row) => (row.category === category ? row.amount : 0)));
  const distanceKm = sumBy(activities, (activity) => activity.distanceKm);
  const isEnergyUnknown = distanceKm > 0 && consumption.length === 0;
  return {
    distanceKm,
    unloggedKm: sumBy(activities, (activity) => activity.unloggedKm),
    usedKwh: isEnergyUnknown ? null : sumBy(consumption, (sample) => sample.energyWh) / WH_PER_KWH,
    kmWithEnergy: sumBy(consumption, (sample) => sample.distanceKm),
    chargedKwh: sumBy(activities, (activity) => activity.chargedKwh),
    unknownCostCount: sumBy(activities, (activity) => activity.unknownCostCount),
    cost: castToMoney(sumBy(costs, (row) => row.amount)),
    chargingCost: sumCategory('charging'),
    categoryCosts: EXPENSE_CATEGORIES.map((category) => ({ category, cost: sumCategory(category) }))
      .filter(({ cost }) => cost !== 0)
      .sort((left, right) => right.cost - left.cost),
  };
}

/** In whole currency units. Returns null without distance. */
export function getCostPerKm(cost: Money, distanceKm: number): number | null {
  return compareKm(distanceKm, 0) > 0 ? convertFromMoney(cost) / distanceKm : null;
}

/** Returns null when a value is unknown or negative, or `previous` is 0. */
export function getChangePct(current: number | null, previous: number | null): number | null {
  if (current === null || previous === null || current < 0 || previous <= 0) return null;
  return ((current - previous) / previous) * 100;
}
