import fc from 'fast-check';

import { addDays, countDaysBetween } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import { traceOdometer } from '@/domain/timeline/odometer-trace';
import { sortTimeline } from '@/domain/timeline/order';
import { deriveVehicleState } from '@/domain/timeline/state';
import { deleteEntry } from '@/logbook/delete-entry';
import { loadUsage } from '@/logbook/timeline/load-usage';

import {
  addTestVehicle,
  createTestLogbook,
  logCharge,
  logReading,
  logRide,
  readRows,
  readState,
} from '../support/logbook';

const RANGE = { from: '2026-03-20', to: '2026-04-08' };
const LOGGERS = { rides: logRide, charges: logCharge, readings: logReading };

const percent = fc.integer({ min: 0, max: 100 });
const entryFields = fc.oneof(
  fc.record({
    table: fc.constant('rides'),
    distanceKm: fc.integer({ min: 1, max: 40 }),
    startPct: fc.option(percent),
    endPct: fc.option(percent),
  }),
  fc.record({
    table: fc.constant('charges'),
    meteredKwh: fc.constantFrom(0.2, 0.45),
    endPct: fc.option(percent),
    pricePerKwh: fc.constantFrom(null, 0, 0.3, -0.1),
  }),
  fc.record({
    table: fc.constant('readings'),
    kind: fc.constantFrom('update', 'update', 'correction'),
    batteryPct: percent,
  }),
);
const stepArbitrary = fc.record({
  fields: entryFields,
  hourCount: fc.integer({ min: 2, max: 18 }),
  unloggedKm: fc.constantFrom(0, 0, 7),
  odometerErrorKm: fc.constantFrom(0, 0, 0, 0, 0, null, null, 9000, -900),
});

/** Entries at distinct instants over the European clock change, with skipped rides and blank or mistyped odometers. */
const logArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 25, size: 'max' }).map((steps) => {
  let hourIndex = 0;
  let trueKm = 1100;
  return steps.map(({ fields, hourCount, unloggedKm, odometerErrorKm }, index) => {
    hourIndex += hourCount;
    trueKm += unloggedKm + (fields.distanceKm ?? 0);
    const when = `${addDays(RANGE.from, Math.floor(hourIndex / 24))} ${String(hourIndex % 24).padStart(2, '0')}:15`;
    const odometerKm = odometerErrorKm === null ? null : trueKm + odometerErrorKm;
    return {
      ...fields,
      id: `entry-${index}`,
      when,
      [fields.table === 'rides' ? 'endOdometerKm' : 'odometerKm']: odometerKm,
    };
  });
});

/** As `logArbitrary`, spread over up to three times as many days, and with the time removed from some entries. */
const untimedLogArbitrary = fc
  .tuple(logArbitrary, fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 5 }))
  .map(([entries, dayFactor, untimedInterval]) =>
    entries.map((entry, index) => {
      const [date, time] = entry.when.split(' ');
      const spreadDate = addDays(RANGE.from, countDaysBetween(RANGE.from, date) * dayFactor);
      return { ...entry, when: index % untimedInterval === 0 ? spreadDate : `${spreadDate} ${time}` };
    }),
  );

async function createLog(entries) {
  const logbook = createTestLogbook({ now: '2026-03-23 12:00' });
  const vehicle = await addTestVehicle(logbook, { odometerKm: 1150 });
  logbook.setNow('2026-06-15 12:00');
  for (const entry of entries) await LOGGERS[entry.table](logbook, entry);
  return { logbook, readUsage: (range = RANGE) => logbook.runRead((reader) => loadUsage(reader, vehicle, range)) };
}

async function readFigures({ logbook, readUsage }) {
  const { odometerKm, batteryPct } = await readState(logbook);
  const cost = sumBy(await readRows(logbook, 'expenses'), (expense) => expense.amount);
  return { odometerKm, batteryPct, cost, usage: await readUsage() };
}

test('any order of entering the same records gives the same state and totals', async () => {
  const logWithShuffle = logArbitrary.chain((entries) =>
    fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
  );
  await fc.assert(
    fc.asyncProperty(logWithShuffle, async ([entries, shuffled]) => {
      expect(await readFigures(await createLog(shuffled))).toEqual(await readFigures(await createLog(entries)));
    }),
  );
});

test('adding an entry and deleting it changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, fc.nat(), async (entries, choice) => {
      const added = entries[choice % entries.length];
      const log = await createLog(entries.filter((entry) => entry !== added));
      const figuresBefore = await readFigures(log);
      await LOGGERS[added.table](log.logbook, added);
      await deleteEntry(log.logbook, added.table, added.id);
      expect(await readFigures(log)).toEqual(figuresBefore);
    }),
  );
});

test('the state read from a few days equals the state derived from every event', async () => {
  await fc.assert(
    fc.asyncProperty(untimedLogArbitrary, async (entries) => {
      const { logbook } = await createLog(entries);
      expect(await readState(logbook)).toEqual(deriveVehicleState(sortTimeline(await readRows(logbook, 'timeline'))));
    }),
    { numRuns: 200 },
  );
});

test('the distance from day summaries equals the distance from every event', async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, async (entries) => {
      const { logbook, readUsage } = await createLog(entries);
      const { gaps } = traceOdometer(sortTimeline(await readRows(logbook, 'timeline')));
      expect((await readUsage()).unloggedKm).toBeCloseTo(sumBy(gaps, (gap) => gap.distanceKm));
    }),
    { numRuns: 200 },
  );
});

test('the distances of two adjacent periods sum to the distance of both', async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, fc.nat(10), async (entries, dayCount) => {
      const { readUsage } = await createLog(entries);
      const splitDate = addDays(RANGE.from, dayCount);
      const first = await readUsage({ ...RANGE, to: splitDate });
      const second = await readUsage({ ...RANGE, from: addDays(splitDate, 1) });
      expect(first.distanceKm + second.distanceKm).toBeCloseTo((await readUsage()).distanceKm);
    }),
  );
});
