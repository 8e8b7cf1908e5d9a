import { strToU8, Zip, ZipDeflate } from 'fflate';

import { sumBy } from '@/domain/collections';
import { createProgressCounter, type ReportProgress } from '@/domain/progress';

export interface TextFile {
  name: string;
  chunks: string[];
}

/** Compresses one chunk at a time, so that a large export does not block the screen. */
export async function zipFiles(files: readonly TextFile[], reportProgress: ReportProgress): Promise<Uint8Array[]> {
  const output: Uint8Array[] = [];
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  const countChunks = createProgressCounter(
    reportProgress,
    sumBy(files, (file) => file.chunks.length),
  );
  for (const { name, chunks } of files) {
    const entry = new ZipDeflate(name, { level: 1 });
    archive.add(entry);
    for (const [index, chunk] of chunks.entries()) {
      entry.push(strToU8(chunk), index === chunks.length - 1);
      await countChunks(1);
    }
  }
  archive.end();
  return output;
}
