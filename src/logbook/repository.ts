import type { TableName, Tables } from '@/domain/tables';
import type { TimelineEvent } from '@/domain/timeline/event';

/** The tables, and `timeline`: a read-only view of rides, charges, readings and the jobs that are readings. */
export type Sources = Tables & { timeline: TimelineEvent };
export type SourceName = keyof Sources;

export type Column<Row> = keyof Row & string;

/** `not` treats null as a value. Every other operator is false for a null column, as in SQL. */
export interface Comparison<Value> {
  not?: Value | null;
  in?: readonly Value[];
  gt?: Value;
  gte?: Value;
  lt?: Value;
  lte?: Value;
}

/** All conditions must hold. A bare value tests equality, and `undefined` is no condition. */
export type Filter<Row> = { [Key in keyof Row]?: Row[Key] | Comparison<NonNullable<Row[Key]>> };

export interface Selection<Row> {
  where?: Filter<Row>;
  /** Keeps the rows where any of `columns` contains `text`, in any letter case. */
  search?: { text: string; columns: readonly Column<Row>[] };
}

export interface ListQuery<Row> extends Selection<Row> {
  orderBy?: readonly Column<Row>[];
  isDescending?: boolean;
  /** Keyset cursor: keeps the rows that follow this one in the `orderBy` order. */
  after?: Partial<Row>;
  limit?: number;
}

type ListRow<Row, Key extends keyof Row> = [Key] extends [never] ? Row : Pick<Row, Key>;

/** `count` counts non-null values. `count` and `sum` are 0 over no values, and `min` and `max` are null. */
export type Measure<Row> = readonly [
  operation: 'count' | 'sum' | 'min' | 'max',
  column: Column<Row>,
  where?: Filter<Row>,
];

export interface AggregateQuery<Row, Group extends Column<Row>, Measures> extends Selection<Row> {
  /** Groups are returned in ascending order. Without `groupBy` the result is exactly one row. */
  groupBy?: readonly Group[];
  measures: Measures;
}

type AggregateRow<Row, Group extends Column<Row>, Measures extends Record<string, Measure<Row>>> = Pick<Row, Group> & {
  -readonly [Name in keyof Measures]: Measures[Name][0] extends 'count' | 'sum'
    ? number
    : Row[Measures[Name][1]] | null;
};

export interface Reader {
  /** With `columns` it reads only those, so that an index that holds them can answer alone. */
  listRows<Name extends SourceName, Key extends Column<Sources[Name]> = never>(
    source: Name,
    query?: ListQuery<Sources[Name]> & { columns?: readonly Key[] },
  ): Promise<ListRow<Sources[Name], NoInfer<Key>>[]>;
  aggregateRows<
    Name extends SourceName,
    const Measures extends Record<string, Measure<Sources[Name]>>,
    Group extends Column<Sources[Name]> = never,
  >(
    source: Name,
    query: AggregateQuery<Sources[Name], Group, Measures>,
  ): Promise<AggregateRow<Sources[Name], Group, Measures>[]>;
}

export interface Writer extends Reader {
  /** Inserts `rows`, or updates those whose `id` exists. */
  putRows<Name extends TableName>(table: Name, rows: readonly Tables[Name][]): Promise<void>;
  /** Cascades to the rows that belong to a deleted vehicle, charge or job. */
  deleteRows<Name extends TableName>(table: Name, where: Filter<Tables[Name]>): Promise<void>;
}

/** Operations run one at a time, so a read never sees part of a transaction. Nesting them deadlocks. */
export interface Repository {
  runRead<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits when `operation` resolves, and rolls back when it rejects. */
  runTransaction<Result>(operation: (writer: Writer) => Promise<Result>): Promise<Result>;
}
