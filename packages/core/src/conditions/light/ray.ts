import { EARTH_RADIUS_M } from '../../geo/geodesy';
import { DEG_PER_RAD, RAD_PER_DEG } from '../../math/angles';

const EARTH_RADIUS_KM = EARTH_RADIUS_M / 1000;
/** Over an Earth of this radius, a refracted ray is a straight line. */
export const EFFECTIVE_RADIUS_KM = (7 / 6) * EARTH_RADIUS_KM;

/** Sunlight on its way to a target, described by its lowest point. Distances run toward the sun. */
export interface Ray {
  /** Negative for a sun above the horizon, whose light never descends below the target. */
  tangentDistanceKm: number;
  /** Above sea level. */
  tangentHeightKm: number;
}

/** The ray that dips to `tangentHeightKm` and then climbs to a target at `targetHeightKm`. */
export function createTwilightRay(targetHeightKm: number, tangentHeightKm: number): Ray {
  const tangentDistanceKm = Math.sqrt(2 * EFFECTIVE_RADIUS_KM * (targetHeightKm - tangentHeightKm));
  return { tangentDistanceKm, tangentHeightKm };
}

/** The ray that reaches a target at `targetHeightKm` from the apparent elevation `elevationDeg`. */
export function createDirectRay(targetHeightKm: number, elevationDeg: number): Ray {
  const tangentDistanceKm = -EFFECTIVE_RADIUS_KM * Math.tan(elevationDeg * RAD_PER_DEG);
  const tangentHeightKm = targetHeightKm - tangentDistanceKm ** 2 / (2 * EFFECTIVE_RADIUS_KM);
  return { tangentDistanceKm, tangentHeightKm };
}

export function getRayHeightKm(ray: Ray, distanceKm: number): number {
  const offsetKm = distanceKm - ray.tangentDistanceKm;
  return ray.tangentHeightKm + (offsetKm * offsetKm) / (2 * EFFECTIVE_RADIUS_KM);
}

/** The sun's geometric depression at which a twilight ray shines. */
export function getDepressionDeg({ tangentDistanceKm, tangentHeightKm }: Ray): number {
  // The bending of a level ray between space and its lowest point, in the standard atmosphere.
  const bendingDeg = 0.55 * Math.exp(-Math.max(tangentHeightKm, 0) / 10.3);
  return (tangentDistanceKm / EARTH_RADIUS_KM) * DEG_PER_RAD + bendingDeg;
}

/** The apparent elevation from which the ray arrives at its target. */
export function getArrivalDeg({ tangentDistanceKm }: Ray): number {
  return -Math.atan(tangentDistanceKm / EFFECTIVE_RADIUS_KM) * DEG_PER_RAD;
}
