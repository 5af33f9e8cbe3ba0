const TIME_SLICE_MS = 50;

/** Takes the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Once per time slice, the reporter calls `onProgress` and yields to rendering, timers and Bluetooth packets. */
export function createProgressReporter(onProgress?: ProgressListener): ProgressReporter {
  let sliceStartMs = performance.now();

  return async (fraction) => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}
