import { predictBadgesInSteps } from '@fellglow/core/conditions/predict';
import type { BadgeSummary, PredictInputs } from '@fellglow/core/conditions/prediction';
import pLimit from 'p-limit';
import { runInSlices } from '@/utils/runInSlices';

/** Concurrent predictions would each take a slice of the same frame. */
const runExclusively = pLimit(1);

/** For lists of places, whose predictions would otherwise block touches for seconds. */
export function predictBadgesInSlices(inputs: PredictInputs): Promise<BadgeSummary> {
  return runExclusively(() => runInSlices(predictBadgesInSteps(inputs)));
}
