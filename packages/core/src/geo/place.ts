import { wrapSignedDeg } from '../math/angles';
import { roundTo } from '../math/scalar';

/** WGS84 degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

export interface Subject extends LatLon {
  /** Height of the structure above its own ground. */
  heightM: number | null;
}

/** Where the photographer stands: a saved spot, or any point picked for the moment. */
export interface Place extends LatLon {
  /** Null when the place has no name of its own; the app then calls it after what is near. */
  name: string | null;
  /** Ground height above sea level. Null is unknown, and the terrain's height is used if known. */
  elevationM: number | null;
  /** IANA zone. */
  zone: string;
  spotId?: string;
  /** From true north. 0 is a direction; absent is unset. */
  viewAzimuthDeg?: number;
  subject?: Subject;
}

export const DEFAULT_EYE_HEIGHT_M = 1.7;

/** The only form in which a position leaves the device: 0.01°, about a kilometre. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: roundTo(lat, 2), lon: roundTo(wrapSignedDeg(roundTo(lon, 2)), 2) };
}

/** Identifies an exact position, to about a metre. */
export function positionKey({ lat, lon }: LatLon): string {
  return `${roundTo(lat, 5)},${roundTo(lon, 5)}`;
}
