import { getHealthAdjustedWh } from '../range/estimate';
import { roundHalfUp } from '../rounding';
import { WH_PER_KWH } from '../units';
import type { Vehicle } from '../vehicle';
import { MIN_METERED_CHARGE_COUNT } from './capacity';
import type { ObservedCapacity } from './trend';

const MIN_CHANGE_PCT = 2;
/** No charger loses more, so a higher figure implies a wrong capacity or health. */
const MAX_PLAUSIBLE_LOSS_PCT = 35;

/**
 * The share of metered energy that the battery cannot hold, from the first of `observations` with enough charges.
 * Returns null unless it exceeds the vehicle's setting by its uncertainty: a lower figure is more likely to be fade.
 */
export function suggestChargingLossPct(vehicle: Vehicle, observations: readonly ObservedCapacity[]): number | null {
  const capacity = observations.find(({ current }) => current.chargeCount >= MIN_METERED_CHARGE_COUNT)?.current;
  if (!capacity) return null;
  const efficiencyPct = (getHealthAdjustedWh(vehicle) / WH_PER_KWH / capacity.capacityKwh) * 100;
  const marginPct = (efficiencyPct * capacity.marginKwh) / capacity.capacityKwh;
  const lossPct = roundHalfUp(100 - efficiencyPct, 0);
  const isSignificant = lossPct - vehicle.chargingLossPct >= Math.max(MIN_CHANGE_PCT, marginPct);
  return isSignificant && lossPct <= MAX_PLAUSIBLE_LOSS_PCT ? lossPct : null;
}
