import { wrapAzimuthDeg } from '../math/angles';
import { roundTo } from '../math/scalar';

/** Reads values given at evenly spaced azimuths from north, interpolating round the circle. */
export function profileAt(profile: ArrayLike<number>, azimuthDeg: number): number {
  const position = (wrapAzimuthDeg(azimuthDeg) / 360) * profile.length;
  const index = Math.floor(position);
  const before = profile[index % profile.length];
  return before + (profile[(index + 1) % profile.length] - before) * (position - index);
}

/** For storing: every `stride`th value, to 0.01°. */
export function compactProfile(profileDeg: ArrayLike<number>, stride = 1): number[] {
  return Array.from({ length: profileDeg.length / stride }, (_, index) =>
    roundTo(profileDeg[index * stride], 2),
  );
}
