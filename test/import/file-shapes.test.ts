import Papa from 'papaparse';

import { createZip, importContent, listReasons, readExample, readExampleRows, readFirstRecord } from './support';
import { createWorkbook } from './workbook';

const EXAMPLES = ['evcc-de.csv', 'myskoda-trips.csv', 'sheet-uk-charges.csv', 'teslamate-charges.csv'];

const REWRITES = {
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  'quotes around every cell': (rows) => Papa.unparse(rows, { quotes: true }),
  'a space after each comma': (rows) => rows.map((row) => row.map((cell) => `"${cell}"`).join(', ')),
  'CR line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'UTF-16': (rows) => Buffer.from(`\uFEFF${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le'),
  'a sep= line': (rows) => `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'title rows': (rows) => `My log, part 2\n# Exported: 2026-09-07\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [row, row.map(() => '')])),
  'a repeated header': ([header, ...rows]) => Papa.unparse(rows.flatMap((row) => [header, row])),
  'an upper-case header': ([header, ...rows]) => Papa.unparse([header.map((name) => name.toUpperCase()), ...rows]),
  'reversed columns': (rows) => Papa.unparse(rows.map((row) => [...row].reverse())),
  'an added column': (rows) => Papa.unparse(rows.map((row, index) => [index === 0 ? 'Firmware' : '7', ...row])),
  'a workbook': (rows) => createWorkbook({ Notes: [['Read me']], Data: rows }),
  'a ZIP': (rows) => createZip({ 'export/log.CSV': Papa.unparse(rows), '__MACOSX/export/._log.CSV': '"\n\0' }),
  'a workbook in a ZIP': (rows) => createZip({ 'log.xlsx': createWorkbook({ Data: rows }) }),
};

function omitLines({ records, skipped, ...result }) {
  return { ...result, skipped: listReasons({ skipped }), records: records.map((record) => ({ ...record, line: 0 })) };
}

test.each(Object.entries(REWRITES))('%s: the result is unchanged', async (_name, rewriteRows) => {
  for (const example of EXAMPLES) {
    const expected = omitLines(await importContent(readExample(example)));
    expect(omitLines(await importContent(rewriteRows(readExampleRows(example))))).toEqual(expected);
  }
});

test('a row of units below the header is part of the header', async () => {
  const result = await importContent(['Date,Distance,Energy', ',mi,Wh', '2026-03-01,10,200']);
  expect(result).toMatchObject({ rides: { rows: 1, km: 16.09344, kwh: 0.2 }, questions: [], skipped: [] });
});

test('a second table below the first is read with its own header', async () => {
  const result = await importContent(['Date,km', '2026-03-01,10', '', 'Date,kWh,Cost', '2026-03-02,30,9']);
  expect(result).toMatchObject({ rides: { rows: 1, km: 10 }, charges: { rows: 1, kwh: 30 }, skipped: [] });
});

test('a line number counts the line breaks within earlier cells', async () => {
  const { skipped } = await importContent(['Date,km,Note', '2026-03-01,10,"two', 'lines"', '', '2026-03-02,0,']);
  expect(skipped).toEqual([{ line: 5, reason: 'noDistance' }]);
});

test('a row with an unquoted delimiter is skipped, not misread', async () => {
  expect(listReasons(await importContent(['Date,kWh,Cost', '2026-03-01,12.5,3', '2026-03-02,12,5,3']))).toEqual([
    'extraCells',
  ]);
});

describe('a workbook', () => {
  test('has its dates, times and percentages read as shown', async () => {
    const workbook = createWorkbook({
      Log: [
        ['Date', 'Start', 'Duration', 'Start %', 'End %', 'kWh', 'Cost'],
        [{ date: 46056 }, { time: 0.34375 }, { time: 1.5 }, { percent: 0.2 }, { percent: 1 }, 31.125, 7.491],
      ],
    });
    expect(await readFirstRecord(workbook)).toMatchObject({
      localDate: '2026-02-03',
      localTime: '08:15',
      durationMinutes: 36 * 60,
      startPct: 20,
      endPct: 100,
      energyKwh: 31.125,
      cost: 7.49,
    });
  });

  test('gives no time to a date that has none', async () => {
    const workbook = createWorkbook({
      Log: [
        ['Date', 'km'],
        [{ date: 46056 }, 12],
      ],
    });
    expect(await readFirstRecord(workbook)).toMatchObject({ localDate: '2026-02-03', localTime: null });
  });

  test('has every worksheet with records read', async () => {
    const workbook = createWorkbook({
      Rides: [
        ['Date', 'km'],
        ['2026-03-01', 12],
      ],
      Service: [
        ['Date', 'Description', 'Cost'],
        ['2026-03-02', 'New bell', 8],
      ],
    });
    expect((await importContent(workbook)).records.map((record) => record.kind)).toEqual(['ride', 'job']);
  });
});

test('overlapping exports in one ZIP are read once', async () => {
  const archive = createZip({
    'march.csv': ['Date,km', '2026-03-30,10', '2026-03-31,11'],
    'april.csv': ['Date,km', '2026-03-31,11', '2026-04-01,12'],
  });
  expect(await importContent(archive)).toMatchObject({
    rides: { rows: 3, km: 33 },
    skipped: [{ sheet: 'april.csv', line: 2, reason: 'duplicate' }],
  });
});
