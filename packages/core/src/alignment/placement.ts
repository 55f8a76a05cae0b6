import { RAD_PER_DEG, wrapAzimuthDeg, wrapSignedDeg } from '../math/angles';
import { elevationCrossings } from '../sky/crossings';
import { airlessElevationDeg } from '../sky/refraction';
import type { Track } from '../sky/track';
import { HOUR_MS } from '../time/durations';
import type { Sight } from './sight';

/** Where the disc sits: resting on the subject's top, or centred behind it. */
export const PLACEMENTS = ['onTop', 'behind'] as const;
export type Placement = (typeof PLACEMENTS)[number];

/** The apparent radii of sun and moon both stay within 0.02° of this. */
const DISC_RADIUS_DEG = 0.263;
/** Beyond this change of azimuth, the assumption of level ground no longer holds. */
const MAX_SIDESTEP_DEG = 5;

/** The elevation of the disc's centre, for a subject whose top appears at `topDeg`. */
export function getDiscElevationDeg(topDeg: number, placement: Placement): number {
  return placement === 'onTop' ? topDeg + DISC_RADIUS_DEG : topDeg;
}

export interface Sidestep {
  distanceM: number;
  azimuthDeg: number;
  /** When the disc is in position, as seen after the move. */
  timeMs: number;
}

/** The level move, perpendicular to `sight`, that makes the pass near `nearMs` exact. */
export function findSidestep(
  track: Track,
  nearMs: number,
  sight: Sight,
  placement: Placement,
): Sidestep | null {
  const discDeg = getDiscElevationDeg(sight.elevationDeg, placement);
  const span = { startMs: nearMs - HOUR_MS, endMs: nearMs + HOUR_MS };
  const crossings = elevationCrossings(track, airlessElevationDeg(discDeg, track.airDensity), span);
  const [timeMs] = [...crossings.risesMs, ...crossings.setsMs].sort(
    (a, b) => Math.abs(a - nearMs) - Math.abs(b - nearMs),
  );
  if (timeMs === undefined) return null;
  const offsetDeg = wrapSignedDeg(track.at(timeMs).azimuthDeg - sight.azimuthDeg);
  if (Math.abs(offsetDeg) > MAX_SIDESTEP_DEG) return null;
  return {
    distanceM: sight.distanceM * Math.tan(Math.abs(offsetDeg) * RAD_PER_DEG),
    // A move to the left shifts the subject to the right against the sky.
    azimuthDeg: wrapAzimuthDeg(sight.azimuthDeg + (offsetDeg > 0 ? -90 : 90)),
    timeMs,
  };
}
