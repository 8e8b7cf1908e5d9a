import { findUpperBound } from '../collections';

/**
 * Returns a longest non-decreasing subsequence of `items`, in O(n log n).
 * Among equally long ones it takes the narrowest: 1000, 1200 from both 1000, 11000, 1200 and 1000, 110, 1200.
 */
export function findLongestNonDecreasing<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  // levels[n] holds the items that end a subsequence of length n + 1, in decreasing order of value.
  const levels: Item[][] = [];
  const minimums: number[] = [];
  for (const item of items) {
    const value = getValue(item);
    const levelIndex = findUpperBound(minimums, value);
    minimums[levelIndex] = value;
    (levels[levelIndex] ??= []).push(item);
  }

  const subsequence: Item[] = [];
  let limit = minimums.at(-1) ?? 0;
  for (const level of levels.reverse()) {
    const item = level.find((candidate) => getValue(candidate) <= limit);
    if (item === undefined) throw new Error(`Subsequence level has no value at or below ${limit}`);
    subsequence.push(item);
    limit = getValue(item);
  }
  return subsequence.reverse();
}
