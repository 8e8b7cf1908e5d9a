import fc from 'fast-check';

import { buildCalendar } from '@/formats/calendar';

const EVENT = { id: 'task-1', date: '2026-12-31', title: 'Chain (Commuter)', description: 'due at 1,810 km' };
const NOW = Date.UTC(2026, 5, 15);

/** Unfolds the content lines, and splits at any line break, as a lenient parser does. */
function buildLines(fields = {}, now = NOW) {
  return buildCalendar([{ ...EVENT, ...fields }], now)
    .replace(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);
}

function getProperty(lines, name) {
  return lines.find((line) => line.startsWith(`${name}:`)).slice(name.length + 1);
}

test('an event lasts all of its day, and has an alarm at 09:00', () => {
  expect(buildLines()).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20261231', 'DTEND;VALUE=DATE:20270101', 'TRIGGER:PT9H']),
  );
});

test('a later export has the same UID and a higher SEQUENCE', () => {
  const first = buildLines();
  const second = buildLines({ date: '2027-02-01', title: 'Belt' }, NOW + 1000);
  expect([first, second].map((lines) => getProperty(lines, 'UID'))).toEqual(['task-1@ev-logbook', 'task-1@ev-logbook']);
  expect(Number(getProperty(second, 'SEQUENCE'))).toBeGreaterThan(Number(getProperty(first, 'SEQUENCE')));
});

test('separators in a title are escaped', () => {
  expect(getProperty(buildLines({ title: 'a,b;c\\d\ne' }), 'SUMMARY')).toBe(String.raw`a\,b\;c\\d\ne`);
});

test('no text can add a content line', () => {
  const unit = fc.constantFrom('\r', '\n', '\r\n', 'END:VEVENT', 'ATTENDEE:x', ' ', '\\', '🚲');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 30 }), (text) => {
      expect(buildLines({ id: text, title: text, description: text })).toHaveLength(buildLines().length);
    }),
  );
});
