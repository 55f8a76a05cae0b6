import { fromTileSpace, type TileId } from '@fellglow/core/geo/tiles';
import { contours } from 'd3-contour';
import { getDemoWeight } from '../land/demoTerrain';
import { getTilePosition, TILE_CELLS, type LandTile } from '../land/landTile';
import { memoizeByTile } from '../land/memoizeByTile';
import { waterBodiesIn } from '../land/waterBodies';
import { createMultipolygon, createWay, type Element } from './elements';

/** Roads skirt the shores and valley floors; trails run high along the slopes. */
const ROUTES = [
  { highway: 'secondary', riseShare: 0.012 },
  { highway: 'path', riseShare: 0.6 },
];
const MIN_LOOP_CELLS = 160;
const CELLS_PER_POINT = 3;

export const mappedWater = memoizeByTile(16, async (tile: TileId): Promise<Element[]> =>
  (await waterBodiesIn(tile)).flatMap(({ levelM, rings }) => {
    const lines = rings.map((ring) => ring.map(({ x, y }) => fromTileSpace(x, y, 0)));
    if (levelM === 0) return lines.map((line) => createWay(line, { natural: 'coastline' }));
    const [{ lat, lon }] = lines[0];
    return getDemoWeight(lat, lon) === 1
      ? []
      : createMultipolygon(lines, { natural: 'water', water: 'lake' });
  }),
);

/** A contour is closed along the edge of its tile, and of the demo region, where no road runs. */
function findOpenSegments(tile: TileId, ring: number[][]): number[][][] {
  const stretches: number[][][] = [[]];
  for (const [column, row] of ring) {
    const { lat, lon } = getTilePosition(tile, column, row);
    const isInside =
      column % TILE_CELLS > 0 && row % TILE_CELLS > 0 && getDemoWeight(lat, lon) === 0;
    if (isInside) stretches[stretches.length - 1].push([column, row]);
    else stretches.push([]);
  }
  const isSmallLoop = stretches.length === 1 && ring.length < MIN_LOOP_CELLS;
  return isSmallLoop ? [] : stretches.filter((stretch) => stretch.length > CELLS_PER_POINT);
}

export function generateRoutes({ id, riseShares }: LandTile): Element[] {
  const tracer = contours().size([TILE_CELLS, TILE_CELLS]);
  const values = Array.from(riseShares);
  return ROUTES.flatMap(({ highway, riseShare }) =>
    tracer
      .contour(values, riseShare)
      .coordinates.flat()
      .flatMap((ring) => findOpenSegments(id, ring))
      .map((line) =>
        line.filter((_, index) => index % CELLS_PER_POINT === 0 || index === line.length - 1),
      )
      .map((line) =>
        createWay(
          line.map(([column, row]) => getTilePosition(id, column, row)),
          { highway },
        ),
      ),
  );
}
