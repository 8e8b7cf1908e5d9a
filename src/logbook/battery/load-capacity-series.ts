import { splitIntoSeries, type CapacitySeries } from '@/domain/battery/capacity';
import type { LocalDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entry';
import type { Vehicle } from '@/domain/vehicle';

import type { Filter, Reader } from '../repository';

export function matchCurrentBattery(vehicle: Vehicle): Filter<Entry> {
  return { vehicleId: vehicle.id, at: { gt: vehicle.formerBatteries.at(-1)?.replacedAt } };
}

/** The metered charges of the battery that is fitted now, from `fromDate` on when it is given. */
export async function loadCapacitySeries(
  reader: Reader,
  vehicle: Vehicle,
  fromDate?: LocalDate,
): Promise<CapacitySeries[]> {
  const sums = await reader.aggregateRows('charges', {
    where: {
      ...matchCurrentBattery(vehicle),
      localDate: { gte: fromDate },
      isEnergyEstimated: false,
      // Energy drawn at 100% goes to heating or cell balancing.
      startPct: { lt: 100 },
      endPct: { not: null },
    },
    groupBy: ['localDate', 'isHome'],
    measures: {
      chargeCount: ['count', 'id'],
      startPct: ['sum', 'startPct'],
      endPct: ['sum', 'endPct'],
      energyKwh: ['sum', 'energyKwh'],
    },
  });
  const days = sums.map(({ startPct, endPct, ...day }) => ({ ...day, addedPct: endPct - startPct }));
  return splitIntoSeries(days, vehicle.gaugeBars);
}
