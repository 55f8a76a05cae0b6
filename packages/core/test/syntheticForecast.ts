import {
  FORECAST_FORMAT_VERSION,
  type Forecast,
  type Level,
  type ModelColumn,
  type ModelId,
  type Series,
  type Surface,
} from '../src/api/forecast';
import type { LatLon } from '../src/geo/place';
import type { Relief } from '../src/terrain/surroundings';
import type { TimeSpan } from '../src/time/zoned';
import { listTimes } from '../src/weather/series';

/** A constant or a function of time. Null is missing. */
export type Field = number | null | ((timeMs: number) => number | null);
export type Fields<Name extends string> = Partial<Record<Name, Field>>;
export type SurfaceFields = Fields<keyof Surface>;
export type LevelFields = Fields<Exclude<keyof Level, 'pressureHpa'>> & { pressureHpa: number };

export function createSeries(span: TimeSpan, field: Field | undefined): Series | undefined {
  if (field === null || field === undefined) return undefined;
  const timesMs = listTimes(span.startMs, span.endMs);
  const values = timesMs.map((timeMs) => (typeof field === 'function' ? field(timeMs) : field));
  return { startMs: timesMs[0], values };
}

export function createSeriesRecord<Name extends string>(span: TimeSpan, fields: Fields<Name>) {
  const record: Partial<Record<Name, Series>> = {};
  for (const name in fields) record[name] = createSeries(span, fields[name]);
  return record;
}

export function createColumn(
  model: ModelId,
  span: TimeSpan,
  {
    groundM,
    surface,
    levels = [],
  }: { groundM: number; surface: SurfaceFields; levels?: LevelFields[] },
): ModelColumn {
  return {
    model,
    groundM,
    surfaceM: groundM,
    surface: createSeriesRecord(span, surface),
    levels: levels.map(({ pressureHpa, ...fields }) => ({
      pressureHpa,
      ...createSeriesRecord(span, fields),
    })),
  };
}

export function createEmptyForecast({ lat, lon }: LatLon, fetchedAtMs: number): Forecast {
  return {
    formatVersion: FORECAST_FORMAT_VERSION,
    lat,
    lon,
    fetchedAtMs,
    models: [],
    merged: { windsAloft: [] },
    valley: null,
    recentMean: null,
    aerosolOpticalDepth: null,
    dawnPath: null,
    duskPath: null,
    metars: [],
    kp: [],
    sea: null,
    skyBrightness: null,
    sources: [],
  };
}

/** An open, level horizon. With `floorM` under `groundM`, the ground drops to it on all sides. */
export function createOpenRelief(groundM: number, floorM = groundM): Relief {
  return {
    groundM,
    horizonDeg: [0],
    ridgeBandsDeg: [],
    valleyFloorM: floorM,
    aboveNearbyMeanM: (groundM - floorM) / 2,
    lowestVisibleM: [floorM],
    lowestNearbyM: [floorM],
    summits: [],
    ridges: [],
  };
}
