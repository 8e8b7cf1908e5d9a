import { roundHalfUp } from './rounding';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const EFFICIENCY_UNITS = ['whPerKm', 'kwhPer100Km', 'kmPerKwh', 'whPerMi', 'miPerKwh'] as const;
export type EfficiencyUnit = (typeof EFFICIENCY_UNITS)[number];

export const WH_PER_KWH = 1000;
export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** Removes floating-point noise. Eight decimals hold any hundredth of a mile exactly. */
export function roundKm(distanceKm: number): number {
  return Number(distanceKm.toFixed(8));
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return roundKm(distance * KM_PER_UNIT[unit]);
}

export function convertFromKm(distanceKm: number, unit: DistanceUnit): number {
  return distanceKm / KM_PER_UNIT[unit];
}

/** Returns `leftKm - rightKm` to the metre, so that unit conversion cannot make equal odometers differ. */
export function compareKm(leftKm: number, rightKm: number): number {
  return roundHalfUp(leftKm - rightKm, 3);
}

/** Returns null for 0 Wh/km in a distance-per-energy unit, where the value would be infinite. */
export function convertEfficiency(whPerKm: number, unit: EfficiencyUnit): number | null {
  switch (unit) {
    case 'whPerKm':
      return whPerKm;
    case 'kwhPer100Km':
      return (whPerKm * 100) / WH_PER_KWH;
    case 'whPerMi':
      return whPerKm * KM_PER_UNIT.mi;
    case 'kmPerKwh':
      return whPerKm > 0 ? WH_PER_KWH / whPerKm : null;
    case 'miPerKwh':
      return whPerKm > 0 ? WH_PER_KWH / (whPerKm * KM_PER_UNIT.mi) : null;
  }
}
