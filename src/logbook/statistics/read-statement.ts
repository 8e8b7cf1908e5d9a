import type { DateRange } from '@/domain/calendar';
import { getDisplayRange, getPeriodRange, type Period } from '@/domain/period';
import { getLocationKey, summarizeLocations, type LocationSummary } from '@/domain/statistics/charge-groups';
import { buildStatement, type Statement } from '@/domain/statistics/statement';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import { getRow, loadSettings, matchRange } from '../rows';
import { loadChargeGroups } from './read-charging-habits';

export interface StatementQuery {
  vehicleId: string;
  period: Period;
  /** Results of `getLocationKey`. Null includes every location. */
  locationKeys: readonly string[] | null;
}

export interface VehicleStatement extends Statement {
  vehicle: Vehicle;
  range: DateRange;
  /** Every location with a charge in `range`, included or not. */
  locations: (LocationSummary & { isIncluded: boolean })[];
}

export function readStatement(
  logbook: Logbook,
  { vehicleId, period, locationKeys }: StatementQuery,
): Promise<VehicleStatement> {
  const isIncluded = (key: string): boolean => locationKeys?.includes(key) ?? true;
  return logbook.runRead(async (reader) => {
    const { currency } = await loadSettings(reader);
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const today = getToday(logbook);
    const where = { vehicleId, localDate: matchRange(getPeriodRange(period, today)) };
    const locations = summarizeLocations(await loadChargeGroups(reader, where));
    const charges = await reader.listRows('charges', { where });
    const chargeDates = charges.map((charge) => charge.localDate);
    const includedCharges = charges.filter((charge) => isIncluded(getLocationKey(charge)));
    return {
      ...buildStatement(includedCharges, currency),
      vehicle,
      range: getDisplayRange(period, today, chargeDates),
      locations: locations.map((location) => ({ ...location, isIncluded: isIncluded(location.key) })),
    };
  });
}
