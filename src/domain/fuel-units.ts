import { KM_PER_UNIT, type DistanceUnit } from './units';

/** `uk` is miles per imperial gallon, with fuel priced by the litre. `us` uses the US gallon for both. */
export type FuelUnits = 'metric' | 'uk' | 'us';

const LITRES_PER_GALLON = { uk: 4.54609, us: 3.785411784 };
export const LITRES_PER_PRICE_UNIT: Record<FuelUnits, number> = { metric: 1, uk: 1, us: LITRES_PER_GALLON.us };

export function getFuelUnits(distanceUnit: DistanceUnit, regionCode: string | null): FuelUnits {
  if (distanceUnit === 'km') return 'metric';
  return regionCode === 'US' ? 'us' : 'uk';
}

/** Converts between l/100 km and the consumption unit of `units`. The formula is the same in both directions. */
export function convertFuelConsumption(consumption: number, units: FuelUnits): number {
  return units === 'metric' ? consumption : (100 * LITRES_PER_GALLON[units]) / (KM_PER_UNIT.mi * consumption);
}
