import type { Row } from '../sheets/sheet';
import { matchesHeader } from './guess-columns';
import { GUESS_RULES } from './guess-rules';
import { parseHeader } from './header';
import { createGrid, isLabelRow, MAX_TITLE_ROW_COUNT } from './sections';
import type { Grid } from './table';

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
