import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/domain/locale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode: regionCode || null,
    currencyCode,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: uses24hourClock,
  };
}
