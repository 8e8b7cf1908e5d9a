import type { DateRange, LocalDate } from '@/domain/calendar';
import { getPeriodRange, type Period } from '@/domain/period';

import type { Reader } from '../repository';
import { NEWEST_FIRST, OLDEST_FIRST } from '../rows';

/** The dates of `period`. `all` runs from the first record of `vehicleIds` to the last, which can be after `today`. */
export async function resolveRange(
  reader: Reader,
  period: Period,
  vehicleIds: readonly string[],
  today: LocalDate,
): Promise<DateRange> {
  if (period.kind !== 'all') return getPeriodRange(period, today);

  const dates: LocalDate[] = [];
  for (const vehicleId of vehicleIds) {
    for (const order of [OLDEST_FIRST, NEWEST_FIRST]) {
      const query = { where: { vehicleId }, ...order, limit: 1 };
      const rows = [...(await reader.listRows('timeline', query)), ...(await reader.listRows('expenses', query))];
      dates.push(...rows.map((row) => row.localDate));
    }
  }
  dates.sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today };
}
