import { DEG_PER_RAD, RAD_PER_DEG } from '../../math/angles';

/** A rotation, as a unit quaternion. */
export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export type Axis = readonly [x: number, y: number, z: number];

export const X_AXIS: Axis = [1, 0, 0];
export const Y_AXIS: Axis = [0, 1, 0];
export const Z_AXIS: Axis = [0, 0, 1];

/** A right-handed rotation about the unit vector `axis`. */
export function createRotation([x, y, z]: Axis, angleDeg: number): Quaternion {
  const halfAngleRad = (angleDeg * RAD_PER_DEG) / 2;
  const sine = Math.sin(halfAngleRad);
  return { x: x * sine, y: y * sine, z: z * sine, w: Math.cos(halfAngleRad) };
}

/** The Hamilton product: each rotation is about the axes that the ones before it produced. */
export function composeRotations(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce((a, b) => ({
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  }));
}

function getDotProduct(a: Quaternion, b: Quaternion): number {
  return a.x * b.x + a.y * b.y + a.z * b.z + a.w * b.w;
}

/** The angle of the shortest rotation from `a` to `b`, in [0, 180]. */
export function getRotationDistanceDeg(a: Quaternion, b: Quaternion): number {
  return 2 * Math.acos(Math.min(1, Math.abs(getDotProduct(a, b)))) * DEG_PER_RAD;
}

/** Normalised linear interpolation along the shorter arc, for `fraction` in [0, 1]. */
export function interpolateRotation(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  const fromWeight = 1 - fraction;
  // q and -q are the same rotation; the one nearer to `from` gives the shorter arc.
  const toWeight = getDotProduct(from, to) < 0 ? -fraction : fraction;
  const x = from.x * fromWeight + to.x * toWeight;
  const y = from.y * fromWeight + to.y * toWeight;
  const z = from.z * fromWeight + to.z * toWeight;
  const w = from.w * fromWeight + to.w * toWeight;
  const length = Math.hypot(x, y, z, w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}
