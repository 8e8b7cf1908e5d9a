import { z } from 'zod';

import { localDateSchema } from '../calendar';
import { idSchema, labelSchema, noteSchema, odometerKmSchema } from '../fields';
import { instantSchema } from '../moment';

export const MAX_INTERVAL_MONTHS = 240;
export const MAX_WARNING_DAYS = 365;

/** A repeating task stays open and keeps its `id`: each completion adds a job and moves the due values on. */
export const serviceTaskSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  title: labelSchema,
  status: z.enum(['open', 'done']),
  dueOdometerKm: odometerKmSchema.nullable(),
  dueDate: localDateSchema.nullable(),
  repeatKm: odometerKmSchema.positive().nullable(),
  repeatMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS).nullable(),
  /** Null uses the default threshold. */
  warningKm: odometerKmSchema.nullable(),
  warningDays: z.int().min(0).max(MAX_WARNING_DAYS).nullable(),
  note: noteSchema,
  createdAt: instantSchema,
});
export type ServiceTask = z.infer<typeof serviceTaskSchema>;

/** With both values set, the task is due at whichever comes first. */
export type DueValues = Pick<ServiceTask, 'dueOdometerKm' | 'dueDate'>;
export type TaskInterval = Pick<ServiceTask, 'repeatKm' | 'repeatMonths'>;

export function isRepeating({ repeatKm, repeatMonths }: TaskInterval): boolean {
  return repeatKm !== null || repeatMonths !== null;
}
