import type { Steps } from '@fellglow/core/work/steps';

const SLICE_MS = 12;

interface SliceOptions {
  signal?: AbortSignal;
  onProgress?(share: number): void;
}

/** Runs long work on the JavaScript thread, letting touches and frames through between slices. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  { signal, onProgress }: SliceOptions = {},
): Promise<Result> {
  let sliceEndsAt = performance.now() + SLICE_MS;
  for (;;) {
    if (signal?.aborted) throw new Error('The work was called off.');
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEndsAt) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceEndsAt = performance.now() + SLICE_MS;
  }
}
