import { createContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getLocalDate } from '@/domain/moment';
import type { Settings } from '@/domain/settings';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { createTranslator, resolveLanguage } from '@/i18n/translator';
import { useRequiredContext } from '@/ui/use-required-context';

import { usePorts } from './ports';

const SettingsContext = createContext<{ settings: Settings; formatter: Formatter } | null>(null);

/** Provides `settings`, and the language and formatter that follow from them. */
export function SettingsProvider({ settings, children }: { settings: Settings; children: ReactNode }): ReactNode {
  const { locale, getNow } = usePorts();
  const language = resolveLanguage(settings.language, locale.languageTag);
  const translator = useMemo(() => createTranslator(language), [language]);
  const value = useMemo(() => {
    const formatter = createFormatter({
      settings,
      locale,
      language,
      t: translator.t,
      getToday: () => getLocalDate(getNow()),
    });
    return { settings, formatter };
  }, [settings, locale, language, translator, getNow]);

  return (
    <I18nextProvider i18n={translator}>
      <SettingsContext value={value}>{children}</SettingsContext>
    </I18nextProvider>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsProvider').settings;
}

export function useFormatter(): Formatter {
  return useRequiredContext(SettingsContext, 'SettingsProvider').formatter;
}
