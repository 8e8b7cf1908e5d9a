import { roundHalfUp } from './rounding';

export const MIN_GAUGE_BARS = 3;
export const MAX_GAUGE_BARS = 10;

/**
 * Returns the middle of the highest lit bar, because its top overstates range by 15 to 18%.
 * A full display means 100 only when `isAfterCharge` is true.
 */
export function convertBarsToPct(litBars: number, gaugeBars: number, isAfterCharge: boolean): number {
  if (litBars === 0) return 0;
  if (litBars === gaugeBars && isAfterCharge) return 100;
  return roundHalfUp(((litBars - 0.5) / gaugeBars) * 100, 2);
}

export function convertPctToBars(batteryPct: number, gaugeBars: number): number {
  return Math.ceil(roundHalfUp((batteryPct / 100) * gaugeBars, 6));
}

/** The fewest lit bars that `convertBarsToPct` reads as at least `batteryPct`. */
export function getRequiredBars(batteryPct: number, gaugeBars: number): number {
  return Math.min(gaugeBars, convertPctToBars(batteryPct + getGaugeStepPct(gaugeBars) / 2, gaugeBars));
}

/** The smallest change of level, in percentage points, that the display shows. */
export function getGaugeStepPct(gaugeBars: number | null): number {
  return gaugeBars === null ? 1 : 100 / gaugeBars;
}
