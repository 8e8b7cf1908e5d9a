import { getFuelUnits } from '@/domain/fuel-units';
import { getAlternativeCostPerKm } from '@/domain/savings';
import { KM_PER_UNIT } from '@/domain/units';
import { createSavingsSchema, getInitialSavingsValues } from '@/screens/savings/savings-schema';
import { describeSavings } from '@/screens/statistics/content/describe-savings';

import { createTestFormatting } from '../support/formatter';
import { logCharge, logRide } from '../support/logbook';
import { logExpense } from '../support/upkeep';
import { CAR, createGarage, queryStatistics } from './support';

const PETROL_CAR = { kind: 'fuel', litresPer100Km: 6.5, pricePerLitre: 1.8 };

/** 1,000 km on 45.00 of charging. */
async function createLog(alternative) {
  const logbook = await createGarage([{ alternative }, CAR]);
  await logRide(logbook, { distanceKm: 1000 });
  await logCharge(logbook, { meteredKwh: 150, pricePerKwh: 0.3 });
  return logbook;
}

async function querySavings(logbook) {
  return describeSavings(await queryStatistics(logbook), createTestFormatting());
}

describe('savings', () => {
  test.each([
    [PETROL_CAR, 'Saved', '€72.00'],
    [{ kind: 'rate', costPerKm: 0.2 }, 'Saved', '€155.00'],
    [{ kind: 'rate', costPerKm: 0.04 }, 'Extra cost', '€5.00'],
  ])('1,000 km on 45.00 of charging against %j: %s %s', async (alternative, label, value) => {
    expect((await querySavings(await createLog(alternative))).result).toEqual({ label, value });
  });

  test('there is no figure without an alternative', async () => {
    expect(await querySavings(await createLog(null))).toBeNull();
  });

  test('a vehicle without an alternative is left out on both sides', async () => {
    const logbook = await createLog(PETROL_CAR);
    await logRide(logbook, { vehicleId: CAR.id, distanceKm: 500 });
    await logCharge(logbook, { vehicleId: CAR.id, meteredKwh: 50, pricePerKwh: 0.6 });
    expect((await querySavings(logbook)).result.value).toBe('€72.00');
  });

  test('costs other than charging do not count', async () => {
    const logbook = await createLog(PETROL_CAR);
    await logExpense(logbook, { category: 'insurance', amount: 300_000 });
    expect((await querySavings(logbook)).result.value).toBe('€72.00');
  });

  test('a charge of unknown cost qualifies the figure', async () => {
    const logbook = await createLog(PETROL_CAR);
    await logCharge(logbook, { meteredKwh: 10 });
    expect((await querySavings(logbook)).notes).toEqual([expect.stringContaining('may be lower')]);
  });
});

describe('the savings form', () => {
  const BLANK_VALUES = { kind: 'fuel', consumption: '', fuelPrice: '', costPerDistance: '' };
  const inMiles = createTestFormatting({ distanceUnit: 'mi' });
  const MILE_CASES = [
    ['US', { consumption: '30', fuelPrice: '3.60' }, 0.12],
    ['GB', { consumption: '45.46', fuelPrice: '1.50' }, 0.15],
    ['GB', { kind: 'rate', costPerDistance: '0.45' }, 0.45],
  ];

  test.each(MILE_CASES)('in %s, %j costs %d per mile', (regionCode, values, expected) => {
    const schema = createSavingsSchema(getFuelUnits('mi', regionCode), inMiles);
    const alternative = schema.parse({ ...BLANK_VALUES, ...values });
    expect(getAlternativeCostPerKm(alternative) * KM_PER_UNIT.mi).toBeCloseTo(expected, 4);
  });

  test.each(MILE_CASES)('in %s, %j reopens as typed', (regionCode, values) => {
    const units = getFuelUnits('mi', regionCode);
    const alternative = createSavingsSchema(units, inMiles).parse({ ...BLANK_VALUES, ...values });
    expect(getInitialSavingsValues(alternative, units, inMiles)).toMatchObject(values);
  });

  test('only the fields of the chosen kind are validated', () => {
    const values = { ...BLANK_VALUES, consumption: '0', costPerDistance: 'abc' };
    const { error } = createSavingsSchema('metric', createTestFormatting()).safeParse(values);
    expect(error.issues.map((issue) => issue.path)).toEqual([['consumption'], ['fuelPrice']]);
  });
});
