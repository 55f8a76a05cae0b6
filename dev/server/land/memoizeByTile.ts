import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { LRUCache } from 'lru-cache';

/** Caches the results for the `max` tiles that were used last. */
export function memoizeByTile<Result>(max: number, load: (tile: TileId) => Promise<Result>) {
  const results = new LRUCache<string, Promise<Result>, TileId>({
    max,
    memoMethod: (_key, _stale, { context }) => load(context),
  });
  return (tile: TileId) => results.memo(tileKey(tile), { context: tile });
}
