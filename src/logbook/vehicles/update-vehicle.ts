import { buildCharge, getChargeFacts } from '@/domain/charge';
import { buildRide, getRideFacts } from '@/domain/ride';
import { getUsableKwh, vehicleSchema, type Vehicle } from '@/domain/vehicle';

import { matchCurrentBattery } from '../battery/load-capacity-series';
import { putCharges } from '../charges/save-charge';
import type { Logbook } from '../logbook';
import { putReading, type ReadingInput } from '../readings/save-reading';
import type { Writer } from '../repository';
import { getRow, loadSettings } from '../rows';

export interface VehicleUpdate {
  id: string;
  changes: Partial<
    Omit<Vehicle, 'id' | 'formerBatteries' | 'formerHealths' | 'isArchived' | 'createdAt' | 'updatedAt'>
  >;
  /** Why the usable capacity changed. A `replacement`, the default, leaves past energies as they are. */
  capacityChange?: 'replacement' | 'correction';
  reading?: Omit<ReadingInput, 'vehicleId' | 'moment'>;
}

async function recalculateEnergies(writer: Writer, vehicle: Vehicle): Promise<void> {
  const { currency } = await loadSettings(writer);
  const onCurrentBattery = matchCurrentBattery(vehicle);
  const rides = await writer.listRows('rides', { where: { ...onCurrentBattery, isEnergyMeasured: false } });
  await writer.putRows(
    'rides',
    rides.map((ride) => buildRide(ride, getRideFacts(ride), vehicle)),
  );

  const charges = await writer.listRows('charges', { where: { ...onCurrentBattery, isEnergyEstimated: true } });
  await putCharges(
    writer,
    charges.map((charge) => buildCharge(charge, getChargeFacts(charge), vehicle, currency)),
  );
}

export function updateVehicle(
  logbook: Logbook,
  { id, changes, capacityChange = 'replacement', reading }: VehicleUpdate,
): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const now = logbook.getNow();
    const stored = await getRow(writer, 'vehicles', id);
    const vehicle = vehicleSchema.parse({ ...stored, ...changes, updatedAt: now });
    const hasCapacityChanged = getUsableKwh(vehicle) !== getUsableKwh(stored);
    if (hasCapacityChanged && capacityChange === 'replacement') {
      vehicle.formerBatteries.push({ replacedAt: now, usableKwh: getUsableKwh(stored) });
    }
    if (vehicle.healthPct !== stored.healthPct) {
      vehicle.formerHealths.push({ replacedAt: now, healthPct: stored.healthPct });
    }
    await writer.putRows('vehicles', [vehicle]);
    if (hasCapacityChanged && capacityChange === 'correction') await recalculateEnergies(writer, vehicle);
    if (reading) await putReading(writer, { ...reading, vehicleId: id, moment: null }, now);
  });
}
