import type { LatLon } from '@fellglow/core/geo/place';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/runtime/context';

/** Null without a fix or without location permission, which this never requests. */
export function usePhonePosition(isActive: boolean): LatLon | null {
  const { position } = useServices();
  const { data } = useQuery({
    queryKey: ['arPhonePosition'],
    queryFn: async () => ((await position.permission()) === 'granted' ? position.current() : null),
    enabled: isActive,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return data ?? null;
}
