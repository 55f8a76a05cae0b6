import { wrapTile, type TileId } from '@fellglow/core/geo/tiles';
import { clamp } from '@fellglow/core/math/scalar';
import { WATER_MAX_ZOOM, waterBodiesIn, type WorldPoint } from './waterBodies';

const DRY = -1;

/** Fills a polygon, given in cells, by the even-odd rule. */
function fillWaterBody(
  levelsM: Int16Array,
  size: number,
  rings: WorldPoint[][],
  levelM: number,
): void {
  const crossings: number[][] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [from, to] = [ring[index - 1], ring[index]];
      const endRow = Math.min(size, Math.round(Math.max(from.y, to.y)));
      for (let row = Math.max(0, Math.round(Math.min(from.y, to.y))); row < endRow; row++) {
        const x = from.x + ((row + 0.5 - from.y) * (to.x - from.x)) / (to.y - from.y);
        (crossings[row] ??= []).push(row * size + clamp(Math.round(x), 0, size));
      }
    }
  }
  crossings.forEach((cells) => {
    cells.sort((a, b) => a - b);
    for (let index = 1; index < cells.length; index += 2) {
      levelsM.fill(levelM, cells[index - 1], cells[index]);
    }
  });
}

async function drawWater({ z, x, y }: TileId, tileCells: number, margin: number) {
  const size = tileCells + 2 * margin;
  const levelsM = new Int16Array(size * size).fill(DRY);
  const [left, top] = [x * tileCells - margin, y * tileCells - margin];
  const worldCells = tileCells * 2 ** z;
  const sourceZ = Math.min(z, WATER_MAX_ZOOM);
  const getSourceCell = (cell: number) => Math.floor((cell / worldCells) * 2 ** sourceZ);
  const lastRow = getSourceCell(Math.min(top + size, worldCells - 1));

  for (let row = getSourceCell(Math.max(0, top)); row <= lastRow; row++) {
    for (let column = getSourceCell(left); column <= getSourceCell(left + size); column++) {
      const turns = Math.floor(column / 2 ** sourceZ);
      const toCells = (point: WorldPoint) => ({
        x: (point.x + turns) * worldCells - left,
        y: point.y * worldCells - top,
      });
      for (const body of await waterBodiesIn(wrapTile({ z: sourceZ, x: column, y: row }))) {
        fillWaterBody(
          levelsM,
          size,
          body.rings.map((ring) => ring.map(toCells)),
          body.levelM,
        );
      }
    }
  }
  return levelsM;
}

/** Hands each cell its nearest water, in one sweep down the grid and one back up. */
function findNearestWater(levelsM: Int16Array, size: number) {
  const nearest = new Int32Array(levelsM.length);
  const squaredGaps = new Float32Array(levelsM.length);
  for (let cell = 0; cell < levelsM.length; cell++) {
    nearest[cell] = cell;
    if (levelsM[cell] === DRY) squaredGaps[cell] = Infinity;
  }
  if (!squaredGaps.includes(0)) return { nearest, squaredGaps };

  for (const step of [1, -1]) {
    const neighbours = [1, size - 1, size, size + 1].map((offset) => -step * offset);
    for (let done = 0; done < nearest.length; done++) {
      const cell = step > 0 ? done : nearest.length - 1 - done;
      for (const offset of neighbours) {
        if (!(squaredGaps[cell + offset] < squaredGaps[cell])) continue;
        const water = nearest[cell + offset];
        const east = (water % size) - (cell % size);
        const south = Math.floor(water / size) - Math.floor(cell / size);
        if (east * east + south * south >= squaredGaps[cell]) continue;
        squaredGaps[cell] = east * east + south * south;
        nearest[cell] = water;
      }
    }
  }
  return { nearest, squaredGaps };
}

/** For each cell of a tile, the nearest water. Distances are reliable up to `reachCells`. */
export async function computeShores(tile: TileId, tileCells: number, reachCells: number) {
  const margin = Math.floor(reachCells);
  const size = tileCells + 2 * margin;
  const levelsM = await drawWater(tile, tileCells, margin);
  const { nearest, squaredGaps } = findNearestWater(levelsM, size);
  return (column: number, row: number) => {
    const cell = (row + margin) * size + column + margin;
    return { distanceCells: Math.sqrt(squaredGaps[cell]), levelM: levelsM[nearest[cell]] };
  };
}
