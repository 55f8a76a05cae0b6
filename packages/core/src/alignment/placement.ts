import type { Direction } from '../sky/direction';
import { createAzimuthRange, createElevationRange, type SkyBox } from './skyBox';

/** Where the disc sits: resting on the subject's top, or centred behind it. */
export const PLACEMENTS = ['onTop', 'behind'] as const;
export type Placement = (typeof PLACEMENTS)[number];

/** Within these, a 600 mm full-frame picture centred on the subject still holds the disc. */
export const DEFAULT_AZIMUTH_TOLERANCE_DEG = 1.5;
export const DEFAULT_ELEVATION_TOLERANCE_DEG = 0.75;

/** The apparent radii of sun and moon both stay within 0.02° of this. */
const DISC_RADIUS_DEG = 0.263;

/** The elevation of the disc's centre, for a subject whose top appears at `topDeg`. */
export function getDiscElevationDeg(topDeg: number, placement: Placement): number {
  return placement === 'onTop' ? topDeg + DISC_RADIUS_DEG : topDeg;
}

/** The box with the default tolerances, for a subject whose top appears at `top`. */
export function createSubjectBox(top: Direction, placement: Placement): SkyBox {
  const discDeg = getDiscElevationDeg(top.elevationDeg, placement);
  return {
    ...createAzimuthRange(top.azimuthDeg, DEFAULT_AZIMUTH_TOLERANCE_DEG),
    ...createElevationRange(discDeg, DEFAULT_ELEVATION_TOLERANCE_DEG),
  };
}
