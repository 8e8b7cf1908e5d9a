import { defineEntryTable, defineKnownValueIndex } from './entry-table';

export const CHARGING_TABLES = `
  CREATE TABLE tariffs (
    id TEXT PRIMARY KEY,
    locationLabel TEXT NOT NULL,
    basePricePerKwh REAL NOT NULL,
    rates TEXT NOT NULL,
    sessionFee INTEGER,
    feePerMinute REAL
  ) STRICT;

  ${defineEntryTable(
    'charges',
    `startPct REAL,
    endPct REAL,
    energyKwh REAL NOT NULL,
    isEnergyEstimated INTEGER NOT NULL,
    lossPct REAL NOT NULL,
    odometerKm REAL,
    locationLabel TEXT,
    isHome INTEGER,
    durationMinutes REAL,
    pricePerKwh REAL,
    fees INTEGER,
    totalCost INTEGER,
    isTotalStated INTEGER NOT NULL,
    note TEXT`,
  )}
  ${defineKnownValueIndex('chargesWithOdometer', 'charges', 'odometerKm')}
  ${defineKnownValueIndex('chargesWithLevel', 'charges', 'endPct')}
  CREATE INDEX chargesByLocation ON charges (locationLabel, at) WHERE locationLabel IS NOT NULL;`;
