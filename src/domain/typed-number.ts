import { getCurrencyDigits } from './money';
import { roundHalfUp } from './rounding';

/** Decides how a lone mark before exactly three digits is read, as in `1.200`. */
export type NumberKind = 'odometer' | 'money' | 'kwh' | 'general';

export interface TypingContext {
  decimalMark: '.' | ',';
  currency: string;
}

const OUTER_SYMBOLS = /^([-+]?)\s*\p{Sc}|[\p{Sc}%]$/gu;
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Groups of two are Indian grouping. The decimal mark must differ from the group separator.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .replace('\u2212', '-')
    .trim()
    .replace(OUTER_SYMBOLS, '$1')
    .trim();
}

function isGroupSeparator(mark: string, kind: NumberKind, { decimalMark, currency }: TypingContext): boolean {
  if (kind === 'kwh') return false;
  if (kind === 'odometer' || (kind === 'money' && getCurrencyDigits(currency) < 3)) return true;
  return mark !== decimalMark;
}

function parseUnsigned(text: string, kind: NumberKind, context: TypingContext): number {
  const loneMark = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (loneMark && isGroupSeparator(loneMark, kind, context)) return Number(text.replace(loneMark, ''));
  if (UNGROUPED_NUMBER.test(text)) return Number(text.replace(',', '.'));
  const [, integer, , fraction = ''] = GROUPED_NUMBER.exec(text) ?? [];
  return integer === undefined ? NaN : Number(`${integer.replace(/\D/g, '')}.${fraction}`);
}

/** Accepts both decimal marks, because some keypads offer only one. Returns null for a blank, and NaN for other text. */
export function parseTypedNumber(text: string, kind: NumberKind, context: TypingContext): number | null {
  if (text.trim() === '') return null;
  const normalized = normalizeText(text);
  const magnitude = parseUnsigned(normalized.replace(/^[-+]\s*/, ''), kind, context);
  return normalized.startsWith('-') && magnitude > 0 ? -magnitude : magnitude;
}

/** Writes `value` for a text field, in a form that `parseTypedNumber` reads back as the same number. */
export function formatTypedNumber(
  value: number | null,
  kind: NumberKind,
  context: TypingContext,
  { minDigits = 0, maxDigits = 6 } = {},
): string {
  if (value === null) return '';
  const rounded = roundHalfUp(value, maxDigits);
  const paddedText = rounded.toFixed(minDigits);
  const text = (Number(paddedText) === rounded ? paddedText : String(rounded)).replace('.', context.decimalMark);
  // An odometer of 12.345 would be read as grouped. A fourth decimal prevents that.
  return parseTypedNumber(text, kind, context) === rounded ? text : `${text}0`;
}
