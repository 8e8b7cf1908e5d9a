import type { ReactNode } from 'react';
import { z } from 'zod';

import type { Settings } from '@/domain/settings';
import { readHasAmounts, updateSettings } from '@/logbook/settings';
import { useLogbook } from '@/state/logbook';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

import { createFieldSchemas } from '../form/field-schemas';
import { FormShell } from '../form/form-shell';
import { PriceInput } from '../form/number-input';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { createCurrencySchema, CurrencyInput } from '../shared/currency-input';

export function PricesScreen(): ReactNode {
  const environment = useFormEnvironment();
  const { t, formatter, settings } = environment;
  const logbook = useLogbook();
  const showDialog = useDialog();
  const runWrite = useWrite();
  const schema = z.object({
    currency: createCurrencySchema(t),
    defaultPricePerKwh: createFieldSchemas(environment).price(),
  });
  const form = useZodForm(schema, {
    currency: settings.currency,
    defaultPricePerKwh: formatter.formatInput(settings.defaultPricePerKwh, 'price'),
  });

  async function confirmCurrency(currency: string): Promise<boolean> {
    if (currency === settings.currency || !(await readHasAmounts(logbook))) return true;
    const isConfirmed = await showDialog({
      title: t('settings.relabelTitle', { currency }),
      message: t('settings.relabelMessage', { from: settings.currency, to: currency }),
      actions: [{ value: true, label: t('settings.relabelConfirm') }],
    });
    return isConfirmed === true;
  }

  async function submitPrices(changes: Pick<Settings, 'currency' | 'defaultPricePerKwh'>): Promise<boolean> {
    if (!(await confirmCurrency(changes.currency)) || !(await runWrite(updateSettings, changes))) return false;
    showToast(t('settings.saved'));
    return true;
  }

  return (
    <FormShell form={form} title={t('settings.currencyAndPrice')} onSubmit={submitPrices}>
      <CurrencyInput control={form.control} name="currency" />
      <PriceInput
        control={form.control}
        name="defaultPricePerKwh"
        label={t('settings.defaultPrice')}
        hint={t('settings.defaultPriceHint')}
      />
    </FormShell>
  );
}
