import type { PredictInputs, Predictions } from '@fellglow/core/conditions/prediction';
import { positionKey, type Place } from '@fellglow/core/geo/place';
import type { Surroundings } from '@fellglow/core/terrain/surroundings';
import { useMemo } from 'react';
import { PREDICTION_STEP_MS } from '@/forecast/predictionCache';
import { usePredictionResult } from '@/forecast/usePredictionResult';
import { applyFrozenBadges } from '@/history/frozenBadges';
import { useCalibration } from '@/history/useCalibration';
import { useFrozenPredictions } from '@/history/useHistory';
import { useForecast, type LiveForecast } from './useForecast';
import { useNowMs } from './useNow';
import { useSurroundings } from './useSurroundings';

export interface LiveConditions extends LiveForecast {
  surroundings: Surroundings;
  /** True until the terrain survey has finished and `predictions` includes it. */
  isLoadingSurroundings: boolean;
  /** Null while there is no forecast. */
  inputs: PredictInputs | null;
  predictions: Predictions | null;
}

/** Predicts as soon as the forecast has loaded, and again when the surroundings have. */
export function useConditions(place: Place): LiveConditions {
  const liveForecast = useForecast(place);
  const { surroundings, isLoading: isSurveying } = useSurroundings(place);
  const calibration = useCalibration();
  const frozenPredictions = useFrozenPredictions()?.[positionKey(place)];
  const nowMs = useNowMs(PREDICTION_STEP_MS);

  const { forecast } = liveForecast;
  const inputs = useMemo(
    () => forecast && { place, forecast, surroundings, calibration, nowMs },
    [place, forecast, surroundings, calibration, nowMs],
  );
  const result = usePredictionResult(inputs);
  const predictions = useMemo(
    () => result && applyFrozenBadges(result.predictions, frozenPredictions),
    [result, frozenPredictions],
  );

  // New data is returned only together with the predictions made from it.
  const shown = result?.inputs ?? { forecast: null, surroundings };
  const isLoading = liveForecast.isLoading || (forecast !== null && !result);
  const isLoadingSurroundings = isSurveying || shown.surroundings !== surroundings;
  return {
    forecast: shown.forecast,
    failure: isLoading ? null : liveForecast.failure,
    isLoading,
    isRefreshing: liveForecast.isRefreshing || isLoadingSurroundings || shown.forecast !== forecast,
    refresh: liveForecast.refresh,
    surroundings: shown.surroundings,
    isLoadingSurroundings,
    inputs: result?.inputs ?? null,
    predictions,
  };
}
