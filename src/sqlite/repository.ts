import type { Repository, Writer } from '@/logbook/repository';

import { decodeRows } from './columns';
import type { SqlDriver, SqlRow } from './driver';
import { rethrowSqliteError } from './errors';
import { migrateDatabase } from './migrations';
import { buildAggregate, buildDelete, buildSelect, buildUpsert, type Statement } from './statements';
import { runInTransaction } from './transaction';

/** Bounds the time for which serializing one statement blocks the JavaScript thread. */
const UPSERT_BATCH_SIZE = 2000;

export function createWriter(driver: SqlDriver): Writer {
  const runStatement = ({ sql, parameters }: Statement): Promise<SqlRow[]> => driver.runStatement(sql, parameters);
  return {
    listRows: async (source, query = {}) => decodeRows(source, await runStatement(buildSelect(source, query))),
    aggregateRows: async (source, query) => decodeRows(source, await runStatement(buildAggregate(source, query))),
    async putRows(table, rows) {
      for (let start = 0; start < rows.length; start += UPSERT_BATCH_SIZE) {
        await runStatement(buildUpsert(table, rows.slice(start, start + UPSERT_BATCH_SIZE)));
      }
    },
    async deleteRows(table, where) {
      await runStatement(buildDelete(table, where));
    },
  };
}

export function configureConnection(driver: SqlDriver): Promise<void> {
  return driver.executeScript(`
    -- Overwrites the content of deleted rows.
    PRAGMA secure_delete = ON;
    -- Keeps records out of temporary files.
    PRAGMA temp_store = MEMORY;
    -- Up to 32 MB. Ids are random, so with the default 2 MB a restore or an import rewrites their index pages many times.
    PRAGMA cache_size = -32768`);
}

export async function openSqliteRepository(driver: SqlDriver): Promise<Repository> {
  await configureConnection(driver);
  // Foreign keys stay off during migrations: with them on, rebuilding a table deletes its children.
  await migrateDatabase(driver);
  await driver.executeScript('PRAGMA foreign_keys = ON');

  const writer = createWriter(driver);
  // Transactions that overlap on one connection corrupt each other, so every operation waits for the previous one.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation).catch(rethrowSqliteError);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runRead: (operation) => enqueueOperation(() => operation(writer)),
    runTransaction: (operation) => enqueueOperation(() => runInTransaction(driver, () => operation(writer))),
  };
}
