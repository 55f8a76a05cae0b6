import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';
import { clamp } from '../math/scalar';
import type { LatLon } from './place';

/** A Web Mercator XYZ tile; `y` counts from the north. */
export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** Degrees. `west` is greater than `east` when the box crosses the date line. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Web Mercator has no tiles beyond this latitude. */
export const MERCATOR_LIMIT_DEG = 85.0511;
const EQUATOR_M = 40_075_016.686;

/** In tiles, with fractions. A longitude past ±180° lands outside 0 to 2^z, unwrapped. */
export function toTileSpace({ lat, lon }: LatLon, z: number): { x: number; y: number } {
  const latRad = clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG) * RAD_PER_DEG;
  return {
    x: ((lon + 180) / 360) * 2 ** z,
    y: ((1 - Math.asinh(Math.tan(latRad)) / Math.PI) / 2) * 2 ** z,
  };
}

export function fromTileSpace(x: number, y: number, z: number): LatLon {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * DEG_PER_RAD,
    lon: (x / 2 ** z) * 360 - 180,
  };
}

/** Brings a column from beyond the date line back into range. */
export function wrapTile({ z, x, y }: TileId): TileId {
  return { z, x: ((x % 2 ** z) + 2 ** z) % 2 ** z, y };
}

export function tileAt(position: LatLon, z: number): TileId {
  const { x, y } = toTileSpace(position, z);
  return wrapTile({ z, x: Math.floor(x), y: Math.floor(y) });
}

export function tileBounds({ z, x, y }: TileId): Bounds {
  const northWest = fromTileSpace(x, y, z);
  const southEast = fromTileSpace(x + 1, y + 1, z);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

export function tilesCovering({ west, south, east, north }: Bounds, z: number): TileId[] {
  const first = toTileSpace({ lat: north, lon: west }, z);
  const last = toTileSpace({ lat: south, lon: east < west ? east + 360 : east }, z);
  const firstX = Math.floor(first.x);
  const lastX = Math.min(Math.floor(last.x), firstX + 2 ** z - 1);
  const tiles: TileId[] = [];
  for (let y = Math.floor(first.y); y <= last.y; y++) {
    for (let x = firstX; x <= lastX; x++) tiles.push(wrapTile({ z, x, y }));
  }
  return tiles;
}

/** The ground width of one tile at a latitude. */
export function tileWidthM(lat: number, z: number): number {
  return (EQUATOR_M * Math.cos(lat * RAD_PER_DEG)) / 2 ** z;
}

export function tileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}
