import type { Direction } from '../../sky/direction';
import type { SkyPosition } from '../../sky/track';
import { portion } from '../../work/portion';
import type { Steps } from '../../work/steps';
import { RECEIVER_HEIGHT_M, type ShadowScene } from './scene';
import { seedBeams } from './seedBeams';
import { planSweep, type SweepPlan } from './sweepPlan';

/** 0 is full shade. 1 and 2 are shaded cells close to a shadow's edge, for anti-aliasing. */
export const SUNLIT_LEVEL = 3;
/** Below this the sun reaches no ground on Earth within a view. */
const MIN_SUN_ELEVATION_DEG = -5;
/** The least shadow depth of one edge level, as a share of the distance between lines. */
const MIN_EDGE_DEPTH_SHARE = 0.1;
const LINES_PER_STEP = 32;

type SunDisc = Pick<SkyPosition, 'azimuthDeg' | 'elevationDeg' | 'diameterDeg'>;

/**
 * Compares each cell of a line with the two beams beside it, then lifts those beams over the line.
 * Beams are never resampled, so a summit's shadow stays sharp however far it falls.
 */
function sweepLine(
  heightsM: Float32Array,
  beamsM: number[],
  levels: Uint8Array,
  plan: SweepPlan,
  line: number,
): void {
  const { cellsPerLine, cellStride, stepM, dropM } = plan;
  const edgeDepthM = Math.max(stepM * MIN_EDGE_DEPTH_SHARE, dropM / SUNLIT_LEVEL);
  const receiverM = RECEIVER_HEIGHT_M;
  // Raising the line is equivalent to lowering every beam, and costs no writes.
  const liftM = line * dropM;
  const shift = Math.floor(line * plan.drift);
  const fraction = line * plan.drift - shift;
  const firstBeam = beamsM.length - cellsPerLine - shift;
  const lastBeam = firstBeam + cellsPerLine - 1;

  let index = plan.firstIndex + line * plan.lineStride;
  let cellM = heightsM[index] + liftM;
  let previousBeamM = beamsM[firstBeam];
  for (let beam = firstBeam; beam < lastBeam; beam++) {
    const beamM = beamsM[beam];
    const depthM = beamM + (previousBeamM - beamM) * fraction - cellM - receiverM;
    if (depthM < 0) levels[index] = SUNLIT_LEVEL;
    else if (depthM < 2 * edgeDepthM) levels[index] = depthM < edgeDepthM ? 2 : 1;

    index += cellStride;
    const nextCellM = heightsM[index] + liftM;
    const underBeamM = cellM + (nextCellM - cellM) * fraction;
    if (underBeamM > beamM) beamsM[beam] = underBeamM;
    previousBeamM = beamM;
    cellM = nextCellM;
  }
  // The last cell has no beam beyond it.
  levels[index] = levels[index - cellStride];
}

/** A light level for each cell. A cell is sunlit once the sun's upper limb shows from it. */
export function* castShadows(scene: ShadowScene, sun: SunDisc): Steps<Uint8Array> {
  const { heightsM } = scene.surface;
  const levels = new Uint8Array(heightsM.length);
  if (sun.elevationDeg < MIN_SUN_ELEVATION_DEG) return levels;

  const upperLimb: Direction = {
    azimuthDeg: sun.azimuthDeg,
    // The tangent is infinite at the zenith and changes sign past it.
    elevationDeg: Math.min(89, sun.elevationDeg + sun.diameterDeg / 2),
  };
  const plan = planSweep(scene.surface, upperLimb);
  const beamsM = yield* portion(seedBeams(scene, upperLimb, plan), 0, 0.3);
  for (let line = 0; line < plan.lineCount; line++) {
    sweepLine(heightsM, beamsM, levels, plan, line);
    if (line % LINES_PER_STEP === 0) yield 0.3 + (0.7 * line) / plan.lineCount;
  }
  return levels;
}
