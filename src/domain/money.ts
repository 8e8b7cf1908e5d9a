import { z } from 'zod';

import { roundHalfUp } from './rounding';

export const THOUSANDTHS_PER_UNIT = 1000;
export const PRICE_DIGITS = 6;
export const MAX_AMOUNT = 10_000_000_000;
export const MAX_PRICE_PER_KWH = 1_000_000;

/** Integer thousandths of the currency unit. */
export const moneySchema = z
  .int()
  .min(-MAX_AMOUNT * THOUSANDTHS_PER_UNIT)
  .max(MAX_AMOUNT * THOUSANDTHS_PER_UNIT)
  .brand<'Money'>();
export type Money = z.infer<typeof moneySchema>;

/** A rate in whole currency units, not a `Money` amount. */
export const pricePerKwhSchema = z.number().min(-MAX_PRICE_PER_KWH).max(MAX_PRICE_PER_KWH);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

// ISO 4217 minor units. Intl's digits vary with the OS version, and stored amounts must not.
const ZERO_DIGIT_CURRENCIES = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THREE_DIGIT_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function getCurrencyDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.has(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.has(currency) ? 3 : 2;
}

/** Types a value that is already in thousandths, such as a sum from the database. */
export function castToMoney(thousandths: number): Money {
  return Math.round(thousandths) as Money;
}

/** Rounds `amount`, in whole currency units, half up to the digits of `currency`. */
export function convertToMoney(amount: number, currency: string): Money {
  return castToMoney(roundHalfUp(amount, getCurrencyDigits(currency)) * THOUSANDTHS_PER_UNIT);
}

export function convertFromMoney(money: Money): number {
  return money / THOUSANDTHS_PER_UNIT;
}

export function sumMoney(amounts: readonly Money[]): Money {
  return castToMoney(amounts.reduce<number>((sum, amount) => sum + amount, 0));
}

export function roundPrice(pricePerKwh: number): number {
  return roundHalfUp(pricePerKwh, PRICE_DIGITS);
}
