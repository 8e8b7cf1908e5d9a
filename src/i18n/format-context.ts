import type { TFunction } from 'i18next';

import type { LocalDate } from '@/domain/calendar';
import type { DeviceLocale } from '@/domain/locale';
import type { Language, Settings } from '@/domain/settings';

export interface FormatContext {
  settings: Settings;
  locale: DeviceLocale;
  language: Language;
  t: TFunction;
  getToday(): LocalDate;
}

/** Constructing an Intl formatter is slow on Hermes, so each set of options is constructed once, on first use. */
export function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}
