export const FILE_TYPES = {
  json: { mimeType: 'application/json', uti: 'public.json' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
  ics: { mimeType: 'text/calendar', uti: 'com.apple.ical.ics' },
  db: { mimeType: 'application/octet-stream', uti: 'public.database' },
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
} as const;

export type FileExtension = keyof typeof FILE_TYPES;

// File systems allow 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps only letters and digits of `baseName`, so that an owner's text cannot form a path or a URL. */
export function buildFileName(baseName: string, extension: FileExtension): string {
  const words = baseName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['file'];
  return `${[...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}
