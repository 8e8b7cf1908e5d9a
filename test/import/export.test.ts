import { unzipSync } from 'fflate';

import { ENTRY_TABLE_NAMES } from '@/domain/tables';
import { exportRecords } from '@/logbook/export/export-records';
import { OLDEST_FIRST } from '@/logbook/rows';
import { updateSettings } from '@/logbook/settings';

import {
  addTestVehicle,
  createSqliteLogbook,
  logCharge,
  logReading,
  logRide,
  readRows,
  VEHICLE_ID,
} from '../support/logbook';
import { importContent, importFile } from './support';

const EVERYTHING = { vehicleId: null, period: { kind: 'all' }, tables: ENTRY_TABLE_NAMES, decimalMark: '.' };

async function createLogbook(settings = {}, vehicle = {}) {
  const logbook = await createSqliteLogbook();
  await updateSettings(logbook, settings);
  await addTestVehicle(logbook, { odometerKm: null, batteryPct: null, ...vehicle });
  return logbook;
}

async function logHistory(logbook) {
  await logReading(logbook, { when: '2026-01-01', kind: 'opening', odometerKm: 0, batteryPct: 0 });
  await logRide(logbook, {
    when: '2026-03-01 08:00',
    distanceKm: 12.3455,
    startOdometerKm: 0,
    startPct: 100,
    endPct: 62.5,
  });
  await logRide(logbook, { when: '2026-03-02', distanceKm: 1.125, measuredWh: 0, note: '=1+1\n"x"; y, z' });
  await logRide(logbook, {
    when: '2026-06-10 09:00',
    distanceKm: 9,
    mode: 'eco',
    terrain: 'hilly',
    temperatureBand: 'cold',
    hasWindOrRain: true,
    note: '-',
  });
  await logCharge(logbook, {
    when: '2026-03-03 00:00',
    startPct: 20,
    endPct: 80,
    statedTotal: 1_250_000,
    locationLabel: 'Home',
  });
  await logCharge(logbook, {
    when: '2026-03-04 22:00',
    meteredKwh: 1.125,
    pricePerKwh: -0.1181,
    statedTotal: -3000,
    locationLabel: '@Work',
    isHome: false,
    durationMinutes: 90,
  });
  await logReading(logbook, { when: '2026-03-05 10:00', kind: 'correction', odometerKm: 15.251 });
  await importFile(logbook, [
    'Date,Item,Odometer (km),Cost',
    '2026-03-06,Brake pads,20,25',
    '2026-03-07,Insurance,,90',
  ]);
}

async function exportBytes(logbook, request = {}) {
  const { chunks } = await exportRecords(logbook, { ...EVERYTHING, ...request });
  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk)));
}

/** Every stored value but the generated ones. */
async function readEntries(logbook) {
  const rows = [];
  for (const table of ENTRY_TABLE_NAMES) rows.push(...(await readRows(logbook, table, OLDEST_FIRST)));
  return rows.map((row) => ({
    ...row,
    id: '',
    sequence: 0,
    chargeId: Boolean(row.chargeId),
    jobId: Boolean(row.jobId),
  }));
}

describe.each([
  ['km', 'EUR', '.'],
  ['km', 'KWD', ','],
  ['mi', 'JPY', '.'],
  ['mi', 'KES', ','],
])('in %s and %s, with the decimal mark "%s"', (distanceUnit, currency, decimalMark) => {
  let source;
  let archive;
  beforeAll(async () => {
    source = await createLogbook({ distanceUnit, currency });
    await logHistory(source);
    archive = await exportBytes(source, { decimalMark });
  });

  test('an export is read back as the same records, even by a vehicle with another battery', async () => {
    const target = await createLogbook({ currency }, { capacityKwh: 2 });
    await importFile(target, archive);
    expect(await readEntries(target)).toEqual(await readEntries(source));
  });

  test('an export raises no question', async () => {
    expect(await importContent(archive)).toMatchObject({ format: 'ev-logbook', questions: [] });
  });

  test('an export adds nothing to its own logbook', async () => {
    expect(await importFile(source, archive)).toMatchObject({ recordCount: 0 });
  });
});

test('one kind of record is one CSV file, with units in its header and a formula as text', async () => {
  const logbook = await createLogbook({ distanceUnit: 'mi' });
  await logRide(logbook, { when: '2026-03-01 08:00', distanceKm: 16.09344, note: '=SUM(A1)' });
  const [header, row] = (await exportBytes(logbook, { tables: ['rides'] })).toString().split('\r\n');
  expect(header).toMatch(/^\uFEFFDate,Time,Vehicle,Distance \(mi\),.*Energy \(Wh\)/);
  expect(row).toBe("2026-03-01,08:00,Commuter,10,,,,,,,,,,,'=SUM(A1)");
});

test('several kinds are a ZIP with a file for each', async () => {
  const archive = await exportBytes(await createLogbook(), { tables: ['rides', 'jobs'] });
  expect(Object.keys(unzipSync(archive))).toEqual(['rides.csv', 'service.csv']);
});

test('only the chosen vehicle and period are exported', async () => {
  const logbook = await createLogbook();
  await logHistory(logbook);
  await addTestVehicle(logbook, { id: 'second' });
  await logRide(logbook, { vehicleId: 'second', distanceKm: 50 });
  const archive = await exportBytes(logbook, { vehicleId: VEHICLE_ID, period: { kind: 'days30' } });
  expect((await importContent(archive)).records).toMatchObject([{ distanceKm: 9 }]);
});

test('two vehicles with one name stay apart', async () => {
  const logbook = await createLogbook({}, { odometerKm: 10 });
  await addTestVehicle(logbook, { id: 'second' });
  const { questions } = await importContent(await exportBytes(logbook));
  expect(questions).toEqual([{ id: 'vehicle', vehicles: ['Commuter', 'Commuter (2)'] }]);
});
