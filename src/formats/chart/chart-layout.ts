import { roundHalfUp } from '@/domain/rounding';

import type { Chart, ChartPoint } from './chart';

const TARGET_INTERVAL_COUNT = 4;
const LABEL_GAP_IN_CHARACTERS = 2;
const STEP_MULTIPLES = [1, 2, 5];
/** A line's axis spans at least this share of its largest value, so that noise does not look like a trend. */
const MIN_RELATIVE_SPAN = 0.1;

export interface LayoutOptions {
  /** The width of the plot area, in characters of an axis label. */
  widthInCharacters: number;
  formatNumber(value: number, digits: number): string;
}

interface Tick {
  fraction: number;
  label: string;
}

/** Every coordinate is a fraction of the plot area, from its bottom left corner. */
export interface ChartLayout {
  marks: (ChartPoint & { x: number; y: number | null; lowY: number | null; highY: number | null })[];
  /** Where bars start. */
  zeroY: number;
  xTicks: Tick[];
  yTicks: Tick[];
}

function getValueExtent({ kind, points }: Chart): { min: number; max: number } {
  const values = points.flatMap(({ value, band }) => [value, band?.low, band?.high].flatMap((end) => end ?? []));
  if (kind !== 'line' || values.length === 0) values.push(0);
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === 0 && max === 0) return { min, max: 1 };
  const margin = Math.max(0, Math.max(max, -min) * MIN_RELATIVE_SPAN - (max - min)) / 2;
  return { min: min - margin, max: max + margin };
}

/** Round values at equal steps that enclose `min` and `max`. */
function getTickValues(min: number, max: number): { values: number[]; digits: number } {
  const minStep = (max - min) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return {
    values: Array.from({ length: Math.ceil(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step),
    digits: Math.max(0, -Math.floor(Math.log10(step))),
  };
}

function getX(points: readonly ChartPoint[], index: number): number {
  const first = points[0]?.position ?? 0;
  const span = (points.at(-1)?.position ?? 0) - first;
  return span > 0 ? ((points[index]?.position ?? 0) - first) / span : (index + 0.5) / points.length;
}

/** Keeps the labels that do not overlap, and moves the last one left when it would leave the chart. */
function selectXTicks(marks: ChartLayout['marks'], widthInCharacters: number): Tick[] {
  const labelLength = Math.max(...marks.map(({ label, axisLabel = label }) => axisLabel.length));
  const minDistance = (labelLength + LABEL_GAP_IN_CHARACTERS) / widthInCharacters;
  const maxFraction = 1 - (labelLength - LABEL_GAP_IN_CHARACTERS) / 2 / widthInCharacters;
  const ticks: Tick[] = [];
  for (const { x, label, axisLabel = label } of marks) {
    const fraction = Math.min(x, maxFraction);
    const previous = ticks.at(-1);
    const hasRoom = !previous || roundHalfUp(fraction - previous.fraction - minDistance, 6) >= 0;
    if (hasRoom && axisLabel !== previous?.label) ticks.push({ fraction, label: axisLabel });
  }
  return ticks;
}

export function computeChartLayout(chart: Chart, { widthInCharacters, formatNumber }: LayoutOptions): ChartLayout {
  const { min, max } = getValueExtent(chart);
  // A breakdown prints each value beside its bar, so it has no axis.
  const { values, digits } = chart.kind === 'breakdown' ? { values: [], digits: 0 } : getTickValues(min, max);
  const bottom = values[0] ?? min;
  const getY = (value: number): number => (value - bottom) / ((values.at(-1) ?? max) - bottom);
  const marks = chart.points.map((point, index) => ({
    ...point,
    x: getX(chart.points, index),
    y: point.value === null ? null : getY(point.value),
    lowY: point.band ? getY(point.band.low) : null,
    highY: point.band ? getY(point.band.high) : null,
  }));
  return {
    marks,
    zeroY: getY(0),
    xTicks: selectXTicks(marks, widthInCharacters),
    yTicks: values.map((value) => ({ fraction: getY(value), label: formatNumber(value, digits) })),
  };
}
