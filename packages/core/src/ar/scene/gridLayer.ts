import { DEG_PER_RAD, RAD_PER_DEG } from '../../math/angles';
import { unitVectorOf, type Direction } from '../../sky/direction';
import type { LabelAnchor, Scene } from './scene';
import { createLineShape, sampleRange } from './shapes';

const CIRCLE_STEP_DEG = 5;
const SEGMENTS_PER_CHUNK = 6;

export const COMPASS_LABELS = sampleRange(0, 315, 45).map((azimuthDeg) => ({
  id: `compass-${azimuthDeg}`,
  azimuthDeg,
  vector: unitVectorOf({ azimuthDeg, elevationDeg: 0 }),
  sides: ['below', 'above'] as const,
  gapPx: 6,
}));

export const ELEVATION_CIRCLES = [10, 20, 30, 40, 50, 60, 70, 80].map((elevationDeg) => ({
  id: `elevation-${elevationDeg}`,
  elevationDeg,
}));

function sampleCircle(elevationDeg: number) {
  return sampleRange(0, 360, CIRCLE_STEP_DEG).map((azimuthDeg) =>
    unitVectorOf({ azimuthDeg, elevationDeg }),
  );
}

/** The level horizon with its compass points, and the circles of equal elevation. */
export function createGridLayer(): Pick<Scene, 'shapes' | 'labels'> {
  const circles = ELEVATION_CIRCLES.map(({ elevationDeg }) => sampleCircle(elevationDeg));
  return {
    shapes: {
      horizon: createLineShape([sampleCircle(0)], SEGMENTS_PER_CHUNK),
      elevationGrid: createLineShape(circles, SEGMENTS_PER_CHUNK),
    },
    labels: COMPASS_LABELS,
  };
}

/**
 * Anchors where each elevation circle crosses the image column `x / depth = columnTangent` of a
 * level camera that points at `aim`. A circle that does not reach the column gets none.
 */
export function getElevationLabels(aim: Direction, columnTangent: number): LabelAnchor[] {
  const tiltRad = aim.elevationDeg * RAD_PER_DEG;
  const phaseRad = Math.atan(columnTangent * Math.cos(tiltRad));
  const gain = columnTangent * Math.sin(tiltRad) * Math.cos(phaseRad);
  return ELEVATION_CIRCLES.flatMap(({ id, elevationDeg }) => {
    const sine = gain * Math.tan(elevationDeg * RAD_PER_DEG);
    if (Math.abs(sine) > 1) return [];
    const azimuthDeg = aim.azimuthDeg + (phaseRad + Math.asin(sine)) * DEG_PER_RAD;
    return { id, vector: unitVectorOf({ azimuthDeg, elevationDeg }), sides: ['left'], gapPx: 0 };
  });
}
