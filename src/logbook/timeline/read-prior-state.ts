import type { EntryInput } from '@/domain/entry';
import { createMomentAt, pickMoment, type Instant } from '@/domain/moment';
import type { TimelinePosition } from '@/domain/timeline/order';
import type { VehicleState } from '@/domain/timeline/state';

import type { Logbook } from '../logbook';
import type { Reader } from '../repository';
import { loadVehicleState } from './load-state';

/** An entry as a form holds it. Its odometer positions it within its day when it has no time. */
export type EntryDraft = EntryInput & Pick<TimelinePosition, 'odometerKm' | 'startOdometerKm' | 'distanceKm'>;

export async function loadPriorState(reader: Reader, draft: EntryDraft, now: Instant): Promise<VehicleState> {
  const [stored] = await reader.listRows('timeline', { where: { id: draft.id } });
  const moment = pickMoment(draft.moment ?? stored ?? createMomentAt(now));
  return loadVehicleState(reader, draft.vehicleId, {
    ...draft,
    ...moment,
    sequence: stored?.sequence ?? Number.MAX_SAFE_INTEGER,
  });
}

/** The odometer and battery level that held just before `draft`. */
export function readPriorState(logbook: Logbook, draft: EntryDraft): Promise<VehicleState> {
  return logbook.runRead((reader) => loadPriorState(reader, draft, logbook.getNow()));
}
