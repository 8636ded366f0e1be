// Long loops give the JavaScript thread back to the event loop, so that no step delays a frame.
import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

const SLICE_DURATION_MS = 4;
const NEGLIGIBLE_DURATION_MS = 1;

/** Measures how long the JavaScript thread has run since the creation or the last `yieldThread`. */
export function createTimeSlice() {
  let startMs = performance.now();
  return {
    hasElapsed: (durationMs = SLICE_DURATION_MS) => performance.now() - startMs >= durationMs,
    // Not setTimeout: React Native's timers wait for a frame, and Android stops them in the
    // background. Its setImmediate is a microtask.
    async yieldThread() {
      await new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, resolve));
      startMs = performance.now();
    },
  };
}

async function finishSlice(slice) {
  if (slice.hasElapsed(NEGLIGIBLE_DURATION_MS)) {
    await slice.yieldThread();
  }
}

/** Runs the synchronous `operation`, then yields unless it was quick. */
export async function runAndYield(operation) {
  const slice = createTimeSlice();
  operation();
  await finishSlice(slice);
}

/** Calls the synchronous `visitElement` for each element of `iterable`, yielding between slices. */
export async function forEachInSlices(iterable, visitElement) {
  const slice = createTimeSlice();
  for (const element of iterable) {
    visitElement(element);
    if (slice.hasElapsed()) {
      await slice.yieldThread();
    }
  }
  await finishSlice(slice);
}

export function splitIntoBatches(array, batchSize) {
  return Array.from({ length: Math.ceil(array.length / batchSize) }, (_, batchIndex) =>
    array.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
