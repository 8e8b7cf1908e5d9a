import { z } from 'zod';

import { rideConditionsSchema } from './conditions';
import { entrySchema, pickEntry, type Entry } from './entry';
import { noteSchema, odometerKmSchema, percentSchema } from './fields';
import { roundHalfUp } from './rounding';
import { roundKm, WH_PER_KWH } from './units';
import { getUsableKwhAt, type Vehicle } from './vehicle';

export const MAX_RIDE_KM = 2000;
export const MAX_RIDE_WH = 2_000_000;

export const rideSchema = entrySchema
  .extend({
    distanceKm: z.number().positive().max(MAX_RIDE_KM),
    startOdometerKm: odometerKmSchema.nullable(),
    endOdometerKm: odometerKmSchema.nullable(),
    startPct: percentSchema.nullable(),
    endPct: percentSchema.nullable(),
    energyWh: z.number().min(0).max(MAX_RIDE_WH).nullable(),
    isEnergyMeasured: z.boolean(),
    ...rideConditionsSchema.shape,
    note: noteSchema,
  })
  .refine(
    ({ startOdometerKm: start, endOdometerKm: end }) => (start === null || end === null ? start === end : end >= start),
    { path: ['endOdometerKm'], error: 'endOdometerKm must be at least startOdometerKm, or both must be null' },
  );
export type Ride = z.infer<typeof rideSchema>;

/** What the owner or an imported file states about a ride, before anything is derived. */
export type RideFacts = Omit<Ride, keyof Entry | 'energyWh' | 'isEnergyMeasured'> & { measuredWh: number | null };

export const UNKNOWN_RIDE_FACTS: Omit<RideFacts, 'distanceKm'> = {
  startOdometerKm: null,
  endOdometerKm: null,
  startPct: null,
  endPct: null,
  measuredWh: null,
  mode: null,
  terrain: null,
  temperatureBand: null,
  hasWindOrRain: null,
  note: null,
};

/** Returns null when a level is unknown or the battery rose, unless the energy was measured. */
export function getRideEnergyWh(
  { startPct, endPct, measuredWh }: Pick<RideFacts, 'startPct' | 'endPct' | 'measuredWh'>,
  usableKwh: number,
): number | null {
  if (measuredWh !== null) return measuredWh;
  if (startPct === null || endPct === null || endPct > startPct) return null;
  return roundHalfUp(((startPct - endPct) / 100) * usableKwh * WH_PER_KWH, 3);
}

export function getRideWhPerKm({ energyWh, distanceKm }: Pick<Ride, 'energyWh' | 'distanceKm'>): number | null {
  return energyWh === null || distanceKm <= 0 ? null : energyWh / distanceKm;
}

/** Derives the energy, and the other odometer when `facts` has only one. */
export function buildRide(entry: Entry, facts: RideFacts, vehicle: Vehicle): Ride {
  const { distanceKm, startOdometerKm: startKm, endOdometerKm: endKm } = facts;
  return {
    ...pickEntry(entry),
    distanceKm,
    startOdometerKm: startKm ?? (endKm === null ? null : Math.max(0, roundKm(endKm - distanceKm))),
    endOdometerKm: endKm ?? (startKm === null ? null : roundKm(startKm + distanceKm)),
    startPct: facts.startPct,
    endPct: facts.endPct,
    energyWh: getRideEnergyWh(facts, getUsableKwhAt(vehicle, entry.at)),
    isEnergyMeasured: facts.measuredWh !== null,
    mode: facts.mode,
    terrain: facts.terrain,
    temperatureBand: facts.temperatureBand,
    hasWindOrRain: facts.hasWindOrRain,
    note: facts.note,
  };
}

export function getRideFacts(ride: Ride): RideFacts {
  return { ...ride, measuredWh: ride.isEnergyMeasured ? ride.energyWh : null };
}
