import { wrapAzimuthDeg } from '../math/angles';

/** Reads values given at evenly spaced azimuths from north, interpolating round the circle. */
export function profileAt(profile: ArrayLike<number>, azimuthDeg: number): number {
  const position = (wrapAzimuthDeg(azimuthDeg) / 360) * profile.length;
  const index = Math.floor(position);
  const before = profile[index % profile.length];
  return before + (profile[(index + 1) % profile.length] - before) * (position - index);
}
