import { createEvents, type DateArray, type EventAttributes } from 'ics';

import { addDays, type LocalDate } from '@/domain/calendar';
import type { Instant } from '@/domain/moment';

const PRODUCT_ID = '-//EV Logbook//Service//EN';
const UID_DOMAIN = 'ev-logbook';
const ALARM_HOUR = 9;
// SEQUENCE is a 32-bit integer. Counted in seconds from this instant, it lasts until 2088.
const SEQUENCE_EPOCH = Date.UTC(2020, 0);

export interface CalendarEvent {
  /** The same in every export, so that a calendar updates the event instead of adding another. */
  id: string;
  date: LocalDate;
  title: string;
  description: string;
}

function convertToDateArray(date: LocalDate): DateArray {
  const midnightUtc = new Date(date);
  return [midnightUtc.getUTCFullYear(), midnightUtc.getUTCMonth() + 1, midnightUtc.getUTCDate()];
}

// ics escapes LF and CRLF, but not a lone CR, which some parsers read as the start of another property.
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** An iCalendar file of all-day events, each with an alarm on its morning. */
export function buildCalendar(events: readonly CalendarEvent[], now: Instant): string {
  const attributes = events.map(({ id, date, ...text }): EventAttributes => {
    const title = normalizeLineBreaks(text.title);
    return {
      uid: `${encodeURIComponent(id)}@${UID_DOMAIN}`,
      // A calendar replaces an event only with one of a higher SEQUENCE.
      sequence: Math.max(Math.floor((now - SEQUENCE_EPOCH) / 1000), 0),
      start: convertToDateArray(date),
      end: convertToDateArray(addDays(date, 1)),
      title,
      description: normalizeLineBreaks(text.description),
      transp: 'TRANSPARENT',
      alarms: [{ action: 'display', description: title, trigger: { hours: ALARM_HOUR, before: false } }],
    };
  });
  const { error, value } = createEvents(attributes, { productId: PRODUCT_ID });
  if (value === null) throw new Error('createEvents rejected the event attributes', { cause: error });
  return value;
}
