import type { Ride } from '../ride';
import { compareKm, roundKm } from '../units';
import type { TimelineEvent } from './event';

/** Later rides that started at `anchorKm` are off by `shiftKm`. */
export interface Discontinuity {
  anchorKm: number;
  shiftKm: number;
}

/** `previous` is null for an added ride, and `current` is null for a deleted one. */
export type RideChange = { previous: Ride; current: Ride | null } | { previous: null; current: Ride };

/** `startKm` is the odometer at the start of the changed ride. */
export function findDiscontinuity({ previous, current }: RideChange, startKm: number | null): Discontinuity | null {
  if (startKm === null) return null;
  const getEndKm = (ride: Ride | null): number => ride?.endOdometerKm ?? startKm + (ride?.distanceKm ?? 0);
  const anchorKm = getEndKm(previous);
  const shiftKm = roundKm(getEndKm(current) - anchorKm);
  return compareKm(shiftKm, 0) === 0 ? null : { anchorKm, shiftKm };
}

export interface EventChain {
  events: TimelineEvent[];
  /** False when the chain can continue in events that were not given. */
  isComplete: boolean;
}

/**
 * The rides that ran on from `anchorKm` without a break, with any charge that repeats their odometer.
 * A reading ends the chain, because it states what the odometer showed. A superseded opening reading does not.
 */
export function findEventChain(sortedLaterEvents: readonly TimelineEvent[], anchorKm: number): EventChain {
  const events: TimelineEvent[] = [];
  let expectedKm = anchorKm;
  for (const event of sortedLaterEvents) {
    if (event.odometerKm === null || event.kind === 'job') {
      expectedKm += event.distanceKm;
      continue;
    }
    const differenceKm = compareKm(event.startOdometerKm ?? event.odometerKm, expectedKm);
    if (event.kind === 'opening' && differenceKm < 0) continue;
    const isReading = event.kind !== 'ride' && event.kind !== 'charge';
    if (isReading || differenceKm !== 0) return { events, isComplete: true };
    events.push(event);
    expectedKm = event.odometerKm;
  }
  return { events, isComplete: false };
}
