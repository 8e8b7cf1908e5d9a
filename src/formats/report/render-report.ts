import { isChartEmpty } from '../chart/chart';
import type { LayoutOptions } from '../chart/chart-layout';
import { markup, type Markup } from './markup';
import { renderChart } from './render-chart';
import type { Figure, PaperSize, Report, ReportSection, Table } from './report';
import { REPORT_STYLES } from './report-styles';

const FULL_CHART_WIDTH = 510;
const HALF_CHART_WIDTH = 245;
/** A section with at most this many rows is kept on one page. */
const MAX_COMPACT_ROW_COUNT = 10;

export interface RenderOptions extends Pick<LayoutOptions, 'formatNumber'> {
  language: string;
  paperSize: PaperSize;
  /** The line above the title, which says what made the report and when. */
  byline: string;
}

function renderFigure({ label, value, detail }: Figure): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}${detail && markup`<small>${detail}</small>`}</dd></div>`;
}

// The total is the last body row, because a tfoot would repeat on every page.
function renderTable({ columns, rows, totalRow }: Table): Markup {
  const renderCells = (cells: readonly string[]): Markup[] =>
    cells.map((cell, index) => markup`<td class="${columns[index]?.kind}">${cell}</td>`);
  return markup`<table>
    <thead><tr>${columns.map(({ label, kind }) => markup`<th class="${kind}">${label}</th>`)}</tr></thead>
    <tbody>
      ${rows.map((row) => markup`<tr>${renderCells(row)}</tr>`)}
      ${totalRow && markup`<tr class="total">${renderCells(totalRow)}</tr>`}
    </tbody>
  </table>`;
}

/** Returns null when `section` has no content. */
function renderSectionBody(section: ReportSection, options: RenderOptions): Markup | null {
  if (section.kind === 'table') return section.rows.length > 0 ? renderTable(section) : null;
  if (section.kind !== 'charts') {
    const { kind, figures } = section;
    return figures.length > 0 ? markup`<dl class="${kind}">${figures.map(renderFigure)}</dl>` : null;
  }
  const charts = section.charts.filter((chart) => !isChartEmpty(chart));
  if (charts.length === 0) return null;
  const width = charts.length === 1 ? FULL_CHART_WIDTH : HALF_CHART_WIDTH;
  return markup`<div>${charts.map((chart) => renderChart(chart, width, options.formatNumber))}</div>`;
}

function renderSection(section: ReportSection, options: RenderOptions): Markup | undefined {
  const body = renderSectionBody(section, options);
  if (!body) return undefined;
  const isCompact = section.kind === 'table' ? section.rows.length <= MAX_COMPACT_ROW_COUNT : section.kind !== 'charts';
  return markup`<section class="${isCompact && 'compact'}">
    ${section.title && markup`<h2>${section.title}</h2>`}
    ${body}
    ${section.notes?.map((note) => markup`<p class="note">${note}</p>`)}
  </section>`;
}

/** A self-contained HTML page, with no script and no external resource. */
export function renderReport({ title, subtitle, sections }: Report, options: RenderOptions): string {
  return markup`<!DOCTYPE html>
    <html lang="${options.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>@page { size: ${options.paperSize}; } ${REPORT_STYLES}</style>
      </head>
      <body>
        <header><small>${options.byline}</small><h1>${title}</h1><p>${subtitle}</p></header>
        <main>${sections.map((section) => renderSection(section, options))}</main>
      </body>
    </html>`.source;
}
