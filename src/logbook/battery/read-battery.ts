import { suggestChargingLossPct } from '@/domain/battery/charging-loss';
import { countFullCycles, type Throughput } from '@/domain/battery/cycles';
import { findFade, suggestHealthPct, type Fade } from '@/domain/battery/fade';
import { getCapacityTrend, type CapacityTrend } from '@/domain/battery/trend';
import type { Charge } from '@/domain/charge';
import type { Vehicle } from '@/domain/vehicle';

import type { Logbook } from '../logbook';
import type { Filter, Reader } from '../repository';
import { getRow } from '../rows';
import { loadCapacitySeries, matchCurrentBattery } from './load-capacity-series';

const HAS_BOTH_LEVELS: Filter<Charge> = { startPct: { not: null }, endPct: { not: null } };

/** Describes the battery that is fitted now. */
export interface BatteryReport {
  vehicle: Vehicle;
  cycleCount: number;
  /** Empty with fewer than three metered charges. */
  trends: CapacityTrend[];
  /** Null when the charges show no clear trend. */
  fade: Fade | null;
  suggestedHealthPct: number | null;
  suggestedLossPct: number | null;
}

async function loadThroughput(reader: Reader, vehicle: Vehicle): Promise<Throughput> {
  const where = matchCurrentBattery(vehicle);
  const [rides] = await reader.aggregateRows('rides', { where, measures: { energyWh: ['sum', 'energyWh'] } });
  const [charges] = await reader.aggregateRows('charges', {
    where,
    measures: {
      startPct: ['sum', 'startPct', HAS_BOTH_LEVELS],
      endPct: ['sum', 'endPct', HAS_BOTH_LEVELS],
      kwhWithLevels: ['sum', 'energyKwh', HAS_BOTH_LEVELS],
      totalKwh: ['sum', 'energyKwh'],
    },
  });
  return {
    rideEnergyWh: rides?.energyWh ?? 0,
    addedPct: charges ? charges.endPct - charges.startPct : 0,
    otherChargesKwh: charges ? charges.totalKwh - charges.kwhWithLevels : 0,
  };
}

export async function loadBatteryReport(reader: Reader, vehicle: Vehicle): Promise<BatteryReport> {
  const series = await loadCapacitySeries(reader, vehicle);
  const trends = series.map(getCapacityTrend);
  const fade = findFade(series);
  return {
    vehicle,
    cycleCount: countFullCycles(vehicle, await loadThroughput(reader, vehicle)),
    trends,
    fade,
    suggestedHealthPct: fade && suggestHealthPct(vehicle, fade),
    suggestedLossPct: suggestChargingLossPct(vehicle, trends),
  };
}

export function readBatteryReport(logbook: Logbook, vehicleId: string): Promise<BatteryReport> {
  return logbook.runRead(async (reader) => loadBatteryReport(reader, await getRow(reader, 'vehicles', vehicleId)));
}
