import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlEngine, SqlRow, SqlValue } from '@/sqlite/driver';

// Without useNewConnection, expo-sqlite shares one connection among all who open a file.
function openDatabase(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

/** As `getAllAsync`, but keeps SQLite's error. Finalizing fails only after a failed step, and would hide its message. */
async function runStatement(database: SQLiteDatabase, sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
  const statement = await database.prepareAsync(sql);
  try {
    return await (await statement.executeAsync<SqlRow>(parameters)).getAllAsync();
  } finally {
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export const expoSqliteEngine: SqlEngine = {
  async openConnection(name) {
    const database = await openDatabase(name);
    return {
      executeScript: (sql) => database.execAsync(sql),
      runStatement: (sql, parameters) => runStatement(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  async copyDatabase(sourceName, targetName) {
    const sourceDatabase = await openDatabase(sourceName);
    try {
      const destDatabase = await openDatabase(targetName);
      await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() => destDatabase.closeAsync());
    } finally {
      await sourceDatabase.closeAsync();
    }
  },
};
