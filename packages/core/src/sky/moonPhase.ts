import { getMoonIllumination, getMoonPosition } from 'suncalc';
import type { LatLon } from '../geo/place';
import { DEG_PER_RAD, wrapAzimuthDeg } from '../math/angles';

export interface MoonPhase {
  /** The lit share of the disc, 0 to 1. This is what the app calls the phase. */
  litFraction: number;
  isWaxing: boolean;
  /** Between sun and Earth as seen from the moon: 0° at full moon, 180° at new. */
  phaseAngleDeg: number;
}

export function moonPhaseAt(timeMs: number): MoonPhase {
  const { fraction, waxing } = getMoonIllumination(new Date(timeMs));
  return {
    litFraction: fraction,
    isWaxing: waxing,
    phaseAngleDeg: Math.acos(2 * fraction - 1) * DEG_PER_RAD,
  };
}

/** Which way the lit side faces for someone looking at the moon: clockwise from straight up. */
export function brightLimbDegAt(timeMs: number, { lat, lon }: LatLon): number {
  const date = new Date(timeMs);
  const { parallacticAngle } = getMoonPosition(date, lat, lon);
  return wrapAzimuthDeg(parallacticAngle - getMoonIllumination(date).angle);
}
