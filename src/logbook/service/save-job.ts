import type { EntryInput } from '@/domain/entry';
import { buildJobExpense } from '@/domain/expense';
import type { Instant } from '@/domain/moment';
import { serviceJobSchema, type ServiceJob } from '@/domain/service/job';
import { applyCompletion, applyCorrection } from '@/domain/service/schedule';

import { resolveEntry, syncLinkedExpenses } from '../entries';
import type { Logbook } from '../logbook';
import type { Writer } from '../repository';
import { findRow, getRow } from '../rows';
import type { Undo } from '../undo';
import { loadLatestCompletion } from './load-completions';

export type JobInput = EntryInput &
  Pick<ServiceJob, 'title' | 'category' | 'odometerKm' | 'isOdometerReading' | 'cost' | 'note'>;
type TaskLink = Pick<ServiceJob, 'taskId' | 'dueOdometerKm' | 'dueDate'>;

const NO_TASK_LINK: TaskLink = { taskId: null, dueOdometerKm: null, dueDate: null };

async function putJob(writer: Writer, input: JobInput & TaskLink, now: Instant): Promise<ServiceJob> {
  const job = serviceJobSchema.parse({ ...input, ...(await resolveEntry(writer, 'jobs', input, now)) });
  await writer.putRows('jobs', [job]);
  await syncLinkedExpenses(writer, [job], buildJobExpense);
  return job;
}

/** Records past work without a task, or edits any job. Correcting a task's latest completion moves its due values. */
export function saveJob(logbook: Logbook, input: JobInput): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const stored = await findRow(writer, 'jobs', input.id);
    const task = stored?.taskId ? await getRow(writer, 'tasks', stored.taskId) : null;
    const previous = task && (await loadLatestCompletion(writer, task.id));
    await putJob(writer, { ...(stored ?? NO_TASK_LINK), ...input }, logbook.getNow());
    const current = task && (await loadLatestCompletion(writer, task.id));
    if (previous && current) await writer.putRows('tasks', [applyCorrection(task, previous, current)]);
  });
}

/** Adds the job `input` as a completion of the task. A repeated call with the same `input.id` does nothing. */
export function completeTask(logbook: Logbook, taskId: string, input: JobInput): Promise<Undo> {
  return logbook.runTransaction(async (writer) => {
    if (await findRow(writer, 'jobs', input.id)) return {};
    const task = await getRow(writer, 'tasks', taskId);
    const { dueOdometerKm, dueDate } = task;
    const job = await putJob(writer, { ...input, taskId, dueOdometerKm, dueDate }, logbook.getNow());
    // A completion dated before another one only adds to the history.
    const isLatest = (await loadLatestCompletion(writer, taskId))?.id === job.id;
    if (isLatest) await writer.putRows('tasks', [applyCompletion(task, job)]);
    return { deleteIds: { jobs: [job.id] }, putRows: { tasks: [task] } };
  });
}
