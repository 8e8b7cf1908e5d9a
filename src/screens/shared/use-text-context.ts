import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '@/domain/settings';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter, useSettings } from '@/state/settings';

/** What a function outside a component needs to turn values into text, for a screen or a document. */
export interface TextContext {
  t: TFunction;
  formatter: Formatter;
  settings: Settings;
}

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useSettings();
  return useMemo(() => ({ t, formatter, settings }), [t, formatter, settings]);
}
