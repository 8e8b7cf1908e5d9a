import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EXPENSE_CATEGORIES } from '@/domain/expense';
import { Grid } from '@/ui/layout';

import { ChoiceInput } from '../form/choice-inputs';
import { MoneyInput } from '../form/number-input';
import { NoteInput } from '../form/text-input';
import type { PaymentValues } from './expense-schema';

/** The fields common to an expense and a recurrence. It needs a `FormProvider` above it. */
export function PaymentFields({ dateInput, autoFocus }: { dateInput: ReactNode; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PaymentValues>();
  const options = EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <>
      <Grid>
        <MoneyInput control={control} name="amount" label={t('expense.amount')} autoFocus={autoFocus} />
        {dateInput}
      </Grid>
      <ChoiceInput
        control={control}
        name="category"
        label={t('expense.category')}
        options={options}
        appearance="chips"
      />
      <NoteInput control={control} name="note" />
    </>
  );
}
