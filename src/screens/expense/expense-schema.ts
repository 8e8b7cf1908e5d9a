import type { TFunction } from 'i18next';
import { z } from 'zod';

import { localDateSchema } from '@/domain/calendar';
import { EXPENSE_CATEGORIES, type Expense } from '@/domain/expense';
import { getLocalDate, momentSchema } from '@/domain/moment';
import { FREQUENCIES, getNextDate, type Frequency, type Recurrence } from '@/domain/recurrence';
import type { Formatter } from '@/i18n/formatter';
import type { RecurrenceChanges } from '@/logbook/expenses/recurrences';
import type { ExpenseInput } from '@/logbook/expenses/save-expense';
import type { Option } from '@/ui/choice';

import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';

type Payment = Pick<Expense, 'amount' | 'category' | 'note'>;
export type PaymentValues = Pick<Payment, 'category'> & Record<'amount' | 'note', string>;
type PaymentShape = { [Name in keyof Payment]: z.ZodType<Payment[Name], PaymentValues[Name]> };

export type ExpenseOutput = Omit<ExpenseInput, 'id'>;
export type ExpenseValues = PaymentValues & Omit<ExpenseOutput, keyof Payment>;
type RecurrenceValues = PaymentValues & Omit<RecurrenceChanges, keyof Payment>;

export function getPaymentValues(stored: Payment | null, formatter: Formatter): PaymentValues {
  return {
    amount: formatter.formatMoneyInput(stored?.amount ?? null),
    category: stored?.category ?? 'other',
    note: stored?.note ?? '',
  };
}

export function getFrequencyOptions(t: TFunction): Option<Frequency>[] {
  return FREQUENCIES.map((value) => ({ value, label: t(`expense.frequencies.${value}`) }));
}

function createPaymentShape(environment: FormEnvironment): PaymentShape {
  const fields = createFieldSchemas(environment);
  return { amount: fields.required(fields.money()), category: z.enum(EXPENSE_CATEGORIES), note: fields.note() };
}

export function createExpenseSchema(environment: FormEnvironment): z.ZodType<ExpenseOutput, ExpenseValues> {
  return z.object({
    ...createPaymentShape(environment),
    vehicleId: z.string(),
    moment: momentSchema.nullable(),
    frequency: z.enum(FREQUENCIES).nullable(),
  });
}

export function createRecurrenceSchema(
  environment: FormEnvironment,
  stored: Recurrence,
): z.ZodType<RecurrenceChanges, RecurrenceValues> {
  const { t, getNow } = environment;
  return z.object({
    ...createPaymentShape(environment),
    frequency: z.enum(FREQUENCIES),
    // An earlier date would create past occurrences a second time.
    nextDate: localDateSchema.refine(
      (date) => date === getNextDate(stored) || date > getLocalDate(getNow()),
      t('expense.nextDateInPast'),
    ),
  });
}
