import { UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { createLocalMoment } from '@/domain/moment';
import { UNKNOWN_RIDE_FACTS } from '@/domain/ride';
import { saveCharge } from '@/logbook/charges/save-charge';
import { saveReading } from '@/logbook/readings/save-reading';
import { saveRide } from '@/logbook/rides/save-ride';
import { getRow } from '@/logbook/rows';
import { loadVehicleState } from '@/logbook/timeline/load-state';
import { addVehicle } from '@/logbook/vehicles/add-vehicle';
import { openSqliteRepository } from '@/sqlite/repository';

import { createMemoryRepository } from './memory-repository';
import { createSqlJsDriver } from './sql-js-driver';

export const VEHICLE_ID = 'vehicle';

/** Parses `YYYY-MM-DD HH:mm` or `YYYY-MM-DD` in the process time zone. Returns null without `text`. */
export function parseMoment(text) {
  if (!text) return null;
  const [date, time = null] = text.split(' ');
  return createLocalMoment(date, time);
}

/** A logbook with sequential ids and a clock that moves only through `setNow`. */
export function createTestLogbook({ now = '2026-06-15 12:00', repository = createMemoryRepository() } = {}) {
  let instant = parseMoment(now).at;
  let idCount = 0;
  return {
    ...repository,
    getNow: () => instant,
    createId: () => `id-${(idCount += 1)}`,
    setNow(text) {
      instant = parseMoment(text).at;
    },
  };
}

export async function createSqliteLogbook(options = {}) {
  const driver = await createSqlJsDriver();
  return { ...createTestLogbook({ ...options, repository: await openSqliteRepository(driver) }), driver };
}

/** Defaults to a 0.5 kWh e-bike at 1,200 km and 100%. */
export async function addTestVehicle(logbook, { odometerKm = 1200, batteryPct = 100, ...fields } = {}) {
  const input = { id: VEHICLE_ID, name: 'Commuter', type: 'ebike', capacityKwh: 0.5, ...fields };
  await addVehicle(logbook, input, { odometerKm, batteryPct });
  return logbook.runRead((reader) => getRow(reader, 'vehicles', input.id));
}

/** Adds `id`, `vehicleId` and `moment` to `fields`. `when` is parsed by `parseMoment`. */
export function buildEntryInput(logbook, { when = undefined, ...fields }) {
  return { id: logbook.createId(), vehicleId: VEHICLE_ID, moment: parseMoment(when), ...fields };
}

export function logRide(logbook, fields) {
  return saveRide(logbook, buildEntryInput(logbook, { ...UNKNOWN_RIDE_FACTS, ...fields }));
}

export function logCharge(logbook, fields) {
  return saveCharge(logbook, buildEntryInput(logbook, { ...UNKNOWN_CHARGE_FACTS, ...fields }));
}

export async function logReading(logbook, fields) {
  const input = buildEntryInput(logbook, { kind: 'update', odometerKm: null, batteryPct: null, ...fields });
  await saveReading(logbook, input);
  return input;
}

export function readState(logbook, vehicleId = VEHICLE_ID) {
  return logbook.runRead((reader) => loadVehicleState(reader, vehicleId));
}

export function readRows(logbook, table, query = { orderBy: ['id'] }) {
  return logbook.runRead((reader) => reader.listRows(table, query));
}
