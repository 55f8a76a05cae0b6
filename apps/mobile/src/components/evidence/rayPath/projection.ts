import { PATH_LENGTH_KM, PATH_STEP_KM } from '@fellglow/core/api/forecast';
import type { ModelRayPath, PathColumn } from '@fellglow/core/conditions/evidence/evidence';
import { EFFECTIVE_RADIUS_KM } from '@fellglow/core/conditions/light/ray';
import { clamp, mix } from '@fellglow/core/math/scalar';
import type { Point } from '@/components/art/paint/shapes';
import { createScale } from '../scale';

export const SCENE_HEIGHT = 218;
/** Direct sunlight is above all cloud within this distance. */
const DIRECT_SPAN_KM = 225;
const ORIGIN_X = 60;
const END_INSET = 18;
const GROUND_Y = 190;
const TOP_RAY_Y = 46;
const POINTS_PER_KM = { min: 7, max: 12.4 };

/** Interpolates values that are given every `PATH_STEP_KM`, and holds the first and the last. */
export function interpolateAlongPath(values: number[], distanceKm: number): number {
  const position = clamp(distanceKm / PATH_STEP_KM, 0, values.length - 1);
  return mix(values[Math.floor(position)], values[Math.ceil(position)], position % 1);
}

/** The ground is drawn with the effective Earth's curvature, which makes refracted rays straight. */
export function createProjection({ canvas, columns, rays }: ModelRayPath, width: number) {
  const isDirect = canvas.kind === 'ground';
  const spanKm = isDirect ? DIRECT_SPAN_KM : PATH_LENGTH_KM;
  const xRange = [ORIGIN_X, width - END_INSET] as const;
  const getX = createScale([0, spanKm], xRange);
  const getDistanceKm = createScale(xRange, [0, spanKm]);
  const getDropKm = (distanceKm: number) =>
    (distanceKm - spanKm / 2) ** 2 / (2 * EFFECTIVE_RADIUS_KM);

  function createProfile(field: Exclude<keyof PathColumn, 'coverPct'>) {
    const heightsKm = columns.map((column) => column[field]);
    return (distanceKm: number) => interpolateAlongPath(heightsKm, distanceKm);
  }
  const getTerrainKm = createProfile('terrainKm');

  // Where the land falls away toward the sun, the scene is raised to keep room for the caption.
  const baseKm = Math.min(getTerrainKm(0), getTerrainKm(0.6 * spanKm)) - (isDirect ? 1 : 0);
  const topRayKm = interpolateAlongPath(rays[0].heightsKm, spanKm);
  const pointsPerKm = isDirect
    ? POINTS_PER_KM.max
    : clamp((GROUND_Y - TOP_RAY_Y) / (topRayKm - baseKm), POINTS_PER_KM.min, POINTS_PER_KM.max);

  return {
    width,
    isDirect,
    spanKm,
    pointsPerKm,
    getX,
    getDistanceKm,
    getTerrainKm,
    getMidBaseKm: createProfile('midBaseKm'),
    getMidTopKm: createProfile('midTopKm'),
    project: (distanceKm: number, heightKm: number): Point => [
      getX(distanceKm),
      GROUND_Y - (heightKm - baseKm - getDropKm(distanceKm) + getDropKm(0)) * pointsPerKm,
    ],
  };
}

export type Projection = ReturnType<typeof createProjection>;
