import type { LatLon } from '../geo/place';
import { fromTileSpace, tileWidthM, toTileSpace, type Bounds } from '../geo/tiles';
import { wrapSignedDeg } from '../math/angles';

/** A rectangle of square cells in Web Mercator, on a world one unit wide with `y` running south. */
export interface GridFrame {
  left: number;
  top: number;
  cellSize: number;
  columns: number;
  rows: number;
}

export interface HeightGrid extends GridFrame {
  /** At each cell's centre, north row first. NaN is unknown, and so fails every comparison. */
  heightsM: Float32Array;
}

/** A position in a grid. Whole numbers are the centres of cells. */
export interface GridPoint {
  column: number;
  row: number;
}

export function frameAround(centre: LatLon, widthM: number, cellsAcross: number): GridFrame {
  const { x, y } = toTileSpace(centre, 0);
  const width = widthM / tileWidthM(centre.lat, 0);
  return {
    left: x - width / 2,
    top: y - width / 2,
    cellSize: width / cellsAcross,
    columns: cellsAcross,
    rows: cellsAcross,
  };
}

export function unknownGrid({ left, top, cellSize, columns, rows }: GridFrame): HeightGrid {
  return {
    left,
    top,
    cellSize,
    columns,
    rows,
    heightsM: new Float32Array(columns * rows).fill(NaN),
  };
}

/** Takes the copy of the world that lies nearest the grid, which makes the date line seamless. */
function worldToGrid({ left, top, cellSize, columns }: GridFrame, x: number, y: number): GridPoint {
  const nearestX = x - Math.round(x - left - (columns * cellSize) / 2);
  return { column: (nearestX - left) / cellSize - 0.5, row: (y - top) / cellSize - 0.5 };
}

export function gridPointOf(frame: GridFrame, position: LatLon): GridPoint {
  const { x, y } = toTileSpace(position, 0);
  return worldToGrid(frame, x, y);
}

export function positionOf({ left, top, cellSize }: GridFrame, { column, row }: GridPoint): LatLon {
  const { lat, lon } = fromTileSpace(
    left + (column + 0.5) * cellSize,
    top + (row + 0.5) * cellSize,
    0,
  );
  return { lat, lon: wrapSignedDeg(lon) };
}

export function centreOf(frame: GridFrame): LatLon {
  return positionOf(frame, { column: (frame.columns - 1) / 2, row: (frame.rows - 1) / 2 });
}

/** Across the date line the longitudes run on past ±180°, as a map needs them for an image. */
export function boundsOf({ left, top, cellSize, columns, rows }: GridFrame): Bounds {
  const northWest = fromTileSpace(left, top, 0);
  const southEast = fromTileSpace(left + columns * cellSize, top + rows * cellSize, 0);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** On the ground, at the grid's centre. */
export function cellWidthM(frame: GridFrame): number {
  return frame.cellSize * tileWidthM(centreOf(frame).lat, 0);
}

/** Bilinear. NaN outside the grid and beside unknown cells. */
export function sampleGrid(
  { heightsM, columns, rows }: HeightGrid,
  column: number,
  row: number,
): number {
  if (!(column >= 0 && row >= 0 && column < columns - 1 && row < rows - 1)) return NaN;
  const west = column | 0;
  const north = row | 0;
  const above = north * columns + west;
  const below = above + columns;
  const aboveM = heightsM[above] + (heightsM[above + 1] - heightsM[above]) * (column - west);
  const belowM = heightsM[below] + (heightsM[below + 1] - heightsM[below]) * (column - west);
  return aboveM + (belowM - aboveM) * (row - north);
}

/** Gives the unknown cells in one row of `target` their heights from `source`. */
export function fillRowFrom(target: HeightGrid, row: number, source: HeightGrid): void {
  const { left, top, cellSize, columns, heightsM } = target;
  const start = worldToGrid(source, left + cellSize / 2, top + (row + 0.5) * cellSize);
  if (start.row < 0 || start.row >= source.rows - 1) return;
  const scale = cellSize / source.cellSize;
  const first = Math.max(0, Math.ceil(-start.column / scale));
  const end = Math.min(columns, (source.columns - start.column) / scale);
  for (let column = first, index = row * columns + first; column < end; column++, index++) {
    if (heightsM[index] > -Infinity) continue;
    heightsM[index] = sampleGrid(source, start.column + column * scale, start.row);
  }
}
