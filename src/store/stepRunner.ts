import type { Steps } from '../domain/steps';
import { yieldToEventLoop } from './concurrency';

/** Less than a frame. A pause after every step would cost a frame each. */
const SLICE_DURATION_MS = 12;

/** Runs `steps` in slices between frames. Resolves to null once `isCancelled` returns true. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  isCancelled: () => boolean = () => false,
): Promise<Result | null> {
  while (!isCancelled()) {
    const sliceEndMs = performance.now() + SLICE_DURATION_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndMs);
    await yieldToEventLoop();
  }
  return null;
}
