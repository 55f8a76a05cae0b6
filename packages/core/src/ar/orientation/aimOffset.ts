import { DEG_PER_RAD, RAD_PER_DEG, wrapAzimuthDeg, wrapSignedDeg } from '../../math/angles';
import { clamp } from '../../math/scalar';
import type { Direction } from '../../sky/direction';
import { rotatePoint, type ScreenPoint } from '../overlay/screen';
import { getCameraAxes, rotateAzimuth, type Attitude, type CameraPose } from './attitude';
import { composeRotations, createRotation, type Axis } from './quaternion';

/** Tilt comes from gravity, so its error is small. */
const MAX_ELEVATION_CORRECTION_DEG = 10;
/** The cosine of the elevation (about 73°) above which the azimuth is ill-conditioned. */
const POLAR_CAP_COSINE = 0.3;

/** A change of the camera's direction. */
export interface AimOffset {
  azimuthDeg: number;
  elevationDeg: number;
}

export const ZERO_OFFSET: AimOffset = { azimuthDeg: 0, elevationDeg: 0 };

/** The offset that moves the centre of the overlay by `drag` on the screen. */
export function convertDragToOffset(
  drag: ScreenPoint,
  pose: CameraPose,
  focalPx: number,
): AimOffset {
  const levelDrag = rotatePoint(drag, pose.rollDeg);
  const degPerPx = DEG_PER_RAD / focalPx;
  const azimuthScale = Math.max(POLAR_CAP_COSINE, Math.cos(pose.elevationDeg * RAD_PER_DEG));
  return {
    azimuthDeg: (-levelDrag.x * degPerPx) / azimuthScale,
    elevationDeg: levelDrag.y * degPerPx,
  };
}

/** Stops at the zenith and the nadir. */
export function offsetDirection(direction: Direction, offset: AimOffset): Direction {
  return {
    azimuthDeg: wrapAzimuthDeg(direction.azimuthDeg + offset.azimuthDeg),
    elevationDeg: clamp(direction.elevationDeg + offset.elevationDeg, -90, 90),
  };
}

export function adjustCorrection(correction: AimOffset, offset: AimOffset): AimOffset {
  const elevationDeg = correction.elevationDeg + offset.elevationDeg;
  return {
    azimuthDeg: wrapSignedDeg(correction.azimuthDeg + offset.azimuthDeg),
    elevationDeg: clamp(elevationDeg, -MAX_ELEVATION_CORRECTION_DEG, MAX_ELEVATION_CORRECTION_DEG),
  };
}

/** The elevation part fades out toward the zenith, where its axis of rotation is undefined. */
export function applyCorrection(attitude: Attitude, correction: AimOffset): Attitude {
  const { east, north } = getCameraAxes(attitude).forward;
  const azimuthRad = Math.atan2(east, north);
  const tiltAxis: Axis = [Math.cos(azimuthRad), -Math.sin(azimuthRad), 0];
  const tiltWeight = Math.min(1, Math.hypot(east, north) / POLAR_CAP_COSINE);
  const tilt = createRotation(tiltAxis, correction.elevationDeg * tiltWeight);
  return rotateAzimuth(composeRotations(tilt, attitude), correction.azimuthDeg);
}
