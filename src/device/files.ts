import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { buildFileName, FILE_TYPES, type FileExtension } from '@/formats/file-types';
import type { FilesPort, OutgoingFile } from '@/logbook/ports';

const PAPER_SIZES_PT = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
// iOS ignores the margins of a CSS @page rule.
const IOS_MARGINS_PT = { top: 42, right: 42, bottom: 42, left: 42 };

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker and expo-print write to the other two.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

function prepareExportFile(baseName: string, extension: FileExtension): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, buildFileName(baseName, extension));
  if (file.exists) file.delete();
  return file;
}

/** Through a handle, because on a full disk `file.write` with `append` crashes on iOS and can stop short on Android. */
async function writeChunks(file: File, chunks: OutgoingFile['chunks']): Promise<void> {
  file.create();
  const handle = file.open();
  try {
    for (const chunk of chunks) {
      handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
      // writeBytes is synchronous, so the screen updates only between chunks.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
  }
}

/** Resolves when the sheet closes, whether or not the owner chose a destination. */
function openShareSheet(file: File, extension: FileExtension): Promise<void> {
  const { mimeType, uti } = FILE_TYPES[extension];
  return shareAsync(file.uri, { mimeType, UTI: uti });
}

export const deviceFiles: FilesPort = {
  async pickFile() {
    // No type filter: Android providers report unreliable MIME types for CSV and JSON.
    // The copy turns a content URI, whose size a provider may not report, into a plain file.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ baseName, extension, chunks }) {
    const file = prepareExportFile(baseName, extension);
    await writeChunks(file, chunks);
    await openShareSheet(file, extension);
  },

  async sharePdf({ baseName, html, paperSize }) {
    const { uri } = await printToFileAsync({ html, ...PAPER_SIZES_PT[paperSize], margins: IOS_MARGINS_PT });
    const file = prepareExportFile(baseName, 'pdf');
    await new File(uri).move(file);
    await openShareSheet(file, 'pdf');
  },

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
