import { mix } from '@fellglow/core/math/scalar';
import { readGrid, getNeighbourValues, writeHeights } from './grid';

/** The source file's own, rounded factor. */
const FEET_PER_M = 3.28;
const ROUGH_RELIEF_M = 50;
const WORLD = { columns: 1440, rows: 721, sourceCellsEach: 3, stepM: 25 };

/** Gentle slopes are terraced in the source, so they are smoothed. Rough ground is kept as it is. */
function packDemoRegion(path: string): void {
  const feet = readGrid(path, 2401, 1201, 628);
  const grid = { ...feet, values: feet.values.map((heightFt) => heightFt / FEET_PER_M) };
  const heightsM = grid.values.map((heightM, cell) => {
    const aroundM = getNeighbourValues(
      grid,
      cell % grid.columns,
      Math.floor(cell / grid.columns),
      3,
    );
    const meanM = aroundM.reduce((sum, each) => sum + each) / aroundM.length;
    const roughness = Math.min(1, (Math.max(...aroundM) - Math.min(...aroundM)) / ROUGH_RELIEF_M);
    return Math.round(mix(meanM, heightM, roughness ** 2));
  });
  writeHeights('sangre-de-cristo.br', heightsM);
}

/** The lowest and highest ground around every quarter degree. The sea is one step below zero. */
function packWorld(path: string): void {
  const { columns, rows, sourceCellsEach, stepM } = WORLD;
  const grid = readGrid(path, 4320, 2161, 52_552);
  const downsampleGrid = (pick: (...heightsM: number[]) => number) =>
    Array.from({ length: columns * rows }, (_, cell) => {
      const column = (cell % columns) * sourceCellsEach;
      const row = Math.floor(cell / columns) * sourceCellsEach;
      return (
        Math.max(-1, Math.floor(pick(...getNeighbourValues(grid, column, row, 2)) / stepM)) * stepM
      );
    });
  writeHeights('world-floors.br', downsampleGrid(Math.min));
  writeHeights('world-tops.br', downsampleGrid(Math.max));
}

const [trinidadPath, etopoPath] = process.argv.slice(2);
if (!trinidadPath) {
  console.error('Usage: tsx tools/demo-terrain/main.ts TRINIDAD_NC [ETOPO5_CDF]');
  process.exit(1);
}
packDemoRegion(trinidadPath);
if (etopoPath) packWorld(etopoPath);
