import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { ringBlocks } from '@fellglow/core/terrain/blocks';
import type { Standpoint } from '@fellglow/core/terrain/skyline';
import { createCacheWriter } from '@/db/cacheWriter';
import type { Queryable } from '@/db/database';
import { listStoredTiles, type TileAddress } from '@/db/tiles';
import type { Runtime } from '@/runtime/runtime';
import { loadBlockTiles } from './loadTerrain';
import { getPlaceTiles } from './placeTiles';
import { loadSurroundings } from './surroundings';
import { loadFeatureTile } from './tileStore';

async function areTilesStored(db: Queryable, kind: TileAddress['kind'], ids: TileId[]) {
  const storedKeys = new Set((await listStoredTiles(db, kind).catch(() => [])).map(tileKey));
  return ids.every((id) => storedKeys.has(tileKey(id)));
}

/**
 * Stores the tiles and the survey that a spot needs offline, and resolves to whether every tile is
 * in the database. It never rejects: missing tiles are downloaded when the spot is next used.
 */
export async function keepForOffline(runtime: Runtime, spot: Standpoint): Promise<boolean> {
  const { terrain, features } = getPlaceTiles(spot);
  const writeCache = createCacheWriter(runtime.db);
  const [loadedTerrain, featureTiles] = await Promise.all([
    loadBlockTiles(runtime, ringBlocks(spot)),
    Promise.all(features.map((id) => loadFeatureTile(runtime, id))),
  ]);
  // After the tiles, because a survey does not wait for slow ones.
  await writeCache(() => loadSurroundings(runtime, spot));
  return (
    loadedTerrain.missingTiles === 0 &&
    !featureTiles.includes(null) &&
    (await areTilesStored(runtime.db, 'terrain', terrain)) &&
    (await areTilesStored(runtime.db, 'features', features))
  );
}
