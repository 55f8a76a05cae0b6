import type { CloudLayers, Forecast, ModelColumn, Series } from '@fellglow/core/api/forecast';
import { roundTo } from '@fellglow/core/math/scalar';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { averageKnownValues, getNearestValue, listTimes } from '@fellglow/core/weather/series';
import { getSpreadK } from '@fellglow/core/weather/surfaceWeather';
import { mixWinds, type Wind } from '@fellglow/core/weather/wind';
import { FORECAST_HOURS, PAST_HOURS } from '../sources/openMeteo/client';

/** Every model has these levels. */
const WIND_LEVELS_HPA = [925, 850, 700, 500, 300];
const CLOUD_FIELDS = ['cloudLowPct', 'cloudMidPct', 'cloudHighPct'] as const;

type MergedFields = Forecast['merged'];

/** Undefined if every value is null. */
function buildSeries(
  timesMs: number[],
  decimals: number,
  getValue: (timeMs: number) => number | null,
): Series | undefined {
  const values = timesMs
    .map(getValue)
    .map((value) => (value === null ? null : roundTo(value, decimals)));
  return values.some((value) => value !== null) ? { startMs: timesMs[0], values } : undefined;
}

function getCloudValues(models: ModelColumn[], field: keyof CloudLayers, timeMs: number): number[] {
  return models.flatMap(({ surface }) => getNearestValue(surface[field], timeMs) ?? []);
}

function getDewPointSpreadK({ surface }: ModelColumn, timeMs: number): number | null {
  const temperatureC = getNearestValue(surface.temperatureC, timeMs);
  const dewPointC = getNearestValue(surface.dewPointC, timeMs);
  return getSpreadK({ temperatureC, dewPointC });
}

/** The population variance. Null for fewer than two values. */
function getVariance(values: number[]): number | null {
  const mean = averageKnownValues(values);
  if (mean === null || values.length < 2) return null;
  return averageKnownValues(values.map((value) => (value - mean) ** 2));
}

/** 100 − 2σ, where σ is the models' standard deviation of cloud cover, pooled over the layers. */
function getAgreementPct(models: ModelColumn[], timeMs: number): number | null {
  const variance = averageKnownValues(
    CLOUD_FIELDS.map((field) => getVariance(getCloudValues(models, field, timeMs))),
  );
  return variance === null ? null : 100 - 2 * Math.sqrt(variance);
}

/** Null if a field is missing, or the level is below the model's ground. */
function getLevelWind({ levels, groundM }: ModelColumn, pressureHpa: number, timeMs: number) {
  const level = levels.find((candidate) => candidate.pressureHpa === pressureHpa);
  const heightM = getNearestValue(level?.heightM, timeMs);
  const speedMps = getNearestValue(level?.windMps, timeMs);
  const fromDeg = getNearestValue(level?.windFromDeg, timeMs);
  if (heightM === null || speedMps === null || fromDeg === null) return null;
  return groundM !== null && heightM < groundM ? null : { heightM, speedMps, fromDeg };
}

/** The direction of the vector mean, so that 350° and 10° average to 0°. */
function getMeanDirectionDeg(winds: Wind[]): number | null {
  if (winds.length === 0) return null;
  const meanWind = winds.reduce((mean, wind, index) => mixWinds(mean, wind, 1 / (index + 1)));
  return Math.round(meanWind.fromDeg) % 360;
}

function mergeWindLevel(models: ModelColumn[], pressureHpa: number, timesMs: number[]) {
  const getWinds = (timeMs: number) =>
    models.flatMap((model) => getLevelWind(model, pressureHpa, timeMs) ?? []);
  const mergeField = (field: 'heightM' | 'speedMps', decimals: number) =>
    buildSeries(timesMs, decimals, (timeMs) =>
      averageKnownValues(getWinds(timeMs).map((wind) => wind[field])),
    );
  return {
    pressureHpa,
    heightM: mergeField('heightM', 0),
    windMps: mergeField('speedMps', 1),
    windFromDeg: buildSeries(timesMs, 0, (timeMs) => getMeanDirectionDeg(getWinds(timeMs))),
  };
}

/** Hourly means over the models that have a value, joined by timestamp. */
export function mergeModels(models: ModelColumn[], nowMs: number): MergedFields {
  const timesMs = listTimes(nowMs - PAST_HOURS * HOUR_MS, nowMs + (FORECAST_HOURS - 1) * HOUR_MS);
  const mergeCloud = (field: keyof CloudLayers) =>
    buildSeries(timesMs, 0, (timeMs) => averageKnownValues(getCloudValues(models, field, timeMs)));
  return {
    cloudLowPct: mergeCloud('cloudLowPct'),
    cloudMidPct: mergeCloud('cloudMidPct'),
    cloudHighPct: mergeCloud('cloudHighPct'),
    dewPointSpreadK: buildSeries(timesMs, 1, (timeMs) =>
      averageKnownValues(models.map((model) => getDewPointSpreadK(model, timeMs))),
    ),
    agreementPct: buildSeries(timesMs, 0, (timeMs) => getAgreementPct(models, timeMs)),
    windsAloft: WIND_LEVELS_HPA.map((pressureHpa) =>
      mergeWindLevel(models, pressureHpa, timesMs),
    ).filter(({ windMps }) => windMps !== undefined),
  };
}
