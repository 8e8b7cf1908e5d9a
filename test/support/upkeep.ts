import { saveExpense } from '@/logbook/expenses/save-expense';
import { OLDEST_FIRST } from '@/logbook/rows';
import { readServicePlan } from '@/logbook/service/read-service-plan';
import { completeTask, saveJob } from '@/logbook/service/save-job';
import { saveTask } from '@/logbook/service/save-task';
import { BLANK_TASK } from '@/screens/service/task-schema';

import { buildEntryInput, readRows, VEHICLE_ID } from './logbook';

/** Returns the id of the task. */
export async function addTask(logbook, fields) {
  const input = { ...BLANK_TASK, id: logbook.createId(), vehicleId: VEHICLE_ID, title: 'Chain', ...fields };
  await saveTask(logbook, input);
  return input.id;
}

function buildJobInput(logbook, { odometerKm = null, ...fields }) {
  const defaults = { title: 'Chain', category: 'maintenance', cost: null, note: null };
  return buildEntryInput(logbook, { ...defaults, odometerKm, isOdometerReading: odometerKm !== null, ...fields });
}

export async function markTaskDone(logbook, taskId, fields = {}) {
  const job = buildJobInput(logbook, fields);
  return { job, undo: await completeTask(logbook, taskId, job) };
}

export async function logJob(logbook, fields) {
  const input = buildJobInput(logbook, fields);
  await saveJob(logbook, input);
  return input;
}

export async function logExpense(logbook, fields) {
  const defaults = { category: 'insurance', amount: 9000, note: null, frequency: null };
  const input = buildEntryInput(logbook, { ...defaults, ...fields });
  await saveExpense(logbook, input);
  return input;
}

export async function readForecasts(logbook) {
  return (await readServicePlan(logbook, VEHICLE_ID)).forecasts;
}

export function readExpenses(logbook) {
  return readRows(logbook, 'expenses', OLDEST_FIRST);
}
