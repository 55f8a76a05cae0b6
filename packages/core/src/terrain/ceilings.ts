import type { Steps } from '../work/steps';
import type { HeightGrid } from './grid';

/** Patches are 2³ = 8 cells square. */
export const PATCH_BITS = 3;
const PATCH_CELLS = 2 ** PATCH_BITS;
const ROWS_PER_STEP = 128;

/** Upper bounds on a grid's heights, which let a ray skip ground that cannot reach it. */
export interface Ceilings {
  /** For each patch, the highest cell in it and in the eight patches around it. */
  ceilingsM: Float32Array;
  patchColumns: number;
  highestM: number;
}

/** The patches at a row's two ends count as neighbours, which only loosens their bounds. */
function highestOfThree(heightsM: Float32Array, stride: number): Float32Array {
  const result = heightsM.slice();
  for (let index = stride; index < heightsM.length; index++) {
    const before = index - stride;
    if (heightsM[before] > result[index]) result[index] = heightsM[before];
    if (heightsM[index] > result[before]) result[before] = heightsM[index];
  }
  return result;
}

function raisePatches(patchesM: Float32Array, firstPatch: number, rowM: Float32Array): void {
  const columns = rowM.length;
  for (let column = 0, patch = firstPatch; column < columns; patch++) {
    let highestM = patchesM[patch];
    for (const end = column + PATCH_CELLS; column < end; column++) {
      const heightM = rowM[column];
      if (heightM > highestM) highestM = heightM;
    }
    patchesM[patch] = highestM;
  }
}

export function* findCeilings({ heightsM, columns, rows }: HeightGrid): Steps<Ceilings> {
  const patchColumns = Math.ceil(columns / PATCH_CELLS);
  const patchesM = new Float32Array(patchColumns * Math.ceil(rows / PATCH_CELLS)).fill(-Infinity);
  for (let row = 0; row < rows; row++) {
    const rowM = heightsM.subarray(row * columns, (row + 1) * columns);
    raisePatches(patchesM, (row >> PATCH_BITS) * patchColumns, rowM);
    if (row % ROWS_PER_STEP === 0) yield row / rows;
  }
  return {
    ceilingsM: highestOfThree(highestOfThree(patchesM, 1), patchColumns),
    patchColumns,
    highestM: patchesM.reduce((a, b) => (a > b ? a : b)),
  };
}
