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

/** The tests of sameness, strictest first. A null key never matches. */
const KEY_FUNCTIONS: ((occurrence: Occurrence) => string | null)[] = [
  ({ moment, content }) => `${moment.localDate} ${moment.localTime ?? '00:00'} ${getIdentity(content)}`,
  // A UTC time gives another local time after the device has changed zone.
  ({ moment, content }) => `${Math.floor(moment.at / MS_PER_MINUTE)} ${getIdentity(content)}`,
  // A charge that was still running at the last export has the same start, and more energy.
  ({ moment, content }) => (content.kind === 'charges' && moment.localTime !== null ? String(moment.at) : null),
];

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
  for (const getKey of KEY_FUNCTIONS) {
    if (matched.size === Math.min(known.length, candidates.length)) break;
    const knownByKey = new Map<string | null, Occurrence[]>();

    function indexKnown(occurrence: Occurrence): void {
      const key = matched.has(occurrence) ? null : getKey(occurrence);
      if (key === null) return;
      const group = knownByKey.get(key) ?? [];
      group.push(occurrence);
      knownByKey.set(key, group);
    }

    function matchCandidate(candidate: Occurrence): void {
      const match = duplicates.has(candidate) ? undefined : knownByKey.get(getKey(candidate))?.pop();
      if (!match) return;
      matched.add(match);
      duplicates.add(candidate);
    }

    const reportMatches = (): Promise<void> => reportProgress(duplicates.size / candidates.length);
    await forEachBatch(known, (batch) => batch.forEach(indexKnown), reportMatches);
    await forEachBatch(candidates, (batch) => batch.forEach(matchCandidate), reportMatches);
  }
  return duplicates;
}
