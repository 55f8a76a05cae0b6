import { mix } from '@fellglow/core/math/scalar';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { parseFlag, parseNumber, type Row } from './tables';

const ASSUMED_WET_HOUR_MM = 0.5;
const TRACE_MM = 0.1;
/** Some stations report only every third hour. */
const MAX_GAP_MS = 3 * HOUR_MS;

/** The only columns that are read. Visibility, weather groups and snow depth are outcomes. */
export type StationField =
  'temperatureC' | 'dewPointC' | 'windMps' | 'precipitationMm' | 'cloudPct';
export type StationWeather = Record<StationField, (timeMs: number) => number | null>;

function parsePrecipitationMm(row: Row): number | null {
  const measuredMm = parseNumber(row.precip_mm);
  const isWet = parseFlag(row.precip);
  if (measuredMm !== null) return isWet ? Math.max(measuredMm, TRACE_MM) : measuredMm;
  if (isWet === null) return null;
  return isWet ? ASSUMED_WET_HOUR_MM : 0;
}

/** Indexes one column by time, and interpolates across gaps of up to `maxGapMs`. */
function indexColumn(rows: Row[], parseValue: (row: Row) => number | null, maxGapMs: number) {
  const values = new Map<number, number>();
  let previous = { timeMs: -Infinity, value: 0 };
  for (const row of rows) {
    const value = parseValue(row);
    if (value === null) continue;
    const timeMs = Date.parse(row.time_utc);
    const gapMs = timeMs - previous.timeMs;
    for (let offsetMs = HOUR_MS; gapMs <= maxGapMs && offsetMs < gapMs; offsetMs += HOUR_MS) {
      values.set(previous.timeMs + offsetMs, mix(previous.value, value, offsetMs / gapMs));
    }
    values.set(timeMs, value);
    previous = { timeMs, value };
  }
  return (timeMs: number) => values.get(timeMs) ?? null;
}

export function parseStationWeather(rows: Row[]): StationWeather {
  return {
    temperatureC: indexColumn(rows, (row) => parseNumber(row.temp_c), MAX_GAP_MS),
    dewPointC: indexColumn(rows, (row) => parseNumber(row.dewpoint_c), MAX_GAP_MS),
    windMps: indexColumn(rows, (row) => parseNumber(row.wind_ms), MAX_GAP_MS),
    precipitationMm: indexColumn(rows, parsePrecipitationMm, MAX_GAP_MS),
    // Not interpolated, so that no cloud from near the event reaches the evening's hours.
    cloudPct: indexColumn(rows, (row) => parseNumber(row.cloud_pct), 0),
  };
}
