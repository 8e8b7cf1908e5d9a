import { useState } from 'react';

import type { Moment } from '@/domain/moment';
import type { VehicleState } from '@/domain/timeline/state';
import type { EntryContext } from '@/logbook/entry-context';
import { readPriorState } from '@/logbook/timeline/read-prior-state';
import { useRead } from '@/state/use-read';

/** The odometer and battery level that held at the moment chosen in a form. */
export function usePriorState(context: EntryContext<unknown>): {
  priorState: VehicleState;
  setMoment(moment: Moment | null): void;
} {
  const [moment, setMoment] = useState<Moment | null>(null);
  const { data } = useRead(readPriorState, { id: context.id, vehicleId: context.vehicle.id, moment });
  return { priorState: data ?? context.priorState, setMoment };
}
