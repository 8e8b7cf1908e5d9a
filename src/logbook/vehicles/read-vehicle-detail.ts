import { getTrailingRange } from '@/domain/calendar';
import type { Efficiency } from '@/domain/efficiency';

import { getToday, type Logbook } from '../logbook';
import { getRow } from '../rows';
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
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const [ride] = await reader.listRows('rides', { where: { vehicleId }, limit: 1 });
    const [charge] = await reader.listRows('charges', { where: { vehicleId }, limit: 1 });
    const usage = await loadUsage(reader, vehicle, getTrailingRange(getToday(logbook), RECENT_DAY_COUNT));
    return {
      ...(await loadVehicleSummary(reader, vehicle, getToday(logbook))),
      recentEfficiency: usage.efficiency,
      isChargeOnly: ride === undefined && charge !== undefined,
    };
  });
}
