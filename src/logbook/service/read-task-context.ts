import { buildTaskHistory, type TaskHistory } from '@/domain/service/history';
import type { ServicePoint } from '@/domain/service/schedule';
import type { ServiceTask } from '@/domain/service/task';
import type { Vehicle } from '@/domain/vehicle';

import type { EntryKey } from '../entry-context';
import { getToday, type Logbook } from '../logbook';
import { findRow, getRow } from '../rows';
import { loadVehicleState } from '../timeline/load-state';
import { loadCompletions } from './load-completions';

/** What the form needs to add or edit the task `id`. */
export interface TaskContext {
  id: string;
  vehicle: Vehicle;
  /** Null for a new task. */
  stored: ServiceTask | null;
  current: ServicePoint;
  history: TaskHistory;
}

export function readTaskContext(logbook: Logbook, { id, vehicleId }: EntryKey): Promise<TaskContext> {
  return logbook.runRead(async (reader) => {
    const { odometerKm } = await loadVehicleState(reader, vehicleId);
    const current = { localDate: getToday(logbook), odometerKm };
    return {
      id,
      vehicle: await getRow(reader, 'vehicles', vehicleId),
      stored: await findRow(reader, 'tasks', id),
      current,
      history: buildTaskHistory(await loadCompletions(reader, id), current),
    };
  });
}
