import { DEG_PER_RAD, wrapSignedDeg } from '../../math/angles';
import { clamp } from '../../math/scalar';
import type { TargetCode } from '../codes';
import type { Direction } from '../prediction';
import type { Context } from './context';

export function faceTarget(
  target: TargetCode,
  azimuthDeg: number,
  elevationDeg = 0,
  name: string | null = null,
): Direction {
  return { target, azimuthDeg, elevationDeg, name };
}

export function faceSun(context: Context, timeMs: number): Direction {
  const { azimuthDeg, elevationDeg } = context.getSun(timeMs);
  return faceTarget('sun', azimuthDeg, Math.max(0, elevationDeg));
}

/** Turns `azimuthDeg` toward `towardDeg` by at most `maxTurnDeg`. */
export function turnAzimuthDeg(azimuthDeg: number, towardDeg: number, maxTurnDeg: number): number {
  return azimuthDeg + clamp(wrapSignedDeg(towardDeg - azimuthDeg), -maxTurnDeg, maxTurnDeg);
}

/** The elevation of a point `riseM` higher and `distanceKm` away, ignoring the Earth's curve. */
export function getSlopeDeg(riseM: number, distanceKm: number): number {
  return Math.atan2(riseM, distanceKm * 1000) * DEG_PER_RAD;
}
