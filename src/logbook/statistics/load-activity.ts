import type { DateRange } from '@/domain/calendar';
import type { Efficiency } from '@/domain/efficiency';
import type { Activity } from '@/domain/statistics/totals';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';
import { matchRange } from '../rows';
import { loadUsage } from '../timeline/load-usage';

const DATE_EXTENT = { firstDate: ['min', 'localDate'], lastDate: ['max', 'localDate'] } as const;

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
      measures: {
        ...DATE_EXTENT,
        chargedKwh: ['sum', 'energyKwh'],
        unknownCostCount: ['count', 'energyKwh', { totalCost: null }],
      },
    }),
    reader.aggregateRows('expenses', {
      where,
      groupBy: ['category'],
      measures: { ...DATE_EXTENT, amount: ['sum', 'amount'] },
    }),
  ]);
  const extentDates = [charges, ...categoryCosts].flatMap((row) => [row?.firstDate, row?.lastDate]);
  return {
    ...usage,
    vehicle,
    activeDates: [...usage.kmByDate.keys(), ...extentDates.flatMap((date) => date ?? [])],
    consumption: await loadConsumption(reader, where, usage.efficiency),
    chargedKwh: charges?.chargedKwh ?? 0,
    unknownCostCount: charges?.unknownCostCount ?? 0,
    categoryCosts,
  };
}
