import type { DateRange, LocalDate } from './calendar';
import { sumBy } from './collections';
import { castToMoney, convertFromMoney, type Money } from './money';
import { countMonths } from './months';
import { compareKm, roundKm } from './units';
import type { Vehicle } from './vehicle';

export type OwnershipTerms = Pick<
  Vehicle,
  'purchaseDate' | 'purchasePrice' | 'purchaseOdometerKm' | 'saleDate' | 'salePrice'
>;

/** What the logbook holds about one vehicle. */
interface OwnershipRecords {
  /** From the first record to today. */
  range: DateRange;
  expenseTotal: Money;
  kmByDate: ReadonlyMap<LocalDate, number>;
  odometerKm: number | null;
}

export interface CostSummary {
  range: DateRange;
  distanceKm: number;
  total: Money;
  /** A range shorter than a month counts as one month. */
  perMonth: Money;
  /** In whole currency units. Null without distance. */
  perKm: number | null;
}

export interface OwnershipCosts {
  running: CostSummary;
  /** Purchase price plus running costs, less the sale price. Null without a purchase price. */
  ownership: CostSummary | null;
}

function sumDistance(kmByDate: OwnershipRecords['kmByDate'], from: LocalDate | null): number {
  return roundKm(sumBy([...kmByDate], ([date, dailyKm]) => (from === null || date >= from ? dailyKm : 0)));
}

function summarizeCost(total: Money, { from, to }: DateRange, distanceKm: number): CostSummary {
  const range = { from: from < to ? from : to, to };
  return {
    range,
    distanceKm,
    total,
    perMonth: castToMoney(total / Math.max(countMonths(range), 1)),
    perKm: distanceKm > 0 ? convertFromMoney(total) / distanceKm : null,
  };
}

/** The rise of the odometer since the purchase, or the distance logged since then when that rise is unknown. */
function getOwnedKm(terms: OwnershipTerms, { odometerKm, kmByDate }: OwnershipRecords): number {
  const { purchaseOdometerKm, purchaseDate } = terms;
  const riseKm = purchaseOdometerKm === null || odometerKm === null ? 0 : compareKm(odometerKm, purchaseOdometerKm);
  return riseKm > 0 ? riseKm : sumDistance(kmByDate, purchaseDate);
}

export function computeOwnershipCosts(terms: OwnershipTerms, records: OwnershipRecords): OwnershipCosts {
  const { range, expenseTotal, kmByDate } = records;
  const to = terms.saleDate ?? range.to;
  const running = summarizeCost(expenseTotal, { from: range.from, to }, sumDistance(kmByDate, null));
  if (terms.purchasePrice === null) return { running, ownership: null };

  const total = castToMoney(terms.purchasePrice + expenseTotal - (terms.salePrice ?? 0));
  const ownedRange = { from: terms.purchaseDate ?? range.from, to };
  return { running, ownership: summarizeCost(total, ownedRange, getOwnedKm(terms, records)) };
}
