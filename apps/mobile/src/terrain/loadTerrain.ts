import type { FeatureTile } from '@fellglow/core/api/features';
import type { TerrainTile } from '@fellglow/core/api/terrain';
import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { mix } from '@fellglow/core/math/scalar';
import { tilesOfBlock, type TileBlock } from '@fellglow/core/terrain/blocks';
import { assembleTerrain, type Terrain } from '@fellglow/core/terrain/terrain';
import type { Runtime } from '@/runtime/runtime';
import { runInSlices } from '@/utils/runInSlices';
import { loadFeatureTile, loadTerrainTile } from './tileStore';

const DOWNLOAD_SHARE = 0.85;

export interface LoadedTerrain {
  /** Null when no tile at all was to be had. */
  terrain: Terrain | null;
  missingTiles: number;
}

export interface LoadedFeatures {
  tiles: FeatureTile[];
  missingTiles: number;
}

/** The blocks' tiles by their keys, without those that are not to be had. */
export async function loadBlockTiles(
  runtime: Runtime,
  blocks: TileBlock[],
  onProgress?: (share: number) => void,
) {
  const wanted = new Map(blocks.flatMap(tilesOfBlock).map((id) => [tileKey(id), id]));
  const tiles = new Map<string, TerrainTile>();
  let settledCount = 0;
  await Promise.all(
    [...wanted].map(async ([key, id]) => {
      const tile = await loadTerrainTile(runtime, id);
      if (tile) tiles.set(key, tile);
      onProgress?.(++settledCount / wanted.size);
    }),
  );
  return { tiles, missingTiles: wanted.size - tiles.size };
}

export async function loadTerrain(
  runtime: Runtime,
  blocks: TileBlock[],
  onProgress?: (share: number) => void,
): Promise<LoadedTerrain> {
  const { tiles, missingTiles } = await loadBlockTiles(runtime, blocks, (share) =>
    onProgress?.(share * DOWNLOAD_SHARE),
  );
  if (tiles.size === 0) return { terrain: null, missingTiles };
  const terrain = await runInSlices(assembleTerrain(blocks, tiles), {
    onProgress: (share) => onProgress?.(mix(DOWNLOAD_SHARE, 1, share)),
  });
  return { terrain, missingTiles };
}

export async function loadFeatures(runtime: Runtime, ids: TileId[]): Promise<LoadedFeatures> {
  const loaded = await Promise.all(ids.map((id) => loadFeatureTile(runtime, id)));
  const tiles = loaded.filter((tile) => tile !== null);
  return { tiles, missingTiles: ids.length - tiles.length };
}
