import fc from 'fast-check';

import { addDays } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import { EXPENSE_CATEGORIES } from '@/domain/expense';
import { describeCharts } from '@/screens/statistics/content/describe-charts';
import { describeTotals } from '@/screens/statistics/content/describe-totals';
import { describeVehicles } from '@/screens/statistics/content/describe-vehicles';

import { createTestFormatting } from '../support/formatter';
import { logCharge, logReading, logRide, VEHICLE_ID } from '../support/logbook';
import { logExpense } from '../support/upkeep';
import { CAR, createGarage, queryReportText, queryStatistics } from './support';

const FIRST_DATE = '2021-01-01';
const LAST_DATE = '2026-06-14';

const date = fc.oneof(fc.nat(60), fc.nat(1900)).map((daysAgo) => addDays(LAST_DATE, -daysAgo));
const quantity = fc.integer({ min: 1, max: 900 }).map((tenths) => tenths / 10);

function createEntryArbitrary(logEntry, fields) {
  const input = fc.record({ when: date, vehicleId: fc.constantFrom(VEHICLE_ID, CAR.id), ...fields });
  return fc.tuple(fc.constant(logEntry), input);
}

const entries = fc.array(
  fc.oneof(
    createEntryArbitrary(logRide, { distanceKm: quantity, measuredWh: fc.option(quantity) }),
    createEntryArbitrary(logCharge, { meteredKwh: quantity, pricePerKwh: fc.constantFrom(null, 0, -0.1181, 0.285) }),
    createEntryArbitrary(logReading, { odometerKm: fc.integer({ min: 10_000, max: 20_000 }) }),
    createEntryArbitrary(logExpense, {
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      amount: fc.integer({ min: -500, max: 50_000 }).map((cents) => cents * 10),
    }),
  ),
  { minLength: 5, maxLength: 30 },
);

const period = fc.oneof(
  fc.record({ kind: fc.constantFrom('days30', 'days90', 'days365', 'all') }),
  fc.record({ kind: fc.constantFrom('month', 'year'), date }),
);

async function createLog(loggedEntries) {
  const logbook = await createGarage([{}, CAR], `${FIRST_DATE} 08:00`);
  for (const [logEntry, input] of loggedEntries) await logEntry(logbook, input);
  return logbook;
}

test('the buckets of a chart sum to its total', async () => {
  const formatting = createTestFormatting();
  const sumPoints = (chart) => sumBy(chart.points, (point) => point.value);
  await fc.assert(
    fc.asyncProperty(entries, fc.record({ period, firstWeekday: fc.nat(6) }), async (loggedEntries, query) => {
      const statistics = await queryStatistics(await createLog(loggedEntries), query);
      const { totals, buckets } = statistics;
      const charts = describeCharts(statistics, formatting);
      expect(sumPoints(charts.distance)).toBeCloseTo(totals.distanceKm, 6);
      expect(sumPoints(charts.energyCharged)).toBeCloseTo(totals.chargedKwh, 6);
      expect(sumPoints(charts.costByCategory)).toBeCloseTo(totals.cost / 1000, 6);
      expect(sumBy(buckets, (bucket) => bucket.cost)).toBe(totals.cost);
    }),
  );
});

test('two adjacent periods sum to the period that spans them', async () => {
  await fc.assert(
    fc.asyncProperty(entries, date, async (loggedEntries, splitDate) => {
      const logbook = await createLog(loggedEntries);
      const queryTotals = async (from, to) =>
        (await queryStatistics(logbook, { period: { kind: 'custom', range: { from, to } } })).totals;
      const parts = [await queryTotals(FIRST_DATE, addDays(splitDate, -1)), await queryTotals(splitDate, LAST_DATE)];
      const whole = await queryTotals(FIRST_DATE, LAST_DATE);
      for (const key of ['distanceKm', 'chargedKwh', 'cost']) {
        expect(sumBy(parts, (part) => part[key])).toBeCloseTo(whole[key], 6);
      }
    }),
    { numRuns: 30 },
  );
});

test('the report prints the totals and vehicles that the screen shows', async () => {
  await fc.assert(
    fc.asyncProperty(
      entries,
      fc.record({ period }),
      fc.constantFrom('km', 'mi'),
      async (loggedEntries, query, distanceUnit) => {
        const formatting = createTestFormatting({ distanceUnit });
        const logbook = await createLog(loggedEntries);
        const statistics = await queryStatistics(logbook, query);
        const text = await queryReportText(logbook, query, formatting);
        for (const { label, value } of describeTotals(statistics, formatting).figures) {
          expect(text).toContain(`${label} ${value}`);
        }
        for (const { name, figures } of describeVehicles(statistics, formatting).rows) {
          expect(text).toContain([name, ...figures.map((figure) => figure.value)].join(' '));
        }
      },
    ),
    { numRuns: 30 },
  );
});
