import { DEG_PER_RAD } from '../../math/angles';
import type { Attitude } from './attitude';
import { composeRotations, createRotation, X_AXIS, Y_AXIS, Z_AXIS } from './quaternion';

/** Intrinsic rotations about the device's z, then x, then y axis. */
export interface EulerAngles {
  alpha: number;
  beta: number;
  gamma: number;
}

/** A `DeviceOrientationEvent`: degrees, in a frame whose y axis points north. */
export function convertBrowserAngles({ alpha, beta, gamma }: EulerAngles): Attitude {
  return composeRotations(
    createRotation(Z_AXIS, alpha),
    createRotation(X_AXIS, beta),
    createRotation(Y_AXIS, gamma),
  );
}

/**
 * expo-sensors negates the azimuth and pitch of `SensorManager.getOrientation`, which gives the
 * browser's angles in radians (DeviceMotionModule.kt).
 */
export function convertAndroidAngles({ alpha, beta, gamma }: EulerAngles): Attitude {
  return convertBrowserAngles({
    alpha: alpha * DEG_PER_RAD,
    beta: beta * DEG_PER_RAD,
    gamma: gamma * DEG_PER_RAD,
  });
}

/**
 * Core Motion's yaw, pitch and roll in radians. expo-sensors selects `xMagneticNorthZVertical`
 * (SensorsUtils.swift), whose x axis points north instead of east.
 */
export function convertIosAngles({ alpha, beta, gamma }: EulerAngles): Attitude {
  return convertAndroidAngles({ alpha: alpha + Math.PI / 2, beta, gamma });
}
