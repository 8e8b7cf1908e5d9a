import { addDays } from '@/domain/calendar';
import { buildCharge, UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { createLocalMoment } from '@/domain/moment';
import { getRangeKm } from '@/domain/range/estimate';
import { buildRangeModel, estimateRange } from '@/domain/range/model';
import { buildRide, UNKNOWN_RIDE_FACTS } from '@/domain/ride';
import { VEHICLE_DEFAULTS } from '@/domain/vehicle';

import { VEHICLE_ID } from '../support/logbook';

export const TODAY = '2026-06-15';

/** Defaults to a 0.5 kWh e-bike with no rated range. */
export function buildVehicle(fields = {}) {
  const identity = { id: VEHICLE_ID, name: 'Commuter', createdAt: 0, updatedAt: 0 };
  return { ...VEHICLE_DEFAULTS, ...identity, type: 'ebike', capacityKwh: 0.5, ...fields };
}

export function repeatItem(count, item) {
  return Array.from({ length: count }, () => item);
}

/** An item without a `date` is dated by its index: one a day, with the last on the day before `TODAY`. */
function buildEntry(items, index) {
  const date = items[index].date ?? addDays(TODAY, index - items.length);
  return { id: `entry-${index}`, vehicleId: VEHICLE_ID, sequence: index + 1, ...createLocalMoment(date, null) };
}

export function buildRides(vehicle, items) {
  return items.map((facts, index) => buildRide(buildEntry(items, index), { ...UNKNOWN_RIDE_FACTS, ...facts }, vehicle));
}

export function buildCharges(vehicle, items) {
  return items.map((facts, index) =>
    buildCharge(buildEntry(items, index), { ...UNKNOWN_CHARGE_FACTS, ...facts }, vehicle, 'EUR'),
  );
}

export function buildModel({ rides = [], charges = [], today = TODAY, ...fields }) {
  const vehicle = buildVehicle(fields);
  const records = { rides: buildRides(vehicle, rides), charges: buildCharges(vehicle, charges) };
  return buildRangeModel({ vehicle, ...records, correctionInstants: [] }, today);
}

/** The estimates in the usual conditions, with `changes` applied. */
export function getEstimates(model, changes = {}) {
  return estimateRange(model, { ...model.usualConditions, ...changes });
}

export function getFullRangeKm(model, changes = {}) {
  return getRangeKm(getEstimates(model, changes).headline, 100);
}

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
