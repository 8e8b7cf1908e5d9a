import { convertFromMoney, getCurrencyDigits, type Money } from '@/domain/money';
import { formatTypedNumber, parseTypedNumber, type NumberKind } from '@/domain/typed-number';
import { convertFromKm } from '@/domain/units';

import type { FormatContext } from './format-context';

const DISTANCE_DIGITS = 2;

/** A price is parsed as a general number, and written with at least the digits of its currency. */
export type InputKind = NumberKind | 'price';

/** Converts between numbers and the text of a form field. Null is a blank field. */
export interface InputFormatter {
  /** NaN when `text` is not a number. */
  parseInput(text: string, kind?: InputKind): number | null;
  formatInput(value: number | null, kind?: InputKind): string;
  formatDistanceInput(distanceKm: number | null, kind?: NumberKind): string;
  formatMoneyInput(money: Money | null): string;
}

function getNumberKind(kind: InputKind): NumberKind {
  return kind === 'price' ? 'general' : kind;
}

export function createInputFormatter({ settings, locale }: FormatContext): InputFormatter {
  const context = { decimalMark: locale.decimalMark, currency: settings.currency };

  function formatInput(value: number | null, kind: InputKind = 'general'): string {
    return formatTypedNumber(value, getNumberKind(kind), context, {
      minDigits: kind === 'money' || kind === 'price' ? getCurrencyDigits(context.currency) : 0,
    });
  }

  function formatDistanceInput(distanceKm: number | null, kind: NumberKind = 'odometer'): string {
    if (distanceKm === null) return '';
    const distance = convertFromKm(distanceKm, settings.distanceUnit);
    // A few metres must not read as 0, which a form would refuse.
    return formatTypedNumber(
      distance,
      kind,
      context,
      distance < 10 ** -DISTANCE_DIGITS ? {} : { maxDigits: DISTANCE_DIGITS },
    );
  }

  return {
    parseInput: (text, kind = 'general') => parseTypedNumber(text, getNumberKind(kind), context),
    formatInput,
    formatDistanceInput,
    formatMoneyInput: (money) => (money === null ? '' : formatInput(convertFromMoney(money), 'money')),
  };
}
