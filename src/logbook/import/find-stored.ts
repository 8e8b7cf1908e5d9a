import { addDays } from '@/domain/calendar';
import { getChargeFacts } from '@/domain/charge';
import { groupBy } from '@/domain/collections';
import { scaleProgress, type ReportProgress } from '@/domain/progress';
import { getRideFacts } from '@/domain/ride';
import type { RecordKind } from '@/formats/import/fields';
import { findDuplicates, type Occurrence } from '@/formats/import/records/duplicates';
import type { ImportRecord, RecordContent } from '@/formats/import/records/record';

import { forEachEntryPage } from '../entry-pages';
import type { Reader, Sources } from '../repository';

/** The id of the owner's vehicle for each `FileVehicle.key`. Null leaves that vehicle's records out. */
export type VehicleIds = ReadonlyMap<string, string | null>;

const CONTENT_BUILDERS: { [Kind in RecordKind]: (row: Sources[Kind]) => RecordContent } = {
  rides: (ride) => ({ kind: 'rides', facts: getRideFacts(ride), estimatedKwh: null }),
  charges: (charge) => ({ kind: 'charges', facts: getChargeFacts(charge), estimatedKwh: null }),
  readings: (facts) => ({ kind: 'readings', facts }),
  jobs: (facts) => ({ kind: 'jobs', facts }),
  expenses: (facts) => ({ kind: 'expenses', facts }),
};

/** The stored records of `kind` within the dates of `records`, which are sorted. */
async function loadOccurrences<Kind extends RecordKind>(
  reader: Reader,
  kind: Kind,
  vehicleId: string,
  records: readonly ImportRecord[],
  reportProgress: ReportProgress,
): Promise<Occurrence[]> {
  const [first, last] = [records[0], records.at(-1)];
  if (!first || !last) return [];
  // The same instant can have another local date if it was imported in another time zone.
  const range = { from: addDays(first.moment.localDate, -2), to: addDays(last.moment.localDate, 2) };
  const occurrences: Occurrence[] = [];
  await forEachEntryPage(reader, kind, { vehicleId, range }, (rows) => {
    occurrences.push(...rows.map((row) => ({ moment: row, content: CONTENT_BUILDERS[kind](row) })));
    return reportProgress(Math.min(occurrences.length / records.length, 1));
  });
  return occurrences;
}

/** Finds the `records` that the logbook already holds for the same vehicle. */
export async function findStoredRecords(
  reader: Reader,
  records: readonly ImportRecord[],
  vehicleIds: VehicleIds,
  reportProgress: ReportProgress,
): Promise<Set<Occurrence>> {
  const storedRecords = new Set<Occurrence>();
  let checkedCount = 0;
  for (const [vehicleId, vehicleRecords] of groupBy(records, (record) => vehicleIds.get(record.vehicle.key))) {
    if (!vehicleId) continue;
    for (const [kind, group] of groupBy(vehicleRecords, (record) => record.content.kind)) {
      const report = scaleProgress(
        reportProgress,
        checkedCount / records.length,
        (checkedCount + group.length) / records.length,
      );
      const known = await loadOccurrences(reader, kind, vehicleId, group, scaleProgress(report, 0, 0.8));
      for (const duplicate of await findDuplicates(known, group, scaleProgress(report, 0.8, 1))) {
        storedRecords.add(duplicate);
      }
      checkedCount += group.length;
    }
  }
  return storedRecords;
}
