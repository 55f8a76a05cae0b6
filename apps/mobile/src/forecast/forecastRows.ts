import { forecastSchema, type Forecast } from '@fellglow/core/api/forecast';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { desc, eq, notInArray } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { forecastCache } from '@/db/schema/forecastCache';
import type { Runtime } from '@/runtime/runtime';

export const FORECAST_LIFETIME_MS = HOUR_MS;
/** Room for every spot that Outlook and alerts look at, at roughly 0.2 MB each. */
export const MAX_FORECAST_ROWS = 320;

export const FORECASTS_KEY = ['forecast'];
export const getForecastKey = (rowKey: string) => [...FORECASTS_KEY, rowKey];

/** A snapshot of a query cache that holds this one forecast. */
function createSnapshot(rowKey: string, forecast: Forecast): PersistedClient {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  // Dated long ago: it never replaces a reply that came first, and its own age decides if it is due.
  client.setQueryData(getForecastKey(rowKey), forecast, { updatedAt: 1 });
  return { buster: '', timestamp: forecast.fetchedAtMs, clientState: dehydrate(client) };
}

/** A provisional forecast has no lifetime, which marks its row without a look at the payload. */
function getRowTimes({ fetchedAtMs, isProvisional }: Forecast) {
  const lifetimeMs = isProvisional ? 0 : FORECAST_LIFETIME_MS;
  return { fetchedAt: fetchedAtMs, expiresAt: fetchedAtMs + lifetimeMs };
}

async function writeRow(db: Database, row: typeof forecastCache.$inferInsert) {
  await db.transaction(async (tx) => {
    await tx.delete(forecastCache).where(eq(forecastCache.key, row.key));
    const newest = tx
      .select({ key: forecastCache.key })
      .from(forecastCache)
      .orderBy(desc(forecastCache.fetchedAt))
      .limit(MAX_FORECAST_ROWS - 1);
    await tx.delete(forecastCache).where(notInArray(forecastCache.key, newest));
    await tx.insert(forecastCache).values(row);
  });
}

/** One persister per row, so that reading or writing a place never touches another. */
function createRowPersister(db: Database, rowKey: string) {
  const isThisRow = eq(forecastCache.key, rowKey);
  let rowTimes = { fetchedAt: 0, expiresAt: 0 };
  return createAsyncStoragePersister({
    key: rowKey,
    throttleTime: 0,
    storage: {
      getItem: async () => (await db.select().from(forecastCache).where(isThisRow).get())?.payload,
      setItem: (key, payload) => writeRow(db, { key, payload, ...rowTimes }),
      removeItem: async () => void (await db.delete(forecastCache).where(isThisRow)),
    },
    serialize({ clientState }) {
      const forecast = clientState.queries[0].state.data as Forecast;
      rowTimes = getRowTimes(forecast);
      return JSON.stringify(forecast);
    },
    deserialize: (payload) => createSnapshot(rowKey, forecastSchema.parse(JSON.parse(payload))),
  });
}

/** A failed write keeps the older row; the forecast is still shown from memory. */
export async function storeForecast(db: Database, rowKey: string, forecast: Forecast) {
  await createRowPersister(db, rowKey).persistClient(createSnapshot(rowKey, forecast));
}

export async function restoreForecast({ db, queryClient }: Runtime, rowKey: string) {
  if (queryClient.getQueryData(getForecastKey(rowKey))) return;
  const persister = createRowPersister(db, rowKey);
  // The library deletes a damaged or outdated row before it throws, and the place is fetched anew.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    () => undefined,
  );
}

export async function clearForecasts({ db, queryClient }: Runtime): Promise<void> {
  await db.delete(forecastCache);
  // Not awaited: it also refetches what is on screen, which offline waits for a connection.
  void queryClient.resetQueries({ queryKey: FORECASTS_KEY });
}
