import type { LocalDate } from './calendar';

/** Keeps the first of `sortedItems`, and the last item of each period. */
export function downsampleByPeriod<Item extends { localDate: LocalDate }>(
  sortedItems: readonly Item[],
  getPeriodKey: (date: LocalDate) => string,
): Item[] {
  return sortedItems.filter((item, index) => {
    const next = sortedItems[index + 1];
    return index === 0 || !next || getPeriodKey(next.localDate) !== getPeriodKey(item.localDate);
  });
}
