import { destination } from '../../geo/geodesy';
import type { LatLon } from '../../geo/place';
import { DEG_PER_RAD, RAD_PER_DEG, wrapAzimuthDeg } from '../../math/angles';
import { clamp } from '../../math/scalar';
import { createTrack } from '../../sky/track';
import {
  createMagneticField,
  getLength,
  REFERENCE_RADIUS_KM,
  type MagneticField,
  type Vector,
} from './magneticField';

const WGS84_RADIUS_KM = 6378.137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;
/** Nearer the dipole's equator, corrected coordinates are undefined and there is no aurora. */
const MIN_DIPOLE_LAT_DEG = 25;
/** As a share of the distance from the Earth's centre. */
const STEP_SHARE = 0.1;
/** In Earth radii. Farther out, the field is a dipole. */
const MAX_RADIUS = 30;
const MAX_STEP_COUNT = 100;
const GRADIENT_STEP_M = 50_000;
/** Seen from 0° N 0° E, up, east and north are the Earth-fixed x, y and z axes. */
const SUN_FROM_ORIGIN = createTrack('sun', { lat: 0, lon: 0 });

/** A place in corrected geomagnetic coordinates, to which the auroral oval is fixed. */
export interface MagneticLocation {
  latDeg: number;
  /** The true bearing in which the absolute magnetic latitude grows fastest. */
  polewardDeg: number;
  /** Magnetic local time, 0 to 24. */
  getLocalHours(timeMs: number): number;
}

const getDotProduct = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;

function addScaled(from: Vector, direction: Vector, scale: number): Vector {
  return {
    x: from.x + scale * direction.x,
    y: from.y + scale * direction.y,
    z: from.z + scale * direction.z,
  };
}

function toEarthFixed({ lat, lon }: LatLon): Vector {
  const sinLat = Math.sin(lat * RAD_PER_DEG);
  const normal =
    WGS84_RADIUS_KM / REFERENCE_RADIUS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);
  const fromAxis = normal * Math.cos(lat * RAD_PER_DEG);
  return {
    x: fromAxis * Math.cos(lon * RAD_PER_DEG),
    y: fromAxis * Math.sin(lon * RAD_PER_DEG),
    z: normal * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLat,
  };
}

function getDipoleLatRad({ dipoleAxis }: MagneticField, position: Vector): number {
  return Math.asin(clamp(getDotProduct(position, dipoleAxis) / getLength(position), -1, 1));
}

function getDipoleLonDeg({ dipoleAxis: axis }: MagneticField, { x, y, z }: Vector): number {
  const east = axis.x * y - axis.y * x;
  const towardMeridian = axis.z * (axis.x * x + axis.y * y) - (axis.x ** 2 + axis.y ** 2) * z;
  return Math.atan2(east, towardMeridian) * DEG_PER_RAD;
}

/** Follows the field line outward, by the midpoint method, to the dipole's equator or `MAX_RADIUS`. */
function traceFieldLine(field: MagneticField, start: Vector): Vector {
  const hemisphere = Math.sign(getDotProduct(start, field.dipoleAxis));
  let position = start;
  for (let count = 0; count < MAX_STEP_COUNT && getLength(position) < MAX_RADIUS; count++) {
    const step = -hemisphere * STEP_SHARE * getLength(position);
    const direction = field.getDirection(
      addScaled(position, field.getDirection(position), step / 2),
    );
    const next = addScaled(position, direction, step);
    const offset = getDotProduct(position, field.dipoleAxis);
    const nextOffset = getDotProduct(next, field.dipoleAxis);
    if (nextOffset * hemisphere <= 0)
      return addScaled(position, direction, (step * offset) / (offset - nextOffset));
    position = next;
  }
  return position;
}

/** The absolute latitude at which the ideal dipole line through `end` returns to the ground. */
function getFootLatDeg(field: MagneticField, end: Vector): number {
  const cosLat = Math.cos(getDipoleLatRad(field, end)) / Math.sqrt(getLength(end));
  return Math.acos(Math.min(1, cosLat)) * DEG_PER_RAD;
}

/**
 * Within 0.3° of AACGM-v2. A plain dipole puts western Europe 4° to 6° too near the pole, which is
 * two or three steps of Kp. Null near the geomagnetic equator.
 */
export function locateMagnetically({ lat, lon }: LatLon, timeMs: number): MagneticLocation | null {
  const field = createMagneticField(timeMs);
  const start = toEarthFixed({ lat, lon });
  const dipoleLatDeg = getDipoleLatRad(field, start) * DEG_PER_RAD;
  if (Math.abs(dipoleLatDeg) < MIN_DIPOLE_LAT_DEG) return null;

  const end = traceFieldLine(field, start);
  const absLatDeg = getFootLatDeg(field, end);
  const lonDeg = getDipoleLonDeg(field, end);
  const getLatGainDeg = (azimuthDeg: number) => {
    const neighbour = toEarthFixed(destination({ lat, lon }, azimuthDeg, GRADIENT_STEP_M));
    return getFootLatDeg(field, traceFieldLine(field, neighbour)) - absLatDeg;
  };

  return {
    latDeg: Math.sign(dipoleLatDeg) * absLatDeg,
    polewardDeg: wrapAzimuthDeg(Math.atan2(getLatGainDeg(90), getLatGainDeg(0)) * DEG_PER_RAD),
    getLocalHours(atMs) {
      const { up, east, north } = SUN_FROM_ORIGIN.sightingAt(atMs);
      const sunLonDeg = getDipoleLonDeg(field, { x: up, y: east, z: north });
      return wrapAzimuthDeg(180 + lonDeg - sunLonDeg) / 15;
    },
  };
}
