import type { Forecast } from '../../api/forecast';
import { interpolateSeries } from '../../weather/series';
import { rampDown, rampUp, softenScore } from './ramps';
import { assumeFactor, markMinor, type ScoredFactor } from './score';

const ASSUMED_CLEAN_AIR = assumeFactor('cleanAir', 0.9, markMinor('aerosols'));
const ASSUMED_DRY = assumeFactor('dry', 0.9, markMinor('precipitation'));
const ASSUMED_VISIBILITY = assumeFactor('visibility', 1, markMinor('visibility'));

/** Haze only dulls colour and contrast, so aerosol earns no bonus. */
export function scoreCleanAir(forecast: Forecast, timeMs: number): ScoredFactor {
  const value = interpolateSeries(forecast.aerosolOpticalDepth, timeMs);
  if (value === null) return ASSUMED_CLEAN_AIR;
  return { code: 'cleanAir', value, score: softenScore(rampDown(value, 0.15, 0.6), 0.7) };
}

/** Visibility is never required, because outside Europe only one model forecasts it. */
export function scoreVisibility(
  visibilityKm: number | null,
  minKm: number,
  goodKm: number,
): ScoredFactor {
  if (visibilityKm === null) return ASSUMED_VISIBILITY;
  return { code: 'visibility', value: visibilityKm, score: rampUp(visibilityKm, minKm, goodKm) };
}

export function scoreDry(
  precipitationMm: number | null,
  harmlessMm: number,
  maxMm: number,
): ScoredFactor {
  if (precipitationMm === null) return ASSUMED_DRY;
  return {
    code: 'dry',
    value: precipitationMm,
    score: rampDown(precipitationMm, harmlessMm, maxMm),
  };
}
