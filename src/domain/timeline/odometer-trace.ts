import { convertFromEpochDay, convertToEpochDay, type DateRange, type LocalDate } from '../calendar';
import { groupBy } from '../collections';
import { compareKm } from '../units';
import type { OdometerStep } from './event';
import { dropOutliers, ODOMETER_RESOLUTION_KM, type OdometerPoint } from './outliers';
import { dropSupersededSteps } from './state';

/** A rise between two odometer values that rides do not explain. */
export interface UnloggedGap extends DateRange {
  distanceKm: number;
}

export interface OdometerTrace {
  gaps: UnloggedGap[];
  /** Ids of the steps with an odometer that contradicts the values around it. */
  outlierIds: Set<string>;
}

function isOnRide({ kind, startOdometerKm, odometerKm }: OdometerStep, ride: OdometerStep): boolean {
  if (odometerKm === null || startOdometerKm !== null || kind === 'correction') return false;
  return compareKm(odometerKm, ride.startOdometerKm ?? Infinity) > 0 && compareKm(odometerKm, ride.odometerKm ?? 0) < 0;
}

/** A charge, job or reading made partway through a ride is neither before nor after it, and adds no distance. */
function dropStopsOnRides(steps: readonly OdometerStep[]): OdometerStep[] {
  const ridesByDate = groupBy(
    steps.filter((step) => step.kind === 'ride'),
    (ride) => ride.localDate,
  );
  return steps.filter((step) => !ridesByDate.get(step.localDate)?.some((ride) => isOnRide(step, ride)));
}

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

/** A correction that lowers the odometer by `reductionKm` shows that the latest gap of that size was overstated. */
function reduceOverstatedGap(gaps: UnloggedGap[], reductionKm: number): void {
  if (reductionKm <= 0) return;
  const gap = gaps.filter(({ distanceKm }) => distanceKm >= reductionKm - ODOMETER_RESOLUTION_KM).at(-1);
  if (gap) gap.distanceKm = Math.max(0, gap.distanceKm - reductionKm);
}

export function traceOdometer(sortedSteps: readonly OdometerStep[]): OdometerTrace {
  const outlierIds = new Set<string>();
  let gaps: UnloggedGap[] = [];
  let previousPoint: OdometerPoint | undefined;
  for (const segment of buildSegments(dropStopsOnRides(dropSupersededSteps(sortedSteps)))) {
    const consistentPoints = dropOutliers(segment);
    const consistentSet = new Set(consistentPoints);
    for (const point of segment) if (!consistentSet.has(point)) outlierIds.add(point.step.id);

    const [firstPoint] = consistentPoints;
    if (previousPoint && firstPoint) reduceOverstatedGap(gaps, previousPoint.offsetKm - firstPoint.offsetKm);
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
