import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { localDateSchema, type LocalDate } from './calendar';

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;
export const localTimeSchema = z.iso.time({ precision: -1 });

/** Milliseconds since the Unix epoch. */
export type Instant = number;
export const instantSchema = z.int().min(Date.UTC(1900, 0)).max(Date.UTC(3000, 0));

/** The local date and time are stored as entered, so a change of time zone moves no record to another day. */
export const momentSchema = z.object({
  at: instantSchema,
  localDate: localDateSchema,
  localTime: localTimeSchema.nullable(),
});
export type Moment = z.infer<typeof momentSchema>;

export function getLocalDate(at: Instant): LocalDate {
  return lightFormat(at, 'yyyy-MM-dd');
}

export function createMomentAt(at: Instant): Moment {
  return { at, localDate: getLocalDate(at), localTime: lightFormat(at, 'HH:mm') };
}

/** Uses the device's time zone. When `localTime` is null, `at` is the start of the day. */
export function createLocalMoment(localDate: LocalDate, localTime: LocalTime | null): Moment {
  return { at: parseISO(`${localDate}T${localTime ?? '00:00'}`).getTime(), localDate, localTime };
}

export function pickMoment({ at, localDate, localTime }: Moment): Moment {
  return { at, localDate, localTime };
}
