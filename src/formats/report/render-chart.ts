import type { Chart } from '../chart/chart';
import { computeChartLayout, type ChartLayout, type LayoutOptions } from '../chart/chart-layout';
import { markup, type Markup } from './markup';

// Lengths are SVG user units, which print at about one point each.
const PLOT_TOP = 5;
const PLOT_HEIGHT = 80;
const X_AXIS_HEIGHT = 15;
const CHARACTER_WIDTH = 4.6;
const USUAL_Y_AXIS_WIDTH = 30;
const MAX_BAR_WIDTH = 28;
const BREAKDOWN_ROW_HEIGHT = 20;

interface Scales {
  plotWidth: number;
  scaleX(fraction: number): number;
  scaleY(fraction: number): number;
}

function renderBars({ marks, zeroY }: ChartLayout, { plotWidth, scaleX, scaleY }: Scales): Markup[] {
  const width = Math.min(MAX_BAR_WIDTH, (plotWidth / marks.length) * 0.7);
  return marks.flatMap(({ x, y }) =>
    y === null
      ? []
      : markup`<rect class="bar" rx="1.5" x="${scaleX(x) - width / 2}" y="${scaleY(Math.max(y, zeroY))}"
          width="${width}" height="${Math.abs(y - zeroY) * PLOT_HEIGHT}"/>`,
  );
}

function renderLine({ marks }: ChartLayout, { scaleX, scaleY }: Scales): Markup[] {
  const listBandEdge = (edge: 'lowY' | 'highY'): string[] =>
    marks.flatMap(({ x, [edge]: y }) => (y === null ? [] : `${scaleX(x)},${scaleY(y)}`));
  const bandOutline = [...listBandEdge('highY'), ...listBandEdge('lowY').reverse()];
  const shapes = [markup`<polygon class="band" points="${bandOutline.join(' ')}"/>`];
  for (const [index, { x, y }] of marks.entries()) {
    if (y === null) continue;
    shapes.push(markup`<circle class="dot" r="1.6" cx="${scaleX(x)}" cy="${scaleY(y)}"/>`);
    const next = marks[index + 1];
    if (!next || next.y === null) continue;
    shapes.push(markup`<path class="line" d="M${scaleX(x)},${scaleY(y)} L${scaleX(next.x)},${scaleY(next.y)}"/>`);
  }
  return shapes;
}

function renderPlot(kind: Chart['kind'], layout: ChartLayout, width: number): Markup {
  const left = Math.max(...layout.yTicks.map((tick) => tick.label.length)) * CHARACTER_WIDTH + 5;
  const plotWidth = width - left;
  const scaleX = (fraction: number): number => left + fraction * plotWidth;
  const scaleY = (fraction: number): number => PLOT_TOP + (1 - fraction) * PLOT_HEIGHT;
  const yAxis = layout.yTicks.map(
    ({ fraction, label }) => markup`<path class="grid" d="M${left},${scaleY(fraction)} H${width}"/>
      <text text-anchor="end" x="${left - 5}" y="${scaleY(fraction) + 3}">${label}</text>`,
  );
  const xAxis = layout.xTicks.map(
    ({ fraction, label }) =>
      markup`<text text-anchor="middle" x="${scaleX(fraction)}" y="${scaleY(0) + 12}">${label}</text>`,
  );
  const shapes = (kind === 'bar' ? renderBars : renderLine)(layout, { plotWidth, scaleX, scaleY });
  return markup`<svg viewBox="0 0 ${width} ${scaleY(0) + X_AXIS_HEIGHT}">${yAxis}${xAxis}${shapes}</svg>`;
}

function renderBreakdown({ marks, zeroY }: ChartLayout, width: number): Markup {
  const rows = marks.map(({ label, valueLabel, y }, index) => {
    const end = y ?? zeroY;
    return markup`<g transform="translate(0 ${index * BREAKDOWN_ROW_HEIGHT})">
      <text y="8">${label}</text><text text-anchor="end" x="${width}" y="8">${valueLabel}</text>
      <rect class="bar" rx="2" x="${Math.min(end, zeroY) * width}" y="11" width="${Math.abs(end - zeroY) * width}" height="5"/>
    </g>`;
  });
  return markup`<svg viewBox="0 0 ${width} ${marks.length * BREAKDOWN_ROW_HEIGHT}">${rows}</svg>`;
}

export function renderChart(chart: Chart, width: number, formatNumber: LayoutOptions['formatNumber']): Markup {
  const widthInCharacters = (width - USUAL_Y_AXIS_WIDTH) / CHARACTER_WIDTH;
  const layout = computeChartLayout(chart, { widthInCharacters, formatNumber });
  const drawing = chart.kind === 'breakdown' ? renderBreakdown(layout, width) : renderPlot(chart.kind, layout, width);
  return markup`<figure><figcaption>${chart.title}<small>${chart.detail}</small></figcaption>${drawing}</figure>`;
}
