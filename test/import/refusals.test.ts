import { readTables } from '@/formats/import/tables/read-tables';

import { createZip, importContent } from './support';

function createLongFile(rowCount) {
  return Buffer.from(`Date,km\n${'2026-03-01,1\n'.repeat(rowCount)}`);
}

/** Sets the unzipped size that the directory of a one-entry `archive` declares. */
function declareUnzippedSize(archive, sizeBytes) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['an empty file', '', 'noTable'],
  ['a header without rows', 'Date,kWh,Cost', 'noTable'],
  ['a table without dates', 'Name,Phone\nAda,0123', 'noTable'],
  ['an image', Buffer.from('\x89PNG\r\n\x1A\n\0\0\0\rIHDR', 'latin1'), 'noTable'],
  ['a ZIP without a table', createZip({ 'ride.fit': 'binary' }), 'noTable'],
  ['a truncated ZIP', createZip({ 'log.csv': 'Date,km\n2026-03-01,1' }).slice(0, 40), 'damagedArchive'],
])('%s is refused', async (_name, content, code) => {
  await expect(importContent(content)).rejects.toMatchObject({ code });
});

test('a file over 50 MB is refused', async () => {
  await expect(importContent(new Uint8Array(50_000_001))).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('a ZIP is refused by the unzipped size in its directory', async () => {
  const numbers = Array.from({ length: 60_000 }, (_, index) => Math.sqrt(index));
  const archive = declareUnzippedSize(createZip({ 'log.csv': numbers }), 200_000_001);
  await expect(importContent(archive)).rejects.toMatchObject({ code: 'archiveTooLarge' });
});

test('200,000 rows are accepted', async () => {
  const [table] = await readTables({ name: 'log.csv', bytes: createLongFile(200_000) });
  expect(table.rows.length).toBe(200_000);
});

test('200,001 rows are refused', async () => {
  await expect(importContent(createLongFile(200_001))).rejects.toMatchObject({ code: 'tooManyRows' });
});

test('a quote that would absorb the following rows is refused with its line', async () => {
  const lines = ['Date,km,Note', '2026-03-01,10,', '2026-03-02,11,"windy', '2026-03-03,12,'];
  await expect(importContent(lines)).rejects.toMatchObject({ code: 'unclosedQuote', line: 3 });
});
