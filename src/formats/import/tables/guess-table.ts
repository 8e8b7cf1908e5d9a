import { getMedian } from '@/domain/collections';

import { parseNumberCell } from '../cells/number';
import { extractWords } from '../cells/text';
import type { ColumnIndexes, Field, Mapping, RecordKind } from '../fields';
import type { Row } from '../sheets/sheet';
import { guessColumns, matchesHeader } from './guess-columns';
import { GUESS_RULES } from './guess-rules';
import { parseHeader } from './header';
import { createGrid, isLabelRow, MAX_TITLE_ROW_COUNT } from './sections';
import { sampleColumn, type Grid } from './table';

const CHARGING_WORDS = /(?<!of )charg|\blade(?!stand|zustand)|geladen|added/;
const SERVICE_WORDS = /service|\bwork|\bjob\b|maint|repair|wartung|werkstatt|arbeit/;

/** A known column name outweighs any number of unknown ones, such as the cells of a title. */
function scoreHeader(row: Row): number {
  const names = row.cells.filter((cell) => cell !== '').map((cell) => parseHeader(cell).words);
  if (names.length < 2 || !isLabelRow(row)) return 0;
  const knownNames = names.filter((words) =>
    GUESS_RULES.some((rule) => rule.required.length > 0 && matchesHeader(rule, words)),
  );
  return new Set(knownNames).size * 1000 + new Set(names).size;
}

/** Finds the header among the first rows. A table without one gets empty headers. */
export function guessGrid(rows: Row[]): Grid {
  const firstRows = rows.slice(0, Math.min(MAX_TITLE_ROW_COUNT, rows.length - 1));
  const scores = firstRows.map(scoreHeader);
  const bestScore = Math.max(0, ...scores);
  if (bestScore > 0) return createGrid(rows, scores.indexOf(bestScore));
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return { headers: Array.from({ length: columnCount }, () => parseHeader('')), rows };
}

/** NaN when `field` is not mapped, so that every comparison with it is false. */
function getMedianValue({ rows }: Grid, columns: ColumnIndexes, field: Field): number {
  const [index] = columns[field] ?? [];
  const numbers = index === undefined ? [] : sampleColumn(rows, index).flatMap((cell) => parseNumberCell(cell) ?? []);
  return getMedian(numbers.map(({ values }) => Math.min(values['.'], values[',']))) ?? NaN;
}

function guessKind(grid: Grid, columns: ColumnIndexes, title: string): RecordKind | null {
  const words = [extractWords(title), ...grid.headers.map((header) => header.words)].join(' ');
  const levelChange = getMedianValue(grid, columns, 'endPct') - getMedianValue(grid, columns, 'startPct');
  const hasDistance = columns.distance ?? (columns.startOdometer && columns.odometer);
  if (levelChange > 0) return 'charges';
  if (hasDistance && levelChange <= 0) return 'rides';
  // A charging log often has the distance since the last charge.
  if (columns.energy && (!hasDistance || columns.cost || columns.price || CHARGING_WORDS.test(words))) return 'charges';
  if (hasDistance) return 'rides';
  if (columns.cost && columns.price) return 'charges';
  if ((columns.title ?? columns.category) && SERVICE_WORDS.test(words)) return 'jobs';
  if (columns.cost) return 'expenses';
  return (columns.odometer ?? columns.endPct) ? 'readings' : null;
}

/** True for a column named `Price` whose values are far too low to be the totals of the charges beside it. */
function isCostUnitPrice(grid: Grid, columns: ColumnIndexes): boolean {
  const isNamedPrice = /^pr/.test(grid.headers[columns.cost?.[0] ?? -1]?.words ?? '');
  const isTooLow = getMedianValue(grid, columns, 'cost') < 1 && getMedianValue(grid, columns, 'energy') > 10;
  return isNamedPrice && isTooLow && !columns.price;
}

/** The best guess from the headers and values of `grid`, and the `title` of its worksheet or section. */
export function guessMapping(grid: Grid, title: string): Mapping {
  const columns = guessColumns(grid, GUESS_RULES);
  const kind = guessKind(grid, columns, title);
  if (kind === 'charges' && isCostUnitPrice(grid, columns)) {
    columns.price = columns.cost;
    delete columns.cost;
  }
  if ((kind === 'rides' || kind === 'charges') && columns.title) columns.note ??= columns.title;
  return { kind, columns };
}
