import { defineEntryTable, defineKnownValueIndex } from './entry-table';

export const CORE_TABLES = `
  CREATE TABLE metadata (
    id TEXT PRIMARY KEY CHECK (id = 'metadata'),
    lastSequence INTEGER NOT NULL,
    lastBackupAt INTEGER,
    unbackedSince INTEGER,
    reminderDismissedAt INTEGER,
    safetyCopy TEXT
  ) STRICT;

  CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'settings'),
    distanceUnit TEXT NOT NULL,
    efficiencyUnit TEXT,
    currency TEXT NOT NULL,
    defaultPricePerKwh REAL,
    defaultPriceChangedAt INTEGER,
    language TEXT,
    isOnboarded INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    capacityKwh REAL NOT NULL,
    usablePct REAL NOT NULL,
    ratedRangeKm REAL,
    healthPct REAL NOT NULL,
    gaugeBars INTEGER,
    chargingLossPct REAL NOT NULL,
    formerBatteries TEXT NOT NULL,
    formerHealths TEXT NOT NULL,
    purchaseDate TEXT,
    purchasePrice INTEGER,
    purchaseOdometerKm REAL,
    saleDate TEXT,
    salePrice INTEGER,
    alternative TEXT,
    isArchived INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  ${defineEntryTable('readings', 'kind TEXT NOT NULL, odometerKm REAL, batteryPct REAL')}
  ${defineKnownValueIndex('readingsWithOdometer', 'readings', 'odometerKm', 'kind')}
  ${defineKnownValueIndex('readingsWithLevel', 'readings', 'batteryPct', 'kind')}
  CREATE INDEX readingsByKind ON readings (vehicleId, kind, odometerKm);

  ${defineEntryTable(
    'rides',
    `distanceKm REAL NOT NULL,
    startOdometerKm REAL,
    endOdometerKm REAL,
    startPct REAL,
    endPct REAL,
    energyWh REAL,
    isEnergyMeasured INTEGER NOT NULL,
    mode TEXT,
    terrain TEXT,
    temperatureBand TEXT,
    hasWindOrRain INTEGER,
    note TEXT`,
  )}
  ${defineKnownValueIndex('ridesWithOdometer', 'rides', 'endOdometerKm')}
  ${defineKnownValueIndex('ridesWithLevel', 'rides', 'endPct')}`;
