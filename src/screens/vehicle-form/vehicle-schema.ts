import { z } from 'zod';

import { localDateSchema, type LocalDate } from '@/domain/calendar';
import { MAX_NAME_LENGTH } from '@/domain/fields';
import type { ReadingValues } from '@/domain/reading';
import { WH_PER_KWH } from '@/domain/units';
import {
  isCapacityLikelyWh,
  MAX_CAPACITY_KWH,
  MAX_CHARGING_LOSS_PCT,
  MAX_RATED_RANGE_KM,
  VEHICLE_DEFAULTS,
  VEHICLE_TYPES,
  type Vehicle,
  type VehicleType,
} from '@/domain/vehicle';
import type { Formatter } from '@/i18n/formatter';
import type { VehicleContext } from '@/logbook/vehicles/read-vehicle-context';

import { createFieldSchemas, rejectField, type FormEnvironment } from '../form/field-schemas';

export const CAPACITY_UNITS = ['kWh', 'Wh'] as const;
export const CAPACITY_KINDS = { kWh: 'kwh', Wh: 'general' } as const;

type TextFieldName =
  'name' | 'capacity' | 'usablePct' | 'ratedRangeKm' | 'odometerKm' | 'batteryPct' | 'healthPct' | 'chargingLossPct';

export interface VehicleValues extends Record<TextFieldName, string> {
  type: VehicleType;
  capacityUnit: (typeof CAPACITY_UNITS)[number];
  gaugeBars: number | null;
  purchaseDate: LocalDate | null;
}

export interface VehicleOutput {
  details: Pick<Vehicle, 'capacityKwh' | (keyof VehicleValues & keyof Vehicle)>;
  reading: ReadingValues;
}

export function formatCapacityInput(
  capacityKwh: number,
  unit: VehicleValues['capacityUnit'],
  formatter: Formatter,
): string {
  return formatter.formatInput(unit === 'Wh' ? capacityKwh * WH_PER_KWH : capacityKwh, CAPACITY_KINDS[unit]);
}

export function getInitialVehicleValues(context: VehicleContext | null, formatter: Formatter): VehicleValues {
  const vehicle = context?.vehicle ?? ({ ...VEHICLE_DEFAULTS, name: '', type: 'ebike', capacityKwh: null } as const);
  return {
    name: vehicle.name,
    type: vehicle.type,
    capacity: formatter.formatInput(vehicle.capacityKwh, 'kwh'),
    capacityUnit: 'kWh',
    usablePct: formatter.formatInput(vehicle.usablePct),
    ratedRangeKm: formatter.formatDistanceInput(vehicle.ratedRangeKm, 'general'),
    odometerKm: formatter.formatDistanceInput(context?.state.odometerKm ?? null),
    batteryPct: formatter.formatInput(context ? context.state.batteryPct : 100),
    healthPct: formatter.formatInput(vehicle.healthPct),
    gaugeBars: vehicle.gaugeBars,
    chargingLossPct: formatter.formatInput(vehicle.chargingLossPct),
    purchaseDate: vehicle.purchaseDate,
  };
}

export function createVehicleSchema(
  environment: FormEnvironment,
  stored: VehicleContext | null,
): z.ZodType<VehicleOutput, VehicleValues> {
  const { t, formatter } = environment;
  const fields = createFieldSchemas(environment);

  // The unit decides how the capacity is read. A schema of its own lets its error show together with the others.
  const capacitySchema = z
    .object({ type: z.enum(VEHICLE_TYPES), capacity: z.string(), capacityUnit: z.enum(CAPACITY_UNITS) })
    .transform(({ type, capacity, capacityUnit }, context) => {
      const kind = CAPACITY_KINDS[capacityUnit];
      const mayBeWh = capacityUnit === 'Wh' || isCapacityLikelyWh(type, formatter.parseInput(capacity, kind) ?? 0);
      const max = mayBeWh ? MAX_CAPACITY_KWH * WH_PER_KWH : MAX_CAPACITY_KWH;
      const { data, error } = fields.required(fields.number({ kind, max, isPositive: true })).safeParse(capacity);
      if (error) return rejectField(context, error.issues[0]?.message ?? t('form.notNumber'), 'capacity');
      return { type, capacityKwh: capacityUnit === 'Wh' ? data / WH_PER_KWH : data };
    });

  return z
    .object({
      name: fields.required(fields.text(MAX_NAME_LENGTH)),
      usablePct: fields.number({ max: 100, isPositive: true }).transform((pct) => pct ?? VEHICLE_DEFAULTS.usablePct),
      ratedRangeKm: fields.distance({
        kind: 'general',
        isPositive: true,
        maxKm: MAX_RATED_RANGE_KM,
        initialKm: stored?.vehicle.ratedRangeKm,
      }),
      odometerKm: fields.distance({ initialKm: stored?.state.odometerKm }),
      batteryPct: fields.percent(),
      healthPct: fields.percent().transform((pct) => pct ?? VEHICLE_DEFAULTS.healthPct),
      gaugeBars: z.number().nullable(),
      chargingLossPct: fields
        .number({ max: MAX_CHARGING_LOSS_PCT })
        .transform((pct) => pct ?? VEHICLE_DEFAULTS.chargingLossPct),
      purchaseDate: localDateSchema.nullable(),
    })
    .and(capacitySchema)
    .transform(({ odometerKm, batteryPct, ...details }) => ({ details, reading: { odometerKm, batteryPct } }));
}
