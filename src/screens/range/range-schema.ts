import { z } from 'zod';

import { MODES, TEMPERATURE_BANDS, TERRAINS } from '@/domain/conditions';
import type { Conditions } from '@/domain/range/factors';
import { MAX_RIDE_KM } from '@/domain/ride';

import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';

type NumberField = 'batteryPct' | 'tripKm';
export type RangeValues = Conditions & Record<NumberField, string>;
export type RangeQuery = Conditions & Record<NumberField, number | null>;
type RangeSchema = z.ZodObject<{ [Name in keyof RangeValues]: z.ZodType<RangeQuery[Name], RangeValues[Name]> }>;

export function createRangeSchema(environment: FormEnvironment): RangeSchema {
  const fields = createFieldSchemas(environment);
  return z.object({
    batteryPct: fields.required(fields.percent()),
    tripKm: fields.distance({ kind: 'general', maxKm: MAX_RIDE_KM }),
    temperatureBand: z.enum(TEMPERATURE_BANDS),
    terrain: z.enum(TERRAINS),
    mode: z.enum(MODES),
    hasWindOrRain: z.boolean(),
  });
}
