import { z } from 'zod';
import type { ScreenRect } from '../ar/overlay/screen';
import type { Course } from '../geo/geodesy';
import { RAD_PER_DEG, wrapAzimuthDeg } from '../math/angles';
import { clamp } from '../math/scalar';
import { unitVectorOf, type LocalVector } from '../sky/direction';
import type { SceneCamera } from './sceneCamera';
import { addScaled, getViewAxes, scaleVector } from './vectors';

const MIN_PITCH_DEG = 10;
const MAX_PITCH_DEG = 85;
const MIN_DIAMETER_M = 400;
const MAX_DIAMETER_M = 120_000;
const DEFAULT_PITCH_DEG = 29;
const DEFAULT_DIAMETER_M = 10_000;
/** The photographer stays within this fraction of the radius from the cut's centre. */
const MAX_ECCENTRICITY = 0.6;

// These three are in radii of the cut.
export const PLINTH_DEPTH = 0.11;
export const COMPASS_RADIUS = 1.11;
const CAMERA_DISTANCE = 7;

const MAX_RADIUS_PER_WIDTH = 0.425;
/** The model and the sun's path above it are this many radii high on screen. */
const PICTURE_HEIGHT = 2.45;
const COMPASS_LABEL_PX = 26;

export const orbitSchema = z.object({
  /** The direction in which the viewer faces. */
  azimuthDeg: z.number().min(0).max(360),
  /** How steeply the viewer looks down. */
  pitchDeg: z.number().min(MIN_PITCH_DEG).max(MAX_PITCH_DEG),
  diameterM: z.number().min(MIN_DIAMETER_M).max(MAX_DIAMETER_M),
});
export type Orbit = z.infer<typeof orbitSchema>;

/** The circle of terrain that the model shows. The course leads from the photographer to its centre. */
export interface Cut extends Course {
  radiusM: number;
}

export function clampOrbit({ azimuthDeg, pitchDeg, diameterM }: Orbit): Orbit {
  return {
    azimuthDeg: wrapAzimuthDeg(azimuthDeg),
    pitchDeg: clamp(pitchDeg, MIN_PITCH_DEG, MAX_PITCH_DEG),
    diameterM: clamp(diameterM, MIN_DIAMETER_M, MAX_DIAMETER_M),
  };
}

/** Faces `azimuthDeg`, with a model just wide enough for the photographer and the subject. */
export function createOrbit(azimuthDeg: number, subjectCourse: Course | null): Orbit {
  const diameterM = subjectCourse ? subjectCourse.distanceM / MAX_ECCENTRICITY : DEFAULT_DIAMETER_M;
  return clampOrbit({ azimuthDeg, pitchDeg: DEFAULT_PITCH_DEG, diameterM });
}

/** Centred between the photographer and the subject, as far as it still contains the photographer. */
export function getCut(diameterM: number, subjectCourse: Course | null): Cut {
  const radiusM = diameterM / 2;
  const { azimuthDeg = 0, distanceM = 0 } = subjectCourse ?? {};
  return { radiusM, azimuthDeg, distanceM: Math.min(distanceM / 2, radiusM * MAX_ECCENTRICITY) };
}

export function getCutCentre({ azimuthDeg, distanceM }: Cut): LocalVector {
  return scaleVector(unitVectorOf({ azimuthDeg, elevationDeg: 0 }), distanceM);
}

/** How far below the cut's centre the compass ring's near edge appears, in radii. */
function getFootOffset(pitchDeg: number): number {
  const sine = Math.sin(pitchDeg * RAD_PER_DEG);
  const cosine = Math.cos(pitchDeg * RAD_PER_DEG);
  const magnification = CAMERA_DISTANCE / (CAMERA_DISTANCE - COMPASS_RADIUS * cosine);
  return (COMPASS_RADIUS * sine + PLINTH_DEPTH * cosine) * magnification;
}

/** Puts the model at the bottom of `viewport`, which leaves the top for the sky. */
export function createOrbitCamera(orbit: Orbit, cut: Cut, viewport: ScreenRect): SceneCamera {
  const axes = getViewAxes({ azimuthDeg: orbit.azimuthDeg, elevationDeg: -orbit.pitchDeg });
  const usableHeight = viewport.height - COMPASS_LABEL_PX;
  const radiusPx = Math.min(viewport.width * MAX_RADIUS_PER_WIDTH, usableHeight / PICTURE_HEIGHT);
  return {
    ...axes,
    position: addScaled(getCutCentre(cut), axes.forward, -CAMERA_DISTANCE * cut.radiusM),
    focalPx: CAMERA_DISTANCE * radiusPx,
    principalPoint: {
      x: viewport.x + viewport.width / 2,
      y: viewport.y + usableHeight - radiusPx * getFootOffset(orbit.pitchDeg),
    },
    nearM: cut.radiusM,
    farM: 4 * CAMERA_DISTANCE * cut.radiusM,
  };
}
