import type { RideConditions } from '../conditions';

export type Conditions = { [Name in keyof RideConditions]: NonNullable<RideConditions[Name]> };
/** For each condition, the multiplier of the baseline consumption. */
export type Factors = Record<keyof Conditions, number>;

/** Every factor is 1 in these conditions. */
export const BASELINE_CONDITIONS: Conditions = {
  temperatureBand: 'mild',
  terrain: 'flat',
  mode: 'normal',
  hasWindOrRain: false,
};

const TEMPERATURE_FACTORS = { freezing: 1.35, cold: 1.15, mild: 1, hot: 1.05 };
const TERRAIN_FACTORS = { flat: 1, mixed: 1.1, hilly: 1.25 };
const MODE_FACTORS = { eco: 0.9, normal: 1, sport: 1.2 };
const WIND_OR_RAIN_FACTOR = 1.1;

/** Replaces each unknown condition with its value in `defaults`. */
export function fillConditions(conditions: RideConditions, defaults: Conditions): Conditions {
  return {
    temperatureBand: conditions.temperatureBand ?? defaults.temperatureBand,
    terrain: conditions.terrain ?? defaults.terrain,
    mode: conditions.mode ?? defaults.mode,
    hasWindOrRain: conditions.hasWindOrRain ?? defaults.hasWindOrRain,
  };
}

export function getStandardFactors({ temperatureBand, terrain, mode, hasWindOrRain }: Conditions): Factors {
  return {
    temperatureBand: TEMPERATURE_FACTORS[temperatureBand],
    terrain: TERRAIN_FACTORS[terrain],
    mode: MODE_FACTORS[mode],
    hasWindOrRain: hasWindOrRain ? WIND_OR_RAIN_FACTOR : 1,
  };
}
