import type { Steps } from '../../work/steps';
import { cellWidthM, type HeightGrid } from '../grid';

/** The stored length of a unit normal. */
export const NORMAL_LENGTH = 127;
/** In `east`, marks a cell whose ground is unknown. */
export const UNKNOWN_NORMAL = -128;
/** Gentle slopes would otherwise be invisible in the shading. */
const SLOPE_EXAGGERATION = 1.8;
const ROWS_PER_STEP = 16;

/** The horizontal components of the ground's normal at each cell. They point downhill. */
export interface Normals {
  east: Int8Array;
  north: Int8Array;
}

/**
 * `sourceCellSize` is the cell size of the data that `grid` was interpolated from. Slopes are taken
 * across at least that distance, or a magnified view would show each source cell as a facet.
 */
export function* computeNormals(grid: HeightGrid, sourceCellSize: number): Steps<Normals> {
  const { heightsM, columns, rows } = grid;
  const radius = Math.max(1, Math.round(sourceCellSize / grid.cellSize));
  const slopePerM = SLOPE_EXAGGERATION / cellWidthM(grid);
  const east = new Int8Array(heightsM.length).fill(UNKNOWN_NORMAL);
  const north = new Int8Array(heightsM.length);

  for (let row = 0; row < rows; row++) {
    const rowStart = row * columns;
    const northRow = Math.max(0, row - radius);
    const southRow = Math.min(rows - 1, row + radius);
    for (let column = 0; column < columns; column++) {
      const westColumn = column > radius ? column - radius : 0;
      const eastColumn = column + radius < columns ? column + radius : columns - 1;
      const eastDropM = heightsM[rowStart + westColumn] - heightsM[rowStart + eastColumn];
      const northDropM =
        heightsM[southRow * columns + column] - heightsM[northRow * columns + column];
      const eastSlope = (eastDropM * slopePerM) / (eastColumn - westColumn);
      const northSlope = (northDropM * slopePerM) / (southRow - northRow);
      const scale = NORMAL_LENGTH / Math.sqrt(1 + eastSlope * eastSlope + northSlope * northSlope);
      // Unknown heights make `scale` NaN.
      if (scale > 0) {
        east[rowStart + column] = eastSlope * scale;
        north[rowStart + column] = northSlope * scale;
      }
    }
    if (row % ROWS_PER_STEP === 0) yield row / rows;
  }
  return { east, north };
}
