/**
 * Long work, cut into steps of a few milliseconds. Each step yields the share done, from 0 to 1,
 * so that a phone can draw a frame and show progress between steps.
 */
export type Steps<Result> = Generator<number, Result, void>;

export function runToEnd<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
