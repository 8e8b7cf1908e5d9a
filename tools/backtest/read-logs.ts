import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';

import { localDateSchema } from '@/domain/calendar';
import { getTemperatureBand, MODES } from '@/domain/conditions';
import { createLocalMoment } from '@/domain/moment';
import { buildRide, UNKNOWN_RIDE_FACTS } from '@/domain/ride';
import { VEHICLE_DEFAULTS, vehicleSchema, type Vehicle } from '@/domain/vehicle';

import type { LogRow, RideLog } from './score';

const vehiclesSchema = z.record(z.string(), vehicleSchema.pick({ type: true, capacityKwh: true, ratedRangeKm: true }));

const optionalNumberSchema = z.number().nullable().default(null);
const csvRowSchema = z.object({
  date: localDateSchema,
  distance_km: z.number().positive(),
  start_pct: optionalNumberSchema,
  end_pct: optionalNumberSchema,
  energy_wh: optionalNumberSchema,
  temperature_c: optionalNumberSchema,
  wet: optionalNumberSchema,
  mode: z.enum(MODES).nullable().default(null),
  true_drop_pct: optionalNumberSchema,
  window: optionalNumberSchema,
});

function parseFileContent<Output>(path: string, schema: z.ZodType<Output>, content: unknown): Output {
  const result = schema.safeParse(content);
  if (!result.success) throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function buildLogRow(row: z.infer<typeof csvRowSchema>, index: number, vehicle: Vehicle): LogRow {
  const entry = { id: String(index), vehicleId: vehicle.id, sequence: index + 1, ...createLocalMoment(row.date, null) };
  const facts = {
    ...UNKNOWN_RIDE_FACTS,
    distanceKm: row.distance_km,
    startPct: row.start_pct,
    endPct: row.end_pct,
    // The app stores no negative energy: a ride that gained charge has an unknown one.
    measuredWh: row.energy_wh !== null && row.energy_wh >= 0 ? row.energy_wh : null,
    mode: row.mode,
    temperatureBand: row.temperature_c === null ? null : getTemperatureBand(row.temperature_c),
    hasWindOrRain: row.wet === null ? null : row.wet === 1,
  };
  return { ride: buildRide(entry, facts, vehicle), trueDropPct: row.true_drop_pct ?? 0, windowId: row.window };
}

function readRows(path: string, vehicle: Vehicle): LogRow[] {
  const { data } = Papa.parse(readFileSync(path, 'utf8'), { header: true, dynamicTyping: true, skipEmptyLines: true });
  return parseFileContent(path, z.array(csvRowSchema), data).map((row, index) => buildLogRow(row, index, vehicle));
}

/** Reads `vehicles.json` in `directory`, and `NAME.rides.csv` for each vehicle that has one. */
export function readLogs(directory: string): RideLog[] {
  const vehiclesPath = join(directory, 'vehicles.json');
  const vehicles = parseFileContent(vehiclesPath, vehiclesSchema, JSON.parse(readFileSync(vehiclesPath, 'utf8')));
  return Object.entries(vehicles).flatMap(([name, fields]) => {
    const vehicle = { ...VEHICLE_DEFAULTS, ...fields, id: name, name, createdAt: 0, updatedAt: 0 };
    const ridesPath = join(directory, `${name}.rides.csv`);
    return existsSync(ridesPath) ? [{ vehicle, rows: readRows(ridesPath, vehicle) }] : [];
  });
}
