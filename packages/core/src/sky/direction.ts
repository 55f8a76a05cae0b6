import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';

export interface Direction {
  /** From true north, in [0, 360). */
  azimuthDeg: number;
  /** As seen, which includes refraction. */
  elevationDeg: number;
}

/** A vector in the observer's own axes. */
export interface LocalVector {
  east: number;
  north: number;
  up: number;
}

export function unitVectorOf({ azimuthDeg, elevationDeg }: Direction): LocalVector {
  const level = Math.cos(elevationDeg * RAD_PER_DEG);
  return {
    east: level * Math.sin(azimuthDeg * RAD_PER_DEG),
    north: level * Math.cos(azimuthDeg * RAD_PER_DEG),
    up: Math.sin(elevationDeg * RAD_PER_DEG),
  };
}

/** The angle on the sky between two directions, 0 to 180. */
export function separationDeg(a: Direction, b: Direction): number {
  const upward = Math.sin(((b.elevationDeg - a.elevationDeg) * RAD_PER_DEG) / 2);
  const sideways = Math.sin(((b.azimuthDeg - a.azimuthDeg) * RAD_PER_DEG) / 2);
  const levels = Math.cos(a.elevationDeg * RAD_PER_DEG) * Math.cos(b.elevationDeg * RAD_PER_DEG);
  const haversine = upward * upward + levels * sideways * sideways;
  return 2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * DEG_PER_RAD;
}
