import type { Series } from '../api/forecast';
import { DEG_PER_RAD, RAD_PER_DEG, wrapAzimuthDeg } from '../math/angles';
import { HOUR_MS } from '../time/durations';

/** Every reader takes a series that is not there, and answers null. */
export type MaybeSeries = Series | null | undefined;

export interface Wind {
  speedMps: number;
  fromDeg: number;
}

/** An instantaneous field, interpolated. Null outside the series and beside a missing hour. */
export function valueAt(series: MaybeSeries, timeMs: number): number | null {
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

/** A field that describes the hour before its stamp (rain, gusts), for the hour holding `timeMs`. */
export function valueDuring(series: MaybeSeries, timeMs: number): number | null {
  return series?.values[Math.ceil((timeMs - series.startMs) / HOUR_MS)] ?? null;
}

/** The nearest hour's value, for codes and directions, which cannot be averaged. */
export function valueNear(series: MaybeSeries, timeMs: number): number | null {
  return series?.values[Math.round((timeMs - series.startMs) / HOUR_MS)] ?? null;
}

/** Mixed as vectors, so that a wind backing from 10° to 350° passes through north. */
export function mixWinds(from: Wind, to: Wind, share: number): Wind {
  const fromMps = from.speedMps * (1 - share);
  const toMps = to.speedMps * share;
  const fromRad = from.fromDeg * RAD_PER_DEG;
  const toRad = to.fromDeg * RAD_PER_DEG;
  const east = fromMps * Math.sin(fromRad) + toMps * Math.sin(toRad);
  const north = fromMps * Math.cos(fromRad) + toMps * Math.cos(toRad);
  return {
    speedMps: Math.sqrt(east * east + north * north),
    fromDeg: wrapAzimuthDeg(Math.atan2(east, north) * DEG_PER_RAD),
  };
}

/** The time of the last hour that has a value. */
export function lastValueMs(series: MaybeSeries): number | null {
  if (!series) return null;
  let index = series.values.length - 1;
  while (index >= 0 && series.values[index] === null) index--;
  return index < 0 ? null : series.startMs + index * HOUR_MS;
}

/** Changes every known value. Missing hours stay missing. */
export function mapSeries(
  series: MaybeSeries,
  change: (value: number, timeMs: number) => number | null,
): Series | undefined {
  if (!series) return undefined;
  const { startMs } = series;
  const values = series.values.map((value, hour) =>
    value === null ? null : change(value, startMs + hour * HOUR_MS),
  );
  return { startMs, values };
}

/** The multiples of `stepMs` from `startMs` to `endMs`, both included. Whole hours by default. */
export function timesBetween(startMs: number, endMs: number, stepMs = HOUR_MS): number[] {
  const timesMs = [];
  for (let timeMs = Math.ceil(startMs / stepMs) * stepMs; timeMs <= endMs; timeMs += stepMs) {
    timesMs.push(timeMs);
  }
  return timesMs;
}

/** The mean of the values that are known: null and 80 give 80. */
export function meanOfKnown(values: readonly (number | null)[]): number | null {
  let sum = 0;
  let count = 0;
  for (const value of values) {
    if (value === null) continue;
    sum += value;
    count++;
  }
  return count === 0 ? null : sum / count;
}
