import type { LatLon } from '@fellglow/core/geo/place';
import {
  fromTileSpace,
  tileAt,
  tileWidthM,
  toTileSpace,
  type TileId,
} from '@fellglow/core/geo/tiles';
import { mix } from '@fellglow/core/math/scalar';
import { applySmoothstep } from '../noise';
import { getDemoHeightM, getDemoWeight } from './demoTerrain';
import { getRegionalFloorM, getRegionalReliefM, getRidgeFraction } from './hills';
import { memoizeByTile } from './memoizeByTile';
import { computeShores } from './shores';

export const TILE_CELLS = 256;
/** How far from a shore the land reaches its full height, in Web Mercator metres. */
const SHORE_REACH_M = 4800;
const SEA_FLOOR_M = -30;

export interface LandTile {
  id: TileId;
  /** North row first. The sea shows its floor, as in real Terrarium tiles. */
  heightsM: Float32Array;
  /** From 0 on water, and in the demo region, to about 1 on a made-up summit. */
  riseShares: Float32Array;
}

/** The position of a point given in cells from the tile's north-west corner. */
export function getTilePosition({ z, x, y }: TileId, column: number, row: number): LatLon {
  return fromTileSpace(x + column / TILE_CELLS, y + row / TILE_CELLS, z);
}

export function getCellCentre(tile: TileId, cell: number): LatLon {
  return getTilePosition(tile, (cell % TILE_CELLS) + 0.5, Math.floor(cell / TILE_CELLS) + 0.5);
}

/** 0 on the water and 1 well inland. Spurs and gullies break up the slope between. */
function getInlandFraction(
  fromShoreM: number,
  eastM: number,
  southM: number,
  pixelM: number,
): number {
  if (fromShoreM >= SHORE_REACH_M) return 1;
  const spurs = getRidgeFraction(7 * southM, 7 * eastM, 7 * pixelM);
  const steepness = 1 + 0.6 * spurs;
  return applySmoothstep(fromShoreM * steepness, 0, SHORE_REACH_M);
}

export const landTile = memoizeByTile(96, async (id): Promise<LandTile> => {
  const pixelM = tileWidthM(0, id.z) / TILE_CELLS;
  const shoreAt = await computeShores(id, TILE_CELLS, SHORE_REACH_M / pixelM);
  const riseShares = new Float32Array(TILE_CELLS * TILE_CELLS);
  const diagonal = Array.from({ length: TILE_CELLS }, (_, index) =>
    getTilePosition(id, index + 0.5, index + 0.5),
  );

  function generateHeightM(column: number, row: number): number {
    const shore = shoreAt(column, row);
    if (shore.distanceCells === 0) return shore.levelM || SEA_FLOOR_M;
    const [{ lat }, { lon }] = [diagonal[row], diagonal[column]];
    const eastM = (id.x * TILE_CELLS + column + 0.5) * pixelM;
    const southM = (id.y * TILE_CELLS + row + 0.5) * pixelM;
    const inland = getInlandFraction((shore.distanceCells - 0.5) * pixelM, eastM, southM, pixelM);
    const rise = inland * getRidgeFraction(eastM, southM, pixelM);
    riseShares[row * TILE_CELLS + column] = rise;
    const floorM = mix(shore.levelM + 1, Math.max(10, getRegionalFloorM(lat, lon)), inland);
    return floorM + rise * getRegionalReliefM(lat, lon);
  }

  const heightsM = riseShares.map((_, cell) => {
    const [column, row] = [cell % TILE_CELLS, Math.floor(cell / TILE_CELLS)];
    const [{ lat }, { lon }] = [diagonal[row], diagonal[column]];
    const real = getDemoWeight(lat, lon);
    return mix(
      real < 1 ? generateHeightM(column, row) : 0,
      real > 0 ? getDemoHeightM(lat, lon) : 0,
      real,
    );
  });
  return { id, heightsM, riseShares };
});

export async function sampleLand(position: LatLon, z: number) {
  const { heightsM, riseShares } = await landTile(tileAt(position, z));
  const { x, y } = toTileSpace(position, z);
  const getOffsetInTile = (tiles: number) => Math.floor((tiles - Math.floor(tiles)) * TILE_CELLS);
  const cell = getOffsetInTile(y) * TILE_CELLS + getOffsetInTile(x);
  return { heightM: heightsM[cell], riseShare: riseShares[cell] };
}
