import { z } from 'zod';

import { countDaysBetween } from './calendar';
import { getLocalDate, instantSchema, type Instant } from './moment';

/** Restores alternate between two slots, so one that fails cannot overwrite the copy made by the previous one. */
const safetyCopySchema = z.object({ slot: z.enum(['a', 'b']), createdAt: instantSchema });
export type SafetyCopy = z.infer<typeof safetyCopySchema>;
export type SafetyCopySlot = SafetyCopy['slot'];

/** State of this database that the owner does not edit. */
export const metadataSchema = z.object({
  id: z.literal('metadata'),
  /** At least the highest `sequence` of any entry, and at least the number of entries. */
  lastSequence: z.int().min(0),
  lastBackupAt: instantSchema.nullable(),
  /** When the oldest change that is in no backup was made. */
  unbackedSince: instantSchema.nullable(),
  reminderDismissedAt: instantSchema.nullable(),
  /** Holds the data that the last restore replaced. */
  safetyCopy: safetyCopySchema.nullable(),
});
export type Metadata = z.infer<typeof metadataSchema>;

export const DEFAULT_METADATA: Metadata = {
  id: 'metadata',
  lastSequence: 0,
  lastBackupAt: null,
  unbackedSince: null,
  reminderDismissedAt: null,
  safetyCopy: null,
};

const REMINDER_DELAY_DAYS = 30;

/** Dismissing the reminder starts its delay again. */
export function isBackupReminderDue({ unbackedSince, reminderDismissedAt }: Metadata, now: Instant): boolean {
  if (unbackedSince === null) return false;
  const delayStart = Math.max(unbackedSince, reminderDismissedAt ?? unbackedSince);
  return countDaysBetween(getLocalDate(delayStart), getLocalDate(now)) >= REMINDER_DELAY_DAYS;
}
