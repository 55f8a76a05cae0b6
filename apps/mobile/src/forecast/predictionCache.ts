import type { Forecast } from '@fellglow/core/api/forecast';
import { predictInSteps } from '@fellglow/core/conditions/predict';
import type { PredictInputs, Predictions } from '@fellglow/core/conditions/prediction';
import type { Surroundings } from '@fellglow/core/terrain/surroundings';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { runToEnd, type Steps } from '@fellglow/core/work/steps';

/** Callers round `nowMs` down to this step, so that screens share cache entries. */
export const PREDICTION_STEP_MS = 5 * MINUTE_MS;

interface CacheEntry {
  surroundings: Surroundings;
  versionKey: string;
  predictions: Predictions;
}

// Weak keys release a forecast's entries together with the forecast.
const entriesByForecast = new WeakMap<Forecast, Map<string, CacheEntry>>();

const getPlaceKey = ({ place }: PredictInputs) => JSON.stringify(place);
const getVersionKey = ({ nowMs, calibration }: PredictInputs) =>
  JSON.stringify([nowMs, calibration]);

export function findCachedPredictions(inputs: PredictInputs): Predictions | null {
  const entry = entriesByForecast.get(inputs.forecast)?.get(getPlaceKey(inputs));
  const isCurrent =
    entry?.surroundings === inputs.surroundings && entry.versionKey === getVersionKey(inputs);
  return isCurrent ? entry.predictions : null;
}

/** `predictInSteps`, memoized with one entry per forecast and place. */
export function* getPredictionsInSteps(inputs: PredictInputs): Steps<Predictions> {
  const cachedPredictions = findCachedPredictions(inputs);
  if (cachedPredictions) return cachedPredictions;

  const { forecast, surroundings } = inputs;
  const predictions = yield* predictInSteps(inputs);
  const entries = entriesByForecast.get(forecast) ?? new Map<string, CacheEntry>();
  entries.set(getPlaceKey(inputs), {
    surroundings,
    versionKey: getVersionKey(inputs),
    predictions,
  });
  entriesByForecast.set(forecast, entries);
  return predictions;
}

export function getPredictions(inputs: PredictInputs): Predictions {
  return runToEnd(getPredictionsInSteps(inputs));
}
