import type { Charge } from './charge';
import { getMedian, groupBy, sumBy } from './collections';
import { pickMoment, type Instant, type Moment } from './moment';
import { createChargeEvent } from './timeline/event';
import { traceOdometer } from './timeline/odometer-trace';
import { sortTimeline } from './timeline/order';
import { compareKm, WH_PER_KWH } from './units';
import { getRatedWhPerKm, getUsableKwhAt, type Vehicle, type VehicleType } from './vehicle';

/** The distance between two charges that have an odometer. Its moment is that of the later charge. */
export interface Leg extends Moment {
  startedAt: Instant;
  distanceKm: number;
  energyWh: number;
}

/** A leg whose energy is the drop in battery level. */
interface BatteryLeg extends Leg {
  startPct: number;
  dropPct: number;
}

export interface Legs {
  levels: BatteryLeg[];
  plug: Leg[];
}

interface ChargeInterval {
  first: Charge;
  last: Charge;
  /** The charges after `first`, up to and including `last`. Only `last` has a usable odometer. */
  charges: Charge[];
  distanceKm: number;
}

// No vehicle of the type travels on less, so a lower figure implies a charge that was not logged.
const MIN_WH_PER_KM: Record<VehicleType, number> = { ebike: 2, scooter: 4, motorcycle: 15, car: 60, other: 2 };
const MIN_SHARE_OF_USUAL = 0.55;
const MIN_LEGS_FOR_MEDIAN = 3;

function splitAtCorrections(charges: readonly Charge[], correctionInstants: readonly Instant[]): Charge[][] {
  const countPriorCorrections = (charge: Charge): number => correctionInstants.filter((at) => at < charge.at).length;
  return [...groupBy(sortTimeline(charges), countPriorCorrections).values()];
}

function findIntervals(sortedCharges: readonly Charge[]): ChargeInterval[] {
  const { outlierIds } = traceOdometer(
    sortedCharges.filter((charge) => charge.odometerKm !== null).map(createChargeEvent),
  );
  const intervals: ChargeInterval[] = [];
  let start: { charge: Charge; odometerKm: number } | null = null;
  let charges: Charge[] = [];
  for (const charge of sortedCharges) {
    charges.push(charge);
    if (charge.odometerKm === null || outlierIds.has(charge.id)) continue;
    if (start) {
      intervals.push({ first: start.charge, last: charge, charges, distanceKm: charge.odometerKm - start.odometerKm });
    }
    start = { charge, odometerKm: charge.odometerKm };
    charges = [];
  }
  return intervals;
}

function createLeg({ first, last, distanceKm }: ChargeInterval, energyKwh: number): Leg {
  return { ...pickMoment(last), startedAt: first.at, distanceKm, energyWh: energyKwh * WH_PER_KWH };
}

/** Returns null when a level is unknown, or rose between two charges. */
function sumLevelDrops({ first, charges }: ChargeInterval): number | null {
  let previousPct = first.endPct;
  let dropPct = 0;
  for (const { startPct, endPct } of charges) {
    if (previousPct === null || startPct === null || startPct > previousPct) return null;
    dropPct += previousPct - startPct;
    previousPct = endPct;
  }
  return dropPct;
}

function hasAllLevels({ first, charges }: ChargeInterval): boolean {
  const departures = [first, ...charges.slice(0, -1)];
  return departures.every((charge) => charge.endPct !== null) && charges.every((charge) => charge.startPct !== null);
}

function hasDistance(leg: Leg): boolean {
  return compareKm(leg.distanceKm, 0) > 0;
}

function getMinPlausibleWhPerKm(vehicle: Vehicle, legs: readonly Leg[]): number {
  const rates = legs.filter(hasDistance).map((leg) => leg.energyWh / leg.distanceKm);
  const usualWhPerKm = rates.length >= MIN_LEGS_FOR_MEDIAN ? getMedian(rates) : getRatedWhPerKm(vehicle);
  return Math.max(MIN_WH_PER_KM[vehicle.type], (usualWhPerKm ?? 0) * MIN_SHARE_OF_USUAL);
}

/** Omits the legs that must hide a missed charge. */
function findBatteryLegs(vehicle: Vehicle, intervals: readonly ChargeInterval[]): BatteryLeg[] {
  const legs = intervals.flatMap((interval): BatteryLeg[] => {
    const dropPct = sumLevelDrops(interval);
    const startPct = interval.first.endPct;
    if (dropPct === null || startPct === null) return [];
    return [{ ...createLeg(interval, (dropPct / 100) * getUsableKwhAt(vehicle, interval.last.at)), startPct, dropPct }];
  });
  const minWhPerKm = getMinPlausibleWhPerKm(vehicle, legs);
  return legs.filter((leg) => hasDistance(leg) && leg.energyWh / leg.distanceKm >= minWhPerKm);
}

/**
 * Legs whose energy is what was charged at their end. One leg says little, because a charge can be partial,
 * so a leg is omitted only when a full battery per charge could not have covered it.
 * An interval whose levels are known is left to `findBatteryLegs`.
 */
function findPlugLegs(vehicle: Vehicle, intervals: readonly ChargeInterval[]): Leg[] {
  const legs = intervals
    .filter((interval) => !hasAllLevels(interval))
    .map((interval) => ({
      ...createLeg(
        interval,
        sumBy(interval.charges, (charge) => charge.energyKwh),
      ),
      availableWh: interval.charges.length * getUsableKwhAt(vehicle, interval.last.at) * WH_PER_KWH,
    }));
  const minWhPerKm = getMinPlausibleWhPerKm(vehicle, legs);
  return legs.filter((leg) => leg.distanceKm * minWhPerKm <= leg.availableWh);
}

/** No leg spans an odometer correction. */
export function findLegs(vehicle: Vehicle, charges: readonly Charge[], correctionInstants: readonly Instant[]): Legs {
  const intervals = splitAtCorrections(charges, correctionInstants).flatMap(findIntervals);
  return { levels: findBatteryLegs(vehicle, intervals), plug: findPlugLegs(vehicle, intervals) };
}
