import type { ServiceJob } from '@/domain/service/job';
import type { ServiceTask } from '@/domain/service/task';

import { loadEntryContext, type EntryContext, type EntryKey } from '../entry-context';
import type { Logbook } from '../logbook';
import { getRow } from '../rows';
import { loadLatestCompletion } from './load-completions';

export interface JobContext extends EntryContext<ServiceJob> {
  /** The task that the job completes. */
  task: ServiceTask | null;
  latestCompletion: ServiceJob | null;
}

/** `key.taskId` names the task that a new job completes. */
export function readJobContext(logbook: Logbook, key: EntryKey & { taskId?: string }): Promise<JobContext> {
  return logbook.runRead(async (reader) => {
    const context = await loadEntryContext(reader, 'jobs', key, logbook.getNow());
    const taskId = context.stored ? context.stored.taskId : key.taskId;
    if (!taskId) return { ...context, task: null, latestCompletion: null };
    return {
      ...context,
      task: await getRow(reader, 'tasks', taskId),
      latestCompletion: await loadLatestCompletion(reader, taskId),
    };
  });
}
