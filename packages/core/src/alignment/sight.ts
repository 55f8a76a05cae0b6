import { courseBetween, EARTH_RADIUS_M } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';
import type { Direction } from '../sky/direction';

/** A sight line near the ground bends by this share of the Earth's curvature, in standard air. */
export const REFRACTION_COEFFICIENT = 0.13;

/** An eye, or the top of a subject. */
export interface PointInAir extends LatLon {
  /** Above sea level: the ground plus whatever stands on it. */
  altitudeM: number;
}

export interface Sight extends Direction {
  distanceM: number;
}

/** How high a point appears from `distanceM` away, with the Earth's curvature and refraction. */
export function sightElevationDeg(distanceM: number, eyeM: number, targetM: number): number {
  const arc = distanceM / EARTH_RADIUS_M;
  const targetRadiusM = EARTH_RADIUS_M + targetM;
  const riseM = targetRadiusM * Math.cos(arc) - (EARTH_RADIUS_M + eyeM);
  const geometric = Math.atan2(riseM, targetRadiusM * Math.sin(arc));
  return (geometric + (REFRACTION_COEFFICIENT * arc) / 2) * DEG_PER_RAD;
}

export function sightBetween(eye: PointInAir, target: PointInAir): Sight {
  const { azimuthDeg, distanceM } = courseBetween(eye, target);
  const elevationDeg = sightElevationDeg(distanceM, eye.altitudeM, target.altitudeM);
  return { azimuthDeg, elevationDeg, distanceM };
}

/** How wide something must be to fill an angle from a distance. */
export function widthAtM(angleDeg: number, distanceM: number): number {
  return 2 * distanceM * Math.tan((angleDeg * RAD_PER_DEG) / 2);
}
