import { z } from 'zod';

import { localDateSchema } from './calendar';
import { idSchema, MAX_NAME_LENGTH, odometerKmSchema, percentSchema } from './fields';
import { MAX_GAUGE_BARS, MIN_GAUGE_BARS } from './gauge';
import { instantSchema, type Instant } from './moment';
import { moneySchema } from './money';
import { alternativeSchema } from './savings';
import { WH_PER_KWH } from './units';

export const VEHICLE_TYPES = ['ebike', 'scooter', 'car', 'motorcycle', 'other'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const MAX_CAPACITY_KWH = 1000;
export const MAX_RATED_RANGE_KM = 5000;
export const MAX_CHARGING_LOSS_PCT = 50;

const capacityKwhSchema = z.number().positive().max(MAX_CAPACITY_KWH);

export const vehicleSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  type: z.enum(VEHICLE_TYPES),
  capacityKwh: capacityKwhSchema,
  usablePct: percentSchema.positive(),
  ratedRangeKm: z.number().positive().max(MAX_RATED_RANGE_KM).nullable(),
  healthPct: percentSchema,
  /** Null when the display shows a percentage. */
  gaugeBars: z.int().min(MIN_GAUGE_BARS).max(MAX_GAUGE_BARS).nullable(),
  chargingLossPct: z.number().min(0).max(MAX_CHARGING_LOSS_PCT),
  /** Oldest first. A record derives its energy from the battery that was fitted at its instant. */
  formerBatteries: z.array(z.object({ replacedAt: instantSchema, usableKwh: capacityKwhSchema })),
  /** Oldest first. Capacity fade applies to the health that held at the early charges, so it is never counted twice. */
  formerHealths: z.array(z.object({ replacedAt: instantSchema, healthPct: percentSchema })),
  purchaseDate: localDateSchema.nullable(),
  purchasePrice: moneySchema.nullable(),
  purchaseOdometerKm: odometerKmSchema.nullable(),
  saleDate: localDateSchema.nullable(),
  salePrice: moneySchema.nullable(),
  alternative: alternativeSchema.nullable(),
  isArchived: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const VEHICLE_DEFAULTS = {
  usablePct: 100,
  ratedRangeKm: null,
  healthPct: 100,
  gaugeBars: null,
  chargingLossPct: 0,
  formerBatteries: [],
  formerHealths: [],
  purchaseDate: null,
  purchasePrice: null,
  purchaseOdometerKm: null,
  saleDate: null,
  salePrice: null,
  alternative: null,
  isArchived: false,
} satisfies Partial<Vehicle>;

export function getUsableKwh(battery: Pick<Vehicle, 'capacityKwh' | 'usablePct'>): number {
  return (battery.capacityKwh * battery.usablePct) / 100;
}

export function getUsableKwhAt(vehicle: Vehicle, at: Instant): number {
  return vehicle.formerBatteries.find((battery) => at <= battery.replacedAt)?.usableKwh ?? getUsableKwh(vehicle);
}

export function getHealthPctAt(vehicle: Vehicle, at: Instant): number {
  return vehicle.formerHealths.find((health) => at <= health.replacedAt)?.healthPct ?? vehicle.healthPct;
}

export function getRatedWhPerKm(vehicle: Vehicle): number | null {
  return vehicle.ratedRangeKm === null ? null : (getUsableKwh(vehicle) * WH_PER_KWH) / vehicle.ratedRangeKm;
}

const MAX_LIGHT_VEHICLE_KWH = 30;

/** True when `capacityKwh` is too large for `type`, and was probably typed in Wh. */
export function isCapacityLikelyWh(type: VehicleType, capacityKwh: number): boolean {
  return (type === 'ebike' || type === 'scooter') && capacityKwh > MAX_LIGHT_VEHICLE_KWH;
}
