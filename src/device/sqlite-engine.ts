import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlEngine, SqlRow } from '@/sqlite/driver';

// Without useNewConnection, expo-sqlite shares one connection among all who open a file.
function openDatabase(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

export const expoSqliteEngine: SqlEngine = {
  async openConnection(name) {
    const database = await openDatabase(name);
    return {
      executeScript: (sql) => database.execAsync(sql),
      runStatement: (sql, parameters) => database.getAllAsync<SqlRow>(sql, parameters),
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
