import type { SafetyCopySlot } from '@/domain/metadata';
import type { FileExtension } from '@/formats/file-types';

import type { Reader, Repository, Writer } from './repository';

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

interface PdfRequest {
  baseName: string;
  html: string;
  paperSize: 'a4' | 'letter';
}

export interface FilesPort {
  /** Resolves to null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
  sharePdf(request: PdfRequest): Promise<void>;
  /** Deletes the copies that picking, sharing and printing leave in the cache. */
  deleteCachedFiles(): Promise<void>;
}

/** The database file, and the copies of it that are kept on the device. */
export interface DatabasePort {
  /** Migrates the database. Rejects with a `DatabaseError`, and leaves the file as it is, when it cannot be used. */
  openRepository(): Promise<Repository>;
  /** Copies the committed data into `slot`. A transaction may call it before its first write. */
  saveSafetyCopy(slot: SafetyCopySlot): Promise<void>;
  readSafetyCopy<Result>(slot: SafetyCopySlot, operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Deletes the safety copies, and the file that `rebuildFile` moved aside. */
  deleteCopies(): Promise<void>;
  /** Rewrites the file without the space, and so the content, of deleted rows. */
  compactFile(): Promise<void>;
  /** The raw bytes of a database that cannot be opened. */
  readFile(): Promise<Uint8Array>;
  /** Moves the file aside, then creates a new database and runs `operation` on it in one transaction. */
  rebuildFile(operation: (writer: Writer) => Promise<void>): Promise<void>;
}
