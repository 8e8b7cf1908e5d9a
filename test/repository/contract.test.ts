import fc from 'fast-check';

import { NEWEST_FIRST } from '@/logbook/rows';

import {
  addTestVehicle,
  createSqliteLogbook,
  createTestLogbook,
  logCharge,
  logRide,
  readRows,
  VEHICLE_ID,
} from '../support/logbook';

describe.each([
  ['the in-memory repository', async () => createTestLogbook()],
  ['SQLite', createSqliteLogbook],
])('%s', (_, createLogbook) => {
  let logbook;
  let vehicle;
  const listRideIds = async (query) =>
    (await readRows(logbook, 'rides', { orderBy: ['id'], ...query })).map((ride) => ride.id);
  const aggregateRides = (query) => logbook.runRead((reader) => reader.aggregateRows('rides', query));
  const putRows = (table, rows) => logbook.runTransaction((writer) => writer.putRows(table, rows));
  const deleteRows = (table, where) => logbook.runTransaction((writer) => writer.deleteRows(table, where));

  beforeEach(async () => {
    logbook = await createLogbook();
    vehicle = await addTestVehicle(logbook);
    await logRide(logbook, {
      id: 'a',
      when: '2026-06-01 08:00',
      distanceKm: 10,
      endPct: 80,
      note: 'Über die Brücke',
      hasWindOrRain: true,
    });
    await logRide(logbook, {
      id: 'b',
      when: '2026-06-01 18:00',
      distanceKm: 20,
      endPct: 50,
      note: "100% [it's] *fine*?",
    });
    await logRide(logbook, { id: 'c', when: '2026-06-02 08:00', distanceKm: 30, hasWindOrRain: false });
  });

  test('a row with booleans, nulls and nested values reads back unchanged', async () => {
    const row = {
      ...vehicle,
      isArchived: true,
      formerBatteries: [{ replacedAt: 1, usableKwh: 0.4 }],
      alternative: { kind: 'rate', costPerKm: 0.3 },
    };
    await putRows('vehicles', [row]);
    expect(await readRows(logbook, 'vehicles')).toEqual([row]);
  });

  test('any printable text reads back unchanged', async () => {
    const texts = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.constantFrom('007', 'null', '{"a":1}', "'); DROP TABLE rides;--"),
    );
    await fc.assert(
      fc.asyncProperty(texts, async (name) => {
        await putRows('vehicles', [{ ...vehicle, name }]);
        expect(await readRows(logbook, 'vehicles')).toMatchObject([{ name }]);
      }),
    );
  });

  test('any quantity reads back to the last bit', async () => {
    await fc.assert(
      fc.asyncProperty(fc.double({ min: 1e-6, max: 1e7, noNaN: true }), async (capacityKwh) => {
        await putRows('vehicles', [{ ...vehicle, capacityKwh }]);
        expect(await readRows(logbook, 'vehicles')).toMatchObject([{ capacityKwh }]);
      }),
      { numRuns: 300 },
    );
  });

  test.each([
    [{ distanceKm: 20 }, ['b']],
    [{ endPct: null }, ['c']],
    [{ endPct: { not: null } }, ['a', 'b']],
    [{ endPct: { not: 80 } }, ['b', 'c']],
    [{ endPct: { lt: 80 } }, ['b']],
    [{ distanceKm: { gt: 10, lte: 20 } }, ['b']],
    [{ localDate: { gte: '2026-06-02', lt: undefined } }, ['c']],
    [{ id: { in: ['a', 'c', 'z'] } }, ['a', 'c']],
    [{ id: { in: [] } }, []],
    [{ hasWindOrRain: false }, ['c']],
    [{ note: undefined }, ['a', 'b', 'c']],
  ])('the filter %j selects %j', async (where, expectedIds) => {
    expect(await listRideIds({ where })).toEqual(expectedIds);
  });

  test.each([
    ['über', ['a']],
    ['BRÜCKE', ['a']],
    ['%', ['b']],
    ["[it's]", ['b']],
    ['*', ['b']],
    ['?', ['b']],
    ['_', []],
  ])('a search for %s selects %j', async (text, expectedIds) => {
    expect(await listRideIds({ search: { text, columns: ['note'] } })).toEqual(expectedIds);
  });

  test('only the requested columns are read', async () => {
    const rows = await readRows(logbook, 'rides', { where: { id: 'a' }, columns: ['distanceKm', 'hasWindOrRain'] });
    expect(rows).toEqual([{ distanceKm: 10, hasWindOrRain: true }]);
  });

  test('a cursor continues where the previous page ended', async () => {
    const firstPage = await readRows(logbook, 'rides', { ...NEWEST_FIRST, limit: 2 });
    expect(firstPage.map((ride) => ride.id)).toEqual(['c', 'b']);
    expect(await listRideIds({ ...NEWEST_FIRST, after: firstPage[1] })).toEqual(['a']);
  });

  test('measures are grouped, filtered, and skip nulls', async () => {
    const measures = {
      km: ['sum', 'distanceKm'],
      wetKm: ['sum', 'distanceKm', { hasWindOrRain: true }],
      levelCount: ['count', 'endPct'],
      minPct: ['min', 'endPct'],
    };
    expect(await aggregateRides({ groupBy: ['localDate'], measures })).toEqual([
      { localDate: '2026-06-01', km: 30, wetKm: 10, levelCount: 2, minPct: 50 },
      { localDate: '2026-06-02', km: 30, wetKm: 0, levelCount: 0, minPct: null },
    ]);
  });

  test('a nullable boolean keeps its type as a group', async () => {
    const groups = await aggregateRides({ groupBy: ['hasWindOrRain'], measures: { km: ['sum', 'distanceKm'] } });
    expect(groups.map((group) => group.hasWindOrRain)).toEqual([null, false, true]);
  });

  test('an aggregate of no rows is one row', async () => {
    const measures = { km: ['sum', 'distanceKm'], lastDate: ['max', 'localDate'] };
    expect(await aggregateRides({ where: { id: 'z' }, measures })).toEqual([{ km: 0, lastDate: null }]);
  });

  test('the timeline merges rides, charges and readings', async () => {
    await logCharge(logbook, { when: '2026-06-01 20:00', startPct: 50, endPct: 90 });
    const events = await readRows(logbook, 'timeline', { ...NEWEST_FIRST, limit: 3 });
    expect(events).toMatchObject([
      { kind: 'opening', odometerKm: 1200, batteryPct: 100, distanceKm: 0 },
      { kind: 'ride', odometerKm: null, batteryPct: null, distanceKm: 30 },
      { kind: 'charge', odometerKm: null, batteryPct: 90, distanceKm: 0 },
    ]);
  });

  test('updating a vehicle keeps its rides', async () => {
    await putRows('vehicles', [{ ...vehicle, name: 'Renamed' }]);
    expect(await listRideIds()).toEqual(['a', 'b', 'c']);
  });

  test('deleting a vehicle deletes only its own records', async () => {
    await addTestVehicle(logbook, { id: 'other' });
    await deleteRows('vehicles', { id: VEHICLE_ID });
    expect(await readRows(logbook, 'timeline')).toMatchObject([{ vehicleId: 'other' }]);
  });

  test('deleting a charge deletes its expense', async () => {
    const charge = await logCharge(logbook, { meteredKwh: 1, pricePerKwh: 0.3 });
    expect(await readRows(logbook, 'expenses')).toHaveLength(1);
    await deleteRows('charges', { id: charge.id });
    expect(await readRows(logbook, 'expenses')).toEqual([]);
  });

  test('a ride of an unknown vehicle is refused', async () => {
    const [ride] = await readRows(logbook, 'rides');
    await expect(putRows('rides', [{ ...ride, vehicleId: 'unknown' }])).rejects.toThrow('FOREIGN KEY');
  });

  test('a transaction that rejects changes nothing', async () => {
    const transaction = logbook.runTransaction(async (writer) => {
      await writer.deleteRows('rides', {});
      throw new Error('Injected failure');
    });
    await expect(transaction).rejects.toThrow('Injected failure');
    expect(await listRideIds()).toEqual(['a', 'b', 'c']);
  });

  test('a read that starts during a transaction sees all of it', async () => {
    const transaction = logbook.runTransaction(async (writer) => {
      await writer.deleteRows('rides', { id: 'a' });
      await new Promise((resolve) => setTimeout(resolve));
      await writer.deleteRows('rides', { id: 'b' });
    });
    expect(await listRideIds()).toEqual(['c']);
    await transaction;
  });
});
