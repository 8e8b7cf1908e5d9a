import { addDays } from '@/domain/calendar';
import { chargeSchema } from '@/domain/charge';
import { countDays } from '@/domain/period';
import { rideSchema } from '@/domain/ride';
import { createRideEvent, type TimelineEvent } from '@/domain/timeline/event';
import { findDiscontinuity, findEventChain, type RideChange } from '@/domain/timeline/odometer-shift';
import { sortTimeline } from '@/domain/timeline/order';
import { roundKm } from '@/domain/units';

import type { Logbook } from '../logbook';
import type { Filter, Reader } from '../repository';
import { INDEXED_EVENT_COLUMNS, matchRange, NEWEST_FIRST } from '../rows';
import { loadVehicleState } from '../timeline/load-state';
import type { Undo } from '../undo';

const FIRST_READ_DAY_COUNT = 7;

export interface ShiftOffer {
  shiftKm: number;
  rideIds: string[];
  chargeIds: string[];
  /** Where the last of the rides would end. */
  endOdometerKm: number;
}

/** Reads more days at each attempt, so that the cost follows the length of the chain and not that of the history. */
async function loadChainedEvents(
  reader: Reader,
  where: Filter<TimelineEvent>,
  position: TimelineEvent,
  anchorKm: number,
): Promise<TimelineEvent[]> {
  const [last] = await reader.listRows('timeline', {
    columns: INDEXED_EVENT_COLUMNS,
    where: { vehicleId: position.vehicleId, odometerKm: { not: null } },
    ...NEWEST_FIRST,
    limit: 1,
  });
  let events = [position];
  let range = { from: position.localDate, to: addDays(position.localDate, FIRST_READ_DAY_COUNT) };
  for (;;) {
    const rows = await reader.listRows('timeline', { where: { ...where, localDate: matchRange(range) } });
    events = sortTimeline(events.concat(rows));
    const chain = findEventChain(events.slice(events.indexOf(position) + 1), anchorKm);
    if (chain.isComplete || !last || last.localDate <= range.to) return chain.events;
    range = { from: addDays(range.to, 1), to: addDays(range.to, 2 * countDays(range)) };
  }
}

/**
 * A ride that was moved past other odometer values, and did not keep its own, is an insertion where it moved back to,
 * or a removal where it moved on from. Returns null for any other change.
 */
async function findMove(reader: Reader, { previous, current }: RideChange): Promise<RideChange | null> {
  if (!previous || !current || previous.at === current.at) return null;
  if (current.startOdometerKm !== null && current.startOdometerKm === previous.startOdometerKm) return null;
  const [before, after] = await Promise.all(
    [previous, current].map((ride) => loadVehicleState(reader, ride.vehicleId, createRideEvent(ride))),
  );
  if (before?.odometerEvent?.id === after?.odometerEvent?.id) return null;
  return current.at < previous.at ? { previous: null, current } : { previous, current: null };
}

/** After `storedChange` was stored, finds the later rides whose odometers ran on from the old value. */
export function readShiftOffer(logbook: Logbook, storedChange: RideChange): Promise<ShiftOffer | null> {
  return logbook.runRead(async (reader) => {
    const change = (await findMove(reader, storedChange)) ?? storedChange;
    const position = createRideEvent(change.previous ?? change.current);
    const startKm =
      position.startOdometerKm ?? (await loadVehicleState(reader, position.vehicleId, position)).odometerKm;
    const discontinuity = findDiscontinuity(change, startKm);
    if (!discontinuity) return null;

    // After a removal no id is excluded: a ride that moved on is part of the chain that it left.
    const where = { vehicleId: position.vehicleId, id: { not: change.current?.id } };
    const chain = await loadChainedEvents(reader, where, position, discontinuity.anchorKm);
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
