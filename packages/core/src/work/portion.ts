import { mix } from '../math/scalar';
import type { Steps } from './steps';

/** Runs one part of a longer job, reporting its progress as `from` to `to` of the whole. */
export function* portion<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield mix(from, to, step.value);
  }
}
