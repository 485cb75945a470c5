/** Long work as a generator. At each `yield`, its runner may let input and rendering run. */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps` to the end without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
