import { z } from 'zod';

import { idSchema, labelSchema } from './fields';
import { localTimeSchema } from './moment';
import { moneySchema, pricePerKwhSchema } from './money';

const rateSchema = z.object({
  name: labelSchema,
  pricePerKwh: pricePerKwhSchema,
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)),
});

/** The prices of the charging location named `locationLabel`. */
export const tariffSchema = z.object({
  id: idSchema,
  locationLabel: labelSchema,
  /** Applies whenever no item of `rates` does. */
  basePricePerKwh: pricePerKwhSchema,
  rates: z.array(rateSchema),
  sessionFee: moneySchema.nullable(),
  feePerMinute: z.number().min(0).nullable(),
});
export type Tariff = z.infer<typeof tariffSchema>;
