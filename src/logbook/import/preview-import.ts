import { forEachBatch, ignoreProgress, scaleProgress } from '@/domain/progress';
import type { Vehicle } from '@/domain/vehicle';
import { foldText } from '@/formats/import/cells/text';
import { listOpenQuestions, type Answers, type Findings } from '@/formats/import/questions';
import { readRecords } from '@/formats/import/records/read-records';
import type { FileVehicle, ImportRecord, SkippedRow } from '@/formats/import/records/record';
import { summarizeRecords, type ImportSummary } from '@/formats/import/records/summary';
import type { Table } from '@/formats/import/tables/table';

import type { Logbook } from '../logbook';
import { readSettings } from '../settings';
import { readVehicles } from '../vehicles/read-vehicles';
import { findStoredRecords, type VehicleIds } from './find-stored';
import type { ImportPlan } from './import-records';

export interface ImportRequest {
  tables: readonly Table[];
  answers: Answers;
  vehicleChoices: VehicleIds;
  /** The vehicle from whose screen the import was started. */
  originVehicleId?: string;
}

export interface ImportPreview extends ImportPlan {
  findings: Findings;
  /** False while a question has no answer, and the rest of the preview is provisional. */
  hasAllAnswers: boolean;
  /** The `records` that importing would add. */
  newRecords: ImportRecord[];
  summary: ImportSummary;
  skipped: SkippedRow[];
}

/** Infers a vehicle from where the import was started, from its name, or from being the only one. */
function inferVehicle(
  { key, label }: FileVehicle,
  isOnlyInFile: boolean,
  vehicles: Vehicle[],
  originVehicleId: string | undefined,
): Vehicle | undefined {
  const origin = vehicles.find((vehicle) => vehicle.id === originVehicleId);
  if (origin && isOnlyInFile) return origin;
  const candidates =
    label === null && isOnlyInFile ? vehicles : vehicles.filter((vehicle) => foldText(vehicle.name) === key);
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** A file vehicle that is neither chosen nor inferred has no entry in the result. */
function assignVehicles(fileVehicles: FileVehicle[], vehicles: Vehicle[], request: ImportRequest): VehicleIds {
  const vehicleIds = new Map<string, string | null>();
  for (const fileVehicle of fileVehicles) {
    const choice = request.vehicleChoices.get(fileVehicle.key);
    // The id of a new vehicle is chosen before its form is saved, and the form can be abandoned.
    const vehicle =
      vehicles.find(({ id }) => id === choice) ??
      inferVehicle(fileVehicle, fileVehicles.length === 1, vehicles, request.originVehicleId);
    if (choice === null) vehicleIds.set(fileVehicle.key, null);
    else if (vehicle) vehicleIds.set(fileVehicle.key, vehicle.id);
  }
  return vehicleIds;
}

/** Works out what importing `request` would add and skip. It writes nothing. */
export async function previewImport(
  logbook: Logbook,
  request: ImportRequest,
  reportProgress = ignoreProgress,
): Promise<ImportPreview> {
  const { tables, answers } = request;
  await reportProgress(0);
  const { currency } = await readSettings(logbook);
  const options = { currency, answers, now: logbook.getNow() };
  const { records, skipped, findings } = await readRecords(tables, options, scaleProgress(reportProgress, 0, 0.7));
  const vehicleIds = assignVehicles([...findings.vehicles.values()], await readVehicles(logbook), request);
  const storedRecords = await logbook.runRead((reader) =>
    findStoredRecords(reader, records, vehicleIds, scaleProgress(reportProgress, 0.7, 0.95)),
  );

  const newRecords: ImportRecord[] = [];
  function classifyRecord(record: ImportRecord): void {
    const { sheet, line, vehicle } = record;
    if (vehicleIds.get(vehicle.key) === null) skipped.push({ sheet, line, reason: 'vehicleExcluded' });
    else if (storedRecords.has(record)) skipped.push({ sheet, line, reason: 'duplicate' });
    else newRecords.push(record);
  }
  await forEachBatch(records, (batch) => batch.forEach(classifyRecord), scaleProgress(reportProgress, 0.95, 1));

  return {
    records,
    vehicleIds,
    findings,
    hasAllAnswers: vehicleIds.size === findings.vehicles.size && listOpenQuestions(findings, answers).length === 0,
    newRecords,
    summary: summarizeRecords(newRecords, currency),
    skipped,
  };
}
