import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/state/settings';

/** The exchange rates that the owner types, by currency code. */
export interface Rates {
  /** Only the valid ones. */
  values: Record<string, number>;
  getText(code: string): string;
  getError(code: string): string | undefined;
  setText(code: string, text: string): void;
}

export function useRates(): Rates {
  const { t } = useTranslation();
  const { parseInput } = useFormatter();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const getText = (code: string): string => texts[code] ?? '';
  // As in kWh, the mark in 1.075 is a decimal mark.
  const parseRate = (code: string): number | null => parseInput(getText(code), 'kwh');

  return {
    values: Object.fromEntries(
      Object.keys(texts)
        .map((code) => [code, parseRate(code) ?? 0] as const)
        .filter(([, rate]) => rate > 0),
    ),
    getText,
    getError(code) {
      const rate = parseRate(code);
      if (rate === null || rate > 0) return undefined;
      return t(Number.isNaN(rate) ? 'form.notNumber' : 'form.aboveZero');
    },
    setText: (code, text) => setTexts({ ...texts, [code]: text }),
  };
}
