import { deleteJob, reopenTask } from '@/logbook/service/delete-job';
import { deleteTask } from '@/logbook/service/delete-task';
import { readTaskContext } from '@/logbook/service/read-task-context';
import { completeTask, saveJob } from '@/logbook/service/save-job';
import { applyUndo } from '@/logbook/undo';

import {
  addTestVehicle,
  createSqliteLogbook,
  logReading,
  parseMoment,
  readRows,
  readState,
  VEHICLE_ID,
} from '../support/logbook';
import { addTask, logJob, markTaskDone, readExpenses, readForecasts } from '../support/upkeep';

let logbook;
let taskId;

async function readOpenTasks() {
  return (await readForecasts(logbook)).map(({ task }) => task);
}

function readServiceRows() {
  return Promise.all(['tasks', 'jobs', 'expenses'].map((table) => readRows(logbook, table)));
}

async function readHistory() {
  return (await readTaskContext(logbook, { id: taskId, vehicleId: VEHICLE_ID })).history;
}

beforeEach(async () => {
  logbook = await createSqliteLogbook({ now: '2026-06-15 12:00' });
  await addTestVehicle(logbook, { odometerKm: 1220 });
});

describe('an overdue task that repeats every 500 km', () => {
  const TASK = { dueOdometerKm: 1200, repeatKm: 500 };
  const COMPLETION = { odometerKm: 1310, cost: 25_000 };

  beforeEach(async () => {
    taskId = await addTask(logbook, TASK);
  });

  test('done at 1,310 km is next due at 1,810 km', async () => {
    await markTaskDone(logbook, taskId, COMPLETION);
    expect(await readOpenTasks()).toMatchObject([{ dueOdometerKm: 1810 }]);
  });

  test.each(['maintenance', 'repair', 'parts'])('books its cost as %s', async (category) => {
    const { job } = await markTaskDone(logbook, taskId, { ...COMPLETION, category });
    expect(await readExpenses(logbook)).toMatchObject([{ category, amount: 25_000, jobId: job.id }]);
  });

  test('is completed once by a repeated save', async () => {
    const { job } = await markTaskDone(logbook, taskId, COMPLETION);
    const expectedRows = await readServiceRows();
    await completeTask(logbook, taskId, job);
    expect(await readServiceRows()).toEqual(expectedRows);
  });

  test('cannot be completed on a future date', async () => {
    await expect(markTaskDone(logbook, taskId, { when: '2026-06-16' })).rejects.toMatchObject({ code: 'futureDate' });
  });

  test('done at 13,100 km and corrected to 1,310 km is next due at 1,810 km', async () => {
    const { job } = await markTaskDone(logbook, taskId, { odometerKm: 13_100 });
    await saveJob(logbook, { ...job, odometerKm: 1310 });
    expect(await readOpenTasks()).toMatchObject([{ dueOdometerKm: 1810 }]);
    expect(await readState(logbook)).toMatchObject({ odometerKm: 1310 });
  });

  test('does not move when an older completion is corrected', async () => {
    const { job } = await markTaskDone(logbook, taskId, COMPLETION);
    await markTaskDone(logbook, taskId, { odometerKm: 1800 });
    await saveJob(logbook, { ...job, odometerKm: 1300 });
    expect(await readOpenTasks()).toMatchObject([{ dueOdometerKm: 2300 }]);
  });

  test('does not move back when an older completion is added', async () => {
    await markTaskDone(logbook, taskId, COMPLETION);
    await markTaskDone(logbook, taskId, { when: '2026-01-10', odometerKm: 700 });
    expect(await readOpenTasks()).toMatchObject([{ dueOdometerKm: 1810 }]);
  });

  test('stays postponed when the note of its completion is edited', async () => {
    const { job } = await markTaskDone(logbook, taskId, COMPLETION);
    await addTask(logbook, { ...TASK, id: taskId, dueOdometerKm: 2000 });
    await saveJob(logbook, { ...job, note: 'Waxed' });
    expect(await readOpenTasks()).toMatchObject([{ dueOdometerKm: 2000 }]);
  });

  test('is back at its old odometer, with no job or expense, after Undo', async () => {
    const [tasks] = await readServiceRows();
    const { undo } = await markTaskDone(logbook, taskId, COMPLETION);
    await applyUndo(logbook, undo);
    expect(await readServiceRows()).toEqual([tasks, [], []]);
  });

  test('is back at its old odometer, with no job or expense, when it is reopened', async () => {
    const [tasks] = await readServiceRows();
    const { job } = await markTaskDone(logbook, taskId, COMPLETION);
    await reopenTask(logbook, taskId, job.id);
    expect(await readServiceRows()).toEqual([tasks, [], []]);
  });

  test('stays at its next odometer when the completion and its expense are deleted', async () => {
    const { job } = await markTaskDone(logbook, taskId, COMPLETION);
    await deleteJob(logbook, job.id);
    expect(await readServiceRows()).toMatchObject([[{ status: 'open', dueOdometerKm: 1810 }], [], []]);
  });

  test('leaves its jobs and expenses when it is deleted', async () => {
    await markTaskDone(logbook, taskId, COMPLETION);
    await deleteTask(logbook, taskId);
    expect(await readServiceRows()).toMatchObject([[], [{ taskId: null }], [{ amount: 25_000 }]]);
  });

  test('shows how far each completion lasted', async () => {
    await markTaskDone(logbook, taskId, { when: '2026-01-01', odometerKm: 100 });
    await markTaskDone(logbook, taskId, { when: '2026-03-02', odometerKm: 540 });
    await markTaskDone(logbook, taskId, { when: '2026-06-05', odometerKm: 1160 });
    expect(await readHistory()).toMatchObject({
      lives: [
        { distanceKm: 60, dayCount: 10, isOngoing: true },
        { distanceKm: 620, dayCount: 95, isOngoing: false },
        { distanceKm: 440, dayCount: 60, isOngoing: false },
      ],
      averageKm: 530,
    });
  });

  test('shows no negative distance after a mistyped completion', async () => {
    await markTaskDone(logbook, taskId, { when: '2026-01-01', odometerKm: 1000 });
    await markTaskDone(logbook, taskId, { when: '2026-03-02', odometerKm: 540 });
    expect(await readHistory()).toMatchObject({ lives: [{ distanceKm: 680 }, { distanceKm: null }], averageKm: null });
  });
});

describe('a task that repeats by date', () => {
  test.each([
    ['2026-01-31', 1, '2026-02-28'],
    ['2024-01-31', 1, '2024-02-29'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2026-03-15', 1, '2026-04-15'],
  ])('done on %s with an interval of %i months is next due on %s', async (when, repeatMonths, dueDate) => {
    taskId = await addTask(logbook, { dueDate: '2024-01-20', repeatMonths });
    await markTaskDone(logbook, taskId, { when });
    expect(await readOpenTasks()).toMatchObject([{ dueDate, dueOdometerKm: null }]);
  });

  test('and by distance moves both due values', async () => {
    taskId = await addTask(logbook, { dueDate: '2026-07-01', repeatMonths: 6, dueOdometerKm: 1300, repeatKm: 500 });
    await markTaskDone(logbook, taskId, { odometerKm: 1250 });
    expect(await readOpenTasks()).toMatchObject([{ dueDate: '2026-12-15', dueOdometerKm: 1750 }]);
  });

  test('follows a corrected completion date', async () => {
    taskId = await addTask(logbook, { dueDate: '2026-06-01', repeatMonths: 1 });
    const { job } = await markTaskDone(logbook, taskId);
    await saveJob(logbook, { ...job, moment: parseMoment('2026-06-03') });
    expect(await readOpenTasks()).toMatchObject([{ dueDate: '2026-07-03' }]);
  });
});

describe('a completed task that does not repeat', () => {
  let job;

  beforeEach(async () => {
    taskId = await addTask(logbook, { dueOdometerKm: 1300 });
    ({ job } = await markTaskDone(logbook, taskId, { cost: 25_000 }));
  });

  test('has no open successor', async () => {
    expect(await readRows(logbook, 'tasks')).toMatchObject([{ status: 'done' }]);
  });

  test('is deleted with its job and its expense', async () => {
    await deleteJob(logbook, job.id);
    expect(await readServiceRows()).toEqual([[], [], []]);
  });

  test.each([
    ['deleteJob', () => deleteJob(logbook, job.id)],
    ['deleteTask', () => deleteTask(logbook, taskId)],
    ['reopenTask', () => reopenTask(logbook, taskId, job.id)],
  ])('is restored in full when %s is undone', async (_name, runUseCase) => {
    const expectedRows = await readServiceRows();
    const undo = await runUseCase();
    expect(await readServiceRows()).not.toEqual(expectedRows);
    await applyUndo(logbook, undo);
    expect(await readServiceRows()).toEqual(expectedRows);
  });
});

describe('a completion at 1,310 km', () => {
  test.each([
    [1220, 1310],
    [1350, 1350],
  ])('leaves an odometer of %i km at %i km', async (odometerKm, expectedKm) => {
    await logReading(logbook, { odometerKm });
    await markTaskDone(logbook, await addTask(logbook, { dueOdometerKm: 1300 }), { odometerKm: 1310 });
    expect(await readState(logbook)).toMatchObject({ odometerKm: expectedKm });
  });
});

describe('past work', () => {
  test('is recorded with its expense and no task', async () => {
    await logJob(logbook, { when: '2025-09-01', title: 'Puncture', category: 'repair', cost: 14_000 });
    const expense = { localDate: '2025-09-01', category: 'repair', amount: 14_000, note: 'Puncture' };
    expect(await readServiceRows()).toMatchObject([[], [{ taskId: null }], [expense]]);
  });

  test.each([
    [30_000, [{ amount: 30_000 }]],
    [0, []],
    [null, []],
  ])('with its cost edited to %p has the expenses %j', async (cost, expectedExpenses) => {
    const job = await logJob(logbook, { cost: 14_000 });
    await saveJob(logbook, { ...job, cost });
    expect(await readExpenses(logbook)).toMatchObject(expectedExpenses);
  });
});
