import type { LocalDate } from '@/domain/calendar';
import { castToMoney } from '@/domain/money';
import { computeOwnershipCosts, type OwnershipCosts } from '@/domain/ownership';
import { ALL_DATES } from '@/domain/period';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import type { Reader } from '../repository';
import { getRow, OLDEST_FIRST } from '../rows';
import { loadDistance } from '../timeline/load-distance';
import { loadVehicleState } from '../timeline/load-state';

export interface Ownership extends OwnershipCosts {
  vehicle: Vehicle;
}

async function loadFirstDate(reader: Reader, vehicleId: string): Promise<LocalDate | undefined> {
  const query = { where: { vehicleId }, ...OLDEST_FIRST, limit: 1 };
  const entries = [...(await reader.listRows('timeline', query)), ...(await reader.listRows('expenses', query))];
  return entries.map((entry) => entry.localDate).sort()[0];
}

/** Reads the same records as the all-time statistics, so that the running costs agree with them. */
export function readOwnership(logbook: Logbook, vehicleId: string): Promise<Ownership> {
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const [expenses] = await reader.aggregateRows('expenses', {
      where: { vehicleId },
      measures: { total: ['sum', 'amount'] },
    });
    const costs = computeOwnershipCosts(vehicle, {
      range: { from: (await loadFirstDate(reader, vehicleId)) ?? today, to: today },
      expenseTotal: castToMoney(expenses?.total ?? 0),
      kmByDate: (await loadDistance(reader, vehicleId, ALL_DATES)).kmByDate,
      odometerKm: (await loadVehicleState(reader, vehicleId)).odometerKm,
    });
    return { vehicle, ...costs };
  });
}
