import { WH_PER_KWH } from '../units';
import { getUsableKwh, type Vehicle } from '../vehicle';

/** Sums over the records of the battery that is fitted now. */
export interface Throughput {
  rideEnergyWh: number;
  /** Of the charges that have both levels. */
  addedPct: number;
  /** Of all other charges. */
  otherChargesKwh: number;
}

/** Equivalent full cycles. Rides and charges measure the same energy and either log can have gaps, so the larger wins. */
export function countFullCycles(vehicle: Vehicle, { rideEnergyWh, addedPct, otherChargesKwh }: Throughput): number {
  const usableKwh = getUsableKwh(vehicle);
  const chargeCycleCount = addedPct / 100 + (otherChargesKwh * (1 - vehicle.chargingLossPct / 100)) / usableKwh;
  return Math.max(chargeCycleCount, rideEnergyWh / WH_PER_KWH / usableKwh);
}
