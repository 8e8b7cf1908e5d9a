import type { Logbook } from '../logbook';
import type { Undo } from '../undo';
import { loadCompletions } from './load-completions';

/** The task's completions stay, as jobs without a task. */
export function deleteTask(logbook: Logbook, id: string): Promise<Undo> {
  return logbook.runTransaction(async (writer) => {
    const tasks = await writer.listRows('tasks', { where: { id } });
    const jobs = await loadCompletions(writer, id);
    await writer.deleteRows('tasks', { id });
    return { putRows: { tasks, jobs } };
  });
}
