import { countDaysBetween, type LocalDate } from '../calendar';
import { sumBy } from '../collections';
import { createLocalMoment } from '../moment';
import { roundHalfUp } from '../rounding';
import { getHealthPctAt, type Vehicle } from '../vehicle';
import { countCharges, measureCapacity, MIN_METERED_CHARGE_COUNT, takeWindow, type CapacitySeries } from './capacity';

/** The loss of observed capacity since the vehicle's own early charges. Charging losses cancel in the ratio. */
export interface Fade {
  fadePct: number;
  /** Half the width of the 95% confidence interval. */
  marginPct: number;
  /** Of single charges. */
  scatterPct: number;
  earlyDate: LocalDate;
  /** From the early charges to the recent ones. */
  dayCount: number;
}

const MIN_DAY_COUNT = 90;
const MIN_SHARE_OF_LONGEST_SPAN = 0.75;
/** The seasons move observed capacity by about this much. */
const MIN_FADE_PCT = 3;
/** More than 1, because the test is repeated after every charge. */
const MIN_RATIO_TO_MARGIN = 1.25;
/** A wide scatter implies a mix of meters or batteries. A shift in that mix can imitate fade, however many charges there are. */
const MIN_RATIO_TO_SCATTER = 2;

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
    scatterPct: (early.scatterPct + recent.scatterPct) / 2,
    earlyDate: early.localDate,
    dayCount: countDaysBetween(early.localDate, recent.localDate),
  };
}

/** The inverse-variance mean of the `fades` that span nearly as long as the longest. */
function combineFades(fades: readonly Fade[]): Fade | null {
  const [longest] = [...fades].sort((left, right) => right.dayCount - left.dayCount);
  if (!longest || longest.dayCount < MIN_DAY_COUNT) return null;
  const comparableFades = fades.filter((fade) => fade.dayCount >= longest.dayCount * MIN_SHARE_OF_LONGEST_SPAN);
  const totalWeight = sumBy(comparableFades, (fade) => fade.marginPct ** -2);
  return {
    ...longest,
    fadePct: sumBy(comparableFades, (fade) => fade.fadePct * fade.marginPct ** -2) / totalWeight,
    marginPct: 1 / Math.sqrt(totalWeight),
  };
}

/** Compares each series only with itself. Returns null unless the fade exceeds the scatter. */
export function findFade(allSeries: readonly CapacitySeries[]): Fade | null {
  const fade = combineFades(allSeries.flatMap((series) => compareWindows(series) ?? []));
  if (fade === null) return null;
  const noisePct = Math.max(fade.marginPct * MIN_RATIO_TO_MARGIN, fade.scatterPct * MIN_RATIO_TO_SCATTER);
  return fade.fadePct >= Math.max(MIN_FADE_PCT, noisePct) ? fade : null;
}

export function getEarlyHealthPct(vehicle: Vehicle, fade: Fade): number {
  return getHealthPctAt(vehicle, createLocalMoment(fade.earlyDate, null).at);
}

/** Applies `fade` to the health at the early charges. Returns null unless that is below the entered health. */
export function suggestHealthPct(vehicle: Vehicle, fade: Fade): number | null {
  const healthPct = roundHalfUp(getEarlyHealthPct(vehicle, fade) * (1 - fade.fadePct / 100), 0);
  return healthPct < vehicle.healthPct ? healthPct : null;
}
