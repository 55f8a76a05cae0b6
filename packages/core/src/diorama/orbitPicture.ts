import { sampleRange } from '../ar/scene/shapes';
import { azimuthGapDeg } from '../math/angles';
import { mix } from '../math/scalar';
import { unitVectorOf, type LocalVector } from '../sky/direction';
import { COMPASS_RADIUS, getCutCentre, PLINTH_DEPTH } from './orbit';
import { createOrbitContext, type OrbitContext, type OrbitView } from './orbitContext';
import { createOrbitDisc, getDiscRadiusPx, markDailyPath, markEclipsePath } from './orbitSky';
import { createAnchors, type Anchor, type Dot, type Picture, type PictureInputs } from './picture';
import { estimateDistancePx, type SceneCamera } from './sceneCamera';
import { toScenePoint } from './surface';
import { addScaled, getViewAxes, subtractVectors } from './vectors';

const LINE_DOT_GAP_PX = 5;
const COMPASS_POINTS_DEG = [0, 90, 180, 270, 45, 135, 225, 315];
/** Below this pitch the model hides the far side of the compass ring. */
const OVERHEAD_PITCH_DEG = 65;
const HIDDEN_HALF_ARC_DEG = 105;
/** The backdrop's focal length, as a fraction of the viewport's height. */
const BACKDROP_FOCAL_LENGTH = 0.62;
/** The backdrop's horizon, as a fraction of the way from the model's centre to the viewport's top. */
const BACKDROP_HORIZON = 0.27;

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

function listLandmarkAnchors({ surface, landmarks, cut, camera }: OrbitContext): Anchor[] {
  const centre = getCutCentre(cut);
  return landmarks.flatMap((landmark) => {
    const point = toScenePoint(surface, landmark);
    const { east, north } = subtractVectors(point, centre);
    return Math.hypot(east, north) < cut.radiusM ? createAnchors(camera, point, landmark) : [];
  });
}

function listCompassAnchors({ orbit, cut, camera }: OrbitContext): Anchor[] {
  const centre = { ...getCutCentre(cut), up: -PLINTH_DEPTH * cut.radiusM };
  const isVisible = (azimuthDeg: number) =>
    orbit.pitchDeg > OVERHEAD_PITCH_DEG ||
    azimuthGapDeg(azimuthDeg, orbit.azimuthDeg) > HIDDEN_HALF_ARC_DEG;
  return COMPASS_POINTS_DEG.filter(isVisible).flatMap((azimuthDeg) => {
    const outward = unitVectorOf({ azimuthDeg, elevationDeg: 0 });
    const point = addScaled(centre, outward, COMPASS_RADIUS * cut.radiusM);
    return createAnchors(camera, point, {
      id: `compass${azimuthDeg}`,
      kind: 'compass',
      azimuthDeg,
    });
  });
}

function listBodyAnchors(context: OrbitContext, centre: LocalVector): Anchor[] {
  const { camera, body, moment } = context;
  const radiusPx = getDiscRadiusPx(context, centre);
  return createAnchors(camera, centre, {
    id: body,
    kind: 'body',
    position: moment[body],
    radiusPx,
  });
}

/** A level camera whose horizon runs behind the model, so that the sky reads as a backdrop. */
function createBackdropCamera({ camera, orbit, viewport }: OrbitContext): SceneCamera {
  const { x, y } = camera.principalPoint;
  return {
    ...camera,
    ...getViewAxes({ azimuthDeg: orbit.azimuthDeg, elevationDeg: 0 }),
    focalPx: BACKDROP_FOCAL_LENGTH * viewport.height,
    principalPoint: { x, y: mix(y, viewport.y, BACKDROP_HORIZON) },
  };
}

export function composeOrbitPicture(inputs: PictureInputs, view: OrbitView): Picture {
  const context = createOrbitContext(inputs, view);
  const { camera, body, eclipseSpan } = context;
  const discs = { sun: createOrbitDisc(context, 'sun'), moon: createOrbitDisc(context, 'moon') };
  const bodyPoint = discs[body]?.centre;
  const path = eclipseSpan ? markEclipsePath(context, eclipseSpan) : markDailyPath(context);
  return {
    camera,
    skyCamera: createBackdropCamera(context),
    discs,
    eclipsePhases: path.eclipsePhases,
    dots: [
      ...path.dots,
      ...(bodyPoint ? listLineDots(context, bodyPoint, 'ray') : []),
      ...listSightDots(context),
    ],
    anchors: [
      ...(bodyPoint ? listBodyAnchors(context, bodyPoint) : []),
      ...listLandmarkAnchors(context),
      ...listCompassAnchors(context),
      ...path.anchors,
    ],
  };
}
