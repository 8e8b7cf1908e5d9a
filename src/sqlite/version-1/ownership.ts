import { defineEntryTable } from './entry-table';

export const OWNERSHIP_TABLES = `
  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    status TEXT NOT NULL,
    dueOdometerKm REAL,
    dueDate TEXT,
    repeatKm REAL,
    repeatMonths INTEGER,
    warningKm REAL,
    warningDays INTEGER,
    note TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX tasksByVehicle ON tasks (vehicleId, status);

  CREATE TABLE recurrences (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    amount INTEGER NOT NULL,
    note TEXT,
    frequency TEXT NOT NULL,
    startDate TEXT NOT NULL,
    nextIndex INTEGER NOT NULL
  ) STRICT;

  ${defineEntryTable(
    'jobs',
    `title TEXT NOT NULL,
    category TEXT NOT NULL,
    odometerKm REAL,
    isOdometerReading INTEGER NOT NULL,
    cost INTEGER,
    note TEXT,
    taskId TEXT REFERENCES tasks (id) ON DELETE SET NULL,
    dueOdometerKm REAL,
    dueDate TEXT`,
  )}
  CREATE INDEX jobsByTask ON jobs (taskId) WHERE taskId IS NOT NULL;

  ${defineEntryTable(
    'expenses',
    `category TEXT NOT NULL,
    amount INTEGER NOT NULL,
    note TEXT,
    chargeId TEXT REFERENCES charges (id) ON DELETE CASCADE,
    jobId TEXT REFERENCES jobs (id) ON DELETE CASCADE,
    recurrenceId TEXT REFERENCES recurrences (id) ON DELETE SET NULL`,
  )}
  CREATE UNIQUE INDEX expensesByCharge ON expenses (chargeId) WHERE chargeId IS NOT NULL;
  CREATE UNIQUE INDEX expensesByJob ON expenses (jobId) WHERE jobId IS NOT NULL;
  CREATE INDEX expensesByRecurrence ON expenses (recurrenceId) WHERE recurrenceId IS NOT NULL;`;
