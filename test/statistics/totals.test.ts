import { getChangePct } from '@/domain/statistics/totals';
import { convertToKm } from '@/domain/units';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';
import { describeCostPerDistance, describeTotals } from '@/screens/statistics/content/describe-totals';

import { createTestFormatting } from '../support/formatter';
import { logCharge, logReading, logRide, VEHICLE_ID } from '../support/logbook';
import { logExpense } from '../support/upkeep';
import { CAR, createGarage, indexByLabel, queryReportText, queryStatistics } from './support';

async function queryTotals(logbook, formatting = createTestFormatting()) {
  const statistics = await queryStatistics(logbook);
  const { figures, notes } = describeTotals(statistics, formatting);
  const values = indexByLabel([...figures, ...describeCostPerDistance(statistics.totals, formatting)]);
  return { values, changes: indexByLabel(figures, 'detail'), notes };
}

describe('totals', () => {
  test('a fresh install shows 0, and no cost per km', async () => {
    expect((await queryTotals(await createGarage([]))).values).toEqual({
      Distance: '0.0 km',
      Cost: '€0.00',
      'Energy used': '0.00 kWh',
      'Energy charged': '0.00 kWh',
      'All costs per km': '—',
      'Charging per km': '—',
    });
  });

  test('energy used and energy charged are never added', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { distanceKm: 20, startPct: 100, endPct: 60 });
    await logCharge(logbook, { meteredKwh: 0.25 });
    expect((await queryTotals(logbook)).values).toMatchObject({
      'Energy used': '0.20 kWh',
      'Energy charged': '0.25 kWh',
    });
  });

  test('unlogged distance counts towards the cost per mile, and is stated', async () => {
    const logbook = await createGarage([{ odometerKm: convertToKm(10_000, 'mi') }]);
    await logRide(logbook, { when: '2026-06-05 09:00', distanceKm: convertToKm(20, 'mi') });
    await logReading(logbook, { odometerKm: convertToKm(11_000, 'mi') });
    await logExpense(logbook, { amount: 120_000 });
    const { values, notes } = await queryTotals(logbook, createTestFormatting({ distanceUnit: 'mi', currency: 'GBP' }));
    expect(values).toMatchObject({ Distance: '1,000.0 mi', 'All costs per mile': '£0.12' });
    expect(notes).toEqual(['Includes 980.0 mi unlogged, taken from the odometer.']);
  });

  test('a ride on which the battery rose counts its distance, and leaves the energy unknown', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { distanceKm: 20, startPct: 60, endPct: 70 });
    expect((await queryTotals(logbook)).values).toMatchObject({ Distance: '20.0 km', 'Energy used': '—' });
  });

  test('a note gives the distance that energy used covers, when that is not all of it', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { distanceKm: 20, measuredWh: 200 });
    await logRide(logbook, { distanceKm: 30 });
    expect((await queryTotals(logbook)).notes).toEqual(['Energy used is known for 20.0 km.']);
  });

  test('a note counts the charges of unknown cost', async () => {
    const logbook = await createGarage();
    await logCharge(logbook, { meteredKwh: 1 });
    await logCharge(logbook, { meteredKwh: 1, statedTotal: 0 });
    expect((await queryTotals(logbook)).notes).toEqual(['The cost of 1 charge is unknown.']);
  });

  test('charging cost per km stands beside the cost of everything', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { distanceKm: 100 });
    await logCharge(logbook, { meteredKwh: 1, pricePerKwh: 0.3 });
    await logExpense(logbook, { category: 'repair', amount: 24_700 });
    expect((await queryTotals(logbook)).values).toMatchObject({
      'All costs per km': '€0.25',
      'Charging per km': '€0.003',
    });
  });

  test('a negative price lowers the cost', async () => {
    const logbook = await createGarage();
    await logExpense(logbook, { amount: 10_000 });
    await logCharge(logbook, { meteredKwh: 30, pricePerKwh: -0.1181 });
    expect((await queryTotals(logbook)).values.Cost).toBe('€6.46');
  });

  test('each total gives its change from the period before, unless that was 0', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { when: '2026-05-01', distanceKm: 40, measuredWh: 400 });
    await logCharge(logbook, { when: '2026-05-01', meteredKwh: 1, statedTotal: 0 });
    await logRide(logbook, { distanceKm: 50, measuredWh: 300 });
    await logCharge(logbook, { meteredKwh: 1, statedTotal: 300 });
    const { changes, notes } = await queryTotals(logbook);
    expect(changes).toEqual({ Distance: 'Up 25%', 'Energy used': 'Down 25%', 'Energy charged': 'No change' });
    expect(notes).toEqual(['Compared with 17 Apr – 16 May 2026.']);
  });

  test.each([
    [34, -310],
    [-310, 34],
  ])('a change from %d to %d has no percentage', (previous, current) => {
    expect(getChangePct(current, previous)).toBeNull();
  });

  test('in miles, the report converts distance, efficiency and cost per distance, and not energy', async () => {
    const logbook = await createGarage();
    await logRide(logbook, { distanceKm: 100, measuredWh: 1000 });
    await logExpense(logbook, { amount: 5000 });
    const text = await queryReportText(logbook, {}, createTestFormatting({ distanceUnit: 'mi' }));
    expect(text).toContain('Commuter 62.1 mi 16.1 Wh/mi 1.00 kWh 0.00 kWh €5.00 €0.080');
    expect(text).not.toContain('km');
  });
});

describe('vehicles', () => {
  async function createMixedGarage() {
    const logbook = await createGarage([{}, CAR]);
    await logRide(logbook, { distanceKm: 20, measuredWh: 200 });
    await logRide(logbook, { vehicleId: CAR.id, distanceKm: 100, measuredWh: 16_000 });
    return logbook;
  }

  test('an e-bike and a car each keep their own efficiency', async () => {
    const { vehicles } = await queryStatistics(await createMixedGarage());
    expect(vehicles.map(({ efficiency }) => efficiency.whPerKm)).toEqual([10, 160]);
  });

  test('the vehicle filter leaves the others out', async () => {
    const { totals } = await queryStatistics(await createMixedGarage(), { vehicleId: CAR.id });
    expect(totals.distanceKm).toBe(100);
  });

  test('a filter on a deleted vehicle shows every vehicle', async () => {
    const statistics = await queryStatistics(await createMixedGarage(), { vehicleId: 'deleted' });
    expect(statistics).toMatchObject({ selectedVehicle: null, totals: { distanceKm: 120 } });
  });

  test('an archived vehicle counts in a period where it has records', async () => {
    const logbook = await createMixedGarage();
    await setVehicleArchived(logbook, CAR.id, true);
    expect((await queryStatistics(logbook)).totals.distanceKm).toBe(120);
  });

  test('an archived vehicle is not listed in a period where it has no records', async () => {
    const logbook = await createMixedGarage();
    await setVehicleArchived(logbook, CAR.id, true);
    const { vehicles } = await queryStatistics(logbook, { period: { kind: 'month', date: '2026-05-01' } });
    expect(vehicles.map(({ vehicle }) => vehicle.id)).toEqual([VEHICLE_ID]);
  });
});

describe('a log of charges only', () => {
  async function createReceiptLog() {
    const logbook = await createGarage([CAR]);
    for (const [index, odometerKm] of [10_000, 10_200, 10_400].entries()) {
      await logCharge(logbook, { vehicleId: CAR.id, when: `2026-06-0${index + 2} 18:00`, meteredKwh: 36, odometerKm });
    }
    return logbook;
  }

  test('the drop in level between charges is the energy used', async () => {
    const logbook = await createGarage([CAR]);
    await logCharge(logbook, { vehicleId: CAR.id, when: '2026-06-02', startPct: 40, endPct: 80, odometerKm: 10_000 });
    await logCharge(logbook, { vehicleId: CAR.id, startPct: 30, endPct: 90, odometerKm: 10_200 });
    expect((await queryTotals(logbook)).values).toMatchObject({ Distance: '200.0 km', 'Energy used': '30.00 kWh' });
  });

  test('without levels, efficiency is labelled as measured at the plug', async () => {
    const text = await queryReportText(await createReceiptLog());
    expect(text).toContain('Family car 400.0 km 180.0 Wh/km*');
    expect(text).toContain('Average 180.0 Wh/km · measured at the plug');
  });

  test('energy at the plug does not count as energy used', async () => {
    const logbook = await createReceiptLog();
    await logRide(logbook, { vehicleId: CAR.id, distanceKm: 10, measuredWh: 1500 });
    expect((await queryTotals(logbook)).values['Energy used']).toBe('1.50 kWh');
  });
});
