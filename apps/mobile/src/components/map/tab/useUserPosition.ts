import type { LatLon } from '@fellglow/core/geo/place';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLocate } from '@/hooks/useLocate';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';

const QUERY_KEY = ['userPosition'];
const POLL_INTERVAL_MS = 20_000;

/** Null without permission. It never prompts for it. */
async function readPosition({ services, settings }: Runtime): Promise<LatLon | null> {
  if ((await services.position.permission()) !== 'granted') return null;
  const { lat, lon } = await services.position.current();
  await settings.update({ lastPosition: { lat, lon, seenAtMs: services.clock.nowMs() } });
  return { lat, lon };
}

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
