import { useFormatter } from '@/state/settings';

/** Gives the options of a plural string: `count` selects the form, and `value` is the number as shown. */
export function useCountOptions(): (count: number) => { count: number; value: string } {
  const { formatNumber } = useFormatter();
  return (count) => ({ count, value: formatNumber(count) });
}
