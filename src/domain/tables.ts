import type { z } from 'zod';

import { chargeSchema } from './charge';
import { expenseSchema } from './expense';
import { metadataSchema } from './metadata';
import { readingSchema } from './reading';
import { recurrenceSchema } from './recurrence';
import { rideSchema } from './ride';
import { serviceJobSchema } from './service/job';
import { serviceTaskSchema } from './service/task';
import { settingsSchema } from './settings';
import { tariffSchema } from './charging/tariff';
import { vehicleSchema } from './vehicle';

/** Every table follows the tables that it references, so this order is safe for inserts. */
export const TABLE_SCHEMAS = {
  metadata: metadataSchema,
  settings: settingsSchema,
  tariffs: tariffSchema,
  vehicles: vehicleSchema,
  tasks: serviceTaskSchema,
  recurrences: recurrenceSchema,
  readings: readingSchema,
  rides: rideSchema,
  charges: chargeSchema,
  jobs: serviceJobSchema,
  expenses: expenseSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type Tables = { [Name in TableName]: z.infer<(typeof TABLE_SCHEMAS)[Name]> };
export type TableRows = { [Name in TableName]: Tables[Name][] };
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

export const ENTRY_TABLE_NAMES = ['readings', 'rides', 'charges', 'jobs', 'expenses'] as const;
export type EntryTableName = (typeof ENTRY_TABLE_NAMES)[number];
