import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensure-string uses the global TextDecoder, and Expo's on Hermes supports UTF-8 only.
globalThis.TextDecoder = TextDecoder;

/** Decodes UTF-8, UTF-16 or Windows-1252, and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
