import { DEG_PER_RAD, wrapAzimuthDeg } from '../../math/angles';
import type { Direction, LocalVector } from '../../sky/direction';
import {
  composeRotations,
  createRotation,
  interpolateRotation,
  X_AXIS,
  Z_AXIS,
  type Quaternion,
} from './quaternion';

const SMOOTHING_TIME_CONSTANT_MS = 150;
/** A forward axis with a smaller horizontal component is vertical, and has no azimuth. */
const MIN_HORIZONTAL_COMPONENT = 1e-6;

/**
 * The rotation from device axes (x right, y to the top edge, z out of the screen) to world axes
 * (x east, y north, z up). The back camera looks along the device's -z.
 */
export type Attitude = Quaternion;

/** The direction of the optical axis, and the rotation about it. */
export interface CameraPose extends Direction {
  /** Clockwise as the user sees it. 0 is upright portrait. */
  rollDeg: number;
}

/** Unit vectors along the screen's right, the screen's top and the optical axis. */
export interface CameraAxes {
  right: LocalVector;
  top: LocalVector;
  forward: LocalVector;
}

export function createAttitude({ azimuthDeg, elevationDeg, rollDeg }: CameraPose): Attitude {
  return composeRotations(
    createRotation(Z_AXIS, -azimuthDeg),
    createRotation(X_AXIS, 90 + elevationDeg),
    createRotation(Z_AXIS, -rollDeg),
  );
}

export function getCameraAxes({ x, y, z, w }: Attitude): CameraAxes {
  return {
    right: { east: 1 - 2 * (y * y + z * z), north: 2 * (x * y + z * w), up: 2 * (x * z - y * w) },
    top: { east: 2 * (x * y - z * w), north: 1 - 2 * (x * x + z * z), up: 2 * (y * z + x * w) },
    forward: {
      east: -2 * (x * z + y * w),
      north: 2 * (x * w - y * z),
      up: 2 * (x * x + y * y) - 1,
    },
  };
}

/** At the zenith and the nadir, where azimuth and roll are the same rotation, `rollDeg` is 0. */
export function getCameraPose(attitude: Attitude): CameraPose {
  const { right, top, forward } = getCameraAxes(attitude);
  const horizontalComponent = Math.hypot(forward.east, forward.north);
  const isVertical = horizontalComponent < MIN_HORIZONTAL_COMPONENT;
  const azimuthRad = isVertical
    ? Math.atan2(-right.north, right.east)
    : Math.atan2(forward.east, forward.north);
  return {
    azimuthDeg: wrapAzimuthDeg(azimuthRad * DEG_PER_RAD),
    elevationDeg: Math.atan2(forward.up, horizontalComponent) * DEG_PER_RAD,
    rollDeg: isVertical ? 0 : Math.atan2(-right.up, top.up) * DEG_PER_RAD,
  };
}

/** Rotates about the vertical, so that the azimuth increases by `angleDeg`. */
export function rotateAzimuth(attitude: Attitude, angleDeg: number): Attitude {
  return composeRotations(createRotation(Z_AXIS, -angleDeg), attitude);
}

/** One step of a low-pass filter. A rotation has no discontinuity at north or at the zenith. */
export function smoothAttitude(current: Attitude, target: Attitude, elapsedMs: number): Attitude {
  return interpolateRotation(
    current,
    target,
    1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS),
  );
}
