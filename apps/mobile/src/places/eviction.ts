import { POI_TILE_ZOOM } from '@fellglow/core/api/pois';
import { tileAt, tileKey } from '@fellglow/core/geo/tiles';
import { sumBy } from '@fellglow/core/math/arrays';
import type { Queryable } from '@/db/database';
import { deletePoiTile, listPoiTileSizes } from '@/db/pois';
import { listSpots } from '@/db/spots';

/** `tileCount` also bounds the tiles that have no points. */
const UNPINNED_LIMITS = { tileCount: 500, pointCount: 100_000 };

/**
 * Deletes the least recently downloaded tiles until the rest are within `limits`. A tile that
 * contains a saved spot is pinned: it is neither deleted nor counted.
 */
export async function evictPoiTiles(db: Queryable, limits = UNPINNED_LIMITS): Promise<void> {
  const storedTiles = await listPoiTileSizes(db);
  const storedPointCount = sumBy(storedTiles, (tile) => tile.pointCount);
  if (storedTiles.length <= limits.tileCount && storedPointCount <= limits.pointCount) return;

  const spots = await listSpots(db);
  const pinnedKeys = new Set(spots.map((spot) => tileKey(tileAt(spot, POI_TILE_ZOOM))));
  const unpinnedTiles = storedTiles.filter(({ key }) => !pinnedKeys.has(key));
  let pointCount = 0;
  for (const [index, tile] of unpinnedTiles.entries()) {
    pointCount += tile.pointCount;
    if (index >= limits.tileCount || pointCount > limits.pointCount) {
      await deletePoiTile(db, tile.key);
    }
  }
}
