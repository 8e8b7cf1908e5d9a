import { MS_PER_MINUTE } from '@/domain/charging/pricing';
import type { Moment } from '@/domain/moment';
import { forEachBatch, type ReportProgress } from '@/domain/progress';
import { roundHalfUp } from '@/domain/rounding';

import type { RecordContent } from './record';

/** An imported or a stored record of one vehicle. */
export interface Occurrence {
  moment: Moment;
  content: RecordContent;
}

/** What tells a record from others at the same time. It leaves out what an owner or a later export would fill in. */
function getIdentity({ kind, facts }: RecordContent): string {
  switch (kind) {
    case 'rides':
      return `${kind} ${roundHalfUp(facts.distanceKm, 3)}`;
    case 'charges':
      return `${kind} ${facts.meteredKwh === null ? [facts.startPct, facts.endPct] : roundHalfUp(facts.meteredKwh, 2)}`;
    case 'readings':
      return `${kind} ${facts.odometerKm && roundHalfUp(facts.odometerKm, 3)} ${facts.batteryPct}`;
    case 'jobs':
      return `${kind} ${facts.title.toLowerCase()}`;
    case 'expenses':
      return `${kind} ${facts.category} ${facts.amount}`;
  }
}

/** Two occurrences match when their keys are equal and not null. */
type KeyFunction = (occurrence: Occurrence) => string | null;

/** Strictest first. */
const KEY_FUNCTIONS: KeyFunction[] = [
  ({ moment, content }) => `${moment.localDate} ${moment.localTime ?? '00:00'} ${getIdentity(content)}`,
  // A UTC time gives another local time after the device has changed zone.
  ({ moment, content }) => `${Math.floor(moment.at / MS_PER_MINUTE)} ${getIdentity(content)}`,
  // A charge that was still running at the last export has the same start, and more energy.
  ({ moment, content }) => (content.kind === 'charges' && moment.localTime !== null ? String(moment.at) : null),
];

async function indexByKey(
  occurrences: Occurrence[],
  getKey: KeyFunction,
  reportProgress: ReportProgress,
): Promise<Map<string | null, Occurrence[]>> {
  const index = new Map<string | null, Occurrence[]>();
  function addOccurrence(occurrence: Occurrence): void {
    const key = getKey(occurrence);
    if (key !== null && !index.has(key)) index.set(key, []);
    index.get(key)?.push(occurrence);
  }
  await forEachBatch(occurrences, (batch) => batch.forEach(addOccurrence), reportProgress);
  return index;
}

/**
 * Finds the `candidates` that `known` already holds. Each known record matches one candidate at most,
 * so of two identical commutes only one is a duplicate of a single stored ride.
 */
export async function findDuplicates(
  known: readonly Occurrence[],
  candidates: readonly Occurrence[],
  reportProgress: ReportProgress,
): Promise<Set<Occurrence>> {
  const duplicates = new Set<Occurrence>();
  const matched = new Set<Occurrence>();
  const reportMatches = (): Promise<void> => reportProgress(duplicates.size / candidates.length);

  async function matchByKey(getKey: KeyFunction): Promise<void> {
    const knownByKey = await indexByKey(
      known.filter((occurrence) => !matched.has(occurrence)),
      getKey,
      reportMatches,
    );
    function matchCandidate(candidate: Occurrence): void {
      const match = duplicates.has(candidate) ? undefined : knownByKey.get(getKey(candidate))?.pop();
      if (!match) return;
      matched.add(match);
      duplicates.add(candidate);
    }
    await forEachBatch(candidates, (batch) => batch.forEach(matchCandidate), reportMatches);
  }

  for (const getKey of KEY_FUNCTIONS) {
    if (matched.size < Math.min(known.length, candidates.length)) await matchByKey(getKey);
  }
  return duplicates;
}
