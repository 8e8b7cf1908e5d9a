import { DatabaseError, LogbookError } from '@/logbook/errors';
import type { DatabasePort } from '@/logbook/ports';
import type { Repository } from '@/logbook/repository';

import type { DatabaseFiles, SqlConnection, SqlDriver, SqlEngine } from './driver';
import { rethrowSqliteError } from './errors';
import { applyMigrations, readSchemaVersion } from './migrations';
import { configureConnection, createWriter, openSqliteRepository } from './repository';
import { runInTransaction } from './transaction';

export const DATABASE_NAME = 'logbook.db';
const SAFETY_COPY_NAMES = { a: 'safety-copy-a.db', b: 'safety-copy-b.db' };
const UNREADABLE_COPY_NAME = 'unreadable.db';
/** SQLite opens a lost or truncated file as a new database. This file tells that apart from a first launch. */
const MARKER_NAME = 'marker.db';

const getJournalName = (databaseName: string): string => `${databaseName}-journal`;

export function createDatabasePort(engine: SqlEngine, files: DatabaseFiles): DatabasePort {
  let current: { connection: SqlConnection; repository: Repository } | null = null;

  async function runWithConnection<Result>(
    name: string,
    operation: (driver: SqlDriver) => Promise<Result>,
  ): Promise<Result> {
    const connection = await engine.openConnection(name);
    try {
      return await operation(connection).catch(rethrowSqliteError);
    } finally {
      await connection.close();
    }
  }

  /** Runs `operation` in the repository's queue, outside any transaction. Does nothing while no repository is open. */
  async function runWhenIdle(operation: (connection: SqlConnection) => Promise<void>): Promise<void> {
    if (!current) return;
    const { connection, repository } = current;
    await repository.runRead(() => operation(connection));
  }

  async function closeRepository(): Promise<void> {
    const closing = runWhenIdle((connection) => connection.close());
    current = null;
    await closing;
  }

  async function deleteDatabase(name: string): Promise<void> {
    await files.deleteFile(name);
    await files.deleteFile(getJournalName(name));
  }

  async function initializeRepository(driver: SqlDriver): Promise<Repository> {
    if ((await readSchemaVersion(driver)) > 0) return openSqliteRepository(driver);
    if ((await runWithConnection(MARKER_NAME, readSchemaVersion)) > 0) {
      throw new DatabaseError('missing', `${DATABASE_NAME} is empty, but ${MARKER_NAME} records an earlier database`);
    }
    const repository = await openSqliteRepository(driver);
    await runWithConnection(MARKER_NAME, (marker) => marker.executeScript('PRAGMA user_version = 1'));
    return repository;
  }

  return {
    async openRepository() {
      await closeRepository();
      const connection = await engine.openConnection(DATABASE_NAME);
      try {
        current = { connection, repository: await initializeRepository(connection) };
        return current.repository;
      } catch (error) {
        await connection.close();
        return rethrowSqliteError(error);
      }
    },

    async saveSafetyCopy(slot) {
      await deleteDatabase(SAFETY_COPY_NAMES[slot]);
      await engine.copyDatabase(DATABASE_NAME, SAFETY_COPY_NAMES[slot]).catch(rethrowSqliteError);
    },

    readSafetyCopy: (slot, operation) =>
      runWithConnection(SAFETY_COPY_NAMES[slot], async (driver) => {
        if ((await readSchemaVersion(driver)) === 0) throw new LogbookError('notFound', `Slot ${slot} holds no copy`);
        return (await openSqliteRepository(driver)).runRead(operation);
      }),

    async deleteCopies() {
      for (const name of [...Object.values(SAFETY_COPY_NAMES), UNREADABLE_COPY_NAME]) await deleteDatabase(name);
    },

    compactFile: () => runWhenIdle((connection) => connection.executeScript('VACUUM')),

    // After a rebuild that failed, the database is empty and the owner's data is in the copy.
    async readFile() {
      const bytes = await files.readFile(DATABASE_NAME);
      return bytes.length > 0 ? bytes : files.readFile(UNREADABLE_COPY_NAME);
    },

    async rebuildFile(operation) {
      await closeRepository();
      if ((await files.readFile(DATABASE_NAME)).length > 0) await files.moveFile(DATABASE_NAME, UNREADABLE_COPY_NAME);
      await deleteDatabase(DATABASE_NAME);
      await runWithConnection(DATABASE_NAME, async (driver) => {
        await configureConnection(driver);
        await runInTransaction(driver, async () => {
          await applyMigrations(driver, 0);
          await operation(createWriter(driver));
        });
      });
    },
  };
}
