import type { Building } from '../../api/features';
import { DEFAULT_EYE_HEIGHT_M } from '../../geo/place';
import { portion } from '../../work/portion';
import type { Steps } from '../../work/steps';
import { getBuildingCentre } from '../buildings';
import { FALL_PER_M2 } from '../curvature';
import { cellWidthM, type GridFrame, type HeightGrid } from '../grid';
import { heightAt, resample, type Terrain } from '../terrain';
import { computeNormals, NORMAL_LENGTH, type Normals } from './normals';
import { rasterizeOutline } from './rasterizeOutline';

/**
 * Light is tested this far above the surface. That matches the Horizon Chart's eye, and stops the
 * 1 m steps of the height data from casting stripes across plains.
 */
export const RECEIVER_HEIGHT_M = DEFAULT_EYE_HEIGHT_M;
const ROWS_PER_STEP = 64;

const LEVEL_ROOF_NORMALS = [{ east: 0, north: 0 }];
/** Marks a guessed height. Diagonals that face each way in turn show as stripes under any sun. */
const HATCHED_ROOF_NORMALS = [
  { east: 1, north: 0 },
  { east: 0, north: 1 },
  { east: -1, north: 0 },
  { east: 0, north: -1 },
];

/** Everything about a map view that does not depend on the sun. */
export interface ShadowScene {
  /** Also covers the ground outside `surface`, which casts shadows into it. */
  terrain: Terrain;
  /** Ground and roofs above the tangent plane at the grid's centre, where sunbeams are parallel. */
  surface: HeightGrid;
  normals: Normals;
}

function* addBuildings(scene: ShadowScene, buildings: Building[]): Steps<void> {
  const { terrain, surface, normals } = scene;
  for (const [buildingIndex, building] of buildings.entries()) {
    const groundM = heightAt(terrain, getBuildingCentre(building));
    if (groundM === null) continue;
    // Raising the roof as much as the receiver keeps the shadow at its true length on the ground.
    const roofM = groundM + building.heightM + RECEIVER_HEIGHT_M;
    const pattern = building.heightIsGuess ? HATCHED_ROOF_NORMALS : LEVEL_ROOF_NORMALS;
    for (const { column, row } of rasterizeOutline(surface, building.outline)) {
      const index = row * surface.columns + column;
      const { east, north } = pattern[(column + row) % pattern.length];
      surface.heightsM[index] = Math.max(surface.heightsM[index], roofM);
      normals.east[index] = east * NORMAL_LENGTH;
      normals.north[index] = north * NORMAL_LENGTH;
    }
    yield buildingIndex / buildings.length;
  }
}

function* subtractCurvature(grid: HeightGrid): Steps<void> {
  const { heightsM, columns, rows } = grid;
  const fallPerCell2 = FALL_PER_M2 * cellWidthM(grid) ** 2;
  const centreColumn = (columns - 1) / 2;
  for (let row = 0; row < rows; row++) {
    const rowFallM = fallPerCell2 * (row - (rows - 1) / 2) ** 2;
    for (let column = 0, index = row * columns; column < columns; column++, index++) {
      const offset = column - centreColumn;
      heightsM[index] -= rowFallM + fallPerCell2 * offset * offset;
    }
    if (row % ROWS_PER_STEP === 0) yield row / rows;
  }
}

export function* buildShadowScene(
  terrain: Terrain,
  frame: GridFrame,
  buildings: Building[] = [],
): Steps<ShadowScene> {
  const surface = yield* portion(resample(terrain, frame), 0, 0.6);
  const normals = yield* portion(computeNormals(surface, terrain.layers[0].cellSize), 0.6, 0.85);
  const scene = { terrain, surface, normals };
  yield* portion(addBuildings(scene, buildings), 0.85, 0.95);
  yield* portion(subtractCurvature(surface), 0.95, 1);
  return scene;
}
