import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import type { Bounds } from '@fellglow/core/geo/tiles';
import { clamp } from '@fellglow/core/math/scalar';

/** Catmull-Rom, between the middle two of four values. Straight lines would show as facets. */
function interpolateCubic(a: number, b: number, c: number, d: number, share: number): number {
  const bend = 2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a);
  return b + 0.5 * share * (c - a + share * bend);
}

/** Opens a file written by `tools/demo-terrain`, and gives the height at any position in it. */
export function openHeightGrid(name: string, bounds: Bounds, cellsPerDeg: number) {
  const steps = brotliDecompressSync(readFileSync(new URL(`data/${name}`, import.meta.url)));
  const heightsM = new Int16Array(steps.length / 2);
  for (let cell = 0, heightM = 0; cell < heightsM.length; cell++) {
    heightsM[cell] = heightM += steps.readInt16LE(cell * 2);
  }
  const columns = (bounds.east - bounds.west) * cellsPerDeg + 1;
  const rows = heightsM.length / columns;
  const interpolateRow = (cell: number, share: number) =>
    interpolateCubic(
      heightsM[cell - 1],
      heightsM[cell],
      heightsM[cell + 1],
      heightsM[cell + 2],
      share,
    );

  return function getHeightM(lat: number, lon: number): number {
    const x = clamp((lon - bounds.west) * cellsPerDeg, 1, columns - 3);
    const y = clamp((lat - bounds.south) * cellsPerDeg, 1, rows - 3);
    const cell = Math.floor(y) * columns + Math.floor(x);
    const east = x - Math.floor(x);
    return interpolateCubic(
      interpolateRow(cell - columns, east),
      interpolateRow(cell, east),
      interpolateRow(cell + columns, east),
      interpolateRow(cell + 2 * columns, east),
      y - Math.floor(y),
    );
  };
}
