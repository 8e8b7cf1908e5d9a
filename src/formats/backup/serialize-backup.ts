import type { Instant } from '@/domain/moment';
import { TABLE_SCHEMAS } from '@/domain/tables';

import { BackupError } from './backup-error';
import { BACKUP_FORMAT, BACKUP_TABLE_NAMES, BACKUP_VERSION, MAX_BACKUP_BYTES, type BackupTableName } from './format';

/** Passes the rows of `table` to `writePage`, in pages that are not empty. */
type ReadTable = (table: BackupTableName, writePage: (rows: Record<string, unknown>[]) => void) => Promise<void>;

/** Returns the UTF-8 chunks of a JSON document with one row on each line. */
export async function serializeBackup(createdAt: Instant, readTable: ReadTable): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;

  function writeText(text: string): void {
    const chunk = encoder.encode(text);
    byteCount += chunk.length;
    if (byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge', `Output exceeds ${MAX_BACKUP_BYTES} bytes`);
    chunks.push(chunk);
  }

  writeText(`{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":${createdAt},"tables":{`);
  for (const [index, table] of BACKUP_TABLE_NAMES.entries()) {
    const columns = Object.keys(TABLE_SCHEMAS[table].shape);
    writeText(`${index > 0 ? ',' : ''}\n"${table}":{"columns":${JSON.stringify(columns)},"rows":[`);
    let separator = '\n';
    await readTable(table, (rows) => {
      writeText(separator + rows.map((row) => JSON.stringify(columns.map((column) => row[column]))).join(',\n'));
      separator = ',\n';
    });
    writeText('\n]}');
  }
  writeText('\n}}\n');
  return chunks;
}
