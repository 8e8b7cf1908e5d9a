import { findHeaderCurrency } from '../cells/currency';
import { isSpelledDate, parseDateCell } from '../cells/date';
import { isFreeLabel } from '../cells/keywords';
import { parseNumberCell } from '../cells/number';
import { extractWords, foldText, type Cell } from '../cells/text';
import { parseDurationMinutes, parseTime } from '../cells/time';
import type { ColumnIndexes } from '../fields';
import type { GuessRule, ValueType } from './guess-rules';
import { sampleColumn, type Grid } from './table';

const PROFILE_ROW_COUNT = 5000;
const PROFILE_SAMPLE_SIZE = 30;
/** A name such as `Model 3`, as opposed to an amount such as `CHF 3`. */
const NAME_WITH_NUMBER = /^(?![A-Z]{3}\b)\p{L}{3}/u;

interface ColumnProfile {
  index: number;
  words: string;
  values: string[];
  types: ValueType[];
}

function getValueType(cell: Cell): ValueType {
  const text = String(cell);
  if (isSpelledDate(cell)) return 'date';
  if (/:|[ap]m$/i.test(text) && parseTime(text)) return 'time';
  if (isFreeLabel(text)) return 'number';
  if (parseNumberCell(cell) && !NAME_WITH_NUMBER.test(text)) return parseDateCell(cell) ? 'serial' : 'number';
  return /^\d/.test(text) && parseDurationMinutes(cell) !== null ? 'duration' : 'text';
}

function profileColumns({ headers, rows }: Grid): ColumnProfile[] {
  const firstRows = rows.slice(0, PROFILE_ROW_COUNT);
  return headers.map((header, index) => {
    const sample = sampleColumn(firstRows, index, PROFILE_SAMPLE_SIZE);
    const types = sample.map(getValueType);
    const cellUnit = parseNumberCell(sample[types.indexOf('number')] ?? '')?.unit ?? '';
    const words = `${header.words} ${extractWords(cellUnit)}`.trim();
    return {
      index,
      words: findHeaderCurrency(words, '') ? `${words} money` : words,
      values: sample.map((cell) => foldText(String(cell))),
      types,
    };
  });
}

export function matchesHeader({ required, excluded = [] }: GuessRule, words: string): boolean {
  return required.every((pattern) => pattern.test(words)) && !excluded.some((pattern) => pattern.test(words));
}

function matchesColumn(rule: GuessRule, { words, values, types }: ColumnProfile): boolean {
  const matchCount = types.filter((type) => rule.types.includes(type)).length;
  return (
    matchCount * 2 >= types.length &&
    values.some((value) => rule.value?.test(value) ?? true) &&
    matchesHeader(rule, words)
  );
}

/** Adds the columns that `rules` find to `knownColumns`. The plainest header wins: `kWh` before `Session kWh`. */
export function guessColumns(grid: Grid, rules: readonly GuessRule[], knownColumns: ColumnIndexes = {}): ColumnIndexes {
  const columns = { ...knownColumns };
  const profiles = profileColumns(grid).sort(
    (left, right) => countWords(left) - countWords(right) || left.index - right.index,
  );
  for (const rule of rules) {
    if (columns[rule.field]) continue;
    const usedIndexes = Object.values(columns).flat();
    const match = profiles.find((profile) => !usedIndexes.includes(profile.index) && matchesColumn(rule, profile));
    if (match) columns[rule.field] = [match.index];
  }
  return columns;
}

function countWords({ words }: ColumnProfile): number {
  return words.split(' ').length;
}
