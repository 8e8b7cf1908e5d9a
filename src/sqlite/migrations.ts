import { DatabaseError } from '@/logbook/errors';

import type { SqlDriver } from './driver';
import { runInTransaction } from './transaction';
import { CHARGING_TABLES } from './version-1/charging';
import { CORE_TABLES } from './version-1/core';
import { OWNERSHIP_TABLES } from './version-1/ownership';
import { TIMELINE_VIEW } from './version-1/timeline';

/** The script at index N takes the schema from version N to N + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [CORE_TABLES + CHARGING_TABLES + OWNERSHIP_TABLES + TIMELINE_VIEW];

/** Returns 0 for an empty file. */
export async function readSchemaVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.runStatement('PRAGMA user_version', []);
  return Number(row?.user_version);
}

/** Must run inside a transaction. */
export async function applyMigrations(driver: SqlDriver, fromVersion: number, migrations = MIGRATIONS): Promise<void> {
  for (const script of migrations.slice(fromVersion)) await driver.executeScript(script);
  await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
}

export async function migrateDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const version = await readSchemaVersion(driver);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new DatabaseError('newerVersion', `user_version ${version} is above the supported ${migrations.length}`);
  }
  try {
    await runInTransaction(driver, () => applyMigrations(driver, version, migrations));
  } catch (error) {
    throw new DatabaseError('migrationFailed', `Migration from user_version ${version} failed`, { cause: error });
  }
}
