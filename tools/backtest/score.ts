import { getMedian, groupBy, sumBy } from '@/domain/collections';
import { getRangeKm, getRangeSpan, type RangeEstimate } from '@/domain/range/estimate';
import { buildRangeModel, estimateRange, HISTORY_RIDE_COUNT } from '@/domain/range/model';
import { BASELINE_CONDITIONS, fillConditions } from '@/domain/range/factors';
import type { Ride } from '@/domain/ride';
import { roundHalfUp } from '@/domain/rounding';
import type { Vehicle } from '@/domain/vehicle';

/** The estimators see only `ride`. */
export interface LogRow {
  ride: Ride;
  trueDropPct: number;
  windowId: number | null;
}

export interface RideLog {
  vehicle: Vehicle;
  /** Oldest first. */
  rows: LogRow[];
}

/** In percent. Null when the log has no window. */
export interface ErrorScore {
  medianError: number | null;
  meanError: number | null;
  overPromised: number | null;
}

export interface LogScore {
  windows: number;
  simple: ErrorScore;
  learned: ErrorScore & { coverage: number | null };
}

interface Prediction {
  distanceKm: number;
  estimate: RangeEstimate | null;
}

interface Outcome {
  /** True battery use over predicted use. Infinite when there was no estimate. */
  ratio: number;
  isInSpan: boolean;
}

const MAX_ERROR = 5;
const OVER_PROMISE_RATIO = 1.2;

/** The points that `predictions` use in total, when `batteryPct` points last for `getDistanceKm(estimate)`. */
function sumUsedPct(
  predictions: readonly Prediction[],
  batteryPct: number,
  getDistanceKm: (estimate: RangeEstimate) => number,
): number {
  return sumBy(predictions, ({ distanceKm, estimate }) =>
    estimate ? (distanceKm / getDistanceKm(estimate)) * batteryPct : 0,
  );
}

/** The span is the one that the calculator shows at the level that the window is predicted to use. */
function getOutcome(predictions: readonly Prediction[], trueDropPct: number): Outcome {
  const predictedPct = sumUsedPct(predictions, 100, (estimate) => getRangeKm(estimate, 100));
  const batteryPct = Math.min(predictedPct, 100);
  const sumUsedPctAt = (end: 'lowKm' | 'highKm'): number =>
    sumUsedPct(predictions, batteryPct, (estimate) => getRangeSpan(estimate, batteryPct)?.[end] ?? Infinity);
  return {
    ratio: trueDropPct / predictedPct,
    isInSpan: trueDropPct >= sumUsedPctAt('highKm') && trueDropPct <= sumUsedPctAt('lowKm'),
  };
}

/** Predicts each ride as the calculator would on its date, had nothing been logged since the window began. */
function scoreWindow({ vehicle, rows }: RideLog, windowId: number): Record<'simple' | 'learned', Outcome> {
  const windowRows = rows.filter((row) => row.windowId === windowId);
  const startIndex = rows.findIndex((row) => row.windowId === windowId);
  const rides = rows.slice(Math.max(0, startIndex - HISTORY_RIDE_COUNT), startIndex).map((row) => row.ride);
  const simple: Prediction[] = [];
  const learned: Prediction[] = [];
  for (const [date, dayRows] of groupBy(windowRows, (row) => row.ride.localDate)) {
    const model = buildRangeModel({ vehicle, rides, charges: [], correctionInstants: [] }, date);
    for (const { ride } of dayRows) {
      const { distanceKm } = ride;
      // The simple estimate applies no factor for an unknown condition.
      simple.push({ distanceKm, estimate: estimateRange(model, fillConditions(ride, BASELINE_CONDITIONS)).simple });
      learned.push({
        distanceKm,
        estimate: estimateRange(model, fillConditions(ride, model.usualConditions)).headline,
      });
    }
  }
  const trueDropPct = sumBy(windowRows, (row) => row.trueDropPct);
  return { simple: getOutcome(simple, trueDropPct), learned: getOutcome(learned, trueDropPct) };
}

function convertToPercent(fraction: number | null): number | null {
  return fraction === null ? null : roundHalfUp(fraction * 100, 1);
}

function getMeanPercent(values: readonly (number | boolean)[]): number | null {
  return convertToPercent(values.length === 0 ? null : sumBy(values, Number) / values.length);
}

function summarizeErrors(outcomes: readonly Outcome[]): ErrorScore {
  const errors = outcomes.map(({ ratio }) => Math.min(Math.abs(ratio - 1), MAX_ERROR));
  return {
    medianError: convertToPercent(getMedian(errors)),
    meanError: getMeanPercent(errors),
    overPromised: getMeanPercent(outcomes.map(({ ratio }) => ratio > OVER_PROMISE_RATIO)),
  };
}

export function scoreLog(log: RideLog): LogScore {
  const windowIds = new Set(log.rows.flatMap((row) => row.windowId ?? []));
  const outcomes = [...windowIds].map((windowId) => scoreWindow(log, windowId));
  const learned = outcomes.map((outcome) => outcome.learned);
  return {
    windows: outcomes.length,
    simple: summarizeErrors(outcomes.map((outcome) => outcome.simple)),
    learned: { ...summarizeErrors(learned), coverage: getMeanPercent(learned.map((outcome) => outcome.isInSpan)) },
  };
}
