import { parseTypedNumber } from '@/domain/typed-number';

import { normalizeWidth, type Cell } from './text';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface NumberCell {
  /** The value under each decimal mark. They differ only for a cell such as `7.491`. */
  values: Record<DecimalMark, number>;
  /** The decimal mark that the cell proves, if any. */
  decimalMark: DecimalMark | null;
  /** The text around the digits, such as `kWh` or `$`. */
  unit: string;
}

// Most cells match one of these two, and skip the general rules, which are much slower.
const PLAIN_NUMBER = /^-?\d+(?:([.,])\d+)?$/;
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_WITH_UNIT = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)(?:e([-+]?\d+))?(?:[.,]-*)?(\D*)$/iu;
const MINUS_SIGN = /^[^\p{L}]*[-−–]|[-−–]\s*$/u;
const MAX_NUMBER_LENGTH = 60;

function getOtherMark(mark: DecimalMark): DecimalMark {
  return mark === ',' ? '.' : ',';
}

function findDecimalMark(digits: string): DecimalMark | null {
  const lastMark = digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
  if (!digits.includes(lastMark)) return null;
  const isGroupSeparator = digits.indexOf(lastMark) !== digits.lastIndexOf(lastMark);
  return isGroupSeparator ? getOtherMark(lastMark) : lastMark;
}

/** The decimal mark that most of `cells` prove, or null for a tie. */
export function findMajorityMark(cells: readonly Cell[]): DecimalMark | null {
  const marks = cells.map((cell) => parseNumberCell(cell)?.decimalMark);
  const countMarks = (mark: DecimalMark): number => marks.filter((other) => other === mark).length;
  const dotLead = countMarks('.') - countMarks(',');
  if (dotLead === 0) return null;
  return dotLead > 0 ? '.' : ',';
}

function parseNumberWithUnit(text: string): NumberCell | null {
  const [, prefix = '', digits, exponent = '0', suffix = ''] = NUMBER_WITH_UNIT.exec(normalizeWidth(text)) ?? [];
  if (digits === undefined) return null;
  // Accounting formats write a negative amount as `(60.00)` or `60.00-`.
  const isNegative =
    MINUS_SIGN.test(prefix) || suffix.startsWith('-') || (prefix.includes('(') && suffix.includes(')'));
  const parseDigits = (decimalMark: DecimalMark): number => {
    const magnitude = parseTypedNumber(digits, exponent === '0' ? 'general' : 'kwh', { decimalMark, currency: '' });
    return Number(`${isNegative ? '-' : ''}${magnitude}e${exponent}`);
  };
  const values = { '.': parseDigits('.'), ',': parseDigits(',') };
  if (!Number.isFinite(values['.'])) return null;
  return {
    values,
    decimalMark: values['.'] === values[','] ? findDecimalMark(digits) : null,
    unit: (prefix + suffix).replace(/[-−–+()~]/g, '').trim(),
  };
}

/** Returns null when `cell` holds no number. */
export function parseNumberCell(cell: Cell): NumberCell | null {
  if (typeof cell === 'number') return { values: { '.': cell, ',': cell }, decimalMark: null, unit: '' };
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const plainMatch = PLAIN_NUMBER.exec(cell);
  if (!plainMatch) return parseNumberWithUnit(cell);
  const mark = plainMatch[1] as DecimalMark | undefined;
  const value = Number(mark === ',' ? cell.replace(mark, '.') : cell);
  const values = { '.': value, ',': value };
  if (!mark || !AMBIGUOUS_NUMBER.test(cell)) return { values, decimalMark: mark ?? null, unit: '' };
  values[getOtherMark(mark)] = Number(cell.replace(mark, ''));
  return { values, decimalMark: null, unit: '' };
}
