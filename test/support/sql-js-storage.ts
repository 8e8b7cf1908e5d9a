import { createSqlJsDriver } from './sql-js-driver';

/**
 * A `SqlEngine` and its `DatabaseFiles` over real SQLite in memory. `drivers` holds one sql.js driver for each file name.
 * Pass it as both arguments of `createDatabasePort`.
 */
export function createSqlJsStorage() {
  const drivers = new Map();

  async function writeFile(name, bytes = undefined) {
    drivers.set(name, await createSqlJsDriver(bytes));
  }

  // sql.js closes and reopens the connection to export its file, which also resets its pragmas.
  async function readFile(name) {
    return drivers.get(name)?.database.export() ?? new Uint8Array();
  }

  return {
    drivers,
    writeFile,
    readFile,

    async openConnection(name) {
      if (!drivers.has(name)) await writeFile(name);
      return { ...drivers.get(name), close: () => readFile(name) };
    },

    // sql.js lacks the backup API, but its connections share one file system.
    async copyDatabase(sourceName, targetName) {
      await writeFile(targetName);
      const { database } = await createSqlJsDriver();
      database.run('ATTACH ? AS source', [drivers.get(sourceName).database.filename]);
      database.run('VACUUM source INTO ?', [drivers.get(targetName).database.filename]);
      database.close();
    },

    async moveFile(sourceName, targetName) {
      drivers.set(targetName, drivers.get(sourceName));
      drivers.delete(sourceName);
    },

    async deleteFile(name) {
      drivers.get(name)?.database.close();
      drivers.delete(name);
    },
  };
}
