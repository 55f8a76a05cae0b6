import type { LatLon } from '@fellglow/core/geo/place';
import { gridPointOf, type GridFrame } from '@fellglow/core/terrain/grid';
import { getMercatorScale } from '@fellglow/core/terrain/ray';
import { Box2, Vector2, Vector4 } from 'three';

/**
 * A grid's place in map space, which is Web Mercator in metres at `origin`: its north-west corner
 * in x and y, and its extent in z and w. Rows run south, so w is negative.
 */
export function getMapRect(frame: GridFrame, origin: LatLon): Vector4 {
  const scale = getMercatorScale(origin);
  const { column, row } = gridPointOf(frame, origin);
  const cellEastM = frame.cellSize / scale.east;
  const cellNorthM = frame.cellSize / scale.north;
  return new Vector4(
    -(column + 0.5) * cellEastM,
    (row + 0.5) * cellNorthM,
    frame.columns * cellEastM,
    -frame.rows * cellNorthM,
  );
}

export function getRectBounds({ x, y, z, w }: Vector4): Box2 {
  return new Box2(new Vector2(x, y + w), new Vector2(x + z, y));
}
