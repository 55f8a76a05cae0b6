import type { LatLon } from '../geo/place';
import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';
import type { Steps } from '../work/steps';
import { frameAround, sampleGrid, type GridPoint, type HeightGrid } from './grid';
import { resample, type Terrain } from './terrain';

/** The overview is one coarse, even grid on which whole landforms are measured. */
const CELL_M = 500;
const RADIUS_M = 75_000;
const VALLEY_RADIUS_M = 15_000;
const VALLEY_FLOOR_SHARE = 0.1;
const DROP_STEP_M = 1000;
const GRAIN_RADIUS_M = 10_000;
/** Slopes are taken over ±2 km, so that a range's own run outweighs its side spurs. */
const GRAIN_SPAN_CELLS = 4;
const MIN_GRAIN_RATIO = 1.5;

export interface Top extends GridPoint {
  heightM: number;
}

export function overviewAround(terrain: Terrain, centre: LatLon): Steps<HeightGrid> {
  const cellsAcross = (2 * RADIUS_M) / CELL_M + 1;
  return resample(terrain, frameAround(centre, cellsAcross * CELL_M, cellsAcross));
}

/** The indices of every `stride`th cell in a disc. */
function cellsWithin(
  grid: HeightGrid,
  centre: GridPoint,
  radius: number,
  stride: number,
): number[] {
  const indices: number[] = [];
  const middle = Math.round(centre.row) * grid.columns + Math.round(centre.column);
  const steps = Math.floor(radius / stride);
  for (let down = -steps; down <= steps; down++) {
    const half = Math.floor(Math.sqrt(steps * steps - down * down));
    for (let across = -half; across <= half; across++) {
      indices.push(middle + (down * grid.columns + across) * stride);
    }
  }
  return indices;
}

/** The known heights within `radius` cells of a point. */
export function heightsWithin(
  grid: HeightGrid,
  centre: GridPoint,
  radius: number,
  stride = 1,
): number[] {
  return cellsWithin(grid, centre, radius, stride)
    .map((index) => grid.heightsM[index])
    .filter(Number.isFinite);
}

export function valleyFloorAt(overview: HeightGrid, point: GridPoint): number {
  const heightsM = new Float32Array(heightsWithin(overview, point, VALLEY_RADIUS_M / CELL_M, 2));
  return heightsM.sort()[Math.floor(heightsM.length * VALLEY_FLOOR_SHARE)];
}

/** Cells within `radiusM` of the centre that stand above their neighbours, highest first. */
export function findTops({ heightsM, columns }: HeightGrid, radiusM: number): Top[] {
  const middle = (columns - 1) / 2;
  const radius = Math.floor(radiusM / CELL_M);
  const tops: Top[] = [];
  for (let row = middle - radius; row <= middle + radius; row++) {
    const half = Math.floor(Math.sqrt(radius ** 2 - (row - middle) ** 2));
    for (let column = middle - half; column <= middle + half; column++) {
      const index = row * columns + column;
      const heightM = heightsM[index];
      if (!(heightM >= heightsM[index - 1] && heightM >= heightsM[index + 1])) continue;
      if (!(heightM >= heightsM[index - columns] && heightM >= heightsM[index + columns])) continue;
      // A level crest counts, but a plain or the sea does not.
      if (heightM > heightsM[index - 1] || heightM > heightsM[index - columns]) {
        tops.push({ column, row, heightM });
      }
    }
  }
  return tops.sort((a, b) => b.heightM - a.heightM);
}

/** Drops each top that lies within `spacingM` of an earlier one that was kept. */
export function spacedApart(tops: Top[], spacingM: number): Top[] {
  const spacing = spacingM / CELL_M;
  const keptByStrip: Top[][] = [];
  return tops.filter((top) => {
    const strip = Math.floor(top.row / spacing) + 1;
    const isNear = ({ column, row }: Top) =>
      Math.hypot(column - top.column, row - top.row) < spacing;
    if ([strip, strip - 1, strip + 1].some((near) => keptByStrip[near]?.some(isNear))) return false;
    (keptByStrip[strip] ??= []).push(top);
    return true;
  });
}

/** The largest drop within 15 km of a top, toward `count` evenly spaced azimuths from north. */
export function dropsAround(overview: HeightGrid, top: Top, count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const azimuthRad = (360 / count) * index * RAD_PER_DEG;
    const across = Math.sin(azimuthRad) / CELL_M;
    const down = -Math.cos(azimuthRad) / CELL_M;
    let lowestM = top.heightM;
    for (let awayM = DROP_STEP_M; awayM <= VALLEY_RADIUS_M; awayM += DROP_STEP_M) {
      const heightM = sampleGrid(overview, top.column + across * awayM, top.row + down * awayM);
      if (heightM < lowestM) lowestM = heightM;
    }
    return Math.round(top.heightM - lowestM);
  });
}

/** The main axis of the slopes within 10 km, 0 to 180. Null if they have none, as round a cone. */
export function slopeAxisDeg(overview: HeightGrid, point: GridPoint): number | null {
  const { heightsM, columns } = overview;
  const rowSpan = GRAIN_SPAN_CELLS * columns;
  let [eastSquares, northSquares, products] = [0, 0, 0];
  for (const index of cellsWithin(overview, point, GRAIN_RADIUS_M / CELL_M, 2)) {
    const east = heightsM[index + GRAIN_SPAN_CELLS] - heightsM[index - GRAIN_SPAN_CELLS];
    const north = heightsM[index - rowSpan] - heightsM[index + rowSpan];
    if (Number.isNaN(east + north)) continue;
    eastSquares += east * east;
    northSquares += north * north;
    products += east * north;
  }
  // The eigenvalues of the slopes' 2 × 2 moment matrix are `mean ± spread`.
  const mean = (eastSquares + northSquares) / 2;
  const spread = Math.hypot((northSquares - eastSquares) / 2, products);
  if (mean + spread <= MIN_GRAIN_RATIO * (mean - spread)) return null;
  const axisDeg = (Math.atan2(2 * products, northSquares - eastSquares) / 2) * DEG_PER_RAD;
  return Math.round(axisDeg + 180) % 180;
}
