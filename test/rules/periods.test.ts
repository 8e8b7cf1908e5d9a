import fc from 'fast-check';

import { addDays } from '@/domain/calendar';
import { getPeriodRange, getPreviousRange } from '@/domain/period';
import { selectBucketUnit, splitIntoBuckets } from '@/domain/statistics/buckets';

import { ALL_TIME, createGarage, queryStatistics } from '../statistics/support';
import { logReading, logRide } from '../support/logbook';
import { logExpense } from '../support/upkeep';

const TODAY = '2026-06-15';

describe('periods', () => {
  test.each([
    [{ kind: 'days30' }, '2026-05-17', TODAY],
    [{ kind: 'days90' }, '2026-03-18', TODAY],
    [{ kind: 'days365' }, '2025-06-16', TODAY],
    [{ kind: 'month', date: '2024-02-10' }, '2024-02-01', '2024-02-29'],
    [{ kind: 'month', date: '2025-12-31' }, '2025-12-01', '2025-12-31'],
    [{ kind: 'year', date: '2025-07-31' }, '2025-01-01', '2025-12-31'],
  ])('%j runs from %s to %s', (period, from, to) => {
    expect(getPeriodRange(period, TODAY)).toEqual({ from, to });
  });

  test.each([
    [{ kind: 'days30' }, '2026-04-17', '2026-05-16'],
    [{ kind: 'month', date: '2026-02-01' }, '2026-01-01', '2026-01-31'],
    [{ kind: 'year', date: '2025-01-01' }, '2024-01-01', '2024-12-31'],
    [{ kind: 'custom', range: { from: '2026-03-29', to: '2026-03-31' } }, '2026-03-26', '2026-03-28'],
  ])('%j is compared with %s to %s', (period, from, to) => {
    expect(getPreviousRange(period, TODAY)).toEqual({ from, to });
  });

  test.each([
    ['2026-06-15', '2026-05-01', '2026-05-15'],
    ['2026-03-30', '2026-02-01', '2026-02-28'],
  ])('on %s, the month in progress is compared with %s to %s', (today, from, to) => {
    expect(getPreviousRange({ kind: 'month', date: today }, today)).toEqual({ from, to });
  });

  test('30 days is today and the 29 days before', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { when: '2026-05-16 23:59', distanceKm: 1 });
    await logRide(logbook, { when: '2026-05-17 00:00', distanceKm: 10 });
    await logRide(logbook, { distanceKm: 100 });
    expect((await queryStatistics(logbook)).totals.distanceKm).toBe(110);
  });

  test('All runs from the first record to the last, even an expense dated in the future', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { when: '2019-03-04', distanceKm: 10 });
    await logExpense(logbook, { when: '2026-09-01', amount: 80_000 });
    expect(await queryStatistics(logbook, { period: ALL_TIME })).toMatchObject({
      range: { from: '2019-03-04', to: '2026-09-01' },
      totals: { distanceKm: 10, cost: 80_000 },
    });
  });

  test('All is not stretched by a reading that adds no distance', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { when: '2019-03-04', distanceKm: 10 });
    expect((await queryStatistics(logbook, { period: ALL_TIME })).range).toEqual({
      from: '2019-03-04',
      to: '2019-03-04',
    });
  });

  test('All includes the days of unlogged distance', async () => {
    const logbook = await createGarage();
    await logReading(logbook, { odometerKm: 1300 });
    expect((await queryStatistics(logbook, { period: ALL_TIME })).range).toEqual({ from: '2026-06-02', to: TODAY });
  });

  test('All is today when nothing is logged', async () => {
    expect((await queryStatistics(await createGarage([]), { period: ALL_TIME })).range).toEqual({
      from: TODAY,
      to: TODAY,
    });
  });

  test('the last 30 days leave out an expense dated in the future', async () => {
    const logbook = await createGarage();
    await logExpense(logbook, { when: '2026-06-16', amount: 80_000 });
    expect((await queryStatistics(logbook)).totals.cost).toBe(0);
  });

  test.each([
    ['00:30 on 1 June in London', '2026-05-31T23:30Z', '2026-06-01', '00:30'],
    ['20:00 on 30 April in Chicago', '2026-05-01T01:00Z', '2026-04-30', '20:00'],
  ])(
    'a ride at %s stays in its own month, whatever the zone of the phone',
    async (_, instant, localDate, localTime) => {
      const logbook = await createGarage();
      await logRide(logbook, { moment: { at: Date.parse(instant), localDate, localTime }, distanceKm: 10 });
      const { buckets } = await queryStatistics(logbook, { period: { kind: 'days365' } });
      expect(buckets.filter((bucket) => bucket.distanceKm > 0)).toMatchObject([
        { from: `${localDate.slice(0, 7)}-01` },
      ]);
    },
  );
});

describe('buckets', () => {
  test.each([
    ['Monday', 1, '2021-12-27'],
    ['Sunday', 0, '2021-12-26'],
    ['Saturday', 6, '2022-01-01'],
  ])('with weeks from %s (%i), a ride on 1 January 2022 is in the week of %s', async (_, firstWeekday, from) => {
    const logbook = await createGarage();
    await logRide(logbook, { when: '2022-01-01 10:00', distanceKm: 10 });
    const period = { kind: 'custom', range: { from: '2021-12-01', to: '2022-01-31' } };
    const { buckets } = await queryStatistics(logbook, { period, firstWeekday });
    expect(buckets.filter((bucket) => bucket.distanceKm > 0)).toMatchObject([{ from, to: addDays(from, 6) }]);
  });

  test.each([
    [1, 'week'],
    [90, 'week'],
    [365, 'month'],
    [1461, 'month'],
    [3650, 'year'],
  ])('%i days are grouped by %s', (dayCount, unit) => {
    expect(selectBucketUnit({ from: addDays(TODAY, 1 - dayCount), to: TODAY })).toBe(unit);
  });

  test('the first and last buckets are clipped to the period, and marked as partial', () => {
    expect(splitIntoBuckets({ from: '2026-01-31', to: '2026-03-01' }, 'month', 1)).toEqual([
      { from: '2026-01-31', to: '2026-01-31', isPartial: true },
      { from: '2026-02-01', to: '2026-02-28', isPartial: false },
      { from: '2026-03-01', to: '2026-03-01', isPartial: true },
    ]);
  });

  test.each(['week', 'month', 'year'])('a %s bucket can end on the last valid date', (unit) => {
    const range = { from: '9999-12-30', to: '9999-12-31' };
    expect(splitIntoBuckets(range, unit, 1)).toMatchObject([range]);
  });

  test('buckets cover any period with no gap and no overlap', () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.nat(4000), fc.nat(6), (startOffset, dayCount, firstWeekday) => {
        const from = addDays('2016-01-01', startOffset);
        const range = { from, to: addDays(from, dayCount) };
        const buckets = splitIntoBuckets(range, selectBucketUnit(range), firstWeekday);
        const starts = [...buckets.map((bucket) => bucket.from), addDays(range.to, 1)];
        expect(starts).toEqual([range.from, ...buckets.map((bucket) => addDays(bucket.to, 1))]);
      }),
    );
  });
});
