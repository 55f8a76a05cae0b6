import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';
import { RADIUS_KM, type Body, type Observer, type SkyTarget } from './bodies';
import type { Direction, LocalVector } from './direction';
import { EARTH_SPIN_RAD_PER_MS, type Ephemeris } from './ephemeris';
import { airDensityAt, apparentElevationDeg } from './refraction';
import { createPreciseEphemeris, EVERYDAY_EPHEMERIS } from './sources';

const WGS84_RADIUS_KM = 6378.137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999;

/** Of the disc's centre. */
export interface SkyPosition extends Direction {
  /** The geometric elevation, which twilight is defined by. A depression is its negative. */
  airlessDeg: number;
  diameterDeg: number;
}

/** The airless unit vector toward a body, and its distance from the observer. */
export interface Sighting extends LocalVector {
  distanceKm: number;
}

/** One body's path across one observer's sky, at any time. Cheap to make and cheap to ask. */
export interface Track {
  airDensity: number;
  at(timeMs: number): SkyPosition;
  sightingAt(timeMs: number): Sighting;
}

export function trackFrom({ target, vectorAt }: Ephemeris, observer: Observer): Track {
  const airDensity = observer.airDensity ?? airDensityAt(observer.elevationM);
  const lonRad = observer.lon * RAD_PER_DEG;
  const sinLat = Math.sin(observer.lat * RAD_PER_DEG);
  const cosLat = Math.cos(observer.lat * RAD_PER_DEG);
  const heightKm = (observer.elevationM ?? 0) / 1000;
  const normalKm = WGS84_RADIUS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat * sinLat);
  const fromAxisKm = (normalKm + heightKm) * cosLat;
  const fromEquatorKm = (normalKm * (1 - WGS84_ECCENTRICITY_SQUARED) + heightKm) * sinLat;
  const diameterDegAtOneKm = 2 * RADIUS_KM[target] * DEG_PER_RAD;

  function sightingAt(timeMs: number): Sighting {
    const { x, y, z } = vectorAt(timeMs);
    const meridian = lonRad + EARTH_SPIN_RAD_PER_MS * timeMs;
    const sin = Math.sin(meridian);
    const cos = Math.cos(meridian);
    const east = y * cos - x * sin;
    const outward = x * cos + y * sin - fromAxisKm;
    const poleward = z - fromEquatorKm;
    const distanceKm = Math.sqrt(east * east + outward * outward + poleward * poleward);
    return {
      east: east / distanceKm,
      north: (poleward * cosLat - outward * sinLat) / distanceKm,
      up: (outward * cosLat + poleward * sinLat) / distanceKm,
      distanceKm,
    };
  }

  function at(timeMs: number): SkyPosition {
    const { east, north, up, distanceKm } = sightingAt(timeMs);
    const airlessDeg = Math.atan2(up, Math.sqrt(east * east + north * north)) * DEG_PER_RAD;
    return {
      azimuthDeg: (Math.atan2(east, north) * DEG_PER_RAD + 360) % 360,
      elevationDeg: apparentElevationDeg(airlessDeg, airDensity),
      airlessDeg,
      diameterDeg: diameterDegAtOneKm / distanceKm,
    };
  }

  return { airDensity, at, sightingAt };
}

/** Within 0.02°: for paths, events, AR and predictions. */
export function createTrack(target: SkyTarget, observer: Observer): Track {
  return trackFrom(EVERYDAY_EPHEMERIS[target], observer);
}

/** Within 0.005°, with true apparent sizes. Its first answer takes milliseconds, so keep it. */
export function createPreciseTrack(body: Body, observer: Observer): Track {
  return trackFrom(createPreciseEphemeris(body), observer);
}

/** For a single instant. For many, keep a track. */
export function skyPosition(target: SkyTarget, timeMs: number, observer: Observer): SkyPosition {
  return createTrack(target, observer).at(timeMs);
}
