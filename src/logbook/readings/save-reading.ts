import type { EntryInput } from '@/domain/entry';
import type { Instant } from '@/domain/moment';
import { readingSchema, type Reading, type ReadingValues } from '@/domain/reading';

import { resolveEntry } from '../entries';
import type { Logbook } from '../logbook';
import type { Writer } from '../repository';

export type ReadingInput = EntryInput & ReadingValues & Pick<Reading, 'kind'>;

export async function putReading(writer: Writer, input: ReadingInput, now: Instant): Promise<void> {
  const entry = await resolveEntry(writer, 'readings', input, now);
  await writer.putRows('readings', [readingSchema.parse({ ...input, ...entry })]);
}

export function saveReading(logbook: Logbook, input: ReadingInput): Promise<void> {
  return logbook.runTransaction((writer) => putReading(writer, input, logbook.getNow()));
}
