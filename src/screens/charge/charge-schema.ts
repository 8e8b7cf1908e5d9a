import { z } from 'zod';

import {
  getChargeEnergyKwh,
  getChargeFacts,
  MAX_CHARGE_KWH,
  UNKNOWN_CHARGE_FACTS,
  type ChargeFacts,
} from '@/domain/charge';
import { getUsualPrice, resolveLocation } from '@/domain/charging/location';
import { getEndTime, quoteCharge, type Quote } from '@/domain/charging/quote';
import { MAX_LABEL_LENGTH } from '@/domain/fields';
import { localTimeSchema, type LocalTime, type Moment } from '@/domain/moment';
import { getChargeStartPct } from '@/domain/timeline/state';
import type { ChargeContext } from '@/logbook/charges/read-charge-context';

import { createFieldSchemas, rejectField, type FormEnvironment } from '../form/field-schemas';

type TextFieldName =
  'startPct' | 'endPct' | 'locationLabel' | 'meteredKwh' | 'odometerKm' | 'pricePerKwh' | 'statedTotal' | 'note';

export interface ChargeValues extends Record<TextFieldName, string> {
  moment: Moment | null;
  endTime: LocalTime | null;
  isHome: boolean | null;
  /** False while `pricePerKwh` holds a prefilled or stored value. */
  isPriceTyped: boolean;
}

export interface ChargeOutput {
  moment: Moment | null;
  facts: ChargeFacts;
  energyKwh: number;
  quote: Quote;
}

export type ChargeSchema = z.ZodType<ChargeOutput, ChargeValues>;

function getPrefilledFacts(
  { priorState, lastCharge, history }: ChargeContext,
  { settings }: FormEnvironment,
): ChargeFacts {
  const location = resolveLocation(history, lastCharge?.locationLabel ?? null);
  return {
    ...UNKNOWN_CHARGE_FACTS,
    startPct: getChargeStartPct(priorState),
    locationLabel: location.label,
    isHome: location.isHome,
    pricePerKwh: getUsualPrice(history, location, settings),
  };
}

export function getInitialChargeValues(context: ChargeContext, environment: FormEnvironment): ChargeValues {
  const { formatter } = environment;
  const facts = context.stored ? getChargeFacts(context.stored) : getPrefilledFacts(context, environment);
  return {
    moment: null,
    endTime: context.stored && getEndTime(context.stored),
    startPct: formatter.formatInput(facts.startPct),
    endPct: formatter.formatInput(facts.endPct),
    locationLabel: facts.locationLabel ?? '',
    isHome: facts.isHome,
    meteredKwh: formatter.formatInput(facts.meteredKwh, 'kwh'),
    odometerKm: formatter.formatDistanceInput(facts.odometerKm),
    pricePerKwh: formatter.formatInput(facts.pricePerKwh, 'price'),
    isPriceTyped: false,
    statedTotal: formatter.formatMoneyInput(facts.statedTotal),
    note: facts.note ?? '',
  };
}

export function createChargeSchema(
  environment: FormEnvironment,
  { vehicle, stored, history }: ChargeContext,
): ChargeSchema {
  const { t } = environment;
  const fields = createFieldSchemas(environment);
  return z
    .object({
      moment: fields.pastMoment(),
      endTime: localTimeSchema.nullable(),
      startPct: fields.percent(),
      endPct: fields.percent(),
      locationLabel: fields.text(MAX_LABEL_LENGTH),
      isHome: z.boolean().nullable(),
      meteredKwh: fields.number({ kind: 'kwh', isPositive: true, max: MAX_CHARGE_KWH }),
      odometerKm: fields.distance({ initialKm: stored?.odometerKm }),
      pricePerKwh: fields.price(),
      isPriceTyped: z.boolean(),
      statedTotal: fields.money(),
      note: fields.note(),
    })
    .transform((values, context) => {
      const { moment, startPct, endPct } = values;
      const start = moment ?? stored;
      if (values.endTime !== null && !start?.localTime)
        return rejectField(context, t('charge.startTimeRequired'), 'endTime');

      const { label: locationLabel, tariff } = resolveLocation(history, values.locationLabel);
      const quote = quoteCharge(values, tariff, stored);
      const facts: ChargeFacts = { ...values, ...quote, locationLabel, lossPct: stored?.lossPct };
      const energyKwh = getChargeEnergyKwh(facts, vehicle, start?.at ?? Infinity);

      const hasLevels = startPct !== null && endPct !== null;
      if (hasLevels && (endPct < startPct || energyKwh === null))
        return rejectField(context, t('charge.endBelowStart'), 'endPct');
      if (energyKwh === null)
        return rejectField(context, t('charge.energyRequired'), startPct === null ? 'startPct' : 'endPct');
      if (energyKwh > MAX_CHARGE_KWH) return rejectField(context, t('charge.energyTooHigh'), 'pricePerKwh');
      return { moment, facts, energyKwh, quote };
    });
}
