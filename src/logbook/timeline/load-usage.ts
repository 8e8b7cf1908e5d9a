import { isInRange, type DateRange, type LocalDate } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import { isRepresentative, selectEfficiency, type Efficiency, type EfficiencySample } from '@/domain/efficiency';
import { findBatteryLegs, findPlugLegs, type Leg } from '@/domain/legs';
import type { Instant } from '@/domain/moment';
import { spreadGaps } from '@/domain/timeline/odometer-trace';
import type { Vehicle } from '@/domain/vehicle';

import type { Reader } from '../repository';
import { matchRange, NEWEST_FIRST } from '../rows';
import { loadOdometerTrace } from './load-odometer-trace';

/** Charges read before a range, to start its first leg and to establish the usual consumption. */
const CONTEXT_CHARGE_COUNT = 20;

/** How far one vehicle went in a range of dates, and on how much energy. */
export interface Usage {
  /** Rides plus unlogged distance. */
  distanceKm: number;
  unloggedKm: number;
  /** Sums to `distanceKm`. Days without distance are absent, and the keys are not sorted. */
  kmByDate: Map<LocalDate, number>;
  efficiency: Efficiency | null;
}

export async function loadCorrectionInstants(reader: Reader, vehicleId: string): Promise<Instant[]> {
  const corrections = await reader.listRows('readings', {
    where: { vehicleId, kind: 'correction', odometerKm: { not: null } },
  });
  return corrections.map((correction) => correction.at);
}

async function loadLegs(reader: Reader, vehicle: Vehicle, range: DateRange): Promise<{ levels: Leg[]; plug: Leg[] }> {
  const vehicleId = vehicle.id;
  const charges = [
    ...(await reader.listRows('charges', {
      where: { vehicleId, localDate: { lt: range.from } },
      ...NEWEST_FIRST,
      limit: CONTEXT_CHARGE_COUNT,
    })),
    ...(await reader.listRows('charges', { where: { vehicleId, localDate: matchRange(range) } })),
  ];
  const correctionInstants = await loadCorrectionInstants(reader, vehicleId);
  const endsInRange = (leg: Leg): boolean => isInRange(leg.localDate, range);
  return {
    levels: findBatteryLegs(vehicle, charges, correctionInstants).filter(endsInRange),
    plug: findPlugLegs(vehicle, charges, correctionInstants).filter(endsInRange),
  };
}

export async function loadUsage(reader: Reader, vehicle: Vehicle, range: DateRange): Promise<Usage> {
  const { gaps, rideDays } = await loadOdometerTrace(reader, vehicle.id, range);

  const kmByDate = spreadGaps(gaps, range);
  const unloggedKm = sumBy([...kmByDate.values()], (dailyKm) => dailyKm);
  for (const day of rideDays) kmByDate.set(day.localDate, (kmByDate.get(day.localDate) ?? 0) + day.distanceKm);
  const distanceKm = unloggedKm + sumBy(rideDays, (day) => day.distanceKm);

  const rides = rideDays
    .filter((day) => day.kmWithEnergy > 0)
    .map(({ localDate, energyWh, kmWithEnergy }): EfficiencySample => ({
      localDate,
      energyWh,
      distanceKm: kmWithEnergy,
    }));
  const legs = isRepresentative(rides, distanceKm) ? { levels: [], plug: [] } : await loadLegs(reader, vehicle, range);
  const efficiency = selectEfficiency({ rides, ...legs });
  return { distanceKm, unloggedKm, kmByDate, efficiency };
}
