import type { LocalDate } from '@/domain/calendar';
import { getLocalDate, type Instant } from '@/domain/moment';

import type { Repository } from './repository';

/** The first argument of every use case. */
export interface Logbook extends Repository {
  getNow(): Instant;
  createId(): string;
}

export function getToday(logbook: Logbook): LocalDate {
  return getLocalDate(logbook.getNow());
}
