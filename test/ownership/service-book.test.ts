import { renderReport } from '@/formats/report/render-report';
import { readServiceBook } from '@/logbook/ownership/read-service-book';
import { buildServiceBookReport } from '@/screens/ownership/service-book-report';

import { createTestFormatting } from '../support/formatter';
import { addTestVehicle, createSqliteLogbook, logCharge, logReading, logRide, VEHICLE_ID } from '../support/logbook';
import { addTask, logJob } from '../support/upkeep';

let logbook;

async function buildReport({ includesCosts = false, vehicleId = VEHICLE_ID, ...settings } = {}) {
  const book = await readServiceBook(logbook, vehicleId);
  return buildServiceBookReport(book, { ...createTestFormatting(settings), includesCosts });
}

async function buildSection(title, options = {}) {
  return (await buildReport(options)).sections.find((section) => section.title === title);
}

async function renderHtml(options = {}) {
  return renderReport(await buildReport(options), {
    language: 'en',
    paperSize: 'a4',
    byline: '',
    formatNumber: String,
  });
}

beforeEach(async () => {
  logbook = await createSqliteLogbook({ now: '2026-06-15 12:00' });
  await addTestVehicle(logbook, { odometerKm: 1200, purchasePrice: 3_000_000 });
  await logJob(logbook, { when: '2026-04-02', title: 'Chain', category: 'parts', odometerKm: 900, cost: 30_000 });
  await logJob(logbook, { when: '2026-01-10', title: 'First service', odometerKm: 300 });
});

test('lists each job with its date and odometer, oldest first', async () => {
  expect((await buildSection('Work done')).rows).toEqual([
    ['10 Jan 2026', 'First service', 'Maintenance', '300 km'],
    ['2 Apr 2026', 'Chain', 'Parts', '900 km'],
  ]);
});

test('has no amount of money by default', async () => {
  expect(await renderHtml()).not.toContain('€');
});

test('with costs, has each cost and their total, and no purchase price', async () => {
  expect((await renderHtml({ includesCosts: true })).match(/€[\d,.]+/g)).toEqual(['€30.00', '€30.00']);
});

test('has no place or note', async () => {
  await logRide(logbook, { distanceKm: 5, startOdometerKm: 1200, note: 'PRIVATE' });
  await logCharge(logbook, { meteredKwh: 0.3, odometerKm: 1205, locationLabel: 'PRIVATE', note: 'PRIVATE' });
  await logJob(logbook, { note: 'PRIVATE' });
  await addTask(logbook, { dueOdometerKm: 2000, note: 'PRIVATE' });
  expect(await renderHtml({ includesCosts: true })).not.toContain('PRIVATE');
});

test('prints markup in a title as text', async () => {
  await logJob(logbook, { title: '<img src=x>' });
  expect(await renderHtml()).not.toContain('<img');
});

test('charts the last odometer of each month, without a mistyped one', async () => {
  await logReading(logbook, { when: '2026-02-05', odometerKm: 400 });
  await logReading(logbook, { when: '2026-02-25', odometerKm: 500 });
  await logReading(logbook, { when: '2026-03-25', odometerKm: 8000 });
  await logReading(logbook, { when: '2026-05-25', odometerKm: 1100 });
  const [chart] = (await buildSection('Odometer over time')).charts;
  expect(chart.points.map((point) => point.value)).toEqual([300, 500, 900, 1100, 1200]);
});

test('charts the odometer in miles', async () => {
  const [chart] = (await buildSection('Odometer over time', { distanceUnit: 'mi' })).charts;
  expect(chart.points.at(-1)).toMatchObject({ value: expect.closeTo(745.65), valueLabel: '745.6 mi' });
});

test('charts the observed capacity of metered charges', async () => {
  for (const when of ['2026-02-01', '2026-03-01', '2026-04-01']) {
    await logCharge(logbook, { when, startPct: 20, endPct: 100, meteredKwh: 0.4, isHome: true });
  }
  const [chart] = (await buildSection('Battery trend')).charts;
  expect(chart.points.at(-1).value).toBeCloseTo(0.5);
});

test('of a vehicle with no records says that the battery was not measured', async () => {
  await addTestVehicle(logbook, { id: 'empty', odometerKm: null, batteryPct: null });
  expect(await renderHtml({ vehicleId: 'empty' })).toContain('Too few metered charges');
});
