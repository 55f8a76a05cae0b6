import type { Forecast } from '@fellglow/core/api/forecast';
import { predict } from '@fellglow/core/conditions/predict';
import type { PredictInputs, Predictions } from '@fellglow/core/conditions/prediction';
import type { Surroundings } from '@fellglow/core/terrain/surroundings';
import { MINUTE_MS } from '@fellglow/core/time/durations';

/** Callers round `nowMs` down to this step, so that screens share cache entries. */
export const PREDICTION_STEP_MS = 5 * MINUTE_MS;

interface CacheEntry {
  surroundings: Surroundings;
  versionKey: string;
  predictions: Predictions;
}

// Weak keys release a forecast's entries together with the forecast.
const entriesByForecast = new WeakMap<Forecast, Map<string, CacheEntry>>();

/** `predict`, memoized with one entry per forecast and place. */
export function getPredictions(inputs: PredictInputs): Predictions {
  const { forecast, place, surroundings, calibration, nowMs } = inputs;
  const entries = entriesByForecast.get(forecast) ?? new Map<string, CacheEntry>();
  entriesByForecast.set(forecast, entries);

  const placeKey = JSON.stringify(place);
  const versionKey = JSON.stringify([nowMs, calibration]);
  const entry = entries.get(placeKey);
  if (entry?.surroundings === surroundings && entry.versionKey === versionKey) {
    return entry.predictions;
  }
  const predictions = predict(inputs);
  entries.set(placeKey, { surroundings, versionKey, predictions });
  return predictions;
}
