import type { Logbook } from '../logbook';
import type { DatabasePort, FilesPort } from '../ports';
import { deleteAllRows } from './restore-backup';

/** The copies go first: if the app is killed halfway, the owner still sees records and knows to erase again. */
export async function eraseAllData(logbook: Logbook, database: DatabasePort, files: FilesPort): Promise<void> {
  await files.deleteCachedFiles();
  await database.deleteCopies();
  await logbook.runTransaction(deleteAllRows);
  await database.compactFile();
}
