import Papa from 'papaparse';

import type { DeviceLocale } from '@/domain/locale';

/** Null is written as an empty cell. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];

type DecimalMark = DeviceLocale['decimalMark'];

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Enough for a distance in miles to convert back to the stored km exactly.
const MAX_FRACTION_DIGITS = 9;

// Leading apostrophes match too, so that `unescapeFormula` is the exact inverse of `escapeFormula`.
const FORMULA_PATTERN = /^['\s]*[=+\-@]|^'*[\t\r]/;

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Removes the apostrophe that the writer puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

// Papa's own `escapeFormulae` would also escape a negative number that has a decimal comma.
function formatCell(cell: CsvCell, decimalMark: DecimalMark): string {
  if (typeof cell !== 'number') return escapeFormula(cell ?? '');
  return cell
    .toFixed(MAX_FRACTION_DIGITS)
    .replace(/\.?0+$/, '')
    .replace('.', decimalMark);
}

/** Formats `rows` as lines to append to the result of `formatCsv`. */
export function formatCsvRows(rows: readonly CsvRow[], decimalMark: DecimalMark): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  // Excel splits on semicolons in the locales that use a decimal comma.
  return Papa.unparse(cells, { delimiter: decimalMark === ',' ? ';' : ',', newline: LINE_END }) + LINE_END;
}

/** Formats a whole file, or the first chunk of one, for Excel in a locale that uses `decimalMark`. */
export function formatCsv(rows: readonly CsvRow[], decimalMark: DecimalMark): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows, decimalMark);
}
