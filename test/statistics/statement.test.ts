import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { getLocationKey } from '@/domain/statistics/charge-groups';
import { updateSettings } from '@/logbook/settings';
import { readStatement } from '@/logbook/statistics/read-statement';
import { buildStatementCsv } from '@/screens/statement/build-statement-csv';
import { buildStatementReport } from '@/screens/statement/build-statement-report';

import { createTestFormatting } from '../support/formatter';
import { logCharge, VEHICLE_ID } from '../support/logbook';
import { CAR, createGarage } from './support';

const HOME_CHARGE = {
  when: '2026-06-02 20:00',
  locationLabel: 'Driveway',
  isHome: true,
  startPct: 60,
  endPct: 100,
  pricePerKwh: 0.3,
  odometerKm: 1220,
};
const PUBLIC_CHARGE = { when: '2026-06-03 12:00', isHome: false, meteredKwh: 30, pricePerKwh: 0.59, fees: 3000 };

/** Applies `settings` after the charges are logged. */
async function createStatement(charges, { locationKeys = null, ...settings } = {}) {
  const logbook = await createGarage([{}, CAR]);
  for (const charge of charges) await logCharge(logbook, charge);
  await updateSettings(logbook, settings);
  const period = { kind: 'month', date: '2026-06-01' };
  const statement = await readStatement(logbook, { vehicleId: VEHICLE_ID, period, locationKeys });
  const formatting = createTestFormatting(settings);
  const [totals, table] = buildStatementReport(statement, formatting).sections;
  const listCsvLines = (decimalMark = '.') =>
    buildStatementCsv(statement, formatting, decimalMark).chunks.join('').trim().split('\r\n');
  return { notes: totals.notes, table, listCsvLines };
}

describe('the statement as PDF', () => {
  test('lists each charge oldest first, with estimates marked', async () => {
    const { table } = await createStatement([PUBLIC_CHARGE, HOME_CHARGE]);
    expect([...table.rows, table.totalRow]).toEqual([
      ['2 Jun 2026', 'Driveway', '1,220 km', '* 0.20 kWh', '€0.30', '', '€0.06'],
      ['3 Jun 2026', 'Public', '—', '30.00 kWh', '€0.59', '€3.00', '€20.70'],
      ['Total', '', '', '30.20 kWh', '', '€3.00', '€20.76'],
    ]);
  });

  test('leaves out other vehicles and other months', async () => {
    const { table } = await createStatement([
      { ...HOME_CHARGE, vehicleId: CAR.id },
      { ...HOME_CHARGE, when: '2026-05-31' },
    ]);
    expect(table.rows).toEqual([]);
  });

  test('holds only the chosen locations, and names them', async () => {
    const { table, notes } = await createStatement([HOME_CHARGE, PUBLIC_CHARGE], {
      locationKeys: [getLocationKey(HOME_CHARGE)],
    });
    expect(table.rows.map((row) => row[1])).toEqual(['Driveway']);
    expect(notes).toContain('Only charges at these places are included: Driveway');
  });

  test('does not print a price that a typed total overrode', async () => {
    const { table } = await createStatement([
      { meteredKwh: 10, pricePerKwh: 0.3, statedTotal: 5000 },
      { meteredKwh: 10, pricePerKwh: 0.3, statedTotal: 3000 },
    ]);
    expect(table.rows.map((row) => row.slice(-2))).toEqual([
      ['—', '€5.00'],
      ['€0.30', '€3.00'],
    ]);
  });

  test('prints an unknown cost as unknown, and counts it', async () => {
    const { table, notes } = await createStatement([{ meteredKwh: 10 }]);
    expect(table.rows[0].at(-1)).toBe('—');
    expect(notes).toEqual(['The cost of 1 charge is unknown.']);
  });

  test('has totals that are the sums of its printed rows, also after a change of currency', async () => {
    const charge = fc.record({
      meteredKwh: fc.integer({ min: 1, max: 80_000 }).map((energyWh) => energyWh / 1000),
      pricePerKwh: fc.constantFrom(0.075, 0.1446, -0.1181),
    });
    const parseCell = (cell) => Number(cell.replace(/[^\d.-]/g, ''));
    await fc.assert(
      fc.asyncProperty(fc.array(charge, { minLength: 2 }), fc.constantFrom('EUR', 'JPY'), async (charges, currency) => {
        const { table } = await createStatement(charges, { currency });
        for (const label of ['Energy', 'Cost']) {
          const index = table.columns.findIndex((column) => column.label === label);
          expect(sumBy(table.rows, (row) => parseCell(row[index]))).toBeCloseTo(parseCell(table.totalRow[index]), 6);
        }
      }),
    );
  });
});

describe('the statement as CSV', () => {
  test('has the rows and the total of the PDF, as numbers', async () => {
    expect((await createStatement([HOME_CHARGE, PUBLIC_CHARGE])).listCsvLines()).toEqual([
      'Date,Vehicle,Place,Odometer (km),Energy (kWh),Energy estimated,Price per kWh (EUR),Fees (EUR),Cost (EUR)',
      '2026-06-02,Commuter,Driveway,1220,0.2,Yes,0.3,,0.06',
      '2026-06-03,Commuter,Public,,30,No,0.59,3,20.7',
      'Total,,,,30.2,,,3,20.76',
    ]);
  });

  test('follows the distance unit and the decimal mark', async () => {
    const { listCsvLines } = await createStatement([HOME_CHARGE], { distanceUnit: 'mi' });
    expect(listCsvLines(',')[1]).toBe('2026-06-02;Commuter;Driveway;758,1;0,2;Yes;0,3;;0,06');
  });

  test('keeps a label that looks like a formula as text', async () => {
    const { listCsvLines } = await createStatement([{ ...HOME_CHARGE, locationLabel: '=1+1' }]);
    expect(listCsvLines()[1]).toContain(",'=1+1,");
  });
});
