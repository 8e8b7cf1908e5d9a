import { z } from 'zod';

import { localDateSchema } from '../calendar';
import { entrySchema } from '../entry';
import { idSchema, labelSchema, noteSchema, odometerKmSchema } from '../fields';
import { moneySchema } from '../money';

export const JOB_CATEGORIES = ['maintenance', 'repair', 'parts'] as const;

/** Completed work: the completion of a task, or past work recorded without one. */
export const serviceJobSchema = entrySchema.extend({
  title: labelSchema,
  category: z.enum(JOB_CATEGORIES),
  odometerKm: odometerKmSchema.nullable(),
  /** False when `odometerKm` is an untouched prefill, which must not become a reading on the timeline. */
  isOdometerReading: z.boolean(),
  cost: moneySchema.nullable(),
  note: noteSchema,
  taskId: idSchema.nullable(),
  /** The task's due values before this completion. Undoing the completion restores them. */
  dueOdometerKm: odometerKmSchema.nullable(),
  dueDate: localDateSchema.nullable(),
});
export type ServiceJob = z.infer<typeof serviceJobSchema>;
