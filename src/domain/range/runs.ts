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

/** False for a probable typing error. The filter cannot detect one among its first runs, while its prior is wide. */
export function isRunPlausible({ first, distanceKm, usedPct }: Run, medianPctPerKm: number): boolean {
  const expectedPct = medianPctPerKm * distanceKm;
  const isTooHigh = usedPct - first.stepPct > expectedPct * MAX_RATIO_TO_MEDIAN;
  const isTooLow = usedPct + first.stepPct < expectedPct / MAX_RATIO_TO_MEDIAN;
  return !isTooHigh && !isTooLow;
}
