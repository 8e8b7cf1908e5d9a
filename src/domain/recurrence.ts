import { z } from 'zod';

import { localDateSchema } from './calendar';
import { EXPENSE_CATEGORIES } from './expense';
import { idSchema, noteSchema } from './fields';
import { moneySchema } from './money';

export const recurrenceSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: moneySchema,
  note: noteSchema,
  frequency: z.enum(['monthly', 'yearly']),
  startDate: localDateSchema,
  /** Index of the next occurrence to create. It only rises, so a deleted expense is not created again. */
  nextIndex: z.int().min(0),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;
