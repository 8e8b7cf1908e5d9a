import { z } from 'zod';

import { instantSchema } from './moment';

/** State of this database that the owner does not edit. */
export const metadataSchema = z.object({
  id: z.literal('metadata'),
  /** At least the highest `sequence` of any entry, and at least the number of entries. */
  lastSequence: z.int().min(0),
  lastBackupAt: instantSchema.nullable(),
  /** When the oldest entry that is in no backup was made. */
  unbackedSince: instantSchema.nullable(),
  reminderDismissedAt: instantSchema.nullable(),
});
export type Metadata = z.infer<typeof metadataSchema>;

export const DEFAULT_METADATA: Metadata = {
  id: 'metadata',
  lastSequence: 0,
  lastBackupAt: null,
  unbackedSince: null,
  reminderDismissedAt: null,
};
