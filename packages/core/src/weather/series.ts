import type { Series } from '../api/forecast';
import { HOUR_MS } from '../time/durations';

/** Every reader accepts an absent series and returns null for it. */
export type MaybeSeries = Series | null | undefined;

/** An instantaneous field. Null outside the series and next to a missing hour. */
export function interpolateSeries(series: MaybeSeries, timeMs: number): number | null {
  if (!series) return null;
  const position = (timeMs - series.startMs) / HOUR_MS;
  const { values } = series;
  if (!(position >= 0 && position <= values.length - 1)) return null;
  const index = position | 0;
  const before = values[index];
  if (before === null || position === index) return before;
  const after = values[index + 1];
  return after === null ? null : before + (after - before) * (position - index);
}

/** A field that describes the hour before its timestamp (rain, gusts), for the hour of `timeMs`. */
export function getHourValue(series: MaybeSeries, timeMs: number): number | null {
  return series?.values[Math.ceil((timeMs - series.startMs) / HOUR_MS)] ?? null;
}

/** The nearest hour's value, for codes and directions, which cannot be interpolated. */
export function getNearestValue(series: MaybeSeries, timeMs: number): number | null {
  return series?.values[Math.round((timeMs - series.startMs) / HOUR_MS)] ?? null;
}

/** The time of the last hour that has a value. */
export function findLastValueMs(series: MaybeSeries): number | null {
  if (!series) return null;
  let index = series.values.length - 1;
  while (index >= 0 && series.values[index] === null) index--;
  return index < 0 ? null : series.startMs + index * HOUR_MS;
}

/** The multiples of `stepMs` from `startMs` to `endMs`, both inclusive. */
export function listTimes(startMs: number, endMs: number, stepMs = HOUR_MS): number[] {
  const timesMs = [];
  for (let timeMs = Math.ceil(startMs / stepMs) * stepMs; timeMs <= endMs; timeMs += stepMs) {
    timesMs.push(timeMs);
  }
  return timesMs;
}

/** The mean of the non-null values: null and 80 give 80. */
export function averageKnownValues(values: readonly (number | null)[]): number | null {
  let sum = 0;
  let count = 0;
  for (const value of values) {
    if (value === null) continue;
    sum += value;
    count++;
  }
  return count === 0 ? null : sum / count;
}
