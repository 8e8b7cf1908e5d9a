import { getUsualWhPerKm } from '@/domain/plausibility';
import type { Ride } from '@/domain/ride';

import { loadEntryContext, type EntryContext, type EntryKey } from '../entry-context';
import type { Logbook } from '../logbook';
import { findRow, NEWEST_FIRST } from '../rows';

const RECENT_RIDE_COUNT = 30;

export interface RideContext extends EntryContext<Ride> {
  lastRide: Ride | null;
  /** The ride whose distance and conditions a new ride copies. */
  repeatedRide: Ride | null;
  usualWhPerKm: number | null;
}

export function readRideContext(logbook: Logbook, key: EntryKey, repeatedId?: string): Promise<RideContext> {
  return logbook.runRead(async (reader) => {
    const context = await loadEntryContext(reader, 'rides', key, logbook.getNow());
    const recentRides = await reader.listRows('rides', {
      where: { vehicleId: key.vehicleId, id: { not: key.id } },
      ...NEWEST_FIRST,
      limit: RECENT_RIDE_COUNT,
    });
    return {
      ...context,
      lastRide: recentRides[0] ?? null,
      repeatedRide: repeatedId === undefined ? null : await findRow(reader, 'rides', repeatedId),
      usualWhPerKm: getUsualWhPerKm(context.vehicle, recentRides),
    };
  });
}
