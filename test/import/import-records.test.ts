import { MAX_ENTRY_COUNT } from '@/domain/entry';
import { importRecords } from '@/logbook/import/import-records';
import { readLastImport, undoImport } from '@/logbook/import/undo-import';
import { OLDEST_FIRST } from '@/logbook/rows';

import {
  addTestVehicle,
  createSqliteLogbook,
  logCharge,
  logRide,
  readRows,
  readState,
  VEHICLE_ID,
} from '../support/logbook';
import { importFile, listReasons, previewFile, readExample } from './support';

const COMMUTE = '2026-03-02,12';
const LONG_LOG = ['Date,km', ...Array(2500).fill(COMMUTE)];

let logbook;
beforeEach(async () => {
  logbook = await createSqliteLogbook();
  await addTestVehicle(logbook);
});

async function readColumn(table, column) {
  return (await readRows(logbook, table, OLDEST_FIRST)).map((row) => row[column]);
}

describe('duplicates', () => {
  test('two identical commutes in one file are two rides', async () => {
    await importFile(logbook, ['Date,km', COMMUTE, COMMUTE]);
    expect(await readColumn('rides', 'distanceKm')).toEqual([12, 12]);
  });

  test('an overlapping export adds only what is new', async () => {
    await importFile(logbook, ['Date,km', '2026-03-01,5', COMMUTE]);
    await importFile(logbook, ['Date,km', COMMUTE, COMMUTE, '2026-03-03,7']);
    expect(await readColumn('rides', 'distanceKm')).toEqual([5, 12, 12, 7]);
  });

  test('the preview lists each stored row as skipped, beyond the first page too', async () => {
    await importFile(logbook, LONG_LOG);
    expect(listReasons(await previewFile(logbook, LONG_LOG))).toEqual(Array(2500).fill('duplicate'));
  });

  test('a charge that was still running at the last export is not added again', async () => {
    await importFile(logbook, ['Start,kWh', '2026-03-01 18:00:07,4']);
    expect(await importFile(logbook, ['Start,kWh', '2026-03-01 18:00:07,30'])).toMatchObject({ recordCount: 0 });
  });

  test('the same instant in another time zone is not added again', async () => {
    await importFile(logbook, ['Date,km', '2026-03-01 23:30 EST,12']);
    expect(await importFile(logbook, ['Date,km', '2026-03-02 05:30 CET,12'])).toMatchObject({ recordCount: 0 });
  });

  test('another vehicle’s records are not duplicates', async () => {
    await importFile(logbook, ['Date,km', COMMUTE]);
    await addTestVehicle(logbook, { id: 'second' });
    expect(await importFile(logbook, ['Date,km', COMMUTE], { originVehicleId: 'second' })).toMatchObject({
      recordCount: 1,
    });
  });
});

describe('vehicles', () => {
  const TWO_VEHICLES = ['Date,km,Vehicle', '2026-03-01,5,COMMUTER', '2026-03-02,7,Cargo'];

  test('the only vehicle is not asked for', async () => {
    expect((await previewFile(logbook, ['Date,km', COMMUTE])).hasAllAnswers).toBe(true);
  });

  test('one of several vehicles is asked for', async () => {
    await addTestVehicle(logbook, { id: 'second' });
    expect((await previewFile(logbook, ['Date,km', COMMUTE])).hasAllAnswers).toBe(false);
  });

  test('a name settles its own vehicle, and no other', async () => {
    const { vehicleIds, hasAllAnswers } = await previewFile(logbook, TWO_VEHICLES, { originVehicleId: VEHICLE_ID });
    expect([[...vehicleIds], hasAllAnswers]).toEqual([[['commuter', VEHICLE_ID]], false]);
  });

  test('a vehicle can be left out', async () => {
    await importFile(logbook, TWO_VEHICLES, { vehicleChoices: new Map([['cargo', null]]) });
    expect(await readColumn('rides', 'distanceKm')).toEqual([5]);
  });

  test('a new vehicle whose form was abandoned is still asked for', async () => {
    const preview = await previewFile(logbook, TWO_VEHICLES, { vehicleChoices: new Map([['cargo', 'unsaved']]) });
    expect(preview.hasAllAnswers).toBe(false);
  });
});

describe('stored records', () => {
  test('old history moves neither the odometer nor the battery', async () => {
    await importFile(logbook, ['Date,km,Odometer,End battery', '2026-03-01,20,900,35', '2026-03-02,15,,20']);
    expect(await readState(logbook)).toMatchObject({ odometerKm: 1200, batteryPct: 100 });
  });

  test('a newest-first file is entered in date order, within a day too', async () => {
    await importFile(logbook, ['Date,km', '2026-03-02,3', '2026-03-02,2', '2026-03-01,1']);
    const rides = await readRows(logbook, 'rides', { orderBy: ['sequence'] });
    expect(rides.map((ride) => ride.distanceKm)).toEqual([1, 2, 3]);
  });

  test('energy is derived from the levels and the chosen vehicle', async () => {
    await importFile(logbook, ['Date,Start %,End %', '2026-03-01,60,100']);
    expect(await readRows(logbook, 'charges')).toMatchObject([{ energyKwh: 0.2, isEnergyEstimated: true }]);
  });

  test('each paid charge and job has one linked expense', async () => {
    await importFile(logbook, readExample('drivvo-electric.csv'));
    const categories = (await readColumn('expenses', 'category')).sort();
    expect(categories).toEqual([...Array(5).fill('charging'), 'insurance', 'maintenance', 'maintenance']);
  });

  test('a known location keeps its spelling and its home flag', async () => {
    await logCharge(logbook, { meteredKwh: 1, locationLabel: 'Garage', isHome: true });
    await importFile(logbook, ['Date,kWh,Place', '2026-03-01,2,GARAGE']);
    expect((await readRows(logbook, 'charges', OLDEST_FIRST))[0]).toMatchObject({
      locationLabel: 'Garage',
      isHome: true,
    });
  });
});

describe('the transaction', () => {
  test('cancelling half way stores nothing', async () => {
    const plan = await previewFile(logbook, LONG_LOG);
    const cancelHalfWay = (fraction) => (fraction > 0.5 ? Promise.reject(new Error('Cancelled')) : Promise.resolve());
    await expect(importRecords(logbook, plan, cancelHalfWay)).rejects.toThrow('Cancelled');
    expect(await readRows(logbook, 'rides')).toEqual([]);
  });

  test('an import past the entry limit is refused', async () => {
    const { records, vehicleIds } = await previewFile(logbook, ['Date,km', COMMUTE]);
    const plan = { records: Array(MAX_ENTRY_COUNT).fill(records[0]), vehicleIds };
    await expect(importRecords(logbook, plan)).rejects.toMatchObject({ code: 'entryLimit' });
  });
});

describe('undo', () => {
  test('removes the import with its linked expenses, and nothing else', async () => {
    await importFile(logbook, ['Date,km', COMMUTE]);
    const { importId } = await importFile(logbook, readExample('drivvo-electric.csv'));
    await logRide(logbook, { distanceKm: 3 });
    await undoImport(logbook, importId);
    expect(await readColumn('rides', 'distanceKm')).toEqual([12, 3]);
    for (const table of ['charges', 'jobs', 'expenses']) expect(await readRows(logbook, table)).toEqual([]);
  });

  test('removes every batch of a long import', async () => {
    await undoImport(logbook, (await importFile(logbook, LONG_LOG)).importId);
    expect(await readRows(logbook, 'rides')).toEqual([]);
  });

  test('finds the last import from the records alone', async () => {
    expect(await readLastImport(logbook)).toBeNull();
    const first = await importFile(logbook, readExample('drivvo-electric.csv'));
    const second = await importFile(logbook, ['Date,km', COMMUTE]);
    expect(await readLastImport(logbook)).toEqual(second);
    await undoImport(logbook, second.importId);
    expect(await readLastImport(logbook)).toEqual(first);
  });
});
