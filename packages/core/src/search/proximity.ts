import { EARTH_RADIUS_M, roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import type { Bounds } from '../geo/tiles';
import { DEG_PER_RAD, RAD_PER_DEG, wrapSignedDeg } from '../math/angles';

/** The bounding box of a circle on the sphere. It spans all longitudes if it contains a pole. */
export function getBoundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const radiusRad = radiusM / EARTH_RADIUS_M;
  const south = Math.max(-90, lat - radiusRad * DEG_PER_RAD);
  const north = Math.min(90, lat + radiusRad * DEG_PER_RAD);
  if (south === -90 || north === 90) return { west: -180, south, east: 180, north };
  const halfWidthDeg = Math.asin(Math.sin(radiusRad) / Math.cos(lat * RAD_PER_DEG)) * DEG_PER_RAD;
  return {
    west: wrapSignedDeg(lon - halfWidthDeg),
    south,
    east: wrapSignedDeg(lon + halfWidthDeg),
    north,
  };
}

export function isInBounds({ lat, lon }: LatLon, { west, south, east, north }: Bounds): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

/** The `items` within `radiusM` of `origin`, nearest first. */
export function sortByDistance<Item extends LatLon>(
  items: readonly Item[],
  origin: LatLon,
  radiusM = Infinity,
): Item[] {
  return items
    .map((item) => ({ item, distanceM: roughDistanceM(origin, item) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ item }) => item);
}
