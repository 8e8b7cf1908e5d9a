import { readFileSync } from 'node:fs';
import path from 'node:path';

import { UNKNOWN_CHARGE_FACTS } from '@/domain/charge';
import { createMomentAt, getLocalDate } from '@/domain/moment';
import { UNKNOWN_RIDE_FACTS } from '@/domain/ride';
import { readTables } from '@/formats/import/tables/read-tables';
import { dismissBackupReminder, recordBackup } from '@/logbook/backup/backup-status';
import { eraseAllData } from '@/logbook/backup/erase-all-data';
import { readBackupFile } from '@/logbook/backup/read-backup';
import { restoreBackup } from '@/logbook/backup/restore-backup';
import { saveCharge } from '@/logbook/charges/save-charge';
import { deleteEntry } from '@/logbook/delete-entry';
import { bookDueExpenses } from '@/logbook/expenses/book-due-expenses';
import { deleteRecurrence, updateRecurrence } from '@/logbook/expenses/recurrences';
import { saveExpense } from '@/logbook/expenses/save-expense';
import { importRecords } from '@/logbook/import/import-records';
import { previewImport } from '@/logbook/import/preview-import';
import { undoImport } from '@/logbook/import/undo-import';
import { updateLocation } from '@/logbook/locations/update-location';
import { saveReading } from '@/logbook/readings/save-reading';
import { saveRide } from '@/logbook/rides/save-ride';
import { shiftOdometers } from '@/logbook/rides/shift-odometers';
import { deleteJob, reopenTask } from '@/logbook/service/delete-job';
import { deleteTask } from '@/logbook/service/delete-task';
import { completeTask, saveJob } from '@/logbook/service/save-job';
import { saveTask } from '@/logbook/service/save-task';
import { updateSettings } from '@/logbook/settings';
import { applyUndo } from '@/logbook/undo';
import { addVehicle } from '@/logbook/vehicles/add-vehicle';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';
import { deleteVehicle } from '@/logbook/vehicles/delete-vehicle';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';

import { createMemoryHarness, createPickedFile, exportBackup, MS_PER_DAY, readAllRows } from './harness';
import { JOB_FIELDS, populateLogbook, TARIFF_PRICES, TASK_FIELDS } from './populate';

const LABELS = ['Driveway', 'Office', "Robert'); DROP TABLE charges;--"];
const COSTS = [123_400, 50_000, 0, null];

const listIds = (rows) => rows.map((row) => row.id);

/** The file holds charges, service jobs and an expense. */
async function planImport({ harness, pickRow }) {
  const bytes = readFileSync(path.join(__dirname, '../../fixtures/import/drivvo-electric.csv'));
  const tables = await readTables({ name: 'log.csv', bytes });
  const originVehicleId = pickRow('vehicles').id;
  return previewImport(harness.logbook, { tables, answers: {}, vehicleChoices: new Map(), originVehicleId });
}

/** For each writing use case, a function that draws its arguments after `logbook`. */
export const ARGUMENT_BUILDERS = new Map([
  [updateSettings, ({ random }) => [{ defaultPricePerKwh: random.nextInt(50) / 100 }]],
  [
    addVehicle,
    ({ createId }) => [
      { id: createId(), name: 'Scooter', type: 'scooter', capacityKwh: 2 },
      { odometerKm: 10, batteryPct: 90 },
    ],
  ],
  [
    updateVehicle,
    ({ random, pickRow, createId }) => [
      {
        id: pickRow('vehicles').id,
        changes: { capacityKwh: 1 + random.nextInt(40) },
        capacityChange: random.pickItem(['correction', 'replacement']),
        reading: { id: createId(), kind: 'update', odometerKm: null, batteryPct: 50 },
      },
    ],
  ],
  [
    setVehicleArchived,
    ({ pickRow }) => {
      const { id, isArchived } = pickRow('vehicles');
      return [id, !isArchived];
    },
  ],
  [deleteVehicle, ({ pickRow }) => [pickRow('vehicles').id]],
  [
    saveRide,
    ({ random, pickEntry }) => [
      {
        ...UNKNOWN_RIDE_FACTS,
        ...pickEntry('rides'),
        distanceKm: 1 + random.nextFloat() * 50,
        startPct: 90,
        endPct: 35,
      },
    ],
  ],
  [
    saveCharge,
    ({ random, pickEntry }) => [
      {
        ...UNKNOWN_CHARGE_FACTS,
        ...pickEntry('charges'),
        startPct: 20,
        endPct: 90,
        statedTotal: random.pickItem(COSTS),
        locationLabel: random.pickItem(LABELS),
      },
    ],
  ],
  [
    saveReading,
    ({ random, pickEntry }) => [
      { ...pickEntry('readings'), kind: 'update', odometerKm: random.nextInt(5000), batteryPct: null },
    ],
  ],
  [
    deleteEntry,
    ({ random, pickRow }) => {
      const table = random.pickItem(['rides', 'charges', 'readings', 'expenses']);
      return [table, pickRow(table).id];
    },
  ],
  [shiftOdometers, ({ rows }) => [{ shiftKm: 5, rideIds: listIds(rows.rides), chargeIds: listIds(rows.charges) }]],
  [
    applyUndo,
    ({ pickRow }) => [
      {
        deleteIds: { charges: [pickRow('charges').id] },
        putRows: { rides: [{ ...pickRow('rides'), note: 'Undone' }] },
      },
    ],
  ],
  [
    updateLocation,
    ({ random, pickRow }) => [
      {
        label: pickRow('charges').locationLabel,
        newLabel: random.pickItem(LABELS),
        isHome: true,
        prices: random.pickItem([TARIFF_PRICES, null]),
      },
    ],
  ],
  [
    saveTask,
    ({ random, pickEntry }) => [{ ...TASK_FIELDS, ...pickEntry('tasks'), repeatKm: random.pickItem([500, null]) }],
  ],
  [deleteTask, ({ pickRow }) => [pickRow('tasks').id]],
  [
    completeTask,
    ({ random, pickRow, createId }) => {
      const { id, vehicleId } = pickRow('tasks');
      return [id, { ...JOB_FIELDS, id: createId(), vehicleId, moment: null, cost: random.pickItem(COSTS) }];
    },
  ],
  [saveJob, ({ random, pickEntry }) => [{ ...JOB_FIELDS, ...pickEntry('jobs'), cost: random.pickItem(COSTS) }]],
  [deleteJob, ({ pickRow }) => [pickRow('jobs').id]],
  [
    reopenTask,
    ({ pickRow }) => {
      const { taskId, id } = pickRow('jobs', (job) => job.taskId !== null);
      return [taskId, id];
    },
  ],
  [
    saveExpense,
    ({ random, pickEntry }) => [
      {
        ...pickEntry('expenses'),
        category: 'parts',
        amount: 70_000,
        note: null,
        frequency: random.pickItem(['monthly', null]),
      },
    ],
  ],
  [bookDueExpenses, () => []],
  [
    updateRecurrence,
    ({ harness, pickRow }) => [
      pickRow('recurrences').id,
      { category: 'other', amount: 90_000, note: null, frequency: 'yearly', nextDate: getLocalDate(harness.now) },
    ],
  ],
  [deleteRecurrence, ({ pickRow }) => [pickRow('recurrences').id]],
  [importRecords, async (context) => [await planImport(context)]],
  [undoImport, async (context) => [(await importRecords(context.harness.logbook, await planImport(context))).importId]],
  [recordBackup, ({ harness }) => [harness.now]],
  [dismissBackupReminder, () => []],
  [
    restoreBackup,
    async ({ harness }) => {
      const bytes = await exportBackup(await populateLogbook(createMemoryHarness()));
      return [harness.database, await readBackupFile(createPickedFile(bytes))];
    },
  ],
  [eraseAllData, ({ harness }) => [harness.database, harness.files]],
]);

class NoMatchingRowError extends Error {}

/** Returns a function that calls `useCase` with fixed random arguments, or null when it has no row to act on. */
export async function prepareCall(harness, useCase, random) {
  const rows = await readAllRows(harness);
  // A linked expense changes only with its charge or job.
  rows.expenses = rows.expenses.filter((expense) => !expense.chargeId && !expense.jobId);
  const { createId } = harness.logbook;

  function pickRow(table, isMatch = () => true) {
    const row = random.pickItem(rows[table].filter(isMatch));
    if (!row) throw new NoMatchingRowError();
    return row;
  }

  /** The key of a stored entry or of a new one, and a moment in the last 60 days. */
  function pickEntry(table) {
    const isEdit = rows[table].length > 0 && random.nextInt(3) === 0;
    const { id, vehicleId } = isEdit ? pickRow(table) : { id: createId(), vehicleId: pickRow('vehicles').id };
    return { id, vehicleId, moment: createMomentAt(harness.now - random.nextInt(60) * MS_PER_DAY) };
  }

  try {
    const args = await ARGUMENT_BUILDERS.get(useCase)({ harness, random, rows, pickRow, pickEntry, createId });
    return () => useCase(harness.logbook, ...args);
  } catch (error) {
    if (error instanceof NoMatchingRowError) return null;
    throw error;
  }
}
