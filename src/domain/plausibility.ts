import { getPooledWhPerKm } from './efficiency';
import { getGaugeStepPct } from './gauge';
import type { Ride } from './ride';
import { WH_PER_KWH } from './units';
import { getRatedWhPerKm, getUsableKwh, type Vehicle } from './vehicle';

const MIN_RIDE_COUNT = 3;
const IMPLAUSIBLE_RATIO = 3;

/** Pooled and not a median: with a bar gauge, most rides show no drop. */
export function getUsualWhPerKm(vehicle: Vehicle, recentRides: readonly Ride[]): number | null {
  const samples = recentRides.flatMap((ride) => (ride.energyWh === null ? [] : [{ ...ride, energyWh: ride.energyWh }]));
  const pooledWhPerKm = samples.length >= MIN_RIDE_COUNT ? getPooledWhPerKm(samples) : null;
  return pooledWhPerKm !== null && pooledWhPerKm > 0 ? pooledWhPerKm : getRatedWhPerKm(vehicle);
}

/** True when the energy is far from the usual one, even after allowing for one step of the gauge. */
export function isRideImplausible(
  { energyWh, distanceKm }: Pick<Ride, 'energyWh' | 'distanceKm'>,
  vehicle: Vehicle,
  usualWhPerKm: number,
): boolean {
  if (energyWh === null) return false;
  const expectedWh = usualWhPerKm * distanceKm;
  const gaugeStepWh = (getGaugeStepPct(vehicle.gaugeBars) / 100) * getUsableKwh(vehicle) * WH_PER_KWH;
  return (
    energyWh - gaugeStepWh > expectedWh * IMPLAUSIBLE_RATIO || energyWh + gaugeStepWh < expectedWh / IMPLAUSIBLE_RATIO
  );
}
