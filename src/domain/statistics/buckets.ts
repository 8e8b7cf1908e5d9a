import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../calendar';
import { groupBy } from '../collections';
import { countDays, getCalendarRange, type CalendarUnit } from '../period';

export type BucketUnit = 'week' | CalendarUnit;

/** One bar or point of a chart. Its dates are clipped to the period. */
export interface Bucket extends DateRange {
  isPartial: boolean;
}

const DAYS_PER_UNIT: Record<BucketUnit, number> = { week: 7, month: 365.25 / 12, year: 365.25 };
const MAX_WEEK_COUNT = 26;
const MAX_MONTH_COUNT = 48;

/** The length of `range` in `unit`, with a fraction. */
export function countUnits(range: DateRange, unit: BucketUnit): number {
  return countDays(range) / DAYS_PER_UNIT[unit];
}

export function selectBucketUnit(range: DateRange): BucketUnit {
  if (countUnits(range, 'week') <= MAX_WEEK_COUNT) return 'week';
  return countUnits(range, 'month') <= MAX_MONTH_COUNT ? 'month' : 'year';
}

function getEnclosingRange(date: LocalDate, unit: BucketUnit, firstWeekday: number): DateRange {
  if (unit !== 'week') return getCalendarRange({ kind: unit, date });
  const from = addDays(date, -((new Date(date).getUTCDay() - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

/** Every day of `range` is in exactly one bucket. `firstWeekday` is 0 for Sunday. */
export function splitIntoBuckets(range: DateRange, unit: BucketUnit, firstWeekday: number): Bucket[] {
  const buckets: Bucket[] = [];
  for (let from = range.from; ;) {
    const whole = getEnclosingRange(from, unit, firstWeekday);
    const to = countDaysBetween(whole.to, range.to) > 0 ? whole.to : range.to;
    buckets.push({ from, to, isPartial: from !== whole.from || to !== whole.to });
    if (to === range.to) return buckets;
    from = addDays(to, 1);
  }
}

function findBucketIndex(buckets: readonly DateRange[], date: LocalDate): number {
  return buckets.findIndex((bucket) => date <= bucket.to);
}

/** Returns one list per bucket. Every item must be dated within `buckets`. */
export function groupByBucket<Item>(
  buckets: readonly DateRange[],
  items: readonly Item[],
  getDate: (item: Item) => LocalDate,
): Item[][] {
  const groups = groupBy(items, (item) => findBucketIndex(buckets, getDate(item)));
  return buckets.map((_, index) => groups.get(index) ?? []);
}
