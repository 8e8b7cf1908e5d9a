// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/domain/settings';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(chosenLanguage: Language | null, deviceLanguageTag: string): Language {
  return chosenLanguage ?? LANGUAGES.find((language) => deviceLanguageTag.split('-')[0] === language) ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders strings as text, and the report layout escapes its own input.
    interpolation: { escapeValue: false },
  });
  return translator;
}
