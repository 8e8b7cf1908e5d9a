import { chargeSchema } from '@/domain/charge';
import { rideSchema } from '@/domain/ride';
import { createRideEvent, type TimelineEvent } from '@/domain/timeline/event';
import { findChainedEvents, findDiscontinuity, type RideChange } from '@/domain/timeline/odometer-shift';
import { sortTimeline } from '@/domain/timeline/order';
import { roundKm } from '@/domain/units';

import type { Logbook } from '../logbook';
import type { Reader } from '../repository';
import { loadVehicleState } from '../timeline/load-state';
import type { Undo } from '../undo';

export interface ShiftOffer {
  shiftKm: number;
  rideIds: string[];
  chargeIds: string[];
  /** Where the last of the rides would end. */
  endOdometerKm: number;
}

async function loadLaterEvents(reader: Reader, position: TimelineEvent): Promise<TimelineEvent[]> {
  const { id, vehicleId, localDate } = position;
  const events = await reader.listRows('timeline', {
    where: { vehicleId, id: { not: id }, localDate: { gte: localDate } },
  });
  const sorted = sortTimeline([position, ...events]);
  return sorted.slice(sorted.indexOf(position) + 1);
}

/** After `change` was stored, finds the later rides whose odometers ran on from the old value. */
export function readShiftOffer(logbook: Logbook, change: RideChange): Promise<ShiftOffer | null> {
  return logbook.runRead(async (reader) => {
    const position = createRideEvent(change.previous ?? change.current);
    const startKm =
      position.startOdometerKm ?? (await loadVehicleState(reader, position.vehicleId, position)).odometerKm;
    const discontinuity = findDiscontinuity(change, startKm);
    if (!discontinuity) return null;

    const chain = findChainedEvents(await loadLaterEvents(reader, position), discontinuity.anchorKm);
    const listIds = (kind: TimelineEvent['kind']): string[] =>
      chain.filter((event) => event.kind === kind).map((event) => event.id);
    const rideIds = listIds('ride');
    if (rideIds.length === 0) return null;
    const { shiftKm } = discontinuity;
    return {
      shiftKm,
      rideIds,
      chargeIds: listIds('charge'),
      endOdometerKm: roundKm((chain.at(-1)?.odometerKm ?? 0) + shiftKm),
    };
  });
}

export function shiftOdometers(logbook: Logbook, { shiftKm, rideIds, chargeIds }: ShiftOffer): Promise<Undo> {
  const shiftValue = (odometerKm: number | null): number | null =>
    odometerKm === null ? null : Math.max(0, roundKm(odometerKm + shiftKm));
  return logbook.runTransaction(async (writer) => {
    const rides = await writer.listRows('rides', { where: { id: { in: rideIds } } });
    const charges = await writer.listRows('charges', { where: { id: { in: chargeIds } } });
    await writer.putRows(
      'rides',
      rides.map((ride) =>
        rideSchema.parse({
          ...ride,
          startOdometerKm: shiftValue(ride.startOdometerKm),
          endOdometerKm: shiftValue(ride.endOdometerKm),
        }),
      ),
    );
    await writer.putRows(
      'charges',
      charges.map((charge) => chargeSchema.parse({ ...charge, odometerKm: shiftValue(charge.odometerKm) })),
    );
    return { putRows: { rides, charges } };
  });
}
