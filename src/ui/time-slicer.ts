/** How long an operation may run before it lets the screen update. */
const TIME_SLICE_MS = 30;

/** Returns a progress callback. Once a time slice has passed, it calls `onYield` and lets the screen update. */
export function createTimeSlicer(onYield: (fraction: number) => void): (fraction: number) => Promise<void> {
  let sliceEnd = 0;
  return async (fraction) => {
    if (performance.now() < sliceEnd) return;
    onYield(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceEnd = performance.now() + TIME_SLICE_MS;
  };
}
