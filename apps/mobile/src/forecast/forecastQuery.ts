import type { Forecast } from '@fellglow/core/api/forecast';
import { positionKey, roundPosition, type LatLon } from '@fellglow/core/geo/place';
import { onlineManager, queryOptions } from '@tanstack/react-query';
import { createCacheWriter } from '@/db/cacheWriter';
import type { Runtime } from '@/runtime/runtime';
import { BackendError, failureOf, type BackendFailure } from '@/services/backend';
import {
  FORECAST_LIFETIME_MS,
  getForecastKey,
  restoreForecast,
  storeForecast,
} from './forecastRows';

export interface ForecastState {
  /** The newest forecast there is, however old. */
  forecast: Forecast | null;
  /** Why it could not be refreshed. */
  failure: BackendFailure | null;
}

/** Places in one 0.01° cell share it. */
export function getForecastRowKey(position: LatLon): string {
  return `${positionKey(roundPosition(position))}:merged`;
}

/** False once `forecast` is due. One from the future means a wrong clock, and is due as well. */
export function isForecastFresh(
  forecast: Pick<Forecast, 'fetchedAtMs' | 'isProvisional'> | undefined,
  nowMs: number,
): boolean {
  if (!forecast || forecast.isProvisional) return false;
  return Math.abs(nowMs - forecast.fetchedAtMs) < FORECAST_LIFETIME_MS;
}

export function getForecastQuery({ services, db }: Runtime, position: LatLon) {
  const rowKey = getForecastRowKey(position);
  return queryOptions({
    queryKey: getForecastKey(rowKey),
    async queryFn() {
      if (!onlineManager.isOnline()) throw new BackendError('offline');
      const writeCache = createCacheWriter(db);
      const forecast = await services.backend.forecast(roundPosition(position));
      // A reply without weather must never replace one with it.
      if (forecast.models.length === 0) throw new BackendError('unavailable');
      await writeCache(() => storeForecast(db, rowKey, forecast));
      return forecast;
    },
    staleTime: ({ state }) => (isForecastFresh(state.data, services.clock.nowMs()) ? Infinity : 0),
    refetchOnReconnect: true,
    // Comparing 60,000 values with the last reply would only cost time.
    structuralSharing: false,
  });
}

/** The stored forecast, refreshed first if it is due. Never rejects. */
export async function loadForecast(runtime: Runtime, position: LatLon): Promise<ForecastState> {
  const { queryClient } = runtime;
  const query = getForecastQuery(runtime, position);
  await restoreForecast(runtime, getForecastRowKey(position));
  try {
    return { forecast: await queryClient.fetchQuery(query), failure: null };
  } catch (error) {
    return {
      forecast: queryClient.getQueryData(query.queryKey) ?? null,
      failure: failureOf(error),
    };
  }
}
