import { TABLE_NAMES } from '@/domain/tables';
import { createBackup } from '@/logbook/backup/create-backup';
import { readBackupFile } from '@/logbook/backup/read-backup';
import { restoreBackup } from '@/logbook/backup/restore-backup';
import { createLogbook } from '@/logbook/create-logbook';
import { createDatabasePort, DATABASE_NAME } from '@/sqlite/database-port';

import { createMemoryRepository } from '../../support/memory-repository';
import { createSqlJsStorage } from '../../support/sql-js-storage';

export const MS_PER_DAY = 86_400_000;
export const START_INSTANT = Date.UTC(2026, 5, 15, 12);

/** A logbook and its ports. A test moves the clock through `now`, and replays ids through `idCount`. */
function createHarness(repository, database) {
  const harness = { database, files: { deleteCachedFiles: async () => {} }, now: START_INSTANT, idCount: 0 };
  harness.logbook = createLogbook(repository, {
    getNow: () => harness.now,
    createId: () => `id-${harness.now}-${(harness.idCount += 1)}`,
  });
  return harness;
}

export function createMemoryHarness() {
  const database = { saveSafetyCopy: async () => {}, deleteCopies: async () => {}, compactFile: async () => {} };
  return createHarness(createMemoryRepository(), database);
}

/** Runs on real SQLite. `onStatement` is called before each statement on the logbook's connection, and may throw. */
export async function createSqliteHarness(fileBytes = undefined) {
  const storage = createSqlJsStorage();
  await storage.writeFile(DATABASE_NAME, fileBytes);
  const driver = storage.drivers.get(DATABASE_NAME);
  let harness;
  const observeMethod = (method) => async (sql, parameters) => {
    await harness?.onStatement?.(sql);
    return method(sql, parameters);
  };
  storage.drivers.set(DATABASE_NAME, {
    ...driver,
    executeScript: observeMethod(driver.executeScript),
    runStatement: observeMethod(driver.runStatement),
  });
  const database = createDatabasePort(storage, storage);
  harness = createHarness(await database.openRepository(), database);
  return Object.assign(harness, { storage, driver });
}

/** Makes the statement at `failingIndex`, counted from now, fail once. */
export function failStatement(harness, failingIndex) {
  let statementCount = 0;
  harness.onStatement = () => {
    statementCount += 1;
    if (statementCount === failingIndex + 1) throw new Error('disk I/O error');
  };
}

export function readAllRows({ logbook }, tableNames = TABLE_NAMES) {
  return logbook.runRead(async (reader) => {
    const tables = {};
    for (const table of tableNames) tables[table] = await reader.listRows(table, { orderBy: ['id'] });
    return tables;
  });
}

export async function exportBackup({ logbook }) {
  return Buffer.concat((await createBackup(logbook)).file.chunks);
}

export function createPickedFile(bytes) {
  return { name: 'backup.json', sizeBytes: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}

export async function restoreBytes({ logbook, database }, bytes, reportProgress = undefined) {
  await restoreBackup(logbook, database, await readBackupFile(createPickedFile(bytes)), reportProgress);
}
