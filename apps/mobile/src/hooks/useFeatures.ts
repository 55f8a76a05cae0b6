import type { Building, Peak } from '@fellglow/core/api/features';
import type { LatLon } from '@fellglow/core/geo/place';
import type { TileId } from '@fellglow/core/geo/tiles';
import { featureTilesAround } from '@fellglow/core/terrain/featureTiles';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '@/runtime/context';
import { loadFeatures, type LoadedFeatures } from '@/terrain/loadTerrain';
import { keepIfNoTileArrived, UNTIL_COMPLETE } from '@/terrain/untilComplete';

export interface LiveBuildings {
  buildings: Building[];
  isLoading: boolean;
  /** Some of the map did not arrive, so there may be buildings that are not listed. */
  isPartial: boolean;
}

/** A feature on a tile's edge is listed by both tiles. */
function deduplicateById<Feature extends { id: string }>(features: Feature[] = []): Feature[] {
  return [...new Map(features.map((feature) => [feature.id, feature])).values()];
}

/** Undefined while loading. */
export function useFeatureTiles(ids: TileId[]): LoadedFeatures | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['featureTiles', ids],
    queryFn: () => loadFeatures(runtime, ids),
    ...UNTIL_COMPLETE,
    gcTime: MINUTE_MS,
    structuralSharing: keepIfNoTileArrived,
  }).data;
}

export function useBuildingsIn(ids: TileId[]): LiveBuildings {
  const loaded = useFeatureTiles(ids);
  return useMemo(
    () => ({
      buildings: deduplicateById(loaded?.tiles.flatMap((tile) => tile.buildings)),
      isLoading: !loaded,
      isPartial: (loaded?.missingTiles ?? 0) > 0,
    }),
    [loaded],
  );
}

/** At least those within 600 m. */
export function useBuildings(place: LatLon): LiveBuildings {
  return useBuildingsIn(featureTilesAround(place, 'buildings'));
}

/** At least the named peaks within 50 km; none while they load. */
export function usePeaks(place: LatLon): Peak[] {
  const loaded = useFeatureTiles(featureTilesAround(place, 'peaks'));
  return useMemo(() => deduplicateById(loaded?.tiles.flatMap((tile) => tile.peaks)), [loaded]);
}
