import { buildJobExpense } from '@/domain/expense';
import { forEachBatch, ignoreProgress, scaleProgress } from '@/domain/progress';
import type { Vehicle } from '@/domain/vehicle';
import type { ImportRecord } from '@/formats/import/records/record';

import { putCharges } from '../charges/save-charge';
import { allocateSequences, syncLinkedExpenses } from '../entries';
import type { Logbook } from '../logbook';
import type { Reader } from '../repository';
import { getRow, loadSettings } from '../rows';
import { buildRows, type AssignedRecord } from './build-rows';
import { findStoredRecords, type VehicleIds } from './find-stored';
import { createImportId, createRecordId } from './import-id';
import { loadLocationResolver } from './locations';

export interface ImportPlan {
  /** Every record of the file, oldest first. */
  records: readonly ImportRecord[];
  vehicleIds: VehicleIds;
}

export interface ImportReceipt {
  importId: string;
  recordCount: number;
}

async function loadVehiclesByKey(reader: Reader, vehicleIds: VehicleIds): Promise<Map<string, Vehicle>> {
  const vehicles = new Map<string, Vehicle>();
  for (const [key, id] of vehicleIds) if (id !== null) vehicles.set(key, await getRow(reader, 'vehicles', id));
  return vehicles;
}

/** Adds the records of `plan` that have a vehicle and are not stored yet, so a repeated call adds nothing. */
export function importRecords(
  logbook: Logbook,
  { records, vehicleIds }: ImportPlan,
  reportProgress = ignoreProgress,
): Promise<ImportReceipt> {
  return logbook.runTransaction(async (writer) => {
    const { currency } = await loadSettings(writer);
    const vehicles = await loadVehiclesByKey(writer, vehicleIds);
    const resolveLocation = await loadLocationResolver(writer);
    const storedRecords = await findStoredRecords(writer, records, vehicleIds, scaleProgress(reportProgress, 0, 0.1));
    const newRecords = records.flatMap((record) => {
      const vehicle = vehicles.get(record.vehicle.key);
      return vehicle && !storedRecords.has(record) ? { record, vehicle } : [];
    });
    const firstSequence = await allocateSequences(writer, newRecords.length);
    const importId = createImportId(firstSequence);

    function assignEntry({ moment, content }: ImportRecord, vehicle: Vehicle, index: number): AssignedRecord {
      const id = createRecordId(importId, index);
      return { entry: { id, vehicleId: vehicle.id, sequence: firstSequence + index, ...moment }, vehicle, content };
    }

    async function writeBatch(batch: typeof newRecords, startIndex: number): Promise<void> {
      const assigned = batch.map(({ record, vehicle }, index) => assignEntry(record, vehicle, startIndex + index));
      const { charges, ...rows } = buildRows(assigned, currency, resolveLocation);
      for (const table of ['rides', 'readings', 'jobs', 'expenses'] as const) await writer.putRows(table, rows[table]);
      await putCharges(writer, charges);
      await syncLinkedExpenses(writer, rows.jobs, buildJobExpense);
    }

    await forEachBatch(newRecords, writeBatch, scaleProgress(reportProgress, 0.1, 1));
    return { importId, recordCount: newRecords.length };
  });
}
