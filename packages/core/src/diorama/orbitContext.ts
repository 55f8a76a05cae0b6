import type { ScreenRect } from '../ar/overlay/screen';
import type { Direction, LocalVector } from '../sky/direction';
import type { TimeSpan } from '../time/zoned';
import { createOrbitCamera, type Cut, type Orbit } from './orbit';
import type { PictureInputs } from './picture';
import type { SceneCamera } from './sceneCamera';
import { createDomeProjector } from './skyDome';
import { toScenePoint } from './surface';

export interface OrbitView {
  orbit: Orbit;
  cut: Cut;
  viewport: ScreenRect;
  zone: string;
  /** The eclipse in progress, from first to fourth contact. */
  eclipseSpan: TimeSpan | null;
}

export interface OrbitContext extends PictureInputs, OrbitView {
  camera: SceneCamera;
  /** The photographer's lens, in scene space. */
  eye: LocalVector;
  toDome(direction: Direction): LocalVector;
}

export function createOrbitContext(inputs: PictureInputs, view: OrbitView): OrbitContext {
  const { surface } = inputs;
  const { ground, heightScale } = surface;
  const { orbit, cut, viewport } = view;
  const eye = toScenePoint(surface, {
    azimuthDeg: 0,
    distanceM: 0,
    altitudeM: ground.eye.altitudeM,
  });
  const toDome = createDomeProjector({ cut, viewAzimuthDeg: orbit.azimuthDeg, eye, heightScale });
  return { ...inputs, ...view, camera: createOrbitCamera(orbit, cut, viewport), eye, toDome };
}
