import { azimuthGapDeg } from '../math/angles';
import { findMaxBy } from '../math/arrays';
import { clamp, mix } from '../math/scalar';
import type { Body } from '../sky/bodies';
import type { LocalVector } from '../sky/direction';
import type { SkyPosition } from '../sky/track';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { clockMsOf, type TimeSpan } from '../time/zoned';
import type { OrbitContext } from './orbitContext';
import {
  createAnchors,
  isMoonVisible,
  sampleTrack,
  type Disc,
  type Dot,
  type Picture,
} from './picture';
import { estimateDistancePx, getDepthM, type SceneCamera } from './sceneCamera';
import { scaleVector, subtractVectors, toViewSpace } from './vectors';

const DISC_RADIUS_PX = { overModel: 9, inSky: 16, eclipse: 23, phase: 7.5 };
const MIN_ELEVATION_DEG = -1;
const PATH_STEP_MS = 5 * MINUTE_MS;
/** First and fourth contact come first, so that they keep their place on a short path. */
const PHASE_FRACTIONS = [0, 1, 1 / 2, 1 / 6, 5 / 6, 1 / 3, 2 / 3];

type SkyMarks = Pick<Picture, 'eclipsePhases' | 'dots' | 'anchors'>;

function isUp({ elevationDeg }: SkyPosition): boolean {
  return elevationDeg > MIN_ELEVATION_DEG;
}

/** From 0 where `point` appears in front of the model to 1 where it appears above it. */
function getSkyWeight({ camera, cut }: OrbitContext, point: LocalVector): number {
  const heightInRadii =
    toViewSpace(camera, subtractVectors(point, camera.position)).up / cut.radiusM;
  return clamp(2 * (heightInRadii - 0.4), 0, 1);
}

function createDisc(camera: SceneCamera, centre: LocalVector, radiusPx: number): Disc {
  const radiusM = (radiusPx * getDepthM(camera, centre)) / camera.focalPx;
  return { centre, right: scaleVector(camera.right, radiusM), up: scaleVector(camera.up, radiusM) };
}

/** A disc shrinks in front of the model, so that it hides little of it. */
export function getDiscRadiusPx(context: OrbitContext, centre: LocalVector): number {
  const { overModel, inSky, eclipse } = DISC_RADIUS_PX;
  return context.eclipseSpan ? eclipse : mix(overModel, inSky, getSkyWeight(context, centre));
}

/** Enlarged. The body whose path is not drawn shows only while it is ahead of the viewer. */
export function createOrbitDisc(context: OrbitContext, body: Body): Disc | null {
  const { moment, orbit, camera, toDome } = context;
  const isAhead = azimuthGapDeg(moment[body].azimuthDeg, orbit.azimuthDeg) < 90;
  if (!isUp(moment[body]) || (body !== context.body && !isAhead)) return null;
  if (body === 'moon' && !isMoonVisible(moment)) return null;
  const centre = toDome(moment[body]);
  return createDisc(camera, centre, getDiscRadiusPx(context, centre));
}

function createTimeAnchors(camera: SceneCamera, point: LocalVector, timeMs: number, radiusPx = 0) {
  return createAnchors(camera, point, { id: `time${timeMs}`, kind: 'time', timeMs, radiusPx });
}

/** The 24 hours around the nearest culmination, so that the arc is unbroken. */
function samplePath({ sky, moment, body, toDome }: OrbitContext) {
  const hours = sampleTrack(sky.tracks[body], moment.timeMs, HOUR_MS, DAY_MS / HOUR_MS);
  const culmination = findMaxBy(hours, ({ position }) => position.elevationDeg);
  return sampleTrack(sky.tracks[body], culmination.timeMs, PATH_STEP_MS, DAY_MS / PATH_STEP_MS)
    .filter(({ position }) => isUp(position))
    .map(({ timeMs, position }) => ({ timeMs, point: toDome(position), kind: 'path' as const }));
}

/** The body's path over 24 hours, with the clock hours on it. */
export function markDailyPath(context: OrbitContext): SkyMarks {
  const path = samplePath(context);
  const hours = path.filter(({ timeMs }) => clockMsOf(timeMs, context.zone) % HOUR_MS === 0);
  return {
    eclipsePhases: [],
    dots: [...path, ...hours.map(({ point }): Dot => ({ point, kind: 'hour' }))],
    anchors: hours
      .filter(({ point }) => getSkyWeight(context, point) === 1)
      .flatMap(({ point, timeMs }) => createTimeAnchors(context.camera, point, timeMs)),
  };
}

/** The body's path, with as many of the eclipse's phases as fit on the sun's. */
export function markEclipsePath(context: OrbitContext, { startMs, endMs }: TimeSpan): SkyMarks {
  const { sky, moment, camera, toDome } = context;
  const radiusPx = DISC_RADIUS_PX.phase;
  const eclipsePhases: Picture['eclipsePhases'] = [];
  const isFree = (centre: LocalVector) =>
    estimateDistancePx(camera, centre, toDome(moment.sun)) >
      DISC_RADIUS_PX.eclipse + 2.5 * radiusPx &&
    eclipsePhases.every(
      ({ disc }) => estimateDistancePx(camera, centre, disc.centre) > 2.5 * radiusPx,
    );

  for (const fraction of PHASE_FRACTIONS) {
    const phase = sky.getDiscs(mix(startMs, endMs, fraction));
    const centre = toDome(phase.sun);
    if (isUp(phase.sun) && isFree(centre)) {
      eclipsePhases.push({ moment: phase, disc: createDisc(camera, centre, radiusPx) });
    }
  }
  return {
    eclipsePhases,
    dots: samplePath(context),
    anchors: eclipsePhases
      .filter((phase) => phase.moment.timeMs === startMs || phase.moment.timeMs === endMs)
      .flatMap((phase) =>
        createTimeAnchors(camera, phase.disc.centre, phase.moment.timeMs, radiusPx),
      ),
  };
}
