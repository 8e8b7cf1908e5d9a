import type { ServicePoint } from '@/domain/service/schedule';
import { getTaskStatus, type TaskStatus } from '@/domain/service/urgency';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';

export async function loadTaskStatuses(reader: Reader, vehicle: Vehicle, current: ServicePoint): Promise<TaskStatus[]> {
  const tasks = await reader.listRows('tasks', { where: { vehicleId: vehicle.id, status: 'open' } });
  return tasks.map((task) => getTaskStatus(task, vehicle.isArchived ? null : current));
}

/** The tasks that are due soon or overdue. */
export async function loadDueTasks(reader: Reader, vehicle: Vehicle, current: ServicePoint): Promise<TaskStatus[]> {
  return (await loadTaskStatuses(reader, vehicle, current)).filter((status) => status.urgency !== 'notDue');
}
