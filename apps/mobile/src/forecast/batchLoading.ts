import type { LatLon } from '@fellglow/core/geo/place';
import { eq } from 'drizzle-orm';
import { forecastCache } from '@/db/schema/forecastCache';
import type { Runtime } from '@/runtime/runtime';
import {
  getForecastRowKey,
  isForecastFresh,
  loadForecast,
  type ForecastState,
} from './forecastQuery';
import { getForecastKey } from './forecastRows';

export const MAX_CONCURRENT_FORECAST_COUNT = 4;
/** A parsed forecast has about 60,000 values, so hundreds would not fit in a phone's memory. */
const MAX_RETAINED_FORECAST_COUNT = 24;

/** Least recently used first. */
const retainedRowKeys = new Set<string>();

/** `loadForecast` for a long list of places. It evicts earlier forecasts from memory, not from disk. */
export function loadForecastInBatch(runtime: Runtime, position: LatLon): Promise<ForecastState> {
  const rowKey = getForecastRowKey(position);
  retainedRowKeys.delete(rowKey);
  retainedRowKeys.add(rowKey);
  if (retainedRowKeys.size > MAX_RETAINED_FORECAST_COUNT) {
    const [oldestRowKey] = retainedRowKeys;
    retainedRowKeys.delete(oldestRowKey);
    runtime.queryClient.removeQueries({
      queryKey: getForecastKey(oldestRowKey),
      fetchStatus: 'idle',
      predicate: (query) => query.getObserversCount() === 0,
    });
  }
  return loadForecast(runtime, position);
}

/** The stored forecast's `fetchedAtMs`, without parsing its payload. Null if it is absent or due. */
export async function readFreshForecastTimeMs(
  { db, services }: Runtime,
  position: LatLon,
): Promise<number | null> {
  const row = await db
    .select({ fetchedAtMs: forecastCache.fetchedAt, expiresAtMs: forecastCache.expiresAt })
    .from(forecastCache)
    .where(eq(forecastCache.key, getForecastRowKey(position)))
    .get();
  if (!row) return null;
  const { fetchedAtMs, expiresAtMs } = row;
  const isProvisional = expiresAtMs === fetchedAtMs;
  return isForecastFresh({ fetchedAtMs, isProvisional }, services.clock.nowMs())
    ? fetchedAtMs
    : null;
}
