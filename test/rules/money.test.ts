import fc from 'fast-check';

import { getChargeCost, getChargeFacts, UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { deleteEntry } from '@/logbook/delete-entry';
import { readHasAmounts, updateSettings } from '@/logbook/settings';
import { applyUndo } from '@/logbook/undo';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { createTestFormatting } from '../support/formatter';
import { addTestVehicle, createTestLogbook, logCharge, readRows, VEHICLE_ID } from '../support/logbook';

let logbook;
const readExpenses = () => readRows(logbook, 'expenses');
const editCharge = (charge, changes) => logCharge(logbook, { ...getChargeFacts(charge), ...changes });

beforeEach(async () => {
  logbook = createTestLogbook();
  await addTestVehicle(logbook, { type: 'car', capacityKwh: 60 });
});

test.each([
  [50, 0.1446, 'EUR', 7230],
  [13.4, 0.075, 'EUR', 1010],
  [0.6, 31, 'JPY', 19_000],
  [10.5, 0.0153, 'KWD', 161],
  [30, -0.1181, 'EUR', -3540],
])('%d kWh at %d %s costs %d thousandths', async (meteredKwh, pricePerKwh, currency, expected) => {
  await updateSettings(logbook, { currency });
  await logCharge(logbook, { meteredKwh, pricePerKwh });
  expect(await readExpenses()).toMatchObject([{ category: 'charging', amount: expected }]);
});

test('a cost equals exact decimal arithmetic, rounded half up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1500 }), fc.integer({ min: 1, max: 200 }), (tenthsKwh, priceSteps) => {
      const priceThousandths = priceSteps * 5;
      const expectedCents = Math.floor((tenthsKwh * priceThousandths + 50) / 100);
      expect(
        getChargeCost({ ...UNKNOWN_CHARGE_FACTS, pricePerKwh: priceThousandths / 1000 }, tenthsKwh / 10, 'EUR'),
      ).toBe(expectedCents * 10);
    }),
    { numRuns: 3000 },
  );
});

test('a price is not worked back from the rounded total', async () => {
  expect(await logCharge(logbook, { meteredKwh: 0.1, pricePerKwh: 0.07 })).toMatchObject({
    totalCost: 10,
    pricePerKwh: 0.07,
  });
});

test('a stated total wins over the price', async () => {
  expect(await logCharge(logbook, { meteredKwh: 10, pricePerKwh: 0.3, statedTotal: 5000 })).toMatchObject({
    totalCost: 5000,
  });
});

test('a total of 0 is free, whatever the default price', async () => {
  await updateSettings(logbook, { defaultPricePerKwh: 0.3 });
  expect(await logCharge(logbook, { meteredKwh: 10, isHome: true, pricePerKwh: 0.3, statedTotal: 0 })).toMatchObject({
    totalCost: 0,
  });
});

test('a charge with neither price nor total has an unknown cost', async () => {
  expect(await logCharge(logbook, { meteredKwh: 10 })).toMatchObject({ totalCost: null });
});

test('with both levels, a price and a total do not give the energy', async () => {
  expect(await logCharge(logbook, { startPct: 20, endPct: 80, pricePerKwh: 0.5, statedTotal: 10_000 })).toMatchObject({
    energyKwh: 36,
  });
});

test('without levels, a price and a total give the energy', async () => {
  expect(await logCharge(logbook, { pricePerKwh: 0.5, statedTotal: 10_000 })).toMatchObject({
    energyKwh: 20,
    isEnergyEstimated: true,
  });
});

describe('the linked expense', () => {
  let charge;
  beforeEach(async () => {
    charge = await logCharge(logbook, { meteredKwh: 10, statedTotal: 3000 });
  });

  test('follows an edit of the cost and date', async () => {
    await editCharge(charge, { statedTotal: 4500, when: '2026-05-02 10:00' });
    expect(await readExpenses()).toMatchObject([{ chargeId: charge.id, amount: 4500, localDate: '2026-05-02' }]);
  });

  test('vanishes when the cost reaches 0', async () => {
    await editCharge(charge, { statedTotal: 0 });
    expect(await readExpenses()).toEqual([]);
  });

  test('appears when the cost leaves 0', async () => {
    await editCharge(await editCharge(charge, { statedTotal: 0 }), { statedTotal: 1000 });
    expect(await readExpenses()).toMatchObject([{ amount: 1000 }]);
  });

  test('returns when the deletion of its charge is undone', async () => {
    const expensesBefore = await readExpenses();
    await applyUndo(logbook, await deleteEntry(logbook, 'charges', charge.id));
    expect(await readExpenses()).toEqual(expensesBefore);
  });
});

test.each([
  [0.003, '€0.003'],
  [0.00042, '€0.00042'],
  [0.05, '€0.050'],
  [0.12, '€0.12'],
  [0.38, '€0.38'],
  [6, '€6.00'],
  [0, '€0.00'],
])('a cost per km of %d is shown as %s', (costPerKm, expected) => {
  expect(createTestFormatting().formatter.formatCostPerDistance(costPerKm)).toBe(expected);
});

describe('after the currency is changed to JPY', () => {
  test.each([
    [{ note: 'Edited' }, 7230],
    [{ meteredKwh: 60 }, 9000],
  ])('a charge of 7.23 that is edited with %j costs %d thousandths', async (changes, amount) => {
    const charge = await logCharge(logbook, { meteredKwh: 50, pricePerKwh: 0.1446 });
    await updateSettings(logbook, { currency: 'JPY' });
    await editCharge(charge, changes);
    expect(await readExpenses()).toMatchObject([{ amount }]);
  });
});

test.each([
  [{}, false],
  [{ salePrice: 1_500_000 }, true],
  [{ alternative: { kind: 'rate', costPerKm: 0.3 } }, true],
])('a vehicle with %j has amounts that a change of currency relabels: %s', async (changes, expected) => {
  await updateVehicle(logbook, { id: VEHICLE_ID, changes });
  expect(await readHasAmounts(logbook)).toBe(expected);
});
