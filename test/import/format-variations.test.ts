import Papa from 'papaparse';

import {
  createZip,
  importContent,
  listQuestionIds,
  listReasons,
  readExampleRows,
  readExampleText,
  readFirstRecord,
} from './support';

function replaceHeader(name, header) {
  return readExampleText(name).replace(/.*/, header);
}

function removeColumns(name, pattern) {
  const rows = readExampleRows(name);
  return Papa.unparse(rows.map((row) => row.filter((_, index) => !pattern.test(rows[0][index]))));
}

describe('evcc', () => {
  test.each([
    'Created,Charging point,Energy (kWh),SoC start (%),SoC end (%),Added range (km),Reference Price/kWh,Cost,Price/kWh',
    'Startzeit,Ladepunkt,Energie (kWh),Ladestand Start (%),Ladestand Ende (%),Reichweite (km),Reference Price/kWh,Kosten,Preis/kWh',
  ])('reads the 2026 columns: %s', async (header) => {
    expect(
      await importContent([header, '2026-08-03 08:27:10,Driveway,38.781,20,80,240,0.4,8.287,0.2137']),
    ).toMatchObject({
      format: 'evcc',
      records: [{ energyKwh: 38.781, startPct: 20, endPct: 80, cost: 8.29, pricePerKwh: 0.2137, odometerKm: null }],
    });
  });

  test('reads a header in any language by its units', async () => {
    const header =
      'Luotu,Valmis,Latauspiste,Tunniste,Ajoneuvo,Lukema (km),Alku (kWh),Loppu (kWh),Ladattu (kWh),Kesto,Aurinko (%),Hinta,Hinta/kWh,CO₂/kWh';
    expect(await importContent(replaceHeader('evcc-en.csv', header))).toEqual(
      await importContent(readExampleText('evcc-en.csv')),
    );
  });

  test('finds a renamed column', async () => {
    const text = readExampleText('evcc-en.csv').replace('Energy (kWh)', 'Delivered (kWh)');
    expect((await importContent(text)).charges.kwh).toBe(162.545);
  });
});

test.each([
  ['go-e-cloud-de.csv', /^Energie \[/, 'energyKwh'],
  ['openwb-ladeprotokoll.csv', /^Geladene/, 'energyKwh'],
  ['tesla-charging-history.csv', /Inc\./, 'cost'],
  ['volvo-driving-journal.csv', /^Battery/, 'energyKwh'],
])('%s without %s takes no similar column instead', async (name, pattern, property) => {
  const { records } = await importContent(removeColumns(name, pattern));
  expect(records.filter((record) => record[property] !== null)).toEqual([]);
});

describe('Tesla', () => {
  const text = readExampleText('tesla-charging-history.csv');

  test('does not add the currencies of two countries together', async () => {
    const result = await importContent(text.replace(',US,', ',CA,'), { currency: 'USD' });
    expect(result.charges.cost).toBe(50.1);
    expect(result.questions).toContainEqual({ id: 'currencyRate', from: 'CAD', to: 'USD' });
  });

  test('reads charging that is billed by the minute as an expense', async () => {
    const record = await readFirstRecord(text.replace('32.4037 kwh', '25 min'));
    expect(record).toMatchObject({ kind: 'expense', category: 'charging', cost: 13.29 });
  });
});

describe('Fuelio', () => {
  const text = readExampleText('fuelio-electric.csv');

  test('finds the vehicle below a comment', async () => {
    const record = await readFirstRecord(text.replace('\n', '\n# Source: phone\n'));
    expect(record.vehicle).toBe('Blue Hatch');
  });

  test('keeps only the electric rows of a two-tank car', async () => {
    const result = await importContent(text.replace('"kWh"', '"Fuel (litres)"').replace('"602"', '"110"'));
    expect(result.charges).toMatchObject({ rows: 3, kwh: 93.52 });
    expect(listReasons(result)).toContain('notElectric');
  });

  test.each([
    ['600', 4],
    ['100', 0],
  ])('falls back on tank type %s when the fuel type is -1', async (tankType, rows) => {
    const result = await importContent(text.replace(/"60[12]"/g, '"-1"').replace('"600"', `"${tankType}"`));
    expect(result.charges.rows).toBe(rows);
  });

  test('reads a service by its category id, in the unit of the vehicle', async () => {
    const milesText = text
      .replace('"Odo (km)"', '"Odo"')
      .replace('"Blue Hatch","","0"', '"Blue Hatch","","1"')
      .replace('"0","31","","412.0"', '"1000","1","","412.0"');
    const { records } = await importContent(milesText);
    expect(records).toContainEqual(expect.objectContaining({ kind: 'job', odometerKm: 1609.344, cost: 412 }));
  });
});

describe('Spritmonitor', () => {
  test('skips petrol', async () => {
    const result = await importContent(readExampleText('spritmonitor-fuelings-de.csv').replace(';19;', ';7;'));
    expect(result).toMatchObject({ charges: { rows: 5 }, skipped: [{ line: 2, reason: 'notElectric' }] });
  });

  test('skips the purchase price', async () => {
    const result = await importContent(
      `${readExampleText('spritmonitor-costs-en.csv')}\n02.01.2026;;Purchase price;31000,00;"EUR";"";0`,
    );
    expect(result).toMatchObject({ expenses: { cost: 695.34 }, skipped: [{ reason: 'purchasePrice' }] });
  });

  test('reads quotes that are escaped with a backslash', async () => {
    const { records } = await importContent(readExampleText('spritmonitor-fuelings-en.csv'));
    expect(records.map((record) => record.note)).toContain('Socket "B"; slow');
  });
});

describe('Drivvo', () => {
  const text = readExampleText('drivvo-electric.csv');

  test('reads quotes that are not escaped', async () => {
    expect((await importContent(text)).records.map((record) => record.locationLabel)).toContain('Car park "North"');
  });

  test('skips petrol', async () => {
    expect(listReasons(await importContent(text.replace('Electric', 'Gasoline')))).toEqual(['notElectric']);
  });

  test('does not take a missing cost from the columns of the second fuel', async () => {
    const record = await readFirstRecord([
      'Odometer (km),Date,Fuel,Price / L,Volume,Second fuel,Price / L,Total cost,Volume',
      '1000,2026-03-01,Electric,0.3,20,,0,0,0',
    ]);
    expect(record).toMatchObject({ energyKwh: 20, cost: 6 });
  });

  test('reads the columns of the first fuel on either side of its name', async () => {
    const record = await readFirstRecord([
      'Odometer (km),Date,Total cost,Fuel,Volume',
      '1000,2026-03-01,6,Electric,20',
    ]);
    expect(record).toMatchObject({ energyKwh: 20, cost: 6 });
  });

  test('reads the second fuel of a plug-in hybrid', async () => {
    const result = await importContent([
      'Odometer (km),Date,Fuel,Total cost,Volume,Second fuel,Total cost,Volume',
      '1000,2026-03-01,Gasoline,45,30,Electric,3,10',
      '1500,2026-03-09,Gasoline,60,40,,0,0',
    ]);
    expect(result).toMatchObject({ charges: { rows: 1, kwh: 10, cost: 3 }, skipped: [{ reason: 'notElectric' }] });
  });

  test('reads translated sections, headers and fuels', async () => {
    const translations = {
      '##Refuelling': '#Reabastecimiento',
      '##Expense': '#Gasto',
      '##Service': '#Servicio',
      Odometer: 'Odómetro',
      Date: 'Fecha',
      'Total cost': 'Costo total',
      Volume: 'Volumen',
      Electric: 'Eléctrico',
    };
    const translated = text.replace(new RegExp(Object.keys(translations).join('|'), 'g'), (term) => translations[term]);
    expect(await importContent(translated)).toEqual(await importContent(text));
  });

  test('skips income', async () => {
    const income =
      '##Income\n"Odometer (km)","Date","Value","Type of income"\n"15000","2026-01-20 10:00:00","50","Ride"';
    expect(listReasons(await importContent(text + income))).toEqual(['income']);
  });
});

test.each(['0', '12000'])('a LubeLogger odometer row from %s to 18,083 is a reading', async (initialOdometer) => {
  const record = await readFirstRecord([
    'Date,InitialOdometer,Odometer,Notes,Tags',
    `2026-02-03,${initialOdometer},18083,,`,
  ]);
  expect(record).toMatchObject({ kind: 'reading', odometerKm: 18083 });
});

describe('TeslaMate', () => {
  test('is read without the hidden columns', async () => {
    const result = await importContent(removeColumns('teslamate-drives.csv', /^[a-z_]+$/));
    expect(result).toMatchObject({ format: 'teslamate', rides: { rows: 6, km: 108.8 }, questions: [] });
  });

  test('uses the energy added when the energy used is missing', async () => {
    const record = await readFirstRecord(readExampleText('teslamate-charges.csv').replace('33.00,35.00', '33.00,'));
    expect(record.energyKwh).toBe(33);
  });
});

describe('Tessie', () => {
  test('takes the zone and the unit from the header', async () => {
    const text = readExampleText('tessie-drives.csv').replaceAll('(EDT)', '(CEST)').replaceAll('(mi)', '(km)');
    expect(await readFirstRecord(text)).toMatchObject({ at: '2026-06-03T09:29:00.000Z', distanceKm: 29 });
  });

  test('does not read idle periods as charges', async () => {
    const result = await importContent(removeColumns('tessie-charges.csv', /Added|Supercharger|Cost/));
    expect(listReasons(result)).toEqual(Array(6).fill('idle'));
  });
});

test('the odometers of a Polestar file in miles follow its distance', async () => {
  const record = await readFirstRecord(readExampleText('polestar-journey-log-km.csv').replace('in KM', 'in Mile'));
  expect(record).toMatchObject({ distanceKm: 43.452288, startOdometerKm: 31472.331264 });
});

describe('MyŠkoda', () => {
  test('reads Mileage in the short layout as the distance', async () => {
    const lines = ['End of trip,Mileage in km,Average electric consumption in kWh/100km', '03.02.2026 09:23,20,"14,5"'];
    expect(await readFirstRecord(lines)).toMatchObject({ distanceKm: 20, endOdometerKm: null, energyKwh: 2.9 });
  });

  test('leaves no change in level to derive energy from after a charging stop', async () => {
    const { records } = await importContent(removeColumns('myskoda-trips.csv', /kWh/));
    expect(records.find((record) => record.distanceKm === 310)).toMatchObject({ startPct: null, endPct: 76 });
  });
});

test('only the short-term file of a Volkswagen ZIP is read', async () => {
  const text = readExampleText('volkswagen-short-term.csv');
  const archive = createZip({
    'Long-term data.csv': text.replaceAll('/02/', '/03/'),
    'Short-term data.csv': text,
    'From charging.csv': text.replaceAll('/02/', '/04/'),
  });
  const result = await importContent(archive);
  expect(result.records).toEqual((await importContent(text)).records);
  expect(listReasons(result)).toEqual(['tableExcluded', 'tableExcluded']);
});

test('an openWB timestamp settles the dates of an American browser', async () => {
  const result = await importContent([
    'Beginn;Zeitstempel Beginn;Kosten;Ladepunkt;Kilometerstand;Geladene Energie',
    '"08/03/2026, 01:43:40 PM";1785757420;-;Einfahrt;26,976;21.45',
  ]);
  expect(result).toMatchObject({
    questions: [],
    records: [{ localDate: '2026-08-03', cost: null, odometerKm: 26976 }],
  });
});

test('a line break within a go-e header cell is ignored', async () => {
  const result = await importContent([
    'ID Chip,Start,"Energie PV',
    '[kWh]","Energie',
    '[kWh]"',
    '1,03.01.2026 17:11:19,4.0,26.4',
  ]);
  expect(result).toMatchObject({ format: 'go-e', charges: { kwh: 26.4 } });
});

test('ChargePoint dates are month first, and may hold no-break spaces', async () => {
  const result = await importContent([
    'Start,End,Energy (kWh),Cost,Station Type',
    '"3/9/2026, 4:05\u202FPM\u00A0PDT",,10,2.50,',
  ]);
  expect(result).toMatchObject({ questions: [], records: [{ at: '2026-03-09T23:05:00.000Z', cost: 2.5 }] });
});

describe('Strava', () => {
  test('includes another type of activity on request', async () => {
    expect(
      (await importContent(readExampleText('strava-activities.csv'), { activities: { Ride: true } })).rides.rows,
    ).toBe(6);
  });

  test('reads a German export', async () => {
    const result = await importContent([
      'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Distanz,Distanz',
      '1,"03.02.2026, 18:33:00",Runde,E-Bike-Fahrt,"41,11",41117.3',
      '2,"04.02.2026, 18:33:00",Runde,Radfahrt,"10,00",10000.0',
    ]);
    expect(result).toMatchObject({ format: 'strava', rides: { rows: 1, km: 41.1173 } });
  });

  test('asks for the unit when there is no column in metres', async () => {
    const result = await importContent([
      'Activity Date,Activity Type,Distance',
      '"Feb 3, 2026, 6:33:00 PM",E-Bike Ride,41.11',
    ]);
    expect(listQuestionIds(result)).toEqual(['distanceUnit']);
  });
});
