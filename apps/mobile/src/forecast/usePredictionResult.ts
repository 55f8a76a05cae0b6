import type { PredictInputs, Predictions } from '@fellglow/core/conditions/prediction';
import { positionKey } from '@fellglow/core/geo/place';
import type { Steps } from '@fellglow/core/work/steps';
import { useDeferredValue, useMemo } from 'react';
import { useSlicedResult } from '@/hooks/useSlicedResult';
import { findCachedPredictions, getPredictionsInSteps } from './predictionCache';

interface PredictionResult {
  /** What `predictions` was computed from. */
  inputs: PredictInputs;
  predictions: Predictions;
}

function findCachedResult(inputs: PredictInputs): PredictionResult | null {
  const predictions = findCachedPredictions(inputs);
  return predictions && { inputs, predictions };
}

function* computeResult(inputs: PredictInputs): Steps<PredictionResult> {
  return { inputs, predictions: yield* getPredictionsInSteps(inputs) };
}

/**
 * Predicts from memoized `inputs` in slices. Until that finishes, it returns the previous result
 * for the same position, or null if there is none.
 */
export function usePredictionResult(inputs: PredictInputs | null): PredictionResult | null {
  const cachedResult = useMemo(() => inputs && findCachedResult(inputs), [inputs]);
  const job = useMemo(() => inputs && (() => computeResult(inputs)), [inputs]);
  // Deferred, so that React also renders the result in slices.
  const result = useDeferredValue(useSlicedResult(job).result);

  if (cachedResult) return cachedResult;
  if (!inputs || !result) return null;
  return positionKey(result.inputs.place) === positionKey(inputs.place) ? result : null;
}
