/**
 * Receives the completed `fraction` of a long operation, from 0 to 1. Awaiting it lets the screen update.
 * It rejects when the owner has cancelled, which rolls back an enclosing transaction.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Bounds the time for which one batch blocks the JavaScript thread. */
export const BATCH_SIZE = 1000;

export const ignoreProgress: ReportProgress = () => Promise.resolve();

/** Maps the progress of one phase onto the interval from `start` to `end` of the whole operation. */
export function scaleProgress(reportProgress: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Returns a function that adds `count` to the completed items, and reports their share of `totalCount`. */
export function createProgressCounter(
  reportProgress: ReportProgress,
  totalCount: number,
): (count: number) => Promise<void> {
  let completedCount = 0;
  return (count) => {
    completedCount += count;
    return reportProgress(completedCount / Math.max(totalCount, 1));
  };
}

export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
  reportProgress = ignoreProgress,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch, startIndex);
    await reportProgress((startIndex + batch.length) / items.length);
  }
}
