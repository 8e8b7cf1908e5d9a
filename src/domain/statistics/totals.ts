import type { LocalDate } from '../calendar';
import { sumBy } from '../collections';
import type { Efficiency } from '../efficiency';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expense';
import { castToMoney, convertFromMoney, type Money } from '../money';
import { WH_PER_KWH } from '../units';
import type { Vehicle } from '../vehicle';

export interface DailySum {
  localDate: LocalDate;
  sum: number;
}

/** What one vehicle's records in a period add up to. Amounts are in thousandths. */
export interface Activity {
  vehicle: Vehicle;
  dailyKm: DailySum[];
  unloggedKm: number;
  efficiency: Efficiency | null;
  /** Energy drawn from the battery, and the distance over which it is known. */
  consumption: { energyWh: number; distanceKm: number }[];
  dailyChargedKwh: DailySum[];
  unknownCostCount: number;
  dailyCost: DailySum[];
  categoryCosts: { category: ExpenseCategory; sum: number }[];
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

export function addSums(rows: readonly { sum: number }[]): number {
  return sumBy(rows, (row) => row.sum);
}

export function hasRecords({ dailyKm, dailyChargedKwh, dailyCost }: Activity): boolean {
  return dailyKm.length + dailyChargedKwh.length + dailyCost.length > 0;
}

export function computeTotals(activities: readonly Activity[]): Totals {
  const consumption = activities.flatMap((activity) => activity.consumption);
  const costs = activities.flatMap((activity) => activity.categoryCosts);
  const sumCategory = (category: ExpenseCategory): Money =>
    castToMoney(addSums(costs.filter((row) => row.category === category)));
  const distanceKm = sumBy(activities, (activity) => addSums(activity.dailyKm));
  const isEnergyUnknown = distanceKm > 0 && consumption.length === 0;
  return {
    distanceKm,
    unloggedKm: sumBy(activities, (activity) => activity.unloggedKm),
    usedKwh: isEnergyUnknown ? null : sumBy(consumption, (sample) => sample.energyWh) / WH_PER_KWH,
    kmWithEnergy: sumBy(consumption, (sample) => sample.distanceKm),
    chargedKwh: sumBy(activities, (activity) => addSums(activity.dailyChargedKwh)),
    unknownCostCount: sumBy(activities, (activity) => activity.unknownCostCount),
    cost: castToMoney(addSums(costs)),
    chargingCost: sumCategory('charging'),
    categoryCosts: EXPENSE_CATEGORIES.map((category) => ({ category, cost: sumCategory(category) }))
      .filter(({ cost }) => cost !== 0)
      .sort((left, right) => right.cost - left.cost),
  };
}

/** In whole currency units. Returns null without distance. */
export function getCostPerKm(cost: Money, distanceKm: number): number | null {
  return distanceKm > 0 ? convertFromMoney(cost) / distanceKm : null;
}

/** Returns null when a value is unknown, or `previous` is 0. */
export function getChangePct(current: number | null, previous: number | null): number | null {
  return current === null || !previous ? null : ((current - previous) / Math.abs(previous)) * 100;
}
