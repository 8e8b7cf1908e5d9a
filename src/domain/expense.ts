import { z } from 'zod';

import type { Charge } from './charge';
import { entrySchema, pickEntry } from './entry';
import { idSchema, noteSchema } from './fields';
import { moneySchema } from './money';
import type { ServiceJob } from './service/job';

export const EXPENSE_CATEGORIES = ['charging', 'repair', 'maintenance', 'parts', 'insurance', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** A linked expense has `chargeId` or `jobId` set, and shares its `id` and moment with that source record. */
export const expenseSchema = entrySchema.extend({
  category: z.enum(EXPENSE_CATEGORIES),
  amount: moneySchema,
  note: noteSchema,
  chargeId: idSchema.nullable(),
  jobId: idSchema.nullable(),
  recurrenceId: idSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const NO_EXPENSE_LINKS = { chargeId: null, jobId: null, recurrenceId: null };

/** Returns null when the cost is 0 or unknown. */
export function buildChargeExpense(charge: Charge): Expense | null {
  if (!charge.totalCost) return null;
  return {
    ...pickEntry(charge),
    category: 'charging',
    amount: charge.totalCost,
    note: charge.locationLabel,
    ...NO_EXPENSE_LINKS,
    chargeId: charge.id,
  };
}

/** Returns null when the cost is 0 or unknown. */
export function buildJobExpense(job: ServiceJob): Expense | null {
  if (!job.cost) return null;
  return {
    ...pickEntry(job),
    category: job.category,
    amount: job.cost,
    note: job.title,
    ...NO_EXPENSE_LINKS,
    jobId: job.id,
  };
}
