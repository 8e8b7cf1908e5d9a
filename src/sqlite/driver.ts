export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional `parameters`, and returns its rows. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlConnection extends SqlDriver {
  close(): Promise<void>;
}

/** SQLite itself. A `name` is that of a file in the database directory. */
export interface SqlEngine {
  /** Creates the file when it does not exist. */
  openConnection(name: string): Promise<SqlConnection>;
  /** Copies the committed content of `sourceName`, through a connection of its own, into a new file. */
  copyDatabase(sourceName: string, targetName: string): Promise<void>;
}

/** The database directory, accessed without SQLite. A missing file reads as empty, and is not moved or deleted. */
export interface DatabaseFiles {
  readFile(name: string): Promise<Uint8Array>;
  moveFile(sourceName: string, targetName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}
