import fc from 'fast-check';

import { addInterval } from '@/domain/service/schedule';
import { getTaskStatus } from '@/domain/service/urgency';
import { convertToKm } from '@/domain/units';
import { deleteEntry } from '@/logbook/delete-entry';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';
import { readGarage } from '@/logbook/vehicles/read-garage';
import { describeUrgency } from '@/screens/service/describe-task';
import { BLANK_TASK } from '@/screens/service/task-schema';

import { createTestFormatting } from '../support/formatter';
import { addTestVehicle, createTestLogbook, logReading, logRide, VEHICLE_ID } from '../support/logbook';
import { addTask, readForecasts } from '../support/upkeep';

let logbook;

async function readUrgencyTexts(settings = {}) {
  return (await readForecasts(logbook)).map((forecast) => describeUrgency(forecast, createTestFormatting(settings)));
}

async function readTitles() {
  return (await readForecasts(logbook)).map(({ task }) => task.title);
}

beforeEach(async () => {
  logbook = createTestLogbook({ now: '2026-06-15 12:00' });
  await addTestVehicle(logbook, { odometerKm: 1220 });
});

describe('at 1,220 km on 15 June', () => {
  test.each([
    [{ dueOdometerKm: 1320.1 }, 'notDue', 'in 100 km'],
    [{ dueOdometerKm: 1320 }, 'dueSoon', 'due soon, in 100 km'],
    [{ dueOdometerKm: 1300 }, 'dueSoon', 'due soon, in 80 km'],
    [{ dueOdometerKm: 1220.4 }, 'dueSoon', 'due soon, in 0.4 km'],
    [{ dueOdometerKm: 1220 }, 'overdue', 'overdue'],
    [{ dueOdometerKm: 1200 }, 'overdue', 'overdue by 20 km'],
    [{ dueDate: '2026-06-30' }, 'notDue', 'in 15 days'],
    [{ dueDate: '2026-06-29' }, 'dueSoon', 'due soon, in 14 days'],
    [{ dueDate: '2026-06-15' }, 'dueSoon', 'due today'],
    [{ dueDate: '2026-06-14' }, 'overdue', 'overdue by 1 day'],
    [{ dueOdometerKm: 2000, dueDate: '2026-07-15' }, 'notDue', 'in 780 km or 30 days'],
    [{ dueOdometerKm: 2000, dueDate: '2026-06-20' }, 'dueSoon', 'due soon, in 5 days'],
    [{ dueOdometerKm: 1300, dueDate: '2026-06-10' }, 'overdue', 'overdue by 5 days'],
    [{ dueOdometerKm: 1210, dueDate: '2027-01-01' }, 'overdue', 'overdue by 10 km'],
    [{ dueOdometerKm: 1300, warningKm: 50 }, 'notDue', 'in 80 km'],
    [{ dueOdometerKm: 1700, warningKm: 500 }, 'dueSoon', 'due soon, in 480 km'],
    [{ dueDate: '2026-06-16', warningDays: 0 }, 'notDue', 'in 1 day'],
    [{ dueDate: '2026-07-15', warningDays: 30 }, 'dueSoon', 'due soon, in 30 days'],
    [{ dueOdometerKm: 1241, repeatKm: 100 }, 'notDue', 'in 21 km'],
    [{ dueOdometerKm: 1240, repeatKm: 100 }, 'dueSoon', 'due soon, in 20 km'],
  ])('a task with %j is %s: "%s"', async (fields, urgency, text) => {
    await addTask(logbook, fields);
    expect(await readForecasts(logbook)).toMatchObject([{ urgency }]);
    expect(await readUrgencyTexts()).toEqual([text]);
  });
});

describe('urgency', () => {
  test('clears after a completion, for any interval with the default thresholds', () => {
    const intervals = fc.record({
      repeatKm: fc.integer({ min: 1, max: 3000 }).map((tenths) => tenths / 10),
      repeatMonths: fc.option(fc.integer({ min: 1, max: 240 })),
    });
    fc.assert(
      fc.property(intervals, fc.nat(500_000), (interval, odometerKm) => {
        const current = { localDate: '2026-01-31', odometerKm };
        const task = { ...BLANK_TASK, ...interval, ...addInterval(current, interval) };
        expect(getTaskStatus(task, current).urgency).toBe('notDue');
      }),
    );
  });

  test('compares odometers in miles to the metre', async () => {
    await addTask(logbook, { dueOdometerKm: convertToKm(10_183, 'mi') });
    await logRide(logbook, { startOdometerKm: convertToKm(10_173, 'mi'), distanceKm: convertToKm(10, 'mi') });
    expect(await readUrgencyTexts({ distanceUnit: 'mi' })).toEqual(['overdue']);
  });

  test('follows the odometer when a mistyped ride is deleted', async () => {
    await addTask(logbook, { dueOdometerKm: 1500 });
    await logRide(logbook, { id: 'ride', startOdometerKm: 1220, distanceKm: 1000 });
    expect(await readUrgencyTexts()).toEqual(['overdue by 720 km']);
    await deleteEntry(logbook, 'rides', 'ride');
    expect(await readUrgencyTexts()).toEqual(['in 280 km']);
  });

  test('is off while the vehicle is archived', async () => {
    await addTask(logbook, { dueOdometerKm: 1200, dueDate: '2026-01-01' });
    await setVehicleArchived(logbook, VEHICLE_ID, true);
    expect(await readForecasts(logbook)).toMatchObject([{ urgency: 'notDue', distance: null, time: null }]);
    await setVehicleArchived(logbook, VEHICLE_ID, false);
    expect(await readForecasts(logbook)).toMatchObject([{ urgency: 'overdue' }]);
  });
});

describe('with three open tasks', () => {
  beforeEach(async () => {
    await addTask(logbook, { title: 'Not due', dueOdometerKm: 2000 });
    await addTask(logbook, { title: 'Due soon', dueOdometerKm: 1300 });
    await addTask(logbook, { title: 'Overdue', dueDate: '2026-06-01' });
  });

  test('the most urgent comes first', async () => {
    expect(await readTitles()).toEqual(['Overdue', 'Due soon', 'Not due']);
  });

  test('the Garage counts those that are due soon or overdue', async () => {
    const [summary] = (await readGarage(logbook)).summaries;
    expect(summary.dueTasks.map(({ task }) => task.title).sort()).toEqual(['Due soon', 'Overdue']);
  });
});

describe('the estimated date', () => {
  const readEstimatedDate = async () => (await readForecasts(logbook))[0].estimatedDate;

  test('is unknown without recent distance', async () => {
    await addTask(logbook, { dueOdometerKm: 1520 });
    expect(await readEstimatedDate()).toBeNull();
  });

  test('spreads the first ride of a new logbook over a week', async () => {
    await logRide(logbook, { distanceKm: 70 });
    await addTask(logbook, { dueOdometerKm: 1390 });
    expect(await readEstimatedDate()).toBe('2026-06-25');
  });

  describe('at 10 km a day', () => {
    beforeEach(() => logReading(logbook, { when: '2026-03-07', odometerKm: 220 }));

    test('is 30 days ahead for 300 km', async () => {
      await addTask(logbook, { dueOdometerKm: 1520 });
      expect(await readEstimatedDate()).toBe('2026-07-15');
    });

    test('ignores slower use more than 60 days ago', async () => {
      await logReading(logbook, { when: '2020-01-01', odometerKm: 0 });
      await addTask(logbook, { dueOdometerKm: 1520 });
      expect(await readEstimatedDate()).toBe('2026-07-15');
    });

    test('is omitted when the due date comes first', async () => {
      await addTask(logbook, { dueOdometerKm: 1520, dueDate: '2026-07-10' });
      expect(await readEstimatedDate()).toBeNull();
    });

    test('is omitted beyond ten years', async () => {
      await addTask(logbook, { dueOdometerKm: 20_000_000 });
      expect(await readEstimatedDate()).toBeNull();
    });

    test('orders a task due by distance among tasks due by date', async () => {
      await addTask(logbook, { title: 'August', dueDate: '2026-08-01' });
      await addTask(logbook, { title: 'Mid-July', dueOdometerKm: 1520 });
      await addTask(logbook, { title: 'Early July', dueDate: '2026-07-01' });
      expect(await readTitles()).toEqual(['Early July', 'Mid-July', 'August']);
    });
  });
});
