import type { LatLon } from '@fellglow/core/geo/place';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/runtime/context';
import { groundHeightAt } from '@/terrain/groundHeight';

/** The terrain's height in metres. Null while it loads, if it is unknown, or without `position`. */
export function useGroundHeight(position: LatLon | null): number | null {
  const runtime = useRuntime();
  const { data } = useQuery({
    queryKey: ['groundHeight', position?.lat, position?.lon],
    queryFn: position ? () => groundHeightAt(runtime, position) : skipToken,
    staleTime: ({ state }) => (state.data === null ? 0 : Infinity),
    refetchOnReconnect: true,
  });
  return data ?? null;
}
