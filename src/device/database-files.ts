import { File, Paths } from 'expo-file-system';

import type { DatabaseFiles } from '@/sqlite/driver';

// This is expo-sqlite's default directory. Its defaultDatabaseDirectory is a plain path, and File needs a URI.
function getFile(name: string): File {
  return new File(Paths.document, 'SQLite', name);
}

export const deviceDatabaseFiles: DatabaseFiles = {
  async readFile(name) {
    const file = getFile(name);
    return file.exists ? file.bytes() : new Uint8Array();
  },

  async moveFile(sourceName, targetName) {
    const file = getFile(sourceName);
    if (file.exists) await file.move(getFile(targetName), { overwrite: true });
  },

  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
