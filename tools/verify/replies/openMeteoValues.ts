import assert from 'node:assert/strict';
import type { Forecast, Level, ModelColumn, Series, Surface } from '@fellglow/core/api/forecast';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { COLUMN_LEVELS_HPA } from '@fellglow/server/sources/openMeteo/levels';
import type { ConvertedLocation } from './openMeteoRecording';
import { assertClose } from './replay';

// Written from Open-Meteo's documentation, and deliberately not shared with the adapter's tables.
const SURFACE_FIELDS: [key: string, field: keyof Surface, tolerance: number, scale?: number][] = [
  ['temperature_2m', 'temperatureC', 0.05],
  ['dew_point_2m', 'dewPointC', 0.05],
  ['surface_pressure', 'pressureHpa', 0.5],
  ['cloud_cover', 'cloudTotalPct', 0.5],
  ['cloud_cover_low', 'cloudLowPct', 0.5],
  ['cloud_cover_mid', 'cloudMidPct', 0.5],
  ['cloud_cover_high', 'cloudHighPct', 0.5],
  ['visibility', 'visibilityKm', 0.05, 0.001],
  ['wind_speed_10m', 'windMps', 0.05],
  ['wind_direction_10m', 'windFromDeg', 5],
  ['wind_gusts_10m', 'gustMps', 0.05],
  ['snow_depth', 'snowDepthM', 0.005],
  ['cape', 'capeJPerKg', 5],
  ['weather_code', 'weatherCode', 0],
  ['precipitation', 'precipitationMm', 0.05],
  ['showers', 'showersMm', 0.05],
  ['direct_normal_irradiance', 'directSunWPerM2', 5],
];

const LEVEL_FIELDS: [
  quantity: string,
  field: Exclude<keyof Level, 'pressureHpa'>,
  tolerance: number,
][] = [
  ['geopotential_height', 'heightM', 5],
  ['temperature', 'temperatureC', 0.05],
  ['relative_humidity', 'humidityPct', 0.5],
  ['cloud_cover', 'cloudPct', 0.5],
  ['wind_speed', 'windMps', 0.25],
  ['wind_direction', 'windFromDeg', 5],
];

/** A key of the recording, and the series that the server made of it. */
interface SeriesPair {
  key: string;
  series: Series | null | undefined;
  tolerance: number;
  scale?: number;
  /** Earlier hours are not compared. */
  fromMs?: number;
}

export function pairColumnSeries(column: ModelColumn, suffix: string, nowMs: number): SeriesPair[] {
  const surfacePairs = SURFACE_FIELDS.map(([key, field, tolerance, scale]) => ({
    key: key + suffix,
    series: column.surface[field],
    tolerance,
    scale,
  }));
  const levelPairs = COLUMN_LEVELS_HPA[column.model].flatMap((levelHpa) =>
    LEVEL_FIELDS.map(([quantity, field, tolerance]) => ({
      key: `${quantity}_${levelHpa}hPa${suffix}`,
      series: column.levels.find(({ pressureHpa }) => pressureHpa === levelHpa)?.[field],
      tolerance,
      fromMs: nowMs,
    })),
  );
  return [...surfacePairs, ...levelPairs];
}

export function pairAerosolAndSeaSeries({ aerosolOpticalDepth, sea }: Forecast): SeriesPair[] {
  return [
    { key: 'aerosol_optical_depth', series: aerosolOpticalDepth, tolerance: 0.005 },
    { key: 'wave_height', series: sea?.waveHeightM, tolerance: 0.005 },
    { key: 'wave_period', series: sea?.wavePeriodS, tolerance: 0.05 },
    { key: 'wave_direction', series: sea?.waveFromDeg, tolerance: 5 },
    { key: 'sea_surface_temperature', series: sea?.waterTemperatureC, tolerance: 0.05 },
  ];
}

/** Compares every recorded value, nulls included, by timestamp. Returns the number compared. */
export function compareSeries(
  { timesS, valuesByKey }: ConvertedLocation,
  pairs: SeriesPair[],
): number {
  let valueCount = 0;
  for (const { key, series, tolerance, scale = 1, fromMs = 0 } of pairs) {
    for (const [index, recorded] of (valuesByKey[key] ?? []).entries()) {
      const timeMs = timesS[index] * 1000;
      if (timeMs < fromMs) continue;
      const actual = series?.values[(timeMs - series.startMs) / HOUR_MS];
      assertClose(
        `${key}[${index}]`,
        actual,
        recorded === null ? null : recorded * scale,
        tolerance,
      );
      valueCount += 1;
    }
  }
  assert(valueCount > 0, 'The recording has no variable that the server requests');
  return valueCount;
}
