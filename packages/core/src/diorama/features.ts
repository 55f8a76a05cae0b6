import type { Building, Water } from '../api/features';
import { roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { getBuildingCentre } from '../terrain/buildings';
import { frameAround } from '../terrain/grid';
import { enclosesOrigin, ringEdgesFrom } from '../terrain/localPlane';
import { rasterizeOutline } from '../terrain/shadows/rasterizeOutline';
import type { Steps } from '../work/steps';
import type { GridMask } from './shadowMasks';

const MAX_BUILDING_COUNT = 2500;
const WATER_FRAME = { widthM: 16_000, cellCount: 512 };
const WATER_VALUE = 255;

/** Those that appear tallest, without one that contains `photographer` and would block every view. */
export function* selectBuildings(photographer: LatLon, buildings: Building[]): Steps<Building[]> {
  const candidates = [];
  for (const [index, building] of buildings.entries()) {
    yield index / buildings.length;
    if (enclosesOrigin(ringEdgesFrom(photographer, building.outline))) continue;
    const distanceM = roughDistanceM(photographer, getBuildingCentre(building));
    candidates.push({ building, slope: building.heightM / distanceM });
  }
  return candidates
    .sort((a, b) => b.slope - a.slope)
    .slice(0, MAX_BUILDING_COUNT)
    .map(({ building }) => building);
}

/** 255 for each cell in a lake or river, and 0 on land and islands. */
export function* rasterizeWater(centre: LatLon, waters: Water[]): Steps<GridMask> {
  const frame = frameAround(centre, WATER_FRAME.widthM, WATER_FRAME.cellCount);
  const values = new Uint8Array(frame.columns * frame.rows);
  const polygons = waters.flatMap((water) => water.polygons);
  for (const [polygonIndex, rings] of polygons.entries()) {
    for (const [ringIndex, ring] of rings.entries()) {
      for (const { column, row } of rasterizeOutline(frame, ring)) {
        values[row * frame.columns + column] = ringIndex === 0 ? WATER_VALUE : 0;
      }
    }
    yield polygonIndex / polygons.length;
  }
  return { frame, values };
}
