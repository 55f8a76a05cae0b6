import { forecastSchema, type SourceReport } from '@fellglow/core/api/forecast';
import { useQuery } from '@tanstack/react-query';
import { count, desc } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { forecastCache } from '@/db/schema/forecastCache';
import { useRuntime } from '@/runtime/context';

export const FORECAST_CACHE_INFO_KEY = ['forecastCacheInfo'];

async function countStoredForecasts(db: Database): Promise<number> {
  const [{ rowCount }] = await db.select({ rowCount: count() }).from(forecastCache);
  return rowCount;
}

async function readLatestSources(db: Database): Promise<SourceReport[]> {
  const row = await db
    .select()
    .from(forecastCache)
    .orderBy(desc(forecastCache.fetchedAt))
    .limit(1)
    .get();
  return row ? forecastSchema.shape.sources.parse(JSON.parse(row.payload).sources) : [];
}

export function useStoredForecastCount() {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [...FORECAST_CACHE_INFO_KEY, 'count'],
    queryFn: () => countStoredForecasts(db),
    staleTime: 0,
  });
}

/** The sources that the newest stored forecast names. They depend on the server's configuration. */
export function useLatestForecastSources() {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [...FORECAST_CACHE_INFO_KEY, 'sources'],
    queryFn: () => readLatestSources(db),
    staleTime: 0,
  });
}
