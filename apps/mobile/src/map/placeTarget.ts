import type { LatLon } from '@fellglow/core/geo/place';
import type { CameraTarget, MapViewport } from './camera';

/** Shows about 30 km across a phone's screen. */
const PLACE_ZOOM = 9.6;
const WORLD_TARGET = { centre: { lat: 35, lon: -20 }, zoom: 1 };

/** The area around `position`, without zooming out of `viewport`. With no position, the world. */
export function getPlaceTarget(
  position: LatLon | null,
  viewport?: MapViewport | null,
): CameraTarget {
  if (!position) return WORLD_TARGET;
  return { centre: position, zoom: Math.max(PLACE_ZOOM, viewport?.zoom ?? 0) };
}
