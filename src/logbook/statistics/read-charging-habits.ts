import type { DateRange } from '@/domain/calendar';
import type { Charge } from '@/domain/charge';
import type { ChargeGroup } from '@/domain/statistics/charge-groups';
import { computeChargingHabits, type ChargingHabits, type LevelHistogram } from '@/domain/statistics/charging-habits';
import type { PeriodStatistics } from '@/domain/statistics/statistics';

import type { Logbook } from '../logbook';
import type { Filter, Reader } from '../repository';
import { matchRange } from '../rows';

interface ChargeScope {
  vehicleIds: readonly string[];
  range: DateRange;
}

export function getChargeScope({ vehicles, range }: PeriodStatistics): ChargeScope {
  return { vehicleIds: vehicles.map(({ vehicle }) => vehicle.id), range };
}

export function loadChargeGroups(reader: Reader, where: Filter<Charge>): Promise<ChargeGroup[]> {
  return reader.aggregateRows('charges', {
    where,
    groupBy: ['locationLabel', 'isHome', 'pricePerKwh', 'isTotalStated'],
    measures: {
      chargeCount: ['count', 'energyKwh'],
      knownCostCount: ['count', 'totalCost'],
      energyKwh: ['sum', 'energyKwh'],
      kwhWithCost: ['sum', 'energyKwh', { totalCost: { not: null } }],
      fees: ['sum', 'fees'],
      totalCost: ['sum', 'totalCost'],
    },
  });
}

async function loadLevelHistogram(
  reader: Reader,
  where: Filter<Charge>,
  column: 'startPct' | 'endPct',
): Promise<LevelHistogram> {
  const bins = await reader.aggregateRows('charges', {
    where,
    groupBy: [column],
    measures: { chargeCount: ['count', column] },
  });
  return bins.flatMap(({ [column]: levelPct, chargeCount }) => (levelPct === null ? [] : { levelPct, chargeCount }));
}

export function readChargingHabits(logbook: Logbook, { vehicleIds, range }: ChargeScope): Promise<ChargingHabits> {
  const where = { vehicleId: { in: vehicleIds }, localDate: matchRange(range) };
  return logbook.runRead(async (reader) =>
    computeChargingHabits(
      await loadChargeGroups(reader, where),
      await loadLevelHistogram(reader, where, 'startPct'),
      await loadLevelHistogram(reader, where, 'endPct'),
    ),
  );
}
