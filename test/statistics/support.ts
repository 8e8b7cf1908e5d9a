import { renderReport } from '@/formats/report/render-report';
import { getChargeScope, readChargingHabits } from '@/logbook/statistics/read-charging-habits';
import { readStatistics } from '@/logbook/statistics/read-statistics';
import { buildStatisticsReport } from '@/screens/statistics/content/build-report';

import { createTestFormatting } from '../support/formatter';
import { addTestVehicle, createTestLogbook } from '../support/logbook';

export const CAR = { id: 'car', name: 'Family car', type: 'car', capacityKwh: 60, odometerKm: 10_000 };
export const ALL_TIME = { kind: 'all' };

/** Adds `vehicles` at `openedAt`, then moves the clock to 15 June 2026. */
export async function createGarage(vehicles = [{}], openedAt = '2026-06-01 08:00') {
  const logbook = createTestLogbook({ now: openedAt });
  for (const vehicle of vehicles) await addTestVehicle(logbook, vehicle);
  logbook.setNow('2026-06-15 12:00');
  return logbook;
}

/** Defaults to 30 days, every vehicle, and weeks from Monday. */
export function queryStatistics(logbook, query = {}) {
  return readStatistics(logbook, { period: { kind: 'days30' }, vehicleId: null, firstWeekday: 1, ...query });
}

export async function queryHabits(logbook, query = {}) {
  return readChargingHabits(logbook, getChargeScope(await queryStatistics(logbook, query)));
}

export function renderTestReport(report, options = {}) {
  const { formatNumber } = createTestFormatting().formatter;
  return renderReport(report, { language: 'en', paperSize: 'a4', byline: '', formatNumber, ...options });
}

/** The visible text of `html`, with single spaces between elements. */
export function extractText(html) {
  return html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

export async function queryReportText(logbook, query = {}, formatting = createTestFormatting()) {
  const report = buildStatisticsReport(
    await queryStatistics(logbook, query),
    await queryHabits(logbook, query),
    formatting,
  );
  return extractText(renderTestReport(report));
}

export function indexByLabel(figures, key = 'value') {
  return Object.fromEntries(figures.map((figure) => [figure.label, figure[key]]));
}
