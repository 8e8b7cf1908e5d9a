export interface ChartPoint {
  /** Names the point in full, such as "March 2026". */
  label: string;
  /** The short form for the horizontal axis. Defaults to `label`. */
  axisLabel?: string;
  /** In the displayed unit. Null draws nothing, and breaks a line. */
  value: number | null;
  /** `value` with its unit. */
  valueLabel: string;
  /** A position on a numeric axis, such as an epoch day, in ascending order. Without it, points are evenly spaced. */
  position?: number;
  /** The ends of an uncertainty band around a line. */
  band?: { low: number; high: number };
}

/** One description serves the screen and the PDF. A `breakdown` has one labelled horizontal bar per point. */
export interface Chart {
  kind: 'bar' | 'line' | 'breakdown';
  title: string;
  /** The unit and a summary, shown beside the title. */
  detail?: string;
  points: readonly ChartPoint[];
}

export function isChartEmpty({ kind, points }: Chart): boolean {
  return points.every(({ value }) => value === null || (value === 0 && kind !== 'line'));
}
