// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/domain/settings';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};

/** A language that lacks one of the English keys fails the type check here. */
const TRANSLATIONS: Record<Language, Translation<typeof en>> = { en, de };

export function resolveLanguage(chosenLanguage: Language | null, deviceLanguageTag: string): Language {
  return chosenLanguage ?? LANGUAGES.find((language) => deviceLanguageTag.split('-')[0] === language) ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React renders strings as text, and the report layout escapes its own input.
    interpolation: { escapeValue: false },
  });
  return translator;
}
