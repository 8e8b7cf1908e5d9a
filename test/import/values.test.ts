import { importContent, listQuestionIds, listReasons, readExample, readFirstRecord } from './support';

async function readCosts(cells, options = {}) {
  const { records } = await importContent(['Date\tCost', ...cells.map((cell) => `2026-03-01\t${cell}`)], options);
  return records.map((record) => record.cost);
}

describe('numbers', () => {
  test.each([
    ['1.249,50 €', 1249.5],
    ['€1,249.50', 1249.5],
    ['1\u00A0249,50', 1249.5],
    ['1’249.50 EUR', 1249.5],
    ['１２', 12],
    ['.5', 0.5],
    ['12,- €', 12],
    ['1.2495E+03', 1249.5],
    ['−60', -60],
    ['-€60', -60],
    ['(€60.00)', -60],
    ['60.00-', -60],
  ])('%s is %d', async (cell, expected) => {
    expect(await readCosts([cell])).toEqual([expected]);
  });

  test('another cell of the column settles the decimal mark', async () => {
    expect(await readCosts(['7.491', '29.51'])).toEqual([7.49, 29.51]);
    expect(await readCosts(['7.491', '29,51'])).toEqual([7491, 29.51]);
  });

  test('the other columns settle a column that has no such cell', async () => {
    expect(await readFirstRecord(['Date;Odometer (km);kWh', '2026-03-01;15.251;40,8'])).toMatchObject({
      odometerKm: 15251,
    });
  });

  test('a charge is never thousands of kWh', async () => {
    expect(await readFirstRecord(['Date;kWh;Cost', '2026-03-01;1,250;0.5'])).toMatchObject({ energyKwh: 1.25 });
  });

  test('an amount that nothing settles raises a question', async () => {
    expect(listQuestionIds(await importContent(['Date;Cost', '2026-03-01;1.249']))).toEqual(['decimalMark']);
    expect(await readCosts(['1.249'], { decimalMark: ',' })).toEqual([1249]);
  });

  test('an odometer that looks grouped against the other columns raises a question', async () => {
    expect(listQuestionIds(await importContent(['Date;Odometer (km);kWh', '2026-03-01;34,215;40,8']))).toEqual([
      'decimalMark',
    ]);
  });

  test('an unreadable optional value is unknown, and reported', async () => {
    const { records } = await importContent(['Date,kWh,Cost', '2026-03-01,30,🟢', '2026-03-02,30,9']);
    expect(records[0]).toMatchObject({ cost: null, ignoredFields: ['cost'] });
  });

  test('an unreadable required value skips the row', async () => {
    expect(listReasons(await importContent(['Date,kWh', '2026-03-01,#REF!', '2026-03-02,30']))).toEqual([
      'invalidNumber',
    ]);
  });

  test('a zero odometer, level or ride energy is unknown', async () => {
    const record = await readFirstRecord(['Date,km,Odometer,Start SoC,End SoC,kWh', '2026-03-01,12,0,0,0,0']);
    expect(record).toMatchObject({ endOdometerKm: null, startPct: null, endPct: null, energyKwh: null });
  });

  test('a zero cost is free, and a blank cost is unknown', async () => {
    const { records } = await importContent(['Date,kWh,Cost', '2026-03-01,30,0', '2026-03-02,30,-']);
    expect(records.map((record) => record.cost)).toEqual([0, null]);
  });
});

describe('units', () => {
  test.each([
    ['600.0 m', 0.6],
    ['1.2 Mm', 1200],
    ['10 miles', 16.09344],
  ])('a distance of %s is %d km', async (cell, distanceKm) => {
    expect(await readFirstRecord(['Date,Distance', `2026-03-01,${cell}`])).toMatchObject({ distanceKm });
  });

  test('the unit in the file wins over the answer', async () => {
    expect(await readFirstRecord(['Date,Distance (km)', '2026-03-01,10'], { distanceUnit: 'mi' })).toMatchObject({
      distanceKm: 10,
    });
  });

  test.each([
    ['a header', ['Date,Litres,Cost', '2026-03-01,40,70']],
    ['a cell', ['Date,Energy,Cost', '2026-03-01,40 l,70']],
    ['a fuel column', ['Date,Fuel,Energy', '2026-03-01,Diesel,40']],
  ])('fuel that is named in %s is not read as kWh', async (_name, lines) => {
    expect(await importContent(lines)).toMatchObject({ records: [], skipped: [{ reason: 'notElectric' }] });
  });

  test('a price in pence is a hundredth of a pound', async () => {
    const record = await readFirstRecord(['Date,kWh,Rate (p/kWh)', '2026-03-01,13.4,7.5'], { currency: 'GBP' });
    expect(record).toMatchObject({ pricePerKwh: 0.075, cost: 1.01 });
  });
});

describe('currencies', () => {
  test('a charge in another currency has its cost unknown until there is a rate', async () => {
    const file = readExample('spritmonitor-fuelings-en.csv');
    expect((await importContent(file, { currency: 'EUR' })).charges).toMatchObject({ rows: 6, cost: 50.61 });
    expect((await importContent(file, { currency: 'EUR', rates: { CHF: 1.05 } })).charges).toMatchObject({
      rows: 6,
      cost: 80.57,
    });
  });

  test('a price in another currency gives no cost either', async () => {
    const record = await readFirstRecord(['Date,kWh,Price (CHF/kWh)', '2026-03-01,10,0.5'], { currency: 'EUR' });
    expect(record).toMatchObject({ pricePerKwh: null, cost: null });
  });

  test('an expense in another currency is skipped until there is a rate', async () => {
    expect(listReasons(await importContent(['Date,Cost', '2026-03-01,£12'], { currency: 'EUR' }))).toEqual([
      'otherCurrency',
    ]);
  });

  test('a dollar sign is the logbook’s own dollar', async () => {
    expect(await readCosts(['$12'], { currency: 'CAD' })).toEqual([12]);
  });

  test('an amount is rounded to the digits of the currency', async () => {
    expect(await readCosts(['¥1,200'], { currency: 'JPY' })).toEqual([1200]);
    expect(await readCosts(['18.6'], { currency: 'JPY' })).toEqual([19]);
  });
});

describe('text', () => {
  test('an over-long label and note are shortened', async () => {
    const record = await readFirstRecord([
      'Date,kWh,Place,Note',
      `2026-03-01,30,x${'🔌'.repeat(50)},${'y'.repeat(600)}`,
    ]);
    expect(record).toMatchObject({ locationLabel: `x${'🔌'.repeat(39)}`, note: 'y'.repeat(500) });
  });

  test('names, VINs, card ids and coordinates are dropped', async () => {
    const result = await importContent([
      'Date,Driver name,VIN,Charger card ID,Location,kWh',
      '2026-03-01,Ada Lovelace,WVWZZZE1ZMP000123,Card-ABC,"52.5200, 13.4050",30',
      '2026-03-02,Ada Lovelace,WVWZZZE1ZMP000124,Card-ABC,Office,30',
    ]);
    expect(result.charges.rows).toBe(2);
    expect(JSON.stringify(result)).not.toMatch(/Lovelace|WVWZZZ|Card-ABC|52\.52/);
  });
});
