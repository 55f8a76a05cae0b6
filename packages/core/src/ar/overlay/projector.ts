import type { LocalVector } from '../../sky/direction';
import { getCameraAxes, type Attitude } from '../orientation/attitude';
import type { ScreenPoint } from './screen';
import type { Viewport } from './viewport';

/** The near clipping plane, for vectors of about unit length. */
export const NEAR_DEPTH = 0.02;

/** A vector in the camera's axes: `x` right, `y` down and `depth` along the optical axis. */
export interface CameraVector {
  x: number;
  y: number;
  depth: number;
}

/** A pinhole camera at one attitude. */
export interface Projector {
  transformVector(vector: LocalVector): CameraVector;
  /** `vector.depth` must be positive. */
  projectCameraVector(vector: CameraVector): ScreenPoint;
  /** Null behind the near plane. The point can lie outside the viewport. */
  projectVector(vector: LocalVector): ScreenPoint | null;
  /** Whether a cone about the unit vector `axis` can reach into the viewport. */
  isConeVisible(axis: LocalVector, halfAngleSine: number): boolean;
}

export function createProjector(
  attitude: Attitude,
  { width, height, focalPx }: Pick<Viewport, 'width' | 'height' | 'focalPx'>,
): Projector {
  const { right, top, forward } = getCameraAxes(attitude);
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  const sideEdgeDistancePx = Math.hypot(halfWidth, focalPx);
  const topEdgeDistancePx = Math.hypot(halfHeight, focalPx);

  function transformVector({ east, north, up }: LocalVector): CameraVector {
    return {
      x: east * right.east + north * right.north + up * right.up,
      y: -(east * top.east + north * top.north + up * top.up),
      depth: east * forward.east + north * forward.north + up * forward.up,
    };
  }

  function projectCameraVector({ x, y, depth }: CameraVector): ScreenPoint {
    return { x: halfWidth + (focalPx * x) / depth, y: halfHeight + (focalPx * y) / depth };
  }

  function projectVector(vector: LocalVector): ScreenPoint | null {
    const cameraVector = transformVector(vector);
    return cameraVector.depth < NEAR_DEPTH ? null : projectCameraVector(cameraVector);
  }

  function isConeVisible(axis: LocalVector, halfAngleSine: number): boolean {
    const { x, y, depth } = transformVector(axis);
    // Each quotient is the sine of the angle by which the axis lies outside a frustum plane.
    return (
      (Math.abs(x) * focalPx - depth * halfWidth) / sideEdgeDistancePx < halfAngleSine &&
      (Math.abs(y) * focalPx - depth * halfHeight) / topEdgeDistancePx < halfAngleSine
    );
  }

  return { transformVector, projectCameraVector, projectVector, isConeVisible };
}
