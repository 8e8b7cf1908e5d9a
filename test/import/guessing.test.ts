import { assignColumn } from '@/formats/import/fields';

import { importContent, listReasons, readFirstRecord } from './support';

test.each([
  [
    'Date,Start time,End time,kWh Grid (Home),Total kWh Consumed,Location type\n2026-03-01,22:00,23:30,7,9.5,home',
    { kind: 'charge', energyKwh: 9.5, localTime: '22:00', durationMinutes: 90, isHome: true },
  ],
  [
    'Datum;Ladeort;Kilometerstand;Akku vorher;Akku nachher;Geladen (kWh);Preis pro kWh;Kosten\n1.3.2026;Büro;1200;20;80;30;0,3;9,1',
    { kind: 'charge', locationLabel: 'Büro', odometerKm: 1200, startPct: 20, endPct: 80, pricePerKwh: 0.3, cost: 9.1 },
  ],
  [
    'Date;Lieu;Énergie;Coût\n2026-03-01;Gare;12,5;4',
    { kind: 'charge', locationLabel: 'Gare', energyKwh: 12.5, cost: 4 },
  ],
  ['Date,Miles since last charge,kWh,Cost\n2026-03-01,120,30,9', { kind: 'charge', energyKwh: 30 }],
  ['Date,From %,To %\n2026-03-01,20,80', { kind: 'charge', startPct: 20, endPct: 80, energyKwh: null }],
  ['Date,kWh,Price\n2026-03-01,30,0.28', { kind: 'charge', pricePerKwh: 0.28, cost: 8.4 }],
  ['Date,kWh,Price\n2026-03-01,30,8.4', { kind: 'charge', pricePerKwh: null, cost: 8.4 }],
  ['Date,Meter start (kWh),Solar %,Energy\n2026-03-01,900,40,12', { energyKwh: 12, startPct: null, endPct: null }],
  ['Date,Mileage\n2026-03-01,12\n2026-03-02,8\n2026-03-03,11', { kind: 'ride', distanceKm: 12 }],
  ['Date,Mileage\n2026-03-01,120\n2026-03-02,128\n2026-03-03,139', { kind: 'reading', odometerKm: 120 }],
  ['Date,km,kWh\n2026-03-01,12000,30\n2026-03-02,12250,30', { kind: 'charge', odometerKm: 12000 }],
  ['Date,km,Energy used (kWh),Cost\n2026-03-01,100,18,5.4', { kind: 'ride', energyKwh: 18 }],
  ['Day,Start km,End km\n2026-03-01,1200,1220', { kind: 'ride', distanceKm: 20, endOdometerKm: 1220 }],
  ['Date,Range (km),Speed (km/h),Trip (km),Wh/km,Wh\n2026-03-01,80,22,20,10,200', { distanceKm: 20, energyKwh: 0.2 }],
  ['Date,miles,Temp (°F),Mode\n2026-03-01,10,41,Eco', { kind: 'ride', temperatureBand: 'cold', mode: 'eco' }],
  ['2026-03-01,12.4 km,130 Wh', { kind: 'ride', distanceKm: 12.4, energyKwh: 0.13 }],
  ['Date,Odometer (km),Battery\n2026-03-01,1200,60', { kind: 'reading', odometerKm: 1200, batteryPct: 60 }],
  ['Date,Work done,Odometer (km)\n2026-03-01,Puncture,1200', { kind: 'job', category: 'repair', cost: null }],
  [
    'Date,Item,Odometer (km),Cost\n2026-03-01,Brake pads,1200,25',
    { kind: 'job', title: 'Brake pads', odometerKm: 1200 },
  ],
  [
    'Date,Category,Amount,Note\n2026-03-01,Insurance,90,Annual',
    { kind: 'expense', category: 'insurance', note: 'Annual' },
  ],
  ['Date,Type,Amount\n2026-03-01,Parking,3', { kind: 'expense', category: 'other', note: 'Parking' }],
  ['Date,km\n2026-01-01,1900\n2026-02-01,2400\n2026-03-01,3100', { kind: 'reading', odometerKm: 1900 }],
  ['Date,Miles,kWh\n2026-03-01,"10,000",30.5\n2026-03-02,"10,250",30', { kind: 'charge', odometerKm: 16093.44 }],
  [
    'Datum;km;Arbeit;Netto;Brutto\n1.3.2025;15.000;Inspektion;100,00;119,00\n1.3.2026;22.000;Reifen;200,00;238,00',
    { kind: 'job', odometerKm: 15000, cost: 119 },
  ],
  ['Datum;Abfahrt;km Beginn;km Ende\n1.3.2026;8.15;1.000;1.025\n2.3.2026;8:20;1.025;1.030', { distanceKm: 25 }],
  ['Dato;kWh;Pris;Sum\n1.3.2026;10;1,50;15', { pricePerKwh: 1.5, cost: 15 }],
  ['Date,From,To,kWh\n2026-03-01,0.2,1,40', { kind: 'charge', startPct: 20, endPct: 100 }],
  ['Date,Trip miles,mi/kWh\n2026-03-01,40,4', { kind: 'ride', energyKwh: 10 }],
  ['Date;Distance (km);Conso (kWh/100km)\n2026-03-01;200;15,5', { kind: 'ride', energyKwh: 31 }],
  ['Date,kWh,Cost\n2026-03-01,10,Free', { cost: 0, ignoredFields: [] }],
  ['Date,Day kWh,Night kWh,Cost\n2026-03-01,2,10,1.5', { energyKwh: 12, cost: 1.5 }],
  ['Date,Day kWh,Night kWh,Total kWh\n2026-03-01,2,10,12', { energyKwh: 12 }],
  ['Date,Home kWh,Public kWh,Home cost,Public cost\n2026-03-01,10,20,1.5,12', { energyKwh: 30, cost: 13.5 }],
  ['Date,Home kWh,Solar kWh\n2026-03-01,10,4', { energyKwh: 10 }],
  ['Date,Peak kWh,Off-peak kWh,Peak price/kWh\n2026-03-01,2,10,0.3', { energyKwh: 12, cost: null }],
  ['Datum;kWh;Pris\n2026-03-01;40;1,50\n2026-03-02;18;1,50\n2026-03-03;35;1,55', { pricePerKwh: 1.5, cost: 60 }],
  ['Datum;kWh;Pris (öre/kWh)\n2026-03-01;10;150', { cost: 15 }],
  ['Date,Distance (km),Energy\n2026-03-01,20,180', { kind: 'ride', energyKwh: 0.18 }],
  [
    'Date,Battery,,Odometer km,\n,Start,End,Start,End\n2026-03-01,90,60,1000,1050',
    { kind: 'ride', distanceKm: 50, startPct: 90, endPct: 60 },
  ],
])('guesses %j', async (text, expected) => {
  expect(await readFirstRecord(text)).toMatchObject(expected);
});

test('a table that names the kind of each row gives several kinds', async () => {
  const { records } = await importContent([
    'Date,Type,km,kWh,Cost',
    '2026-03-01,Ride,20,3,',
    '2026-03-02,Charge,,30,9',
    '2026-03-03,Service,,,80',
    '2026-03-04,Toll,,,2',
  ]);
  expect(records.map((record) => record.kind)).toEqual(['ride', 'charge', 'job', 'expense']);
});

test.each([
  ['km', 'reading'],
  ['Trip (km)', 'ride'],
])('five rising values under %s are each a %s', async (header, kind) => {
  const lines = [40, 120, 300, 450, 800].map((value, index) => `2026-03-0${index + 1},${value}`);
  expect(await readFirstRecord([`Date,${header}`, ...lines])).toMatchObject({ kind });
});

test('spending that is written as negative amounts is a cost, and its positive amount a refund', async () => {
  const lines = ['Date,Item,Amount', '2026-03-01,Insurance,-400', '2026-03-02,Parking,-4', '2026-03-03,Insurance,30'];
  expect((await importContent(lines)).records.map((record) => record.cost)).toEqual([400, 4, -30]);
});

test('the costs of a negative tariff stay negative', async () => {
  const { charges } = await importContent(['Date,kWh,Rate,Cost', '2026-03-01,10,-0.05,-0.5', '2026-03-02,20,-0.05,-1']);
  expect(charges.cost).toBe(-1.5);
});

test.each([
  ['GBP', 2.25],
  ['EUR', 0],
])('pence are sterling in a logbook in %s', async (currency, expected) => {
  const { charges } = await importContent(['Date,kWh,Cost', '2026-03-01,10,75p', '2026-03-02,20,£1.50'], { currency });
  expect(charges.cost).toBe(expected);
});

test.each([
  ['January total', ['total']],
  ['Summe März 2026', ['total']],
  ['Total', []],
  ['Total Marseille', []],
])('a dated row at the location %s is skipped as %j', async (location, expected) => {
  expect(listReasons(await importContent(['Date,Location,kWh', `2026-03-31,${location},60`]))).toEqual(expected);
});

test('a quantity is energy only in the rows whose unit is kWh', async () => {
  const result = await importContent(['Date,Quantity,Unit,Cost', '2026-03-01,12,kWh,4', '2026-03-02,40,L,70']);
  expect(result).toMatchObject({ charges: { rows: 1, kwh: 12 }, skipped: [{ reason: 'notElectric' }] });
});

test('a ride of over 2,000 km is skipped', async () => {
  expect(listReasons(await importContent(['Date,km', '2026-03-01,2001']))).toEqual(['distanceTooLong']);
});

test('a zero-kWh session and a totals row are skipped', async () => {
  const lines = ['Charger,Start,Energy (kWh)', 'Garage,2026-03-01 08:00,0', 'Garage,2026-03-02 08:00,9', 'Total,,9'];
  expect(listReasons(await importContent(lines))).toEqual(['noEnergy', 'total']);
});

test.each(['March total,60,', '2026-03-31,60,Monthly total'])('%s is a totals row', async (line) => {
  expect(listReasons(await importContent(['Date,kWh,Note', '2026-03-01,60,Total brownout', line]))).toEqual(['total']);
});

test('assigning a column takes it from the field that had it', () => {
  const mapping = { kind: 'charges', columns: { date: [0], cost: [1] } };
  expect(assignColumn(mapping, 'energy', 1).columns).toEqual({ date: [0], energy: [1] });
});

test('assigning one part of a sum leaves the other parts', () => {
  const mapping = { kind: 'charges', columns: { energy: [1, 2] } };
  expect(assignColumn(mapping, 'cost', 2).columns).toEqual({ energy: [1], cost: [2] });
});
