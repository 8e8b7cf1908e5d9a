import { useState } from 'react';

import type { Moment } from '@/domain/moment';
import type { VehicleState } from '@/domain/timeline/state';
import type { EntryContext } from '@/logbook/entry-context';
import type { Logbook } from '@/logbook/logbook';
import { readPriorState, type EntryDraft } from '@/logbook/timeline/read-prior-state';
import { useRead } from '@/state/use-read';

/** Skips the read while the date is untouched, because the form's context holds that state already. */
async function readStateAtChosenMoment(logbook: Logbook, draft: EntryDraft): Promise<VehicleState | null> {
  return draft.moment && readPriorState(logbook, draft);
}

/** The odometer and battery level that held at the moment chosen in a form. */
export function usePriorState(context: EntryContext<unknown>): {
  priorState: VehicleState;
  setMoment(moment: Moment | null): void;
} {
  const [moment, setMoment] = useState<Moment | null>(null);
  const { data } = useRead(readStateAtChosenMoment, { id: context.id, vehicleId: context.vehicle.id, moment });
  return { priorState: data ?? context.priorState, setMoment };
}
