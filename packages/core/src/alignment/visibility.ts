import type { SkyPosition } from '../sky/track';
import { HORIZON_REACH_M } from '../terrain/blocks';
import { seaHorizonDeg, slopeToDeg } from '../terrain/curvature';
import { eyeRay, raysFrom } from '../terrain/ray';
import { traceLineOfSight } from '../terrain/sightLine';
import { eyeAt, NEAREST_GROUND_M } from '../terrain/skyline';
import type { Terrain } from '../terrain/terrain';
import type { Endpoint, Endpoints } from './shot';

export type Visibility = 'clear' | 'subjectHidden' | 'bodyHidden' | 'unknown';

export function isHidden(visibility: Visibility): visibility is 'subjectHidden' | 'bodyHidden' {
  return visibility === 'subjectHidden' || visibility === 'bodyHidden';
}

/** The skyline's apparent elevation at one azimuth. Null if `terrain` does not cover `photographer`. */
export function getSkylineElevationDeg(
  terrain: Terrain,
  photographer: Endpoint,
  azimuthDeg: number,
): number | null {
  const eye = eyeAt(terrain, photographer, photographer.heightM);
  if (!eye) return null;
  const ray = eyeRay(eye.altitudeM);
  raysFrom(terrain, eye)(ray, azimuthDeg, NEAREST_GROUND_M, HORIZON_REACH_M);
  return Math.max(slopeToDeg(ray.slope), seaHorizonDeg(eye.altitudeM));
}

/** False unless `terrain` covers both endpoints and blocks the line between them. */
export function isSubjectHidden(terrain: Terrain, { photographer, subject }: Endpoints): boolean {
  const eye = eyeAt(terrain, photographer, photographer.heightM);
  const top = subject && eyeAt(terrain, subject, subject.heightM);
  return eye !== null && top !== null && traceLineOfSight(terrain, eye, top)?.isClear === false;
}

/** The body counts as hidden only if its whole disc is below the skyline. */
export function checkVisibility(
  terrain: Terrain | null,
  endpoints: Endpoints,
  body: SkyPosition,
): Visibility {
  if (!terrain) return 'unknown';
  const skylineDeg = getSkylineElevationDeg(terrain, endpoints.photographer, body.azimuthDeg);
  if (skylineDeg === null) return 'unknown';
  if (isSubjectHidden(terrain, endpoints)) return 'subjectHidden';
  return body.elevationDeg + body.diameterDeg / 2 < skylineDeg ? 'bodyHidden' : 'clear';
}
