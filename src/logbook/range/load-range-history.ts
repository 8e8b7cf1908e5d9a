import { HISTORY_CHARGE_COUNT, HISTORY_RIDE_COUNT } from '@/domain/range/model';
import type { RangeHistory } from '@/domain/range/samples';
import { sortTimeline } from '@/domain/timeline/order';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';
import { NEWEST_FIRST } from '../rows';
import { loadCorrectionInstants } from '../timeline/load-usage';

export async function loadRangeHistory(reader: Reader, vehicle: Vehicle): Promise<RangeHistory> {
  const query = { where: { vehicleId: vehicle.id }, ...NEWEST_FIRST };
  const [rides, charges, correctionInstants] = await Promise.all([
    reader.listRows('rides', { ...query, limit: HISTORY_RIDE_COUNT }),
    reader.listRows('charges', { ...query, limit: HISTORY_CHARGE_COUNT }),
    loadCorrectionInstants(reader, vehicle.id),
  ]);
  return { vehicle, rides: sortTimeline(rides), charges, correctionInstants };
}
