import type { LocalDate } from '../calendar';
import type { Charge } from '../charge';
import { pickEntry, type Entry } from '../entry';
import type { Reading } from '../reading';
import type { Ride } from '../ride';

/** The part of an event that the odometer rules read. A summary of a whole day has this shape too. */
export interface OdometerStep {
  id: string;
  kind: TimelineEvent['kind'] | 'daySummary';
  localDate: LocalDate;
  /** Null for an event that covers no distance. */
  startOdometerKm: number | null;
  /** The value after the event. */
  odometerKm: number | null;
  /** Logged ride distance; 0 for other events. */
  distanceKm: number;
}

/** A ride, charge, reading or service job, reduced to what it says about the odometer and the battery. */
export interface TimelineEvent extends Entry, OdometerStep {
  kind: 'ride' | 'charge' | 'job' | Reading['kind'];
  /** The level after the event. */
  batteryPct: number | null;
}

export function createRideEvent(ride: Ride): TimelineEvent {
  const { startOdometerKm, endOdometerKm, distanceKm, endPct } = ride;
  return {
    ...pickEntry(ride),
    kind: 'ride',
    startOdometerKm,
    odometerKm: endOdometerKm,
    distanceKm,
    batteryPct: endPct,
  };
}

export function createChargeEvent(charge: Charge): TimelineEvent {
  const { odometerKm, endPct } = charge;
  return { ...pickEntry(charge), kind: 'charge', startOdometerKm: null, odometerKm, distanceKm: 0, batteryPct: endPct };
}
