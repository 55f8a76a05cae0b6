import { unitVectorOf, type Direction, type LocalVector } from '../sky/direction';

export const ZERO_VECTOR: LocalVector = { east: 0, north: 0, up: 0 };

export function scaleVector({ east, north, up }: LocalVector, factor: number): LocalVector {
  return { east: east * factor, north: north * factor, up: up * factor };
}

/** `origin + vector × factor` */
export function addScaled(origin: LocalVector, vector: LocalVector, factor: number): LocalVector {
  return {
    east: origin.east + vector.east * factor,
    north: origin.north + vector.north * factor,
    up: origin.up + vector.up * factor,
  };
}

export function subtractVectors(a: LocalVector, b: LocalVector): LocalVector {
  return addScaled(a, b, -1);
}

export function getDotProduct(a: LocalVector, b: LocalVector): number {
  return a.east * b.east + a.north * b.north + a.up * b.up;
}

export interface ViewAxes {
  right: LocalVector;
  up: LocalVector;
  forward: LocalVector;
}

/** The unit axes of a camera without roll that faces `direction`. */
export function getViewAxes({ azimuthDeg, elevationDeg }: Direction): ViewAxes {
  return {
    right: unitVectorOf({ azimuthDeg: azimuthDeg + 90, elevationDeg: 0 }),
    up: unitVectorOf({ azimuthDeg, elevationDeg: elevationDeg + 90 }),
    forward: unitVectorOf({ azimuthDeg, elevationDeg }),
  };
}

/** The components of `vector` along `axes`. */
export function toViewSpace(axes: ViewAxes, vector: LocalVector) {
  return {
    right: getDotProduct(vector, axes.right),
    up: getDotProduct(vector, axes.up),
    forward: getDotProduct(vector, axes.forward),
  };
}
