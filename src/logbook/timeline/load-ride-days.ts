import type { DateRange, LocalDate } from '@/domain/calendar';

import type { Reader } from '../repository';
import { matchRange } from '../rows';

export interface RideDay {
  localDate: LocalDate;
  /** Rides with no odometer. */
  unmeteredRideCount: number;
  distanceKm: number;
  energyWh: number;
  /** The distance of the rides whose energy is known. */
  kmWithEnergy: number;
  minOdometerKm: number | null;
  maxOdometerKm: number | null;
}

export function loadRideDays(reader: Reader, vehicleId: string, range: DateRange): Promise<RideDay[]> {
  return reader.aggregateRows('rides', {
    where: { vehicleId, localDate: matchRange(range) },
    groupBy: ['localDate'],
    measures: {
      unmeteredRideCount: ['count', 'distanceKm', { endOdometerKm: null }],
      distanceKm: ['sum', 'distanceKm'],
      energyWh: ['sum', 'energyWh'],
      kmWithEnergy: ['sum', 'distanceKm', { energyWh: { not: null } }],
      minOdometerKm: ['min', 'startOdometerKm'],
      maxOdometerKm: ['max', 'endOdometerKm'],
    },
  });
}
