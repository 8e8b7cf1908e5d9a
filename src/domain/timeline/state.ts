import { compareKm, roundKm } from '../units';
import type { OdometerStep, TimelineEvent } from './event';

export interface VehicleState {
  odometerKm: number | null;
  batteryPct: number | null;
  /** The latest event with an odometer. `odometerKm` adds the rides without one that follow it. */
  odometerEvent: TimelineEvent | null;
  batteryEvent: TimelineEvent | null;
  /** True when the vehicle moved or charged after `batteryEvent`, so `batteryPct` is no start level. */
  isBatteryStale: boolean;
}

/**
 * Drops the steps that must not lower the odometer: an opening reading below the last recorded value,
 * which was typed before earlier rides were logged, and a service job below the running value.
 */
export function dropSupersededSteps<Step extends OdometerStep>(sortedSteps: readonly Step[]): Step[] {
  let recordedKm = -Infinity;
  let runningKm = -Infinity;
  return sortedSteps.filter(({ kind, odometerKm, distanceKm }) => {
    if (odometerKm === null) {
      runningKm += distanceKm;
      return true;
    }
    if (kind === 'opening' && compareKm(odometerKm, recordedKm) < 0) return false;
    if (kind === 'job' && compareKm(odometerKm, runningKm) < 0) return false;
    recordedKm = odometerKm;
    runningKm = odometerKm;
    return true;
  });
}

function applyEvent(state: VehicleState, event: TimelineEvent): VehicleState {
  const hasOdometerRisen =
    event.odometerKm !== null && state.odometerKm !== null && compareKm(event.odometerKm, state.odometerKm) > 0;
  const hasBatteryChanged =
    event.kind === 'ride' || event.kind === 'charge' || (hasOdometerRisen && event.kind !== 'correction');
  return {
    odometerKm: event.odometerKm ?? (state.odometerKm === null ? null : roundKm(state.odometerKm + event.distanceKm)),
    batteryPct: event.batteryPct ?? state.batteryPct,
    odometerEvent: event.odometerKm === null ? state.odometerEvent : event,
    batteryEvent: event.batteryPct === null ? state.batteryEvent : event,
    isBatteryStale: event.batteryPct === null && (state.isBatteryStale || hasBatteryChanged),
  };
}

const UNKNOWN_STATE: VehicleState = {
  odometerKm: null,
  batteryPct: null,
  odometerEvent: null,
  batteryEvent: null,
  isBatteryStale: true,
};

export function deriveVehicleState(sortedEvents: readonly TimelineEvent[]): VehicleState {
  return dropSupersededSteps(sortedEvents).reduce(applyEvent, UNKNOWN_STATE);
}

/** The level to prefill for a ride that follows `state`, or null when it is unknown. */
export function getRideStartPct(state: VehicleState): number | null {
  return state.isBatteryStale ? null : state.batteryPct;
}

/** As `getRideStartPct`, but null after a charge or at 100%: the vehicle was used since, and that was not logged. */
export function getChargeStartPct(state: VehicleState): number | null {
  return state.batteryEvent?.kind === 'charge' || state.batteryPct === 100 ? null : getRideStartPct(state);
}

// Odometers are shown to a tenth of a unit, so a value copied from the screen can be this much lower.
const DISPLAY_ROUNDING_KM = 0.081;

/** The earlier event that `odometerKm` falls below, or null when it does not. */
export function findHigherEvent({ odometerEvent }: VehicleState, odometerKm: number): TimelineEvent | null {
  return compareKm(odometerEvent?.odometerKm ?? 0, odometerKm) > DISPLAY_ROUNDING_KM ? odometerEvent : null;
}
