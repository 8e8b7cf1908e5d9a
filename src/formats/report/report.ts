import type { Chart } from '../chart/chart';

export interface Figure {
  label: string;
  value: string;
  detail?: string;
}

export interface Table {
  /** A `number` is right-aligned. Only `text`, the default, wraps. */
  columns: readonly { label: string; kind?: 'text' | 'date' | 'number' }[];
  rows: readonly (readonly string[])[];
  totalRow?: readonly string[];
}

/** `totals` are large figures side by side, and `facts` are one figure per line. */
export type ReportSection = { title?: string; notes?: readonly string[] } & (
  | { kind: 'totals' | 'facts'; figures: readonly Figure[] }
  | ({ kind: 'table' } & Table)
  | { kind: 'charts'; charts: readonly Chart[] }
);

/** The content of a PDF. Every string is plain text, already translated and formatted. */
export interface Report {
  title: string;
  subtitle: string;
  /** The file name without its extension. Defaults to the title and the date. */
  baseName?: string;
  /** A section with no figures, rows or chart values is left out. */
  sections: readonly ReportSection[];
}

export type PaperSize = 'a4' | 'letter';

// From the paperSize data of Unicode CLDR.
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? 'letter' : 'a4';
}
