import { serviceTaskSchema, type ServiceTask } from '@/domain/service/task';

import type { Logbook } from '../logbook';
import { findRow } from '../rows';

export type TaskInput = Omit<ServiceTask, 'status' | 'createdAt'>;

export function saveTask(logbook: Logbook, input: TaskInput): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const stored = await findRow(writer, 'tasks', input.id);
    const task = serviceTaskSchema.parse({ status: 'open', createdAt: logbook.getNow(), ...stored, ...input });
    await writer.putRows('tasks', [task]);
  });
}
