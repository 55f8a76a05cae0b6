import type { Surface } from '@fellglow/core/diorama/surface';
import { getMercatorScale } from '@fellglow/core/terrain/ray';
import { Box3, Vector3, Vector4, type Box2 } from 'three';
import { getMapRect, getRectBounds } from '../mapSpace';

export const PATCH_CELL_COUNT = 32;
/** A wide lens draws distant grids with one vertex for this many cells. */
export const COARSE_STRIDE = 2;
const LOWEST_GROUND_M = -500;

/** A square of a grid, which is drawn or culled as a whole. */
export interface Patch {
  column: number;
  row: number;
  /** In scene space. */
  bounds: Box3;
}

/**
 * The areas of map space in which finer grids replace the grid at `gridIndex`. Each is inset by the
 * finer grid's skirt and by a triangle of this grid, so that the two surfaces overlap.
 */
export function listHoles({ grids, ground }: Surface, gridIndex: number): Box2[] {
  const rects = grids.map((grid) => getMapRect(grid, ground.eye));
  const getCellM = (index: number) => rects[index].z / grids[index].columns;
  return rects
    .slice(0, gridIndex)
    .map((rect, index) =>
      getRectBounds(rect).expandByScalar(
        -(COARSE_STRIDE + 1) * getCellM(index) - COARSE_STRIDE * getCellM(gridIndex),
      ),
    )
    .filter((hole) => !hole.isEmpty());
}

function getSceneBounds({ ground, datumM, heightScale, fallPerM2 }: Surface, { min, max }: Box2) {
  const distanceM2 = Math.max(min.x ** 2, max.x ** 2) + Math.max(min.y ** 2, max.y ** 2);
  const distortionM = Math.abs(getMercatorScale(ground.eye).growth) * distanceM2;
  return new Box3(
    new Vector3(min.x, min.y, (LOWEST_GROUND_M - datumM) * heightScale - fallPerM2 * distanceM2),
    new Vector3(max.x, max.y, (ground.terrain.highestM - datumM) * heightScale),
  ).expandByScalar(distortionM);
}

/** Nearest first, so that the depth test skips the shading of hidden ground. */
export function listPatches(surface: Surface, gridIndex: number): Patch[] {
  const { columns, rows } = surface.grids[gridIndex];
  const rect = getMapRect(surface.grids[gridIndex], surface.ground.eye);
  const [cellEastM, cellNorthM] = [rect.z / columns, rect.w / rows];
  const holes = listHoles(surface, gridIndex);

  const patches = [];
  for (let row = 0; row < rows - 1; row += PATCH_CELL_COUNT) {
    for (let column = 0; column < columns - 1; column += PATCH_CELL_COUNT) {
      const area = getRectBounds(
        new Vector4(
          rect.x + (column + 0.5) * cellEastM,
          rect.y + (row + 0.5) * cellNorthM,
          PATCH_CELL_COUNT * cellEastM,
          PATCH_CELL_COUNT * cellNorthM,
        ),
      );
      if (holes.some((hole) => hole.containsBox(area))) continue;
      const distanceM = Math.hypot(area.min.x + area.max.x, area.min.y + area.max.y) / 2;
      patches.push({ column, row, distanceM, bounds: getSceneBounds(surface, area) });
    }
  }
  return patches.sort((a, b) => a.distanceM - b.distanceM);
}
