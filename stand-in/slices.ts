import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;

/** Calls `step` until it returns false, letting other requests through every few milliseconds. */
export async function inSlices(step: () => boolean): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  while (step()) {
    if (performance.now() < sliceEnd) continue;
    await setImmediate();
    sliceEnd = performance.now() + SLICE_MS;
  }
}
