/**
 * The primary key clusters rows by vehicle and date, so a page of a list or a sum by day
 * is one sequential scan with no second lookup.
 */
export function defineEntryTable(name: string, columns: string): string {
  return `
    CREATE TABLE ${name} (
      id TEXT NOT NULL UNIQUE,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      at INTEGER NOT NULL,
      localDate TEXT NOT NULL,
      localTime TEXT,
      sequence INTEGER NOT NULL,
      ${columns},
      PRIMARY KEY (vehicleId, localDate, at, sequence)
    ) STRICT, WITHOUT ROWID;`;
}

/**
 * Finds the nearest rows that have a value in `column`, without a scan of the rows that leave it blank.
 * SQLite prefers it to the primary key only when it covers the query, hence `otherColumns`.
 */
export function defineKnownValueIndex(name: string, table: string, column: string, ...otherColumns: string[]): string {
  const columns = ['vehicleId', 'localDate', 'at', 'sequence', column, ...otherColumns];
  return `CREATE INDEX ${name} ON ${table} (${columns.join(', ')}) WHERE ${column} IS NOT NULL;`;
}
