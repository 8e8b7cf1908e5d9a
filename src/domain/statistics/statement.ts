import { getChargeCost, getChargeFacts, type Charge } from '../charge';
import { sumBy } from '../collections';
import { convertFromMoney, convertToMoney, sumMoney, type Money } from '../money';
import { roundHalfUp } from '../rounding';
import { sortTimeline } from '../timeline/order';

const PRINTED_KWH_DIGITS = 2;
/** About 130 pages. The print engine holds the whole document in memory. */
export const MAX_PDF_ROW_COUNT = 5000;

export interface Statement {
  /** Oldest first, with every figure rounded as it is printed. */
  rows: Charge[];
  energyKwh: number;
  fees: Money;
  cost: Money;
  estimatedCount: number;
  unknownCostCount: number;
}

/** Returns null for a price that a stated total overrode, because that price was not paid. */
function getPaidPrice(charge: Charge, currency: string): number | null {
  if (!charge.isTotalStated) return charge.pricePerKwh;
  const derivedCost = getChargeCost({ ...getChargeFacts(charge), statedTotal: null }, charge.energyKwh, currency);
  return derivedCost === charge.totalCost ? charge.pricePerKwh : null;
}

function roundCharge(charge: Charge, currency: string): Charge {
  // An amount has more digits than its currency after the currency was changed.
  const roundMoney = (money: Money | null): Money | null =>
    money === null ? null : convertToMoney(convertFromMoney(money), currency);
  return {
    ...charge,
    energyKwh: roundHalfUp(charge.energyKwh, PRINTED_KWH_DIGITS),
    pricePerKwh: getPaidPrice(charge, currency),
    fees: roundMoney(charge.fees),
    totalCost: roundMoney(charge.totalCost),
  };
}

/** Sums the rounded rows, so that a reader who adds up a column gets the printed total. */
export function buildStatement(charges: readonly Charge[], currency: string): Statement {
  const rows = sortTimeline(charges).map((charge) => roundCharge(charge, currency));
  const energyKwh = sumBy(rows, (row) => row.energyKwh);
  return {
    rows,
    energyKwh: roundHalfUp(energyKwh, PRINTED_KWH_DIGITS),
    fees: sumMoney(rows.flatMap((row) => row.fees ?? [])),
    cost: sumMoney(rows.flatMap((row) => row.totalCost ?? [])),
    estimatedCount: rows.filter((row) => row.isEnergyEstimated).length,
    unknownCostCount: rows.filter((row) => row.totalCost === null).length,
  };
}
