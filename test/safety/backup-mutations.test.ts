import { BackupError } from '@/formats/backup/backup-error';
import { BACKUP_TABLE_NAMES } from '@/formats/backup/format';
import { decodeText } from '@/formats/decode-text';

import { exportBackup, readAllRows, restoreBytes } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';
import { createSeededRandom } from './support/random';

const MUTATION_COUNT = 1500;
const VALUES = [
  null,
  true,
  0,
  1,
  -1,
  0.5,
  2 ** 53,
  1e308,
  '',
  '1',
  'bike',
  'job',
  '2026-02-30',
  'x'.repeat(501),
  [],
  {},
];

const mutateBytes = (editBytes) => (bytes, random) => {
  const values = [...bytes];
  editBytes(values, random.nextInt(values.length), random);
  return Buffer.from(values);
};

const mutateTable = (editTable) => (bytes, random) => {
  const document = JSON.parse(String(bytes));
  const table = document.tables[random.pickItem(BACKUP_TABLE_NAMES)];
  editTable({ ...table, row: random.pickItem(table.rows), columnIndex: random.nextInt(table.columns.length) }, random);
  return Buffer.from(JSON.stringify(document));
};

const MUTATORS = [
  mutateBytes((bytes, index, random) => (bytes[index] ^= 1 << random.nextInt(8))),
  mutateBytes((bytes, index, random) => bytes.splice(index, 0, random.nextInt(256))),
  mutateBytes((bytes, index, random) => bytes.splice(index, random.pickItem([1, 10, Infinity]))),
  mutateTable(({ row, columnIndex }, random) => (row[columnIndex] = random.pickItem(VALUES))),
  mutateTable(({ rows, row, columnIndex }, random) => (row[columnIndex] = random.pickItem(rows)[columnIndex])),
  mutateTable(({ columns, row, columnIndex }, random) => random.pickItem([row, columns]).splice(columnIndex, 1)),
  mutateTable(({ rows, row }, random) => rows.push(random.pickItem([row, [...row, null], null]))),
  mutateTable(({ rows, row }) => rows.splice(rows.indexOf(row), 1)),
];

/** Reads the rows of a backup without the parser under test. */
function listFileRows(bytes) {
  const tables = Object.entries(JSON.parse(decodeText(new Uint8Array(bytes))).tables).map(
    ([name, { columns, rows }]) => {
      const records = rows.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])));
      return [name, records.sort((left, right) => (left.id < right.id ? -1 : 1))];
    },
  );
  return Object.fromEntries(tables);
}

test(`each of ${MUTATION_COUNT} mutated backups is restored whole, or refused with nothing changed`, async () => {
  const harness = await createPopulatedHarness();
  const original = await exportBackup(harness);
  const outcomes = new Set();
  let previousRows = await readAllRows(harness);

  for (let seed = 0; seed < MUTATION_COUNT; seed += 1) {
    const random = createSeededRandom(seed);
    const bytes = random.pickItem(MUTATORS)(original, random);
    const error = await restoreBytes(harness, bytes).catch((reason) => reason);
    const rows = await readAllRows(harness);
    const expected = error ? previousRows : { ...listFileRows(bytes), metadata: rows.metadata };
    expect({ seed, rows }).toEqual({ seed, rows: expected });
    await expectConsistentDatabase(harness);
    outcomes.add(error instanceof BackupError ? error.code : (error ?? 'restored'));
    previousRows = rows;
  }

  expect([...outcomes].sort()).toEqual([
    'danglingLink',
    'duplicate',
    'expenseMismatch',
    'invalidLayout',
    'invalidValue',
    'notBackup',
    'notJson',
    'restored',
  ]);
});
