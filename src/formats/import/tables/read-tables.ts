import { sumBy } from '@/domain/collections';

import { ImportError } from '../import-error';
import { checkFileSize, checkRowCount } from '../limits';
import { readSheets } from '../sheets/read-sheets';
import type { NamedBytes, Sheet } from '../sheets/sheet';
import { guessColumns } from './guess-columns';
import { guessGrid } from './guess-grid';
import { guessMapping } from './guess-mapping';
import { GUESS_RULES } from './guess-rules';
import { matchLayout, type LayoutMatch } from './match-layout';
import { splitSections, type Section } from './sections';
import { createCellLookup, type Table } from './table';

function createDeclaredTable(sheet: Sheet, sections: Section[], match: LayoutMatch): Table {
  const { format, layout, grid } = match;
  // A column that is selected by name may have been renamed, so it is looked for as in an unknown table.
  const rules = GUESS_RULES.filter(({ field, isWeak }) => typeof layout.columns[field] === 'string' && !isWeak);
  const columns = guessColumns(grid, rules, match.columns);
  const properties = guessGrid(sections.find(({ title }) => format.propertiesSection?.test(title))?.rows ?? []);
  return {
    ...grid,
    sheet,
    source: { format, layout, getProperty: createCellLookup(properties.headers)(properties.rows[0]) },
    mapping: { kind: layout.kind, columns },
    isGuessed: Object.keys(columns).length > Object.keys(match.columns).length,
  };
}

/** Returns null when `section` has no column of dates. */
function createGuessedTable(sheet: Sheet, section: Section): Table | null {
  const grid = guessGrid(section.rows);
  const mapping = guessMapping(grid, sheet.name === sheet.fileName ? section.title : sheet.name);
  return mapping.columns.date ? { ...grid, sheet, source: null, mapping, isGuessed: true } : null;
}

function findTables(sheet: Sheet): Table[] {
  const sections = splitSections(sheet.rows);
  const matches = sections.map(matchLayout);
  const format = matches.find((match) => match !== null)?.format;
  return sections.flatMap((section, index) => {
    const match = matches[index];
    if (match) return createDeclaredTable(sheet, sections, match);
    return format?.auxiliarySections?.test(section.title) ? [] : (createGuessedTable(sheet, section) ?? []);
  });
}

/** True for a table that comes with a recognised export, but is not its history or repeats it. */
function isSecondary(table: Table, tables: Table[]): boolean {
  if (!table.source) return tables.some((other) => other.source);
  const { format } = table.source;
  if (!format.primaryFile) return false;
  const siblings = tables
    .filter((other) => other.source?.format === format)
    .sort((left, right) => right.rows.length - left.rows.length);
  return table !== (siblings.find((other) => format.primaryFile?.test(other.sheet.name)) ?? siblings[0]);
}

/** Finds the tables in `file`, each with its mapping. Throws an `ImportError` when the file is refused. */
export async function readTables(file: NamedBytes): Promise<Table[]> {
  checkFileSize(file.bytes.length);
  const tables = (await readSheets(file)).flatMap(findTables).filter((table) => table.rows.length > 0);
  if (tables.length === 0) {
    throw new ImportError('noTable', 'File is empty, or holds no CSV, TSV or XLSX table with dated rows');
  }
  checkRowCount(sumBy(tables, (table) => table.rows.length));
  return tables.map((table) =>
    isSecondary(table, tables) ? { ...table, mapping: { ...table.mapping, kind: null }, isGuessed: false } : table,
  );
}
