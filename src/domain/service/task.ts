import { z } from 'zod';

import { localDateSchema } from '../calendar';
import { idSchema, labelSchema, noteSchema, odometerKmSchema } from '../fields';
import { instantSchema } from '../moment';

/** A repeating task stays open and keeps its `id`: each completion adds a job and moves the due values on. */
export const serviceTaskSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  title: labelSchema,
  status: z.enum(['open', 'done']),
  dueOdometerKm: odometerKmSchema.nullable(),
  dueDate: localDateSchema.nullable(),
  repeatKm: odometerKmSchema.positive().nullable(),
  repeatMonths: z.int().min(1).max(240).nullable(),
  /** Null uses the default lead. */
  warningKm: odometerKmSchema.nullable(),
  warningDays: z.int().min(0).max(365).nullable(),
  note: noteSchema,
  createdAt: instantSchema,
});
export type ServiceTask = z.infer<typeof serviceTaskSchema>;
