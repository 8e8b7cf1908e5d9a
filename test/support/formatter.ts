import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createFormatter } from '@/i18n/formatter';
import { createTranslator } from '@/i18n/translator';

export const TEST_LOCALE = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  currencyCode: 'EUR',
  decimalMark: '.',
  firstWeekday: 1,
  uses24HourClock: true,
};

export function createTestFormatting({ locale = {}, language = 'en', today = '2026-06-15', ...settingsChanges } = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...settingsChanges };
  const { t } = createTranslator(language);
  const formatter = createFormatter({
    settings,
    locale: { ...TEST_LOCALE, ...locale },
    language,
    t,
    getToday: () => today,
  });
  return { t, formatter, settings };
}
