import type { LatLon } from '@fellglow/core/geo/place';
import { roundTo } from '@fellglow/core/math/scalar';
import {
  ringBlocks,
  sectorBlocks,
  type Sector,
  type TileBlock,
} from '@fellglow/core/terrain/blocks';
import { terrainOfLayers, type Terrain } from '@fellglow/core/terrain/terrain';
import { SECOND_MS } from '@fellglow/core/time/durations';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '@/runtime/context';
import { loadTerrain } from '@/terrain/loadTerrain';
import { keepIfNoTileArrived, UNTIL_COMPLETE } from '@/terrain/untilComplete';

/** A terrain takes 6 MB of memory: long enough to pass it from one screen to the next. */
const GC_TIME_MS = 10 * SECOND_MS;
/** Each new progress value renders the calling screen. */
const PROGRESS_DECIMALS = 1;

export interface LiveTerrain {
  /** Null while it loads, and when no tile is available. */
  terrain: Terrain | null;
  isLoading: boolean;
  /** Of the loading, from 0 to 1. */
  progress: number;
  /** Some tiles are missing, and coarser ones stand in where there are any. */
  isPartial: boolean;
  retry(): void;
}

/** `terrain` includes the detail blocks. The other inherited fields describe the rings alone. */
export interface DetailedTerrain extends LiveTerrain {
  detail: LiveTerrain;
}

function useTerrainBlocks(blocks: TileBlock[]): LiveTerrain {
  const runtime = useRuntime();
  const progressKey = ['terrainProgress', blocks];
  const progress = useQuery<number>({ queryKey: progressKey, queryFn: skipToken, gcTime: 0 });
  const { data, isPending, refetch } = useQuery({
    queryKey: ['terrain', blocks],
    queryFn: () =>
      loadTerrain(runtime, blocks, (share) =>
        runtime.queryClient.setQueryData(progressKey, roundTo(share, PROGRESS_DECIMALS)),
      ),
    ...UNTIL_COMPLETE,
    gcTime: GC_TIME_MS,
    structuralSharing: keepIfNoTileArrived,
  });
  return {
    terrain: data?.terrain ?? null,
    isLoading: isPending,
    progress: isPending ? (progress.data ?? 0) : 1,
    isPartial: (data?.missingTiles ?? 0) > 0,
    retry: () => void refetch({ cancelRefetch: false }),
  };
}

/** The ground to 100 km around a place. */
export function useTerrain(place: LatLon): LiveTerrain {
  return useTerrainBlocks(ringBlocks(place));
}

/** The rings plus `blocks` once those have loaded. Offline, the stored rings are used alone. */
export function useDetailedTerrain(place: LatLon, blocks: TileBlock[]): DetailedTerrain {
  const rings = useTerrain(place);
  const detail = useTerrainBlocks(blocks);
  const terrain = useMemo(
    () =>
      rings.terrain && detail.terrain
        ? terrainOfLayers([...rings.terrain.layers, ...detail.terrain.layers])
        : (rings.terrain ?? detail.terrain),
    [rings.terrain, detail.terrain],
  );
  return { ...rings, terrain, detail };
}

/** With finer tiles along a sector, for a telephoto frame. */
export function useSectorTerrain(place: LatLon, sector: Sector, reachM?: number) {
  return useDetailedTerrain(place, sectorBlocks(place, sector, reachM));
}
