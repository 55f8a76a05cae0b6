import {
  FORECAST_FORMAT_VERSION,
  type Credit,
  type Forecast,
  type Metar,
  type SourceId,
  type SourceReport,
} from '@fellglow/core/api/forecast';
import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { HOUR_MS } from '@fellglow/core/time/durations';
import type { SourceReader } from '../cache/sourceReader';
import { mapResult, type SourceResult } from '../cache/sourceResult';
import type { ServerContext } from '../context';
import { METAR_RADIUS_KM } from '../sources/metar/dataset';
import { COLUMN_LEVELS_HPA } from '../sources/openMeteo/levels';
import { getSkyBrightness } from '../sources/skyBrightness/skyBrightness';
import { readColumns } from './columns';
import { mergeModels } from './merge';
import { readSunPaths } from './sunPaths';
import { readValley } from './valley';

const MAX_METAR_COUNT = 6;
const MAX_METAR_AGE_MS = 3 * HOUR_MS;
/** Covers a night that has already started. */
const KP_HISTORY_MS = 24 * HOUR_MS;

function selectNearbyMetars(metars: Metar[], position: LatLon, nowMs: number): Metar[] {
  return metars
    .filter((metar) => Math.abs(nowMs - metar.observedAtMs) <= MAX_METAR_AGE_MS)
    .filter((metar) => roughDistanceM(position, metar) <= METAR_RADIUS_KM * 1000)
    .sort((a, b) => roughDistanceM(position, a) - roughDistanceM(position, b))
    .slice(0, MAX_METAR_COUNT);
}

function toSourceReport(
  id: SourceId,
  result: SourceResult<unknown>,
  credits: Credit[],
): SourceReport {
  const { state, value, fetchedAtMs } = result;
  if (state === 'unavailable') return { id, state, fetchedAtMs: null, credits: [] };
  const isEmpty = value === null || (Array.isArray(value) && value.length === 0);
  return { id, state: isEmpty ? 'none' : state, fetchedAtMs, credits };
}

/** Reads all sources concurrently. A failed source makes only its own fields unavailable. */
export async function buildForecast(
  context: ServerContext,
  reader: SourceReader,
  position: LatLon,
): Promise<Forecast> {
  const { sources } = context;
  const { credits } = context.config;
  const { nowMs } = reader;
  const [columns, sunPaths, valley, recentMean, aerosols, sea, allMetars, allKp, skyBrightness] =
    await Promise.all([
      readColumns(reader, sources.columns, position, (model) => COLUMN_LEVELS_HPA[model]),
      readSunPaths(reader, sources.rayCells, position),
      readValley(reader, sources, position),
      reader.readValue(sources.recentMean, position),
      reader.readValue(sources.aerosols, position),
      reader.readValue(sources.sea, position),
      reader.readValue(sources.metars, position),
      reader.readValue(sources.kp, null),
      getSkyBrightness(context, position),
    ]);
  const models = columns.value ?? [];
  const metars = mapResult(allMetars, (reports) => selectNearbyMetars(reports, position, nowMs));
  const kp = mapResult(allKp, (slots) =>
    slots.filter(({ startMs }) => startMs >= nowMs - KP_HISTORY_MS),
  );

  return {
    formatVersion: FORECAST_FORMAT_VERSION,
    ...position,
    fetchedAtMs: columns.fetchedAtMs ?? nowMs,
    isProvisional: reader.hasPendingFetch,
    models,
    merged: mergeModels(models, nowMs),
    valley: valley.value ?? null,
    recentMean: recentMean.value ?? null,
    aerosolOpticalDepth: aerosols.value ?? null,
    dawnPath: sunPaths.value?.dawnPath ?? null,
    duskPath: sunPaths.value?.duskPath ?? null,
    metars: metars.value ?? [],
    kp: kp.value ?? [],
    sea: sea.value ?? null,
    skyBrightness,
    sources: [
      toSourceReport('weather', columns, credits.weather),
      toSourceReport('sunPaths', sunPaths, credits.weather),
      toSourceReport('valley', valley, credits.terrain),
      toSourceReport('recentWeather', recentMean, credits.weather),
      toSourceReport('aerosols', aerosols, credits.aerosols),
      toSourceReport('sea', sea, credits.sea),
      toSourceReport('metar', metars, credits.metar),
      toSourceReport('kp', kp, credits.kp),
      {
        id: 'skyBrightness',
        state: 'ok',
        fetchedAtMs: null,
        credits: skyBrightness.isEstimate ? credits.towns : credits.skyRaster,
      },
    ],
  };
}
