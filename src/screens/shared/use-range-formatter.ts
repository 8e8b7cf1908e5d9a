import { roundRange } from '@/domain/range/estimate';
import { useFormatter } from '@/state/settings';

interface RangeFormatter {
  formatRangeValue(rangeKm: number | null): string;
  formatRange(rangeKm: number): string;
}

/** A range is rounded down, unlike every other distance. */
export function useRangeFormatter(): RangeFormatter {
  const { distanceUnit, formatNumber } = useFormatter();
  const formatRangeValue = (rangeKm: number | null): string =>
    formatNumber(rangeKm === null ? null : roundRange(rangeKm, distanceUnit));
  return { formatRangeValue, formatRange: (rangeKm) => `${formatRangeValue(rangeKm)} ${distanceUnit}` };
}
