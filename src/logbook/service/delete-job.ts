import { revertCompletion } from '@/domain/service/schedule';

import { removeEntry } from '../delete-entry';
import type { Logbook } from '../logbook';
import { findRow, getRow } from '../rows';
import type { Undo } from '../undo';
import { loadLatestCompletion } from './load-completions';

/** Deletes the job, its expense, and the task that it closed, if any. A repeating task keeps its next due values. */
export function deleteJob(logbook: Logbook, id: string): Promise<Undo> {
  return logbook.runTransaction(async (writer) => {
    const taskId = (await findRow(writer, 'jobs', id))?.taskId;
    const undo = await removeEntry(writer, 'jobs', id);
    if (!taskId || (await loadLatestCompletion(writer, taskId))) return undo;

    const where = { id: taskId, status: 'done' } as const;
    const tasks = await writer.listRows('tasks', { where });
    await writer.deleteRows('tasks', where);
    return { putRows: { ...undo.putRows, tasks } };
  });
}

/** Deletes the completion `jobId` and its expense, and opens the task again at the due values it had before. */
export function reopenTask(logbook: Logbook, taskId: string, jobId: string): Promise<Undo> {
  return logbook.runTransaction(async (writer) => {
    const task = await getRow(writer, 'tasks', taskId);
    await writer.putRows('tasks', [revertCompletion(task, await getRow(writer, 'jobs', jobId))]);
    const undo = await removeEntry(writer, 'jobs', jobId);
    return { putRows: { ...undo.putRows, tasks: [task] } };
  });
}
