import { POI_TILE_ZOOM } from '@fellglow/core/api/pois';
import {
  tileBounds,
  tileKey,
  tilesCovering,
  type Bounds,
  type TileId,
} from '@fellglow/core/geo/tiles';
import { DAY_MS } from '@fellglow/core/time/durations';
import { queryOptions } from '@tanstack/react-query';
import { createCacheWriter } from '@/db/cacheWriter';
import { readPoiTile, toStoredPoi, writePoiTile } from '@/db/pois';
import type { StoredPoi } from '@/db/schema/pois';
import type { Runtime } from '@/runtime/runtime';
import { createDownloadQueue } from '@/terrain/downloadQueue';
import { evictPoiTiles } from './eviction';

const REFRESH_AFTER_MS = 30 * DAY_MS;
/** Enough for the largest filter radius at 80° latitude, where tiles are 14 km wide. */
const MAX_TILE_COUNT = 81;

const enqueueDownload = createDownloadQueue(3);

/** Null if `bounds` covers too many tiles to download. */
export function listPoiTiles(bounds: Bounds): TileId[] | null {
  const tiles = tilesCovering(bounds, POI_TILE_ZOOM);
  return tiles.length <= MAX_TILE_COUNT ? tiles : null;
}

async function downloadPoiTile({ db, services }: Runtime, tile: TileId): Promise<StoredPoi[]> {
  const writeCache = createCacheWriter(db);
  const reply = await enqueueDownload(() => services.backend.pois(tileBounds(tile)));
  const points = reply.map((poi) => toStoredPoi(poi, tile));
  await writeCache(async () => {
    await writePoiTile(db, tile, points, services.clock.nowMs());
    await evictPoiTiles(db);
  });
  return points;
}

/** Reads through the database. It fails only if the tile is not stored and the download fails. */
export function getPoiTileQuery(runtime: Runtime, tile: TileId) {
  return queryOptions({
    queryKey: ['poiTile', tileKey(tile)],
    async queryFn({ client, queryKey }): Promise<StoredPoi[]> {
      const stored = await readPoiTile(runtime.db, tile);
      if (!stored) return downloadPoiTile(runtime, tile);
      if (runtime.services.clock.nowMs() - stored.fetchedAt < REFRESH_AFTER_MS)
        return stored.points;
      client.setQueryData(queryKey, stored.points);
      return downloadPoiTile(runtime, tile).catch(() => stored.points);
    },
    refetchOnReconnect: true,
    structuralSharing: false,
  });
}
