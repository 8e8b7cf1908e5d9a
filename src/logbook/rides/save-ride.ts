import type { EntryInput } from '@/domain/entry';
import { buildRide, rideSchema, type Ride, type RideFacts } from '@/domain/ride';

import { resolveEntry } from '../entries';
import type { Logbook } from '../logbook';
import { getRow } from '../rows';

export type RideInput = EntryInput & RideFacts;

export function saveRide(logbook: Logbook, input: RideInput): Promise<Ride> {
  return logbook.runTransaction(async (writer) => {
    const vehicle = await getRow(writer, 'vehicles', input.vehicleId);
    const entry = await resolveEntry(writer, 'rides', input, logbook.getNow());
    const ride = rideSchema.parse(buildRide(entry, input, vehicle));
    await writer.putRows('rides', [ride]);
    return ride;
  });
}
