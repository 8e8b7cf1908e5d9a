import { z } from 'zod';

/** What the owner would use instead of the vehicle. Prices are rates in whole currency units. */
export const alternativeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fuel'), litresPer100Km: z.number().positive(), pricePerLitre: z.number().min(0) }),
  z.object({ kind: z.literal('rate'), costPerKm: z.number().min(0) }),
]);
