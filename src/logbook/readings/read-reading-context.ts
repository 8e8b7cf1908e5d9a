import type { Reading } from '@/domain/reading';

import { loadEntryContext, type EntryContext, type EntryKey } from '../entry-context';
import type { Logbook } from '../logbook';

export function readReadingContext(logbook: Logbook, key: EntryKey): Promise<EntryContext<Reading>> {
  return logbook.runRead((reader) => loadEntryContext(reader, 'readings', key, logbook.getNow()));
}
