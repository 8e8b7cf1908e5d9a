import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_ODOMETER_KM } from '@/domain/fields';
import { momentSchema, type Instant, type Moment } from '@/domain/moment';
import { convertToMoney, MAX_AMOUNT, MAX_PRICE_PER_KWH, roundPrice, type Money } from '@/domain/money';
import type { NumberKind } from '@/domain/typed-number';
import { convertFromKm, convertToKm } from '@/domain/units';

import type { TextContext } from '../shared/use-text-context';

export interface FormEnvironment extends TextContext {
  getNow(): Instant;
}

interface NumberRules {
  kind?: NumberKind;
  /** Defaults to 0. */
  min?: number;
  max: number;
  isPositive?: boolean;
  isInteger?: boolean;
}

interface DistanceRules extends Pick<NumberRules, 'kind' | 'isPositive'> {
  maxKm?: number;
  /** The value that the field was filled with. Its rounded text maps back to it, so an untouched field changes nothing. */
  initialKm?: number | null;
}

/** Parses the text of a field. A blank gives null. */
type FieldSchema<Value> = z.ZodType<Value | null, string>;

export interface FieldSchemas {
  text(maxLength: number): FieldSchema<string>;
  note(): FieldSchema<string>;
  number(rules: NumberRules): FieldSchema<number>;
  percent(): FieldSchema<number>;
  /** Typed in the owner's unit, and parsed to km. */
  distance(rules?: DistanceRules): FieldSchema<number>;
  money(rules?: Pick<NumberRules, 'min'>): FieldSchema<Money>;
  price(rules?: Pick<NumberRules, 'min'>): FieldSchema<number>;
  pastMoment(): z.ZodType<Moment | null, Moment | null>;
  required<Value, Input>(schema: z.ZodType<Value | null, Input>): z.ZodType<Value, Input>;
}

/** Reports `message` at the field `name` from inside a transform, whose result it then stands for. */
export function rejectField(context: z.RefinementCtx, message: string, name?: string): never {
  context.addIssue({ code: 'custom', message, path: name === undefined ? [] : [name] });
  return z.NEVER;
}

function findNumberError(
  value: number,
  { min = 0, max, isPositive, isInteger }: NumberRules,
  { t, formatter }: FormEnvironment,
): string | null {
  if (Number.isNaN(value)) return t('form.notNumber');
  if (isPositive && value <= 0) return t('form.aboveZero');
  if (value < min) return t('form.atLeast', { limit: formatter.formatNumber(min) });
  if (value > max) return t('form.atMost', { limit: formatter.formatNumber(Math.floor(max)) });
  return isInteger && !Number.isInteger(value) ? t('form.notInteger') : null;
}

/** The builders are named like zod's own. */
export function createFieldSchemas(environment: FormEnvironment): FieldSchemas {
  const { t, formatter, settings, getNow } = environment;
  const fields: FieldSchemas = {
    text: (maxLength) =>
      z
        .string()
        .trim()
        .max(maxLength, t('form.tooLong', { limit: maxLength }))
        .transform((text) => text || null),
    note: () => fields.text(MAX_NOTE_LENGTH),
    number: (rules) =>
      z.string().transform((text, context) => {
        const value = formatter.parseInput(text, rules.kind);
        const error = value === null ? null : findNumberError(value, rules, environment);
        return error === null ? value : rejectField(context, error);
      }),
    percent: () => fields.number({ max: 100 }),
    distance: ({ kind = 'odometer', maxKm = MAX_ODOMETER_KM, isPositive, initialKm = null } = {}) =>
      fields.number({ kind, isPositive, max: convertFromKm(maxKm, settings.distanceUnit) }).transform((value) => {
        if (value === null) return null;
        const isUntouched = value === formatter.parseInput(formatter.formatDistanceInput(initialKm, kind), kind);
        return isUntouched ? initialKm : convertToKm(value, settings.distanceUnit);
      }),
    money: ({ min = -MAX_AMOUNT } = {}) =>
      fields
        .number({ kind: 'money', min, max: MAX_AMOUNT })
        .transform((amount) => (amount === null ? null : convertToMoney(amount, settings.currency))),
    price: ({ min = -MAX_PRICE_PER_KWH } = {}) =>
      fields.number({ min, max: MAX_PRICE_PER_KWH }).transform((price) => (price === null ? null : roundPrice(price))),
    pastMoment: () =>
      momentSchema.nullable().refine((moment) => moment === null || moment.at <= getNow(), t('form.inFuture')),
    required: (schema) => schema.transform((value, context) => value ?? rejectField(context, t('form.required'))),
  };
  return fields;
}
