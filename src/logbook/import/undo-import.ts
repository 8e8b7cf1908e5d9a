import { BATCH_SIZE, ignoreProgress } from '@/domain/progress';
import { ENTRY_TABLE_NAMES } from '@/domain/tables';

import type { Logbook } from '../logbook';
import type { Comparison, Reader } from '../repository';
import { countRows } from '../rows';
import { createRecordId, getImportId, IMPORT_ID_PREFIX, matchIdPrefix } from './import-id';
import type { ImportReceipt } from './import-records';

async function findLastImportId(reader: Reader): Promise<string | undefined> {
  const query = {
    where: { id: matchIdPrefix(IMPORT_ID_PREFIX) },
    orderBy: ['id'],
    isDescending: true,
    limit: 1,
  } as const;
  const importIds: string[] = [];
  for (const table of ENTRY_TABLE_NAMES) {
    for (const { id } of await reader.listRows(table, query)) importIds.push(getImportId(id));
  }
  return importIds.sort().at(-1);
}

async function countImportedRecords(reader: Reader, importId: string): Promise<number> {
  const id = matchIdPrefix(importId);
  let recordCount = 0;
  for (const table of ENTRY_TABLE_NAMES) {
    recordCount += await countRows(reader, table, table === 'expenses' ? { id, chargeId: null, jobId: null } : { id });
  }
  return recordCount;
}

/** The latest import that still has records, or null. */
export function readLastImport(logbook: Logbook): Promise<ImportReceipt | null> {
  return logbook.runRead(async (reader) => {
    const importId = await findLastImportId(reader);
    return importId === undefined ? null : { importId, recordCount: await countImportedRecords(reader, importId) };
  });
}

/** Deletes the records of the import `importId`, edited or not, with their linked expenses. */
export function undoImport(logbook: Logbook, importId: string, reportProgress = ignoreProgress): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    async function deleteRecords(id: Comparison<string>): Promise<void> {
      for (const table of ENTRY_TABLE_NAMES) await writer.deleteRows(table, { id });
    }

    const recordCount = await countImportedRecords(writer, importId);
    for (let endIndex = BATCH_SIZE; endIndex < recordCount; endIndex += BATCH_SIZE) {
      await deleteRecords({ gte: importId, lt: createRecordId(importId, endIndex) });
      await reportProgress(endIndex / recordCount);
    }
    await deleteRecords(matchIdPrefix(importId));
  });
}
