import { roughDistanceM } from './geodesy';
import type { LatLon } from './place';

/** A null `radiusKm` is no limit. Neither is a radius with a null `origin`, as it cannot be measured. */
export function isWithinRadius(
  position: LatLon,
  origin: LatLon | null,
  radiusKm: number | null,
): boolean {
  return (
    radiusKm === null || origin === null || roughDistanceM(origin, position) <= radiusKm * 1000
  );
}
