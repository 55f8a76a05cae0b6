import type { ModelId, Series } from '@fellglow/core/api/forecast';
import { roundTo } from '@fellglow/core/math/scalar';
import { HOUR_MS, SECOND_MS } from '@fellglow/core/time/durations';
import { z } from 'zod';
import { requireBody, type SourceResponse } from '../response';
import { MODEL_NAMES, type Variable } from './variables';

const HOUR_S = HOUR_MS / SECOND_MS;
const MAX_STEP_DECIMALS = 2;
const MAX_SPAN_S = 31 * 24 * HOUR_S;
/** Open-Meteo writes `nan`, which is invalid JSON, for a location outside a model's domain. */
const NAN_LITERAL = /(?<=[:,[])-?nan\b/g;

function isHourlyAxis(timesS: number[]): boolean {
  return timesS.every((timeS, index) => {
    const isAscending = index === 0 || timeS > timesS[index - 1];
    return isAscending && timeS % HOUR_S === 0 && timeS - timesS[0] <= MAX_SPAN_S;
  });
}

const unixTimeSchema = z
  .int()
  .min(0)
  .max(2 ** 33);

const locationSchema = z.object({
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-360).max(360).nullable(),
  elevation: z.number().min(-500).max(9000).nullable().catch(null),
  hourly: z
    .object({ time: z.array(unixTimeSchema).refine(isHourlyAxis) })
    .catchall(z.array(z.unknown()))
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length))
    .optional(),
});
export type LocationData = z.infer<typeof locationSchema>;

/** The body is one object for one location, and an array in request order for several. */
export function parseLocations(response: SourceResponse, expectedCount: number): LocationData[] {
  const json: unknown = JSON.parse(requireBody(response).toString().replace(NAN_LITERAL, 'null'));
  return z.array(locationSchema).length(expectedCount).parse([json].flat());
}

export function parseLocation(response: SourceResponse): LocationData {
  return parseLocations(response, 1)[0];
}

interface SeriesFilter {
  model?: ModelId;
  /** Earlier hours are omitted. */
  fromMs?: number;
}

function convertValue(rawValue: unknown, variable: Variable): number | null {
  if (typeof rawValue !== 'number') return null;
  const [min, max] = variable.range;
  const value = rawValue * (variable.scale ?? 1);
  if (value < min || value > max) return null;
  const { step, threshold } = variable;
  const rounded = roundTo(Math.round(value / step) * step, MAX_STEP_DECIMALS);
  return rounded === threshold && value < threshold ? rounded - step : rounded;
}

/** Indexes values by timestamp, so a missing row becomes null. Undefined if every value is null. */
export function readSeries(
  { hourly }: LocationData,
  variable: Variable,
  { model, fromMs = 0 }: SeriesFilter = {},
): Series | undefined {
  // Keys have a model suffix only when the response contains more than one model.
  const suffix = model ? `_${MODEL_NAMES[model]}` : '';
  const rawValues = hourly?.[variable.name + suffix] ?? hourly?.[variable.name];
  const startS = hourly?.time.find((timeS) => timeS * SECOND_MS >= fromMs);
  if (!hourly || !rawValues || startS === undefined) return undefined;

  const hourCount = (hourly.time[hourly.time.length - 1] - startS) / HOUR_S + 1;
  const values = new Array<number | null>(hourCount).fill(null);
  hourly.time.forEach((timeS, index) => {
    if (timeS >= startS)
      values[(timeS - startS) / HOUR_S] = convertValue(rawValues[index], variable);
  });
  return values.some((value) => value !== null)
    ? { startMs: startS * SECOND_MS, values }
    : undefined;
}

/** The fields that have at least one value. Undefined if there are none. */
export function readFields<Field extends string>(
  location: LocationData,
  variables: Record<Field, Variable>,
  filter?: SeriesFilter,
): Partial<Record<Field, Series>> | undefined {
  const fields: Partial<Record<Field, Series>> = {};
  for (const field in variables) {
    const series = readSeries(location, variables[field], filter);
    if (series) fields[field] = series;
  }
  return Object.keys(fields).length > 0 ? fields : undefined;
}
