import { z } from 'zod';

import { idSchema, labelSchema } from '../fields';
import { localTimeSchema } from '../moment';
import { MAX_PRICE_PER_KWH, moneySchema, pricePerKwhSchema } from '../money';

/** A rate whose `endTime` is not after its `startTime` runs past midnight. */
const rateSchema = z.object({
  name: labelSchema,
  pricePerKwh: pricePerKwhSchema,
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  /** The days on which the rate starts. 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1),
});
export type Rate = z.infer<typeof rateSchema>;

/** The prices of the charging location named `locationLabel`. */
export const tariffSchema = z.object({
  id: idSchema,
  locationLabel: labelSchema,
  /** Applies whenever no item of `rates` does. */
  basePricePerKwh: pricePerKwhSchema,
  /** Where rates overlap, the first one applies. */
  rates: z.array(rateSchema),
  sessionFee: moneySchema.nullable(),
  feePerMinute: z.number().min(0).max(MAX_PRICE_PER_KWH).nullable(),
});
export type Tariff = z.infer<typeof tariffSchema>;
export type TariffPrices = Omit<Tariff, 'id' | 'locationLabel'>;

export function isTimeDependent(tariff: Tariff): boolean {
  return tariff.rates.length > 0 || tariff.feePerMinute !== null;
}
