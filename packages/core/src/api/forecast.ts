import { z } from 'zod';
import { positionSchema } from './position';

/** Raised whenever the reply changes shape; the app refetches a stored forecast of another version. */
export const FORECAST_FORMAT_VERSION = 1;

export const MODEL_IDS = ['ecmwf', 'gfs', 'icon'] as const;
export type ModelId = (typeof MODEL_IDS)[number];

export const PATH_STEP_KM = 25;
export const PATH_LENGTH_KM = 450;
/** Low cloud of at least this cover on a sun path blocks the ray. */
export const BLOCKING_LOW_COVER_PCT = 70;

// A forecast holds some 60,000 values: a schema per value would stall a phone engine.
const hourlyValuesSchema = z.custom<(number | null)[]>(
  (values) =>
    Array.isArray(values) && values.every((value) => value === null || typeof value === 'number'),
);

/** Hourly values from `startMs`, a whole UTC hour. Null is missing; an all-null series is left out. */
export const seriesSchema = z.object({ startMs: z.number(), values: hourlyValuesSchema });
export type Series = z.infer<typeof seriesSchema>;
const series = seriesSchema.optional();

const cloudLayersSchema = z.object({
  cloudLowPct: series,
  cloudMidPct: series,
  cloudHighPct: series,
});
export type CloudLayers = z.infer<typeof cloudLayersSchema>;

/** From 48 h back. Instants, except for the four that describe the hour before. */
const surfaceSchema = cloudLayersSchema.extend({
  temperatureC: series,
  dewPointC: series,
  pressureHpa: series,
  cloudTotalPct: series,
  visibilityKm: series,
  windMps: series,
  windFromDeg: series,
  snowDepthM: series,
  capeJPerKg: series,
  /** WMO code. */
  weatherCode: series,
  /** Maximum of the hour before. */
  gustMps: series,
  /** Sum over the hour before. */
  precipitationMm: series,
  /** Sum over the hour before. */
  showersMm: series,
  /** Direct normal irradiance, mean of the hour before. */
  directSunWPerM2: series,
});
export type Surface = z.infer<typeof surfaceSchema>;

const levelSchema = z.object({
  pressureHpa: z.number(),
  /** Above sea level. A level can lie under the ground: readers drop it against their own ground. */
  heightM: series,
  temperatureC: series,
  humidityPct: series,
  cloudPct: series,
  windMps: series,
  windFromDeg: series,
});
export type Level = z.infer<typeof levelSchema>;

const modelColumnSchema = z.object({
  model: z.enum(MODEL_IDS),
  /** The model cell's own ground height. */
  groundM: z.number().nullable(),
  /** The height that the surface temperatures and pressure are given for. */
  surfaceM: z.number().nullable(),
  surface: surfaceSchema,
  /** Lowest first. */
  levels: z.array(levelSchema),
});
export type ModelColumn = z.infer<typeof modelColumnSchema>;

/** Cloud toward the low sun, every 25 km from 0 to 450 km. */
const sunPathSchema = z.object({
  azimuthDeg: z.number(),
  samples: z.array(
    z.object({
      distanceKm: z.number(),
      terrainM: z.number().nullable(),
      cloud: z.partialRecord(z.enum(MODEL_IDS), cloudLayersSchema),
    }),
  ),
});
export type SunPath = z.infer<typeof sunPathSchema>;

const metarSchema = positionSchema.extend({
  stationId: z.string(),
  name: z.string().nullable(),
  elevationM: z.number().nullable(),
  observedAtMs: z.number(),
  temperatureC: z.number().nullable(),
  dewPointC: z.number().nullable(),
  windMps: z.number().nullable(),
  /** Null when calm, variable or not reported. */
  windFromDeg: z.number().nullable(),
  visibilityKm: z.number().nullable(),
  visibilityIsAtLeast: z.boolean(),
  /** Present-weather groups such as `FG` or `-RA`. */
  weather: z.array(z.string()),
  /** Null is unknown; empty is no cloud reported. Bases are above the station. */
  clouds: z.array(z.object({ coverPct: z.number(), baseM: z.number().nullable() })).nullable(),
  raw: z.string().nullable(),
});
export type Metar = z.infer<typeof metarSchema>;

/** The position is the marine cell's own. */
const seaSchema = positionSchema.extend({
  waveHeightM: series,
  wavePeriodS: series,
  waveFromDeg: series,
  waterTemperatureC: series,
});
export type Sea = z.infer<typeof seaSchema>;

export const SOURCE_IDS = [
  'weather',
  'sunPaths',
  'valley',
  'recentWeather',
  'aerosols',
  'sea',
  'metar',
  'kp',
  'skyBrightness',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const creditSchema = z.object({ name: z.string(), url: z.string().nullable() });
export type Credit = z.infer<typeof creditSchema>;

const sourceReportSchema = z.object({
  id: z.enum(SOURCE_IDS),
  /** `stale`: last good data after a failure. `none`: it answered, with nothing for this place. */
  state: z.enum(['ok', 'stale', 'none', 'unavailable']),
  fetchedAtMs: z.number().nullable(),
  credits: z.array(creditSchema),
});
export type SourceReport = z.infer<typeof sourceReportSchema>;

export const forecastSchema = positionSchema.extend({
  formatVersion: z.literal(FORECAST_FORMAT_VERSION),
  /** When the weather models were fetched from their source: the "as of" time. */
  fetchedAtMs: z.number(),
  /** Empty when the weather source is unavailable. */
  models: z.array(modelColumnSchema),
  /** Means over the models that have a value, for display. Detectors read each model alone. */
  merged: cloudLayersSchema.extend({
    dewPointSpreadK: series,
    /** 0 to 100; null where fewer than two models have values. */
    agreementPct: series,
    windsAloft: z.array(
      levelSchema.pick({ pressureHpa: true, heightM: true, windMps: true, windFromDeg: true }),
    ),
  }),
  /** The column over the valley floor (10th percentile of the terrain within 15 km). */
  valley: positionSchema
    .extend({ elevationM: z.number(), models: z.array(modelColumnSchema) })
    .nullable(),
  /** Mean air temperature of the last 21 days, at `elevationM`. */
  recentMean: z.object({ temperatureC: z.number(), elevationM: z.number().nullable() }).nullable(),
  aerosolOpticalDepth: seriesSchema.nullable(),
  dawnPath: sunPathSchema.nullable(),
  duskPath: sunPathSchema.nullable(),
  /** Nearest first. */
  metars: z.array(metarSchema),
  /** Each value holds for three hours from its start. */
  kp: z.array(z.object({ startMs: z.number(), kp: z.number() })),
  sea: seaSchema.nullable(),
  /** Zenith brightness in mag/arcsec²; larger is darker. */
  skyBrightness: z.object({ sqm: z.number(), isEstimate: z.boolean() }).nullable(),
  sources: z.array(sourceReportSchema),
  /** True if a source missed the deadline and is still being fetched, so a later reply has more. */
  isProvisional: z.boolean().optional(),
});
export type Forecast = z.infer<typeof forecastSchema>;
