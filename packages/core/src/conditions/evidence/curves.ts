import { averageBy } from '../../math/arrays';
import { roundTo } from '../../math/scalar';
import { HOUR_MS } from '../../time/durations';
import { listTimes } from '../../weather/series';
import { getSpreadK } from '../../weather/surfaceWeather';
import { CURVE_QUANTITIES, type CurveCode } from '../codes';
import type { ModelScore } from '../engine/modelScores';
import type { ModelWeather } from '../engine/modelWeather';
import type { Curve, CurvesEvidence } from './evidence';

const HOURS_AFTER = 6;

export interface CurveSource {
  code: CurveCode;
  good: Curve['good'];
  getValue(model: ModelWeather, timeMs: number): number | null;
}

function summariseValues(values: (number | null)[]): Curve['points'][number] {
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return null;
  return {
    mean: roundTo(
      averageBy(known, (value) => value),
      2,
    ),
    min: roundTo(Math.min(...known), 2),
    max: roundTo(Math.max(...known), 2),
  };
}

/** Hourly curves around an event, over the models that scored it. Empty curves are left out. */
export function buildCurves(
  { timeMs, scores }: { timeMs: number; scores: ModelScore[] },
  sources: CurveSource[],
  hoursBefore = 12,
): CurvesEvidence {
  const timesMs = listTimes(timeMs - hoursBefore * HOUR_MS, timeMs + HOURS_AFTER * HOUR_MS);
  const curves = sources.map(({ code, good, getValue }) => ({
    code,
    good,
    quantity: CURVE_QUANTITIES[code],
    points: timesMs.map((hourMs) =>
      summariseValues(scores.map(({ model }) => getValue(model, hourMs))),
    ),
  }));
  return { kind: 'curves', timesMs, curves: curves.filter(({ points }) => points.some(Boolean)) };
}

const WEATHER_FIELDS = {
  temperature: 'temperatureC',
  wind: 'windMps',
  precipitation: 'precipitationMm',
  cloudCover: 'totalPct',
} as const;

export function createWeatherCurve(
  code: keyof typeof WEATHER_FIELDS,
  good: Curve['good'] = null,
): CurveSource {
  return {
    code,
    good,
    getValue: (model, timeMs) => model.getWeather(timeMs)[WEATHER_FIELDS[code]],
  };
}

export function createSpreadCurve(goodBelowK: number): CurveSource {
  return {
    code: 'dewPointSpread',
    good: { side: 'below', value: goodBelowK },
    getValue: (model, timeMs) => getSpreadK(model.getWeather(timeMs)),
  };
}
