// Long loops give the JavaScript thread back to the event loop, so that no step delays a frame.
const SLICE_DURATION_MS = 4;
const NEGLIGIBLE_DURATION_MS = 1;

async function yieldIfElapsed(startMs, durationMs) {
  if (performance.now() - startMs >= durationMs) {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** Runs the synchronous `operation`, then yields unless it was quick. Resolves to its result. */
export async function runAndYield(operation) {
  const startMs = performance.now();
  const result = operation();
  await yieldIfElapsed(startMs, NEGLIGIBLE_DURATION_MS);
  return result;
}

/** Calls the synchronous `visitElement` for each element of `iterable`, yielding between slices. */
export async function forEachInSlices(iterable, visitElement) {
  let sliceStartMs = performance.now();
  for (const element of iterable) {
    visitElement(element);
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldIfElapsed(sliceStartMs, SLICE_DURATION_MS);
      sliceStartMs = performance.now();
    }
  }
  await yieldIfElapsed(sliceStartMs, NEGLIGIBLE_DURATION_MS);
}

export function splitIntoBatches(array, batchSize) {
  return Array.from({ length: Math.ceil(array.length / batchSize) }, (_, batchIndex) =>
    array.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
