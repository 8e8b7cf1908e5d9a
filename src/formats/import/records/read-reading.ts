import { MAX_ODOMETER_KM } from '@/domain/fields';
import { readingSchema } from '@/domain/reading';

import type { RowValues } from '../columns/row-values';
import type { RecordContent, SkipReason } from './record';

export function readReading(values: RowValues): RecordContent | SkipReason {
  const odometerKm = values.getMeasurement('odometer', MAX_ODOMETER_KM);
  const batteryPct = values.getMeasurement('endPct', 100);
  if (odometerKm === null && batteryPct === null)
    return values.ignoredFields.length > 0 ? 'invalidNumber' : 'noReading';
  const kind = values.getOption('category', readingSchema.shape.kind.options) ?? 'update';
  return { kind: 'readings', facts: { kind, odometerKm, batteryPct } };
}
