import { openDatabaseAsync } from 'expo-sqlite';

import type { Repository } from '@/logbook/repository';
import type { SqlRow } from '@/sqlite/driver';
import { openSqliteRepository } from '@/sqlite/repository';

const DATABASE_NAME = 'logbook.db';

export async function openDeviceRepository(): Promise<Repository> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return openSqliteRepository({
    executeScript: (sql) => database.execAsync(sql),
    runStatement: (sql, parameters) => database.getAllAsync<SqlRow>(sql, parameters),
  });
}
