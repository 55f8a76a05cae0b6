import type { LatLon } from '@fellglow/core/geo/place';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import {
  getForecastQuery,
  getForecastRowKey,
  isForecastFresh,
  type ForecastState,
} from '@/forecast/forecastQuery';
import { restoreForecast } from '@/forecast/forecastRows';
import { useRuntime } from '@/runtime/context';
import { failureOf } from '@/services/backend';
import { useOnline } from './useOnline';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
const PROVISIONAL_RETRY_INTERVAL_MS = MINUTE_MS;

export interface LiveForecast extends ForecastState {
  /** There is nothing to show yet, and no failure either. */
  isLoading: boolean;
  isRefreshing: boolean;
  refresh(): void;
}

/** Shows the stored forecast at once and refreshes it when it is due. */
export function useForecast(position: LatLon): LiveForecast {
  const runtime = useRuntime();
  const isOnline = useOnline();
  const rowKey = getForecastRowKey(position);

  const restored = useQuery({
    queryKey: ['forecastRestored', rowKey],
    queryFn: () => restoreForecast(runtime, rowKey).then(() => true),
    gcTime: 0,
  });
  const { data, error, isFetching, refetch } = useQuery({
    ...getForecastQuery(runtime, position),
    enabled: restored.isSuccess,
    refetchInterval({ state }) {
      if (isForecastFresh(state.data, runtime.services.clock.nowMs())) return false;
      return state.data?.isProvisional ? PROVISIONAL_RETRY_INTERVAL_MS : RETRY_INTERVAL_MS;
    },
  });

  const isLoading = !data && (restored.isPending || isFetching || !error);
  const lastFailure = error && failureOf(error);
  // Having been offline stops being a failure once the connection is back.
  const failure = !isOnline ? 'offline' : lastFailure === 'offline' && data ? null : lastFailure;
  return {
    forecast: data ?? null,
    failure: isLoading ? null : failure,
    isLoading,
    isRefreshing: isFetching,
    refresh: () => void refetch({ cancelRefetch: false }),
  };
}
