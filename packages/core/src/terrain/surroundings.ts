import type { LatLon } from '../geo/place';

/** Raised whenever the summary changes shape or method; older ones are worked out again. */
export const SURROUNDINGS_VERSION = 1;

/** Apparent elevations in degrees at evenly spaced azimuths, the first at true north. */
export type HorizonProfile = number[];

export interface Summit extends LatLon {
  name: string | null;
  elevationM: number;
  /** Above its own valley floor. */
  reliefM: number;
  azimuthDeg: number;
  distanceKm: number;
  /** The summit's own skyline within 25 km, which decides whether the low sun reaches it. */
  horizonDeg: HorizonProfile;
}

export interface Ridge extends LatLon {
  name: string | null;
  crestM: number;
  azimuthDeg: number;
  distanceKm: number;
  /** Across the ridge, 0 to 180. Null for an isolated peak, which faces every wind. */
  normalDeg: number | null;
  /** The largest drop within 15 km of the crest, toward evenly spaced azimuths from north. */
  dropsM: number[];
}

export interface Relief {
  groundM: number;
  /** The skyline out to 100 km, from eye height. */
  horizonDeg: HorizonProfile;
  /** The skylines of three nearer distance bands, nearest first, for painting ridges in depth. */
  ridgeBandsDeg: HorizonProfile[];
  /** The 10th percentile of the terrain within 15 km. */
  valleyFloorM: number;
  /** The ground against the mean within 2 km: negative in a hollow. */
  aboveNearbyMeanM: number;
  /** The lowest ground in sight within 15 km, toward evenly spaced azimuths from north. */
  lowestVisibleM: number[];
  /** The lowest ground within 2 km, toward the same azimuths. */
  lowestNearbyM: number[];
  /** Visible, within 40 km, at least 1,000 m high and 600 m above their valley floor. */
  summits: Summit[];
  /** Crests within 60 km with at least 400 m of relief. */
  ridges: Ridge[];
}

export interface NearbyWater {
  kind: 'lake' | 'river' | 'sea';
  name: string | null;
  distanceM: number;
  azimuthDeg: number;
  areaKm2: number | null;
}

export interface Coast {
  distanceM: number;
  seawardDeg: number | null;
  isEnclosedSea: boolean;
}

export interface Waterside {
  /** Within 1 km. */
  water: NearbyWater | null;
  /** Within 2 km. */
  coast: Coast | null;
}

/** What lies around a place. A null part is unknown, which differs from known to hold nothing. */
export interface Surroundings {
  relief: Relief | null;
  waterside: Waterside | null;
}

export const UNKNOWN_SURROUNDINGS: Surroundings = { relief: null, waterside: null };
