import type { SqlDriver } from './driver';
import { runInTransaction } from './transaction';
import { CHARGING_TABLES } from './version-1/charging';
import { CORE_TABLES } from './version-1/core';
import { OWNERSHIP_TABLES } from './version-1/ownership';
import { TIMELINE_VIEW } from './version-1/timeline';

/** The script at index N takes the schema from version N to N + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [CORE_TABLES + CHARGING_TABLES + OWNERSHIP_TABLES + TIMELINE_VIEW];

export async function migrateDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.runStatement('PRAGMA user_version', []);
  const version = Number(row?.user_version);
  if (version > migrations.length) {
    throw new Error(`Database user_version ${version} is above the supported version ${migrations.length}`);
  }
  if (version === migrations.length) return;
  await runInTransaction(driver, async () => {
    for (const script of migrations.slice(version)) await driver.executeScript(script);
    await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
