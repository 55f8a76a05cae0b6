import { EARTH_RADIUS_M } from '../../geo/geodesy';
import { DEG_PER_RAD, RAD_PER_DEG } from '../../math/angles';

export const MAX_KP = 9;
const STORM_KP = 7;
const DEG_PER_KP = 2;
const LOWEST_EDGE_MAGNETIC_HOURS = 23;
const RAY_TOP_HEIGHT_M = 250_000;

/**
 * The magnetic latitude of the oval's equatorward edge: NOAA's rule of 66° less 2° for each step of
 * Kp, twice as fast in great storms, and lowest shortly before magnetic midnight.
 */
export function getOvalEdgeDeg(kp: number, magneticHours: number): number {
  const daysideDeg =
    2 * (1 - Math.cos(15 * (magneticHours - LOWEST_EDGE_MAGNETIC_HOURS) * RAD_PER_DEG));
  return 66 - DEG_PER_KP * (kp + Math.max(0, kp - STORM_KP)) + daysideDeg;
}

export const LOWEST_OVAL_EDGE_DEG = getOvalEdgeDeg(MAX_KP, LOWEST_EDGE_MAGNETIC_HOURS);

/** The lowest Kp that brings the oval's edge down to `edgeDeg`. Null when even Kp 9 does not. */
export function findKpForEdge(edgeDeg: number, magneticHours: number): number | null {
  const steps = (getOvalEdgeDeg(0, magneticHours) - edgeDeg) / DEG_PER_KP;
  const kp = steps <= STORM_KP ? Math.max(0, steps) : (steps + STORM_KP) / 2;
  return kp <= MAX_KP ? kp : null;
}

/** The elevation of the rays' red tops, seen from `gapDeg` of latitude outside the oval. */
export function getRayTopElevationDeg(gapDeg: number): number {
  if (gapDeg <= 0) return 90;
  const gapRad = gapDeg * RAD_PER_DEG;
  const radiusRatio = EARTH_RADIUS_M / (EARTH_RADIUS_M + RAY_TOP_HEIGHT_M);
  return Math.atan2(Math.cos(gapRad) - radiusRatio, Math.sin(gapRad)) * DEG_PER_RAD;
}
