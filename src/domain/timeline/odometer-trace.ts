import { convertFromEpochDay, convertToEpochDay, type DateRange, type LocalDate } from '../calendar';
import { compareKm, KM_PER_UNIT } from '../units';
import type { OdometerStep } from './event';
import { dropSupersededSteps } from './state';
import { findLongestNonDecreasing } from './subsequence';

/** A rise between two odometer values that rides do not explain. */
export interface UnloggedGap extends DateRange {
  distanceKm: number;
}

export interface OdometerTrace {
  gaps: UnloggedGap[];
  /** Ids of the steps with an odometer that contradicts the values around it. */
  outlierIds: Set<string>;
}

interface OdometerPoint {
  step: OdometerStep;
  odometerKm: number;
  /** `odometerKm` less all ride distance so far. It rises only through unlogged distance. */
  offsetKm: number;
}

// An odometer that shows whole units lags the ride distances by up to one unit, and then catches up.
const ODOMETER_RESOLUTION_KM = KM_PER_UNIT.mi;

/** Splits at each correction, because values on its two sides are not comparable. */
function buildSegments(steps: readonly OdometerStep[]): OdometerPoint[][] {
  let segment: OdometerPoint[] = [];
  const segments = [segment];
  let riddenKm = 0;
  for (const step of steps) {
    const { kind, startOdometerKm, odometerKm } = step;
    if (kind === 'correction' && odometerKm !== null) {
      segment = [];
      segments.push(segment);
    }
    if (startOdometerKm !== null)
      segment.push({ step, odometerKm: startOdometerKm, offsetKm: startOdometerKm - riddenKm });
    riddenKm += step.distanceKm;
    if (odometerKm !== null) segment.push({ step, odometerKm, offsetKm: odometerKm - riddenKm });
  }
  return segments;
}

function findGaps([first, ...points]: readonly OdometerPoint[]): UnloggedGap[] {
  if (!first) return [];
  const gaps: UnloggedGap[] = [];
  let baselineKm = first.offsetKm;
  let previousDate = first.step.localDate;
  for (const { step, offsetKm } of points) {
    const riseKm = compareKm(offsetKm, baselineKm);
    if (riseKm > 0) gaps.push({ from: previousDate, to: step.localDate, distanceKm: offsetKm - baselineKm });
    if (riseKm > 0 || riseKm < -ODOMETER_RESOLUTION_KM) baselineKm = offsetKm;
    previousDate = step.localDate;
  }
  return gaps;
}

/** A correction that lands inside the latest gap shows that the gap was overstated by `reductionKm`. */
function reduceLatestGap(gaps: UnloggedGap[], reductionKm: number): void {
  const gap = gaps.at(-1);
  if (gap && reductionKm > 0 && compareKm(gap.distanceKm, reductionKm) >= 0) {
    gap.distanceKm = Math.max(0, gap.distanceKm - reductionKm);
  }
}

export function traceOdometer(sortedSteps: readonly OdometerStep[]): OdometerTrace {
  const outlierIds = new Set<string>();
  let gaps: UnloggedGap[] = [];
  let previousPoint: OdometerPoint | undefined;
  for (const segment of buildSegments(dropSupersededSteps(sortedSteps))) {
    const consistentPoints = findLongestNonDecreasing(segment, (point) => Math.round(point.odometerKm * 1000));
    const consistentSet = new Set(consistentPoints);
    for (const point of segment) if (!consistentSet.has(point)) outlierIds.add(point.step.id);

    const [firstPoint] = consistentPoints;
    if (previousPoint && firstPoint) reduceLatestGap(gaps, previousPoint.offsetKm - firstPoint.offsetKm);
    gaps = gaps.concat(findGaps(consistentPoints));
    previousPoint = consistentPoints.at(-1);
  }
  return { gaps, outlierIds };
}

/** Spreads each gap evenly over the days after `gap.from` up to `gap.to`, and keeps the days in `range`. */
export function spreadGaps(gaps: readonly UnloggedGap[], range: DateRange): Map<LocalDate, number> {
  const rangeStart = convertToEpochDay(range.from);
  const rangeEnd = convertToEpochDay(range.to);
  const kmByDate = new Map<LocalDate, number>();
  for (const gap of gaps) {
    const lastDay = convertToEpochDay(gap.to);
    const firstDay = Math.min(convertToEpochDay(gap.from) + 1, lastDay);
    const dailyKm = gap.distanceKm / (lastDay - firstDay + 1);
    for (let day = Math.max(firstDay, rangeStart); day <= Math.min(lastDay, rangeEnd); day += 1) {
      const date = convertFromEpochDay(day);
      kmByDate.set(date, (kmByDate.get(date) ?? 0) + dailyKm);
    }
  }
  return kmByDate;
}
