import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/sqlite/driver';

// In a browser, expo-sqlite keeps each database in a randomly named file, after a header that starts with its path.
const POOL_DIRECTORY_NAME = 'expo-sqlite';
const HEADER_BYTES = 4096;

export const browserDatabaseFiles: DatabaseFiles = {
  async readFile(name) {
    const root = await navigator.storage.getDirectory();
    for await (const handle of (await root.getDirectoryHandle(POOL_DIRECTORY_NAME)).values()) {
      const file = await (handle as FileSystemFileHandle).getFile();
      const header = await file.slice(0, HEADER_BYTES).text();
      if (header.startsWith(`/${name}\0`)) return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer());
    }
    return new Uint8Array();
  },

  // The pool cannot rename a file, so the preview keeps no copy of an unreadable database.
  moveFile: (sourceName) => deleteDatabaseAsync(sourceName),

  deleteFile: (name) => deleteDatabaseAsync(name),
};
