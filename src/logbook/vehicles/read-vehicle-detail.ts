import { getTrailingRange } from '@/domain/calendar';
import type { Efficiency } from '@/domain/efficiency';

import { getToday, type Logbook } from '../logbook';
import { getRow, hasRows } from '../rows';
import { loadUsage } from '../timeline/load-usage';
import { loadVehicleSummary, type VehicleSummary } from './read-garage';

const RECENT_DAY_COUNT = 30;

export interface VehicleDetail extends VehicleSummary {
  recentEfficiency: Efficiency | null;
  /** True when the vehicle has charges and no rides. */
  isChargeOnly: boolean;
}

export function readVehicleDetail(logbook: Logbook, vehicleId: string): Promise<VehicleDetail> {
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const [summary, usage, hasRides, hasCharges] = await Promise.all([
      loadVehicleSummary(reader, vehicle, today),
      loadUsage(reader, vehicle, getTrailingRange(today, RECENT_DAY_COUNT)),
      hasRows(reader, 'rides', { vehicleId }),
      hasRows(reader, 'charges', { vehicleId }),
    ]);
    return { ...summary, recentEfficiency: usage.efficiency, isChargeOnly: hasCharges && !hasRides };
  });
}
