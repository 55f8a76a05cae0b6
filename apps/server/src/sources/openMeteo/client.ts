import type { LatLon } from '@fellglow/core/geo/place';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import type { Dependencies } from '../../dependencies';
import type { SourceResponse } from '../response';
import { getMsUntilReset } from '../throttle';
import { addQueryParameters, createUpstream } from '../upstream';
import type { Variable } from './variables';

/** 12 h beyond the 72 h that the app shows, so that the last night or morning is complete. */
export const FORECAST_HOURS = 84;
/** Covers an event that has already started. */
export const PAST_HOURS = 6;

const CONCURRENCY_BACKOFF_MS = 2 * SECOND_MS;
const QUOTA_PERIODS_MS = { Minutely: MINUTE_MS, Hourly: HOUR_MS, Daily: DAY_MS };
const SERIES_PER_BILLED_CALL = 10;

interface HourlyRequest<Result> {
  positions: LatLon[];
  variables: Variable[];
  models?: string[];
  parameters: Record<string, string | number>;
  priority?: number;
  parseResponse(response: SourceResponse): Result;
}

/** The body of a 429 names the exhausted quota, which resets on a UTC clock boundary. */
function getBackoffMs({ body }: SourceResponse, nowMs: number): number {
  for (const [quotaName, periodMs] of Object.entries(QUOTA_PERIODS_MS)) {
    if (body.includes(quotaName)) return getMsUntilReset(periodMs, nowMs);
  }
  return CONCURRENCY_BACKOFF_MS;
}

/** A client for the forecast, air-quality or marine endpoint. They share their parameters. */
export function createOpenMeteoClient(dependencies: Dependencies, name: string, baseUrl?: string) {
  const { config } = dependencies;
  const upstream = createUpstream(dependencies, {
    name,
    baseUrl,
    concurrency: config.OPEN_METEO_CONCURRENCY,
    callsPerMinute: config.OPEN_METEO_CALLS_PER_MINUTE,
    getBackoffMs,
  });

  function fetchHourly<Result>(request: HourlyRequest<Result>) {
    const { positions, variables, models, parameters, priority, parseResponse } = request;
    const seriesCount = variables.length * (models?.length ?? 1);
    return upstream.sendRequest({
      buildUrl: (url) =>
        addQueryParameters(url, {
          latitude: positions.map(({ lat }) => lat).join(),
          longitude: positions.map(({ lon }) => lon).join(),
          hourly: variables.map((variable) => variable.name).join(),
          models: models?.join(),
          // Local times would keep one UTC offset across a daylight-saving change.
          timezone: 'GMT',
          timeformat: 'unixtime',
          ...parameters,
          apikey: config.OPEN_METEO_KEY,
        }),
      billedCallCount: positions.length * Math.max(1, seriesCount / SERIES_PER_BILLED_CALL),
      priority,
      parseResponse,
    });
  }

  return { upstream, fetchHourly };
}

export type OpenMeteoClient = ReturnType<typeof createOpenMeteoClient>;
