import { TERRAIN_TILE_SIZE, TERRAIN_VOID, type TerrainTile } from '@fellglow/core/api/terrain';
import type { TileId } from '@fellglow/core/geo/tiles';
import { clamp, mix } from '@fellglow/core/math/scalar';

/**
 * Extracts `tile` from its ancestor `zoomOffset` zoom levels up, at TERRAIN_TILE_SIZE. Sampling is
 * bilinear between pixel centres, which for a 512 px source is the mean of each four pixels.
 */
export function resampleTile(source: Int16Array, tile: TileId, zoomOffset: number): TerrainTile {
  const size = Math.sqrt(source.length);
  if (size === TERRAIN_TILE_SIZE && zoomOffset === 0) return source;
  const tilesAcross = 2 ** zoomOffset;

  const getSamples = (tileIndex: number) =>
    Array.from({ length: TERRAIN_TILE_SIZE }, (_, pixel) => {
      const offsetTiles = (tileIndex % tilesAcross) + (pixel + 0.5) / TERRAIN_TILE_SIZE;
      const sourcePixel = clamp((offsetTiles / tilesAcross) * size - 0.5, 0, size - 1);
      return {
        before: Math.floor(sourcePixel),
        after: Math.ceil(sourcePixel),
        fraction: sourcePixel % 1,
      };
    });
  const columns = getSamples(tile.x);
  const rows = getSamples(tile.y);

  return new Int16Array(TERRAIN_TILE_SIZE ** 2).map((_, index) => {
    const column = columns[index % TERRAIN_TILE_SIZE];
    const row = rows[Math.floor(index / TERRAIN_TILE_SIZE)];
    const northWest = source[row.before * size + column.before];
    const northEast = source[row.before * size + column.after];
    const southWest = source[row.after * size + column.before];
    const southEast = source[row.after * size + column.after];
    if (Math.min(northWest, northEast, southWest, southEast) === TERRAIN_VOID) return TERRAIN_VOID;
    const north = mix(northWest, northEast, column.fraction);
    const south = mix(southWest, southEast, column.fraction);
    return Math.round(mix(north, south, row.fraction));
  });
}
