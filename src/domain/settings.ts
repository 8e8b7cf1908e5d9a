import { z } from 'zod';

import { instantSchema } from './moment';
import { currencySchema, pricePerKwhSchema } from './money';
import { DISTANCE_UNITS, EFFICIENCY_UNITS, type EfficiencyUnit } from './units';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  id: z.literal('settings'),
  distanceUnit: z.enum(DISTANCE_UNITS),
  /** Null follows `distanceUnit`. */
  efficiencyUnit: z.enum(EFFICIENCY_UNITS).nullable(),
  currency: currencySchema,
  defaultPricePerKwh: pricePerKwhSchema.nullable(),
  defaultPriceChangedAt: instantSchema.nullable(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  isOnboarded: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  distanceUnit: 'km',
  efficiencyUnit: null,
  currency: 'EUR',
  defaultPricePerKwh: null,
  defaultPriceChangedAt: null,
  language: null,
  isOnboarded: false,
};

export function getEfficiencyUnit(settings: Settings): EfficiencyUnit {
  return settings.efficiencyUnit ?? (settings.distanceUnit === 'km' ? 'whPerKm' : 'whPerMi');
}
