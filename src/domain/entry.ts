import { z } from 'zod';

import { idSchema } from './fields';
import { momentSchema, type Moment } from './moment';

export const MAX_ENTRY_COUNT = 250_000;

/** The fields common to rides, charges, readings, service jobs and expenses. */
export const entrySchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  ...momentSchema.shape,
  /** Order of entry across the whole logbook. It breaks ties between equal instants. */
  sequence: z.int().min(1).max(1e12),
});
export type Entry = z.infer<typeof entrySchema>;

export interface EntryInput {
  id: string;
  vehicleId: string;
  /** Null means untouched: a new entry takes the present instant, and a stored entry keeps its moment. */
  moment: Moment | null;
}

export function pickEntry({ id, vehicleId, at, localDate, localTime, sequence }: Entry): Entry {
  return { id, vehicleId, at, localDate, localTime, sequence };
}
