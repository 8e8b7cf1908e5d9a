import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currencySchema } from '@/domain/money';

import { TextInput } from '../form/text-input';
import type { Binding } from '../form/use-zod-form';

export function createCurrencySchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => currencySchema.safeParse(code).success, t('settings.currencyInvalid'));
}

export function CurrencyInput<Values extends FieldValues, Output>(binding: Binding<Values, Output, string>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextInput
      {...binding}
      label={t('settings.currency')}
      hint={t('settings.currencyHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
