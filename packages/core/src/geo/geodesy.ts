import geodesic from 'geographiclib-geodesic';
import { RAD_PER_DEG, wrapAzimuthDeg } from '../math/angles';
import type { LatLon } from './place';

export const EARTH_RADIUS_M = 6_371_000;

const { WGS84 } = geodesic.Geodesic;

export interface Course {
  distanceM: number;
  /** Initial bearing from true north, in [0, 360). */
  azimuthDeg: number;
}

/** On the WGS84 ellipsoid: a sphere would put diagonal sight lines up to 0.19° out. */
export function courseBetween(from: LatLon, to: LatLon): Course {
  const { s12 = NaN, azi1 = NaN } = WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { distanceM: s12, azimuthDeg: wrapAzimuthDeg(azi1) };
}

/** On the WGS84 ellipsoid. The longitude is wrapped at the date line. */
export function destination(from: LatLon, azimuthDeg: number, distanceM: number): LatLon {
  const { lat2 = NaN, lon2 = NaN } = WGS84.Direct(from.lat, from.lon, azimuthDeg, distanceM);
  return { lat: lat2, lon: lon2 };
}

/** Haversine distance, within 0.6 %. Many times faster than `courseBetween`, for sorting and radii. */
export function roughDistanceM(from: LatLon, to: LatLon): number {
  const northward = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const parallels = Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
  const haversine = northward * northward + parallels * eastward * eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
