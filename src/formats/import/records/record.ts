import type { ChargeFacts } from '@/domain/charge';
import type { Expense } from '@/domain/expense';
import type { Moment } from '@/domain/moment';
import type { Reading } from '@/domain/reading';
import type { RideFacts } from '@/domain/ride';
import type { ServiceJob } from '@/domain/service/job';

import type { MappableField } from '../fields';
import type { Sheet } from '../sheets/sheet';

export type SkipReason =
  | 'noDate'
  | 'invalidDate'
  | 'futureDate'
  | 'extraCells'
  | 'invalidNumber'
  | 'noDistance'
  | 'distanceTooLong'
  | 'noEnergy'
  | 'noReading'
  | 'noAmount'
  | 'notElectric'
  | 'otherCurrency'
  | 'otherActivity'
  | 'idle'
  | 'reminder'
  | 'template'
  | 'income'
  | 'purchasePrice'
  | 'total'
  | 'linkedExpense'
  | 'tableExcluded'
  | 'vehicleExcluded'
  | 'tooManyVehicles'
  | 'duplicate';

/** `estimatedKwh` is an energy that this app derived before it exported the record. */
export type RecordContent =
  | { kind: 'rides'; facts: RideFacts; estimatedKwh: number | null }
  | { kind: 'charges'; facts: ChargeFacts; estimatedKwh: number | null }
  | { kind: 'readings'; facts: Pick<Reading, 'kind' | 'odometerKm' | 'batteryPct'> }
  | {
      kind: 'jobs';
      facts: Pick<ServiceJob, 'title' | 'category' | 'odometerKm' | 'isOdometerReading' | 'cost' | 'note'>;
    }
  | { kind: 'expenses'; facts: Pick<Expense, 'category' | 'amount' | 'note'> };

/** Replaces all but the last characters of a VIN. */
export const VIN_MASK = '…';

/** A vehicle as a file names it. It is never stored. */
export interface FileVehicle {
  key: string;
  /** Null for the rows that name no vehicle. */
  label: string | null;
  capacityKwh: number | null;
}

export interface RowLocation {
  sheet: Sheet;
  line: number;
}

/** A row in stored units and the logbook's currency, before it is assigned to one of the owner's vehicles. */
export interface ImportRecord extends RowLocation {
  vehicle: FileVehicle;
  moment: Moment;
  content: RecordContent;
  /** The fields whose value was unreadable or impossible, and was left unknown. */
  ignoredFields: MappableField[];
}

export interface SkippedRow extends RowLocation {
  reason: SkipReason;
}
