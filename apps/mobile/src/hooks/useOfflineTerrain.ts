import { positionKey } from '@fellglow/core/geo/place';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Spot } from '@/db/schema/spots';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { keepForOffline } from '@/terrain/offline';

/** Downloads the tiles that `spot` lacks. Its data tells whether all of them are stored. */
export function getOfflineTerrainQuery(runtime: Runtime, spot: Spot) {
  return queryOptions({
    queryKey: ['offlineTerrain', positionKey(spot), spot.elevationM],
    queryFn: () => keepForOffline(runtime, spot),
    staleTime: (query) => (query.state.data ? Infinity : 0),
    refetchOnReconnect: true,
  });
}

export function useOfflineTerrain(spot: Spot) {
  return useQuery(getOfflineTerrainQuery(useRuntime(), spot));
}
