import type { Building } from '../api/features';
import { destination } from '../geo/geodesy';
import type { SkyPosition } from '../sky/track';
import { FALL_PER_M2 } from '../terrain/curvature';
import { FEATURE_REACH_M } from '../terrain/featureTiles';
import { cellWidthM, frameAround, type GridFrame } from '../terrain/grid';
import { castShadows } from '../terrain/shadows/castShadows';
import { buildShadowScene, type ShadowScene } from '../terrain/shadows/scene';
import { traceSector } from '../terrain/skyline';
import { runToEnd, type Steps } from '../work/steps';
import type { Ground } from './ground';
import type { Cut } from './orbit';
import { getCutFrame } from './surface';

export const MAX_SHADOW_MASK_COUNT = 4;
const CELL_COUNT = 301;
const BUILDING_FRAME_WIDTH_M = 2 * FEATURE_REACH_M.buildings;
/** A house covers less than two cells of a coarser frame. */
const MAX_BUILDING_CELL_M = 5;
/** On a wider model, a building's shadow is smaller than a pixel. */
const MAX_BUILDING_CUT_RADIUS_M = 2500;
const CASCADE_WIDTHS_M = { near: 8000, middle: 36_000, far: 140_000 };
/** A cascade's centre lies this fraction of its width ahead of the photographer. */
const CASCADE_OFFSET = 0.35;

/** One byte for each cell of `frame`. */
export interface GridMask {
  frame: GridFrame;
  values: Uint8Array;
}

/** The part of the terrain that the lens faces. */
export interface LensSector {
  azimuthDeg: number;
  isTelephoto: boolean;
}

function getBuildingFrame({ eye }: Ground): GridFrame {
  return frameAround(eye, BUILDING_FRAME_WIDTH_M, CELL_COUNT);
}

export function listOrbitShadowFrames(ground: Ground, cut: Cut, hasBuildings: boolean) {
  const frame = getCutFrame(ground.eye, cut, CELL_COUNT);
  const needsBuildingFrame =
    hasBuildings &&
    cellWidthM(frame) > MAX_BUILDING_CELL_M &&
    cut.radiusM <= MAX_BUILDING_CUT_RADIUS_M;
  return needsBuildingFrame ? [getBuildingFrame(ground), frame] : [frame];
}

/** Cascades that widen with distance. A telephoto's middle one is fitted around the skyline. */
export function listLensShadowFrames(ground: Ground, sector: LensSector, hasBuildings: boolean) {
  const { terrain, eye } = ground;
  const { azimuthDeg } = sector;
  const getFrame = (distanceM: number, widthM: number) =>
    frameAround(destination(eye, azimuthDeg, distanceM), widthM, CELL_COUNT);
  const getCascade = (widthM: number) => getFrame(CASCADE_OFFSET * widthM, widthM);

  function getSkylineFrame(): GridFrame {
    const skyline = runToEnd(traceSector(terrain, eye, { azimuthDeg, widthDeg: 1, rayCount: 3 }));
    const skylineM = Math.max(skyline.distanceM[1], CASCADE_WIDTHS_M.near);
    return getFrame(0.85 * skylineM, 0.5 * skylineM);
  }

  return [
    ...(hasBuildings ? [getBuildingFrame(ground)] : []),
    getCascade(CASCADE_WIDTHS_M.near),
    sector.isTelephoto ? getSkylineFrame() : getCascade(CASCADE_WIDTHS_M.middle),
    getCascade(CASCADE_WIDTHS_M.far),
  ];
}

export function* buildShadowScenes(
  { terrain }: Ground,
  frames: GridFrame[],
  buildings: Building[],
): Steps<ShadowScene[]> {
  const scenes: ShadowScene[] = [];
  for (const frame of frames) {
    const resolvesBuildings = cellWidthM(frame) <= MAX_BUILDING_CELL_M;
    scenes.push(yield* buildShadowScene(terrain, frame, resolvesBuildings ? buildings : []));
  }
  return scenes;
}

/** A copy of `scene` in which the cloud top receives the light in place of the ground below it. */
function* raiseToCloudTop(scene: ShadowScene, cloudTopM: number): Steps<ShadowScene> {
  const { columns, rows } = scene.surface;
  const heightsM = scene.surface.heightsM.slice();
  const fallPerCell2 = FALL_PER_M2 * cellWidthM(scene.surface) ** 2;
  const centreColumn = (columns - 1) / 2;
  for (let row = 0; row < rows; row++) {
    const rowTopM = cloudTopM - fallPerCell2 * (row - (rows - 1) / 2) ** 2;
    for (let column = 0, index = row * columns; column < columns; column++, index++) {
      const offset = column - centreColumn;
      const topM = rowTopM - fallPerCell2 * offset * offset;
      if (heightsM[index] < topM) heightsM[index] = topM;
    }
    yield row / rows;
  }
  return { ...scene, surface: { ...scene.surface, heightsM } };
}

/** The light levels of `castShadows`, which also draws the Shadow Map, for each of `scenes`. */
export function* castShadowMasks(
  scenes: ShadowScene[],
  light: SkyPosition,
  cloudTopM: number | null,
): Steps<GridMask[]> {
  const masks: GridMask[] = [];
  for (const scene of scenes) {
    const receiver = cloudTopM === null ? scene : yield* raiseToCloudTop(scene, cloudTopM);
    masks.push({ frame: scene.surface, values: yield* castShadows(receiver, light) });
  }
  return masks;
}
