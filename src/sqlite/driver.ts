export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional `parameters`, and returns its rows. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}
