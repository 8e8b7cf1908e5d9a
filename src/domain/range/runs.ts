import { getMedian } from '../collections';
import type { Sample } from './samples';

/** Consecutive samples, each starting at the level where the previous one ended. Their rounding errors cancel. */
export interface Run {
  first: Sample;
  last: Sample;
  samples: Sample[];
  distanceKm: number;
  usedPct: number;
}

/** A run is complete once it has used this many steps of the gauge. */
const RUN_STEP_COUNT = 4;
const MAX_RATIO_TO_MEDIAN = 3;
const EARLY_RUN_COUNT = 3;
/** Stricter, because the filter has little to compare its first runs with, and cannot damp them. */
const MAX_EARLY_RATIO_TO_MEDIAN = 1.5;
const SPARSE_RUN_COUNT = 10;
const SPARSE_DAY_COUNT = 30;

function canExtendRun({ last, usedPct }: Run, sample: Sample): boolean {
  return usedPct < RUN_STEP_COUNT * last.stepPct && sample.startPct === last.endPct && sample.stepPct === last.stepPct;
}

export function groupIntoRuns(samples: readonly Sample[]): Run[] {
  const runs: Run[] = [];
  for (const sample of samples) {
    const run = runs.at(-1);
    const { distanceKm, usedPct } = sample;
    if (run && canExtendRun(run, sample)) {
      run.last = sample;
      run.samples.push(sample);
      run.distanceKm += distanceKm;
      run.usedPct += usedPct;
    } else {
      runs.push({ first: sample, last: sample, samples: [sample], distanceKm, usedPct });
    }
  }
  return runs;
}

/** Ignores the runs with no drop. Returns null when no run has one. */
export function getMedianPctPerKm(runs: readonly Run[]): number | null {
  return getMedian(runs.filter((run) => run.usedPct > 0).map((run) => run.usedPct / run.distanceKm));
}

/** Omits the runs that are far from the median even after allowing for one step of the gauge. */
export function removeMistypedRuns(runs: readonly Run[], medianPctPerKm: number): Run[] {
  return runs.filter(({ first: { stepPct }, distanceKm, usedPct }, index) => {
    const maxRatio = index < EARLY_RUN_COUNT ? MAX_EARLY_RATIO_TO_MEDIAN : MAX_RATIO_TO_MEDIAN;
    const expectedPct = medianPctPerKm * distanceKm;
    return usedPct - stepPct <= expectedPct * maxRatio && usedPct + stepPct >= expectedPct / maxRatio;
  });
}

/** True when the `SPARSE_RUN_COUNT` runs before `runs[index]` exist, and span `SPARSE_DAY_COUNT` days or more. */
export function isSparseAt(runs: readonly Run[], index: number): boolean {
  const [earlier, run] = [runs[index - SPARSE_RUN_COUNT], runs[index]];
  return earlier !== undefined && run !== undefined && run.last.epochDay - earlier.last.epochDay >= SPARSE_DAY_COUNT;
}
