import { roundPosition, type LatLon } from '@fellglow/core/geo/place';

/** The nearest grid point. Nearby positions snap to the same one and so share a cache entry. */
export function snapToGrid(
  { lat, lon }: LatLon,
  latStepDeg: number,
  lonStepDeg = latStepDeg,
): LatLon {
  return roundPosition({
    lat: Math.round(lat / latStepDeg) * latStepDeg,
    lon: Math.round(lon / lonStepDeg) * lonStepDeg,
  });
}
