import type { DateRange } from '@/domain/calendar';
import type { Efficiency } from '@/domain/efficiency';
import type { Activity } from '@/domain/statistics/totals';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';
import { countRows, matchRange } from '../rows';
import { loadUsage } from '../timeline/load-usage';

interface ActivityFilter {
  vehicleId: string;
  localDate: ReturnType<typeof matchRange>;
}

/** Efficiency at the plug rests on energy charged, which must not count as energy used. Only rides can give it then. */
async function loadConsumption(
  reader: Reader,
  where: ActivityFilter,
  efficiency: Efficiency | null,
): Promise<Activity['consumption']> {
  if (efficiency?.source !== 'plug') return efficiency?.samples ?? [];
  return reader.aggregateRows('rides', {
    where: { ...where, energyWh: { not: null } },
    groupBy: ['vehicleId'],
    measures: { energyWh: ['sum', 'energyWh'], distanceKm: ['sum', 'distanceKm'] },
  });
}

export async function loadActivity(reader: Reader, vehicle: Vehicle, range: DateRange): Promise<Activity> {
  const where = { vehicleId: vehicle.id, localDate: matchRange(range) };
  const { kmByDate, unloggedKm, efficiency } = await loadUsage(reader, vehicle, range);
  const energySum = { where, measures: { sum: ['sum', 'energyKwh'] } } as const;
  const amountSum = { where, measures: { sum: ['sum', 'amount'] } } as const;
  return {
    vehicle,
    dailyKm: Array.from(kmByDate, ([localDate, sum]) => ({ localDate, sum })),
    unloggedKm,
    efficiency,
    consumption: await loadConsumption(reader, where, efficiency),
    dailyChargedKwh: await reader.aggregateRows('charges', { ...energySum, groupBy: ['localDate'] }),
    unknownCostCount: await countRows(reader, 'charges', { ...where, totalCost: null }),
    dailyCost: await reader.aggregateRows('expenses', { ...amountSum, groupBy: ['localDate'] }),
    categoryCosts: await reader.aggregateRows('expenses', { ...amountSum, groupBy: ['category'] }),
  };
}
