import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/expense';
import { MAX_LABEL_LENGTH, MAX_ODOMETER_KM } from '@/domain/fields';
import { castToMoney, convertToMoney, MAX_AMOUNT, type Money } from '@/domain/money';
import { JOB_CATEGORIES } from '@/domain/service/job';

import { CATEGORY_KEYWORDS, matchKeyword, NON_EXPENSE_KEYWORDS } from '../cells/keywords';
import { convertToLabel, convertToNote } from '../cells/text';
import type { RowValues } from '../columns/row-values';
import type { RecordContent, SkipReason } from './record';

/** The `cost` field times `rate`. Without a rate it is unknown, unless it is 0, which is free in any currency. */
export function readAmount(values: RowValues, rate: number | null): Money | null {
  const maxAmount = MAX_AMOUNT / (rate ?? 1);
  const amount = values.getNumber('cost', -maxAmount, maxAmount);
  if (amount === 0) return castToMoney(0);
  return amount === null || rate === null ? null : convertToMoney(amount * rate, values.currency);
}

function readCategory(values: RowValues): ExpenseCategory | null {
  return (
    values.traits.category ??
    values.getOption('category', EXPENSE_CATEGORIES) ??
    matchKeyword(CATEGORY_KEYWORDS, values.getText('category')) ??
    matchKeyword(CATEGORY_KEYWORDS, values.getText('title'))
  );
}

function joinNote(...parts: string[]): string | null {
  return convertToNote([...new Set(parts)].filter(Boolean).join(' · '));
}

/** Reads a service job or an expense. In a table of expenses, work on the vehicle that has an odometer is a job. */
export function readCost(values: RowValues, kind: 'jobs' | 'expenses'): RecordContent | SkipReason {
  const [typeText, titleText, noteText] = [values.getText('category'), values.getText('title'), values.getText('note')];
  const skipReason = matchKeyword(NON_EXPENSE_KEYWORDS, typeText) ?? matchKeyword(NON_EXPENSE_KEYWORDS, titleText);
  if (skipReason && !values.isLiteral) return skipReason;

  const rate = values.getText('cost') === '' ? 1 : values.getExchangeRate();
  const amount = readAmount(values, rate);
  const category = readCategory(values);
  const jobCategory = JOB_CATEGORIES.find((option) => option === category) ?? (kind === 'jobs' ? 'maintenance' : null);
  const title = convertToLabel(titleText || typeText || noteText);
  const isRefund = amount !== null && amount < 0 && !values.isLiteral;

  if (jobCategory && title && !isRefund) {
    const odometerKm = values.getMeasurement('odometer', MAX_ODOMETER_KM);
    const isOdometerReading = odometerKm !== null && !values.traits.isOdometerEstimated;
    // The note keeps the whole of a title that had to be shortened.
    const note = joinNote(titleText.length > MAX_LABEL_LENGTH ? titleText : '', noteText);
    if (kind === 'jobs' || odometerKm !== null) {
      return {
        kind: 'jobs',
        facts: { title, category: jobCategory, odometerKm, isOdometerReading, cost: amount, note },
      };
    }
  }

  if (values.ignoredFields.includes('cost')) return 'invalidNumber';
  if (!amount) return amount === null && rate === null ? 'otherCurrency' : 'noAmount';
  const note = joinNote(values.getOption('category', EXPENSE_CATEGORIES) ? '' : typeText, titleText, noteText);
  return { kind: 'expenses', facts: { category: category ?? jobCategory ?? 'other', amount, note } };
}
