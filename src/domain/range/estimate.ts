import { roundDown } from '../rounding';
import { convertFromKm, WH_PER_KWH, type DistanceUnit } from '../units';
import { getUsableKwh, type Vehicle } from '../vehicle';
import type { Factors } from './factors';

/** The variance of the battery use `usedPct`, in squared points, is a polynomial in `usedPct` with these coefficients. */
export interface Uncertainty {
  quadratic: number;
  linear: number;
  constant: number;
}

/** A vehicle's consumption in one set of conditions. */
export interface RangeEstimate {
  source: 'rated' | 'median' | 'learned';
  fullBatteryWh: number;
  baselineWhPerKm: number;
  factors: Factors;
  /** Null unless `source` is `learned`. */
  uncertainty: Uncertainty | null;
}

export interface RangeSpan {
  lowKm: number;
  highKm: number;
}

/** 80% of a normal distribution lies within this many standard deviations of its mean. */
const SPAN_Z_SCORE = 1.28;

export function getHealthAdjustedWh(vehicle: Vehicle): number {
  return (getUsableKwh(vehicle) * WH_PER_KWH * vehicle.healthPct) / 100;
}

export function getAvailableWh({ fullBatteryWh }: RangeEstimate, batteryPct: number): number {
  return (batteryPct / 100) * fullBatteryWh;
}

export function getWhPerKm({ baselineWhPerKm, factors }: RangeEstimate): number {
  return baselineWhPerKm * factors.temperatureBand * factors.terrain * factors.mode * factors.hasWindOrRain;
}

/** Not rounded: see `roundRange`. */
export function getRangeKm(estimate: RangeEstimate, batteryPct: number): number {
  return getAvailableWh(estimate, batteryPct) / getWhPerKm(estimate);
}

export function getVariance({ quadratic, linear, constant }: Uncertainty, usedPct: number): number {
  return (quadratic * usedPct + linear) * usedPct + constant;
}

/** The points by which battery use exceeds `usedPct` at the low end of the span. */
export function getMarginPct(uncertainty: Uncertainty, usedPct: number): number {
  return SPAN_Z_SCORE * Math.sqrt(getVariance(uncertainty, usedPct));
}

/** The 80% prediction interval. Returns null when `estimate` has no uncertainty or `batteryPct` is 0. */
export function getRangeSpan(estimate: RangeEstimate, batteryPct: number): RangeSpan | null {
  if (estimate.uncertainty === null || batteryPct === 0) return null;
  const rangeKm = getRangeKm(estimate, batteryPct);
  const ratio = 1 + getMarginPct(estimate.uncertainty, batteryPct) / batteryPct;
  return { lowKm: rangeKm / ratio, highKm: rangeKm * ratio };
}

/** Converts first and rounds down once, so that a range rated in miles loses no mile. */
export function roundRange(rangeKm: number, unit: DistanceUnit): number {
  return roundDown(convertFromKm(rangeKm, unit));
}
