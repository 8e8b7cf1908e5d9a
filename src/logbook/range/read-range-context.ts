import { getChargeEnergyKwh, UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { buildRangeModel, type RangeModel } from '@/domain/range/model';
import { getPaidPricePerKwh, type ChargingPrice } from '@/domain/range/trip';
import type { Vehicle } from '@/domain/vehicle';

import { getToday, type Logbook } from '../logbook';
import { getRow, loadSettings } from '../rows';
import { loadVehicleState } from '../timeline/load-state';
import { loadVehicles } from '../vehicles/read-vehicles';
import { loadRangeHistory } from './load-range-history';

const FULL_CHARGE = { ...UNKNOWN_CHARGE_FACTS, startPct: 0, endPct: 100 };

export interface RangeContext {
  /** The active vehicles, and the selected one even when it is archived. */
  vehicles: Vehicle[];
  model: RangeModel;
  batteryPct: number | null;
  /** At the default price, or else at the average of the recent charges. Null without either. */
  price: ChargingPrice | null;
}

/** What the range calculator needs. */
export function readRangeContext(logbook: Logbook, vehicleId: string): Promise<RangeContext> {
  return logbook.runRead(async (reader) => {
    const vehicle = await getRow(reader, 'vehicles', vehicleId);
    const history = await loadRangeHistory(reader, vehicle);
    const { currency, defaultPricePerKwh } = await loadSettings(reader);
    const pricePerKwh = defaultPricePerKwh ?? getPaidPricePerKwh(history.charges);
    const fullChargeKwh = getChargeEnergyKwh(FULL_CHARGE, vehicle, logbook.getNow());
    return {
      vehicles: (await loadVehicles(reader)).filter(({ id, isArchived }) => !isArchived || id === vehicleId),
      model: buildRangeModel(history, getToday(logbook)),
      batteryPct: (await loadVehicleState(reader, vehicleId)).batteryPct,
      price: pricePerKwh === null || fullChargeKwh === null ? null : { fullChargeKwh, pricePerKwh, currency },
    };
  });
}
