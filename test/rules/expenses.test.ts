import fc from 'fast-check';

import { addDays } from '@/domain/calendar';
import { deleteEntry } from '@/logbook/delete-entry';
import { bookDueExpenses, readHasDueExpenses } from '@/logbook/expenses/book-due-expenses';
import { deleteRecurrence, readRecurrences, updateRecurrence } from '@/logbook/expenses/recurrences';
import { saveExpense } from '@/logbook/expenses/save-expense';
import { applyUndo } from '@/logbook/undo';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';

import { exportBackup, restoreBytes } from '../safety/support/harness';
import { addTestVehicle, createSqliteLogbook, createTestLogbook, logCharge, VEHICLE_ID } from '../support/logbook';
import { logExpense, readExpenses } from '../support/upkeep';

const START = '2026-01-31 12:00';
const MONTH_ENDS = ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30', '2026-05-31', '2026-06-30'];

let logbook;

async function openAppOn(date) {
  logbook.setNow(`${date} 00:00`);
  await bookDueExpenses(logbook);
}

async function readDates() {
  return (await readExpenses(logbook)).map((expense) => expense.localDate);
}

beforeEach(async () => {
  logbook = await createSqliteLogbook({ now: START });
  await addTestVehicle(logbook);
});

describe('an expense', () => {
  test('can move to another vehicle', async () => {
    await addTestVehicle(logbook, { id: 'car' });
    await saveExpense(logbook, { ...(await logExpense(logbook)), vehicleId: 'car' });
    expect(await readExpenses(logbook)).toMatchObject([{ vehicleId: 'car' }]);
  });

  test('that is linked to a charge cannot be edited alone', async () => {
    const { id } = await logCharge(logbook, { meteredKwh: 10, pricePerKwh: 0.3 });
    await expect(logExpense(logbook, { id })).rejects.toThrow('is linked');
    expect(await readExpenses(logbook)).toMatchObject([{ amount: 3000, chargeId: id }]);
  });

  test('added with a past date and a frequency brings the payments since', async () => {
    await logExpense(logbook, { when: '2025-11-05', frequency: 'monthly' });
    expect(await readDates()).toEqual(['2025-11-05', '2025-12-05', '2026-01-05']);
  });

  test('edited to repeat brings future payments only', async () => {
    await saveExpense(logbook, { ...(await logExpense(logbook, { when: '2025-11-05' })), frequency: 'monthly' });
    await openAppOn('2026-02-05');
    expect(await readDates()).toEqual(['2025-11-05', '2026-02-05']);
  });

  test('saved twice starts one recurrence', async () => {
    await saveExpense(logbook, await logExpense(logbook, { frequency: 'monthly' }));
    expect(await readRecurrences(logbook, VEHICLE_ID)).toHaveLength(1);
  });

  test('that repeats yearly from 29 February returns to that day in a leap year', async () => {
    await logExpense(logbook, { when: '2024-02-29', frequency: 'yearly' });
    await openAppOn('2028-03-01');
    expect(await readDates()).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
  });
});

describe('an expense that repeats monthly from 31 January', () => {
  let recurrence;

  beforeEach(async () => {
    await logExpense(logbook, { frequency: 'monthly', amount: 9000 });
    [recurrence] = await readRecurrences(logbook, VEHICLE_ID);
  });

  test.each([
    ['2026-02-27 23:59', false],
    ['2026-02-28 00:00', true],
  ])('at %s local time is due: %p', async (now, expected) => {
    logbook.setNow(now);
    expect(await readHasDueExpenses(logbook)).toBe(expected);
  });

  test('appears on the last day of each month after months away', async () => {
    await openAppOn('2026-07-15');
    expect(await readDates()).toEqual(MONTH_ENDS);
  });

  test('appears once for each month, wherever the clock is set', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.integer({ min: -60, max: 170 }), { maxLength: 8 }), async (dayOffsets) => {
        logbook = createTestLogbook({ now: START });
        await addTestVehicle(logbook);
        await logExpense(logbook, { frequency: 'monthly' });
        for (const dayOffset of dayOffsets) await openAppOn(addDays(MONTH_ENDS[0], dayOffset));
        const latestDate = addDays(MONTH_ENDS[0], Math.max(0, ...dayOffsets));
        expect(await readDates()).toEqual(MONTH_ENDS.filter((date) => date <= latestDate));
      }),
    ));

  test('appears once for each month after an older backup is restored', async () => {
    await openAppOn('2026-03-01');
    const backupBytes = await exportBackup({ logbook });
    await openAppOn('2026-05-01');
    await restoreBytes({ logbook }, backupBytes);
    await openAppOn('2026-07-15');
    expect(await readDates()).toEqual(MONTH_ENDS);
  });

  test('does not create a deleted payment again', async () => {
    await openAppOn('2026-02-28');
    await deleteEntry(logbook, 'expenses', (await readExpenses(logbook))[1].id);
    await openAppOn('2026-03-31');
    expect(await readDates()).toEqual(['2026-01-31', '2026-03-31']);
  });

  test('stops when the vehicle is archived, after the payments due until then', async () => {
    logbook.setNow('2026-03-10 12:00');
    await setVehicleArchived(logbook, VEHICLE_ID, true);
    await openAppOn('2026-07-15');
    expect(await readDates()).toEqual(['2026-01-31', '2026-02-28']);
    expect(await readHasDueExpenses(logbook)).toBe(false);
  });

  test('skips the archived months when the vehicle is restored', async () => {
    await setVehicleArchived(logbook, VEHICLE_ID, true);
    logbook.setNow('2026-06-10 12:00');
    await setVehicleArchived(logbook, VEHICLE_ID, false);
    await openAppOn('2026-07-15');
    expect(await readDates()).toEqual(['2026-01-31', '2026-06-30']);
  });

  test('takes a new amount from the next payment, and keeps its day of the month', async () => {
    await updateRecurrence(logbook, recurrence.id, { ...recurrence, amount: 9500, nextDate: '2026-02-28' });
    await openAppOn('2026-03-31');
    expect(await readExpenses(logbook)).toMatchObject([
      { amount: 9000 },
      { amount: 9500 },
      { amount: 9500, localDate: '2026-03-31' },
    ]);
  });

  test('continues from a changed next date', async () => {
    await updateRecurrence(logbook, recurrence.id, { ...recurrence, nextDate: '2026-03-05' });
    await openAppOn('2026-04-10');
    expect(await readDates()).toEqual(['2026-01-31', '2026-03-05', '2026-04-05']);
  });

  test('keeps its past payments when it is stopped', async () => {
    await deleteRecurrence(logbook, recurrence.id);
    await openAppOn('2026-07-15');
    expect(await readExpenses(logbook)).toMatchObject([{ localDate: '2026-01-31', recurrenceId: null }]);
  });

  test('continues when stopping it is undone', async () => {
    await applyUndo(logbook, await deleteRecurrence(logbook, recurrence.id));
    await openAppOn('2026-02-28');
    expect(await readExpenses(logbook)).toMatchObject([
      { recurrenceId: recurrence.id },
      { recurrenceId: recurrence.id },
    ]);
  });
});
