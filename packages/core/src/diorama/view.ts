import { convertDragToOffset, offsetDirection } from '../ar/orientation/aimOffset';
import type { ScreenPoint } from '../ar/overlay/screen';
import { MAX_FOCAL_MM, MIN_FOCAL_MM, type Camera } from '../camera/lens';
import { clamp } from '../math/scalar';
import type { Body } from '../sky/bodies';
import type { Direction } from '../sky/direction';
import { clampOrbit, type Orbit } from './orbit';

const ORBIT_DEG_PER_PX = { azimuth: 0.4, pitch: 0.25 };

export const AIM_TARGETS = ['sun', 'moon', 'subject'] as const;
export type AimTarget = (typeof AIM_TARGETS)[number];

/** The state of both views. Each keeps its own while the other is shown. */
export interface DioramaView {
  mode: 'orbit' | 'lens';
  orbit: Orbit;
  camera: Camera;
  /** A fixed direction, or a target that the lens follows. */
  aim: Direction | AimTarget;
  /** The body that the shot is about. */
  body: Body | null;
}

export function dragOrbit(view: DioramaView, drag: ScreenPoint): DioramaView {
  const orbit = clampOrbit({
    ...view.orbit,
    azimuthDeg: view.orbit.azimuthDeg + drag.x * ORBIT_DEG_PER_PX.azimuth,
    pitchDeg: view.orbit.pitchDeg + drag.y * ORBIT_DEG_PER_PX.pitch,
  });
  return { ...view, orbit };
}

/** Moves the picture by `drag`. A lens that follows a target leaves it at `targetDirection`. */
export function dragLens(
  view: DioramaView,
  drag: ScreenPoint,
  targetDirection: Direction,
  focalPx: number,
): DioramaView {
  const direction = typeof view.aim === 'string' ? targetDirection : view.aim;
  const offset = convertDragToOffset(drag, { ...direction, rollDeg: 0 }, focalPx);
  return { ...view, aim: offsetDirection(direction, offset) };
}

/** Magnifies by `factor`: the model covers less ground, or the lens gets longer. */
export function zoomView(view: DioramaView, factor: number): DioramaView {
  const { mode, orbit, camera } = view;
  if (mode === 'orbit') {
    return { ...view, orbit: clampOrbit({ ...orbit, diameterM: orbit.diameterM / factor }) };
  }
  const focalMm = clamp(camera.focalMm * factor, MIN_FOCAL_MM, MAX_FOCAL_MM);
  return { ...view, camera: { ...camera, focalMm } };
}

export function roundFocalLength(view: DioramaView): DioramaView {
  return { ...view, camera: { ...view.camera, focalMm: Math.round(view.camera.focalMm) } };
}

export function followTarget(view: DioramaView, target: AimTarget): DioramaView {
  return { ...view, aim: target, body: target === 'subject' ? view.body : target };
}

/** Turns the model toward the sun at `azimuthDeg`, and follows the sun with the longest lens. */
export function frameEclipse(view: DioramaView, azimuthDeg: number): DioramaView {
  return {
    ...followTarget(view, 'sun'),
    orbit: { ...view.orbit, azimuthDeg },
    camera: { ...view.camera, focalMm: MAX_FOCAL_MM },
  };
}
