import {
  createCentredRect,
  getRectCentre,
  type ScreenPoint,
  type ScreenRect,
} from '../ar/overlay/screen';
import { frameSizeMm, type Camera } from '../camera/lens';
import type { Direction, LocalVector } from '../sky/direction';
import { getViewAxes, subtractVectors, toViewSpace, ZERO_VECTOR, type ViewAxes } from './vectors';

const FRAME_MARGIN_PX = 16;
const LENS_DEPTH_RANGE = { nearM: 1, farM: 1_000_000 };

/** A pinhole camera in scene space, which is metres east and north of the photographer, and up. */
export interface SceneCamera extends ViewAxes {
  position: LocalVector;
  focalPx: number;
  /** Where the optical axis meets the screen. */
  principalPoint: ScreenPoint;
  nearM: number;
  farM: number;
}

export function getDepthM(camera: SceneCamera, point: LocalVector): number {
  return toViewSpace(camera, subtractVectors(point, camera.position)).forward;
}

/** The screen distance between two points, if both lay at the depth of `from`. */
export function estimateDistancePx(
  camera: SceneCamera,
  from: LocalVector,
  to: LocalVector,
): number {
  const { right, up } = toViewSpace(camera, subtractVectors(to, from));
  return (Math.hypot(right, up) * camera.focalPx) / getDepthM(camera, from);
}

/** Null if `point` is behind the camera. */
export function projectPoint(camera: SceneCamera, point: LocalVector): ScreenPoint | null {
  const { right, up, forward } = toViewSpace(camera, subtractVectors(point, camera.position));
  if (forward <= 0) return null;
  return {
    x: camera.principalPoint.x + (camera.focalPx * right) / forward,
    y: camera.principalPoint.y - (camera.focalPx * up) / forward,
  };
}

/** The largest rectangle with the sensor's aspect ratio that fits inside `viewport`. */
export function getLensFrame(camera: Camera, viewport: ScreenRect): ScreenRect {
  const { widthMm, heightMm } = frameSizeMm(camera);
  const pxPerMm = Math.min(
    (viewport.width - 2 * FRAME_MARGIN_PX) / widthMm,
    (viewport.height - 2 * FRAME_MARGIN_PX) / heightMm,
  );
  const size = { width: widthMm * pxPerMm, height: heightMm * pxPerMm };
  return createCentredRect(getRectCentre(viewport), size);
}

/** The photographer's own view, scaled so that the sensor covers `frame`. */
export function createLensCamera(camera: Camera, aim: Direction, frame: ScreenRect): SceneCamera {
  return {
    ...getViewAxes(aim),
    ...LENS_DEPTH_RANGE,
    position: ZERO_VECTOR,
    focalPx: (frame.width * camera.focalMm) / frameSizeMm(camera).widthMm,
    principalPoint: getRectCentre(frame),
  };
}
