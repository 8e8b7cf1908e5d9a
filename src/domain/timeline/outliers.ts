import { KM_PER_UNIT } from '../units';
import type { OdometerStep } from './event';
import { findLongestNonDecreasing } from './subsequence';

export interface OdometerPoint {
  step: OdometerStep;
  odometerKm: number;
  /** `odometerKm` less all ride distance so far. It rises only through unlogged distance. */
  offsetKm: number;
}

/** Consecutive points with no unlogged distance between them, as rides with a prefilled start odometer have. */
interface Chain {
  first: OdometerPoint;
  points: OdometerPoint[];
}

// An odometer that shows whole units lags the ride distances by up to one unit, and then catches up.
export const ODOMETER_RESOLUTION_KM = KM_PER_UNIT.mi;

function getMetres({ odometerKm }: OdometerPoint): number {
  return Math.round(odometerKm * 1000);
}

function groupIntoChains(points: readonly OdometerPoint[]): Chain[] {
  const chains: Chain[] = [];
  for (const point of points) {
    const chain = chains.at(-1);
    if (chain && Math.abs(point.offsetKm - chain.first.offsetKm) <= ODOMETER_RESOLUTION_KM) chain.points.push(point);
    else chains.push({ first: point, points: [point] });
  }
  return chains;
}

/**
 * A chain repeats one typed value, so its length is no evidence that the value is right.
 * It is dropped when it is out of order, and the chains on its two sides account for its rides.
 */
function dropMistypedChains(points: readonly OdometerPoint[]): OdometerPoint[] {
  const chains = groupIntoChains(points);
  const orderedChains = new Set(findLongestNonDecreasing(chains, (chain) => getMetres(chain.first)));
  return chains.flatMap((chain, index) => {
    const [previous, next] = [chains[index - 1], chains[index + 1]];
    const isBridged = previous && next && next.first.offsetKm >= previous.first.offsetKm - ODOMETER_RESOLUTION_KM;
    return isBridged && !orderedChains.has(chain) ? [] : chain.points;
  });
}

/** Keeps the `points` whose odometers agree with each other. */
export function dropOutliers(points: readonly OdometerPoint[]): OdometerPoint[] {
  return findLongestNonDecreasing(dropMistypedChains(points), getMetres);
}
