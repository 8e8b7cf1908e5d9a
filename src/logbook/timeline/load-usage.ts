import { isInRange, type DateRange } from '@/domain/calendar';
import { isRepresentative, selectEfficiency, type Efficiency, type EfficiencySample } from '@/domain/efficiency';
import { findLegs, type Leg, type Legs } from '@/domain/legs';
import type { Instant } from '@/domain/moment';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';
import { hasRows, matchRange, NEWEST_FIRST } from '../rows';
import { loadDistance, type Distance } from './load-distance';

/** Charges read before a range, to start its first leg and to establish the usual consumption. */
const CONTEXT_CHARGE_COUNT = 20;
const NO_LEGS: Legs = { levels: [], plug: [] };

/** How far one vehicle went in a range of dates, and on how much energy. */
export interface Usage extends Distance {
  efficiency: Efficiency | null;
}

export async function loadCorrectionInstants(reader: Reader, vehicleId: string): Promise<Instant[]> {
  const corrections = await reader.listRows('readings', {
    columns: ['at'],
    where: { vehicleId, kind: 'correction', odometerKm: { not: null } },
  });
  return corrections.map((correction) => correction.at);
}

async function loadLegs(reader: Reader, vehicle: Vehicle, range: DateRange): Promise<Legs> {
  const vehicleId = vehicle.id;
  const where = { vehicleId, localDate: matchRange(range) };
  if (!(await hasRows(reader, 'charges', { ...where, odometerKm: { not: null } }))) return NO_LEGS;

  const charges = [
    ...(await reader.listRows('charges', {
      where: { vehicleId, localDate: { lt: range.from } },
      ...NEWEST_FIRST,
      limit: CONTEXT_CHARGE_COUNT,
    })),
    ...(await reader.listRows('charges', { where })),
  ];
  const { levels, plug } = findLegs(vehicle, charges, await loadCorrectionInstants(reader, vehicleId));
  const endsInRange = (leg: Leg): boolean => isInRange(leg.localDate, range);
  return { levels: levels.filter(endsInRange), plug: plug.filter(endsInRange) };
}

export async function loadUsage(reader: Reader, vehicle: Vehicle, range: DateRange): Promise<Usage> {
  const { rideDays, ...distance } = await loadDistance(reader, vehicle.id, range);
  const rides = rideDays
    .filter((day) => day.kmWithEnergy > 0)
    .map(({ localDate, energyWh, kmWithEnergy }): EfficiencySample => ({
      localDate,
      energyWh,
      distanceKm: kmWithEnergy,
    }));
  const legs = isRepresentative(rides, distance.distanceKm) ? NO_LEGS : await loadLegs(reader, vehicle, range);
  return { ...distance, efficiency: selectEfficiency({ rides, ...legs }) };
}
