import { countDaysBetween, type LocalDate } from '../calendar';
import { createLocalMoment } from '../moment';
import { roundHalfUp } from '../rounding';
import { getHealthPctAt, type Vehicle } from '../vehicle';
import { countCharges, measureCapacity, MIN_METERED_CHARGE_COUNT, takeWindow, type CapacitySeries } from './capacity';

/** The loss of observed capacity since the vehicle's own early charges. Charging losses cancel in the ratio. */
export interface Fade {
  fadePct: number;
  /** Half the width of the 95% confidence interval. */
  marginPct: number;
  earlyDate: LocalDate;
  /** From the early charges to the recent ones. */
  dayCount: number;
}

const MIN_DAY_COUNT = 90;
/** The seasons move observed capacity by about this much. */
const MIN_FADE_PCT = 3;
/** Three standard errors and not two, because the test is repeated after every charge. */
const MIN_FADE_TO_MARGIN_RATIO = 1.5;

function compareWindows({ samples }: CapacitySeries): Fade | null {
  const middleIndex = Math.floor(samples.length / 2);
  const earlySamples = takeWindow(samples.slice(0, middleIndex));
  const recentSamples = takeWindow(samples.slice(middleIndex).reverse());
  if (Math.min(countCharges(earlySamples), countCharges(recentSamples)) < MIN_METERED_CHARGE_COUNT) return null;

  const early = measureCapacity(earlySamples);
  const recent = measureCapacity(recentSamples);
  const remainingPct = (recent.capacityKwh / early.capacityKwh) * 100;
  return {
    fadePct: 100 - remainingPct,
    marginPct: remainingPct * Math.hypot(early.marginKwh / early.capacityKwh, recent.marginKwh / recent.capacityKwh),
    earlyDate: early.localDate,
    dayCount: countDaysBetween(early.localDate, recent.localDate),
  };
}

/** Uses the series that resolves the smallest fade per day. Returns null unless its fade exceeds the scatter. */
export function findFade(allSeries: readonly CapacitySeries[]): Fade | null {
  const [fade] = allSeries
    .flatMap((series) => compareWindows(series) ?? [])
    .filter(({ dayCount }) => dayCount >= MIN_DAY_COUNT)
    .sort((left, right) => left.marginPct / left.dayCount - right.marginPct / right.dayCount);
  return fade && fade.fadePct >= Math.max(MIN_FADE_PCT, fade.marginPct * MIN_FADE_TO_MARGIN_RATIO) ? fade : null;
}

export function getEarlyHealthPct(vehicle: Vehicle, fade: Fade): number {
  return getHealthPctAt(vehicle, createLocalMoment(fade.earlyDate, null).at);
}

/** Applies `fade` to the health at the early charges. Returns null unless that is below the entered health. */
export function suggestHealthPct(vehicle: Vehicle, fade: Fade): number | null {
  const healthPct = roundHalfUp(getEarlyHealthPct(vehicle, fade) * (1 - fade.fadePct / 100), 0);
  return healthPct < vehicle.healthPct ? healthPct : null;
}
