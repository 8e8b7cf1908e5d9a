import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Tells the browser the app's language, so that a screen reader pronounces it correctly. */
export function DocumentLanguage(): null {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}
