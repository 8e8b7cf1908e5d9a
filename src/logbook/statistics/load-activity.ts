import type { DateRange } from '@/domain/calendar';
import type { Efficiency } from '@/domain/efficiency';
import type { Activity } from '@/domain/statistics/totals';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';
import { matchRange } from '../rows';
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
  const [usage, [charges], categoryCosts] = await Promise.all([
    loadUsage(reader, vehicle, range),
    reader.aggregateRows('charges', {
      where,
      measures: { chargedKwh: ['sum', 'energyKwh'], unknownCostCount: ['count', 'energyKwh', { totalCost: null }] },
    }),
    reader.aggregateRows('expenses', { where, groupBy: ['category'], measures: { amount: ['sum', 'amount'] } }),
  ]);
  return {
    ...usage,
    vehicle,
    consumption: await loadConsumption(reader, where, usage.efficiency),
    chargedKwh: charges?.chargedKwh ?? 0,
    unknownCostCount: charges?.unknownCostCount ?? 0,
    categoryCosts,
  };
}
