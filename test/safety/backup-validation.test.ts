import { listLinks } from '@/domain/links';
import { BACKUP_TABLE_NAMES, MAX_BACKUP_BYTES } from '@/formats/backup/format';
import { readBackupFile } from '@/logbook/backup/read-backup';

import { createPickedFile, exportBackup } from './support/harness';
import { createPopulatedHarness } from './support/populate';

let backupText;
beforeAll(async () => {
  backupText = String(await exportBackup(await createPopulatedHarness()));
});

const readBytes = (bytes) => readBackupFile(createPickedFile(bytes));

function readEditedBackup(editDocument) {
  const document = JSON.parse(backupText);
  editDocument(document);
  return readBytes(Buffer.from(JSON.stringify(document)));
}

function setFields({ columns, rows }, id, fields) {
  const row = rows.find((candidate) => candidate[columns.indexOf('id')] === id);
  for (const [column, value] of Object.entries(fields)) row[columns.indexOf(column)] = value;
}

describe('a backup that was saved again gives the same data', () => {
  test.each([
    ['with a BOM', (text) => Buffer.from(`\uFEFF${text}`)],
    ['as UTF-16 LE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['as UTF-16 BE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['with CRLF', (text) => Buffer.from(text.replaceAll('\n', '\r\n'))],
    ['with CR', (text) => Buffer.from(text.replaceAll('\n', '\r'))],
    ['indented with tabs', (text) => Buffer.from(JSON.stringify(JSON.parse(text), null, '\t'))],
    ['minified', (text) => Buffer.from(JSON.stringify(JSON.parse(text)))],
  ])('%s', async (_, encodeText) => {
    expect(await readBytes(encodeText(backupText))).toEqual(await readBytes(Buffer.from(backupText)));
  });
});

describe('a file is refused', () => {
  test.each([
    ['', 'notJson'],
    ['date,distance\n2026-01-01,5', 'notJson'],
    ['null', 'notBackup'],
    ['{"version":1}', 'notBackup'],
    ['{"format":"ev-logbook-backup","version":2}', 'newerVersion'],
    ['{"format":"ev-logbook-backup","version":1}', 'invalidLayout'],
  ])('%j as %s', async (text, code) => {
    await expect(readBytes(Buffer.from(text))).rejects.toMatchObject({ code, record: null });
  });

  test.each([
    ['a missing table', ({ tables }) => delete tables.tariffs],
    ['an unknown table', ({ tables }) => (tables.trips = tables.rides)],
    ['an unknown column', ({ tables }) => tables.rides.columns.push('speed')],
  ])('for %s', async (_, editDocument) => {
    await expect(readEditedBackup(editDocument)).rejects.toMatchObject({ code: 'invalidLayout' });
  });

  test('without being read when it exceeds the size limit', async () => {
    const file = { name: 'video.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('the error names the first bad record', () => {
  test.each([
    ['rides', 'ride-1', { distanceKm: -1 }, 'invalidValue at rides[1].distanceKm'],
    ['rides', 'ride-1', { localDate: '2026-02-30' }, 'invalidValue at rides[1].localDate'],
    ['rides', 'ride-2', { id: 'ride-0' }, 'duplicate at rides[2].id'],
    ['rides', 'ride-0', { vehicleId: 'van' }, 'danglingLink at rides[0].vehicleId'],
    ['jobs', 'job', { taskId: 'unknown' }, 'danglingLink at jobs[0].taskId'],
    ['charges', 'paid-charge', { totalCost: 100 }, 'expenseMismatch at charges[0].totalCost'],
    ['charges', 'paid-charge', { totalCost: null }, 'expenseMismatch at charges[0].totalCost'],
    ['charges', 'free-charge', { totalCost: 100 }, 'expenseMismatch at charges[1].totalCost'],
    ['expenses', 'job', { vehicleId: 'car' }, 'expenseMismatch at jobs[0].cost'],
    ['expenses', 'insurance', { chargeId: 'paid-charge' }, 'expenseMismatch at expenses[2].id'],
  ])('%s %s with %j', async (table, id, fields, expected) => {
    await expect(readEditedBackup(({ tables }) => setFields(tables[table], id, fields))).rejects.toThrow(expected);
  });

  test('two entries with the same primary key', async () => {
    const result = readEditedBackup(({ tables }) => {
      for (const id of ['ride-0', 'ride-1'])
        setFields(tables.rides, id, { at: 0, localDate: '1970-01-01', sequence: 7 });
    });
    await expect(result).rejects.toThrow('duplicate at rides[1].sequence');
  });

  test('with its date, when several are bad', async () => {
    const result = readEditedBackup(({ tables }) => {
      for (const id of ['ride-1', 'ride-2']) setFields(tables.rides, id, { endPct: 101, localDate: '2026-03-04' });
    });
    const record = { table: 'rides', index: 1, column: 'endPct', localDate: '2026-03-04' };
    await expect(result).rejects.toMatchObject({ record });
  });
});

test.each(BACKUP_TABLE_NAMES)('the links checked for %s are its foreign keys in SQLite', async (table) => {
  const { driver } = await createPopulatedHarness();
  const sql = 'SELECT "from" AS "column", "table" AS parent FROM pragma_foreign_key_list(?)';
  expect(new Set(listLinks(table))).toEqual(new Set(await driver.runStatement(sql, [table])));
});
