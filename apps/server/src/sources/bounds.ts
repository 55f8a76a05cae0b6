import type { LatLon } from '@fellglow/core/geo/place';
import type { Bounds } from '@fellglow/core/geo/tiles';
import { RAD_PER_DEG, wrapSignedDeg } from '@fellglow/core/math/angles';
import { KM_PER_DEG } from './units';

/** Widens a box that does not cross the date line. The result may cross it, or circle a pole. */
export function padBounds(box: Bounds, marginKm: number): Bounds {
  const marginDeg = marginKm / KM_PER_DEG;
  const south = Math.max(-90, box.south - marginDeg);
  const north = Math.min(90, box.north + marginDeg);
  const lonMarginDeg = marginDeg / Math.cos(Math.max(north, -south) * RAD_PER_DEG);
  if (box.east - box.west + 2 * lonMarginDeg >= 360) return { west: -180, south, east: 180, north };
  return {
    west: wrapSignedDeg(box.west - lonMarginDeg),
    south,
    east: wrapSignedDeg(box.east + lonMarginDeg),
    north,
  };
}

export function containsPosition(
  { west, south, east, north }: Bounds,
  { lat, lon }: LatLon,
): boolean {
  const isBetween = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isBetween && lat >= south && lat <= north;
}
