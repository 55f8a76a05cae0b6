import type {
  CloudLayer,
  DrawnRay,
  ModelRayPath,
} from '@fellglow/core/conditions/evidence/evidence';
import { findMinBy } from '@fellglow/core/math/arrays';

/** A ray through low cloud of 70 % or more transmits at most this share of its light. */
const MAX_STOPPED_TRANSMISSION = 0.3;
const MIN_CLEAR_TRANSMISSION = 0.8;

export type Obstacle = { distanceKm: number; stoppedRayCount: number } & (
  { kind: 'terrain' } | { kind: CloudLayer; coverPct: number }
);

export function isArriving({ transmission }: DrawnRay): boolean {
  return transmission > MAX_STOPPED_TRANSMISSION;
}

/** False when most columns have no cloud data, so that the rays rest on the local cloud alone. */
export function hasPathData({ columns }: ModelRayPath): boolean {
  return columns.filter(({ coverPct }) => coverPct !== null).length > columns.length / 2;
}

function getObstacleKind({ groundedAtKm, thickest }: DrawnRay): Obstacle['kind'] | undefined {
  return groundedAtKm === null ? thickest?.layer : 'terrain';
}

/** What takes the most light. Cloud comes before terrain, because only cloud can change. */
export function findMainObstacle({ rays }: ModelRayPath): Obstacle | null {
  const countStoppedRays = (kind: Obstacle['kind']) =>
    rays.filter((ray) => !isArriving(ray) && getObstacleKind(ray) === kind).length;
  const cloudedRays = rays.flatMap(({ timeMs, groundedAtKm, thickest, transmission }) =>
    timeMs !== null && groundedAtKm === null && thickest && transmission < MIN_CLEAR_TRANSMISSION
      ? { ...thickest, transmission }
      : [],
  );
  if (cloudedRays.length > 0) {
    const { layer, coverPct, distanceKm } = findMinBy(cloudedRays, (ray) => ray.transmission);
    return { kind: layer, coverPct, distanceKm, stoppedRayCount: countStoppedRays(layer) };
  }
  const distanceKm = rays.flatMap(({ groundedAtKm }) => groundedAtKm ?? []).at(0);
  if (distanceKm === undefined) return null;
  return { kind: 'terrain', distanceKm, stoppedRayCount: countStoppedRays('terrain') };
}
