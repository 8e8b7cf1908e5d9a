import { BACKUP_TABLE_NAMES } from '@/formats/backup/format';
import { readBackupFile } from '@/logbook/backup/read-backup';
import { recoverFromBackup } from '@/logbook/backup/restore-backup';
import { createDatabasePort, DATABASE_NAME } from '@/sqlite/database-port';
import { migrateDatabase, readSchemaVersion } from '@/sqlite/migrations';

import { createSqlJsStorage } from '../support/sql-js-storage';
import { createPickedFile, exportBackup, readAllRows } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';

const PAGE_BYTES = 4096;
const HEADER_BYTES = 100;
const USER_VERSION_LOW_BYTE = 63;

let original;
let source;
beforeAll(async () => {
  original = await createPopulatedHarness();
  source = await readBackupFile(createPickedFile(await exportBackup(original)));
});

/** The app has been launched once, and its database file has since been replaced with the result of `editBytes`. */
async function createEditedDatabase(editBytes) {
  const storage = createSqlJsStorage();
  await createDatabasePort(storage, storage).openRepository();
  const bytes = editBytes(await original.storage.readFile(DATABASE_NAME));
  await storage.writeFile(DATABASE_NAME, bytes);
  return { storage, bytes, database: createDatabasePort(storage, storage) };
}

const overwriteHeader = (bytes) => bytes.fill(0xff, 0, HEADER_BYTES);

describe.each([
  ['an overwritten header', 'damaged', overwriteHeader],
  ['an overwritten schema', 'damaged', (bytes) => bytes.fill(0xff, HEADER_BYTES, PAGE_BYTES)],
  ['overwritten table pages', 'damaged', (bytes) => bytes.fill(0xff, PAGE_BYTES, 6 * PAGE_BYTES)],
  ['a truncated file', 'damaged', (bytes) => bytes.slice(0, 3 * PAGE_BYTES)],
  ['an emptied file', 'missing', (bytes) => bytes.slice(0, 0)],
  ['a newer version', 'newerVersion', (bytes) => bytes.with(USER_VERSION_LOW_BYTE, 99)],
])('%s', (_, code, editBytes) => {
  const openAndRead = async (database) => readAllRows({ logbook: await database.openRepository() }, BACKUP_TABLE_NAMES);

  test(`is reported as ${code} at every launch`, async () => {
    const { database } = await createEditedDatabase(editBytes);
    await expect(openAndRead(database)).rejects.toMatchObject({ name: 'DatabaseError', code });
    await expect(openAndRead(database)).rejects.toMatchObject({ name: 'DatabaseError', code });
  });

  test('can be saved byte for byte after the failure', async () => {
    const { database, bytes } = await createEditedDatabase(editBytes);
    await expect(openAndRead(database)).rejects.toThrow();
    expect(Buffer.compare(await database.readFile(), bytes)).toBe(0);
  });

  test('can be replaced with a backup', async () => {
    const { database, storage } = await createEditedDatabase(editBytes);
    await expect(openAndRead(database)).rejects.toThrow();
    await recoverFromBackup(database, source);
    expect(await openAndRead(database)).toEqual(await readAllRows(original, BACKUP_TABLE_NAMES));
    await expectConsistentDatabase({ driver: storage.drivers.get(DATABASE_NAME) });
  });
});

describe('a recovery that is interrupted', () => {
  async function interruptRecovery(database) {
    const result = recoverFromBackup(database, source, () => Promise.reject(new Error('cancelled')));
    await expect(result).rejects.toThrow('cancelled');
  }

  test('does not leave an empty logbook that opens', async () => {
    const { database } = await createEditedDatabase(overwriteHeader);
    await interruptRecovery(database);
    await expect(database.openRepository()).rejects.toMatchObject({ code: 'missing' });
  });

  test('keeps the damaged file, however often it is repeated', async () => {
    const { database, bytes } = await createEditedDatabase(overwriteHeader);
    await interruptRecovery(database);
    await interruptRecovery(database);
    expect(Buffer.compare(await database.readFile(), bytes)).toBe(0);
  });
});

test('a failed migration leaves the version and the data unchanged', async () => {
  const harness = await createPopulatedHarness();
  const expected = await readAllRows(harness);
  const result = migrateDatabase(harness.driver, ['', 'DELETE FROM rides', 'ALTER TABLE unknown ADD speed']);
  await expect(result).rejects.toMatchObject({ code: 'migrationFailed' });
  expect(await readSchemaVersion(harness.driver)).toBe(1);
  expect(await readAllRows(harness)).toEqual(expected);
});
