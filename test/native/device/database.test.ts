import { File, Paths } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { deviceDatabaseFiles } from '@/device/database-files';
import { expoSqliteEngine } from '@/device/sqlite-engine';

// The browser specs run this engine on the real expo-sqlite. These tests cover the failures that they cannot cause.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), backupDatabaseAsync: jest.fn() }));

describe('copyDatabase', () => {
  const createDatabase = () => ({ closeAsync: jest.fn() });

  test('closes both connections when the copy fails', async () => {
    const [source, target] = [createDatabase(), createDatabase()];
    openDatabaseAsync.mockResolvedValueOnce(source).mockResolvedValueOnce(target);
    backupDatabaseAsync.mockRejectedValueOnce(new Error('Error code 13: database or disk is full'));
    await expect(expoSqliteEngine.copyDatabase('a.db', 'b.db')).rejects.toThrow('disk is full');
    expect(source.closeAsync).toHaveBeenCalled();
    expect(target.closeAsync).toHaveBeenCalled();
  });

  test('closes the source when the target cannot be opened', async () => {
    const source = createDatabase();
    openDatabaseAsync.mockResolvedValueOnce(source).mockRejectedValueOnce(new Error('Could not open database'));
    await expect(expoSqliteEngine.copyDatabase('a.db', 'b.db')).rejects.toThrow('Could not open');
    expect(source.closeAsync).toHaveBeenCalled();
  });
});

describe('deviceDatabaseFiles', () => {
  const readText = async (name) => Buffer.from(await deviceDatabaseFiles.readFile(name)).toString();

  function createFile(name, text) {
    const file = new File(Paths.document, 'SQLite', name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  }

  test('moveFile replaces an existing target', async () => {
    createFile('a.db', 'new');
    createFile('b.db', 'old');
    await deviceDatabaseFiles.moveFile('a.db', 'b.db');
    expect([await readText('a.db'), await readText('b.db')]).toEqual(['', 'new']);
  });

  test('a deleted file reads as empty', async () => {
    createFile('a.db', 'data');
    await deviceDatabaseFiles.deleteFile('a.db');
    expect(await readText('a.db')).toBe('');
  });

  test('deleteFile ignores a missing file', async () => {
    await expect(deviceDatabaseFiles.deleteFile('missing.db')).resolves.toBeUndefined();
  });
});
