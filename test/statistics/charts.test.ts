import fc from 'fast-check';

import { isChartEmpty } from '@/formats/chart/chart';
import { computeChartLayout } from '@/formats/chart/chart-layout';
import { describeCharts } from '@/screens/statistics/content/describe-charts';

import { createTestFormatting } from '../support/formatter';
import { logCharge, logReading, logRide } from '../support/logbook';
import { logExpense } from '../support/upkeep';
import { createGarage, queryStatistics } from './support';

const THREE_WEEKS = { kind: 'custom', range: { from: '2026-05-25', to: '2026-06-14' } };

async function queryCharts(logbook, settings = {}, period = THREE_WEEKS) {
  return describeCharts(await queryStatistics(logbook, { period }), createTestFormatting(settings));
}

const listValues = (chart) => chart.points.map((point) => point.value);

describe('the charts of Statistics', () => {
  async function createLogWithEmptyWeek() {
    const logbook = await createGarage();
    await logRide(logbook, { when: '2026-05-26', distanceKm: 1, measuredWh: 30 });
    await logRide(logbook, { when: '2026-05-27', distanceKm: 49, measuredWh: 490 });
    await logRide(logbook, { when: '2026-06-09', distanceKm: 10, measuredWh: 125 });
    return logbook;
  }

  test('a week with no rides is an empty bar in distance', async () => {
    expect(listValues((await queryCharts(await createLogWithEmptyWeek())).distance)).toEqual([50, 0, 10]);
  });

  test('a week with no rides has no point in efficiency', async () => {
    const { efficiency } = await queryCharts(await createLogWithEmptyWeek());
    expect(listValues(efficiency[0].chart)).toEqual([10.4, null, 12.5]);
  });

  test('a week with a cost and no distance has no cost per km', async () => {
    const logbook = await createLogWithEmptyWeek();
    await logExpense(logbook, { when: '2026-06-03', amount: 9000 });
    await logExpense(logbook, { when: '2026-06-10', amount: 5000 });
    expect(listValues((await queryCharts(logbook)).costPerDistance)).toEqual([0, null, 0.5]);
  });

  test('efficiency is plotted in the chosen unit', async () => {
    const { efficiency } = await queryCharts(await createLogWithEmptyWeek(), { efficiencyUnit: 'kmPerKwh' });
    expect(efficiency[0].chart.points[2]).toMatchObject({ value: 80, valueLabel: '80.0 km/kWh' });
  });

  test('unlogged distance is spread over the days between two readings', async () => {
    const logbook = await createGarage();
    await logReading(logbook, { when: '2026-06-11 08:00', odometerKm: 1300 });
    expect(listValues((await queryCharts(logbook)).distance)).toEqual([0, 60, 40]);
  });

  test('the weekly average of a month in progress leaves out the days to come', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { distanceKm: 150 });
    const { distance } = await queryCharts(logbook, {}, { kind: 'month', date: '2026-06-15' });
    expect(distance.detail).toBe('Average 70.0 km');
  });

  test('categories are listed largest first, without the unused ones', async () => {
    const logbook = await createGarage();
    await logCharge(logbook, { when: '2026-06-02', meteredKwh: 1, statedTotal: 300 });
    await logExpense(logbook, { when: '2026-06-02', category: 'parts', amount: 12_000 });
    expect((await queryCharts(logbook)).costByCategory.points).toMatchObject([
      { label: 'Parts', valueLabel: '€12.00' },
      { label: 'Charging', valueLabel: '€0.30' },
    ]);
  });
});

describe('chart layout', () => {
  function layOutPoints(kind, points) {
    const chart = { kind, title: '', points: points.map((point, index) => ({ label: `P${index}`, ...point })) };
    return computeChartLayout(chart, { widthInCharacters: 20, formatNumber: (value, digits) => value.toFixed(digits) });
  }
  const layOutValues = (kind, values) =>
    layOutPoints(
      kind,
      values.map((value) => ({ value })),
    );
  const listLabels = (ticks) => ticks.map((tick) => tick.label);

  test.each([
    ['bar', [62, 148], ['0', '50', '100', '150']],
    ['bar', [0.003], ['0.000', '0.001', '0.002', '0.003']],
    ['bar', [-3, 8], ['-5', '0', '5', '10']],
    ['line', [151, 178], ['150', '160', '170', '180']],
    ['line', [10], ['9.5', '10.0', '10.5']],
  ])('a %s chart of %j has the ticks %j', (kind, values, labels) => {
    expect(listLabels(layOutValues(kind, values).yTicks)).toEqual(labels);
  });

  test('the axis of a line includes its band', () => {
    const { marks } = layOutPoints('line', [{ value: 50, band: { low: 40, high: 60 } }]);
    expect(marks).toMatchObject([{ lowY: 0, y: 0.5, highY: 1 }]);
  });

  test('points with a position are spaced by it', () => {
    const { marks } = layOutPoints(
      'line',
      [10, 20, 50].map((position) => ({ position, value: 1 })),
    );
    expect(marks.map((mark) => mark.x)).toEqual([0, 0.25, 1]);
  });

  test('a label at the right edge is moved inside the chart', () => {
    const { xTicks } = layOutPoints(
      'line',
      ['Jan 2026', 'Dec 2026'].map((label, position) => ({ label, position, value: 1 })),
    );
    expect(xTicks.map((tick) => tick.fraction)).toEqual([0, 0.85]);
  });

  test('horizontal labels are thinned at an even step', () => {
    expect(listLabels(layOutValues('bar', Array(12).fill(1)).xTicks)).toEqual(['P0', 'P3', 'P6', 'P9']);
  });

  test.each([
    ['bar', [0, null], true],
    ['line', [null], true],
    ['line', [0], false],
  ])('isChartEmpty of a %s chart of %j is %s', (kind, values, expected) => {
    expect(isChartEmpty({ kind, points: values.map((value) => ({ value })) })).toBe(expected);
  });

  test('every value falls inside the plot area', () => {
    const values = fc.array(
      fc.integer().map((thousandths) => thousandths / 1000),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(fc.constantFrom('bar', 'line', 'breakdown'), values, (kind, chartValues) => {
        const { marks } = layOutValues(kind, chartValues);
        for (const { y } of marks) expect(Math.abs(y - 0.5)).toBeLessThan(0.500001);
      }),
    );
  });
});
