import type { FeatureTile } from '@fellglow/core/api/features';
import type { TerrainTile } from '@fellglow/core/api/terrain';
import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { mix } from '@fellglow/core/math/scalar';
import { tilesOfBlock, type TileBlock } from '@fellglow/core/terrain/blocks';
import { assembleTerrain, type Terrain } from '@fellglow/core/terrain/terrain';
import { SECOND_MS } from '@fellglow/core/time/durations';
import type { Runtime } from '@/runtime/runtime';
import { raceWithTimeout } from '@/utils/raceWithTimeout';
import { runInSlices } from '@/utils/runInSlices';
import { loadFeatureTile, loadTerrainTile } from './tileStore';

const DOWNLOAD_SHARE = 0.85;
/** Retries can take a minute, and must not delay a result that needs only heights. */
const FEATURE_TIMEOUT_MS = 10 * SECOND_MS;

export interface LoadedTerrain {
  /** Null if no tile is available. */
  terrain: Terrain | null;
  missingTiles: number;
}

export interface LoadedFeatures {
  tiles: FeatureTile[];
  missingTiles: number;
}

/** The blocks' tiles by their keys, without those that are unavailable. */
export async function loadBlockTiles(
  runtime: Runtime,
  blocks: TileBlock[],
  onProgress?: (share: number) => void,
) {
  const idsByKey = new Map(blocks.flatMap(tilesOfBlock).map((id) => [tileKey(id), id]));
  const tiles = new Map<string, TerrainTile>();
  let settledCount = 0;
  await Promise.all(
    [...idsByKey].map(async ([key, id]) => {
      const tile = await loadTerrainTile(runtime, id);
      if (tile) tiles.set(key, tile);
      onProgress?.(++settledCount / idsByKey.size);
    }),
  );
  return { tiles, missingTiles: idsByKey.size - tiles.size };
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

/** A tile counts as missing after `FEATURE_TIMEOUT_MS`. Its download continues, for the next call. */
export async function loadFeatures(runtime: Runtime, ids: TileId[]): Promise<LoadedFeatures> {
  const loaded = await Promise.all(
    ids.map((id) => raceWithTimeout(loadFeatureTile(runtime, id), FEATURE_TIMEOUT_MS)),
  );
  const tiles = loaded.filter((tile) => tile !== null);
  return { tiles, missingTiles: ids.length - tiles.length };
}
