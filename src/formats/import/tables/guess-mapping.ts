import { getMedian } from '@/domain/collections';
import { MAX_RIDE_KM } from '@/domain/ride';

import { KIND_KEYWORDS, matchKeyword } from '../cells/keywords';
import { findMajorityMark, parseNumberCell } from '../cells/number';
import { extractWords } from '../cells/text';
import type { ColumnIndexes, Field, Mapping, TableKind } from '../fields';
import { guessColumns } from './guess-columns';
import { includeParts } from './guess-parts';
import { CONSUMPTION_RULE, FUEL_QUANTITY_RULE, GUESS_RULES } from './guess-rules';
import { sampleColumn, type Grid } from './table';

const CHARGING_WORDS = /(?<!of )charg|\blade(?!stand|zustand)|geladen|added/;
const RIDING_WORDS = /\bused\b|consum|verbrauch|start odo|destination|\bziel\b|journey/;
const SERVICE_WORDS = /service|\bwork|\bjob\b|maint|repair|wartung|werkstatt|arbeit/;
const TOTAL_DISTANCE_WORDS = /^(?:(?:total|gesamt) )?(?:kms?|kilomet\w+|mi|miles)(?: (?:total\w*|gesamt))?$/;
/** Fewer distances than this are too often in order by chance. */
const MIN_MONOTONIC_COUNT = 5;
const MIN_SPREAD_COUNT = 3;
const MARK_SAMPLE_ROW_COUNT = 50;

function sampleNumbers({ rows }: Grid, indexes: number[] = []): number[] {
  const cells = indexes.flatMap((index) => sampleColumn(rows, index));
  const firstCells = rows.slice(0, MARK_SAMPLE_ROW_COUNT).flatMap((row) => row.cells);
  const mark = findMajorityMark(cells) ?? findMajorityMark(firstCells);
  const numbers = cells.flatMap((cell) => parseNumberCell(cell) ?? []);
  return numbers.map(({ values }) => (mark ? values[mark] : Math.min(values['.'], values[','])));
}

function isMonotonic(values: number[]): boolean {
  const directions = new Set(values.map((value, index) => Math.sign(value - (values[index - 1] ?? value))));
  return !(directions.has(1) && directions.has(-1));
}

/** NaN when `field` is not mapped, so that every comparison with it is false. */
function getMedianValue(grid: Grid, columns: ColumnIndexes, field: Field): number {
  return getMedian(sampleNumbers(grid, columns[field])) ?? NaN;
}

function getHeaderWords({ headers }: Grid, indexes: number[] = []): string {
  return indexes.map((index) => headers[index]?.words).join(' ');
}

function containsOdometers(grid: Grid, indexes: number[]): boolean {
  const values = sampleNumbers(grid, indexes);
  const tooLongCount = values.filter((value) => value > MAX_RIDE_KM).length;
  if (tooLongCount > Math.max(1, values.length / 2)) return true;
  const isRunningTotal = new Set(values).size >= MIN_MONOTONIC_COUNT && isMonotonic(values);
  return isRunningTotal && TOTAL_DISTANCE_WORDS.test(getHeaderWords(grid, indexes));
}

function containsDistances(grid: Grid, indexes: number[]): boolean {
  const values = sampleNumbers(grid, indexes);
  const isNamedMileage = getHeaderWords(grid, indexes).startsWith('mileage');
  return isNamedMileage && !isMonotonic(values) && Math.max(...values) <= MAX_RIDE_KM;
}

/** `km` and `Mileage` can each name a distance or an odometer, and only their values tell which. */
function resolveDistanceColumn(grid: Grid, columns: ColumnIndexes): ColumnIndexes {
  const { distance, odometer, ...otherColumns } = columns;
  if (distance && !odometer && containsOdometers(grid, distance)) return { ...otherColumns, odometer: distance };
  if (odometer && !distance && containsDistances(grid, odometer)) return { ...otherColumns, distance: odometer };
  return columns;
}

function hasMixedKinds({ rows }: Grid, { category = [], distance, energy }: ColumnIndexes): boolean {
  const names = category.flatMap((index) => sampleColumn(rows, index));
  const kinds = new Set(names.flatMap((name) => matchKeyword(KIND_KEYWORDS, String(name)) ?? []));
  return kinds.size > 1 && (distance ?? energy) !== undefined;
}

function guessKind(grid: Grid, columns: ColumnIndexes, title: string): TableKind | null {
  if (hasMixedKinds(grid, columns)) return 'mixed';
  const words = [extractWords(title), ...grid.headers.map((header) => header.words)].join(' ');
  const levelChange = getMedianValue(grid, columns, 'endPct') - getMedianValue(grid, columns, 'startPct');
  const hasDistance = columns.distance ?? (columns.startOdometer && columns.odometer);
  if (levelChange > 0) return 'charges';
  if (hasDistance && levelChange <= 0) return 'rides';
  // A charging log often has the distance since the last charge.
  const isPaidFor = (columns.cost ?? columns.price) && !RIDING_WORDS.test(words);
  if (columns.energy && (!hasDistance || isPaidFor || CHARGING_WORDS.test(words))) return 'charges';
  if (hasDistance) return 'rides';
  if (columns.cost && columns.price) return 'charges';
  if ((columns.title ?? columns.category) && SERVICE_WORDS.test(words)) return 'jobs';
  if (columns.cost) return 'expenses';
  return (columns.odometer ?? columns.endPct) ? 'readings' : null;
}

/** The ratio of the highest to the lowest positive value of `field`. NaN when there are too few to tell. */
function getValueSpread(grid: Grid, columns: ColumnIndexes, field: Field): number {
  const values = sampleNumbers(grid, columns[field]).filter((value) => value > 0);
  return values.length < MIN_SPREAD_COUNT ? NaN : Math.max(...values) / Math.min(...values);
}

/** True for a column named `Price` that is far too low to hold the totals, or that does not follow the energy. */
function isCostUnitPrice(grid: Grid, columns: ColumnIndexes): boolean {
  const isNamedPrice = getHeaderWords(grid, columns.cost).startsWith('pr');
  const isTooLow = getMedianValue(grid, columns, 'cost') < 1 && getMedianValue(grid, columns, 'energy') > 10;
  const isConstant = getValueSpread(grid, columns, 'cost') < 1.2 && getValueSpread(grid, columns, 'energy') > 2;
  return isNamedPrice && (isTooLow || isConstant) && !columns.price;
}

/** The best guess from the headers and values of `grid`, and the `title` of its worksheet or section. */
export function guessMapping(grid: Grid, title: string): Mapping {
  const namedColumns = includeParts(grid.headers, resolveDistanceColumn(grid, guessColumns(grid, GUESS_RULES)));
  const columns = namedColumns.fuel ? guessColumns(grid, [FUEL_QUANTITY_RULE], namedColumns) : namedColumns;
  const kind = guessKind(grid, columns, title);
  if (kind === 'charges' && isCostUnitPrice(grid, columns)) {
    columns.price = columns.cost;
    delete columns.cost;
  }
  if ((kind === 'rides' || kind === 'charges') && columns.title) columns.note ??= columns.title;
  // A dashboard's average can span several rides, so it is used only where nothing else gives the energy.
  const needsConsumption = kind === 'rides' && !columns.energy && !(columns.startPct && columns.endPct);
  return { kind, columns: needsConsumption ? guessColumns(grid, [CONSUMPTION_RULE], columns) : columns };
}
