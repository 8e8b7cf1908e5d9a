import type { ServiceJob } from '@/domain/service/job';
import { sortTimeline } from '@/domain/timeline/order';

import type { Reader } from '../repository';

/** Oldest first. */
export async function loadCompletions(reader: Reader, taskId: string): Promise<ServiceJob[]> {
  return sortTimeline(await reader.listRows('jobs', { where: { taskId } }));
}

export async function loadLatestCompletion(reader: Reader, taskId: string): Promise<ServiceJob | null> {
  return (await loadCompletions(reader, taskId)).at(-1) ?? null;
}
