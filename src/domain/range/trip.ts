import type { Charge } from '../charge';
import { sumBy } from '../collections';
import { convertToMoney, THOUSANDTHS_PER_UNIT, type Money } from '../money';
import { roundHalfUp } from '../rounding';
import { getMarginPct, getRangeKm, type RangeEstimate } from './estimate';

export interface TripPlan {
  /** `reachable` keeps `RESERVE_PCT` at the low end of the span. `marginal` is within the central estimate only. */
  verdict: 'reachable' | 'marginal' | 'unreachable';
  usedPct: number;
  /** Negative when the verdict is `unreachable`. */
  arrivalPct: number;
  /** The lowest whole level at which the verdict is `reachable`. Above 100, the trip needs a charging stop. */
  requiredPct: number;
}

export interface ChargingPrice {
  /** Includes the vehicle's charging loss. */
  fullChargeKwh: number;
  pricePerKwh: number;
  currency: string;
}

const RESERVE_PCT = 5;
/** Replaces the span for an estimate that has none. */
const UNLEARNED_MARGIN_SHARE = 0.25;

/** Returns null when the full battery has no range, which is the case at a health of 0. */
export function planTrip(estimate: RangeEstimate, batteryPct: number, distanceKm: number): TripPlan | null {
  const fullRangeKm = getRangeKm(estimate, 100);
  if (fullRangeKm === 0) return null;
  const usedPct = roundHalfUp((distanceKm / fullRangeKm) * 100, 6);
  const { uncertainty } = estimate;
  const marginPct = uncertainty ? getMarginPct(uncertainty, usedPct) : usedPct * UNLEARNED_MARGIN_SHARE;
  const requiredPct = Math.ceil(usedPct + marginPct + RESERVE_PCT);
  const levels = { usedPct, arrivalPct: batteryPct - usedPct, requiredPct };
  if (batteryPct >= requiredPct) return { ...levels, verdict: 'reachable' };
  return { ...levels, verdict: batteryPct >= usedPct ? 'marginal' : 'unreachable' };
}

/** Total cost over total energy. Returns null when no charge has a known cost. */
export function getPaidPricePerKwh(charges: readonly Charge[]): number | null {
  const pricedCharges = charges.filter((charge) => charge.totalCost !== null);
  if (pricedCharges.length === 0) return null;
  const totalCost = sumBy(pricedCharges, (charge) => charge.totalCost ?? 0) / THOUSANDTHS_PER_UNIT;
  return totalCost / sumBy(pricedCharges, (charge) => charge.energyKwh);
}

export function getChargingCost({ fullChargeKwh, pricePerKwh, currency }: ChargingPrice, addedPct: number): Money {
  return convertToMoney((addedPct / 100) * fullChargeKwh * pricePerKwh, currency);
}
