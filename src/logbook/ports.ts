import type { FileExtension } from '@/formats/file-types';

export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversized file is refused at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** Without the extension. The adapter removes the characters that a file system forbids. */
  baseName: string;
  extension: FileExtension;
  /** Written in order, strings as UTF-8. A large file comes in many chunks, so that no single write blocks the screen. */
  chunks: readonly (string | Uint8Array)[];
}

export interface PdfRequest {
  baseName: string;
  html: string;
  paperSize: 'a4' | 'letter';
}

export interface FilesPort {
  /** Resolves to null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
  sharePdf(request: PdfRequest): Promise<void>;
}
