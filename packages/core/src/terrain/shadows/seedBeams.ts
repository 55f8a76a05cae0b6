import { RAD_PER_DEG } from '../../math/angles';
import { mix } from '../../math/scalar';
import type { Direction } from '../../sky/direction';
import type { Steps } from '../../work/steps';
import { HORIZON_REACH_M } from '../blocks';
import { FALL_PER_M2 } from '../curvature';
import { cellWidthM, positionOf } from '../grid';
import { raysFrom, type SightRay } from '../ray';
import type { ShadowScene } from './scene';
import type { SweepPlan } from './sweepPlan';

/** Every nth beam is traced and the rest interpolated: outside terrain is coarser than the view. */
const TRACED_BEAM_INTERVAL = 6;
const LOWEST_GROUND_M = -500;

/** The height, in the scene's tangent plane, of the lowest sunbeam that passes over a cell. */
function traceShadowHeightM({ terrain, surface }: ShadowScene, sun: Direction, index: number) {
  const { columns, rows } = surface;
  const cellM = cellWidthM(surface);
  const point = { column: index % columns, row: Math.floor(index / columns) };
  const eastM = (point.column - (columns - 1) / 2) * cellM;
  const northM = ((rows - 1) / 2 - point.row) * cellM;
  const azimuthRad = sun.azimuthDeg * RAD_PER_DEG;
  const sunwardM = eastM * Math.sin(azimuthRad) + northM * Math.cos(azimuthRad);

  // The sun stands higher over ground that lies toward it.
  const slope = Math.tan(sun.elevationDeg * RAD_PER_DEG) + 2 * FALL_PER_M2 * sunwardM;
  // A beam from below the horizontal must also clear sea level at its lowest point.
  const heightM = slope < 0 ? slope ** 2 / (4 * FALL_PER_M2) : LOWEST_GROUND_M;
  const ray: SightRay = { heightM, slope, fallPerM2: FALL_PER_M2, adjusts: 'height', touchM: 0 };
  raysFrom(terrain, positionOf(surface, point))(ray, sun.azimuthDeg, cellM, HORIZON_REACH_M);
  return ray.heightM - FALL_PER_M2 * (eastM ** 2 + northM ** 2);
}

/**
 * The shadow height of each sunbeam as it enters the grid, extrapolated back to line 0. Beams that
 * enter through the side edge come first, then one beam for each cell of line 0.
 */
export function* seedBeams(scene: ShadowScene, sun: Direction, plan: SweepPlan): Steps<number[]> {
  const { firstIndex, lineCount, lineStride, cellsPerLine, cellStride, drift, dropM } = plan;
  const sideBeamCount = Math.floor((lineCount - 1) * drift);
  const lastBeam = sideBeamCount + cellsPerLine - 1;

  function traceBeamM(beam: number): number {
    const cell = beam - sideBeamCount;
    if (cell >= 0) return traceShadowHeightM(scene, sun, firstIndex + cell * cellStride);
    const line = Math.round(-cell / drift);
    return traceShadowHeightM(scene, sun, firstIndex + line * lineStride) + line * dropM;
  }

  const beamsM = [traceBeamM(0)];
  for (let from = 0; from < lastBeam; from = beamsM.length - 1) {
    // Interpolating across the corner would overestimate the heights there.
    const edgeEnd = from < sideBeamCount ? sideBeamCount : lastBeam;
    const to = Math.min(edgeEnd, from + TRACED_BEAM_INTERVAL);
    const toM = traceBeamM(to);
    for (let beam = from + 1; beam <= to; beam++) {
      beamsM.push(mix(beamsM[from], toM, (beam - from) / (to - from)));
    }
    yield from / lastBeam;
  }
  return beamsM;
}
