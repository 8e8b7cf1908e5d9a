import type { Charge } from '@/domain/charge';
import { getUsualEndLevels } from '@/domain/charging/end-levels';
import type { LocationHistory } from '@/domain/charging/location';
import { sortTimeline } from '@/domain/timeline/order';

import { loadEntryContext, type EntryContext, type EntryKey } from '../entry-context';
import type { Logbook } from '../logbook';
import { NEWEST_FIRST } from '../rows';
import { loadVehicles } from '../vehicles/read-vehicles';

const RECENT_CHARGE_COUNT = 40;

export interface ChargeContext extends EntryContext<Charge> {
  lastCharge: Charge | null;
  usualEndLevels: number[];
  /** Covers every vehicle, because a household shares its charging locations. */
  history: LocationHistory;
}

export function readChargeContext(logbook: Logbook, key: EntryKey): Promise<ChargeContext> {
  return logbook.runRead(async (reader) => {
    const recentCharges: Charge[] = [];
    for (const vehicle of await loadVehicles(reader)) {
      recentCharges.push(
        ...(await reader.listRows('charges', {
          where: { vehicleId: vehicle.id },
          ...NEWEST_FIRST,
          limit: RECENT_CHARGE_COUNT,
        })),
      );
    }
    const charges = sortTimeline(recentCharges).reverse();
    const ownCharges = charges.filter((charge) => charge.vehicleId === key.vehicleId);
    return {
      ...(await loadEntryContext(reader, 'charges', key, logbook.getNow())),
      lastCharge: ownCharges[0] ?? null,
      usualEndLevels: getUsualEndLevels(ownCharges),
      history: { charges, tariffs: await reader.listRows('tariffs') },
    };
  });
}

/** The latest charges at a location, newest first, however long ago they were. */
export function readLocationCharges(logbook: Logbook, locationLabel: string): Promise<Charge[]> {
  return logbook.runRead((reader) =>
    reader.listRows('charges', { where: { locationLabel }, orderBy: ['at'], isDescending: true, limit: 5 }),
  );
}
