import { createCentredRect, type ScreenPoint, type ScreenRect } from '../ar/overlay/screen';
import type { Body } from '../sky/bodies';
import type { LocalVector } from '../sky/direction';
import type { EclipseMoment } from '../sky/eclipses';
import type { SkyPosition, Track } from '../sky/track';
import type { Landmark } from './landmarks';
import { projectPoint, type SceneCamera } from './sceneCamera';
import type { SceneSky, SkyMoment } from './skyMoment';
import type { Surface } from './surface';
import { addScaled } from './vectors';

export interface PictureInputs {
  surface: Surface;
  sky: SceneSky;
  moment: SkyMoment;
  /** The body whose path is drawn. */
  body: Body;
  /** In descending priority. */
  landmarks: Landmark[];
}

/** An ellipse in scene space, given by its centre and two half-axes. */
export interface Disc {
  centre: LocalVector;
  right: LocalVector;
  up: LocalVector;
}

export interface Dot {
  point: LocalVector;
  kind: 'path' | 'hour' | 'ray' | 'sight';
}

export type AnchorContent =
  | Pick<Landmark, 'id' | 'kind' | 'name'>
  | { id: string; kind: 'compass'; azimuthDeg: number }
  | { id: string; kind: 'time'; timeMs: number; radiusPx: number }
  | { id: Body; kind: 'hiddenBody'; radiusPx: number }
  | { id: Body; kind: 'body'; position: SkyPosition; radiusPx: number };

/** The screen position of something to label. */
export type Anchor = AnchorContent & { screenPoint: ScreenPoint };

/** The geometry of one frame that changes with the view and the time. */
export interface Picture {
  camera: SceneCamera;
  /** The camera for the sky behind the scene. */
  skyCamera: SceneCamera;
  /** Null for a body that is not drawn. */
  discs: Record<Body, Disc | null>;
  /** Smaller suns that show other moments of an eclipse. */
  eclipsePhases: { disc: Disc; moment: EclipseMoment }[];
  dots: Dot[];
  /** In descending priority. */
  anchors: Anchor[];
}

/** A moon this close to the sun shows only as a silhouette on it. */
const MIN_MOON_ELONGATION_DEG = 7;

export function isMoonVisible({ separationDeg }: EclipseMoment): boolean {
  return separationDeg >= MIN_MOON_ELONGATION_DEG;
}

/** Empty if `point` is behind the camera. */
export function createAnchors(
  camera: SceneCamera,
  point: LocalVector,
  content: AnchorContent,
): Anchor[] {
  const screenPoint = projectPoint(camera, point);
  return screenPoint ? [{ ...content, screenPoint }] : [];
}

/** Samples at multiples of `stepMs`, so that they stay in place while `centreMs` changes. */
export function sampleTrack(track: Track, centreMs: number, stepMs: number, sampleCount: number) {
  const firstStep = Math.round(centreMs / stepMs - sampleCount / 2);
  return Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = (firstStep + index) * stepMs;
    return { timeMs, position: track.at(timeMs) };
  });
}

/** The disc's bounding box on the screen. Null if it is behind the camera. */
export function projectDisc(camera: SceneCamera, disc: Disc): ScreenRect | null {
  const centre = projectPoint(camera, disc.centre);
  const right = projectPoint(camera, addScaled(disc.centre, disc.right, 1));
  const top = projectPoint(camera, addScaled(disc.centre, disc.up, 1));
  if (!centre || !right || !top) return null;
  const getDiameter = ({ x, y }: ScreenPoint) => 2 * Math.hypot(x - centre.x, y - centre.y);
  return createCentredRect(centre, { width: getDiameter(right), height: getDiameter(top) });
}

export function listDiscRects({ camera, discs, eclipsePhases }: Picture): ScreenRect[] {
  const allDiscs = [discs.sun, discs.moon, ...eclipsePhases.map(({ disc }) => disc)];
  return allDiscs.flatMap((disc) => (disc && projectDisc(camera, disc)) ?? []);
}
