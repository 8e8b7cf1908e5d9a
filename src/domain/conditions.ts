import { z } from 'zod';

export const MODES = ['eco', 'normal', 'sport'] as const;
export const TERRAINS = ['flat', 'mixed', 'hilly'] as const;
/** Below 0 °C, 0 to under 10, 10 to 25, above 25. */
export const TEMPERATURE_BANDS = ['freezing', 'cold', 'mild', 'hot'] as const;

export type Mode = (typeof MODES)[number];
export type Terrain = (typeof TERRAINS)[number];
export type TemperatureBand = (typeof TEMPERATURE_BANDS)[number];

export const rideConditionsSchema = z.object({
  mode: z.enum(MODES).nullable(),
  terrain: z.enum(TERRAINS).nullable(),
  temperatureBand: z.enum(TEMPERATURE_BANDS).nullable(),
  hasWindOrRain: z.boolean().nullable(),
});
export type RideConditions = z.infer<typeof rideConditionsSchema>;

export function getTemperatureBand(celsius: number): TemperatureBand {
  if (celsius < 0) return 'freezing';
  if (celsius < 10) return 'cold';
  return celsius <= 25 ? 'mild' : 'hot';
}
