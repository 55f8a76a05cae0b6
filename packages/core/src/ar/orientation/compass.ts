/// <reference path="./magvar.d.ts" />
import { magneticField } from 'magvar';
import type { LatLon } from '../../geo/place';
import { rotateAzimuth, type Attitude } from './attitude';

const NANOTESLA_PER_MICROTESLA = 1000;
/** Near a magnetic pole the horizontal field is too weak to give a heading. */
const MIN_HORIZONTAL_MICROTESLA = 2;
/** Relative errors of the measured field. The gap between the two is hysteresis. */
const UNRELIABLE_FIELD_ERROR = 0.2;
const RELIABLE_FIELD_ERROR = 0.12;

export interface OrientationReading {
  attitude: Attitude;
  /** What the world's y axis points to in `attitude`. */
  north: 'true' | 'magnetic' | 'arbitrary';
  /** The measured magnetic field strength; null where the platform reports none. */
  fieldMicrotesla: number | null;
}

export interface GeomagneticField {
  /** The true azimuth of magnetic north; east is positive. */
  declinationDeg: number;
  horizontalMicrotesla: number;
  totalMicrotesla: number;
}

/** From the World Magnetic Model, at sea level. */
export function getGeomagneticField({ lat, lon }: LatLon, timeMs: number): GeomagneticField {
  const { declination, h, f } = magneticField(lat, lon, 0, new Date(timeMs));
  return {
    declinationDeg: declination,
    horizontalMicrotesla: h / NANOTESLA_PER_MICROTESLA,
    totalMicrotesla: f / NANOTESLA_PER_MICROTESLA,
  };
}

/** The only function that applies the declination. */
export function getTrueAttitude(
  { attitude, north }: OrientationReading,
  field: GeomagneticField,
): Attitude {
  return north === 'magnetic' ? rotateAzimuth(attitude, field.declinationDeg) : attitude;
}

/** A magnetometer that is uncalibrated or near metal measures a field unlike the model's. */
export function isCompassReliable(
  reading: OrientationReading,
  field: GeomagneticField,
  wasReliable: boolean,
): boolean {
  if (reading.north !== 'magnetic') return reading.north === 'true';
  if (field.horizontalMicrotesla < MIN_HORIZONTAL_MICROTESLA) return false;
  if (reading.fieldMicrotesla === null) return true;
  const relativeError = Math.abs(reading.fieldMicrotesla / field.totalMicrotesla - 1);
  return relativeError < (wasReliable ? UNRELIABLE_FIELD_ERROR : RELIABLE_FIELD_ERROR);
}
