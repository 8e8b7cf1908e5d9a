import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { getDeviceLocale } from '@/device/locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function readLocale(locale, calendar = {}) {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',', ...locale },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.MONDAY, uses24hourClock: true, ...calendar }]);
  return getDeviceLocale();
}

test('maps a German phone', () => {
  expect(readLocale({})).toEqual({
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalMark: ',',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

test("maps Android's empty regionCode to null", () => {
  expect(readLocale({ regionCode: '' }).regionCode).toBeNull();
});

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.SATURDAY, 6],
  [null, 1],
])('maps firstWeekday %s to %i', (firstWeekday, expected) => {
  expect(readLocale({}, { firstWeekday }).firstWeekday).toBe(expected);
});
