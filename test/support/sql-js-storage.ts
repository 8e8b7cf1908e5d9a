import { createSqlJsDriver } from './sql-js-driver';

/**
 * A `SqlEngine` and its `DatabaseFiles` over real SQLite in memory. `drivers` holds one sql.js driver for each file name.
 * Pass it as both arguments of `createDatabasePort`.
 */
export function createSqlJsStorage() {
  const drivers = new Map();

  async function writeFile(name, bytes = new Uint8Array()) {
    drivers.set(name, { ...(await createSqlJsDriver(new Uint8Array(bytes))), writtenBytes: bytes });
  }

  // sql.js exports through SQLite, so a file in which SQLite finds no pages is returned as it was written.
  async function readFile(name) {
    const driver = drivers.get(name);
    if (!driver) return new Uint8Array();
    const [row] = await driver.runStatement('PRAGMA page_count', []).catch(() => []);
    return row?.page_count > 0 ? driver.database.export() : driver.writtenBytes;
  }

  return {
    drivers,
    writeFile,
    readFile,

    async openConnection(name) {
      if (!drivers.has(name)) await writeFile(name);
      return { ...drivers.get(name), close: async () => {} };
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
