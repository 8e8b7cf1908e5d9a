import { suggestChargingLossPct } from '@/domain/battery/charging-loss';
import { getObservedCapacity, type ObservedCapacity } from '@/domain/battery/trend';

import type { Logbook } from '../logbook';
import { getRow, NEWEST_FIRST } from '../rows';
import { loadCapacitySeries } from './load-capacity-series';

const RECENT_CHARGE_COUNT = 150;

export interface CapacityHint {
  /** Empty with fewer than three metered charges. */
  observations: ObservedCapacity[];
  suggestedLossPct: number | null;
}

/** Reads only the latest charges, because it runs whenever the list of charges is shown. */
export function readCapacityHint(logbook: Logbook, vehicleId: string): Promise<CapacityHint> {
  return logbook.runRead(async (reader) => {
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const charges = await reader.listRows('charges', {
      where: { vehicleId },
      ...NEWEST_FIRST,
      limit: RECENT_CHARGE_COUNT,
    });
    const series = await loadCapacitySeries(reader, vehicle, charges.at(-1)?.localDate);
    const observations = series.map(getObservedCapacity);
    return { observations, suggestedLossPct: suggestChargingLossPct(vehicle, observations) };
  });
}
