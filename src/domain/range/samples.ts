import { convertToEpochDay } from '../calendar';
import type { Charge } from '../charge';
import { findUpperBound } from '../collections';
import type { RideConditions } from '../conditions';
import { convertBarsToPct, convertPctToBars, getGaugeStepPct } from '../gauge';
import { findLegs, type Leg } from '../legs';
import type { Instant } from '../moment';
import { UNKNOWN_RIDE_FACTS, type Ride } from '../ride';
import { getUsableKwh, getUsableKwhAt, type Vehicle } from '../vehicle';
import { getHealthAdjustedWh } from './estimate';

/** The recent records of one vehicle. */
export interface RangeHistory {
  vehicle: Vehicle;
  /** Oldest first. */
  rides: readonly Ride[];
  charges: readonly Charge[];
  correctionInstants: readonly Instant[];
}

interface BatteryUse {
  /** In points of the battery that is fitted now. */
  usedPct: number;
  /** The resolution of `usedPct`. */
  stepPct: number;
  /** Both levels are null when `usedPct` comes from measured energy. */
  startPct: number | null;
  endPct: number | null;
}

/** A ride, or a leg between charges, whose battery use is known. */
export interface Sample extends BatteryUse {
  kind: 'ride' | 'leg';
  at: Instant;
  epochDay: number;
  distanceKm: number;
  conditions: RideConditions;
}

const COMMON_BAR_COUNTS = [4, 5, 10];
const MIN_ZERO_DROP_SHARE = 0.25;
/** A charge without levels can end anywhere in about half of the battery. */
const PLUG_LEG_STEP_PCT = 50;

/** Recognises bars that were entered as percentages: every level is a whole bar, and many rides show no drop. */
function inferGaugeBars(rides: readonly Ride[]): number | null {
  const drops = rides.map(({ startPct, endPct }) => (startPct === null || endPct === null ? null : startPct - endPct));
  const knownDrops = drops.filter((dropPct) => dropPct !== null);
  const zeroDropCount = knownDrops.filter((dropPct) => dropPct === 0).length;
  if (zeroDropCount < knownDrops.length * MIN_ZERO_DROP_SHARE || zeroDropCount === knownDrops.length) return null;
  return COMMON_BAR_COUNTS.find((bars) => knownDrops.every((dropPct) => dropPct % getGaugeStepPct(bars) === 0)) ?? null;
}

function centreInBar(batteryPct: number, gaugeBars: number | null, isAfterCharge: boolean): number {
  if (gaugeBars === null) return batteryPct;
  return convertBarsToPct(convertPctToBars(batteryPct, gaugeBars), gaugeBars, isAfterCharge);
}

/** A drop in level already reflects the battery's wear, so health is not applied. */
function getUseFromLevels(vehicle: Vehicle, at: Instant, startPct: number, endPct: number): BatteryUse {
  const capacityRatio = getUsableKwhAt(vehicle, at) / getUsableKwh(vehicle);
  const stepPct = getGaugeStepPct(vehicle.gaugeBars) * capacityRatio;
  return { usedPct: (startPct - endPct) * capacityRatio, stepPct, startPct, endPct };
}

function getUseFromEnergy(vehicle: Vehicle, energyWh: number, stepPct: number): BatteryUse {
  return { usedPct: (energyWh / getHealthAdjustedWh(vehicle)) * 100, stepPct, startPct: null, endPct: null };
}

function createSample(record: Ride | Leg, use: BatteryUse): Sample {
  const isRide = 'id' in record;
  return {
    kind: isRide ? 'ride' : 'leg',
    at: record.at,
    epochDay: convertToEpochDay(record.localDate),
    distanceKm: record.distanceKm,
    conditions: isRide ? record : UNKNOWN_RIDE_FACTS,
    ...use,
  };
}

/** Levels take precedence over measured energy, because they do not depend on the entered capacity and health. */
function collectRideSamples({ vehicle: storedVehicle, rides }: RangeHistory): Sample[] {
  const vehicle = { ...storedVehicle, gaugeBars: storedVehicle.gaugeBars ?? inferGaugeBars(rides) };
  return rides.flatMap((ride, index) => {
    if (ride.energyWh === null) return [];
    if (ride.startPct === null || ride.endPct === null || ride.endPct > ride.startPct) {
      return createSample(ride, getUseFromEnergy(vehicle, ride.energyWh, 0));
    }
    const isAfterCharge = ride.startPct > (rides[index - 1]?.endPct ?? 0);
    const startPct = centreInBar(ride.startPct, vehicle.gaugeBars, isAfterCharge);
    const endPct = centreInBar(ride.endPct, vehicle.gaugeBars, false);
    return createSample(ride, getUseFromLevels(vehicle, ride.at, startPct, endPct));
  });
}

/** Both bounds are inclusive. */
function hasInstantBetween(sortedInstants: readonly Instant[], from: Instant, to: Instant): boolean {
  return (sortedInstants[findUpperBound(sortedInstants, to) - 1] ?? -Infinity) >= from;
}

/** Omits a leg that contains one of `rideSamples`, so that no distance is counted twice. */
function collectLegSamples({ vehicle, charges, correctionInstants }: RangeHistory, rideSamples: Sample[]): Sample[] {
  const rideInstants = rideSamples.map((sample) => sample.at).sort((left, right) => left - right);
  const hasNoRide = (leg: Leg): boolean => !hasInstantBetween(rideInstants, leg.startedAt, leg.at);
  const chargingEfficiency = 1 - vehicle.chargingLossPct / 100;
  const legs = findLegs(vehicle, charges, correctionInstants);
  return [
    ...legs.levels
      .filter(hasNoRide)
      .map((leg) => createSample(leg, getUseFromLevels(vehicle, leg.at, leg.startPct, leg.startPct - leg.dropPct))),
    ...legs.plug
      .filter((leg) => leg.distanceKm > 0 && hasNoRide(leg))
      .map((leg) => createSample(leg, getUseFromEnergy(vehicle, leg.energyWh * chargingEfficiency, PLUG_LEG_STEP_PCT))),
  ];
}

/** Oldest first. */
export function collectSamples(history: RangeHistory): Sample[] {
  const rideSamples = collectRideSamples(history);
  const samples = [...rideSamples, ...collectLegSamples(history, rideSamples)];
  return samples.sort((left, right) => left.epochDay - right.epochDay);
}
