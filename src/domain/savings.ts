import { z } from 'zod';

import { sumBy } from './collections';
import { castToMoney, convertToMoney, sumMoney, type Money } from './money';

/** What the owner would use instead of the vehicle. Prices are rates in whole currency units. */
export const alternativeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fuel'), litresPer100Km: z.number().positive(), pricePerLitre: z.number().min(0) }),
  z.object({ kind: z.literal('rate'), costPerKm: z.number().min(0) }),
]);
export type Alternative = z.infer<typeof alternativeSchema>;

interface SavingsInput {
  vehicle: { alternative: Alternative | null };
  totals: { distanceKm: number; chargingCost: Money; unknownCostCount: number };
}

export interface Savings {
  distanceKm: number;
  alternativeCost: Money;
  chargingCost: Money;
  /** Negative when charging cost more than the alternative. */
  savedAmount: Money;
  /** Charges that `chargingCost` lacks, and that therefore inflate `savedAmount`. */
  unknownCostCount: number;
}

export function getAlternativeCostPerKm(alternative: Alternative): number {
  return alternative.kind === 'rate'
    ? alternative.costPerKm
    : (alternative.litresPer100Km / 100) * alternative.pricePerLitre;
}

/** Counts only the vehicles that have an alternative. Returns null when none has. */
export function computeSavings(inputs: readonly SavingsInput[], currency: string): Savings | null {
  const compared = inputs.flatMap(({ vehicle: { alternative }, totals }) =>
    alternative ? { ...totals, costPerKm: getAlternativeCostPerKm(alternative) } : [],
  );
  if (compared.length === 0) return null;
  const alternativeCost = sumMoney(compared.map((row) => convertToMoney(row.distanceKm * row.costPerKm, currency)));
  const chargingCost = sumMoney(compared.map((row) => row.chargingCost));
  return {
    distanceKm: sumBy(compared, (row) => row.distanceKm),
    alternativeCost,
    chargingCost,
    savedAmount: castToMoney(alternativeCost - chargingCost),
    unknownCostCount: sumBy(compared, (row) => row.unknownCostCount),
  };
}
