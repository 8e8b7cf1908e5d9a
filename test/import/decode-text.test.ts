import { decodeText } from '@/formats/decode-text';

test.each([
  ['UTF-8', Buffer.from('Zähler €')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFZähler €')],
  ['UTF-16LE', Buffer.from('\uFEFFZähler €', 'utf16le')],
  ['UTF-16BE', Buffer.from('\uFEFFZähler €', 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Zähler \x80', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe('Zähler €');
});
