import type { Endpoint } from '../alignment/shot';
import type { PointInAir } from '../alignment/sight';
import { HORIZON_REACH_M } from '../terrain/blocks';
import { frameAround, unknownGrid, type HeightGrid } from '../terrain/grid';
import { eyeAt } from '../terrain/skyline';
import { layerOfGrid, resample, terrainOfLayers, type Terrain } from '../terrain/terrain';
import { runToEnd } from '../work/steps';

/** Level ground has no position of its own, and this one is valid even for a place at a pole. */
const LEVEL_ORIGIN = { lat: 0, lon: 0 };
const LEVEL_CELL_COUNT = 65;
const REGION_WIDTH_M = 60_000;
const REGION_CELL_COUNT = 48;

export interface HeightRange {
  minM: number;
  maxM: number;
}

/** The terrain of a scene, and the photographer's lens in it. */
export interface Ground {
  terrain: Terrain;
  eye: PointInAir;
  /** True if the height at the photographer is unknown, so that `terrain` is a level plain. */
  isLevel: boolean;
  /** The heights of the surrounding region, which the ground's colours span. */
  regionRange: HeightRange;
}

/** Ignores unknown cells. */
export function findHeightRange({ heightsM }: HeightGrid): HeightRange {
  let minM = Infinity;
  let maxM = -Infinity;
  for (let index = 0; index < heightsM.length; index++) {
    if (heightsM[index] < minM) minM = heightsM[index];
    if (heightsM[index] > maxM) maxM = heightsM[index];
  }
  return { minM, maxM };
}

function createLevelGround({ elevationM, heightM }: Endpoint): Ground {
  const groundM = elevationM ?? 0;
  const grid = unknownGrid(frameAround(LEVEL_ORIGIN, 2 * HORIZON_REACH_M, LEVEL_CELL_COUNT));
  grid.heightsM.fill(groundM);
  return {
    terrain: terrainOfLayers([runToEnd(layerOfGrid(grid))]),
    eye: { ...LEVEL_ORIGIN, altitudeM: groundM + heightM },
    isLevel: true,
    regionRange: { minM: groundM, maxM: groundM },
  };
}

export function createGround(terrain: Terrain | null, photographer: Endpoint): Ground {
  const eye = terrain && eyeAt(terrain, photographer, photographer.heightM);
  if (!terrain || !eye) return createLevelGround(photographer);
  const region = runToEnd(resample(terrain, frameAround(eye, REGION_WIDTH_M, REGION_CELL_COUNT)));
  return { terrain, eye, isLevel: false, regionRange: findHeightRange(region) };
}
