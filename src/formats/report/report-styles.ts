import { markup } from './markup';

// The print view on iOS loads no local assets, so the report uses the system typeface.
export const REPORT_STYLES = markup`
  :root { --text: #101B16; --muted: #55635C; --line: #D8E0DB; --tint: #F3F6F4; --accent: #0A7350; --series: #2563C9; }
  @page {
    margin: 42pt;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #55635C; }
  }
  @media screen { body { max-width: 511pt; margin: 0 auto; padding: 24pt; } }
  * { margin: 0; }
  body {
    font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: var(--text);
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  header { padding-bottom: 10pt; border-bottom: 2pt solid var(--accent); }
  header p { font-size: 11pt; }
  h1 { margin-top: 4pt; font-size: 22pt; letter-spacing: -0.4pt; }
  h2 { margin-bottom: 4pt; font-size: 12pt; break-after: avoid; }
  section { margin-top: 18pt; }
  section.compact { break-inside: avoid; }
  small, .note { font-size: 8.5pt; font-weight: 400; color: var(--muted); }
  .note { margin-top: 4pt; break-before: avoid; }

  .totals { display: flex; flex-wrap: wrap; row-gap: 10pt; padding: 12pt; border-radius: 8pt; background: var(--tint); }
  .totals div { box-sizing: border-box; min-width: 25%; padding-right: 8pt; }
  .totals dt { color: var(--muted); }
  .totals dd { font-size: 14pt; font-weight: 600; }
  .facts div { display: flex; justify-content: space-between; gap: 12pt; padding: 4pt 0; border-bottom: 0.5pt solid var(--line); }
  .facts dd { flex-shrink: 0; max-width: 60%; font-weight: 600; text-align: right; }
  dd small { display: block; }

  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  thead { display: table-header-group; break-inside: avoid; }
  tr, dl div, figure, .block { break-inside: avoid; }
  .block + .block { margin-top: 8pt; }
  th, td { padding: 4pt 0 4pt 10pt; border-bottom: 0.5pt solid var(--line); text-align: left; vertical-align: top; }
  th:first-child, td:first-child { padding-left: 0; }
  th { font-size: 8.5pt; color: var(--muted); border-bottom-color: var(--muted); vertical-align: bottom; overflow-wrap: normal; }
  .number { text-align: right; }
  td.number, td.date { white-space: nowrap; }
  .total { break-before: avoid; }
  .total td { border-top: 1.5pt solid var(--text); border-bottom: 0; font-weight: 700; }

  figure { display: inline-block; width: 48%; margin-bottom: 12pt; vertical-align: top; }
  figure:nth-child(even) { margin-left: 4%; }
  figure:only-child { width: 100%; }
  figcaption { margin-bottom: 4pt; font-weight: 600; }
  figcaption small { display: block; }
  svg { display: block; width: 100%; overflow: visible; }
  svg text { font-size: 8px; fill: var(--muted); }
  .grid { stroke: var(--line); stroke-width: 0.5; }
  .bar { fill: var(--accent); }
  .line { stroke: var(--series); stroke-width: 1.5; stroke-linecap: round; }
  .dot { fill: var(--series); }
  .band { fill: var(--series); stroke: var(--series); stroke-width: 2; opacity: 0.15; }
`;
