import { createGalacticTransform, createGalacticVector } from '../ar/scene/galacticFrame';
import { RAD_PER_DEG } from '../math/angles';
import type { Body, Observer } from '../sky/bodies';
import { unitVectorOf, type Direction, type LocalVector } from '../sky/direction';
import { createEclipseSampler, type EclipseMoment } from '../sky/eclipses';
import { SUNRISE_AIRLESS_DEG } from '../sky/light';
import { createPreciseEphemeris } from '../sky/sources';
import { trackFrom, type SkyPosition, type Track } from '../sky/track';
import { getViewAxes, toViewSpace } from './vectors';

/** Below this geometric elevation the sun lights no summit, and the moon casts the shadows. */
const MIN_SUNLIGHT_DEG = -5;
/** The north ecliptic pole, which lies within 1.6° of the moon's axis. */
const ECLIPTIC_POLE = createGalacticVector(96.384, 29.811);

/** All that the scene needs to know about the sky at one instant. */
export interface SkyMoment extends EclipseMoment {
  /** The body that lights the ground. */
  lightSource: Body;
  /** The unit vector from the moon toward the sun, on the axes of someone facing the moon. */
  moonLight: ReturnType<typeof toViewSpace>;
  moonLitFraction: number;
  /** Where the moon's north pole points, clockwise from up. */
  moonNorthRad: number;
  /** Toward the galactic centre, galactic longitude 90° and the north galactic pole. */
  galacticAxes: LocalVector[];
}

/** One observer's sky, from the same precise ephemeris as alignments and eclipses. */
export interface SceneSky {
  tracks: Record<Body, Track>;
  getDiscs(timeMs: number): EclipseMoment;
  getMoment(timeMs: number): SkyMoment;
}

function getAirlessDirection({ azimuthDeg, airlessDeg }: SkyPosition): Direction {
  return { azimuthDeg, elevationDeg: airlessDeg };
}

/** The unit vector toward `target`, on the axes of someone facing `reference`. */
function getRelativeVector(reference: SkyPosition, target: SkyPosition) {
  const axes = getViewAxes(getAirlessDirection(reference));
  return toViewSpace(axes, unitVectorOf(getAirlessDirection(target)));
}

/** The moon's disc against the sun's, in solar radii from the sun's centre. */
export function getMoonSilhouette({ sun, moon, separationDeg }: EclipseMoment) {
  const { right, up } = getRelativeVector(sun, moon);
  const positionAngleRad = Math.atan2(right, up);
  const distance = separationDeg / (sun.diameterDeg / 2);
  return {
    right: distance * Math.sin(positionAngleRad),
    up: distance * Math.cos(positionAngleRad),
    radius: moon.diameterDeg / sun.diameterDeg,
  };
}

export function isEclipseInSky({ coverage, sun }: EclipseMoment): boolean {
  return coverage > 0 && sun.airlessDeg >= SUNRISE_AIRLESS_DEG;
}

export function createSceneSky(observer: Observer): SceneSky {
  const ephemerides = { sun: createPreciseEphemeris('sun'), moon: createPreciseEphemeris('moon') };
  const getDiscs = createEclipseSampler(observer, ephemerides);

  function getMoment(timeMs: number): SkyMoment {
    const discs = getDiscs(timeMs);
    const { sun, moon, separationDeg } = discs;
    const toLocal = createGalacticTransform(observer, timeMs);
    const moonNorth = toViewSpace(getViewAxes(moon), toLocal(ECLIPTIC_POLE));
    return {
      ...discs,
      lightSource: sun.airlessDeg > MIN_SUNLIGHT_DEG ? 'sun' : 'moon',
      moonLight: getRelativeVector(moon, sun),
      moonLitFraction: (1 - Math.cos(separationDeg * RAD_PER_DEG)) / 2,
      moonNorthRad: Math.atan2(moonNorth.right, moonNorth.up),
      galacticAxes: [toLocal([1, 0, 0]), toLocal([0, 1, 0]), toLocal([0, 0, 1])],
    };
  }

  const tracks = {
    sun: trackFrom(ephemerides.sun, observer),
    moon: trackFrom(ephemerides.moon, observer),
  };
  return { tracks, getDiscs, getMoment };
}
