import { destination, type Course } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { clamp } from '../math/scalar';
import { unitVectorOf, type LocalVector } from '../sky/direction';
import { FALL_PER_M2 } from '../terrain/curvature';
import { frameAround, type GridFrame, type HeightGrid } from '../terrain/grid';
import { resample } from '../terrain/terrain';
import type { Steps } from '../work/steps';
import { findHeightRange, type Ground } from './ground';
import type { Cut } from './orbit';
import { scaleVector } from './vectors';

const MODEL_CELL_COUNT = 193;
/** Covers the map projection's distortion of the circle, and the cells that slopes are read from. */
const CUT_MARGIN = 1.04;
/** Heights are exaggerated until the relief is this fraction of the cut's radius. */
const TARGET_RELIEF = 0.5;
const MIN_SLOPE_SCALE = 1.25;
const MAX_HEIGHT_SCALE = 2.6;
/** The exaggeration's limit grows by 1 for each such radius, so a village keeps its proportions. */
const RADIUS_PER_HEIGHT_SCALE_M = 6000;
/** The odd cell count puts a vertex under the lens, so no coarse triangle can rise above it. */
const FOREGROUND = { widthM: 516, cellCount: 129 };

/** The terrain as one view draws it. */
export interface Surface {
  ground: Ground;
  /** Finest first. Each grid hides those after it. */
  grids: HeightGrid[];
  /** Null in the lens view, which draws the terrain out to the horizon. */
  cut: Cut | null;
  /** The altitude at which scene space has `up` = 0. */
  datumM: number;
  heightScale: number;
  /** The exaggeration of slopes in the shading, which makes gentle relief visible. */
  slopeScale: number;
  /** The curvature term. The model is flat. */
  fallPerM2: number;
}

export function getCutFrame(
  photographer: LatLon,
  cut: Cut,
  cellCount = MODEL_CELL_COUNT,
): GridFrame {
  const centre = destination(photographer, cut.azimuthDeg, cut.distanceM);
  return frameAround(centre, 2 * cut.radiusM * CUT_MARGIN, cellCount);
}

export function* buildOrbitSurface(ground: Ground, cut: Cut): Steps<Surface> {
  const grid = yield* resample(ground.terrain, getCutFrame(ground.eye, cut));
  const { minM, maxM } = findHeightRange(grid);
  const maxScale = Math.min(MAX_HEIGHT_SCALE, 1 + cut.radiusM / RADIUS_PER_HEIGHT_SCALE_M);
  const targetScale = (TARGET_RELIEF * cut.radiusM) / (maxM - minM);
  return {
    ground,
    grids: [grid],
    cut,
    datumM: minM,
    heightScale: clamp(targetScale, 1, maxScale),
    slopeScale: clamp(targetScale, MIN_SLOPE_SCALE, 1.8 * maxScale),
    fallPerM2: 0,
  };
}

export function* buildLensSurface(ground: Ground): Steps<Surface> {
  const { terrain, eye } = ground;
  const foregroundFrame = frameAround(eye, FOREGROUND.widthM, FOREGROUND.cellCount);
  return {
    ground,
    grids: [yield* resample(terrain, foregroundFrame), ...terrain.layers],
    cut: null,
    datumM: eye.altitudeM,
    heightScale: 1,
    slopeScale: MIN_SLOPE_SCALE,
    fallPerM2: FALL_PER_M2,
  };
}

/** A point given by its course from the photographer and its height above sea level. */
export interface PolarPoint extends Course {
  altitudeM: number;
}

export function toScenePoint(surface: Surface, point: PolarPoint): LocalVector {
  const { azimuthDeg, distanceM, altitudeM } = point;
  return {
    ...scaleVector(unitVectorOf({ azimuthDeg, elevationDeg: 0 }), distanceM),
    up: (altitudeM - surface.datumM) * surface.heightScale - surface.fallPerM2 * distanceM ** 2,
  };
}
