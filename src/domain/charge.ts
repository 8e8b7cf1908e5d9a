import { z } from 'zod';

import { entrySchema, pickEntry, type Entry } from './entry';
import { labelSchema, noteSchema, odometerKmSchema, percentSchema } from './fields';
import type { Instant } from './moment';
import { convertFromMoney, convertToMoney, moneySchema, pricePerKwhSchema, roundPrice, type Money } from './money';
import { roundHalfUp } from './rounding';
import { getUsableKwhAt, vehicleSchema, type Vehicle } from './vehicle';

export const MAX_CHARGE_KWH = 2000;

export const chargeSchema = entrySchema
  .extend({
    startPct: percentSchema.nullable(),
    endPct: percentSchema.nullable(),
    energyKwh: z.number().positive().max(MAX_CHARGE_KWH),
    isEnergyEstimated: z.boolean(),
    /** The vehicle's charging loss when the charge was logged, so that a later setting does not change its energy. */
    lossPct: vehicleSchema.shape.chargingLossPct,
    odometerKm: odometerKmSchema.nullable(),
    locationLabel: labelSchema.nullable(),
    isHome: z.boolean().nullable(),
    /** Counted from `at`. */
    durationMinutes: z.number().positive().nullable(),
    pricePerKwh: pricePerKwhSchema.nullable(),
    /** A tariff's session and time fees. They are part of `totalCost`. */
    fees: moneySchema.nullable(),
    totalCost: moneySchema.nullable(),
    /** True when `totalCost` was typed or imported, and not derived from the price. */
    isTotalStated: z.boolean(),
    note: noteSchema,
  })
  .refine(({ startPct, endPct }) => startPct === null || endPct === null || endPct >= startPct, {
    path: ['endPct'],
    error: 'endPct must be at least startPct',
  });
export type Charge = z.infer<typeof chargeSchema>;

type DerivedField = 'energyKwh' | 'isEnergyEstimated' | 'lossPct' | 'totalCost' | 'isTotalStated';

/** What the owner or an imported file states about a charge, before anything is derived. */
export interface ChargeFacts extends Omit<Charge, keyof Entry | DerivedField> {
  meteredKwh: number | null;
  statedTotal: Money | null;
  /** Defaults to the vehicle's current charging loss. */
  lossPct?: number;
}

export const UNKNOWN_CHARGE_FACTS: ChargeFacts = {
  startPct: null,
  endPct: null,
  meteredKwh: null,
  odometerKm: null,
  locationLabel: null,
  isHome: null,
  durationMinutes: null,
  pricePerKwh: null,
  fees: null,
  statedTotal: null,
  note: null,
};

/** Uses the meter, else both levels, else total over price. Returns null when that gives no positive energy. */
export function getChargeEnergyKwh(facts: ChargeFacts, vehicle: Vehicle, at: Instant): number | null {
  const { meteredKwh, startPct, endPct, pricePerKwh, statedTotal, lossPct = vehicle.chargingLossPct } = facts;
  let energyKwh = 0;
  if (meteredKwh !== null) {
    energyKwh = meteredKwh;
  } else if (startPct !== null && endPct !== null) {
    energyKwh = (((endPct - startPct) / 100) * getUsableKwhAt(vehicle, at)) / (1 - lossPct / 100);
  } else if (statedTotal !== null && pricePerKwh !== null && pricePerKwh !== 0) {
    energyKwh = (convertFromMoney(statedTotal) - getFeeAmount(facts)) / pricePerKwh;
  }
  const roundedKwh = roundHalfUp(energyKwh, 6);
  return roundedKwh > 0 ? roundedKwh : null;
}

function getFeeAmount({ fees }: ChargeFacts): number {
  return fees === null ? 0 : convertFromMoney(fees);
}

/** A stated total wins over the price. Returns null when the cost is unknown. */
export function getChargeCost(facts: ChargeFacts, energyKwh: number, currency: string): Money | null {
  if (facts.statedTotal !== null || facts.pricePerKwh === null) return facts.statedTotal;
  return convertToMoney(energyKwh * roundPrice(facts.pricePerKwh) + getFeeAmount(facts), currency);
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
    lossPct: facts.lossPct ?? vehicle.chargingLossPct,
    odometerKm: facts.odometerKm,
    locationLabel: facts.locationLabel,
    isHome: facts.isHome,
    durationMinutes: facts.durationMinutes,
    pricePerKwh: facts.pricePerKwh === null ? null : roundPrice(facts.pricePerKwh),
    fees: facts.fees,
    totalCost: getChargeCost(facts, energyKwh, currency),
    isTotalStated: facts.statedTotal !== null,
    note: facts.note,
  };
}

export function getChargeFacts(charge: Charge): ChargeFacts {
  return {
    ...charge,
    meteredKwh: charge.isEnergyEstimated ? null : charge.energyKwh,
    statedTotal: charge.isTotalStated ? charge.totalCost : null,
  };
}

/** Keeps the derived cost of `stored` while its inputs are unchanged, so that a later currency does not round it again. */
export function keepDerivedCost(charge: Charge, stored: Charge | null): Charge {
  if (!stored || stored.isTotalStated || charge.isTotalStated) return charge;
  const isUnchanged =
    charge.energyKwh === stored.energyKwh && charge.pricePerKwh === stored.pricePerKwh && charge.fees === stored.fees;
  return isUnchanged ? { ...charge, totalCost: stored.totalCost } : charge;
}
