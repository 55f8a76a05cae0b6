import { DEG_PER_RAD, RAD_PER_DEG, wrapAzimuthDeg } from '../math/angles';

export interface Wind {
  speedMps: number;
  fromDeg: number;
}

/** Interpolates as vectors, so that a wind backing from 10° to 350° passes through north. */
export function mixWinds(from: Wind, to: Wind, share: number): Wind {
  const fromMps = from.speedMps * (1 - share);
  const toMps = to.speedMps * share;
  const fromRad = from.fromDeg * RAD_PER_DEG;
  const toRad = to.fromDeg * RAD_PER_DEG;
  const east = fromMps * Math.sin(fromRad) + toMps * Math.sin(toRad);
  const north = fromMps * Math.cos(fromRad) + toMps * Math.cos(toRad);
  return {
    speedMps: Math.sqrt(east * east + north * north),
    fromDeg: wrapAzimuthDeg(Math.atan2(east, north) * DEG_PER_RAD),
  };
}
