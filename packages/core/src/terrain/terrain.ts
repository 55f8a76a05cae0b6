import { TERRAIN_TILE_SIZE, TERRAIN_VOID, type TerrainTile } from '../api/terrain';
import type { LatLon } from '../geo/place';
import { tileKey } from '../geo/tiles';
import { mix } from '../math/scalar';
import { portion } from '../work/portion';
import type { Steps } from '../work/steps';
import { tilesOfBlock, type TileBlock } from './blocks';
import { findCeilings, type Ceilings } from './ceilings';
import {
  fillRowFrom,
  gridPointOf,
  sampleGrid,
  unknownGrid,
  type GridFrame,
  type HeightGrid,
} from './grid';

export type TerrainLayer = HeightGrid & Ceilings;

/** The ground, as overlapping grids with the finest first. */
export interface Terrain {
  layers: TerrainLayer[];
  highestM: number;
}

/** A wider hole stays unknown: a line across it would be invented ground. */
const MAX_BRIDGED_CELLS = 64;
const ROWS_PER_STEP = 16;

/** Null when none of the block's tiles is there. */
function joinTiles(block: TileBlock, tilesByKey: ReadonlyMap<string, TerrainTile>) {
  const tiles = tilesOfBlock(block).map((id) => tilesByKey.get(tileKey(id)));
  if (!tiles.some(Boolean)) return null;
  const size = TERRAIN_TILE_SIZE;
  const grid = unknownGrid({
    left: block.x / 2 ** block.z,
    top: block.y / 2 ** block.z,
    cellSize: 1 / (size * 2 ** block.z),
    columns: block.columns * size,
    rows: block.rows * size,
  });
  tiles.forEach((tile, index) => {
    if (!tile) return;
    const heightsM = tile.includes(TERRAIN_VOID)
      ? Float32Array.from(tile, (heightM) => (heightM === TERRAIN_VOID ? NaN : heightM))
      : tile;
    const corner =
      (Math.floor(index / block.columns) * grid.columns + (index % block.columns)) * size;
    for (let row = 0; row < size; row++) {
      grid.heightsM.set(
        heightsM.subarray(row * size, (row + 1) * size),
        corner + row * grid.columns,
      );
    }
  });
  return grid;
}

function bridgeVoids(rowM: Float32Array): void {
  let lastKnown = -Infinity;
  rowM.forEach((heightM, column) => {
    if (Number.isNaN(heightM)) return;
    const span = column - lastKnown;
    for (let step = 1; span <= MAX_BRIDGED_CELLS && step < span; step++) {
      rowM[lastKnown + step] = mix(rowM[lastKnown], heightM, step / span);
    }
    lastKnown = column;
  });
}

function* fillUnknown(grid: HeightGrid, sources: HeightGrid[]): Steps<void> {
  for (let row = 0; row < grid.rows; row++) {
    const rowM = grid.heightsM.subarray(row * grid.columns, (row + 1) * grid.columns);
    if (!rowM.includes(NaN)) continue;
    const isFilled = sources.some((source) => {
      fillRowFrom(grid, row, source);
      return !rowM.includes(NaN);
    });
    if (!isFilled) bridgeVoids(rowM);
    if (row % ROWS_PER_STEP === 0) yield row / grid.rows;
  }
}

export function terrainOfLayers(layers: TerrainLayer[]): Terrain {
  return {
    layers: [...layers].sort((a, b) => a.cellSize - b.cellSize),
    highestM: Math.max(...layers.map((layer) => layer.highestM)),
  };
}

/** Voids and missing tiles take their heights from `coarser`, where it knows them. */
export function* layerOfGrid(grid: HeightGrid, coarser: HeightGrid[] = []): Steps<TerrainLayer> {
  yield* portion(fillUnknown(grid, coarser), 0, 0.5);
  return { ...grid, ...(yield* portion(findCeilings(grid), 0.5, 1)) };
}

/** `tiles` is keyed by `tileKey`, and need not hold every tile of the blocks. */
export function* assembleTerrain(
  blocks: TileBlock[],
  tiles: ReadonlyMap<string, TerrainTile>,
): Steps<Terrain> {
  const layers: TerrainLayer[] = [];
  const coarsestFirst = [...blocks].sort((a, b) => a.z - b.z);
  for (const [index, block] of coarsestFirst.entries()) {
    const grid = joinTiles(block, tiles);
    if (!grid) continue;
    const steps = layerOfGrid(grid, layers);
    layers.unshift(yield* portion(steps, index / blocks.length, (index + 1) / blocks.length));
  }
  return terrainOfLayers(layers);
}

/** Null where the ground is unknown. For many points, `resample` is far quicker. */
export function heightAt({ layers }: Terrain, position: LatLon): number | null {
  for (const layer of layers) {
    const { column, row } = gridPointOf(layer, position);
    const heightM = sampleGrid(layer, column, row);
    if (!Number.isNaN(heightM)) return heightM;
  }
  return null;
}

/** The ground on one even grid, each cell from the finest layer that holds it. */
export function* resample({ layers }: Terrain, frame: GridFrame): Steps<HeightGrid> {
  const grid = unknownGrid(frame);
  yield* fillUnknown(grid, layers);
  return grid;
}
