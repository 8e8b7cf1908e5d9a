import { buildCharge, chargeSchema } from '@/domain/charge';
import type { Entry } from '@/domain/entry';
import { expenseSchema, NO_EXPENSE_LINKS } from '@/domain/expense';
import { readingSchema } from '@/domain/reading';
import { buildRide, rideSchema } from '@/domain/ride';
import { roundHalfUp } from '@/domain/rounding';
import { serviceJobSchema } from '@/domain/service/job';
import type { EntryTableName, TableRows } from '@/domain/tables';
import { WH_PER_KWH } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { RecordContent } from '@/formats/import/records/record';

import type { LocationResolver } from './locations';

const NO_TASK = { taskId: null, dueOdometerKm: null, dueDate: null };

export interface AssignedRecord {
  entry: Entry;
  vehicle: Vehicle;
  content: RecordContent;
}

/** Builds and validates the stored rows. An exported estimate keeps its value, whatever the vehicle's battery is now. */
export function buildRows(
  records: readonly AssignedRecord[],
  currency: string,
  resolveLocation: LocationResolver,
): Pick<TableRows, EntryTableName> {
  const rows: Pick<TableRows, EntryTableName> = { rides: [], charges: [], readings: [], jobs: [], expenses: [] };
  for (const { entry, vehicle, content } of records) {
    switch (content.kind) {
      case 'rides': {
        const ride = buildRide(entry, content.facts, vehicle);
        if (content.estimatedKwh !== null) ride.energyWh = roundHalfUp(content.estimatedKwh * WH_PER_KWH, 3);
        rows.rides.push(rideSchema.parse(ride));
        break;
      }
      case 'charges': {
        const { facts, estimatedKwh } = content;
        const meteredKwh = facts.meteredKwh ?? estimatedKwh;
        const charge = buildCharge(entry, { ...facts, ...resolveLocation(facts), meteredKwh }, vehicle, currency);
        charge.isEnergyEstimated = facts.meteredKwh === null;
        rows.charges.push(chargeSchema.parse(charge));
        break;
      }
      case 'readings':
        rows.readings.push(readingSchema.parse({ ...entry, ...content.facts }));
        break;
      case 'jobs':
        rows.jobs.push(serviceJobSchema.parse({ ...entry, ...content.facts, ...NO_TASK }));
        break;
      case 'expenses':
        rows.expenses.push(expenseSchema.parse({ ...entry, ...content.facts, ...NO_EXPENSE_LINKS }));
        break;
    }
  }
  return rows;
}
