import type { Charge } from '../charge';
import { groupBy } from '../collections';

const DEFAULT_END_LEVELS = [80, 100, 90];

/** The three end levels to offer as shortcuts, lowest first: those used more than once, then common ones. */
export function getUsualEndLevels(recentCharges: readonly Charge[]): number[] {
  const levels = recentCharges.flatMap((charge) => charge.endPct ?? []);
  const repeatedLevels = [...groupBy(levels, (level) => level)]
    .filter(([, uses]) => uses.length > 1)
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([level]) => level);
  return [...new Set([...repeatedLevels, ...DEFAULT_END_LEVELS])]
    .slice(0, DEFAULT_END_LEVELS.length)
    .sort((left, right) => left - right);
}
