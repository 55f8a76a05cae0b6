import { RAD_PER_DEG } from '../math/angles';
import { separationDeg, unitVectorOf } from '../sky/direction';
import { EARTH_SPIN_RAD_PER_MS } from '../sky/ephemeris';
import { apparentElevationDeg } from '../sky/refraction';
import type { SkyPosition } from '../sky/track';
import { traceSector } from '../terrain/skyline';
import { SECOND_MS } from '../time/durations';
import { runToEnd } from '../work/steps';
import {
  createAnchors,
  isMoonVisible,
  sampleTrack,
  type Disc,
  type Dot,
  type Picture,
  type PictureInputs,
} from './picture';
import type { SceneCamera } from './sceneCamera';
import { toScenePoint } from './surface';
import { getViewAxes, scaleVector } from './vectors';

/** Beyond all terrain. */
const SKY_DISTANCE_M = 700_000;
const PATH_DOT_COUNT = 100;
const MIN_PATH_DOT_GAP_PX = 8;
const PATH_STEPS_MS = [10, 15, 30, 60, 120, 300, 600].map((seconds) => seconds * SECOND_MS);

/** At its true apparent size. Refraction lifts the lower limb more, which flattens a low disc. */
function createTrueDisc(position: SkyPosition, airDensity: number): Disc {
  const { right, up, forward } = getViewAxes(position);
  const radiusDeg = position.diameterDeg / 2;
  const radiusM = SKY_DISTANCE_M * Math.tan(radiusDeg * RAD_PER_DEG);
  const heightDeg =
    apparentElevationDeg(position.airlessDeg + radiusDeg, airDensity) -
    apparentElevationDeg(position.airlessDeg - radiusDeg, airDensity);
  return {
    centre: scaleVector(forward, SKY_DISTANCE_M),
    right: scaleVector(right, radiusM),
    up: scaleVector(up, (radiusM * heightDeg) / position.diameterDeg),
  };
}

function listPathDots({ sky, moment, body }: PictureInputs, camera: SceneCamera): Dot[] {
  const minStepMs = MIN_PATH_DOT_GAP_PX / camera.focalPx / EARTH_SPIN_RAD_PER_MS;
  const stepMs = PATH_STEPS_MS.find((candidateMs) => candidateMs >= minStepMs) ?? minStepMs;
  return sampleTrack(sky.tracks[body], moment.timeMs, stepMs, PATH_DOT_COUNT)
    .filter(({ position }) => position.elevationDeg > 0)
    .filter(({ position }) => separationDeg(position, moment[body]) > 1.5 * position.diameterDeg)
    .map(({ position }) => ({
      point: scaleVector(unitVectorOf(position), SKY_DISTANCE_M),
      kind: 'path',
    }));
}

/** Marks where the body stands while its whole disc is behind the skyline. */
function listHiddenBodyAnchors({ surface, moment, body }: PictureInputs, camera: SceneCamera) {
  const { terrain, eye } = surface.ground;
  const { azimuthDeg, elevationDeg, diameterDeg } = moment[body];
  const sector = { azimuthDeg, widthDeg: diameterDeg, rayCount: 3 };
  const { horizonDeg } = runToEnd(traceSector(terrain, eye, sector));
  if (elevationDeg + diameterDeg / 2 > Math.min(...horizonDeg)) return [];
  const radiusPx = (camera.focalPx * diameterDeg * RAD_PER_DEG) / 2;
  return createAnchors(camera, unitVectorOf(moment[body]), {
    id: body,
    kind: 'hiddenBody',
    radiusPx,
  });
}

function listLandmarkAnchors({ surface, landmarks }: PictureInputs, camera: SceneCamera) {
  return landmarks
    .filter(({ kind }) => kind !== 'photographer')
    .flatMap((landmark) => createAnchors(camera, toScenePoint(surface, landmark), landmark));
}

export function composeLensPicture(inputs: PictureInputs, camera: SceneCamera): Picture {
  const { sky, moment } = inputs;
  const { airDensity } = sky.tracks.sun;
  return {
    camera,
    skyCamera: camera,
    discs: {
      sun: createTrueDisc(moment.sun, airDensity),
      moon: isMoonVisible(moment) ? createTrueDisc(moment.moon, airDensity) : null,
    },
    eclipsePhases: [],
    dots: listPathDots(inputs, camera),
    anchors: [...listLandmarkAnchors(inputs, camera), ...listHiddenBodyAnchors(inputs, camera)],
  };
}
