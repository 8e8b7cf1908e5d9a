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
/** Fits on one Letter page even when every row wraps to three lines. */
const BLOCK_ROW_COUNT = 13;

export interface RenderOptions extends Pick<LayoutOptions, 'formatNumber'> {
  language: string;
  paperSize: PaperSize;
  /** The line above the title, which says what made the report and when. */
  byline: string;
  /** For a print engine that does not repeat a table's header after a page break. */
  splitsTables?: boolean;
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

/** Each block is a table with its own header, and no page breaks inside it. */
function renderTableBlocks({ columns, rows, totalRow }: Table): Markup {
  const blocks: Markup[] = [];
  for (let start = 0; start < rows.length; start += BLOCK_ROW_COUNT) {
    const end = start + BLOCK_ROW_COUNT;
    const table = { columns, rows: rows.slice(start, end), totalRow: end >= rows.length ? totalRow : undefined };
    blocks.push(markup`<div class="block">${renderTable(table)}</div>`);
  }
  return markup`${blocks}`;
}

/** Returns null when `section` has no content. */
function renderSectionBody(section: ReportSection, options: RenderOptions): Markup | null {
  if (section.kind === 'table') {
    if (section.rows.length === 0) return null;
    return options.splitsTables ? renderTableBlocks(section) : renderTable(section);
  }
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
