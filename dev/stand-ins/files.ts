import { getDocumentAsync } from 'expo-document-picker';

import { buildFileName, FILE_TYPES } from '@/formats/file-types';
import type { FilesPort } from '@/logbook/ports';

const OBJECT_URL_LIFETIME_MS = 60_000;

function createTemporaryUrl(parts: readonly (string | Uint8Array)[], type: string): string {
  const url = URL.createObjectURL(new Blob(parts as BlobPart[], { type }));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

export const browserFiles: FilesPort = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile({ baseName, extension, chunks }) {
    const link = document.createElement('a');
    link.href = createTemporaryUrl(chunks, FILE_TYPES[extension].mimeType);
    link.download = buildFileName(baseName, extension);
    link.click();
  },

  /** Opens the report in a new tab with the print dialog, which can save it as a PDF. */
  async sharePdf({ html }) {
    const tab = window.open(createTemporaryUrl([html], 'text/html;charset=utf-8'));
    if (!tab) throw new Error('window.open returned null: pop-ups are blocked');
    tab.addEventListener('load', () => tab.print());
  },

  // A download leaves no copy with the page.
  deleteCachedFiles: () => Promise.resolve(),
};
