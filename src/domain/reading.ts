import { z } from 'zod';

import { entrySchema } from './entry';
import { odometerKmSchema, percentSchema } from './fields';

export const readingSchema = entrySchema
  .extend({
    kind: z.enum(['opening', 'update', 'correction']),
    odometerKm: odometerKmSchema.nullable(),
    batteryPct: percentSchema.nullable(),
  })
  .refine((reading) => reading.odometerKm !== null || reading.batteryPct !== null, {
    path: ['odometerKm'],
    error: 'odometerKm and batteryPct must not both be null',
  });
export type Reading = z.infer<typeof readingSchema>;
export type ReadingValues = Pick<Reading, 'odometerKm' | 'batteryPct'>;
