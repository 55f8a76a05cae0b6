import { TERRAIN_VOID } from '@fellglow/core/api/terrain';
import { fromTileSpace, tileBounds, type TileId } from '@fellglow/core/geo/tiles';
import { containsPosition } from '../bounds';
import { DEPRESSIONS, type Depression } from './depressions';

function getSurfaceHeightM(heightM: number, depression: Depression | undefined): number {
  if (!depression) return 0;
  if (heightM >= depression.lowestM) return heightM;
  return depression.isCoastal ? 0 : depression.lowestM;
}

/** Replaces the sea floor with the sea's surface, or horizons and valleys would lie under water. */
export function removeSeaFloor(heights: Int16Array, tile: TileId): Int16Array {
  const size = Math.sqrt(heights.length);
  const bounds = tileBounds(tile);
  const nearby = DEPRESSIONS.filter(
    ({ west, south, east, north }) =>
      west < bounds.east && east > bounds.west && south < bounds.north && north > bounds.south,
  );

  function findDepression(index: number): Depression | undefined {
    if (nearby.length === 0) return undefined;
    const x = tile.x + ((index % size) + 0.5) / size;
    const y = tile.y + (Math.floor(index / size) + 0.5) / size;
    const position = fromTileSpace(x, y, tile.z);
    return nearby.find((depression) => containsPosition(depression, position));
  }

  return heights.map((heightM, index) =>
    heightM >= 0 || heightM === TERRAIN_VOID
      ? heightM
      : getSurfaceHeightM(heightM, findDepression(index)),
  );
}
