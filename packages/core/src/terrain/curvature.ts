import { REFRACTION_COEFFICIENT } from '../alignment/sight';
import { EARTH_RADIUS_M } from '../geo/geodesy';
import { DEG_PER_RAD } from '../math/angles';

/** Times the square of a distance, how far the Earth falls away under a level sight line. */
export function fallPerM2With(refraction = REFRACTION_COEFFICIENT): number {
  return (1 - refraction) / (2 * EARTH_RADIUS_M);
}

export const FALL_PER_M2 = fallPerM2With();

/** The tangent of the apparent elevation of something `riseM` higher than the eye. */
export function sightSlope(riseM: number, distanceM: number): number {
  return riseM / distanceM - distanceM * FALL_PER_M2;
}

export function slopeToDeg(slope: number): number {
  return Math.atan(slope) * DEG_PER_RAD;
}

/** Where the sea's horizon would lie: the lowest that any skyline can be. */
export function seaHorizonDeg(eyeM: number): number {
  return slopeToDeg(-2 * Math.sqrt(Math.max(0, eyeM) * FALL_PER_M2));
}
