import { z } from 'zod';

import { convertFuelConsumption, LITRES_PER_PRICE_UNIT, type FuelUnits } from '@/domain/fuel-units';
import { roundPrice } from '@/domain/money';
import { roundHalfUp } from '@/domain/rounding';
import type { Alternative } from '@/domain/savings';
import { KM_PER_UNIT } from '@/domain/units';

import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';

const MAX_CONSUMPTION = 1000;
const CONSUMPTION_DIGITS = 2;

export interface SavingsValues {
  kind: Alternative['kind'];
  consumption: string;
  fuelPrice: string;
  costPerDistance: string;
}

export function getInitialSavingsValues(
  stored: Alternative | null,
  units: FuelUnits,
  { formatter }: FormEnvironment,
): SavingsValues {
  const fuel = stored?.kind === 'fuel' ? stored : null;
  const rate = stored?.kind === 'rate' ? stored : null;
  return {
    kind: stored?.kind ?? 'fuel',
    consumption: formatter.formatInput(
      fuel && roundHalfUp(convertFuelConsumption(fuel.litresPer100Km, units), CONSUMPTION_DIGITS),
    ),
    fuelPrice: formatter.formatInput(fuel && roundPrice(fuel.pricePerLitre * LITRES_PER_PRICE_UNIT[units]), 'price'),
    costPerDistance: formatter.formatInput(
      rate && roundPrice(rate.costPerKm * KM_PER_UNIT[formatter.distanceUnit]),
      'price',
    ),
  };
}

/** Validates only the fields of the chosen kind, and converts them to litres and km. */
export function createSavingsSchema(
  units: FuelUnits,
  environment: FormEnvironment,
): z.ZodType<Alternative, SavingsValues> {
  const fields = createFieldSchemas(environment);
  const price = fields.required(fields.price({ min: 0 }));
  const values = z.object({
    kind: z.enum(['fuel', 'rate']),
    consumption: z.string(),
    fuelPrice: z.string(),
    costPerDistance: z.string(),
  });
  const fuelValues = values.extend({
    kind: z.literal('fuel'),
    consumption: fields.required(fields.number({ isPositive: true, max: MAX_CONSUMPTION })),
    fuelPrice: price,
  });
  const rateValues = values.extend({ kind: z.literal('rate'), costPerDistance: price });
  return z.discriminatedUnion('kind', [fuelValues, rateValues]).transform((parsed): Alternative => {
    if (parsed.kind === 'rate') {
      return { kind: 'rate', costPerKm: parsed.costPerDistance / KM_PER_UNIT[environment.settings.distanceUnit] };
    }
    return {
      kind: 'fuel',
      litresPer100Km: convertFuelConsumption(parsed.consumption, units),
      pricePerLitre: parsed.fuelPrice / LITRES_PER_PRICE_UNIT[units],
    };
  });
}
