import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { clamp } from '@fellglow/core/math/scalar';

const OUTPUT_DIRECTORY = new URL('../../dev/server/land/data/', import.meta.url);

/** South row first. */
export interface Grid {
  columns: number;
  rows: number;
  values: Float32Array;
}

/** Reads one float variable of a classic netCDF file whose layout is known. */
export function readGrid(path: string, columns: number, rows: number, firstByte: number): Grid {
  const file = readFileSync(path);
  if (file.toString('latin1', 0, 3) !== 'CDF' || file.length < firstByte + columns * rows * 4) {
    throw new Error(`${path} is not a netCDF grid of ${columns} × ${rows}.`);
  }
  const values = new Float32Array(columns * rows).map((_, cell) =>
    file.readFloatBE(firstByte + cell * 4),
  );
  return { columns, rows, values };
}

export function getNeighbourValues(
  grid: Grid,
  column: number,
  row: number,
  radius: number,
): number[] {
  const found: number[] = [];
  for (let y = row - radius; y <= row + radius; y++) {
    for (let x = column - radius; x <= column + radius; x++) {
      found.push(
        grid.values[clamp(y, 0, grid.rows - 1) * grid.columns + clamp(x, 0, grid.columns - 1)],
      );
    }
  }
  return found;
}

/** Brotli over little-endian 16-bit metres, each stored as its difference from the one before. */
export function writeHeights(name: string, heightsM: ArrayLike<number>): void {
  const steps = Buffer.alloc(heightsM.length * 2);
  for (let cell = 0; cell < heightsM.length; cell++) {
    steps.writeInt16LE(heightsM[cell] - (heightsM[cell - 1] ?? 0), cell * 2);
  }
  const packed = brotliCompressSync(steps);
  writeFileSync(new URL(name, OUTPUT_DIRECTORY), packed);
  console.log(`${name}: ${packed.length} bytes`);
}
