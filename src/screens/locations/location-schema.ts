import { z } from 'zod';

import type { Rate, TariffPrices } from '@/domain/charging/tariff';
import { MAX_LABEL_LENGTH } from '@/domain/fields';
import { localTimeSchema } from '@/domain/moment';
import type { Formatter } from '@/i18n/formatter';
import type { LocationSummary } from '@/logbook/locations/read-locations';

import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';

interface TariffValues extends Record<Exclude<keyof TariffPrices, 'rates'>, string> {
  isEnabled: boolean;
  rates: (Omit<Rate, 'pricePerKwh'> & { pricePerKwh: string })[];
}

export interface LocationValues {
  name: string;
  isHome: boolean;
  mergeLabel: string | null;
  tariff: TariffValues;
}

export type LocationOutput = Omit<LocationValues, 'tariff'> & { tariff: TariffPrices | null };

export function getInitialLocationValues(
  { label, isHome, tariff }: LocationSummary,
  formatter: Formatter,
): LocationValues {
  return {
    name: label,
    isHome,
    mergeLabel: null,
    tariff: {
      isEnabled: tariff !== null,
      basePricePerKwh: formatter.formatInput(tariff?.basePricePerKwh ?? null, 'price'),
      rates:
        tariff?.rates.map((rate) => ({ ...rate, pricePerKwh: formatter.formatInput(rate.pricePerKwh, 'price') })) ?? [],
      sessionFee: formatter.formatMoneyInput(tariff?.sessionFee ?? null),
      feePerMinute: formatter.formatInput(tariff?.feePerMinute ?? null, 'price'),
    },
  };
}

export function createLocationSchema(environment: FormEnvironment): z.ZodType<LocationOutput, LocationValues> {
  const fields = createFieldSchemas(environment);
  const nameSchema = fields.required(fields.text(MAX_LABEL_LENGTH));
  const rateSchema = z.object({
    name: nameSchema,
    pricePerKwh: fields.required(fields.price()),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
    weekdays: z.array(z.number()).min(1, environment.t('tariff.weekdayRequired')),
  });
  const pricesSchema = z.object({
    basePricePerKwh: fields.required(fields.price()),
    rates: z.array(rateSchema),
    sessionFee: fields.money({ min: 0 }),
    feePerMinute: fields.price({ min: 0 }),
  });
  return z.object({
    name: nameSchema,
    isHome: z.boolean(),
    mergeLabel: z.string().nullable(),
    tariff: z.preprocess((values: TariffValues) => (values.isEnabled ? values : null), pricesSchema.nullable()),
  });
}
