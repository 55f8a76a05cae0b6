import { TERRAIN_MAX_ZOOM } from '../api/terrain';
import { destination } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import {
  MERCATOR_LIMIT_DEG,
  tileWidthM,
  toTileSpace,
  wrapTile,
  type Bounds,
  type TileId,
} from '../geo/tiles';
import { wrapSignedDeg } from '../math/angles';
import { clamp } from '../math/scalar';

export const HORIZON_REACH_M = 100_000;
const RING_COUNT = 6;

/** A rectangle of tiles, named by its north-west one. `x` may lie beyond the date line. */
export interface TileBlock extends TileId {
  columns: number;
  rows: number;
}

/** A slice of the compass. */
export interface Sector {
  /** Its middle. */
  azimuthDeg: number;
  widthDeg: number;
}

function blockHolding(corners: { x: number; y: number }[], z: number): TileBlock {
  const xs = corners.map(({ x }) => Math.floor(x));
  const ys = corners.map(({ y }) => clamp(Math.floor(y), 0, 2 ** z - 1));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { z, x, y, columns: Math.max(...xs) - x + 1, rows: Math.max(...ys) - y + 1 };
}

export function blockAround(centre: LatLon, z: number, radiusM: number): TileBlock {
  const { x, y } = toTileSpace(centre, z);
  const radius = radiusM / tileWidthM(centre.lat, z);
  const corners = [-radius, radius].map((offset) => ({ x: x + offset, y: y + offset }));
  return blockHolding(corners, z);
}

export function blockCovering({ west, south, east, north }: Bounds, z: number): TileBlock {
  const northWest = toTileSpace({ lat: north, lon: west }, z);
  const southEast = toTileSpace({ lat: south, lon: east < west ? east + 360 : east }, z);
  return blockHolding([northWest, southEast], z);
}

/** Row by row from the north-west. */
export function tilesOfBlock({ z, x, y, columns, rows }: TileBlock): TileId[] {
  return Array.from({ length: columns * rows }, (_, index) =>
    wrapTile({ z, x: x + (index % columns), y: y + Math.floor(index / columns) }),
  );
}

/** False round the poles, where Web Mercator has no tiles. */
export function hasTiles({ lat }: LatLon): boolean {
  return Math.abs(lat) < MERCATOR_LIMIT_DEG;
}

/** The zoom of the innermost ring. Its cells are 24 to 49 m wide at any latitude. */
export function finestZoomAt({ lat }: LatLon): number {
  const coarsest = Math.floor(Math.log2(tileWidthM(lat, 0) / (2 * HORIZON_REACH_M)));
  return clamp(coarsest + RING_COUNT - 1, 0, TERRAIN_MAX_ZOOM);
}

/** 24 tiles out to the horizon's reach: 2 × 2 at each zoom, each ring twice as wide as the last. */
export function ringBlocks(centre: LatLon): TileBlock[] {
  if (!hasTiles(centre)) return [];
  return Array.from({ length: RING_COUNT }, (_, ring) => {
    const z = finestZoomAt(centre) - ring;
    return blockAround(centre, z, tileWidthM(centre.lat, z) / 2);
  });
}

const SECTOR_BLOCK_COUNT = 4;
const SECTOR_BLOCK_LENGTH_TILES = 2;
/** Each block starts a little before the last one ends, so that no ray falls between them. */
const SECTOR_OVERLAP = 0.95;

/** Tiles two to four times as fine as the rings, for a sector up to about 30° wide. */
export function sectorBlocks(
  origin: LatLon,
  { azimuthDeg, widthDeg }: Sector,
  reachM = HORIZON_REACH_M,
): TileBlock[] {
  if (!hasTiles(origin)) return [];
  const pointAt = (side: number, distanceM: number) => {
    const { lat, lon } = destination(origin, azimuthDeg + side * widthDeg, distanceM);
    return { lat, lon: origin.lon + wrapSignedDeg(lon - origin.lon) };
  };

  const blocks: TileBlock[] = [];
  for (let nearM = 0; nearM < reachM && blocks.length < SECTOR_BLOCK_COUNT;) {
    const z = finestZoomAt(origin) - blocks.length;
    const farM = Math.min(reachM, nearM + SECTOR_BLOCK_LENGTH_TILES * tileWidthM(origin.lat, z));
    const corners = [nearM * SECTOR_OVERLAP, farM].flatMap((distanceM) =>
      [-0.5, 0, 0.5].map((side) => toTileSpace(pointAt(side, distanceM), z)),
    );
    blocks.push(blockHolding(corners, z));
    nearM = farM;
  }
  return blocks;
}
