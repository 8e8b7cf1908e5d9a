import { z } from 'zod';

import { entrySchema, pickEntry, type Entry } from './entry';
import { labelSchema, noteSchema, odometerKmSchema, percentSchema } from './fields';
import type { Instant } from './moment';
import { convertFromMoney, convertToMoney, moneySchema, pricePerKwhSchema, roundPrice, type Money } from './money';
import { roundHalfUp } from './rounding';
import { getUsableKwhAt, type Vehicle } from './vehicle';

export const MAX_CHARGE_KWH = 2000;

export const chargeSchema = entrySchema
  .extend({
    startPct: percentSchema.nullable(),
    endPct: percentSchema.nullable(),
    energyKwh: z.number().positive().max(MAX_CHARGE_KWH),
    isEnergyEstimated: z.boolean(),
    odometerKm: odometerKmSchema.nullable(),
    locationLabel: labelSchema.nullable(),
    isHome: z.boolean().nullable(),
    durationMinutes: z.number().positive().nullable(),
    pricePerKwh: pricePerKwhSchema.nullable(),
    totalCost: moneySchema.nullable(),
    /** How `totalCost` was obtained. Null when the cost is unknown. */
    costSource: z.enum(['total', 'price', 'tariff']).nullable(),
    note: noteSchema,
  })
  .refine(({ startPct, endPct }) => startPct === null || endPct === null || endPct >= startPct, {
    path: ['endPct'],
    error: 'endPct must be at least startPct',
  });
export type Charge = z.infer<typeof chargeSchema>;

/** What the owner or an imported file states about a charge, before anything is derived. */
export type ChargeFacts = Omit<Charge, keyof Entry | 'energyKwh' | 'isEnergyEstimated' | 'totalCost' | 'costSource'> & {
  meteredKwh: number | null;
  statedTotal: Money | null;
};

export const UNKNOWN_CHARGE_FACTS: ChargeFacts = {
  startPct: null,
  endPct: null,
  meteredKwh: null,
  odometerKm: null,
  locationLabel: null,
  isHome: null,
  durationMinutes: null,
  pricePerKwh: null,
  statedTotal: null,
  note: null,
};

/** Uses the meter, else both levels, else total over price. Returns null when none gives a positive energy. */
export function getChargeEnergyKwh(facts: ChargeFacts, vehicle: Vehicle, at: Instant): number | null {
  const { meteredKwh, startPct, endPct, pricePerKwh, statedTotal } = facts;
  let energyKwh = 0;
  if (meteredKwh !== null) {
    energyKwh = meteredKwh;
  } else if (startPct !== null && endPct !== null) {
    energyKwh = (((endPct - startPct) / 100) * getUsableKwhAt(vehicle, at)) / (1 - vehicle.chargingLossPct / 100);
  } else if (statedTotal !== null && pricePerKwh !== null && pricePerKwh !== 0) {
    energyKwh = convertFromMoney(statedTotal) / pricePerKwh;
  }
  return energyKwh > 0 ? roundHalfUp(energyKwh, 6) : null;
}

function getChargeCost(
  facts: ChargeFacts,
  energyKwh: number,
  currency: string,
): Pick<Charge, 'totalCost' | 'costSource'> {
  if (facts.statedTotal !== null) return { totalCost: facts.statedTotal, costSource: 'total' };
  if (facts.pricePerKwh === null) return { totalCost: null, costSource: null };
  return { totalCost: convertToMoney(energyKwh * roundPrice(facts.pricePerKwh), currency), costSource: 'price' };
}

/** Derives the energy and the cost. Throws when `getChargeEnergyKwh` returns null. */
export function buildCharge(entry: Entry, facts: ChargeFacts, vehicle: Vehicle, currency: string): Charge {
  const energyKwh = getChargeEnergyKwh(facts, vehicle, entry.at);
  if (energyKwh === null) throw new RangeError(`Charge ${entry.id} needs meteredKwh, or endPct above startPct`);
  return {
    ...pickEntry(entry),
    startPct: facts.startPct,
    endPct: facts.endPct,
    energyKwh,
    isEnergyEstimated: facts.meteredKwh === null,
    odometerKm: facts.odometerKm,
    locationLabel: facts.locationLabel,
    isHome: facts.isHome,
    durationMinutes: facts.durationMinutes,
    pricePerKwh: facts.pricePerKwh === null ? null : roundPrice(facts.pricePerKwh),
    ...getChargeCost(facts, energyKwh, currency),
    note: facts.note,
  };
}

export function getChargeFacts(charge: Charge): ChargeFacts {
  return {
    ...charge,
    meteredKwh: charge.isEnergyEstimated ? null : charge.energyKwh,
    statedTotal: charge.costSource === 'price' ? null : charge.totalCost,
  };
}

/** Derives an estimated charge again after the capacity of `vehicle` was corrected. */
export function recalculateCharge(charge: Charge, vehicle: Vehicle, currency: string): Charge {
  return buildCharge(charge, getChargeFacts(charge), vehicle, currency);
}
