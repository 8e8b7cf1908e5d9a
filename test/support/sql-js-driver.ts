import initSqlJs from 'sql.js';

/** Real SQLite in memory. `database` is exposed for tests that inspect or export the file. */
export async function createSqlJsDriver(fileBytes = undefined) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    database,
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
