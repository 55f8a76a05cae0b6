import type { ScreenRect } from '../ar/overlay/screen';
import { sampleRange } from '../ar/scene/shapes';
import { azimuthGapDeg } from '../math/angles';
import { mix } from '../math/scalar';
import type { Body } from '../sky/bodies';
import { unitVectorOf, type Direction, type LocalVector } from '../sky/direction';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { clockMsOf, type TimeSpan } from '../time/zoned';
import {
  COMPASS_RADIUS,
  createOrbitCamera,
  getCutCentre,
  PLINTH_DEPTH,
  type Cut,
  type Orbit,
} from './orbit';
import {
  createAnchors,
  isMoonVisible,
  sampleTrack,
  type Anchor,
  type Disc,
  type Dot,
  type Picture,
  type PictureInputs,
} from './picture';
import { getDepthM, type SceneCamera } from './sceneCamera';
import { createDomeProjector } from './skyDome';
import { toScenePoint } from './surface';
import { addScaled, getViewAxes, scaleVector, subtractVectors, toViewSpace } from './vectors';

const DISC_RADIUS_PX = { normal: 15, eclipse: 22, phase: 7.5 };
const MIN_DISC_ELEVATION_DEG = -1;
const PATH_STEP_MS = 5 * MINUTE_MS;
const LINE_DOT_GAP_PX = 5;
const PHASE_FRACTIONS = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];
const COMPASS_POINTS_DEG = [0, 90, 180, 270, 45, 135, 225, 315];
/** The backdrop's focal length, as a fraction of the viewport's height. */
const BACKDROP_FOCAL_LENGTH = 0.62;

export interface OrbitView {
  orbit: Orbit;
  cut: Cut;
  viewport: ScreenRect;
  zone: string;
  /** The eclipse in progress, from first to fourth contact. */
  eclipseSpan: TimeSpan | null;
}

interface OrbitContext extends PictureInputs, OrbitView {
  camera: SceneCamera;
  eye: LocalVector;
  toDome(direction: Direction): LocalVector;
}

function createEnlargedDisc(camera: SceneCamera, centre: LocalVector, radiusPx: number): Disc {
  const radiusM = (radiusPx * getDepthM(camera, centre)) / camera.focalPx;
  return { centre, right: scaleVector(camera.right, radiusM), up: scaleVector(camera.up, radiusM) };
}

function estimateDistancePx(camera: SceneCamera, from: LocalVector, to: LocalVector): number {
  const { right, up } = toViewSpace(camera, subtractVectors(to, from));
  return (Math.hypot(right, up) * camera.focalPx) / getDepthM(camera, from);
}

function listLineDots({ camera, eye }: OrbitContext, end: LocalVector, kind: Dot['kind']): Dot[] {
  const line = subtractVectors(end, eye);
  return sampleRange(0, 1, LINE_DOT_GAP_PX / estimateDistancePx(camera, eye, end)).map(
    (fraction) => ({ point: addScaled(eye, line, fraction), kind }),
  );
}

/** A subject beyond the model gets the part of its line that lies over the model. */
function listSightDots(context: OrbitContext): Dot[] {
  const { surface, landmarks, cut, eye } = context;
  const subject = landmarks.find(({ kind }) => kind === 'subject');
  if (!subject) return [];
  const line = subtractVectors(toScenePoint(surface, subject), eye);
  const fraction = Math.min(1, (cut.distanceM + cut.radiusM) / subject.distanceM);
  return listLineDots(context, addScaled(eye, line, fraction), 'sight');
}

function listPathPoints({ sky, moment, body, zone, toDome }: OrbitContext) {
  return sampleTrack(sky.tracks[body], moment.timeMs, PATH_STEP_MS, DAY_MS / PATH_STEP_MS)
    .filter(({ position }) => position.elevationDeg > MIN_DISC_ELEVATION_DEG)
    .map(({ timeMs, position }) => {
      const kind: Dot['kind'] = clockMsOf(timeMs, zone) % HOUR_MS === 0 ? 'hour' : 'path';
      return { timeMs, kind, point: toDome(position) };
    });
}

function listEclipsePhases({ sky, moment, eclipseSpan, camera, toDome }: OrbitContext) {
  if (!eclipseSpan) return [];
  const sunPoint = toDome(moment.sun);
  const minGapPx = DISC_RADIUS_PX.eclipse + 2 * DISC_RADIUS_PX.phase;
  return PHASE_FRACTIONS.map((fraction) => mix(eclipseSpan.startMs, eclipseSpan.endMs, fraction))
    .map(sky.getDiscs)
    .filter(({ sun }) => sun.elevationDeg > MIN_DISC_ELEVATION_DEG)
    .map((phase) => ({
      moment: phase,
      disc: createEnlargedDisc(camera, toDome(phase.sun), DISC_RADIUS_PX.phase),
    }))
    .filter(({ disc }) => estimateDistancePx(camera, sunPoint, disc.centre) > minGapPx);
}

function listLandmarkAnchors({ surface, landmarks, cut, camera }: OrbitContext): Anchor[] {
  const centre = getCutCentre(cut);
  return landmarks.flatMap((landmark) => {
    const point = toScenePoint(surface, landmark);
    const { east, north } = subtractVectors(point, centre);
    return Math.hypot(east, north) < cut.radiusM ? createAnchors(camera, point, landmark) : [];
  });
}

/** The model hides the ring's far side, unless the viewer looks steeply down. */
function listCompassAnchors({ orbit, cut, camera }: OrbitContext): Anchor[] {
  const centre = { ...getCutCentre(cut), up: -PLINTH_DEPTH * cut.radiusM };
  const hiddenArcDeg = orbit.pitchDeg > 65 ? 0 : 105;
  return COMPASS_POINTS_DEG.filter(
    (azimuthDeg) => azimuthGapDeg(azimuthDeg, orbit.azimuthDeg) >= hiddenArcDeg,
  ).flatMap((azimuthDeg) => {
    const outward = unitVectorOf({ azimuthDeg, elevationDeg: 0 });
    const point = addScaled(centre, outward, COMPASS_RADIUS * cut.radiusM);
    return createAnchors(camera, point, {
      id: `compass${azimuthDeg}`,
      kind: 'compass',
      azimuthDeg,
    });
  });
}

/** A level camera whose horizon runs behind the model, so that the sky reads as a backdrop. */
function createBackdropCamera({ camera, orbit, viewport }: OrbitContext): SceneCamera {
  const { x, y } = camera.principalPoint;
  return {
    ...camera,
    ...getViewAxes({ azimuthDeg: orbit.azimuthDeg, elevationDeg: 0 }),
    focalPx: BACKDROP_FOCAL_LENGTH * viewport.height,
    principalPoint: { x, y: mix(y, viewport.y, 0.2) },
  };
}

function createContext(inputs: PictureInputs, view: OrbitView): OrbitContext {
  const { surface } = inputs;
  const { orbit, cut, viewport } = view;
  const { altitudeM } = surface.ground.eye;
  const eye = toScenePoint(surface, { azimuthDeg: 0, distanceM: 0, altitudeM });
  const { heightScale } = surface;
  const toDome = createDomeProjector({ cut, viewAzimuthDeg: orbit.azimuthDeg, eye, heightScale });
  return { ...inputs, ...view, camera: createOrbitCamera(orbit, cut, viewport), eye, toDome };
}

export function composeOrbitPicture(inputs: PictureInputs, view: OrbitView): Picture {
  const context = createContext(inputs, view);
  const { camera, moment, body, eclipseSpan, toDome } = context;
  const radiusPx = eclipseSpan ? DISC_RADIUS_PX.eclipse : DISC_RADIUS_PX.normal;
  const createDisc = (discBody: Body) =>
    moment[discBody].elevationDeg > MIN_DISC_ELEVATION_DEG
      ? createEnlargedDisc(camera, toDome(moment[discBody]), radiusPx)
      : null;
  const createTimeAnchors = (point: LocalVector, timeMs: number, markRadiusPx: number) =>
    createAnchors(camera, point, {
      id: `time${timeMs}`,
      kind: 'time',
      timeMs,
      radiusPx: markRadiusPx,
    });

  const discs = { sun: createDisc('sun'), moon: isMoonVisible(moment) ? createDisc('moon') : null };
  const bodyPoint = discs[body]?.centre;
  const pathPoints = listPathPoints(context);
  const eclipsePhases = listEclipsePhases(context);
  const bodyAnchors = bodyPoint
    ? createAnchors(camera, bodyPoint, { id: body, kind: 'body', position: moment[body], radiusPx })
    : [];
  const timeAnchors = eclipseSpan
    ? eclipsePhases
        .filter(({ moment: { timeMs } }) =>
          [eclipseSpan.startMs, eclipseSpan.endMs].includes(timeMs),
        )
        .flatMap((phase) =>
          createTimeAnchors(phase.disc.centre, phase.moment.timeMs, DISC_RADIUS_PX.phase),
        )
    : pathPoints
        .filter(({ kind }) => kind === 'hour')
        .flatMap(({ point, timeMs }) => createTimeAnchors(point, timeMs, 0));

  return {
    camera,
    skyCamera: createBackdropCamera(context),
    discs,
    eclipsePhases,
    dots: [
      ...pathPoints,
      ...(bodyPoint ? listLineDots(context, bodyPoint, 'ray') : []),
      ...listSightDots(context),
    ],
    anchors: [
      ...bodyAnchors,
      ...listLandmarkAnchors(context),
      ...listCompassAnchors(context),
      ...timeAnchors,
    ],
  };
}
