import { UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { convertToMoney } from '@/domain/money';
import { UNKNOWN_RIDE_FACTS } from '@/domain/ride';
import { saveCharge } from '@/logbook/charges/save-charge';
import { saveExpense } from '@/logbook/expenses/save-expense';
import { updateLocation } from '@/logbook/locations/update-location';
import { saveRide } from '@/logbook/rides/save-ride';
import { completeTask } from '@/logbook/service/save-job';
import { saveTask } from '@/logbook/service/save-task';
import { updateSettings } from '@/logbook/settings';
import { addVehicle } from '@/logbook/vehicles/add-vehicle';
import { DATABASE_NAME } from '@/sqlite/database-port';

import { createSqliteHarness, MS_PER_DAY, START_INSTANT } from './harness';

export const TASK_FIELDS = {
  title: 'Oil the chain',
  dueOdometerKm: 1250,
  dueDate: null,
  repeatKm: 300,
  repeatMonths: null,
  warningKm: null,
  warningDays: null,
  note: null,
};
export const JOB_FIELDS = {
  title: 'Oil the chain',
  category: 'maintenance',
  odometerKm: 1260,
  isOdometerReading: true,
  note: null,
};
export const TARIFF_PRICES = {
  basePricePerKwh: 0.3,
  rates: [{ name: 'Night', pricePerKwh: 0.085, startTime: '00:30', endTime: '05:30', weekdays: [1, 2, 3] }],
  sessionFee: null,
  feePerMinute: null,
};

/** Puts rows in every table, one entry a day over the month before `START_INSTANT`. */
export async function populateLogbook(harness) {
  const { logbook } = harness;
  harness.now = START_INSTANT - 30 * MS_PER_DAY;
  function createEntry(id, vehicleId) {
    harness.now += MS_PER_DAY;
    return { id, vehicleId, moment: null };
  }

  await updateSettings(logbook, { isOnboarded: true, currency: 'GBP' });
  const bike = { id: 'bike', name: 'Commuter', type: 'ebike', capacityKwh: 0.5 };
  const car = {
    id: 'car',
    name: 'Zoë 🚗',
    type: 'car',
    capacityKwh: 50,
    alternative: { kind: 'rate', costPerKm: 0.2 },
  };
  await addVehicle(logbook, bike, { odometerKm: 1200, batteryPct: 100 });
  await addVehicle(logbook, car, { odometerKm: 30_000, batteryPct: 40 });

  const ride = { ...UNKNOWN_RIDE_FACTS, distanceKm: 20, startPct: 100, endPct: 60, hasWindOrRain: true };
  for (const index of [0, 1, 2]) {
    await saveRide(logbook, { ...ride, ...createEntry(`ride-${index}`, 'bike'), startOdometerKm: 1200 + index * 20 });
  }
  const charge = { ...UNKNOWN_CHARGE_FACTS, startPct: 40, endPct: 80, locationLabel: 'Driveway' };
  await saveCharge(logbook, { ...charge, ...createEntry('paid-charge', 'car'), pricePerKwh: 0.3 });
  await saveCharge(logbook, { ...charge, ...createEntry('free-charge', 'car'), meteredKwh: 12.5, pricePerKwh: 0 });
  await updateLocation(logbook, { label: 'Driveway', newLabel: 'Driveway', prices: TARIFF_PRICES });

  await saveTask(logbook, { ...TASK_FIELDS, id: 'task', vehicleId: 'bike' });
  await completeTask(logbook, 'task', {
    ...JOB_FIELDS,
    ...createEntry('job', 'bike'),
    cost: convertToMoney(15, 'GBP'),
  });
  const insurance = { category: 'insurance', amount: convertToMoney(40, 'GBP'), note: null, frequency: 'monthly' };
  await saveExpense(logbook, { ...insurance, ...createEntry('insurance', 'car') });
  harness.now = START_INSTANT;
  return harness;
}

let populatedFile;

/** Copies one populated database file, which is much faster than populating each. */
export async function createPopulatedHarness() {
  populatedFile ??= await (await populateLogbook(await createSqliteHarness())).storage.readFile(DATABASE_NAME);
  return createSqliteHarness(populatedFile);
}
