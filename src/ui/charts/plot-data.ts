/** Coordinates are fractions of the plot area, from its bottom left corner. Null draws nothing. */
export interface Mark {
  label: string;
  valueLabel: string;
  x: number;
  y: number | null;
  lowY: number | null;
  highY: number | null;
}

export interface AxisTick {
  fraction: number;
  label: string;
}

export interface PlotData {
  marks: readonly Mark[];
  zeroY: number;
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
}

export interface PlotProps {
  kind: 'bar' | 'line' | 'breakdown';
  data: PlotData;
  /** The distance from each edge of the canvas to the plot area. */
  padding: { top: number; right: number; bottom: number; left: number };
}

export const BREAKDOWN_BAR_HEIGHT = 10;
