import type { LatLon } from '@fellglow/core/geo/place';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { readPosition } from '@/alerts/origin';
import { useLocate } from '@/hooks/useLocate';
import { useRuntime } from '@/runtime/context';

const QUERY_KEY = ['userPosition'];
const POLL_INTERVAL_MS = 20_000;

/** The device's position, polled while the screen is in front. `requestPosition` may prompt. */
export function useUserPosition() {
  const runtime = useRuntime();
  const { locate, isLocating } = useLocate();
  const { data: userPosition = null } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPosition(runtime),
    enabled: useIsFocused(),
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
  });

  async function requestPosition(): Promise<LatLon | null> {
    const place = await locate();
    if (!place) return null;
    const position = { lat: place.lat, lon: place.lon };
    runtime.queryClient.setQueryData(QUERY_KEY, position);
    return position;
  }

  return { userPosition, requestPosition, isLocating };
}
