import type { PointInAir } from '../alignment/sight';
import { courseBetween } from '../geo/geodesy';
import { FALL_PER_M2, slopeToDeg } from './curvature';
import { eyeRay, raysFrom } from './ray';
import { NEAREST_GROUND_M } from './skyline';
import { heightAt, type Terrain } from './terrain';

/** The last stretch is the target's own hill, whose rounded-off top must not hide it. */
const OWN_GROUND_SHARE = 0.02;
const MIN_OWN_GROUND_M = 60;

export interface LineOfSight {
  isClear: boolean;
  /** The ground in between that appears highest. Null if the two are too close to have any. */
  obstacle: { distanceM: number; elevationDeg: number } | null;
  /** At the target, whatever is lower than this above sea level is hidden. */
  hiddenBelowM: number;
}

/** Null if the terrain does not reach from one end to the other. */
export function traceLineOfSight(
  terrain: Terrain,
  eye: PointInAir,
  target: PointInAir,
): LineOfSight | null {
  if (heightAt(terrain, eye) === null || heightAt(terrain, target) === null) return null;
  const { azimuthDeg, distanceM } = courseBetween(eye, target);
  const ray = eyeRay(eye.altitudeM);
  const ownGroundM = Math.max(MIN_OWN_GROUND_M, distanceM * OWN_GROUND_SHARE);
  raysFrom(terrain, eye)(ray, azimuthDeg, NEAREST_GROUND_M, distanceM - ownGroundM);
  if (ray.touchM === 0) return { isClear: true, obstacle: null, hiddenBelowM: -Infinity };

  const hiddenBelowM = eye.altitudeM + distanceM * (ray.slope + distanceM * FALL_PER_M2);
  return {
    isClear: target.altitudeM >= hiddenBelowM,
    obstacle: { distanceM: ray.touchM, elevationDeg: slopeToDeg(ray.slope) },
    hiddenBelowM,
  };
}
