import { castToMoney } from '@/domain/money';
import { computeOwnershipCosts, type OwnershipCosts } from '@/domain/ownership';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import { getRow } from '../rows';
import { resolveRange } from '../statistics/resolve-range';
import { loadVehicleState } from '../timeline/load-state';
import { loadUsage } from '../timeline/load-usage';

export interface Ownership extends OwnershipCosts {
  vehicle: Vehicle;
}

/** Reads the same records as the all-time statistics, so that the running costs agree with them. */
export function readOwnership(logbook: Logbook, vehicleId: string): Promise<Ownership> {
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const recordRange = await resolveRange(reader, { kind: 'all' }, [vehicleId], today);
    const [expenses] = await reader.aggregateRows('expenses', {
      where: { vehicleId },
      measures: { total: ['sum', 'amount'] },
    });
    const costs = computeOwnershipCosts(vehicle, {
      range: { from: recordRange.from, to: today },
      expenseTotal: castToMoney(expenses?.total ?? 0),
      kmByDate: (await loadUsage(reader, vehicle, recordRange)).kmByDate,
      odometerKm: (await loadVehicleState(reader, vehicleId)).odometerKm,
    });
    return { vehicle, ...costs };
  });
}
