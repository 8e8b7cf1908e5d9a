import { getDeviceLocale } from '@/device/locale';
import type { DeviceLocale } from '@/domain/locale';

// A phone reports its currency. A browser does not, so the preview knows those of some large regions outside the euro area.
const REGION_CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  CN: 'CNY',
  CZ: 'CZK',
  DK: 'DKK',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  KR: 'KRW',
  KW: 'KWD',
  MX: 'MXN',
  NO: 'NOK',
  NZ: 'NZD',
  PL: 'PLN',
  SE: 'SEK',
  US: 'USD',
};

export function getBrowserLocale(): DeviceLocale {
  const locale = getDeviceLocale();
  // In a browser, expo-localization passes on Intl's weekday numbers, which start on Monday and not on Sunday.
  const intlLocale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(locale.languageTag);
  return {
    ...locale,
    currencyCode: REGION_CURRENCIES[locale.regionCode ?? ''] ?? null,
    firstWeekday: (intlLocale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
