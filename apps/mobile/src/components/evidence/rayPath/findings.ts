import type {
  CloudLayer,
  DrawnRay,
  ModelRayPath,
  PathColumn,
} from '@fellglow/core/conditions/evidence/evidence';
import { HIGH_TOP_KM } from '@fellglow/core/conditions/light/transmission';
import { findMinBy } from '@fellglow/core/math/arrays';

export const MIN_DRAWN_COVER_PCT = 12;
const OVERHEAD_DISTANCE_KM = 50;
/** A ray through low cloud of 70 % or more transmits at most this share of its light. */
const MAX_STOPPED_TRANSMISSION = 0.3;
const MIN_CLEAR_TRANSMISSION = 0.8;
/** Columns with at least this share of the thickest cover count as the same cloud bank. */
const MIN_BANK_COVER_SHARE = 0.8;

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

/** True when the rays are traced to a cloud layer that is all but empty over the spot. */
export function isTargetLayerEmpty({ canvas: { kind }, columns }: ModelRayPath): boolean {
  if (kind === 'summit' || kind === 'ground') return false;
  return columns
    .filter(({ distanceKm }) => distanceKm <= OVERHEAD_DISTANCE_KM)
    .every(({ coverPct }) => coverPct === null || coverPct[kind] < MIN_DRAWN_COVER_PCT);
}

export function getLayerBoundsKm(
  column: PathColumn,
  layer: CloudLayer,
): [base: number, top: number] {
  if (layer === 'low') return [column.terrainKm, column.lowTopKm];
  return layer === 'mid' ? [column.midBaseKm, column.midTopKm] : [column.midTopKm, HIGH_TOP_KM];
}

/** Where a ray, coming from the sun, meets the ground or its thickest cloud bank. 0 for neither. */
export function findObstacleKm(
  { groundedAtKm, thickest, heightsKm }: DrawnRay,
  columns: PathColumn[],
): number {
  if (groundedAtKm !== null || !thickest) return groundedAtKm ?? 0;
  const { layer, coverPct, distanceKm } = thickest;
  const bankColumns = columns.filter((column, index) => {
    const [baseKm, topKm] = getLayerBoundsKm(column, layer);
    const isThick = (column.coverPct?.[layer] ?? 0) >= MIN_BANK_COVER_SHARE * coverPct;
    return isThick && heightsKm[index] >= baseKm && heightsKm[index] < topKm;
  });
  return Math.max(distanceKm, ...bankColumns.map((column) => column.distanceKm));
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
