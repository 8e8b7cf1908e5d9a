import type { TableName } from '@/domain/tables';
import type {
  AggregateQuery,
  Column,
  Comparison,
  Filter,
  ListQuery,
  Measure,
  Selection,
  SourceName,
} from '@/logbook/repository';

import { getColumnNames } from './columns';
import type { SqlValue } from './driver';

/** Only identifiers from the source code are interpolated into `sql`. Every value is a parameter. */
export interface Statement {
  sql: string;
  parameters: SqlValue[];
}

const OPERATORS = { not: 'IS NOT', gt: '>', gte: '>=', lt: '<', lte: '<=' };

function createFragment(sql: string, ...values: unknown[]): Statement {
  return { sql, parameters: values.map((value) => (typeof value === 'boolean' ? Number(value) : (value as SqlValue))) };
}

/** Returns an empty fragment, without `prefix` and `suffix`, when every item of `fragments` is empty. */
function joinFragments(fragments: readonly Statement[], separator: string, prefix = '', suffix = ''): Statement {
  const parts = fragments.map((fragment) => fragment.sql).filter(Boolean);
  return {
    sql: parts.length > 0 ? prefix + parts.join(separator) + suffix : '',
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

function buildComparison(column: string, operator: keyof Comparison<unknown>, operand: unknown): Statement {
  if (operator === 'in')
    return createFragment(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(operand));
  // The planner uses a partial index only for a literal NULL.
  if (operand === null) return createFragment(`${column} ${OPERATORS[operator]} NULL`);
  return createFragment(`${column} ${OPERATORS[operator]} ?`, operand);
}

function buildConditions(filter: object = {}): Statement[] {
  return Object.entries(filter).flatMap(([column, condition]: [string, unknown]) => {
    if (condition === undefined) return [];
    if (condition === null) return [createFragment(`${column} IS NULL`)];
    if (typeof condition !== 'object') return [createFragment(`${column} = ?`, condition)];
    return Object.entries(condition)
      .filter(([, operand]) => operand !== undefined)
      .map(([operator, operand]) => buildComparison(column, operator as keyof Comparison<unknown>, operand));
  });
}

// LIKE folds the case of ASCII letters only. A GLOB character class per letter works for every alphabet.
function buildContainsPattern(text: string): string {
  const classes = [...text].map((character) => {
    const variants = new Set(
      [character, character.toLowerCase(), character.toUpperCase()].filter(
        (variant) => variant.length === character.length,
      ),
    );
    return variants.size > 1 || '*?['.includes(character) ? `[${[...variants].join('')}]` : character;
  });
  return `*${classes.join('')}*`;
}

function buildWhere<Row>({ where, search }: Selection<Row>, ...extraConditions: Statement[]): Statement {
  const matches =
    search?.columns.map((column) => createFragment(`${column} GLOB ?`, buildContainsPattern(search.text))) ?? [];
  return joinFragments(
    [...buildConditions(where), joinFragments(matches, ' OR ', '(', ')'), ...extraConditions],
    ' AND ',
    'WHERE ',
  );
}

function buildColumnClause(keyword: string, columns: readonly string[]): Statement {
  return createFragment(columns.length > 0 ? `${keyword} ${columns.join(', ')}` : '');
}

function buildCursorCondition<Row>({ orderBy = [], isDescending, after }: ListQuery<Row>): Statement {
  if (!after) return createFragment('');
  const placeholders = orderBy.map(() => '?').join(', ');
  return createFragment(
    `(${orderBy.join(', ')}) ${isDescending ? '<' : '>'} (${placeholders})`,
    ...orderBy.map((column) => after[column]),
  );
}

export function buildSelect<Row>(
  source: SourceName,
  query: ListQuery<Row> & { columns?: readonly string[] },
): Statement {
  const { columns = ['*'], orderBy = [], isDescending, limit } = query;
  const clauses = [
    createFragment(`SELECT ${columns.join(', ')} FROM ${source}`),
    buildWhere(query, buildCursorCondition(query)),
    buildColumnClause(
      'ORDER BY',
      orderBy.map((column) => (isDescending ? `${column} DESC` : column)),
    ),
  ];
  if (limit !== undefined) clauses.push(createFragment('LIMIT ?', limit));
  return joinFragments(clauses, ' ');
}

function buildMeasure<Row>(name: string, [operation, column, where]: Measure<Row>): Statement {
  // Unlike sum(), total() is 0 over no values and cannot overflow.
  const call = createFragment(`${operation === 'sum' ? 'total' : operation}(${column})`);
  return joinFragments(
    [call, joinFragments(buildConditions(where), ' AND ', 'FILTER (WHERE ', ')')],
    ' ',
    '',
    ` AS "${name}"`,
  );
}

export function buildAggregate<Row>(
  source: SourceName,
  query: AggregateQuery<Row, Column<Row>, Record<string, Measure<Row>>>,
): Statement {
  const { groupBy = [], measures } = query;
  const outputs = [
    ...groupBy.map((column) => createFragment(column)),
    ...Object.entries(measures).map(([name, measure]) => buildMeasure(name, measure)),
  ];
  return joinFragments(
    [
      joinFragments(outputs, ', ', 'SELECT ', ` FROM ${source}`),
      buildWhere(query),
      buildColumnClause('GROUP BY', groupBy),
      buildColumnClause('ORDER BY', groupBy),
    ],
    ' ',
  );
}

/**
 * Replaces NUL and unpaired surrogates, which JSON.stringify escapes, with U+FFFD. Text that holds either would be
 * read back with another length, and could then fail its schema when a backup is restored.
 */
function serializeRows(rows: unknown[][]): string {
  return JSON.stringify(rows).replace(/\\(?:\\|u0000|ud[89a-f]..)/g, (escape) =>
    escape === '\\\\' ? escape : '\uFFFD',
  );
}

/**
 * Passes all `rows` as one JSON parameter, because each statement costs a round trip to the native thread.
 * It is an upsert: INSERT OR REPLACE would delete the old row first, and cascade to its children.
 */
export function buildUpsert(table: TableName, rows: readonly Record<string, unknown>[]): Statement {
  const columns = getColumnNames(table);
  const values = columns.map((_, index) => `value ->> ${index}`);
  const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  // MATERIALIZED makes SQLite parse each row once, instead of once for every column.
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return createFragment(
    `WITH parsedRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM parsedRows WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    serializeRows(rows.map((row) => columns.map((column) => row[column]))),
  );
}

export function buildDelete<Row>(table: TableName, where: Filter<Row>): Statement {
  return joinFragments([createFragment(`DELETE FROM ${table}`), buildWhere({ where })], ' ');
}
