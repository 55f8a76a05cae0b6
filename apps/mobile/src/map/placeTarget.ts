import type { LatLon } from '@fellglow/core/geo/place';
import type { CameraTarget, MapViewport } from './camera';

/** Shows about 30 km across a phone's screen. */
const PLACE_ZOOM = 9.6;
const MINUTES_PER_DEG = 4;

/** The world, centred on the meridian of the device's time zone. */
function getWorldTarget(): CameraTarget {
  return { centre: { lat: 30, lon: -new Date().getTimezoneOffset() / MINUTES_PER_DEG }, zoom: 1 };
}

/** The area around `position`, without zooming out of `viewport`. With no position, the world. */
export function getPlaceTarget(
  position: LatLon | null,
  viewport?: MapViewport | null,
): CameraTarget {
  if (!position) return getWorldTarget();
  return { centre: position, zoom: Math.max(PLACE_ZOOM, viewport?.zoom ?? 0) };
}
